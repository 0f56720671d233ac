import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../../components/IconButton';
import { useNativeModules } from '../../../../contexts/NativeModulesContext';
import PhotoCounter from './PhotoCounter';

// The viewer's default header has no accessible label and ignores Android's status bar inset.
function ViewerHeader({ imageIndex, imageCount, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="h-14 flex-row items-center justify-between px-3"
      style={{ marginTop: insets.top }}
    >
      <IconButton icon="close" label={t('common.close')} variant="overlay" onPress={onClose} />
      <PhotoCounter index={imageIndex} count={imageCount} />
    </View>
  );
}

export default function FullScreenPhotos({ sources, initialIndex, onClose }) {
  const { PhotoViewer } = useNativeModules();
  const renderHeader = useCallback(
    ({ imageIndex }) => (
      <ViewerHeader imageIndex={imageIndex} imageCount={sources.length} onClose={onClose} />
    ),
    [sources.length, onClose],
  );

  return (
    <PhotoViewer
      visible
      images={sources}
      imageIndex={initialIndex}
      onRequestClose={onClose}
      HeaderComponent={renderHeader}
    />
  );
}
