import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import Text from '../../../components/Text';
import { formatAmount } from '../../../utils/numberFormat';
import { formatStatusSplit } from '../payoutText';
import LargeAmount from './LargeAmount';

function CurrencyTotal({ total }) {
  const { t } = useTranslation();
  const amount = formatAmount(total.amount, total.currency);
  const split = formatStatusSplit(total);
  const labelKey = split ? 'earnings.month.totalWithSplit' : 'earnings.month.total';

  return (
    <View accessible role="group" aria-label={t(labelKey, { amount, split })}>
      <LargeAmount text={amount} className="text-center" />
      <Text variant="caption" color="secondary" className="min-h-[18px] text-center">
        {split}
      </Text>
    </View>
  );
}

function TotalsContent({ totals, isLoading }) {
  const { t } = useTranslation();

  if (totals?.length > 0) {
    return totals.map((total) => <CurrencyTotal key={total.currency} total={total} />);
  }

  if (!totals && isLoading) {
    return (
      <Skeleton className="items-center gap-2">
        <SkeletonBlock className="h-8 w-40" />
        <SkeletonBlock className="h-3 w-52" />
      </Skeleton>
    );
  }

  return (
    <Text variant="heading" color="tertiary" className="text-center">
      {t(totals ? 'earnings.month.noTotal' : 'earnings.month.totalUnavailable')}
    </Text>
  );
}

/** One total per currency. The minimum heights keep the chart still while a month loads. */
export default function MonthTotals({ totals, isLoading }) {
  return (
    <View className="mb-3 min-h-[54px] justify-center gap-2 px-4">
      <TotalsContent totals={totals} isLoading={isLoading} />
    </View>
  );
}
