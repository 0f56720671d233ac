export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

/** The phone's notification state. `promptResult` is the user's answer to the permission prompt. */
export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    scheduledRequests: new Map(),
  });
}

export async function getPermissionsAsync() {
  const status = notificationCenter.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export const requestPermissionsAsync = jest.fn(() => {
  notificationCenter.permissionStatus = notificationCenter.promptResult;
  return getPermissionsAsync();
});

export async function scheduleNotificationAsync({ identifier = crypto.randomUUID(), ...request }) {
  notificationCenter.scheduledRequests.set(identifier, { identifier, ...request });
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return [...notificationCenter.scheduledRequests.values()];
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationCenter.scheduledRequests.delete(identifier);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationCenter.scheduledRequests.clear();
}

const createSubscription = () => ({ remove: jest.fn() });

export const addNotificationReceivedListener = jest.fn(createSubscription);
export const addNotificationResponseReceivedListener = jest.fn(createSubscription);
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const getLastNotificationResponse = jest.fn(() => null);
export const setNotificationChannelAsync = jest.fn(async () => null);
export const setNotificationHandler = jest.fn();
export const useLastNotificationResponse = jest.fn(() => null);
