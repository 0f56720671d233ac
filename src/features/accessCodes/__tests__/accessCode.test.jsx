import { screen, waitFor } from '@testing-library/react-native';

import {
  buildErrorReply,
  fakeApi,
  goOffline,
  goOnline,
  navigateTo,
  pressButton,
  renderApp,
  sendEvent,
  spendMinutesInBackground,
} from '../../../../dev/jest';
import {
  findCode,
  getVisit,
  ISSUE_ROUTE,
  openCode,
  queueUpdate,
  READ_ROUTE,
  renderCode,
  renderVisit,
} from './steps';

test('a screen reader reads the code digit by digit', async () => {
  await renderCode();

  const [{ code }] = fakeApi.state.accessCodes;
  expect(await findCode()).toHaveAccessibleName(`Access code: ${code.split('').join(', ')}`);
});

test('the code appears when its window opens', async () => {
  await renderApp('partner');
  await navigateTo('AccessCode', { visitId: fakeApi.state.visits[1].id });
  await screen.findByText('Available from 11:45');

  await spendMinutesInBackground(105);

  expect(await findCode()).toBeOnTheScreen();
});

test("the server's refusal of an early request shows the server's time", async () => {
  const availableFrom = '2027-06-15T12:15:00Z';
  fakeApi.forceNextReply(
    ISSUE_ROUTE,
    buildErrorReply(422, 'access_window_not_open', { availableFrom }),
  );
  await renderApp('partner');

  await openCode();

  expect(await screen.findByText('Available from 14:15')).toBeOnTheScreen();
});

test('offline without a code, the screen asks for a connection', async () => {
  await renderVisit();
  await goOffline();

  await openCode();

  expect(screen.getByText('Connect to the internet to continue.')).toBeOnTheScreen();
});

test('a code in memory shows offline', async () => {
  const user = await renderCode();
  await pressButton(user, 'Close');
  await goOffline();

  await openCode();

  expect(await findCode()).toBeOnTheScreen();
});

test('a queued extension is sent before the code is requested', async () => {
  await renderVisit();
  await goOffline();
  await queueUpdate({ durationMin: 45 });
  await openCode();

  await goOnline();

  expect(await screen.findByText('Valid today, 09:55 – 11:10')).toBeOnTheScreen();
});

test('an unsent extension does not extend the code', async () => {
  await renderCode();
  await goOffline();

  await queueUpdate({ durationMin: 45 });

  expect(await screen.findByText(/this code works until 10:55/)).toBeOnTheScreen();
});

test('no code is requested for a visit with a failed write', async () => {
  fakeApi.forceNextReply('PATCH /visits/:id', buildErrorReply(409, 'version_conflict'));
  await renderVisit();
  await queueUpdate({ durationMin: 45 });

  await openCode();

  expect(await screen.findByText("This visit didn't sync")).toBeOnTheScreen();
  expect(fakeApi.getRequests(ISSUE_ROUTE)).toEqual([]);
});

test('a valid code still shows after Mark done', async () => {
  await renderCode();

  await queueUpdate({ status: 'done', outcome: 'interested' });

  expect(await screen.findByText(/This code works until it expires/)).toBeOnTheScreen();
  expect(await findCode()).toBeOnTheScreen();
});

test('Retry gets the code after a lock service failure', async () => {
  fakeApi.forceNextReply(ISSUE_ROUTE, buildErrorReply(502, 'lock_service_unavailable'));
  const user = await renderApp('partner');
  await openCode();

  await pressButton(user, 'Retry');

  expect(await findCode()).toBeOnTheScreen();
});

test('repeating a Refresh whose response was lost spends one refresh', async () => {
  const user = await renderCode();
  fakeApi.forceReplies(READ_ROUTE, buildErrorReply(503, 'database_unavailable'));
  fakeApi.loseNextResponse(ISSUE_ROUTE);
  await pressButton(user, 'Refresh');
  await screen.findByRole('button', { name: 'Check again' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Refresh' })).toBeEnabled());

  await pressButton(user, 'Refresh');

  expect(await screen.findByText(/2 refreshes left/)).toBeOnTheScreen();
});

test('at the refresh limit the code stays and Refresh is disabled', async () => {
  const user = await renderCode();
  fakeApi.state.accessCodes[0].refreshesRemaining = 1;

  await pressButton(user, 'Refresh');

  await screen.findByText('No refreshes left. This code still works.');
  expect(await findCode()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Refresh' })).toBeDisabled();
});

test('a changed code that cannot be read again carries a warning', async () => {
  await renderCode();
  fakeApi.forceReplies(READ_ROUTE, buildErrorReply(502, 'lock_service_unavailable'));

  await sendEvent('access_code_changed', getVisit().id);

  expect(
    await screen.findByText(/couldn't check that this is still your latest/),
  ).toBeOnTheScreen();
});

test('a refreshed code replaces the previous one although a concurrent read fails', async () => {
  const user = await renderCode();
  fakeApi.forceReplies(READ_ROUTE, buildErrorReply(502, 'lock_service_unavailable'));
  const releaseResponse = fakeApi.holdNextResponse(ISSUE_ROUTE);
  await pressButton(user, 'Refresh');
  await sendEvent('access_code_changed', getVisit().id);
  await screen.findByRole('button', { name: 'Check again' });

  releaseResponse();

  expect(await screen.findByText(/2 refreshes left/)).toBeOnTheScreen();
});

test('a cancelled visit leads to a new one for the same prospect', async () => {
  getVisit().status = 'cancelled';
  const user = await renderApp('partner');
  await openCode();

  await pressButton(user, 'Book again');

  expect(await screen.findByLabelText('Prospect name')).toHaveDisplayValue('Elias Virtanen');
});
