import { addDays, subDays } from 'date-fns';

import {
  clickExactButton,
  confirmLease,
  createPartner,
  createPartnerWithProperty,
  createProperty,
  createVisit,
  expect,
  fillProspect,
  getLocalTime,
  getVisitRow,
  openAgenda,
  pickDate,
  pickStartTime,
  readAsyncStorage,
  reserveProperty,
  selectDay,
  test,
  waitUntilStored,
} from './support';

const TOMORROW = addDays(new Date(), 1);

test('acceptance check 5: a visit at 10:15 is blocked by one at 10:00 for 30 minutes', async ({
  openApp,
}) => {
  const { partner, property } = await createPartnerWithProperty();
  await createVisit(partner, property, { start: getLocalTime('10:00', TOMORROW) });
  const page = await openApp(partner);
  await openAgenda(page);
  await selectDay(page, TOMORROW);

  await clickExactButton(page, 'New visit');
  await pickStartTime(page, '10:15');
  await fillProspect(page, 'Emma Virtanen');
  await clickExactButton(page, 'Save visit');

  await expect(
    page.getByText('This overlaps your visit with Elias Virtanen, 10:00 – 10:30.'),
  ).toBeInViewport();
  await expect(page.getByRole('button', { name: 'Start at 10:30 instead' })).toBeVisible();
  expect(await readAsyncStorage(page)).not.toContain('Emma Virtanen');
  expect((await partner.api.get('/visits')).items).toHaveLength(1);
});

test('acceptance check 6: Visit Form does not offer a leased property', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const leasedProperty = await createProperty(partner, { addressLine: 'Bulevardi 5 C 21' });
  await confirmLease(await reserveProperty(partner, leasedProperty));
  const page = await openApp(partner);
  await openAgenda(page);

  await clickExactButton(page, 'New visit');

  await expect(page.getByRole('combobox', { name: 'Property' }).getByRole('option')).toHaveText([
    'Choose a property',
    property.addressLine,
  ]);
});

test('acceptance check 12: a deleted visit leaves Agenda and the store', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property);
  const page = await openApp(partner);
  await openAgenda(page);
  await waitUntilStored(page, visit.prospectName);

  await getVisitRow(page, visit.prospectName).click();
  await clickExactButton(page, 'Delete');
  await clickExactButton(page, 'Delete visit');

  await expect(page.getByRole('heading', { name: 'No visits scheduled' })).toBeVisible();
  await expect.poll(() => readAsyncStorage(page)).not.toContain(visit.prospectName);
  expect((await partner.api.get('/visits')).items).toEqual([]);
});

test('saving a visit for another day opens that day in Agenda', async ({ openApp }) => {
  const { partner } = await createPartnerWithProperty();
  const page = await openApp(partner);
  await openAgenda(page);

  await clickExactButton(page, 'New visit');
  await pickDate(page, TOMORROW);
  await fillProspect(page, 'Emma Virtanen');
  await clickExactButton(page, 'Save visit');

  await expect(page.getByRole('heading', { name: 'Tomorrow · 1 visit' })).toBeVisible();
  await expect(getVisitRow(page, 'Emma Virtanen')).toBeVisible();
});

test('Visit Form leads to Portfolio when no property is eligible', async ({ openApp }) => {
  const page = await openApp(await createPartner());
  await openAgenda(page);

  await clickExactButton(page, 'New visit');
  await clickExactButton(page, 'Browse Portfolio');

  await expect(page.getByRole('tab', { name: 'Portfolio', selected: true })).toBeVisible();
});

test('a done visit keeps its outcome and notes editable', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const visit = await createVisit(partner, property, {
    startsInMinutes: -5,
    queuedAt: subDays(new Date(), 1),
  });
  await partner.api.patch(`/visits/${visit.id}`, { status: 'done', outcome: 'interested' });
  const page = await openApp(partner);
  await openAgenda(page);
  await getVisitRow(page, visit.prospectName).click();

  await clickExactButton(page, 'Change outcome');
  await page.getByRole('radio', { name: 'Application' }).click();
  await clickExactButton(page, 'Save outcome');
  await clickExactButton(page, 'Edit notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Applied the same evening.');
  await clickExactButton(page, 'Save notes');

  await expect
    .poll(() => partner.api.get(`/visits/${visit.id}`))
    .toMatchObject({ status: 'done', outcome: 'application', notes: 'Applied the same evening.' });
});
