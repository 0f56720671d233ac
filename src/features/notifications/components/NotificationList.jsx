import groupBy from 'lodash/groupBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import LinkButton from '../../../components/LinkButton';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { formatRelativeDay } from '../../../utils/dateFormat';
import { useMarkAllRead } from '../hooks/useMarkRead';
import NotificationRow from './NotificationRow';

/** Renders the loaded pages of the infinite `query`, grouped by day. */
export default function NotificationList({ query }) {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const markAllMutation = useMarkAllRead();

  const { notifications, unreadCount } = query.data;
  const notificationsByDay = groupBy(notifications, ({ createdAt }) =>
    formatRelativeDay(createdAt, now),
  );

  const markAllButton = unreadCount > 0 && (
    <LinkButton
      label={t('notifications.markAllRead')}
      disabled={markAllMutation.isPending}
      onPress={() => markAllMutation.mutate()}
    />
  );

  return (
    <>
      {Object.entries(notificationsByDay).map(([day, dayNotifications], index) => (
        <Fragment key={day}>
          <SectionHeader title={day} trailing={index === 0 && markAllButton} />
          <RowGroup>
            {dayNotifications.map((notification) => (
              <NotificationRow key={notification.id} notification={notification} hasStatus />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          label={t('notifications.loadOlder')}
          variant="secondary"
          isBusy={query.isFetchingNextPage}
          isDisabled={!isOnline}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
