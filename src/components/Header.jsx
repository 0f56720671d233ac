import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Text from './Text';

const MAX_FONT_SCALE = 1.3;

export default function Header({ title, eyebrow, leading, trailing, isTransparent = false }) {
  const insets = useSafeAreaInsets();

  return (
    <View className={isTransparent ? '' : 'bg-header'} style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1 px-1.5">
        <View className="w-target">{leading}</View>
        <View className="flex-1">
          {Boolean(eyebrow) && (
            <Text
              variant="pill"
              color="on-primary"
              className="text-center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {eyebrow}
            </Text>
          )}
          <Text
            role="heading"
            variant="heading"
            color="on-primary"
            className="text-center"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </Text>
        </View>
        <View className="w-target">{trailing}</View>
      </View>
    </View>
  );
}
