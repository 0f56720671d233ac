import { useEffect } from 'react';

import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { loadPermission, usePermissionStore } from '../reminders/permission';

/** Returns the permission. It reloads in the foreground, because the system settings change it. */
export function useNotificationPermission() {
  const { notifications } = useNativeModules();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) loadPermission(notifications);
  }, [isForeground, notifications]);

  return usePermissionStore();
}
