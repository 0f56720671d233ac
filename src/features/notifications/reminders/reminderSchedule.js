// Each function takes the `notifications` native module.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { storageKeys } from '../../../config/storageKeys';
import { getNow, toPhoneTime } from '../../../stores/clockStore';
import { getNotificationText } from '../notificationContent';
import { createReminderChannel, REMINDER_CHANNEL_ID } from './permission';
import { planReminders } from './reminderRules';

// iOS truncates a trigger to whole seconds and rejects one that is not in the future.
const MIN_TRIGGER_DELAY_MS = 2000;

const scheduleMutex = new Mutex();

function scheduleReminder(notifications, reminder) {
  const { title, message } = getNotificationText(reminder, new Date(reminder.dueAt));
  // A request replaces the pending one with the same identifier.
  return notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: { title, body: message, sound: true, data: { visitId: reminder.visitId } },
    trigger: {
      type: notifications.SchedulableTriggerInputTypes.DATE,
      date: Math.max(toPhoneTime(reminder.dueAt), Date.now() + MIN_TRIGGER_DELAY_MS),
      channelId: REMINDER_CHANNEL_ID,
    },
  });
}

async function removeObsoleteReminders(notifications, previousPlan, plan) {
  for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
    if (plan[identifier]?.presenter !== 'system') {
      await notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
  for (const [id, { presenter }] of Object.entries(previousPlan)) {
    if (presenter === 'system' && !plan[id]) await notifications.dismissNotificationAsync(id);
  }
}

/**
 * Makes the system's notifications match `reminders`, and resolves to the result of planReminders.
 * The plan is stored, so a restart repeats no reminder.
 */
export function synchronizeReminders(notifications, { reminders, isGranted, isForeground }) {
  return scheduleMutex.runExclusive(async () => {
    const previousPlan = JSON.parse(await AsyncStorage.getItem(storageKeys.reminderPlan())) ?? {};
    const result = planReminders({
      reminders,
      previousPlan,
      isGranted,
      isForeground,
      now: getNow(),
    });

    await removeObsoleteReminders(notifications, previousPlan, result.plan);
    if (isGranted) await createReminderChannel(notifications);
    await Promise.all(
      result.systemReminders.map((reminder) => scheduleReminder(notifications, reminder)),
    );
    await AsyncStorage.setItem(storageKeys.reminderPlan(), JSON.stringify(result.plan));
    return result;
  });
}

export function cancelReminders(notifications) {
  return scheduleMutex.runExclusive(async () => {
    await notifications.cancelAllScheduledNotificationsAsync();
    await notifications.dismissAllNotificationsAsync();
    await AsyncStorage.removeItem(storageKeys.reminderPlan());
  });
}
