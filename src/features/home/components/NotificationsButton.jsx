import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { useNotifications } from '../../notifications/hooks/useNotifications';

export default function NotificationsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useNotifications().data?.unreadCount ?? 0;

  return (
    <IconButton
      icon="bell-outline"
      label={t('home.bell', { count: unreadCount })}
      variant="onBrand"
      hasBadge={unreadCount > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
