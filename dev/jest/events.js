import { waitFor } from '@testing-library/react-native';

import { fakeApi } from './renderApp';

export function waitForSocketCount(expectedCount) {
  return waitFor(() => expect(fakeApi.eventSockets.getOpenCount()).toBe(expectedCount));
}

/** Sends a server event, once the app's socket is open. */
export async function sendEvent(type, id) {
  await waitForSocketCount(1);
  fakeApi.eventSockets.sendEvent({ type, id });
}
