import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = process.env.EXPO_PUBLIC_DEVELOPMENT_API_PORT ?? 8000;

/**
 * Returns EXPO_PUBLIC_API_URL. In development the default is the host that serves the bundle,
 * because a phone cannot reach the computer at "localhost".
 */
export function getConfiguredApiUrl() {
  if (__DEV__ && !process.env.EXPO_PUBLIC_API_URL) {
    const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
    return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
  }
  return process.env.EXPO_PUBLIC_API_URL;
}
