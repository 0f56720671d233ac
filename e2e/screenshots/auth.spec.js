import {
  captureScreen,
  clickButton,
  createAccount,
  expect,
  fillFields,
  goOffline,
  test,
} from '../support';

async function openSignIn(openApp) {
  const page = await openApp();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Welcome back')).toBeVisible();
  return page;
}

async function submitUnknownAccount(page) {
  await page.getByRole('textbox', { name: 'Email' }).fill('laura.niemi@doorfolio.example');
  await page.getByRole('textbox', { name: 'Password' }).fill('a-wrong-password');
  await page.getByRole('button', { name: 'Sign in' }).click();
}

test('Welcome', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Become a partner' })).toBeVisible();

  await captureScreen(page, 'welcome');
});

test('Welcome after a 401', async ({ openApp }) => {
  const account = await createAccount();
  await account.api.delete('/auth/session');
  const page = await openApp(account);
  await expect(page.getByText('You were signed out.')).toBeVisible();

  await captureScreen(page, 'welcome-signed-out');
});

test('Sign-in', async ({ openApp }) => {
  const page = await openSignIn(openApp);

  await captureScreen(page, 'sign-in');
});

test('Sign-in with empty fields', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Enter your email address.')).toBeVisible();

  await captureScreen(page, 'sign-in-validation');
});

test('Sign-in with wrong credentials', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await submitUnknownAccount(page);
  await expect(page.getByText("That email and password don't match.")).toBeVisible();

  await captureScreen(page, 'sign-in-refused');
});

test('Sign-in while offline', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await goOffline(page);
  await submitUnknownAccount(page);
  await expect(page.getByText('Connect to the internet to continue.')).toBeVisible();

  await captureScreen(page, 'sign-in-offline');
});

test('Create account', async ({ openApp }) => {
  const page = await openApp();
  await clickButton(page, 'Become a partner');
  await expect(page.getByText('1. Apply')).toBeVisible();
  await captureScreen(page, 'create-account');

  await clickButton(page, 'Create account');
  await captureScreen(page, 'create-account-validation', {
    subject: page.getByText('Enter your email address.'),
  });

  await fillFields(page, { Email: 'partner@doorfolio.example', Password: 'a-long-password' });
  await clickButton(page, 'Create account');
  await expect(page.getByText('This email already has an account.')).toBeVisible();
  await captureScreen(page, 'create-account-refused');
});

test('Forgot password', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await fillFields(page, { Email: 'maria-alexandra.vanhanen-lindqvist@doorfolio.example' });
  await clickButton(page, 'Forgot password?');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await captureScreen(page, 'forgot-password');

  await clickButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password');

  await fillFields(page, { '6-digit code': '123456', 'New password': 'a-long-password' });
  await clickButton(page, 'Save and sign in');
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'reset-password-refused');
});

test('Forgot password with an invalid email', async ({ openApp }) => {
  const page = await openSignIn(openApp);
  await clickButton(page, 'Forgot password?');
  await fillFields(page, { Email: 'laura.niemi@doorfolio' });
  await clickButton(page, 'Send code');
  await expect(page.getByText('Enter an email address like')).toBeVisible();

  await captureScreen(page, 'forgot-password-validation');
});
