import {
  ADJUSTABLE_CLOCK,
  advanceClock,
  clickButton,
  confirmLease,
  createApplicant,
  createPartner,
  createPartnerWithVisit,
  createProperty,
  expect,
  goOffline,
  openTab,
  setAgentStatus,
  test,
  waitUntilStored,
} from './support';

/** Opens the app and waits for its socket, so that a later change can arrive only as an event. */
async function openConnectedApp(openApp, account) {
  const frames = [];
  const page = await openApp(account, {
    beforeLoad: (newPage) =>
      newPage.on('websocket', (socket) =>
        socket.on('framereceived', (frame) => frames.push(frame)),
      ),
  });
  await expect.poll(() => frames).not.toHaveLength(0);
  return page;
}

test("an applicant sees operations' decision without a refresh", async ({ openApp }) => {
  const applicant = await createApplicant();
  const page = await openConnectedApp(openApp, applicant);

  await setAgentStatus(applicant, 'rejected', { rejectionReason: 'The city has enough partners.' });

  await expect(page.getByText('The city has enough partners.')).toBeVisible();
});

test('a new property appears in the Portfolio without a refresh', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openConnectedApp(openApp, partner);
  await openTab(page, 'Portfolio');
  await expect(page.getByText('No properties available in your city yet')).toBeVisible();

  await createProperty(partner, { title: 'Attic with a sea view' });

  await expect(page.getByText('Attic with a sea view')).toBeVisible();
});

test('a session that ends on the server leads to Welcome', async ({ openApp }) => {
  const partner = await createPartner();
  const page = await openConnectedApp(openApp, partner);

  await partner.api.delete('/auth/session');

  await expect(page.getByRole('button', { name: 'Become a partner' })).toBeVisible();
});

test('a lease adds a notification that names the prospect to call', async ({ openApp }) => {
  const { partner, assignment } = await createPartnerWithVisit({ startsInMinutes: 120 });
  const page = await openConnectedApp(openApp, partner);
  await clickButton(page, /^Notifications/);

  await confirmLease(assignment);

  await expect(
    page.getByRole('button', { name: 'Call Elias Virtanen to let them know' }),
  ).toBeVisible();
});

test('without permission or signal, a reminder shows in the app and opens its visit', async ({
  openApp,
}) => {
  const { partner } = await createPartnerWithVisit({ startsInMinutes: 60 });
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await waitUntilStored(page, '"presenter":"app"');
  await goOffline(page);

  await advanceClock(page, 31);
  await page.getByRole('alert').getByText('Get your access code before you go inside.').click();

  await expect(page.getByRole('button', { name: 'Cancel visit' })).toBeVisible();
});
