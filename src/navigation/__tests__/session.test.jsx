import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  buildErrorReply,
  fakeApi,
  findTab,
  getAccount,
  goOffline,
  goOnline,
  navigateTo,
  pressButton,
  readAsyncStorage,
  renderApp,
  secureStoreItems,
  submitSignIn,
  waitUntilStored,
} from '../../../dev/jest';
import { storageKeys } from '../../config/storageKeys';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PARTNER_DATA_PATTERN = /Aino|Elias Virtanen|Noora Laine|Bulevardi/;
const SERVER_ERROR_REPLY = buildErrorReply(503, 'database_unavailable');

const getPartner = () => getAccount(fakeApi.state, 'partner');
const readStoredQueue = () => AsyncStorage.getItem(storageKeys.visitQueue(getPartner().id));
const findWelcomeButton = () => screen.findByRole('button', { name: 'Become a partner' });

/** Leaves the partner offline on Profile, with a stored cache and one unsent visit deletion. */
async function queueWriteOffline() {
  const user = await renderApp('partner');
  await navigateTo('VisitDetail', { visitId: fakeApi.state.visits[1].id });
  await waitUntilStored('Noora Laine');
  await goOffline();
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete visit');
  await pressButton(user, 'Profile');
  return user;
}

async function confirmSignOut(user) {
  await pressButton(user, 'Sign out');
  await screen.findByText('Sign out?');
  await pressButton(user, 'Sign out');
}

async function discardAndSignOut(user) {
  await pressButton(user, 'Sign out');
  await pressButton(user, 'Discard and sign out');
}

async function refetchStaleQueries() {
  await goOffline();
  jest.setSystemTime(addMinutes(new Date(), 2));
  await goOnline();
}

describe('sign-out', () => {
  test('warns about unsent writes', async () => {
    const user = await queueWriteOffline();

    await pressButton(user, 'Sign out');

    expect(await screen.findByText("1 visit change hasn't been sent")).toBeOnTheScreen();
  });

  test('erases the token, the cache and the queue, also offline', async () => {
    const user = await queueWriteOffline();

    await discardAndSignOut(user);

    await findWelcomeButton();
    expect(secureStoreItems.size).toBe(0);
    expect(await readStoredQueue()).toBeNull();
    expect(await readAsyncStorage()).not.toMatch(PARTNER_DATA_PATTERN);
  });

  test('leaves nothing for a second account to see or send', async () => {
    const user = await queueWriteOffline();
    await discardAndSignOut(user);
    await goOnline();

    await submitSignIn(user, getAccount(fakeApi.state, 'new-partner'));

    await waitUntilStored('Mikael Lindholm');
    expect(await readAsyncStorage()).not.toMatch(PARTNER_DATA_PATTERN);
    expect(screen.queryAllByText(PARTNER_DATA_PATTERN)).toEqual([]);
    expect(fakeApi.getRequests('DELETE /visits/:id')).toEqual([]);
  });

  test('deletes the copy of an exported file', async () => {
    const user = await renderApp('applied');
    await navigateTo('Privacy');
    await pressButton(user, /Export my data/);
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const exportedFile = new File(shareAsync.mock.lastCall[0]);
    expect(exportedFile.exists).toBe(true);
    await navigateTo('Profile');

    await confirmSignOut(user);

    await findWelcomeButton();
    expect(exportedFile.exists).toBe(false);
  });

  test('is possible when the agent fails to load', async () => {
    fakeApi.forceReplies('GET /agents/me', SERVER_ERROR_REPLY);
    const user = await renderApp('partner', { waitsForNavigator: false });

    await confirmSignOut(user);

    expect(await findWelcomeButton()).toBeOnTheScreen();
  });
});

test('a 401 returns to Welcome and keeps the queue', async () => {
  await queueWriteOffline();
  fakeApi.state.sessions = [];

  await goOnline();

  expect(await findWelcomeButton()).toBeOnTheScreen();
  expect(await readStoredQueue()).toContain(fakeApi.state.visits[1].id);
});

test.each([
  ['a 5xx response', SERVER_ERROR_REPLY],
  ['a network error', null],
])('%s signs no one out', async (description, reply) => {
  const restoreReplies = fakeApi.forceReplies('GET /agents/me', reply);
  const user = await renderApp('partner', { waitsForNavigator: false });
  await screen.findByText("We couldn't load your account");
  restoreReplies();

  await pressButton(user, 'Retry');

  expect(await findTab('Home')).toBeOnTheScreen();
});

test.each([
  { accountName: 'partner', newStatus: 'suspended', expectedText: 'Your account is suspended' },
  { accountName: 'training', newStatus: 'active', expectedText: 'Portfolio' },
])(
  'an agent who becomes $newStatus while on Profile gets the first screen of the new role',
  async ({ accountName, newStatus, expectedText }) => {
    await renderApp(accountName);
    await navigateTo('Profile');
    getAccount(fakeApi.state, accountName).agent.status = newStatus;

    await refetchStaleQueries();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
