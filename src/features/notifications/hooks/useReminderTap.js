import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNativeModules } from '../../../contexts/NativeModulesContext';

/** Opens the visit of a tapped system notification, also of the one that started the app. */
export function useReminderTap() {
  const navigation = useNavigation();
  const { notifications } = useNativeModules();
  const response = notifications.useLastNotificationResponse();
  const visitId = response?.notification.request.content.data?.visitId;

  useEffect(() => {
    if (!visitId) return;
    navigation.navigate('VisitDetail', { visitId });
    notifications.clearLastNotificationResponse();
  }, [navigation, notifications, visitId]);
}
