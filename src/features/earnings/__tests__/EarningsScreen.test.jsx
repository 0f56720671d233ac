import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  addPayoutLine,
  buildErrorReply,
  fakeApi,
  goOffline,
  navigateTo,
  readAsyncStorage,
  renderApp,
  restartApp,
  waitUntilStored,
} from '../../../../dev/jest';

const MAY_LINE = { dueDate: '2027-05-15', status: 'paid', paidAt: '2027-05-28T09:00:00Z' };

async function renderEarnings(accountName = 'partner', params) {
  const user = await renderApp(accountName);
  await navigateTo('Earnings', params);
  return user;
}

test('the month total is split by status', async () => {
  await renderEarnings();

  expect(
    await screen.findByLabelText('Month total €275.00: €25.00 approved · €250.00 pending'),
  ).toBeOnTheScreen();
});

test('a chart bar selects its month', async () => {
  addPayoutLine(fakeApi.state, MAY_LINE);
  const user = await renderEarnings();

  await user.press(await screen.findByRole('button', { name: 'May 2027, €25.00' }));

  expect(await screen.findByLabelText('Month total €25.00: All paid')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'May 2027, €25.00' })).toBeSelected();
});

test("a loading month shows none of another month's figures", async () => {
  const user = await renderEarnings();
  await screen.findByText('Signing bonus');
  fakeApi.pauseRequests('GET /payout-lines');

  await user.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Month total/)).not.toBeOnTheScreen();
  expect(screen.queryByText('Signing bonus')).not.toBeOnTheScreen();
});

test('each currency has its own total', async () => {
  addPayoutLine(fakeApi.state, { currency: 'GBP' });

  await renderEarnings();

  expect(await screen.findByLabelText(/Month total €275.00/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Month total £25.00/)).toBeOnTheScreen();
});

test('the chart shows only the selected currency', async () => {
  addPayoutLine(fakeApi.state, { currency: 'GBP' });
  const user = await renderEarnings();

  await user.press(await screen.findByRole('radio', { name: 'GBP' }));

  expect(screen.getByRole('button', { name: 'June 2027, £25.00' })).toBeOnTheScreen();
  expect(screen.queryByLabelText(/2027, €/)).not.toBeOnTheScreen();
});

test('a month that fails to load shows the total of its chart bar', async () => {
  fakeApi.forceReplies('GET /payout-lines', buildErrorReply(422, 'validation_failed'));

  await renderEarnings();

  expect(await screen.findByText("We couldn't load these payouts")).toBeOnTheScreen();
  expect(screen.getByLabelText('Month total €275.00')).toBeOnTheScreen();
});

test('a month before the chart that fails to load is not shown as zero', async () => {
  addPayoutLine(fakeApi.state, { dueDate: '2025-01-15' });
  fakeApi.forceReplies('GET /payout-lines', buildErrorReply(422, 'validation_failed'));

  await renderEarnings('partner', { period: '2025-01' });

  expect(await screen.findByText('Total unavailable')).toBeOnTheScreen();
});

test('the current month opens offline after a cold start, without an earlier visit to Earnings', async () => {
  await renderApp('partner');
  await waitUntilStored('"baseRent"');
  await goOffline();
  await restartApp();

  await navigateTo('Earnings');

  expect(await screen.findByText('Signing bonus')).toBeOnTheScreen();
});

test('cached lines that a newer total contradicts are marked as out of date', async () => {
  await renderApp('partner');
  await waitUntilStored('"baseRent"');
  fakeApi.forceReplies('GET /payout-lines', buildErrorReply(422, 'validation_failed'));
  addPayoutLine(fakeApi.state, {});
  await restartApp();

  await navigateTo('Earnings');

  expect(await screen.findByText('This list is out of date')).toBeOnTheScreen();
  expect(screen.getByLabelText('Month total €300.00')).toBeOnTheScreen();
});

test('a cold start evicts a month that precedes the chart', async () => {
  addPayoutLine(fakeApi.state, { dueDate: '2025-01-15' });
  await renderEarnings('partner', { period: '2025-01' });
  await waitUntilStored('2025-01-15');

  await restartApp();

  await waitFor(async () => expect(await readAsyncStorage()).not.toContain('2025-01-15'));
});

test("a paid line's sheet shows its payment date", async () => {
  addPayoutLine(fakeApi.state, MAY_LINE);
  const user = await renderEarnings('partner', { period: '2027-05' });

  await user.press(await screen.findByText('Monthly commission'));

  expect(await screen.findByText('28 May 2027')).toBeOnTheScreen();
});

test('Ask operations composes an email that identifies the line', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const user = await renderEarnings();
  await user.press(await screen.findByText('Signing bonus'));

  await user.press(await screen.findByRole('button', { name: 'Ask operations' }));

  const emailUrl = decodeURIComponent(openUrl.mock.lastCall[0]);
  expect(emailUrl).toContain('mailto:operations@doorfolio.example');
  expect(emailUrl).toContain(`Reference: ${fakeApi.state.payoutLines[0].id}`);
});

test('sharing a statement while offline asks for a connection', async () => {
  const user = await renderEarnings();
  await screen.findByLabelText(/Month total/);
  await user.press(screen.getByRole('button', { name: 'Yearly statement' }));
  await goOffline();

  await user.press(await screen.findByText('Statement for 2027'));

  expect(await screen.findByText('Connect to the internet to continue.')).toBeOnTheScreen();
});

test('a partner without lines sees the empty state', async () => {
  await renderEarnings('new-partner');

  expect(await screen.findByText('No earnings yet')).toBeOnTheScreen();
});
