import {
  captureRequestStates,
  captureScreen,
  clickButton,
  completeTraining,
  createAccount,
  createOutage,
  createTrainee,
  expect,
  fillFields,
  goOffline,
  goOnline,
  signInSeededAccount,
  test,
} from '../support';
import { LONG_AGENT_NAME } from './samples';

async function openTraining(openApp, options) {
  const page = await openApp(await signInSeededAccount('training'), options);
  await expect(page.getByText('Finish your training')).toBeVisible();
  return page;
}

test('Registration', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await fillFields(page, { City: 'Hel' });
  await expect(page.getByRole('button', { name: 'Helsinki' })).toBeVisible();
  await captureScreen(page, 'registration');

  await fillFields(page, { City: 'Rovaniemi', 'Years of experience': '61' });
  await clickButton(page, 'Submit application');
  await captureScreen(page, 'registration-validation', { subject: page.getByText('Tick the box') });

  await clickButton(page, 'Read the privacy notice');
  await expect(page.frameLocator('iframe').getByText('What we hold, and why')).toBeVisible();
  await captureScreen(page, 'privacy-notice');
});

for (const status of ['applied', 'evaluating', 'rejected', 'suspended']) {
  test(`Application Status when ${status}`, async ({ openApp }) => {
    const page = await openApp(await signInSeededAccount(status));
    await expect(page.getByText('Call operations')).toBeVisible();

    await captureScreen(page, `application-${status}`);
  });
}

test('Training and a lesson', async ({ openApp }) => {
  const page = await openTraining(openApp);
  await expect(page.getByText('2 of 4')).toBeVisible();
  await captureScreen(page, 'application-training');

  await clickButton(page, 'Module 3');
  await expect(page.frameLocator('iframe').getByText('min read')).toBeVisible();
  await captureScreen(page, 'lesson');

  await clickButton(page, 'Back');
  await goOffline(page);
  await captureScreen(page, 'application-offline');
});

test('Training with no module complete', async ({ openApp }) => {
  const page = await openApp(await createTrainee());
  await expect(page.getByText('Module 1')).toBeVisible();

  await captureScreen(page, 'application-training-start');
});

test('Training without data', async ({ openApp }) => {
  const outage = createOutage('**/training-modules?*');
  const page = await openTraining(openApp, { beforeLoad: outage.pauseRequests });

  await captureRequestStates(page, 'application-training', outage);
});

test('The end of a completed lesson', async ({ openApp }) => {
  const page = await openTraining(openApp);
  await clickButton(page, 'How exclusivity works');
  await page.frameLocator('iframe').getByText('Questions?').scrollIntoViewIfNeeded();

  await captureScreen(page, 'lesson-completed');
});

test('Lesson without data', async ({ openApp }) => {
  const outage = createOutage('**/body');
  const page = await openTraining(openApp, { beforeLoad: outage.pauseRequests });
  await clickButton(page, 'Module 3');

  await captureRequestStates(page, 'lesson', outage);
});

test('An activation request that is not delivered', async ({ openApp }) => {
  const trainee = await createTrainee({ fullName: LONG_AGENT_NAME });
  await completeTraining(trainee);
  const outage = createOutage('**/activation-requests');
  const page = await openApp(trainee, { beforeLoad: outage.pauseRequests });
  await captureScreen(page, 'application-activation-sending', {
    subject: page.getByText('Sending your activation request'),
  });

  await goOffline(page);
  await captureScreen(page, 'application-activation-offline', {
    subject: page.getByText("when you're back online"),
  });

  await goOnline(page);
  outage.failRequests();
  await captureScreen(page, 'application-activation-failed', {
    subject: page.getByRole('button', { name: 'Send again' }),
  });
});

test('Application Status when awaiting activation', async ({ openApp }) => {
  const trainee = await createTrainee();
  await completeTraining(trainee);
  await trainee.api.post('/activation-requests');
  const page = await openApp(trainee);
  await expect(page.getByText('awaiting activation')).toBeVisible();

  await captureScreen(page, 'application-awaiting-activation');
});

test('An account without data', async ({ openApp }) => {
  const outage = createOutage('**/agents/me');
  const page = await openApp(await createAccount(), { beforeLoad: outage.pauseRequests });

  await captureRequestStates(page, 'agent', outage);
});
