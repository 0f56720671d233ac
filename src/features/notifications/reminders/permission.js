// Each function takes the `notifications` native module.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';

import i18n from '../../../config/i18n';
import { storageKeys } from '../../../config/storageKeys';

export const REMINDER_CHANNEL_ID = 'visit-reminders';

export const usePermissionStore = create(() => ({
  /** 'granted', 'denied', 'undetermined', or null until it is loaded. */
  status: null,
  /** True when Android may delay reminders until the agent allows exact alarms. */
  needsExactAlarms: false,
}));

export async function createReminderChannel(notifications) {
  if (Platform.OS !== 'android') return;
  await notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t('notifications.reminderChannel'),
    importance: notifications.AndroidImportance.HIGH,
  });
}

async function getPermissionStatus(notifications) {
  const { granted, canAskAgain } = await notifications.getPermissionsAsync();
  if (granted) return 'granted';

  // Android 13 reports status 'denied' with canAskAgain both before and after the first prompt.
  const wasPrompted = await AsyncStorage.getItem(storageKeys.notificationPromptMarker());
  return canAskAgain && !wasPrompted ? 'undetermined' : 'denied';
}

async function canRequestExactAlarms(notifications) {
  // iOS always reports this permission as granted.
  const { granted, canAskAgain } = await notifications.getExactAlarmPermissionsAsync();
  return !granted && canAskAgain;
}

export async function loadPermission(notifications) {
  usePermissionStore.setState({
    status: await getPermissionStatus(notifications),
    needsExactAlarms: await canRequestExactAlarms(notifications),
  });
}

export async function requestPermission(notifications) {
  // Android shows the prompt only to an app that has a channel.
  await createReminderChannel(notifications);
  await notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(storageKeys.notificationPromptMarker(), 'true');
  await loadPermission(notifications);
}
