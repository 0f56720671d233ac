// A page cannot schedule a system notification, so the preview is a phone whose user refuses the
// permission prompts. Reminders then show inside the app. A screenshot test can set
// `window.previewAllowsNotifications`; the reminders that the app then schedules are dropped.
export async function getPermissionsAsync() {
  return { granted: Boolean(window.previewAllowsNotifications), canAskAgain: true };
}

export const requestPermissionsAsync = getPermissionsAsync;

export async function getExactAlarmPermissionsAsync() {
  return { granted: false, canAskAgain: true };
}

export async function scheduleNotificationAsync() {}

export async function getAllScheduledNotificationsAsync() {
  return [];
}

export function useLastNotificationResponse() {
  return null;
}

export async function cancelAllScheduledNotificationsAsync() {}

export async function dismissNotificationAsync() {}

export async function dismissAllNotificationsAsync() {}

export function clearLastNotificationResponse() {}
