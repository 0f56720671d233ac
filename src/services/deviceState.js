import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getServerUrl } from './apiClient';

/** Reports the server's reachability to react-query. Returns the unsubscribe function. */
export function watchConnectivity() {
  // NetInfo's default probe goes to a Google host. Any HTTP response from ours means reachable.
  NetInfo.configure({
    reachabilityUrl: getServerUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is null while a probe is in flight.
    if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
}

/** Reports whether the app is in the foreground to react-query. Returns the unsubscribe function. */
export function watchAppFocus() {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
  });
  return () => subscription.remove();
}
