import { storageKeys } from '../../src/config/storageKeys';
import {
  ADJUSTABLE_CLOCK,
  advanceClock,
  captureScreen,
  clickButton,
  createPartner,
  createPartnerWithVisit,
  expect,
  failRequests,
  goOffline,
  pauseRequests,
  signInSeededAccount,
  test,
  waitUntilStored,
} from '../support';

async function openNotifications(openApp, account, beforeLoad) {
  const page = await openApp(account, { beforeLoad });
  await clickButton(page, /^Notifications/);
  return page;
}

// Capturing four variants can take longer than the 10 seconds for which the toast shows.
function disableReminderToastTimeout(page) {
  return page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === 10_000 ? 0 : setTimeout(callback, delayMs, ...args);
  });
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

test('Notifications without exact alarms', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    newPage.addInitScript(() => {
      window.previewAllowsNotifications = true;
    }),
  );
  await expect(page.getByText('Reminders may arrive late')).toBeVisible();

  await captureScreen(page, 'notifications-exact-alarms');
});

test('A reminder inside the app', async ({ openApp }) => {
  const { partner } = await createPartnerWithVisit({ startsInMinutes: 60 });
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await waitUntilStored(page, '"presenter":"app"');
  await goOffline(page);
  await disableReminderToastTimeout(page);
  await advanceClock(page, 31);
  await expect(page.getByRole('alert').getByText('Get your access code')).toBeVisible();

  await captureScreen(page, 'reminder-toast');
});

test('Notifications while loading', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    pauseRequests(newPage, '**/notifications'),
  );
  await expect(page.getByRole('progressbar')).toBeVisible();

  await captureScreen(page, 'notifications-loading');
});

test('Notifications after an error', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    failRequests(newPage, '**/notifications'),
  );
  await expect(page.getByRole('heading', { name: "We couldn't load this" })).toBeVisible();

  await captureScreen(page, 'notifications-error');
});
