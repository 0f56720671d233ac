import { subDays } from 'date-fns';

import {
  captureScreen,
  createLease,
  createPartner,
  createPartnerWithProperty,
  createPartnerWithVisit,
  createVisit,
  expect,
  failRequests,
  getNextVisitCard,
  getProjectionTile,
  goOffline,
  openHomeWithFailedWrite,
  pauseRequests,
  scrollToHeading,
  signInSeededAccount,
  test,
  waitUntilStored,
} from '../support';
import { LONG_ADDRESS, LONG_AGENT_NAME, SAMPLE_PROPERTY, VISITS_URL } from './samples';

test('Home', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'));
  await expect(getNextVisitCard(page)).toBeVisible();
  await expect(getProjectionTile(page)).toContainText('€');
  await captureScreen(page, 'home');

  await goOffline(page);
  await scrollToHeading(page, 'New for you', 'start');
  await captureScreen(page, 'home-offline-scrolled');
});

test('Home of a new partner', async ({ openApp }) => {
  const page = await openApp(await createPartner());
  await expect(page.getByText('How you get paid')).toBeVisible();

  await captureScreen(page, 'home-first-steps');
});

test('Home after the first reservation', async ({ openApp }) => {
  const { partner } = await createPartnerWithProperty();
  const page = await openApp(partner);
  await expect(page.getByText('1 of 3 done')).toBeVisible();

  await captureScreen(page, 'home-first-steps-started');
});

test('Home without visits', async ({ openApp }) => {
  const partner = await createPartner();
  await createLease(partner, { monthlyRent: 40_000 });
  const page = await openApp(partner);
  await expect(page.getByText('No visits scheduled')).toBeVisible();

  await captureScreen(page, 'home-no-visits');
});

test('Home with long text and two currencies', async ({ openApp }) => {
  const { partner, property } = await createPartnerWithProperty({
    ...SAMPLE_PROPERTY,
    addressLine: LONG_ADDRESS,
  });
  await createVisit(partner, property, {
    prospectName: 'Maximiliana Alexandra von Hohenberg-Lindqvist',
  });
  await createLease(partner);
  await createLease(partner, { monthlyRent: 250_000_000 }, { currency: 'IDR' });
  const page = await openApp(partner);
  await expect(getProjectionTile(page)).toContainText('IDR');

  await captureScreen(page, 'home-long-text');
});

test('Home with a failed write', async ({ openApp }) => {
  const page = await openHomeWithFailedWrite(openApp, 'Leo Salmi', SAMPLE_PROPERTY);

  await captureScreen(page, 'home-failed-write');
});

test('Home while loading', async ({ openApp }) => {
  const page = await openApp(await createPartner(), {
    beforeLoad: (newPage) => pauseRequests(newPage, VISITS_URL),
  });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await captureScreen(page, 'home-loading');
});

test('Home with failed requests', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), {
    async beforeLoad(newPage) {
      await failRequests(newPage, VISITS_URL);
      await failRequests(newPage, '**/payout-summary');
    },
  });
  await expect(page.getByText("We couldn't load your visits")).toBeVisible();

  await captureScreen(page, 'home-error');
});

test('Home during a visit', async ({ openApp }) => {
  const { partner } = await createPartnerWithVisit({
    property: SAMPLE_PROPERTY,
    startsInMinutes: -5,
    queuedAt: subDays(new Date(), 1),
  });
  const page = await openApp(partner);
  await expect(page.getByText('Current visit')).toBeVisible();

  await captureScreen(page, 'home-current-visit');
});

test('Home of a partner with a long name', async ({ openApp }) => {
  const page = await openApp(await createPartner({ fullName: LONG_AGENT_NAME }));
  await expect(page.getByText('How you get paid')).toBeVisible();

  await captureScreen(page, 'home-long-name');
});

test('Home after an offline cold start with only the agent stored', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: (newPage) =>
      pauseRequests(newPage, /\/(assignments|notifications|payout-summary|visits)\b/),
  });
  await waitUntilStored(page, 'Aino Korhonen');
  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Needs a connection')).toHaveCount(2);

  await captureScreen(page, 'home-no-connection');
});

test('Home when notifications fail to load', async ({ openApp }) => {
  const page = await openApp(await signInSeededAccount('partner'), {
    beforeLoad: (newPage) => failRequests(newPage, '**/notifications'),
  });

  await captureScreen(page, 'home-notifications-error', {
    subject: page.getByRole('button', { name: 'Retry' }),
  });
});
