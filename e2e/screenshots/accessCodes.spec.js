import { subDays } from 'date-fns';

import {
  ADJUSTABLE_CLOCK,
  advanceClock,
  captureScreen,
  clickButton,
  clickExactButton,
  clickSheetButton,
  confirmLease,
  createPartnerWithVisit,
  disableToastTimeout,
  expect,
  failRequests,
  getCodeDigits,
  goOffline,
  lockSimulator,
  openAccessCode,
  operations,
  pauseRequests,
  test,
} from '../support';

const TOAST_TIMEOUT_MS = 4000;

async function captureState(page, name, expectedText) {
  await expect(page.getByText(expectedText).last()).toBeVisible();
  await captureScreen(page, `access-code-${name}`);
}

test('Access Code and a failed refresh', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit({
    property: { lockName: 'Apartment door, A 7' },
  });
  await lockSimulator.setBehavior(property.lockId, { nextCode: '482913' });
  const page = await openApp(partner);
  await openAccessCode(page, visit);
  await captureState(page, 'valid', '482 913');

  await lockSimulator.setBehavior(property.lockId, { mode: 'fail' });
  await clickButton(page, 'Refresh');
  await captureState(page, 'refresh-failed', "Your code wasn't replaced.");
});

test('Access Code while offline, until it expires', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await openAccessCode(page, visit);
  await expect(getCodeDigits(page)).toBeVisible();
  await goOffline(page);
  await captureState(page, 'valid-offline', "The lock doesn't need your signal.");

  await advanceClock(page, 42);
  await captureState(page, 'valid-after-visit', 'The visit is over.');

  await advanceClock(page, 14);
  await captureState(page, 'expired', 'This code has expired');
});

test('Access Code after copying', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openApp(partner);
  await openAccessCode(page, visit);
  await disableToastTimeout(page, TOAST_TIMEOUT_MS);
  await clickExactButton(page, 'Copy');
  await expect(page.getByRole('alert').getByText('Code copied')).toBeVisible();

  // A toast keeps the safe-area offset that it appeared with, so each phone shows it again.
  await captureScreen(page, 'access-code-copied', {
    hasToast: true,
    beforeVariant: () => clickExactButton(page, 'Copy'),
  });
});

test('Access Code with long names, until it is revoked', async ({ openApp }) => {
  const { partner, property, assignment, visit } = await createPartnerWithVisit({
    prospectName: 'Maria-Alexandra Wojciechowska-Lindqvist',
    property: {
      addressLine: 'Pohjoinen Hesperiankatu 37 B 124',
      lockName: 'Courtyard gate and apartment door, B 124',
    },
  });
  for (const nextCode of ['111111', '222222', '333333', '00481726']) {
    await lockSimulator.setBehavior(property.lockId, { nextCode });
    await partner.api.post(`/visits/${visit.id}/access-codes`, {});
  }
  const page = await openApp(partner);
  await openAccessCode(page, visit);
  await captureState(page, 'refresh-limit', 'No refreshes left.');

  await operations.patch(`/operations/properties/${property.id}`, {
    lockId: `${property.lockId}_new`,
  });
  await captureState(page, 'revoked', 'This code was revoked');

  await confirmLease(assignment);
  await captureState(page, 'leased', "This property can't be visited");
});

test('Access Code without an answer', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  await lockSimulator.setBehavior(property.lockId, { mode: 'fail' });
  const page = await openApp(partner, ADJUSTABLE_CLOCK);
  await openAccessCode(page, visit);
  await captureState(page, 'lock-unavailable', 'Lock service unavailable');

  await goOffline(page);
  await captureState(page, 'offline', 'Connect to the internet to continue.');

  await advanceClock(page, 56);
  await captureState(page, 'closed', 'This visit has ended');
});

test('Access Code with a warning', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openApp(partner);
  await openAccessCode(page, visit);
  await expect(getCodeDigits(page)).toBeVisible();

  // Until the lock confirms an extension, the server returns the previous validTo.
  const accessCode = await partner.api.get(`/visits/${visit.id}/access-codes/current`);
  await page.route('**/access-codes/current', (route) => route.fulfill({ json: accessCode }));
  await partner.api.patch(`/visits/${visit.id}`, { durationMin: 45 });
  await captureState(page, 'extension-pending', "The lock doesn't have the visit's new end time");

  await failRequests(page, '**/access-codes/current');
  await partner.api.post(`/visits/${visit.id}/access-codes`, {});
  await captureState(page, 'unconfirmed', 'still your latest code');
});

test('Access Code after a refused request', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openApp(partner);
  await failRequests(page, '**/access-codes');
  await openAccessCode(page, visit);
  await captureState(page, 'error', "We couldn't get your code");

  await page.route('**/access-codes', (route) =>
    route.fulfill({ status: 429, json: { code: 'refresh_limit_reached' } }),
  );
  await clickButton(page, 'Retry');
  await captureState(page, 'refresh-limit-without-code', 'This visit has used all of its codes.');
});

for (const [name, fields, expectedText] of [
  ['no-show', { status: 'no_show' }, 'This visit was a no-show'],
  ['done', { status: 'done', outcome: 'interested' }, 'This visit is done'],
]) {
  test(`Access Code of a ${name} visit`, async ({ openApp }) => {
    const { partner, property, visit } = await createPartnerWithVisit({
      startsInMinutes: -5,
      queuedAt: subDays(new Date(), 1),
    });
    await lockSimulator.setBehavior(property.lockId, { mode: 'fail' });
    const page = await openApp(partner);
    await openAccessCode(page, visit);

    await partner.api.patch(`/visits/${visit.id}`, fields);
    await captureState(page, name, expectedText);
  });
}

test('Access Code while loading', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openApp(partner);
  await pauseRequests(page, '**/access-codes/current');
  await openAccessCode(page, visit);

  await captureState(page, 'loading', 'Getting your code…');
});

test('Access Code before its window', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit({ startsInMinutes: 120 });
  const page = await openApp(partner);
  await openAccessCode(page, visit);
  await captureState(page, 'not-open', 'Available from');

  await operations.patch(`/operations/properties/${property.id}`, { lockId: null });
  await captureState(page, 'no-lock', 'No smart lock here');

  await partner.api.patch(`/visits/${visit.id}`, { status: 'cancelled' });
  await captureState(page, 'cancelled', 'This visit was cancelled');
});

test('Access Code after a failed write', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit({ startsInMinutes: 120 });
  const page = await openApp(partner);
  await page.route(`**/visits/${visit.id}?*`, (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'visit_started' },
    }),
  );
  await openAccessCode(page, visit);
  await clickButton(page, 'Close');
  await clickButton(page, 'Delete');
  await clickSheetButton(page, 'Delete');
  await openAccessCode(page, visit);

  await captureState(page, 'failed-write', "This visit didn't sync");
});
