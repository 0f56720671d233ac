import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from '../styles/theme';
import { useIsOnline } from './useIsOnline';

/** Returns the `refreshControl` element of a list, or undefined when `onRefresh` is. */
export function useRefreshControl(onRefresh, { topOffset } = {}) {
  const colors = useThemeColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.surface}
    />
  );
}
