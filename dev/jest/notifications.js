import { create } from 'zustand';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

/** The phone's notification state. `promptResult` is the user's answer to the permission prompt. */
export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    allowsExactAlarms: true,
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

export async function getExactAlarmPermissionsAsync() {
  return { granted: notificationCenter.allowsExactAlarms, canAskAgain: true };
}

const useResponseStore = create(() => ({ response: null }));

/** Simulates a tap on the system notification of `request`, also before the app starts. */
export function tapNotification(request) {
  useResponseStore.setState({ response: { notification: { request } } });
}

export function useLastNotificationResponse() {
  return useResponseStore((state) => state.response);
}

export function clearLastNotificationResponse() {
  useResponseStore.setState({ response: null });
}

export const dismissAllNotificationsAsync = jest.fn(async () => {});
export const dismissNotificationAsync = jest.fn(async () => {});
export const requestExactAlarmPermissionsAsync = jest.fn(getExactAlarmPermissionsAsync);
export const setNotificationChannelAsync = jest.fn(async () => null);
