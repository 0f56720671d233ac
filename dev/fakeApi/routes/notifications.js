import { buildPage, getRecord } from '../replies.js';

function listNotifications({ account, query }) {
  const unreadCount = account.notifications.filter(({ readAt }) => readAt === null).length;
  return { body: { ...buildPage(account.notifications, query), unreadCount } };
}

function markRead(notifications) {
  for (const notification of notifications) notification.readAt ??= new Date().toISOString();
  return { status: 204 };
}

export const notificationRoutes = {
  'GET /notifications': { access: 'partner', handle: listNotifications },
  'POST /notifications/read': {
    access: 'partner',
    handle: ({ account }) => markRead(account.notifications),
  },
  'POST /notifications/:id/read': {
    access: 'partner',
    handle: ({ account, params }) => markRead([getRecord(account.notifications, params.id)]),
  },
};
