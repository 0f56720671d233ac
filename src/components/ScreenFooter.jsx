import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bar under a screen's scrolling content that holds its primary action. */
export default function ScreenFooter({ children }) {
  const insets = useSafeAreaInsets();

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="gap-3 px-4 py-3">{children}</View>
    </View>
  );
}
