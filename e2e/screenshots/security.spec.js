import {
  captureRequestStates,
  captureScreen,
  clickButton,
  clickSheetButton,
  createApplicant,
  createOutage,
  createSession,
  expect,
  fillFields,
  openProfile,
  test,
} from '../support';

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
  await captureScreen(page, 'change-password');

  await fillFields(page, { 'Current password': applicant.password, 'New password': 'short' });
  await clickButton(page, 'Change password');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await captureScreen(page, 'change-password-validation');
});

test('Security without data', async ({ openApp }) => {
  const outage = createOutage('**/auth/sessions?*');
  const page = await openApp(await createApplicant(), { beforeLoad: outage.pauseRequests });
  await openProfile(page, 'Security');

  await captureRequestStates(page, 'security', outage);
});
