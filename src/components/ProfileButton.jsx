import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAgent } from '../hooks/useAgent';
import Avatar from './Avatar';

export default function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: agent } = useAgent();

  return (
    <Pressable
      role="button"
      aria-label={t('common.profile')}
      onPress={() => navigation.navigate('Profile')}
      className="h-target w-target items-center justify-center active:opacity-70"
    >
      <Avatar name={agent?.fullName} size="small" />
    </Pressable>
  );
}
