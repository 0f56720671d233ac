import {
  createAssignments,
  createPartner,
  createProperty,
  createVisit,
  expect,
  goOffline,
  MAPPED_LOCATION,
  openProperty,
  openReserveSheet,
  openTab,
  operations,
  reserveProperty,
  test,
  waitUntilStored,
} from './support';

function getConfirmButton(page) {
  return page.getByRole('button', { name: 'Confirm reservation' });
}

/** Holds each page's reservation request until all of `pages` have sent theirs. */
async function synchronizeReservations(pages) {
  const heldRoutes = [];
  for (const page of pages) {
    await page.route('**/assignments', async (route) => {
      heldRoutes.push(route);
      if (heldRoutes.length < pages.length) return;
      await Promise.all(heldRoutes.map((heldRoute) => heldRoute.continue()));
    });
  }
}

async function listAssignedAgentIds(property) {
  const { items } = await operations.get('/operations/assignments', {
    params: { propertyId: property.id },
  });
  return items.map((assignment) => assignment.agentId);
}

test('acceptance check 3: a reserved property moves from the Portfolio to My Properties', async ({
  openApp,
}) => {
  const partner = await createPartner();
  const property = await createProperty(partner);
  await createProperty(partner, { title: 'Another flat' });
  const page = await openApp(partner);
  await openReserveSheet(page, property);

  await getConfirmButton(page).click();

  await expect(page.getByText('Reserved for you')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '/ month' })).toHaveText([/Another flat/]);
  await openTab(page, 'My Properties');
  await expect(page.getByRole('heading', { name: 'Reserved · 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: property.addressLine })).toContainText('Reserved');
});

test('acceptance check 4: of two simultaneous reservations, one sees "Already taken"', async ({
  openApp,
}) => {
  const firstPartner = await createPartner();
  const secondPartner = await createPartner({ city: firstPartner.agent.city });
  const property = await createProperty(firstPartner);
  const pages = [await openApp(firstPartner), await openApp(secondPartner)];
  for (const page of pages) await openReserveSheet(page, property);
  await synchronizeReservations(pages);

  await Promise.all(pages.map((page) => getConfirmButton(page).click()));

  await expect.poll(() => listAssignedAgentIds(property)).toHaveLength(1);
  const [winnerId] = await listAssignedAgentIds(property);
  const [winnerPage, loserPage] = winnerId === firstPartner.agent.id ? pages : pages.toReversed();
  await expect(winnerPage.getByText('Reserved for you')).toBeVisible();
  await expect(loserPage.getByText('Already taken')).toBeVisible();
  await loserPage.getByRole('button', { name: 'Find another property' }).click();
  await expect(loserPage.getByText('No properties available in your city yet')).toBeVisible();
});

test('a property taken while its confirmation is open shows "Already taken"', async ({
  openApp,
}) => {
  const partner = await createPartner();
  const otherPartner = await createPartner({ city: partner.agent.city });
  const property = await createProperty(partner);
  const page = await openApp(partner);
  await openReserveSheet(page, property);

  await reserveProperty(otherPartner, property);

  await expect(page.getByText('Already taken')).toBeVisible();
  await expect(getConfirmButton(page)).toBeHidden();
});

test('Reserve is disabled with an explanation at 30 properties', async ({ openApp }) => {
  const partner = await createPartner();
  await createAssignments(partner, 30);
  const property = await createProperty(partner);
  const page = await openApp(partner);

  await openProperty(page, 'Portfolio', property.title);

  await expect(page.getByRole('button', { name: 'Reserve exclusively' })).toBeDisabled();
  await expect(page.getByText('You hold the maximum of 30 properties.')).toBeVisible();
});

test('Reserve asks for a connection while offline', async ({ openApp }) => {
  const partner = await createPartner();
  const property = await createProperty(partner);
  const page = await openApp(partner);
  await openProperty(page, 'Portfolio', property.title);
  await goOffline(page);

  await page.getByRole('button', { name: 'Reserve exclusively' }).click();

  await expect(page.getByRole('dialog')).toContainText('Connect to the internet to continue.');
  await expect(getConfirmButton(page)).toBeDisabled();
});

test.describe('after a cold start without a connection', () => {
  async function restartOffline(openApp) {
    const partner = await createPartner();
    const property = await createProperty(partner, MAPPED_LOCATION);
    const assignment = await reserveProperty(partner, property);
    const visit = await createVisit(partner, property);
    const page = await openApp(partner);
    await openTab(page, 'My Properties');
    for (const text of [assignment.id, visit.id, 'assignmentLimit'])
      await waitUntilStored(page, text);
    await goOffline(page);
    await page.reload();
    return { page, property, visit };
  }

  test('My Properties shows its groups and the quota', async ({ openApp }) => {
    const { page } = await restartOffline(openApp);

    await openTab(page, 'My Properties');

    await expect(page.getByRole('heading', { name: 'Visiting · 1' })).toBeVisible();
    await expect(page.getByText('1 of 30 properties')).toBeVisible();
  });

  test('Property Detail shows the description, the visits and the map', async ({ openApp }) => {
    const { page, property, visit } = await restartOffline(openApp);

    await openProperty(page, 'My Properties', '1 upcoming visit');

    await expect(page.getByText(property.description)).toBeVisible();
    await expect(page.getByRole('button', { name: visit.prospectName })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Open the map' })).toBeVisible({
      timeout: 60_000,
    });
  });
});
