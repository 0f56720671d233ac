import './setUpQueryTimers';
import './setUpRendering';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { storageKeys } from '../../src/config/storageKeys';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeApi } from '../fakeApi/createFakeApi';
import { getAccount } from '../fakeApi/fixtures';
import { buildSession } from '../fakeApi/records';
import { setConnected } from './network';
import { secureStoreItems } from './secureStore';
import { resetStores } from './stores';

const START_TIME = new Date('2027-06-15T10:00:00+02:00');
const REAL_TIMER_APIS = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

export const fakeApi = createFakeApi();
let PhoneApp;

function loadPhoneEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

beforeAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = `http://127.0.0.1:${await fakeApi.listen()}`;
  PhoneApp = loadPhoneEntry();
}, 600_000);

beforeEach(() => {
  // Only Date is fake. It runs on from START_TIME, and jest.setSystemTime moves it.
  jest.useFakeTimers({ now: START_TIME, advanceTimers: true, doNotFake: REAL_TIMER_APIS });
  fakeApi.reset();
});

afterAll(() => {
  jest.useRealTimers();
  fakeApi.close();
});

async function storeSession(accountName) {
  const session = buildSession({ accountId: getAccount(fakeApi.state, accountName).id });
  fakeApi.state.sessions.push(session);

  const { token, accountId } = session;
  secureStoreItems.set(storageKeys.session(), JSON.stringify({ token, accountId }));
  await AsyncStorage.setItem(storageKeys.installMarker(), 'true');
}

/**
 * Starts index.js against `fakeApi`, waits for its first navigator and returns a user-event
 * instance. `accountName` is a login of dev/accounts.json, such as 'partner'; omit it to start
 * signed out.
 */
export async function renderApp(accountName, { waitsForNavigator = true } = {}) {
  if (accountName) await storeSession(accountName);
  await render(<PhoneApp />);
  if (waitsForNavigator) await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return userEvent.setup();
}

/** Simulates a cold start: it clears the stores in memory and keeps the device's storage. */
export async function restartApp() {
  await screen.unmount();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  // A store subscriber can read the reset as a sign-out and erase the account's data.
  await AsyncStorage.multiSet(storedEntries);
  return renderApp();
}

export const goOffline = () => act(() => setConnected(false));

export const goOnline = () => act(() => setConnected(true));

/** Opens a route directly, without the taps that lead to it. */
export const navigateTo = (routeName, params) =>
  act(() => navigationRef.navigate(routeName, params));
