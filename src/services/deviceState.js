import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getServerUrl } from './apiClient';

// Any HTTP response from the server means reachable.
async function handleProbeResponse() {
  onlineManager.setOnline(true);
  return true;
}

/** Reports the server's reachability to react-query. Returns the unsubscribe function. */
export function watchConnectivity() {
  // NetInfo's default probe goes to a Google host.
  NetInfo.configure({
    reachabilityUrl: getServerUrl('/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: handleProbeResponse,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // On Android this value is also the system's own estimate, despite useNativeReachability, and
    // NetInfo does not report an unchanged probe result after it. So only a probe goes online.
    if (isInternetReachable === false) onlineManager.setOnline(false);
  });
}

/** Reports whether the app is in the foreground to react-query. Returns the unsubscribe function. */
export function watchAppFocus() {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState !== 'background');
  });
  return () => subscription.remove();
}
