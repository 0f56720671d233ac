import { subDays } from 'date-fns';

import {
  bookVisit,
  captureScreen,
  clickExactButton,
  createPartner,
  createPartnerWithProperty,
  createProperty,
  createVisit,
  editNotes,
  expect,
  failRequests,
  fillProspect,
  getLocalTime,
  getVisitRow,
  goOffline,
  goOnline,
  openAgenda,
  openTab,
  pauseRequests,
  pickStartTime,
  reserveProperty,
  signInSeededAccount,
  test,
  waitUntilStored,
} from '../support';

const PROSPECT = 'Mikael Lindqvist';
const LONG_NAME = 'Maria-Alexandra Konstantinopoulou-Hämäläinen';
const LONG_ADDRESS = 'Pohjoinen Hesperiankatu 37 B 114, courtyard building';

async function openAgendaWithVisit(openApp, visitFields, propertyFields) {
  const { partner, property } = await createPartnerWithProperty({
    availabilityNotes: 'Vacant. Stair B, third floor, left of the lift.',
    ...propertyFields,
  });
  const visit = await createVisit(partner, property, {
    prospectName: PROSPECT,
    notes: 'Starts a new job in February. Asked about the bike storage.',
    queuedAt: subDays(new Date(), 1),
    ...visitFields,
  });
  const page = await openApp(partner);
  await openAgenda(page);
  await waitUntilStored(page, property.addressLine);
  return { page, partner, property, visit };
}

test('Agenda', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openAgenda(page);
  await captureScreen(page, 'agenda-day');

  await page.getByRole('radio', { name: 'Week', exact: true }).click();
  await captureScreen(page, 'agenda-week');
});

test('Agenda and Visit Form of a new partner', async ({ openApp }) => {
  const page = await openApp(await createPartner());
  await openAgenda(page);
  await captureScreen(page, 'agenda-empty');

  await clickExactButton(page, 'New visit');
  await expect(page.getByText('Reserve a property first')).toBeVisible();
  await captureScreen(page, 'visit-form-no-property');
});

test('Agenda while loading', async ({ openApp }) => {
  const page = await openApp(await createPartner(), {
    beforeLoad: (newPage) => pauseRequests(newPage, '**/visits?*'),
  });
  await openTab(page, 'Agenda');

  await captureScreen(page, 'agenda-loading');
});

test('Agenda after a failed request', async ({ openApp }) => {
  const page = await openApp(await createPartner(), {
    beforeLoad: (newPage) => failRequests(newPage, '**/visits?*'),
  });
  await openTab(page, 'Agenda');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'agenda-error');
});

test('Agenda with queued and failed writes', async ({ openApp }) => {
  const { page, partner, property, visit } = await openAgendaWithVisit(openApp, {
    start: getLocalTime('16:00'),
  });
  await goOffline(page);
  await bookVisit(page, { time: '14:15', prospectName: 'Leo Salmi' });
  await editNotes(page, PROSPECT, 'Bring the floor plan and the sauna schedule.');
  await captureScreen(page, 'agenda-offline');

  await createVisit(partner, property, {
    start: getLocalTime('14:30'),
    prospectName: 'Sofia Rantanen',
  });
  await partner.api.patch(`/visits/${visit.id}`, { notes: 'Comes with a partner.' });
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Apply again' })).toBeVisible();
  await captureScreen(page, 'agenda-failed');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreen(page, 'agenda-discard');

  await clickExactButton(page, 'Not now');
  await getVisitRow(page, PROSPECT).click();
  await captureScreen(page, 'visit-detail-failed');

  await clickExactButton(page, 'Back');
  await clickExactButton(page, 'Next week');
  await captureScreen(page, 'agenda-failed-on-another-day');
});

test('Visit Form', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  await createVisit(partner, property, { start: getLocalTime('14:00'), prospectName: PROSPECT });
  const distantProperty = await createProperty(partner, { addressLine: LONG_ADDRESS, lng: 25.08 });
  await reserveProperty(partner, distantProperty);
  const page = await openApp(partner);
  await openAgenda(page);
  await clickExactButton(page, 'New visit');
  await captureScreen(page, 'visit-form');

  await page.getByRole('button', { name: 'Date:' }).click();
  await captureScreen(page, 'visit-form-date');

  await clickExactButton(page, 'Done');
  await page.getByRole('button', { name: 'Start time' }).click();
  await captureScreen(page, 'visit-form-time');

  await clickExactButton(page, 'Done');
  await page.getByRole('combobox', { name: 'Property' }).selectOption(LONG_ADDRESS);
  await fillProspect(page, 'Emma Virtanen');
  await pickStartTime(page, '14:15');
  await captureScreen(page, 'visit-form-overlap');

  await clickExactButton(page, 'Start at 14:30 instead');
  await captureScreen(page, 'visit-form-travel');

  await clickExactButton(page, 'Close');
  await captureScreen(page, 'visit-form-discard');
});

test('Visit Form with invalid fields', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), { locale: 'en-US' });
  await openAgenda(page);
  await clickExactButton(page, 'New visit');
  await pickStartTime(page, '06:00');
  await clickExactButton(page, 'Other');
  await page.getByRole('textbox', { name: 'Duration in minutes' }).fill('10');
  await clickExactButton(page, 'Save visit');
  await expect(page.getByText('Enter a name.')).toBeVisible();

  await captureScreen(page, 'visit-form-validation');
});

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
  await clickExactButton(page, 'Message');
  await captureScreen(page, 'visit-detail-cancelled');
});

test('Visit Detail of a visit that another phone deleted', async ({ openApp }) => {
  const { page, partner, visit } = await openAgendaWithVisit(openApp);
  await getVisitRow(page, PROSPECT).click();
  await partner.api.delete(`/visits/${visit.id}`);
  await expect(page.getByText('This visit was deleted')).toBeVisible();

  await captureScreen(page, 'visit-detail-deleted');
});
