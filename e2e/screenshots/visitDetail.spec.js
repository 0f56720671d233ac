import { subDays } from 'date-fns';

import {
  captureRequestStates,
  captureScreen,
  clickButton,
  clickExactButton,
  createOutage,
  createPartnerWithVisit,
  expect,
  fillFields,
  getLocalTime,
  getVisitRow,
  goOffline,
  test,
} from '../support';
import { LONG_ADDRESS, openAgendaWithVisit, PROSPECT, VISITS_URL } from './samples';

const LONG_NAME = 'Maria-Alexandra Konstantinopoulou-Hämäläinen';

test('Visit Detail before the start', async ({ openApp }) => {
  const { page } = await openAgendaWithVisit(openApp, { startsInMinutes: 10 });
  await getVisitRow(page, PROSPECT).click();
  await captureScreen(page, 'visit-detail');

  await clickExactButton(page, 'Cancel visit');
  await captureScreen(page, 'visit-detail-cancel');

  await clickExactButton(page, 'Keep visit');
  await clickExactButton(page, 'Delete');
  await captureScreen(page, 'visit-detail-delete');

  await clickExactButton(page, 'Keep visit');
  await clickExactButton(page, 'Message');
  await captureScreen(page, 'visit-detail-message');
});

test('Visit Detail of a running visit with long texts', async ({ openApp }) => {
  const { page } = await openAgendaWithVisit(
    openApp,
    { startsInMinutes: -5, prospectName: LONG_NAME },
    { addressLine: LONG_ADDRESS },
  );
  await captureScreen(page, 'agenda-long-texts');

  await getVisitRow(page, LONG_NAME).click();
  await captureScreen(page, 'visit-detail-running');

  await clickExactButton(page, 'Mark no-show');
  await captureScreen(page, 'visit-detail-no-show');

  await clickExactButton(page, 'Not now');
  await clickExactButton(page, 'Mark done');
  await captureScreen(page, 'visit-detail-outcome');

  await page.getByRole('radio', { name: 'Application' }).click();
  await captureScreen(page, 'visit-detail-outcome-selected');

  await clickExactButton(page, 'Save outcome');
  await page.getByRole('button', { name: 'Edit visit' }).click({ trial: true });
  await captureScreen(page, 'visit-detail-done');

  await clickExactButton(page, 'Edit notes');
  await captureScreen(page, 'visit-notes-form');
});

test('Visit Detail after the end, until the visit is cancelled', async ({ openApp }) => {
  const { page, partner, visit } = await openAgendaWithVisit(openApp, { startsInMinutes: -90 });
  await getVisitRow(page, PROSPECT).click();
  await captureScreen(page, 'visit-detail-ended');

  await partner.api.patch(`/visits/${visit.id}`, { status: 'cancelled' });
  await expect(page.getByRole('button', { name: 'Mark done' })).toBeHidden();
  await captureScreen(page, 'visit-detail-cancelled');

  await clickExactButton(page, 'Message');
  await captureScreen(page, 'visit-detail-cancelled-message');
});

test('Visit Detail of a visit that another phone deleted', async ({ openApp }) => {
  const { page, partner, visit } = await openAgendaWithVisit(openApp);
  await getVisitRow(page, PROSPECT).click();
  await partner.api.delete(`/visits/${visit.id}`);
  await expect(page.getByText('This visit was deleted')).toBeVisible();

  await captureScreen(page, 'visit-detail-deleted');
});

test('Visit Detail of a later visit, edited offline', async ({ openApp }) => {
  const { page } = await openAgendaWithVisit(openApp, { start: getLocalTime('16:00') });
  await getVisitRow(page, PROSPECT).click();
  await captureScreen(page, 'visit-detail-scheduled');

  await goOffline(page);
  await clickExactButton(page, 'Edit visit');
  await fillFields(page, { Notes: 'Bring the floor plan and the sauna schedule.' });
  await clickExactButton(page, 'Save visit');
  await expect(page.getByText('Waiting to sync').last()).toBeVisible();
  await captureScreen(page, 'visit-detail-pending');
});

test('Visit Detail of a no-show', async ({ openApp }) => {
  const { page, partner, visit } = await openAgendaWithVisit(openApp, { startsInMinutes: -60 });
  await partner.api.patch(`/visits/${visit.id}`, { status: 'no_show' });
  await getVisitRow(page, PROSPECT).filter({ hasText: 'No-show' }).click();

  await captureScreen(page, 'visit-detail-no-show-recorded');
});

test('Visit Detail without data', async ({ openApp }) => {
  const outage = createOutage(VISITS_URL);
  const { partner } = await createPartnerWithVisit({ queuedAt: subDays(new Date(), 1) });
  const page = await openApp(partner, { beforeLoad: outage.pauseRequests });
  await clickButton(page, /^Notifications/);
  // The server creates due reminders every 15 seconds.
  await page.getByRole('button', { name: 'Visit · Today' }).click({ timeout: 45_000 });

  await captureRequestStates(page, 'visit-detail', outage);
});
