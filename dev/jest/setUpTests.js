import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';

import { resetNetwork } from './network';
import { resetNotificationCenter } from './notifications';
import { secureStoreItems } from './secureStore';
import { resetStores } from './stores';

const LOCALE = {
  languageTag: 'en-GB',
  languageCode: 'en',
  regionCode: 'GB',
  decimalSeparator: '.',
  digitGroupingSeparator: ',',
};
const CALENDAR = { timeZone: process.env.TZ, uses24hourClock: true, firstWeekday: 2 };

// A response from a real socket can arrive between two awaited steps, where no act scope is open.
const ACT_WARNING = /not wrapped in act|not configured to support act/;

// NativeWind triggers this on import.
const IMPORT_WARNING = /ImageBackground is deprecated/;

const logWarning = console.warn;
console.warn = (...args) => {
  if (!IMPORT_WARNING.test(args[0])) logWarning(...args);
};

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

beforeEach(async () => {
  getLocales.mockReturnValue([LOCALE]);
  getCalendars.mockReturnValue([CALENDAR]);
  resetNetwork();
  resetNotificationCenter();
  resetStores();
  secureStoreItems.clear();
  await AsyncStorage.clear();
});

// A test that expects an error asserts on console.error, then calls console.error.mockClear().
afterEach(() => {
  const messages = consoleError.mock.calls
    .map((args) => format(...args))
    .filter((message) => !ACT_WARNING.test(message));
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
});
