import { endOfMonth, format } from 'date-fns';

import {
  captureRequestStates,
  captureScreen,
  clickExactButton,
  createLease,
  createOutage,
  createPartner,
  expect,
  failRequests,
  getMonthTotal,
  getPayoutRow,
  goOffline,
  openTab,
  scrollToHeading,
  signInSeededAccount,
  test,
} from '../support';

async function openSeededEarnings(openApp, beforeLoad) {
  const page = await openApp(await signInSeededAccount('partner'), { beforeLoad });
  await openTab(page, 'Earnings');
  return page;
}

test('Earnings and its sheets', async ({ openApp }) => {
  const page = await openSeededEarnings(openApp);
  await expect(page.getByText('% of €').first()).toBeVisible();
  await captureScreen(page, 'earnings');

  await clickExactButton(page, 'Previous month');
  await getPayoutRow(page, 'Monthly commission').first().click();
  await expect(page.getByRole('button', { name: 'Ask operations' })).toBeVisible();
  await captureScreen(page, 'earnings-line');
});

for (const status of ['pending', 'approved']) {
  test(`The sheet of a payout that is ${status}`, async ({ openApp }) => {
    const page = await openSeededEarnings(openApp);
    await page.getByRole('button', { name: '% of €' }).filter({ hasText: status }).first().click();
    await expect(page.getByRole('button', { name: 'Ask operations' })).toBeVisible();

    await captureScreen(page, `earnings-line-${status}`);
  });
}

test('Earnings while offline', async ({ openApp }) => {
  const page = await openSeededEarnings(openApp);
  await expect(page.getByText('% of €').first()).toBeVisible();
  await goOffline(page);

  await captureScreen(page, 'earnings-offline');
});

test('A month without data', async ({ openApp }) => {
  const page = await openSeededEarnings(openApp);
  await expect(page.getByText('% of €').first()).toBeVisible();
  const outage = createOutage('**/payout-lines?*');
  await outage.pauseRequests(page);
  await clickExactButton(page, 'Previous month');

  await captureRequestStates(page, 'earnings-month', outage);
});

test('Earnings with outdated lines', async ({ openApp }) => {
  const partner = await createPartner();
  await createLease(partner);
  const page = await openApp(partner);
  await openTab(page, 'Earnings');
  await expect(getPayoutRow(page, 'Signing bonus')).toBeVisible();
  await failRequests(page, '**/payout-lines?*');
  // Before the month's last day, this lease also adds the note about the projection.
  await createLease(partner, { leaseStart: format(endOfMonth(new Date()), 'yyyy-MM-dd') });
  await expect(page.getByText('This list is out of date')).toBeVisible();
  await scrollToHeading(page, 'Payouts', 'start');

  await captureScreen(page, 'earnings-outdated');
});

test('Yearly statement', async ({ openApp }) => {
  const page = await openSeededEarnings(openApp);
  await clickExactButton(page, 'Yearly statement');
  await expect(page.getByRole('dialog')).toBeVisible();

  await captureScreen(page, 'earnings-statement');
});

test('Earnings with large amounts in two currencies', async ({ openApp }) => {
  const partner = await createPartner();
  const addressLine = 'Pohjoinen Hesperiankatu 37 B 112, courtyard building';
  await createLease(partner, { monthlyRent: 48_000 }, { addressLine });
  await createLease(partner, { monthlyRent: 999_999_999 }, { currency: 'IDR' });
  const page = await openApp(partner);
  await openTab(page, 'Earnings');
  await expect(getMonthTotal(page, 'IDR')).toContainText('All pending');
  await captureScreen(page, 'earnings-currencies');

  await scrollToHeading(page, 'Payouts', 'start');
  await captureScreen(page, 'earnings-long-lines');

  await clickExactButton(page, 'Previous month');
  await expect(page.getByText('Nothing earned')).toBeVisible();
  await captureScreen(page, 'earnings-empty-month');
});

test('Earnings of a new partner', async ({ openApp }) => {
  const page = await openApp(await createPartner());
  await openTab(page, 'Earnings');
  await expect(page.getByText('No earnings yet')).toBeVisible();

  await captureScreen(page, 'earnings-empty');
});

test('Earnings without data', async ({ openApp }) => {
  const outage = createOutage('**/payout-summary');
  const page = await openSeededEarnings(openApp, outage.pauseRequests);

  await captureRequestStates(page, 'earnings', outage);
});
