import { useTranslation } from 'react-i18next';

import ProfileButton from '../../../components/ProfileButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import EarningsEmptyState from '../components/EarningsEmptyState';
import EarningsOverview from '../components/EarningsOverview';
import EarningsSkeleton from '../components/EarningsSkeleton';
import StatementButton from '../components/StatementButton';
import { usePayoutSummary } from '../hooks/usePayoutSummary';

export default function EarningsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const summaryQuery = usePayoutSummary();
  const summary = summaryQuery.data;
  const hasEarnings = Boolean(summary?.firstPeriod);

  // Without the parameter the selection follows the current month.
  function selectPeriod(period) {
    navigation.setParams({ period: period === summary.currentPeriod ? undefined : period });
  }

  return (
    <Screen
      title={t('earnings.title')}
      leading={<ProfileButton />}
      trailing={hasEarnings && <StatementButton summary={summary} />}
      updatedAt={summaryQuery.dataUpdatedAt}
    >
      <QueryState query={summaryQuery} skeleton={<EarningsSkeleton />}>
        {() =>
          hasEarnings ? (
            <EarningsOverview
              summary={summary}
              period={route.params?.period ?? summary.currentPeriod}
              onSelectPeriod={selectPeriod}
              onRefresh={summaryQuery.refetch}
            />
          ) : (
            <EarningsEmptyState onRefresh={summaryQuery.refetch} />
          )
        }
      </QueryState>
    </Screen>
  );
}
