import {
  captureRequestStates,
  captureScreen,
  clickButton,
  clickSheetButton,
  createAccount,
  createApplicant,
  createOutage,
  expect,
  fillFields,
  openProfile,
  test,
} from '../support';

test('Privacy and account deletion', async ({ openApp }) => {
  const applicant = await createApplicant();
  const page = await openApp(applicant);
  await openProfile(page, 'Privacy and your data');
  await captureScreen(page, 'privacy');

  await clickButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');

  await clickButton(page, 'Delete account');
  await captureScreen(page, 'delete-account-validation', {
    subject: page.getByText('Enter your password.'),
  });

  await fillFields(page, { Password: applicant.password });
  await clickButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'delete-account-confirmation');

  await clickSheetButton(page, 'Delete permanently');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await captureScreen(page, 'welcome-account-deleted');
});

test('The privacy notice without data', async ({ openApp }) => {
  const outage = createOutage('**/privacy');
  const page = await openApp(await createAccount(), { beforeLoad: outage.pauseRequests });
  await clickButton(page, 'Read the privacy notice');

  await captureRequestStates(page, 'privacy-notice', outage);
});
