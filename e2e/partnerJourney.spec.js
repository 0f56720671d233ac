import { addMinutes, format } from 'date-fns';

import {
  bookVisit,
  clickExactButton,
  confirmLease,
  createPartner,
  createProperty,
  expect,
  getMonthTotal,
  getPayoutRow,
  lockSimulator,
  openAgenda,
  openReserveSheet,
  openTab,
  readDisplayedCode,
  submitSignIn,
  test,
} from './support';

test('a partner signs in, reserves, books a visit, opens the door and gets paid', async ({
  openApp,
}) => {
  test.slow();
  const partner = await createPartner();
  const property = await createProperty(partner);
  const page = await openApp();

  await test.step('sign in', async () => {
    await submitSignIn(page, partner);
    await expect(page.getByRole('heading', { name: 'Your first steps' })).toBeVisible();
  });

  await test.step('reserve the property', async () => {
    await openReserveSheet(page, property);
    await clickExactButton(page, 'Confirm reservation');
    await expect(page.getByText('Reserved for you')).toBeVisible();
    await clickExactButton(page, 'Back');
  });

  await test.step('book a visit 10 minutes ahead', async () => {
    await openAgenda(page);
    const time = format(addMinutes(new Date(), 10), 'HH:mm');
    await bookVisit(page, { time, prospectName: 'Elias Virtanen' });
  });

  await test.step('get a code that the lock accepts', async () => {
    await openTab(page, 'Home');
    await clickExactButton(page, 'Get Access Code');
    const code = await readDisplayedCode(page);
    expect(await lockSimulator.isCodeAccepted(property.lockId, code)).toBe(true);
    await clickExactButton(page, 'Close');
  });

  await test.step('see the payouts of a lease at 500.00', async () => {
    const { items: assignments } = await partner.api.get('/assignments');
    await confirmLease(assignments[0], { monthlyRent: 500 });
    await openTab(page, 'Earnings');
    await expect(getPayoutRow(page, 'Signing bonus')).toContainText('€250.00');
    await expect(getPayoutRow(page, 'Monthly commission')).toContainText('€25.00');
    await expect(getMonthTotal(page, '€275.00')).toBeVisible();
  });
});
