import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Notice from '../../../components/Notice';
import { useNativeModules } from '../../../contexts/NativeModulesContext';
import { useAgent } from '../../../hooks/useAgent';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Leads to the system setting that blocks or delays reminders. Otherwise it renders nothing. */
export default function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { notifications } = useNativeModules();
  const { data: agent } = useAgent();
  const { status, needsExactAlarms } = useNotificationPermission();
  const label = t('notifications.permission.openSettings');

  if (!agent?.notificationPreferences.visitReminders) return null;

  if (status === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.permission.deniedTitle')}
        message={t('notifications.permission.deniedMessage')}
        action={{ label, onPress: () => Linking.openSettings() }}
      />
    );
  }

  if (status === 'granted' && needsExactAlarms) {
    return (
      <Notice
        icon="alarm"
        title={t('notifications.permission.inexactTitle')}
        message={t('notifications.permission.inexactMessage')}
        action={{ label, onPress: () => notifications.requestExactAlarmPermissionsAsync() }}
      />
    );
  }

  return null;
}
