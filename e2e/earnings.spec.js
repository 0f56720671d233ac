import { readFile } from 'node:fs/promises';

import { formatISO, subMonths } from 'date-fns';

import {
  createLease,
  createPartner,
  expect,
  getMonthTotal,
  getPayoutRow,
  getProjectionTile,
  openTab,
  operations,
  test,
} from './support';

async function openEarningsWithLease(openApp, appOptions) {
  const partner = await createPartner();
  await createLease(partner, { monthlyRent: 500 });
  const page = await openApp(partner, appOptions);
  await openTab(page, 'Earnings');
  return { partner, page };
}

/** Returns this year's statement. Node's UTF-8 decoding keeps a byte order mark. */
async function downloadStatement(page) {
  await page.getByRole('button', { name: 'Yearly statement' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: `Statement for ${new Date().getFullYear()}` }).click();
  const download = await downloadPromise;
  return readFile(await download.path(), 'utf8');
}

test('acceptance check 10: Earnings shows lines of 250.00 and 25.00 and a total of 275.00', async ({
  openApp,
}) => {
  const { page } = await openEarningsWithLease(openApp);

  await expect(getPayoutRow(page, 'Signing bonus')).toContainText('€250.00');
  await expect(getPayoutRow(page, 'Monthly commission')).toContainText('€25.00');
  await expect(getMonthTotal(page, '€275.00')).toBeVisible();
});

test('three leases at 642.50 total 96.39 on Home, Earnings and the statement', async ({
  openApp,
}) => {
  const partner = await createPartner();
  // Signing last month leaves only the monthly lines in this one.
  const leaseSignedDate = formatISO(subMonths(new Date(), 1), { representation: 'date' });
  for (let leaseIndex = 0; leaseIndex < 3; leaseIndex += 1) {
    await createLease(partner, { monthlyRent: 642.5, leaseSignedDate });
  }

  const page = await openApp(partner);

  await expect(getProjectionTile(page)).toContainText('€96.39');
  await getProjectionTile(page).click();
  await expect(getMonthTotal(page, '€96.39')).toBeVisible();
  expect(await downloadStatement(page)).toMatch(/Month total,+96\.39,EUR/);
});

test('a line that operations approves changes while Earnings is open', async ({ openApp }) => {
  const { partner, page } = await openEarningsWithLease(openApp);
  await expect(getPayoutRow(page, 'Signing bonus')).toContainText('Pending');
  const { items: lines } = await partner.api.get('/payout-lines');
  const signingLine = lines.find(({ kind }) => kind === 'signing');

  await operations.patch(`/operations/payout-lines/${signingLine.id}`, { status: 'approved' });

  await expect(getPayoutRow(page, 'Signing bonus')).toContainText('Approved');
  await expect(getMonthTotal(page)).toContainText('€250.00 approved · €25.00 pending');
});

test('the shared statement keeps its byte order mark', async ({ openApp }) => {
  const { page } = await openEarningsWithLease(openApp);

  const statement = await downloadStatement(page);

  expect(statement).toMatch(/^\uFEFFPeriod,/);
});

test('the statement on a German phone has decimal commas', async ({ openApp }) => {
  const { page } = await openEarningsWithLease(openApp, { locale: 'de-DE' });

  const statement = await downloadStatement(page);

  expect(statement).toMatch(/Month total;+275,00;EUR/);
});
