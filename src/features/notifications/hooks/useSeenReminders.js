import { useEffect } from 'react';

import { useNow } from '../../../hooks/useNow';
import { getReminderId } from '../reminders/reminderRules';
import { useMarkRead } from './useMarkRead';
import { useNotifications } from './useNotifications';

/**
 * Marks the server's copy of a reminder read once the system has shown it or its visit has started,
 * so Home does not repeat it.
 */
export function useSeenReminders(plan) {
  const { data } = useNotifications();
  const { mutate: markRead } = useMarkRead();
  const now = useNow();

  function isSeen(notification) {
    const entry = plan[getReminderId(notification)];
    return (
      (entry?.presenter === 'system' && entry.isDelivered) || new Date(notification.start) <= now
    );
  }

  // Marking one refetches the list, which yields the next.
  const notificationId = data?.notifications
    .filter(({ kind, readAt }) => kind === 'visit_reminder' && readAt === null)
    .find(isSeen)?.id;

  useEffect(() => {
    if (notificationId) markRead(notificationId);
  }, [markRead, notificationId]);
}
