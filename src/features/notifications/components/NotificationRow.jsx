import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconTile from '../../../components/IconTile';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatTime } from '../../../utils/dateFormat';
import { useMarkRead } from '../hooks/useMarkRead';
import { getNotificationText, NOTIFICATION_KINDS } from '../notificationContent';

/** Opens the notification's subject and marks it read. `hasStatus` adds its time and unread state. */
export default function NotificationRow({ notification, hasStatus = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const markReadMutation = useMarkRead();

  const { icon, tone, getRoute } = NOTIFICATION_KINDS[notification.kind];
  const { title, message } = getNotificationText(notification, now);
  const isUnread = notification.readAt === null;

  function openSubject() {
    if (isUnread) markReadMutation.mutate(notification.id);
    navigation.navigate(...getRoute(notification));
  }

  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={message}
      onPress={openSubject}
    >
      {hasStatus && (
        <View className="mt-1 flex-row items-center gap-1.5">
          {isUnread && <View className="h-2 w-2 rounded-full bg-accent" />}
          {isUnread && (
            <Text variant="pill" color="link">
              {t('notifications.unread')}
            </Text>
          )}
          <Text variant="caption" color="tertiary" isTabular>
            {formatTime(notification.createdAt)}
          </Text>
        </View>
      )}
    </Row>
  );
}
