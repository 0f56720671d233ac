// A page cannot schedule a system notification, so the preview is a phone whose user refuses the
// permission prompt. Reminders then show inside the app.
const PERMISSION = { granted: false, canAskAgain: true };

export async function getPermissionsAsync() {
  return PERMISSION;
}

export async function requestPermissionsAsync() {
  return PERMISSION;
}

export async function getAllScheduledNotificationsAsync() {
  return [];
}

export function useLastNotificationResponse() {
  return null;
}

export async function cancelAllScheduledNotificationsAsync() {}

export async function dismissAllNotificationsAsync() {}

export function clearLastNotificationResponse() {}
