import { apiClient, ignoreNotFound } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationList']>} */
export async function fetchNotificationPage(cursor) {
  const { data } = await apiClient.get('/notifications', { params: { cursor } });
  return data;
}

/** Succeeds also for a reminder that the server has since deleted. */
export async function markNotificationRead(notificationId) {
  await apiClient.post(`/notifications/${notificationId}/read`).catch(ignoreNotFound);
}

export async function markAllNotificationsRead() {
  await apiClient.post('/notifications/read');
}
