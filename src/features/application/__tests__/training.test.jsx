import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import NativeWebViewModule from 'react-native-webview/lib/NativeRNCWebViewModule';

import {
  buildErrorReply,
  fakeApi,
  goOffline,
  goOnline,
  pressButton,
  renderApp,
  TRAINING_MODULES,
} from '../../../../dev/jest';

const [FIRST_MODULE, LAST_MODULE] = TRAINING_MODULES;

async function openFirstLesson() {
  const user = await renderApp('training');
  await pressButton(user, /Read module 1/);
  return { user, webView: await screen.findByLabelText(FIRST_MODULE.title) };
}

async function failActivationRequest() {
  fakeApi.forceNextReply('POST /activation-requests', buildErrorReply(503, 'database_unavailable'));
  const user = await renderApp('training');
  for (const { title } of TRAINING_MODULES) await pressButton(user, `Mark complete: ${title}`);
  await screen.findByText("Your activation request wasn't sent");
  return user;
}

test('completing the lessons one after another requests activation', async () => {
  const { user } = await openFirstLesson();

  await pressButton(user, 'Mark complete');
  await screen.findByLabelText(LAST_MODULE.title);
  await pressButton(user, 'Mark complete');

  expect(await screen.findByText(/awaiting activation/)).toBeOnTheScreen();
});

test('completing a lesson opens the next one', async () => {
  const { user } = await openFirstLesson();

  await pressButton(user, 'Mark complete');

  expect(await screen.findByRole('heading', { name: 'Module 2 of 2' })).toBeOnTheScreen();
});

test('a trainee can contact operations', async () => {
  await renderApp('training');

  expect(await screen.findByRole('button', { name: /Call operations/ })).toBeOnTheScreen();
});

test('a lesson runs no JavaScript', async () => {
  const { webView } = await openFirstLesson();

  expect(webView).toHaveProp('javaScriptEnabled', false);
});

test("a lesson's link opens outside the WebView", async () => {
  const { webView } = await openFirstLesson();
  const url = 'https://doorfolio.example/guide';

  await fireEvent(webView, 'shouldStartLoadWithRequest', {
    nativeEvent: { url, lockIdentifier: 1 },
  });

  expect(Linking.openURL).toHaveBeenCalledWith(url);
  expect(NativeWebViewModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(false, 1);
});

test('a failed activation request is sent again when the screen is next shown', async () => {
  const user = await failActivationRequest();

  await pressButton(user, 'Profile');
  await pressButton(user, 'Back');

  expect(await screen.findByText(/awaiting activation/)).toBeOnTheScreen();
});

test('a failed activation request is sent again on reconnect', async () => {
  await failActivationRequest();

  await goOffline();
  await goOnline();

  expect(await screen.findByText(/awaiting activation/)).toBeOnTheScreen();
});

test('a module marked while offline stays incomplete', async () => {
  const user = await renderApp('training');
  await screen.findByText('0 of 2');
  await goOffline();

  await pressButton(user, `Mark complete: ${FIRST_MODULE.title}`);

  expect(await screen.findByText("Your progress wasn't saved")).toBeOnTheScreen();
  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
});
