import { storageKeys } from '../../src/config/storageKeys';
import {
  ADJUSTABLE_CLOCK,
  advanceClock,
  captureRequestStates,
  captureScreen,
  clickButton,
  createLease,
  createOutage,
  createPartner,
  createPartnerWithVisit,
  disableToastTimeout,
  expect,
  goOffline,
  signInSeededAccount,
  test,
  waitUntilStored,
} from '../support';
import { SAMPLE_PROPERTY } from './samples';

const REMINDER_TOAST_TIMEOUT_MS = 10_000;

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

test('Notifications with an older page', async ({ openApp }) => {
  const partner = await createPartner();
  for (let number = 1; number <= 11; number += 1) {
    await createLease(partner, {}, { addressLine: `Annankatu ${number}` });
  }
  const page = await openNotifications(openApp, partner);

  await captureScreen(page, 'notifications-older', {
    subject: page.getByRole('button', { name: 'Show older' }),
  });
});

test('Notifications when empty', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner());
  await expect(page.getByText('No notifications yet')).toBeVisible();

  await captureScreen(page, 'notifications-empty');
});

test('Notifications when empty, with permission denied', async ({ openApp }) => {
  const page = await openNotifications(openApp, await createPartner(), (newPage) =>
    newPage.addInitScript(
      (key) => localStorage.setItem(key, 'true'),
      storageKeys.notificationPromptMarker(),
    ),
  );
  await expect(page.getByText('Notifications are off on this phone')).toBeVisible();

  await captureScreen(page, 'notifications-permission-denied');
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
  const { partner } = await createPartnerWithVisit({
    property: SAMPLE_PROPERTY,
    startsInMinutes: 60,
  });
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await waitUntilStored(page, '"presenter":"app"');
  await goOffline(page);
  await disableToastTimeout(page, REMINDER_TOAST_TIMEOUT_MS);
  await advanceClock(page, 31);
  await expect(page.getByRole('alert').getByText('Get your access code')).toBeVisible();

  await captureScreen(page, 'reminder-toast', { hasToast: true });
});

test('Notifications without data', async ({ openApp }) => {
  const outage = createOutage('**/notifications');
  const page = await openNotifications(openApp, await createPartner(), outage.pauseRequests);

  await captureRequestStates(page, 'notifications', outage);
});
