import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import {
  fakeApi,
  getAccount,
  goOffline,
  navigateTo,
  pressButton,
  renderApp,
  submitSignIn,
} from '../../dev/jest';

const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;

// TalkBack reads the live region itself, so an announcement would repeat it.
function expectAnnouncementOnlyOnIos(text) {
  const expectedCalls = Platform.OS === 'ios' ? [[text, { queue: true }]] : [];
  expect(announceForAccessibilityWithOptions.mock.calls).toEqual(expectedCalls);
}

test("a field's error is announced to VoiceOver", async () => {
  const user = await renderApp();

  await submitSignIn(user, { email: '', password: 'any password' });
  await screen.findByText('Enter your email address.');

  expectAnnouncementOnlyOnIos('Enter your email address.');
});

test('a failed request is announced to VoiceOver', async () => {
  const user = await renderApp();
  await goOffline();

  await submitSignIn(user, getAccount(fakeApi.state, 'partner'));
  await screen.findByText('Connect to the internet to continue.');

  expectAnnouncementOnlyOnIos('Connect to the internet to continue.');
});

test('a sheet announces its title when it opens', async () => {
  const user = await renderApp('partner');
  await navigateTo('Profile');

  await pressButton(user, 'Sign out');
  await screen.findByRole('heading', { name: 'Sign out?' });

  expect(announceForAccessibility).toHaveBeenCalledWith('Sign out?');
});
