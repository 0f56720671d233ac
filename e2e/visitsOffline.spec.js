import {
  bookVisit,
  clickExactButton,
  createPartnerWithProperty,
  createSession,
  createVisit,
  editNotes,
  expect,
  fillProspect,
  getLocalTime,
  getVisitRow,
  goOffline,
  goOnline,
  openAgenda,
  test,
  waitUntilStored,
} from './support';

const NEW_VISIT = { time: '14:15', prospectName: 'Leo Salmi' };

async function fetchVisits(partner) {
  return (await partner.api.get('/visits')).items;
}

/** Opens Agenda, and waits until the stored cache has the visits and the assignments. */
async function openCachedAgenda(openApp, partner, property) {
  const page = await openApp(partner);
  await openAgenda(page);
  await waitUntilStored(page, property.addressLine);
  await waitUntilStored(page, '"visits","recent"');
  return page;
}

async function restartApp(page) {
  await page.reload();
  await openAgenda(page);
}

async function waitUntilQueueIsEmpty(page) {
  await waitUntilStored(page, '"writes":[]');
}

test('acceptance check 9: a visit created offline syncs and appears on a second device', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openCachedAgenda(openApp, partner, property);
  const secondPage = await openCachedAgenda(openApp, await createSession(partner), property);
  await goOffline(page);
  await bookVisit(page, NEW_VISIT);
  await expect(getVisitRow(page, 'Leo Salmi')).toContainText('Waiting to sync');

  await goOnline(page);

  await expect(getVisitRow(secondPage, 'Leo Salmi')).toContainText('14:15');
  await expect(getVisitRow(page, 'Leo Salmi')).not.toContainText('Waiting to sync');
});

test('Agenda, Visit Detail and Visit Form open after a cold start offline', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property);
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);

  await restartApp(page);
  await getVisitRow(page, visit.prospectName).click();
  await clickExactButton(page, 'Edit visit');

  await expect(page.getByRole('combobox', { name: 'Property' })).toHaveValue(property.id);
  await expect(page.getByRole('textbox', { name: 'Prospect name' })).toHaveValue(
    visit.prospectName,
  );
});

test('a visit created offline is pending after a restart and syncs as one record', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);
  await bookVisit(page, NEW_VISIT);

  await restartApp(page);
  await expect(getVisitRow(page, 'Leo Salmi')).toContainText('Waiting to sync');
  await goOnline(page);

  await waitUntilQueueIsEmpty(page);
  expect(await fetchVisits(partner)).toMatchObject([{ prospectName: 'Leo Salmi' }]);
});

test('two taps on Save and a lost response create one visit', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openCachedAgenda(openApp, partner, property);
  await page.route('**/visits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await clickExactButton(page, 'New visit');
  await fillProspect(page, 'Leo Salmi');

  await page.getByRole('button', { name: 'Save visit' }).evaluate((button) => {
    button.click();
    button.click();
  });

  await waitUntilQueueIsEmpty(page);
  await expect(getVisitRow(page, 'Leo Salmi')).toHaveCount(1);
  expect(await fetchVisits(partner)).toHaveLength(1);
});

test('Mark done is replayed when the app is killed while the request hangs', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property, { startsInMinutes: 10 });
  const page = await openCachedAgenda(openApp, partner, property);
  await page.route(`**/visits/${visit.id}`, () => {}, { times: 1 });
  await getVisitRow(page, visit.prospectName).click();
  await clickExactButton(page, 'Mark done');
  await page.getByRole('radio', { name: 'Application' }).click();
  await Promise.all([
    page.waitForRequest(`**/visits/${visit.id}`),
    clickExactButton(page, 'Save outcome'),
  ]);

  await restartApp(page);

  await expect
    .poll(() => fetchVisits(partner))
    .toMatchObject([{ status: 'done', outcome: 'application' }]);
});

test('a visit created, edited and deleted offline leaves nothing behind', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);
  await bookVisit(page, NEW_VISIT);
  await editNotes(page, 'Leo Salmi', 'Has a small dog.');
  await getVisitRow(page, 'Leo Salmi').click();
  await clickExactButton(page, 'Delete');
  await clickExactButton(page, 'Delete visit');

  await goOnline(page);

  await waitUntilQueueIsEmpty(page);
  await expect(page.getByRole('heading', { name: 'No visits scheduled' })).toBeVisible();
  expect(await fetchVisits(partner)).toEqual([]);
});

test('a refused offline visit is fixed in a form that holds its typed data', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);
  await bookVisit(page, NEW_VISIT);
  await createVisit(partner, property, { start: getLocalTime('14:30') });
  await goOnline(page);

  await clickExactButton(page, 'Change time');
  await clickExactButton(page, 'Start at 15:00 instead');
  await clickExactButton(page, 'Save visit');

  await waitUntilQueueIsEmpty(page);
  await expect(getVisitRow(page, 'Leo Salmi')).toContainText('15:00');
  expect((await fetchVisits(partner))[1]).toMatchObject({
    prospectName: 'Leo Salmi',
    prospectPhone: '+358412345678',
  });
});

test('an offline edit of a visit deleted elsewhere can be booked again with its notes', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property);
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);
  await editNotes(page, visit.prospectName, 'Has a small dog.');
  await partner.api.delete(`/visits/${visit.id}`);
  await goOnline(page);

  await clickExactButton(page, 'Book again');
  await clickExactButton(page, 'Save visit');

  await waitUntilQueueIsEmpty(page);
  expect(await fetchVisits(partner)).toMatchObject([
    { start: visit.start, notes: 'Has a small dog.' },
  ]);
});

test('Apply again keeps both the offline edit and the edit from another phone', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property);
  const page = await openCachedAgenda(openApp, partner, property);
  await goOffline(page);
  await editNotes(page, visit.prospectName, 'Has a small dog.');
  await partner.api.patch(`/visits/${visit.id}`, { durationMin: 45 });
  await goOnline(page);

  await clickExactButton(page, 'Apply again');

  await waitUntilQueueIsEmpty(page);
  expect(await fetchVisits(partner)).toMatchObject([
    { durationMin: 45, notes: 'Has a small dog.' },
  ]);
});
