import { useEffect } from 'react';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useAgent } from '../../../hooks/useAgent';
import { useQueueStore } from '../../visits/queue/queueStore';
import { requestPermission, usePermissionStore } from '../reminders/permission';

/** Asks for the notification permission when a visit is first saved on this phone. */
export function usePermissionPrompt() {
  const { notifications } = useNativeModules();
  const areRemindersEnabled = useAgent().data?.notificationPreferences.visitReminders;
  const status = usePermissionStore((permission) => permission.status);

  useEffect(() => {
    if (status !== 'undetermined' || !areRemindersEnabled) return undefined;

    const unsubscribe = useQueueStore.subscribe((writesByAccountId) => {
      const writes = Object.values(writesByAccountId).flat();
      // A new or rescheduled visit is the one that needs a reminder.
      if (!writes.some((write) => write.fields.start)) return;
      unsubscribe();
      requestPermission(notifications);
    });
    return unsubscribe;
  }, [areRemindersEnabled, notifications, status]);
}
