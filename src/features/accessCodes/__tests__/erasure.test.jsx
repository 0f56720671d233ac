import { act, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import {
  buildErrorReply,
  fakeApi,
  getAccount,
  goOffline,
  pressButton,
  sendEvent,
  spendMinutesInBackground,
} from '../../../../dev/jest';
import { toPhoneTime } from '../../../stores/clockStore';
import { signOut } from '../../profile/signOut';
import { confirmAccessCode } from '../accessCodeRequests';
import { getAccessCodes } from '../accessCodeStore';
import { getVisit, ISSUE_ROUTE, queueUpdate, READ_ROUTE, renderCode } from './steps';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

async function revokeOnServer(eventType = 'access_code_changed') {
  fakeApi.state.accessCodes = [];
  await sendEvent(eventType, getVisit().id);
  await screen.findByText('This code was revoked');
}

async function queueCancellation() {
  fakeApi.forceReplies('PATCH /visits/:id', buildErrorReply(503, 'database_unavailable'));
  await queueUpdate({ status: 'cancelled' });
}

test('a code that expired in the background is not on the screen', async () => {
  await renderCode();

  await spendMinutesInBackground(55);

  expect(await screen.findByText('This code has expired')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Access code: /)).not.toBeOnTheScreen();
});

test('expiry erases a code whose screen is closed', async () => {
  const user = await renderCode();
  await pressButton(user, 'Close');
  await goOffline();

  await spendMinutesInBackground(55);

  expect(getAccessCodes()).toEqual([]);
});

test.each(['access_code_changed', 'ready', 'resync'])(
  'the event %s erases a code that the server no longer has',
  async (eventType) => {
    await renderCode();

    await revokeOnServer(eventType);

    expect(getAccessCodes()).toEqual([]);
  },
);

test('a 401 erases the code', async () => {
  const user = await renderCode();
  fakeApi.forceNextReply(ISSUE_ROUTE, buildErrorReply(401, 'unauthenticated'));

  await pressButton(user, 'Refresh');

  await waitFor(() => expect(getAccessCodes()).toEqual([]));
});

test('suspension erases the code', async () => {
  await renderCode();
  const { agent } = getAccount(fakeApi.state, 'partner');
  agent.status = 'suspended';

  await sendEvent('agent_changed', agent.id);

  await waitFor(() => expect(getAccessCodes()).toEqual([]));
});

test.each([
  ['a revocation', revokeOnServer],
  ['a queued cancellation', queueCancellation],
  ['sign-out', () => act(signOut)],
])('a slow response does not bring back a code erased by %s', async (cause, eraseCode) => {
  await renderCode();
  const releaseResponse = fakeApi.holdNextResponse(READ_ROUTE);
  const slowRead = confirmAccessCode(getVisit().id);
  await waitFor(() => expect(fakeApi.getRequests(READ_ROUTE)).toHaveLength(2));
  await eraseCode();

  releaseResponse();
  await act(() => slowRead);

  expect(getAccessCodes()).toEqual([]);
});

describe('the clipboard', () => {
  test('gets the code as sensitive content that expires with it', async () => {
    const user = await renderCode();

    await pressButton(user, 'Copy');

    const [digits, { android, ios }] = setStringAsync.mock.lastCall;
    const [{ code, validTo }] = fakeApi.state.accessCodes;
    expect(digits).toBe(code);
    expect(android).toEqual({ isSensitive: true });
    expect(ios).toEqual({ localOnly: true, expiresAt: toPhoneTime(validTo) });
  });

  test('is cleared when the copied code is revoked', async () => {
    await pressButton(await renderCode(), 'Copy');
    getStringAsync.mockResolvedValueOnce(fakeApi.state.accessCodes[0].code);

    await revokeOnServer();

    expect(setStringAsync).toHaveBeenLastCalledWith('');
  });

  test('keeps text that was copied after the code', async () => {
    await pressButton(await renderCode(), 'Copy');
    getStringAsync.mockResolvedValueOnce('Bulevardi 21');

    await revokeOnServer();

    expect(setStringAsync).not.toHaveBeenCalledWith('');
  });

  test('is not read when the code was never copied', async () => {
    await renderCode();

    await revokeOnServer();

    expect(getStringAsync).not.toHaveBeenCalled();
  });
});
