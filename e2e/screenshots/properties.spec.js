import {
  captureScreen,
  clickButton,
  confirmLease,
  createAssignments,
  createPartner,
  createProperty,
  createVisit,
  expect,
  failRequests,
  goOffline,
  goOnline,
  MAPPED_LOCATION,
  openProperty,
  openTab,
  operations,
  pauseRequests,
  reserveProperty,
  scrollToHeading,
  signInSeededAccount,
  test,
} from '../support';

const ASSIGNMENTS_URL = /\/assignments\?/;
const LONG_TEXTS = {
  title: 'Exceptionally spacious top-floor family residence with a glazed balcony and sea views',
  addressLine: 'Pohjoinen Makasiinikatu 128 B, staircase C, apartment 1204',
  district: 'Kaartinkaupunki and the Southern Harbour Waterfront Quarter',
  rooms: 12,
  areaSqm: 312.5,
  rent: 12850.5,
  deposit: 38551.5,
};

async function waitForMap(page) {
  await expect(page.getByLabel('Loading the map')).toHaveCount(0, { timeout: 60_000 });
}

async function createReservation(propertyFields) {
  const partner = await createPartner();
  const property = await createProperty(partner, { ...MAPPED_LOCATION, ...propertyFields });
  return { partner, property, assignment: await reserveProperty(partner, property) };
}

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
  await createAssignments(partner, 30);
  const property = await createProperty(partner, LONG_TEXTS);
  const page = await openApp(partner);
  await openTab(page, 'Portfolio');
  await expect(page.getByText('You hold 30 of 30')).toBeVisible();
  await captureScreen(page, 'portfolio-long');

  await openProperty(page, 'Portfolio', property.title);
  await captureScreen(page, 'property-limit');

  await reserveProperty(await createPartner({ city: partner.agent.city }), property);
  await expect(page.getByText('Already taken')).toBeVisible();
  await captureScreen(page, 'property-taken');
});

test('My Properties and a property with visits', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await openTab(page, 'My Properties');
  await expect(page.getByRole('heading', { name: 'Visiting' })).toBeVisible();
  await captureScreen(page, 'my-properties');

  await openProperty(page, 'My Properties', 'upcoming visits');
  await waitForMap(page);
  await captureScreen(page, 'property-own');

  await scrollToHeading(page, 'Overview');
  await captureScreen(page, 'property-own-overview');

  await scrollToHeading(page, 'Visit history');
  await captureScreen(page, 'property-visit-history');
});

test('My Properties with a lease, a withdrawal and a later visit', async ({ openApp }) => {
  const partner = await createPartner();
  const photoNames = ['living-room-04.jpg'];
  const leasedProperty = await createProperty(partner, { ...MAPPED_LOCATION, photoNames });
  await confirmLease(await reserveProperty(partner, leasedProperty));
  const withdrawnAssignment = await reserveProperty(partner, await createProperty(partner));
  await operations.patch(`/operations/assignments/${withdrawnAssignment.id}`, { state: 'ended' });
  const visitedProperty = await createProperty(partner, { ...LONG_TEXTS, photoNames });
  await reserveProperty(partner, visitedProperty);
  await createVisit(partner, visitedProperty, { startsInMinutes: 3 * 24 * 60 });
  const page = await openApp(partner);

  await openProperty(page, 'My Properties', 'Lease ends');
  await waitForMap(page);
  await captureScreen(page, 'property-leased');
  await page.getByRole('button', { name: 'Back' }).click();

  await goOffline(page);
  await captureScreen(page, 'my-properties-offline');

  await openProperty(page, 'My Properties', 'upcoming visit');
  await waitForMap(page);
  await scrollToHeading(page, 'About this home');
  await captureScreen(page, 'property-outside-map');

  await page.getByRole('button', { name: 'Access Code', exact: true }).click();
  await captureScreen(page, 'property-code-too-early');
});

for (const [name, propertyFields] of Object.entries({
  'no-visit': {},
  'no-lock': { lockId: null, lockName: null },
})) {
  test(`The ${name} sheet of Access Code`, async ({ openApp }) => {
    const { partner, property } = await createReservation(propertyFields);
    const page = await openApp(partner);
    await openProperty(page, 'My Properties', property.addressLine);
    await clickButton(page, 'Access Code');
    await expect(page.getByRole('dialog')).toBeVisible();

    await captureScreen(page, `property-code-${name}`);
  });
}

test('Property Detail after a withdrawal, with a map error', async ({ openApp }) => {
  const { partner, property, assignment } = await createReservation();
  await operations.patch(`/operations/assignments/${assignment.id}`, { state: 'ended' });
  const page = await openApp(partner);
  await failRequests(page, /\.pmtiles/);
  await openProperty(page, 'My Properties', property.addressLine);
  await waitForMap(page);
  await expect(page.getByText("We couldn't show the map.")).toBeVisible();
  await captureScreen(page, 'property-ended');

  await scrollToHeading(page, 'About this home');
  await captureScreen(page, 'property-map-error');
});

test('Property Detail from a notification, while loading and not found', async ({ openApp }) => {
  const { partner, property, assignment } = await createReservation();
  await operations.patch(`/operations/assignments/${assignment.id}`, { state: 'marketing' });
  const page = await openApp(partner, {
    beforeLoad: (newPage) => pauseRequests(newPage, ASSIGNMENTS_URL),
  });
  const { promise: released, resolve: releaseResponse } = Promise.withResolvers();
  await page.route(`**/properties/${property.id}`, async (route) => {
    await released;
    await route.fulfill({ status: 404, json: { code: 'not_found' } });
  });
  await clickButton(page, 'Your listing is live');
  await expect(page.getByRole('heading', { name: 'Property', exact: true })).toBeVisible();
  await captureScreen(page, 'property-loading');

  releaseResponse();
  await expect(page.getByText("We couldn't find this property")).toBeVisible();
  await captureScreen(page, 'property-not-found');
});

test('My Properties and Property Detail when visits fail to load', async ({ openApp }) => {
  const { partner, property } = await createReservation();
  const page = await openApp(partner, {
    beforeLoad: (newPage) => failRequests(newPage, /\/visits\?/),
  });
  await openTab(page, 'My Properties');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'my-properties-visits-error');

  await openProperty(page, 'My Properties', property.addressLine);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'property-visits-error');
});

test('My Properties of a new partner', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('new-partner'));
  await openTab(page, 'My Properties');
  await expect(page.getByText('No properties yet')).toBeVisible();

  await captureScreen(page, 'my-properties-empty');
});

test('My Properties while loading', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: (newPage) => pauseRequests(newPage, ASSIGNMENTS_URL),
  });
  await openTab(page, 'My Properties');

  await captureScreen(page, 'my-properties-loading');
});

test('My Properties after a failed request', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: (newPage) => failRequests(newPage, ASSIGNMENTS_URL),
  });
  await openTab(page, 'My Properties');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await captureScreen(page, 'my-properties-error');
});
