import {
  captureRequestStates,
  captureScreen,
  clickButton,
  clickSheetButton,
  createAccount,
  createApplicant,
  createOutage,
  createPartner,
  createProperty,
  createVisit,
  expect,
  fillFields,
  goOffline,
  openProfile,
  openTab,
  reserveProperty,
  signInSeededAccount,
  test,
} from '../support';
import { LONG_AGENT_NAME } from './samples';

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
  const page = await openApp(
    await createApplicant({ fullName: LONG_AGENT_NAME, city: 'Helsinki' }),
  );
  await expect(page.getByText('Call operations')).toBeVisible();
  await goOffline(page);
  await openProfile(page);
  await captureScreen(page, 'profile-offline');
});

test('Payout account without data', async ({ openApp }) => {
  const page = await openApp(await createApplicant());
  await expect(page.getByText('Call operations')).toBeVisible();
  const outage = createOutage('**/agents/me');
  await outage.pauseRequests(page);
  await openProfile(page, 'Payout account');

  await captureRequestStates(page, 'payout-account', outage);
});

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
  const page = await openApp(await createApplicant({ fullName: LONG_AGENT_NAME }));
  await openProfile(page, 'Public contact details');
  await fillFields(page, { 'Public email': 'maria-alexandra.vanhanen@doorfolio.example' });
  await captureScreen(page, 'contact-details');

  await fillFields(page, { Phone: '+358 40', 'Public email': 'maria-alexandra' });
  await clickButton(page, 'Save');
  await captureScreen(page, 'contact-details-validation', {
    subject: page.getByText('Enter an email address like'),
  });
});

test('Payout account with a mistyped IBAN', async ({ openApp }) => {
  const page = await openApp(await createApplicant());
  await openProfile(page, 'Payout account');
  await fillFields(page, { IBAN: 'de89370400440532013001' });
  await clickButton(page, 'Save');
  await expect(page.getByText("This IBAN isn't valid.")).toBeVisible();

  await captureScreen(page, 'payout-account-validation');
});
