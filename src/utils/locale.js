import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  return getLocales()[0];
}

export function uses24HourClock() {
  return getCalendars()[0].uses24hourClock !== false;
}
