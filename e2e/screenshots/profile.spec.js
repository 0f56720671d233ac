import {
  captureScreen,
  clickButton,
  clickSheetButton,
  createAccount,
  createApplicant,
  createPartner,
  createProperty,
  createSession,
  createVisit,
  expect,
  failRequests,
  fillFields,
  goOffline,
  openProfile,
  openTab,
  pauseRequests,
  reserveProperty,
  signInSeededAccount,
  test,
} from '../support';

const LONG_NAME = 'Maria-Alexandra Vanhanen-Lindqvist von Hertzen';
const AGENT_AND_SESSIONS_URL = /\/agents\/me$|\/auth\/sessions\?/;
const REQUEST_STATES = [
  {
    stateName: 'loading',
    interruptRequests: (page) => pauseRequests(page, AGENT_AND_SESSIONS_URL),
    getIndicator: (page) => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    stateName: 'error',
    interruptRequests: (page) => failRequests(page, AGENT_AND_SESSIONS_URL),
    getIndicator: (page) => page.getByRole('button', { name: 'Retry' }),
  },
  {
    stateName: 'offline',
    interruptRequests: goOffline,
    getIndicator: (page) => page.getByText('Connect to the internet to continue.'),
  },
];

test('Profile', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openProfile(page);
  await expect(page.getByText('••••')).toBeVisible();
  await captureScreen(page, 'profile');

  await clickButton(page, 'Payout account');
  await expect(page.getByText('In use', { exact: true })).toBeVisible();
  await captureScreen(page, 'payout-account');

  await clickButton(page, 'Back');
  await clickButton(page, 'Reminder time');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'profile-reminder-time');
});

test('Sign-out', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openProfile(page, 'Sign out');
  await expect(page.getByRole('dialog')).toBeVisible();

  await captureScreen(page, 'profile-sign-out');
});

test('Sign-out with an unsent write', async ({ openApp }) => {
  const partner = await createPartner();
  const property = await createProperty(partner);
  await reserveProperty(partner, property);
  const { prospectName } = await createVisit(partner, property);
  const page = await openApp(partner);
  await openTab(page, 'Agenda');
  await clickButton(page, prospectName);
  await goOffline(page);
  await clickButton(page, 'Delete');
  await clickSheetButton(page, 'Delete visit');
  await openProfile(page, 'Sign out');
  await expect(page.getByText("1 visit change hasn't been sent")).toBeVisible();

  await captureScreen(page, 'profile-sign-out-unsent');
});

test('Profile before registration', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await openProfile(page);
  await expect(page.getByText('Call operations')).toBeVisible();

  await captureScreen(page, 'profile-unregistered');
});

test('Profile while offline, with a long name', async ({ openApp }) => {
  const page = await openApp(await createApplicant({ fullName: LONG_NAME, city: 'Helsinki' }));
  await expect(page.getByText('Call operations')).toBeVisible();
  await goOffline(page);
  await openProfile(page);
  await captureScreen(page, 'profile-offline');
});

for (const { stateName, interruptRequests, getIndicator } of REQUEST_STATES) {
  test(`Payout account and Security in the ${stateName} state`, async ({ openApp }) => {
    const page = await openApp(await createApplicant());
    await expect(page.getByText('Call operations')).toBeVisible();
    await interruptRequests(page);
    await openProfile(page, 'Payout account');
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `payout-account-${stateName}`);

    await clickButton(page, 'Back');
    await clickButton(page, 'Security');
    await expect(getIndicator(page)).toBeVisible();
    await captureScreen(page, `security-${stateName}`);
  });
}

test('A render error', async ({ openApp }) => {
  const applicant = await createApplicant();
  const malformedAgent = { ...applicant.agent, notificationPreferences: null };
  const page = await openApp(applicant, {
    beforeLoad: (newPage) =>
      newPage.route('**/agents/me', (route) => route.fulfill({ json: malformedAgent })),
  });
  await openProfile(page);
  await expect(page.getByRole('button', { name: 'Back to start' })).toBeVisible();

  await captureScreen(page, 'render-error');
});

test('Public contact details', async ({ openApp }) => {
  const page = await openApp(await createApplicant({ fullName: LONG_NAME }));
  await openProfile(page, 'Public contact details');
  await fillFields(page, { 'Public email': 'maria-alexandra.vanhanen@doorfolio.example' });

  await captureScreen(page, 'contact-details');
});

test('Payout account with a mistyped IBAN', async ({ openApp }) => {
  const page = await openApp(await createApplicant());
  await openProfile(page, 'Payout account');
  await fillFields(page, { IBAN: 'de89370400440532013001' });
  await clickButton(page, 'Save');
  await expect(page.getByText("This IBAN isn't valid.")).toBeVisible();

  await captureScreen(page, 'payout-account-validation');
});

test('Security', async ({ openApp }) => {
  const applicant = await createApplicant();
  await createSession(applicant, 'Galaxy S24 Ultra');
  const page = await openApp(applicant);
  await openProfile(page, 'Security');
  await expect(page.getByText('This phone')).toBeVisible();
  await captureScreen(page, 'security');

  await clickButton(page, 'Sign out Galaxy');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'security-sign-out-phone');

  await clickSheetButton(page, 'Not now');
  await clickButton(page, 'Change password');
  await fillFields(page, { 'Current password': applicant.password, 'New password': 'short' });
  await clickButton(page, 'Change password');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await captureScreen(page, 'change-password-validation');
});

test('Privacy', async ({ openApp }) => {
  const applicant = await createApplicant();
  const page = await openApp(applicant);
  await openProfile(page, 'Privacy and your data');
  await captureScreen(page, 'privacy');

  await clickButton(page, 'Delete account');
  await fillFields(page, { Password: applicant.password });
  await captureScreen(page, 'delete-account');

  await clickButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'delete-account-confirmation');
});
