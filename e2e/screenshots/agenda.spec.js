import {
  bookVisit,
  captureRequestStates,
  captureScreen,
  clickExactButton,
  createOutage,
  createPartner,
  createVisit,
  editNotes,
  expect,
  getLocalTime,
  getVisitRow,
  goOffline,
  goOnline,
  openAgenda,
  openTab,
  signInSeededAccount,
  test,
} from '../support';
import { openAgendaWithVisit, PROSPECT, VISITS_URL } from './samples';

// The list recycles its rows, so their document order is not their order on screen.
function clickDiscardBeside(page, fixLabel) {
  return clickExactButton(page.getByRole('button', { name: fixLabel }).locator('..'), 'Discard');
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

test('Agenda without data', async ({ openApp }) => {
  const outage = createOutage(VISITS_URL);
  const page = await openApp(await createPartner(), { beforeLoad: outage.pauseRequests });
  await openTab(page, 'Agenda');

  await captureRequestStates(page, 'agenda', outage);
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

  await clickDiscardBeside(page, 'Change time');
  await expect(page.getByText('Discard this visit?')).toBeVisible();
  await captureScreen(page, 'agenda-discard-visit');

  await clickExactButton(page, 'Not now');
  await clickDiscardBeside(page, 'Apply again');
  await expect(page.getByText('Discard this change?')).toBeVisible();
  await captureScreen(page, 'agenda-discard-change');

  await clickExactButton(page, 'Not now');
  await getVisitRow(page, PROSPECT).click();
  await captureScreen(page, 'visit-detail-failed');

  await clickExactButton(page, 'Back');
  await clickExactButton(page, 'Next week');
  await captureScreen(page, 'agenda-failed-on-another-day');
});

test('Agenda with a no-show and a cancelled visit', async ({ openApp }) => {
  const { page, partner, property, visit } = await openAgendaWithVisit(openApp, {
    startsInMinutes: -60,
  });
  await partner.api.patch(`/visits/${visit.id}`, { status: 'no_show' });
  const laterVisit = await createVisit(partner, property, { start: getLocalTime('13:00') });
  await partner.api.patch(`/visits/${laterVisit.id}`, { status: 'cancelled' });
  await createVisit(partner, property, { start: getLocalTime('15:30'), prospectName: 'Leo Salmi' });
  await expect(getVisitRow(page, 'Leo Salmi')).toBeVisible();
  await expect(getVisitRow(page, laterVisit.prospectName)).toContainText('Cancelled');

  await captureScreen(page, 'agenda-closed-visits');
});
