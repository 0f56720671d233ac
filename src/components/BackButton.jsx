import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

/** Leaves the screen. `isClose` shows the cross of a screen that opened from the bottom. */
export default function BackButton({ isClose = false, variant = 'onBrand' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={isClose ? 'close' : 'arrow-left'}
      label={isClose ? t('common.close') : t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
