import {
  captureRequestStates,
  captureScreen,
  clickButton,
  clickSheetButton,
  createAssignments,
  createOutage,
  createPartner,
  createPartnerWithProperty,
  createProperty,
  expect,
  failRequests,
  goOffline,
  goOnline,
  openProperty,
  openReserveSheet,
  openTab,
  operations,
  pauseRequests,
  reserveProperty,
  scrollListTo,
  scrollToHeading,
  signInSeededAccount,
  test,
  waitForMap,
} from '../support';
import { ASSIGNMENTS_URL, LONG_PROPERTY, SAMPLE_PROPERTY } from './samples';

const PROPERTY_URL = /\/properties\/[\da-f-]{36}$/;

test('Property Detail of an available property', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openProperty(page, 'Portfolio', '/ month');
  await waitForMap(page);
  await captureScreen(page, 'property');

  await page.getByRole('button', { name: 'Open photo 1' }).click();
  await captureScreen(page, 'property-photos');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Reserve exclusively' }).click();
  await captureScreen(page, 'property-reserve');
  await goOffline(page);
  await captureScreen(page, 'property-reserve-offline');
  await goOnline(page);
  await page.getByRole('button', { name: 'Not now' }).click();

  await scrollToHeading(page, 'Amenities');
  await captureScreen(page, 'property-scrolled');

  await page.getByRole('button', { name: 'Open the map' }).click();
  await expect(page.getByRole('heading', { name: 'Map' })).toBeVisible();
  await waitForMap(page);
  await captureScreen(page, 'property-map');
});

test('Property Detail with long texts, at the limit and taken', async ({ openApp }) => {
  const partner = await createPartner();
  await createAssignments(partner, 24);
  for (let number = 1; number <= 6; number += 1) {
    const fields = {
      addressLine: `Vaasankatu ${number} B`,
      photoNames: [`living-room-0${number}.jpg`],
    };
    await reserveProperty(partner, await createProperty(partner, fields));
  }
  const property = await createProperty(partner, LONG_PROPERTY);
  const page = await openApp(partner);
  await openTab(page, 'Portfolio');
  await expect(page.getByText('You hold 30 of 30')).toBeVisible();
  await captureScreen(page, 'portfolio-long');

  await openTab(page, 'My Properties');
  await expect(page.getByText('Limit reached')).toBeVisible();
  await captureScreen(page, 'my-properties-limit');

  await openProperty(page, 'Portfolio', property.title);
  await captureScreen(page, 'property-limit');

  await reserveProperty(await createPartner({ city: partner.agent.city }), property);
  await expect(page.getByText('Already taken')).toBeVisible();
  await captureScreen(page, 'property-taken');
});

for (const [name, propertyFields] of Object.entries({
  'no-visit': {},
  'no-lock': { lockId: null, lockName: null },
})) {
  test(`The ${name} sheet of Access Code`, async ({ openApp }) => {
    const { partner, property } = await createPartnerWithProperty({
      ...SAMPLE_PROPERTY,
      ...propertyFields,
    });
    const page = await openApp(partner);
    await openProperty(page, 'My Properties', property.addressLine);
    await clickButton(page, 'Access Code');
    await expect(page.getByRole('dialog')).toBeVisible();

    await captureScreen(page, `property-code-${name}`);
  });
}

test('Property Detail after a withdrawal', async ({ openApp }) => {
  const { partner, property, assignment } = await createPartnerWithProperty(SAMPLE_PROPERTY);
  await operations.patch(`/operations/assignments/${assignment.id}`, { state: 'ended' });
  const page = await openApp(partner);
  await openProperty(page, 'My Properties', property.addressLine);
  await waitForMap(page);

  await captureScreen(page, 'property-ended');
});

test('Property Detail after the lease ended', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openTab(page, 'My Properties');
  await scrollListTo(page, page.getByRole('button', { name: 'Lease ended' }).first());
  await openProperty(page, 'My Properties', 'Lease ended');
  await waitForMap(page);

  await captureScreen(page, 'property-lease-ended');
});

test('Property Detail with a map error', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty(SAMPLE_PROPERTY);
  const page = await openApp(partner);
  await failRequests(page, /\.pmtiles/);
  await openProperty(page, 'My Properties', property.addressLine);
  await waitForMap(page);

  await captureScreen(page, 'property-map-error', {
    subject: page.getByRole('button', { name: 'Retry' }),
  });
});

test('A failed reservation', async ({ openApp }) => {
  const partner = await createPartner();
  const property = await createProperty(partner, SAMPLE_PROPERTY);
  const page = await openApp(partner);
  await failRequests(page, '**/assignments');
  await openReserveSheet(page, property);
  await clickSheetButton(page, 'Confirm reservation');
  await expect(page.getByText('Something went wrong.')).toBeVisible();

  await captureScreen(page, 'property-reserve-failed');
});

/** Opens Property Detail from a notification, so that no list has cached the property. */
async function openUncachedProperty(openApp, routePropertyRequests) {
  const { partner, assignment } = await createPartnerWithProperty();
  await operations.patch(`/operations/assignments/${assignment.id}`, { state: 'marketing' });
  const page = await openApp(partner, {
    beforeLoad: (newPage) => pauseRequests(newPage, ASSIGNMENTS_URL),
  });
  await routePropertyRequests(page);
  await clickButton(page, 'Your listing is live');
  return page;
}

test('Property Detail without data', async ({ openApp }) => {
  const outage = createOutage(PROPERTY_URL);
  const page = await openUncachedProperty(openApp, outage.pauseRequests);

  await captureRequestStates(page, 'property', outage);
});

test('Property Detail of an unknown property', async ({ openApp }) => {
  const page = await openUncachedProperty(openApp, (newPage) =>
    newPage.route(PROPERTY_URL, (route) =>
      route.fulfill({ status: 404, json: { code: 'not_found' } }),
    ),
  );
  await expect(page.getByText("We couldn't find this property")).toBeVisible();

  await captureScreen(page, 'property-not-found');
});
