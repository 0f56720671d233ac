import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import LinkButton from '../../../components/LinkButton';
import ScreenScrollView from '../../../components/ScreenScrollView';
import SectionHeader from '../../../components/SectionHeader';
import SectionState from '../../../components/SectionState';
import Skeleton from '../../../components/Skeleton';
import SkeletonRows from '../../../components/SkeletonRows';
import { formatDate } from '../../../utils/dateFormat';
import { usePayoutMonth } from '../hooks/usePayoutMonth';
import EarningsHistory from './EarningsHistory';
import MonthNavigator from './MonthNavigator';
import MonthTotals from './MonthTotals';
import PayoutList from './PayoutList';

export default function EarningsOverview({ summary, period, onSelectPeriod, onRefresh }) {
  const { t } = useTranslation();
  const monthQuery = usePayoutMonth(period);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      onRefresh={() => Promise.all([onRefresh(), monthQuery.refetch()])}
    >
      <Card>
        <MonthNavigator summary={summary} period={period} onSelectPeriod={onSelectPeriod} />
        <MonthTotals query={monthQuery} />
        {summary.currencies.length > 0 && (
          <EarningsHistory summary={summary} period={period} onSelectPeriod={onSelectPeriod} />
        )}
      </Card>
      <SectionHeader
        title={t('earnings.month.payouts')}
        trailing={
          period !== summary.currentPeriod && (
            <LinkButton
              label={t('earnings.month.showCurrent', {
                month: formatDate(summary.currentPeriod, 'month'),
              })}
              onPress={() => onSelectPeriod(summary.currentPeriod)}
            />
          )
        }
      />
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
    </ScreenScrollView>
  );
}
