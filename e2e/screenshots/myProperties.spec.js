import {
  captureRequestStates,
  captureScreen,
  createLease,
  createOutage,
  createPartner,
  createPartnerWithProperty,
  createProperty,
  createVisit,
  expect,
  failRequests,
  goOffline,
  openProperty,
  openTab,
  operations,
  reserveProperty,
  scrollToHeading,
  signInSeededAccount,
  test,
  waitForMap,
} from '../support';
import { ASSIGNMENTS_URL, LONG_PROPERTY, SAMPLE_PROPERTY, VISITS_URL } from './samples';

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
  await captureScreen(page, 'property-visit-history', {
    subject: page.getByRole('button', { name: /\d+ min/ }).last(),
  });
});

test('My Properties with a lease, a withdrawal and a later visit', async ({ openApp }) => {
  const partner = await createPartner();
  await createLease(partner, {}, SAMPLE_PROPERTY);
  const withdrawnProperty = await createProperty(partner, {
    addressLine: 'Vaasankatu 9 B 21',
    photoNames: ['kitchen-02.jpg'],
  });
  const withdrawnAssignment = await reserveProperty(partner, withdrawnProperty);
  await operations.patch(`/operations/assignments/${withdrawnAssignment.id}`, { state: 'ended' });
  const visitedProperty = await createProperty(partner, {
    ...LONG_PROPERTY,
    photoNames: ['living-room-07.jpg'],
  });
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

test('My Properties and Property Detail when visits fail to load', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty(SAMPLE_PROPERTY);
  const page = await openApp(partner, {
    beforeLoad: (newPage) => failRequests(newPage, VISITS_URL),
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

test('My Properties without data', async ({ openApp }) => {
  const outage = createOutage(ASSIGNMENTS_URL);
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: outage.pauseRequests,
  });
  await openTab(page, 'My Properties');

  await captureRequestStates(page, 'my-properties', outage);
});
