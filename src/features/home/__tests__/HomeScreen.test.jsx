import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  addVisit,
  buildErrorReply,
  fakeApi,
  goOffline,
  renderApp,
  restartApp,
  waitUntilStored,
} from '../../../../dev/jest';
import { recordServerTime } from '../../../stores/clockStore';

const JULY_START = new Date('2027-07-01T00:00:30');
// The app does not retry a 4xx reply, so the error shows at once.
const ERROR_REPLY = buildErrorReply(422, 'validation_failed');

test('Call dials the prospect of the next visit', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const user = await renderApp('partner');

  await user.press(await screen.findByRole('button', { name: 'Call Elias Virtanen' }));

  expect(openUrl).toHaveBeenCalledWith('tel:+358501234567');
});

test('the outcome alert opens its visit', async () => {
  addVisit(fakeApi.state, { startsInMinutes: -24 * 60 });
  const user = await renderApp('partner');

  await user.press(await screen.findByText('1 visit needs an outcome'));

  expect(await screen.findByRole('button', { name: 'Mark done' })).toBeOnTheScreen();
});

test('a new partner sees first steps instead of zeros', async () => {
  await renderApp('new-partner');

  expect(await screen.findByRole('heading', { name: 'Your first steps' })).toBeOnTheScreen();
  expect(screen.queryByText('Active properties')).not.toBeOnTheScreen();
});

test('failed visits leave the projection on screen', async () => {
  fakeApi.forceReplies('GET /visits', ERROR_REPLY);

  await renderApp('partner');

  expect(await screen.findByText("We couldn't load your visits")).toBeOnTheScreen();
  expect(await screen.findByText('€275.00')).toBeOnTheScreen();
});

test('failed assignments are not shown as zero properties', async () => {
  fakeApi.forceReplies('GET /assignments', ERROR_REPLY);

  await renderApp('new-partner');

  expect(await screen.findByText("Couldn't load")).toBeOnTheScreen();
  expect(screen.queryByText('0')).not.toBeOnTheScreen();
});

test('the projection is refetched when its month ends', async () => {
  await renderApp('partner');
  await screen.findByText('Projected in June');
  const body = { currentPeriod: '2027-07', firstPeriod: null, currencies: [] };
  fakeApi.forceReplies('GET /payout-summary', { body });

  await act(() => recordServerTime(JULY_START.toUTCString()));

  expect(await screen.findByText('Projected in July')).toBeOnTheScreen();
});

test('a cached projection of a past month names that month', async () => {
  await renderApp('partner');
  await waitUntilStored('"projected"');
  await goOffline();
  jest.setSystemTime(JULY_START);

  await restartApp();

  expect(await screen.findByText('Projected in June 2027')).toBeOnTheScreen();
});

test('the next visit says when its code becomes available', async () => {
  fakeApi.state.visits = [];
  addVisit(fakeApi.state, { start: '2027-06-15T12:00:00Z' });

  await renderApp('partner');

  expect(await screen.findByText('Code available from 13:45')).toBeOnTheScreen();
});

test('a partner with only leased properties is led to the Portfolio', async () => {
  fakeApi.state.visits = [];
  fakeApi.state.assignments = fakeApi.state.assignments.filter(({ state }) => state === 'leased');
  const user = await renderApp('partner');

  await user.press(await screen.findByRole('button', { name: 'Browse Portfolio' }));

  expect(await screen.findByText('3 available in Helsinki')).toBeOnTheScreen();
});
