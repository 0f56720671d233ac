import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SegmentedControl from '../../../components/SegmentedControl';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatAmount } from '../../../utils/numberFormat';
import { formatProjectionLabel } from '../payoutText';
import { getPeriodYear } from '../periodRules';
import EarningsChart from './EarningsChart';

function SummaryAmount({ label, amount, currency }) {
  return (
    <View accessible className="min-w-[36%] grow items-center">
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant="strong" isTabular>
        {formatAmount(amount, currency)}
      </Text>
    </View>
  );
}

/** The chart, the year to date and the projection, for one currency at a time. */
export default function EarningsHistory({ summary, period, onSelectPeriod }) {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedCurrency, setSelectedCurrency] = useState(null);
  const { currencies, currentPeriod } = summary;
  const { currency, months, projected, yearToDate } =
    currencies.find((entry) => entry.currency === selectedCurrency) ?? currencies[0];

  return (
    <>
      {currencies.length > 1 && (
        <View className="mb-3 items-center">
          <SegmentedControl
            label={t('earnings.chart.currency')}
            options={currencies.map((entry) => ({ value: entry.currency, label: entry.currency }))}
            value={currency}
            onChange={setSelectedCurrency}
          />
        </View>
      )}
      <EarningsChart
        months={months}
        currency={currency}
        selectedPeriod={period}
        onSelectPeriod={onSelectPeriod}
      />
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 border-t border-border px-4 py-2.5">
        <SummaryAmount
          label={t('earnings.yearToDate', { year: getPeriodYear(currentPeriod) })}
          amount={yearToDate}
          currency={currency}
        />
        <SummaryAmount
          label={formatProjectionLabel(summary, now)}
          amount={projected}
          currency={currency}
        />
      </View>
    </>
  );
}
