// These tests run NetInfo's own JavaScript on a native module that answers as Android's does.
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { NativeModules } from 'react-native';

import { watchConnectivity } from '../deviceState';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo'),
);

const sendProbe = jest.spyOn(globalThis, 'fetch');

async function startWatching({ isValidatedBySystem }) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: isValidatedBySystem,
  });
  watchConnectivity();
  await jest.advanceTimersByTimeAsync(0);
}

async function refreshNetworkState() {
  await NetInfo.refresh();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => {
  jest.useRealTimers();
});

test('a server that answers is online on a network that Android has not validated', async () => {
  sendProbe.mockResolvedValue({ status: 200 });
  await startWatching({ isValidatedBySystem: false });

  await refreshNetworkState();

  expect(onlineManager.isOnline()).toBe(true);
});

test('an unreachable server stays offline while the next probe is pending', async () => {
  sendProbe.mockRejectedValue(new TypeError('fetch failed'));
  await startWatching({ isValidatedBySystem: true });
  sendProbe.mockReturnValue(new Promise(() => {}));

  await refreshNetworkState();

  expect(onlineManager.isOnline()).toBe(false);
});

test('an unreachable server is online again once a probe gets any response', async () => {
  sendProbe.mockRejectedValue(new TypeError('fetch failed'));
  await startWatching({ isValidatedBySystem: true });
  sendProbe.mockResolvedValue({ status: 503 });

  await jest.runOnlyPendingTimersAsync();

  expect(onlineManager.isOnline()).toBe(true);
});
