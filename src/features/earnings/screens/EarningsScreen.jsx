import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import EarningsEmptyState from '../components/EarningsEmptyState';
import EarningsOverview from '../components/EarningsOverview';
import EarningsSkeleton from '../components/EarningsSkeleton';
import StatementButton from '../components/StatementButton';
import { usePayoutMonth } from '../hooks/usePayoutMonth';
import { usePayoutSummary } from '../hooks/usePayoutSummary';
import { hasEarnings } from '../periodRules';

export default function EarningsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const summaryQuery = usePayoutSummary();
  const summary = summaryQuery.data;
  const selectedPeriod = route.params?.period ?? summary?.currentPeriod;
  const monthQuery = usePayoutMonth(selectedPeriod);

  // Without the parameter the selection follows the current month.
  function selectPeriod(period) {
    navigation.setParams({ period: period === summary.currentPeriod ? undefined : period });
  }

  return (
    <Screen
      title={t('earnings.title')}
      leading={<ProfileButton />}
      trailing={hasEarnings(summary) && <StatementButton summary={summary} />}
      updatedAt={monthQuery.dataUpdatedAt || summaryQuery.dataUpdatedAt}
    >
      <QueryState
        query={summaryQuery}
        errorTitle={t('earnings.loadFailed')}
        skeleton={<EarningsSkeleton />}
      >
        {() =>
          hasEarnings(summary) ? (
            <EarningsOverview
              summaryQuery={summaryQuery}
              monthQuery={monthQuery}
              period={selectedPeriod}
              onSelectPeriod={selectPeriod}
            />
          ) : (
            <EarningsEmptyState onRefresh={summaryQuery.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
