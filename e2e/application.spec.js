import { randomUUID } from 'node:crypto';

import {
  clickButton,
  completeTraining,
  createAccount,
  createApplicant,
  createPartnerWithVisit,
  createTrainee,
  expect,
  failRequests,
  fillFields,
  openTab,
  readAsyncStorage,
  setAgentStatus,
  test,
  waitUntilStored,
} from './support';

test('acceptance check 1: a new account that registers sees "applied"', async ({ openApp }) => {
  const page = await openApp();
  await clickButton(page, 'Become a partner');
  await fillFields(page, {
    Email: `${randomUUID()}@doorfolio.example`,
    Password: 'a-long-password',
  });
  await clickButton(page, 'Create account');

  await fillFields(page, {
    'Full name': 'Laura Niemi',
    Phone: '+358 40 123 4567',
    City: 'Helsinki',
    'Years of experience': '5',
  });
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Submit application');

  await expect(page.getByText(/You've applied/)).toBeVisible();
});

test('acceptance check 2: completing every module requests activation', async ({ openApp }) => {
  const trainee = await createTrainee();
  const trainingModules = await trainee.api.get('/training-modules');
  const page = await openApp(trainee);

  for (const { title } of trainingModules.items) await clickButton(page, `Mark complete: ${title}`);

  await expect(page.getByText(/awaiting activation/)).toBeVisible();
  expect((await trainee.api.get('/agents/me')).activationRequestedAt).not.toBeNull();
});

test('a failed activation request is sent again at the next start', async ({ openApp }) => {
  const trainee = await createTrainee();
  await completeTraining(trainee);
  const page = await openApp(trainee, {
    beforeLoad: (newPage) => failRequests(newPage, '**/activation-requests'),
  });
  await expect(page.getByText("Your activation request wasn't sent")).toBeVisible();
  await page.unroute('**/activation-requests');

  await page.reload();

  await expect(page.getByText(/awaiting activation/)).toBeVisible();
});

test("a module opens the server's lesson inside the app", async ({ openApp }) => {
  const page = await openApp(await createTrainee());

  await clickButton(page, 'Read module 1');

  await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toHaveText(
    'How exclusivity works',
  );
});

test('reading the privacy notice keeps the registration form', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await fillFields(page, { 'Full name': 'Laura Niemi' });
  await clickButton(page, 'Read the privacy notice');
  await expect(page.frameLocator('iframe').getByText('What we hold, and why')).toBeVisible();

  await clickButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Laura Niemi');
});

test('a rejected applicant sees the reason', async ({ openApp }) => {
  const applicant = await createApplicant();
  await setAgentStatus(applicant, 'rejected', { rejectionReason: 'We need a valid licence.' });

  const page = await openApp(applicant);

  await expect(page.getByText('We need a valid licence.')).toBeVisible();
});

test('a suspended partner loses the partner screens and their cached data', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  const page = await openApp(partner);
  await openTab(page, 'Agenda');
  await waitUntilStored(page, visit.prospectName);

  await setAgentStatus(partner, 'suspended');
  await page.reload();

  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect.poll(() => readAsyncStorage(page)).not.toContain(property.id);
});
