import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import LinkButton from '../../../components/LinkButton';
import Notice from '../../../components/Notice';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import SectionState from '../../../components/SectionState';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import Text from '../../../components/Text';
import { formatDate } from '../../../utils/dateFormat';
import { findChartTotals, hasUpcomingLines, isMonthOutdated } from '../totalRules';
import EarningsHistory from './EarningsHistory';
import MonthNavigator from './MonthNavigator';
import MonthTotals from './MonthTotals';
import PayoutList from './PayoutList';

export default function EarningsOverview({ summaryQuery, monthQuery, period, onSelectPeriod }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  const summary = summaryQuery.data;
  const isCurrentPeriod = period === summary.currentPeriod;
  const currentMonthName = formatDate(summary.currentPeriod, 'month');
  const isOutdated = isMonthOutdated({ summaryQuery, monthQuery, period });
  const totals =
    monthQuery.data && !isOutdated ? monthQuery.data.totals : findChartTotals(summary, period);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onRefresh={() => Promise.all([summaryQuery.refetch(), monthQuery.refetch()])}
    >
      <Card>
        <MonthNavigator summary={summary} period={period} onSelectPeriod={onSelectPeriod} />
        <MonthTotals totals={totals} isLoading={monthQuery.isLoading} />
        {summary.currencies.length > 0 && (
          <EarningsHistory summary={summary} period={period} onSelectPeriod={onSelectPeriod} />
        )}
      </Card>
      <SectionHeader
        title={t('earnings.month.payouts')}
        trailing={
          !isCurrentPeriod && (
            <LinkButton
              label={t('earnings.month.showCurrent', { month: currentMonthName })}
              onPress={() => onSelectPeriod(summary.currentPeriod)}
            />
          )
        }
      />
      {isOutdated && !monthQuery.isFetching && (
        <Notice
          tone="warning"
          title={t('earnings.month.outdatedTitle')}
          message={t('earnings.month.outdatedMessage')}
          action={
            !monthQuery.isPaused && {
              label: t('common.retry'),
              onPress: () => monthQuery.refetch(),
            }
          }
        />
      )}
      <SectionState
        query={monthQuery}
        errorTitle={t('earnings.month.loadFailed')}
        skeleton={
          <Skeleton className="">
            <SkeletonRows rowCount={3} />
          </Skeleton>
        }
      >
        {({ lines }) => <PayoutList key={period} period={period} lines={lines} />}
      </SectionState>
      {isCurrentPeriod && hasUpcomingLines(summary) && (
        <Text variant="caption" color="secondary" className="px-4 text-center">
          {t('earnings.month.upcomingLines', { month: currentMonthName })}
        </Text>
      )}
    </ScreenScrollView>
  );
}
