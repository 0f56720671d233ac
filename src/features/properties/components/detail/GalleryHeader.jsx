import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../../../../components/BackButton';
import Header from '../../../../components/Header';
import { useThemeColors } from '../../../../styles/theme';

const FADE = { duration: 150 };

/** A scrim that keeps the status bar readable over a photo, or the usual header if `isOpaque`. */
export default function GalleryHeader({ title, isOpaque }) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isOpaque ? 1 : 0, FADE) }));

  return (
    <>
      <View
        aria-hidden={!isOpaque}
        className="absolute inset-x-0 top-0 z-10"
        style={{ pointerEvents: 'none' }}
      >
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          className="absolute inset-0 opacity-70"
        />
        <Animated.View style={fadeStyle}>
          <Header title={title} />
        </Animated.View>
      </View>
      <View
        className={`absolute z-10 h-14 justify-center ${isOpaque ? 'left-1.5' : 'left-3'}`}
        style={{ top: insets.top }}
      >
        <BackButton variant={isOpaque ? 'onBrand' : 'overlay'} />
      </View>
    </>
  );
}
