import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '../hooks/useRefreshControl';

/** The scrolling content of a screen. `onRefresh` adds pull to refresh. */
export default function ScreenScrollView({ ref, onRefresh, className = 'gap-3', children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className={`grow px-4 pb-9 pt-4 ${className}`}>{children}</View>
    </ScrollView>
  );
}
