import {
  createPartner,
  expect,
  goOffline,
  goOnline,
  submitSignIn,
  test,
  waitUntilStored,
} from './support';

test('a partner who signs in reaches Home', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp();

  await submitSignIn(page, partner);

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('a wrong password is refused', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp();

  await submitSignIn(page, { email: partner.email, password: 'a-wrong-password' });

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
});

test('the session survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await submitSignIn(page, await createPartner());
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test.describe('a cold start without a connection', () => {
  async function restartOffline(openApp) {
    const partner = await createPartner();
    const page = await openApp(partner);
    await waitUntilStored(page, partner.agent.fullName);
    await goOffline(page);
    await page.reload();
    return page;
  }

  test('opens the partner screens', async ({ openApp }) => {
    const page = await restartOffline(openApp);

    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  });

  test('shows the offline banner until the connection returns', async ({ openApp }) => {
    const page = await restartOffline(openApp);
    await expect(page.getByText("You're offline.")).toBeVisible();

    await goOnline(page);

    await expect(page.getByText("You're offline.")).toBeHidden();
  });
});
