import { addDays, addHours, format, startOfDay } from 'date-fns';

import {
  ADJUSTABLE_CLOCK,
  clickExactButton,
  createLease,
  createPartner,
  createPartnerWithProperty,
  createProperty,
  createVisit,
  expect,
  failRequests,
  getMonthTotal,
  getNextVisitCard,
  getProjectionTile,
  goOffline,
  openHomeWithFailedWrite,
  operations,
  pickStartTime,
  reserveProperty,
  test,
  waitUntilStored,
} from './support';

async function createEarningPartner() {
  const { partner, property } = await createPartnerWithProperty();
  await createVisit(partner, property, { prospectName: 'Elias Virtanen' });
  await createLease(partner, { monthlyRent: 500 });
  return partner;
}

test('reserving a property completes that first step', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openApp(partner);
  await expect(page.getByRole('button', { name: 'Reserve a property' })).toBeVisible();

  await reserveProperty(partner, await createProperty(partner));

  await expect(page.getByText('1 of 3 done')).toBeVisible();
});

test('the first visit replaces the first steps', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty();
  const page = await openApp(partner);
  await expect(page.getByRole('heading', { name: 'Your first steps' })).toBeVisible();

  await createVisit(partner, property, { prospectName: 'Elias Virtanen' });

  await expect(getNextVisitCard(page)).toContainText('Elias Virtanen');
  await expect(page.getByRole('heading', { name: 'Your first steps' })).toBeHidden();
});

test('the payout account alert opens its form', async ({ openApp }) => {
  const page = await openApp(await createEarningPartner());

  await page.getByRole('button', { name: 'Add a payout account' }).click();

  await expect(page.getByRole('textbox', { name: 'IBAN' })).toBeVisible();
});

test('a payout notification opens Earnings', async ({ openApp }) => {
  const partner = await createEarningPartner();
  const { items: lines } = await partner.api.get('/payout-lines');
  await operations.patch(`/operations/payout-lines/${lines[0].id}`, { status: 'approved' });
  const page = await openApp(partner);

  await page.getByRole('button', { name: '.00 approved' }).click();

  await expect(getMonthTotal(page, '€275.00')).toBeVisible();
});

test('a withdrawn property alerts the agent to call its prospects', async ({ openApp }) => {
  const { partner, property, assignment } = await createPartnerWithProperty();
  await createVisit(partner, property, { prospectName: 'Elias Virtanen' });
  await operations.patch(`/operations/assignments/${assignment.id}`, { state: 'ended' });

  const page = await openApp(partner);

  await expect(page.getByRole('button', { name: 'A visit was cancelled' })).toContainText(
    'Elias Virtanen',
  );
});

test('a failed write can be fixed from Home', async ({ openApp }) => {
  const page = await openHomeWithFailedWrite(openApp, 'Leo Salmi');

  await clickExactButton(page, 'Change time');
  await pickStartTime(page, '17:00');
  await clickExactButton(page, 'Save visit');

  await expect(page.getByRole('button', { name: /^17:00.*Leo Salmi/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Not saved' })).toBeHidden();
});

test('a failed write can be discarded from Home', async ({ openApp }) => {
  const page = await openHomeWithFailedWrite(openApp, 'Leo Salmi');

  await clickExactButton(page, 'Discard');
  await clickExactButton(page, 'Discard visit');

  await expect(getNextVisitCard(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leo Salmi' })).toBeHidden();
});

test("at midnight tomorrow's visits become today's", async ({ openApp }) => {
  const midnight = startOfDay(addDays(new Date(), 1));
  const { partner, property } = await createPartnerWithProperty();
  await createVisit(partner, property, { start: addHours(midnight, 9) });
  await createVisit(partner, property, { start: addHours(midnight, 11) });
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await expect(getNextVisitCard(page)).toContainText('Tomorrow');
  // A response's Date header would set the app's clock back to the server's.
  await goOffline(page);

  await page.clock.fastForward(addHours(midnight, 1) - Date.now());

  await expect(getNextVisitCard(page)).toContainText('Today');
  await expect(page.getByRole('heading', { name: 'Later today' })).toBeVisible();
  await expect(page.getByText(format(midnight, 'EEEE d MMMM'))).toBeVisible();
});

test('Home opens from the cache after a cold start without a connection', async ({ openApp }) => {
  const page = await openApp(await createEarningPartner());
  for (const fieldName of ['prospectName', 'reservedAt', 'projected']) {
    await waitUntilStored(page, `"${fieldName}"`);
  }
  await goOffline(page);

  await page.reload();

  await expect(getNextVisitCard(page)).toContainText('Elias Virtanen');
  await expect(page.getByRole('button', { name: '2 Active properties' })).toBeVisible();
  await expect(getProjectionTile(page)).toContainText('€275.00');
});

test.describe('when the payout summary fails', () => {
  const beforeLoad = (page) => failRequests(page, '**/payout-summary');

  test('the other blocks stay on screen', async ({ openApp }) => {
    const page = await openApp(await createEarningPartner(), { beforeLoad });

    await expect(getProjectionTile(page)).toContainText("Couldn't load");
    await expect(getNextVisitCard(page)).toContainText('Elias Virtanen');
    await expect(page.getByRole('button', { name: '2 Active properties' })).toBeVisible();
  });

  test('a tap on its tile retries the request', async ({ openApp }) => {
    const page = await openApp(await createEarningPartner(), { beforeLoad });
    await expect(getProjectionTile(page)).toContainText("Couldn't load");
    await page.unrouteAll();

    await getProjectionTile(page).click();

    await expect(getProjectionTile(page)).toContainText('€275.00');
  });
});
