import { screen } from '@testing-library/react-native';

import {
  buildErrorReply,
  fakeApi,
  findTab,
  getAccount,
  goOffline,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../../dev/jest';

test('a partner who signs in reaches Home', async () => {
  const user = await renderApp();

  await submitSignIn(user, getAccount(fakeApi.state, 'partner'));

  expect(await findTab('Home')).toBeSelected();
});

test('an applicant who signs in reaches Application Status', async () => {
  const user = await renderApp();

  await submitSignIn(user, getAccount(fakeApi.state, 'applied'));

  expect(await screen.findByRole('heading', { name: 'Your application' })).toBeOnTheScreen();
});

test('a rate-limited sign-in asks the user to wait', async () => {
  fakeApi.forceNextReply('POST /auth/session', buildErrorReply(429, 'rate_limited'));
  const user = await renderApp();

  await submitSignIn(user, getAccount(fakeApi.state, 'partner'));

  expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
});

test('signing in while offline asks for a connection', async () => {
  const user = await renderApp();
  await goOffline();

  await submitSignIn(user, getAccount(fakeApi.state, 'partner'));

  expect(await screen.findByText('Connect to the internet to continue.')).toBeOnTheScreen();
});

test('a sign-in whose response was lost can be submitted again', async () => {
  fakeApi.loseNextResponse('POST /auth/session');
  const user = await renderApp();
  await submitSignIn(user, getAccount(fakeApi.state, 'partner'));
  await screen.findByText('Connect to the internet to continue.');

  await user.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await findTab('Home')).toBeSelected();
});

test('a session that the server has ended returns to Welcome', async () => {
  await renderApp('partner');
  fakeApi.state.sessions = [];

  await restartApp();

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});
