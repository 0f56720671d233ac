import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAgent } from '../hooks/useAgent';
import Avatar from './Avatar';

export default function ProfileButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: agent } = useAgent();

  // The button overlays the avatar, so the decorative initials are not part of the button's text.
  return (
    <View className="h-target w-target items-center justify-center">
      <Avatar name={agent?.fullName} size="small" />
      <Pressable
        role="button"
        aria-label={t('common.profile')}
        onPress={() => navigation.navigate('Profile')}
        className="absolute h-full w-full rounded-full active:bg-black/20"
      />
    </View>
  );
}
