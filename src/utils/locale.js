import { getLocales } from 'expo-localization';

export function getDeviceLocale() {
  return getLocales()[0];
}
