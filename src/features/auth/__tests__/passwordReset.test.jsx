import { screen } from '@testing-library/react-native';

import {
  fakeApi,
  fillFields,
  findTab,
  getAccount,
  navigateTo,
  pressButton,
  renderApp,
} from '../../../../dev/jest';

const getPartner = () => getAccount(fakeApi.state, 'partner');

async function requestResetCode() {
  const user = await renderApp();
  await navigateTo('ForgotPassword', { email: getPartner().email });
  await pressButton(user, 'Send code');
  await screen.findByText('Check your email');
  return { user, code: getPartner().resetCode };
}

async function submitResetCode(user, codeText) {
  await fillFields(user, { '6-digit code': codeText, 'New password': 'a-long-password' });
  await pressButton(user, 'Save and sign in');
}

test('a code pasted with spaces resets the password and signs in', async () => {
  const { user, code } = await requestResetCode();

  await submitResetCode(user, ` ${code.slice(0, 3)} ${code.slice(3)} `);

  expect(await findTab('Home')).toBeSelected();
  expect(getPartner().password).toBe('a-long-password');
});

test('a wrong code keeps the typed password', async () => {
  const { user } = await requestResetCode();

  await submitResetCode(user, '000000');

  await screen.findByText(/That code is wrong or has expired/);
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a-long-password');
});
