import {
  captureScreen,
  clickButton,
  completeTraining,
  createAccount,
  createTrainee,
  expect,
  failRequests,
  fillFields,
  goOffline,
  pauseRequests,
  signInSeededAccount,
  test,
} from '../support';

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
  await page.getByText('Tick the box').scrollIntoViewIfNeeded();
  await captureScreen(page, 'registration-validation');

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
  await clickButton(page, 'Module 4');
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen(page, 'lesson-offline');
});

test('Training with no module complete', async ({ openApp }) => {
  const page = await openApp(await createTrainee());
  await expect(page.getByText('Module 1')).toBeVisible();

  await captureScreen(page, 'application-training-start');
});

test('Training while loading', async ({ openApp }) => {
  const page = await openTraining(openApp, {
    beforeLoad: (newPage) => pauseRequests(newPage, '**/training-modules?*'),
  });

  await captureScreen(page, 'application-training-loading');
});

test('Training after an error', async ({ openApp }) => {
  const page = await openTraining(openApp, {
    beforeLoad: (newPage) => failRequests(newPage, '**/training-modules?*'),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'application-training-error');
});

test('The end of a completed lesson', async ({ openApp }) => {
  const page = await openTraining(openApp);
  await clickButton(page, 'How exclusivity works');
  await page.frameLocator('iframe').getByText('Questions?').scrollIntoViewIfNeeded();

  await captureScreen(page, 'lesson-completed');
});

test('Lesson while loading', async ({ openApp }) => {
  const page = await openTraining(openApp);
  await pauseRequests(page, '**/body');
  await clickButton(page, 'Module 3');

  await captureScreen(page, 'lesson-loading');
});

test('Lesson after an error', async ({ openApp }) => {
  const page = await openTraining(openApp);
  await failRequests(page, '**/body');
  await clickButton(page, 'Module 3');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'lesson-error');
});

test('A failed activation request', async ({ openApp }) => {
  const trainee = await createTrainee({ fullName: 'Maria-Alexandra Vanhanen-Lindqvist' });
  await completeTraining(trainee);
  const page = await openApp(trainee, {
    beforeLoad: (newPage) => failRequests(newPage, '**/activation-requests'),
  });
  await expect(page.getByRole('button', { name: 'Send again' })).toBeVisible();

  await captureScreen(page, 'application-activation-failed');
});

test('Application Status when awaiting activation', async ({ openApp }) => {
  const trainee = await createTrainee();
  await completeTraining(trainee);
  await trainee.api.post('/activation-requests');
  const page = await openApp(trainee);
  await expect(page.getByText('awaiting activation')).toBeVisible();

  await captureScreen(page, 'application-awaiting-activation');
});

test('An agent that fails to load', async ({ openApp }) => {
  const page = await openApp(await createAccount(), {
    beforeLoad: (newPage) => failRequests(newPage, '**/agents/me'),
  });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'agent-error');
});
