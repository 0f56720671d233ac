import { Pressable, View } from 'react-native';

import Row from './Row';
import Text from './Text';

/**
 * A Row beside a text button, so that both can be pressed without being nested. `action` is
 * `{ label, accessibleLabel, color, isBusy, onPress }`.
 */
export default function RowWithAction({ action, ...rowProps }) {
  const { label, accessibleLabel, color = 'link', isBusy = false, onPress } = action;

  return (
    <View className="flex-row">
      <View className="flex-1">
        <Row trailing={false} {...rowProps} />
      </View>
      <Pressable
        role="button"
        aria-label={accessibleLabel}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={onPress}
        className={`max-w-[42%] justify-center pr-4 active:opacity-60 ${isBusy ? 'opacity-40' : 'opacity-100'}`}
      >
        <Text variant="label" color={color} maxFontSizeMultiplier={1.2} className="text-right">
          {label}
        </Text>
      </Pressable>
    </View>
  );
}
