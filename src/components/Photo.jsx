import { Image } from 'expo-image';
import { View } from 'react-native';

import { getServerUrl } from '../services/apiClient';
import Icon from './Icon';

const FADE_DURATION_MS = 150;

/** A disk-cached server image, over a placeholder that shows while it is missing or loading. */
export default function Photo({ path, className = '', ...viewProps }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden bg-muted ${className}`}
      {...viewProps}
    >
      <Icon name="home-city-outline" size={28} color="tertiary" />
      {path && (
        <Image
          source={getServerUrl(path)}
          recyclingKey={path}
          cachePolicy="memory-disk"
          transition={FADE_DURATION_MS}
          accessibilityLabel=""
          className="absolute h-full w-full"
        />
      )}
    </View>
  );
}
