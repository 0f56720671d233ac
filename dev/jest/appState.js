import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const subscriptions = new Set();

beforeEach(() => {
  focusManager.setFocused(true);
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    const subscription = { eventName, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  });
});

function emitAppStateEvent(emittedName, value) {
  return act(() => {
    for (const { eventName, listener } of subscriptions) {
      if (eventName === emittedName) listener(value);
    }
  });
}

export async function goToBackground() {
  await emitAppStateEvent('blur');
  await emitAppStateEvent('change', 'background');
}

export async function goToForeground() {
  await emitAppStateEvent('change', 'active');
  await emitAppStateEvent('focus');
}

export async function spendMinutesInBackground(minutes) {
  await goToBackground();
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await goToForeground();
}
