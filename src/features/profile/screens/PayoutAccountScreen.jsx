import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import { usePayoutAccount } from '../../../hooks/useAgent';
import PayoutAccountForm from '../components/PayoutAccountForm';

const FIELD_COUNT = 3;

function FormSkeleton() {
  return (
    <Skeleton className="gap-5 p-4">
      {times(FIELD_COUNT, (index) => (
        <View key={index} className="gap-2">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-control" />
        </View>
      ))}
    </Skeleton>
  );
}

export default function PayoutAccountScreen() {
  const { t } = useTranslation();
  const payoutAccountQuery = usePayoutAccount();

  if (payoutAccountQuery.data) return <PayoutAccountForm payoutAccount={payoutAccountQuery.data} />;

  return (
    <Screen title={t('profile.payout.title')}>
      <QueryState query={payoutAccountQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
