import { useTranslation } from 'react-i18next';

import FormSkeleton from '../../../components/FormSkeleton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import { usePayoutAccount } from '../../../hooks/useAgent';
import PayoutAccountForm from '../components/PayoutAccountForm';

export default function PayoutAccountScreen() {
  const { t } = useTranslation();
  const payoutAccountQuery = usePayoutAccount();

  if (payoutAccountQuery.data) return <PayoutAccountForm payoutAccount={payoutAccountQuery.data} />;

  return (
    <Screen title={t('profile.payout.title')}>
      <QueryState
        query={payoutAccountQuery}
        errorTitle={t('profile.payout.loadFailed')}
        skeleton={<FormSkeleton fieldCount={3} />}
      />
    </Screen>
  );
}
