import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';

import ProfileButton from '../../../components/ProfileButton';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import { useAgent } from '../../../hooks/useAgent';
import { useNow } from '../../../hooks/useNow';
import { formatDate } from '../../../utils/dateFormat';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import { usePayoutMonthCache } from '../../earnings/hooks/usePayoutMonthCache';
import { usePayoutSummary } from '../../earnings/hooks/usePayoutSummary';
import { useNotifications } from '../../notifications/hooks/useNotifications';
import { useVisits } from '../../visits/hooks/useVisits';
import Dashboard from '../components/Dashboard';
import FirstSteps from '../components/FirstSteps';
import HomeSkeleton from '../components/HomeSkeleton';
import NotificationsButton from '../components/NotificationsButton';
import UnreadNotifications from '../components/UnreadNotifications';
import { useGreeting } from '../hooks/useGreeting';
import { useHomeLayout } from '../hooks/useHomeLayout';

export default function HomeScreen() {
  const now = useNow();
  const greeting = useGreeting(now);
  const layout = useHomeLayout(now);
  const visitsQuery = useVisits();
  const summaryQuery = usePayoutSummary();
  const queries = [visitsQuery, useAgent(), useAssignments(), useNotifications(), summaryQuery];
  usePayoutMonthCache(summaryQuery.data);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);

  return (
    <Screen
      eyebrow={formatDate(now, 'weekdayLongDate')}
      title={greeting}
      leading={<ProfileButton />}
      trailing={<NotificationsButton />}
      updatedAt={visitsQuery.dataUpdatedAt}
    >
      <ScreenScrollView
        ref={scrollViewRef}
        onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
      >
        {layout === 'loading' && <HomeSkeleton />}
        {layout === 'firstSteps' && <FirstSteps now={now} />}
        {layout === 'dashboard' && <Dashboard now={now} />}
        <UnreadNotifications />
      </ScreenScrollView>
    </Screen>
  );
}
