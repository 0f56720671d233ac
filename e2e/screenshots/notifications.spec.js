import { storageKeys } from '../../src/config/storageKeys';
import {
  captureScreen,
  clickButton,
  createPartner,
  expect,
  goOffline,
  signInSeededAccount,
  test,
} from '../support';

async function openNotifications(openApp, account, beforeLoad) {
  const page = await openApp(account, { beforeLoad });
  await clickButton(page, /^Notifications/);
  return page;
}

test('Notifications', async ({ openApp }) => {
  const page = await openNotifications(openApp, await signInSeededAccount('partner'));
  await expect(page.getByRole('button', { name: 'Mark all as read' })).toBeVisible();
  await captureScreen(page, 'notifications');

  await goOffline(page);
  await captureScreen(page, 'notifications-offline');
});

test('Notifications when empty, with permission denied', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    newPage.addInitScript(
      (key) => localStorage.setItem(key, 'true'),
      storageKeys.notificationPromptMarker(),
    ),
  );
  await expect(page.getByText('Notifications are off on this phone')).toBeVisible();

  await captureScreen(page, 'notifications-empty');
});

test('Notifications while loading', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    newPage.route('**/notifications', () => {}),
  );
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'notifications-loading');
});

test('Notifications after an error', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    newPage.route('**/notifications', (route) =>
      route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
    ),
  );
  await expect(page.getByRole('heading', { name: "We couldn't load this" })).toBeVisible();

  await captureScreen(page, 'notifications-error');
});
