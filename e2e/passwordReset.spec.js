import {
  clickButton,
  createAccount,
  createSession,
  expect,
  fillFields,
  mailSink,
  test,
} from './support';

const NEW_PASSWORD = 'a-brand-new-password';

test('the mailed code sets a new password and signs in', async ({ openApp }) => {
  const { email, accountId } = await createAccount();
  const page = await openApp();
  await clickButton(page, 'Sign in');
  await fillFields(page, { Email: email });
  await clickButton(page, 'Forgot password?');
  await clickButton(page, 'Send code');
  const codePattern = /code is (\d{6})/;
  const [, code] = (await mailSink.waitForMessage(email, codePattern)).body.match(codePattern);

  await fillFields(page, { '6-digit code': code, 'New password': NEW_PASSWORD });
  await clickButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Registration' })).toBeVisible();
  expect(await createSession({ email, password: NEW_PASSWORD })).toMatchObject({ accountId });
});
