import { useInfiniteQuery } from '@tanstack/react-query';

import { partnerKeys } from '../../../config/queryKeys';
import { fetchNotificationPage } from '../../../services/notificationService';
import { NOTIFICATION_KINDS } from '../notificationContent';

function selectNotifications({ pages }) {
  // A newer server can send kinds that this version of the app has no text for.
  const notifications = pages
    .flatMap((page) => page.items)
    .filter(({ kind }) => kind in NOTIFICATION_KINDS);
  return { notifications, unreadCount: pages[0].unreadCount };
}

/** Queries the history, newest first. `data` is `{ notifications, unreadCount }`. */
export function useNotifications() {
  return useInfiniteQuery({
    queryKey: partnerKeys.notifications(),
    queryFn: ({ pageParam }) => fetchNotificationPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectNotifications,
    meta: { persist: true },
  });
}
