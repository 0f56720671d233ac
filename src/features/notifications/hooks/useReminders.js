import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useAgent } from '../../../hooks/useAgent';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { useNow } from '../../../hooks/useNow';
import { reportDiagnostic } from '../../../services/telemetryService';
import { useClockStore } from '../../../stores/clockStore';
import { showToast } from '../../../utils/toast';
import { useAssignments } from '../../assignments/hooks/useAssignments';
import { useVisits } from '../../visits/hooks/useVisits';
import { getNotificationText } from '../notificationContent';
import { buildReminders } from '../reminders/reminderRules';
import { synchronizeReminders } from '../reminders/reminderSchedule';
import { useNotificationPermission } from './useNotificationPermission';

const TOAST_OPTIONS = { type: 'info', visibilityTime: 10_000 };

/** Returns null until the data has loaded: an empty list would cancel every reminder. */
function useUpcomingReminders(now) {
  const preferences = useAgent().data?.notificationPreferences;
  const { data: visits } = useVisits();
  const { data: assignments } = useAssignments();

  if (!preferences || !visits || !assignments) return null;
  return buildReminders({ visits, assignments, preferences, now });
}

/** Presents each visit's reminder once, by the system or in the app. Returns the latest plan. */
export function useReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications } = useNativeModules();
  const { status, needsExactAlarms } = useNotificationPermission();
  const serverOffsetMs = useClockStore((state) => state.serverOffsetMs);
  const isForeground = useIsForeground();
  const now = useNow();
  const reminders = useUpcomingReminders(now);

  // Only one toast shows at a time, so reminders that are due together share it.
  function showReminders(dueReminders) {
    const [reminder] = dueReminders;
    if (dueReminders.length === 1) {
      showToast({
        ...TOAST_OPTIONS,
        ...getNotificationText(reminder, now),
        onPress: () => navigation.navigate('VisitDetail', { visitId: reminder.visitId }),
      });
    } else if (dueReminders.length > 1) {
      showToast({
        ...TOAST_OPTIONS,
        title: t('notifications.severalVisitsTitle', { count: dueReminders.length }),
        message: t('notifications.severalVisitsMessage'),
        onPress: () =>
          navigation.navigate(
            'Tabs',
            { screen: 'Agenda', params: { date: reminder.start } },
            { pop: true },
          ),
      });
    }
  }

  const scheduleMutation = useMutation({
    mutationFn: (options) => synchronizeReminders(notifications, options),
    onSuccess: ({ dueReminders }) => showReminders(dueReminders),
    onError: (error) => reportDiagnostic('reminder_scheduling_failed', error.message),
  });

  const applyReminders = useEffectEvent(() => {
    if (!reminders || !status) return;
    scheduleMutation.mutate({ reminders, isGranted: status === 'granted', isForeground });
  });

  // The list is rebuilt on each render, so the effect depends on its content.
  const remindersJson = JSON.stringify(reminders);
  const dueCount = reminders
    ?.flatMap(({ dueAt, fallbackDueAt }) => [dueAt, fallbackDueAt])
    .filter((time) => time <= now).length;
  useEffect(() => {
    applyReminders();
  }, [dueCount, isForeground, needsExactAlarms, remindersJson, serverOffsetMs, status]);

  return scheduleMutation.data?.plan ?? {};
}
