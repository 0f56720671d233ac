import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScreenScrollView from '../../../components/ScreenScrollView';
import Skeleton from '../../../components/Skeleton';
import SkeletonBlock from '../../../components/SkeletonBlock';
import SkeletonRows from '../../../components/SkeletonRows';
import NotificationList from '../components/NotificationList';
import NotificationPermissionNotice from '../components/NotificationPermissionNotice';
import { useNotifications } from '../hooks/useNotifications';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();

  const skeleton = (
    <Skeleton>
      <SkeletonBlock className="mt-2 h-6 w-1/4" />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
  const emptyState = (
    <EmptyState
      icon="bell-outline"
      title={t('notifications.emptyTitle')}
      message={t('notifications.emptyMessage')}
      action={{
        label: t('notifications.emptyAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Agenda' }, { pop: true }),
      }}
    />
  );

  return (
    <Screen title={t('notifications.title')} updatedAt={query.dataUpdatedAt}>
      <QueryState query={query} errorTitle={t('notifications.loadFailed')} skeleton={skeleton}>
        {({ notifications }) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <NotificationPermissionNotice />
            {notifications.length > 0 ? <NotificationList query={query} /> : emptyState}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
