import { addMinutes, differenceInMinutes, format } from 'date-fns';

import {
  ADJUSTABLE_CLOCK,
  advanceClock,
  clickButton,
  clickSheetButton,
  confirmLease,
  createPartnerWithVisit,
  createSession,
  expect,
  getCodeDigits,
  goOffline,
  goOnline,
  lockSimulator,
  openAccessCode,
  operations,
  readDisplayedCode,
  test,
  waitUntilStored,
} from './support';

function formatVisitTime(visit, offsetMinutes) {
  return format(addMinutes(visit.start, offsetMinutes), 'HH:mm');
}

function getValidityText(visit, endOffsetMinutes) {
  return `Valid today, ${formatVisitTime(visit, -15)} – ${formatVisitTime(visit, endOffsetMinutes)}`;
}

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

async function openPhoneAtDoor(openApp, account, visit, options) {
  const page = await openApp(account, options);
  await openAccessCode(page, visit);
  return page;
}

test('acceptance check 7: a visit in 2 hours shows when its code is available', async ({
  openApp,
}) => {
  const { partner, visit } = await createPartnerWithVisit({ startsInMinutes: 120 });

  const page = await openPhoneAtDoor(openApp, partner, visit);

  await expect(
    page.getByRole('heading', { name: `Available from ${formatVisitTime(visit, -15)}` }),
  ).toBeVisible();
});

test('acceptance check 8: a visit in 10 minutes shows a code that copies and opens the lock', async ({
  openApp,
}) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit);

  const digits = await readDisplayedCode(page);
  await clickButton(page, 'Copy');

  await expect(page.getByText(getValidityText(visit, 45))).toBeVisible();
  await expect.poll(() => readClipboard(page)).toBe(digits);
  expect(await lockSimulator.isCodeAccepted(property.lockId, digits)).toBe(true);
});

for (const nextCode of ['004817', '90817264']) {
  test(`the code ${nextCode} keeps every digit on one line at 320 points`, async ({ openApp }) => {
    const { partner, property, visit } = await createPartnerWithVisit();
    await lockSimulator.setBehavior(property.lockId, { nextCode });
    const page = await openPhoneAtDoor(openApp, partner, visit, {
      viewport: { width: 320, height: 568 },
    });

    await clickButton(page, 'Copy');

    const lineCount = await getCodeDigits(page).evaluate((element) => {
      const range = document.createRange();
      range.selectNodeContents(element.firstChild);
      return range.getClientRects().length;
    });
    expect(lineCount).toBe(1);
    expect(await readDisplayedCode(page)).toBe(nextCode);
    await expect.poll(() => readClipboard(page)).toBe(nextCode);
  });
}

test('another phone shows the same code and spends no refresh', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const digits = await readDisplayedCode(await openPhoneAtDoor(openApp, partner, visit));

  const otherPage = await openPhoneAtDoor(openApp, await createSession(partner), visit);

  expect(await readDisplayedCode(otherPage)).toBe(digits);
  await expect(otherPage.getByText('3 refreshes left.')).toBeVisible();
});

test('Refresh shows a code that opens the lock in place of the previous one', async ({
  openApp,
}) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit);
  const previousDigits = await readDisplayedCode(page);

  await clickButton(page, 'Refresh');

  await expect(page.getByText('2 refreshes left.')).toBeVisible();
  const digits = await readDisplayedCode(page);
  expect(await lockSimulator.isCodeAccepted(property.lockId, digits)).toBe(true);
  await expect
    .poll(() => lockSimulator.isCodeAccepted(property.lockId, previousDigits))
    .toBe(false);
});

test('both phones drop the code of a cancelled visit, and the lock refuses it', async ({
  openApp,
}) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  const pages = [
    await openPhoneAtDoor(openApp, partner, visit),
    await openPhoneAtDoor(openApp, await createSession(partner), visit),
  ];
  const [digits] = await Promise.all(pages.map(readDisplayedCode));

  await partner.api.patch(`/visits/${visit.id}`, { status: 'cancelled' });

  for (const page of pages) {
    await expect(page.getByRole('heading', { name: 'This visit was cancelled' })).toBeVisible();
    await expect(getCodeDigits(page)).toBeHidden();
  }
  await expect.poll(() => lockSimulator.isCodeAccepted(property.lockId, digits)).toBe(false);
});

test('cancelling offline clears the copied code at once', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit);
  await clickButton(page, 'Copy');
  await expect.poll(() => readClipboard(page)).not.toBe('');
  await goOffline(page);

  await clickButton(page, 'Close');
  await clickButton(page, 'Cancel visit');
  await clickSheetButton(page, 'Cancel visit');

  await expect.poll(() => readClipboard(page)).toBe('');
});

test('a lease signed while the phone was offline removes the code on reconnect', async ({
  openApp,
}) => {
  const { partner, assignment, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit);
  await readDisplayedCode(page);
  await goOffline(page);
  await confirmLease(assignment);

  await goOnline(page);

  await expect(page.getByText("This property can't be visited")).toBeVisible();
  await expect(getCodeDigits(page)).toBeHidden();
});

test('an extension moves the expiry, keeps the digits and spends no refresh', async ({
  openApp,
}) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit);
  const digits = await readDisplayedCode(page);

  await partner.api.patch(`/visits/${visit.id}`, { durationMin: 45 });

  await expect(page.getByText(getValidityText(visit, 60))).toBeVisible();
  expect(await readDisplayedCode(page)).toBe(digits);
  await expect(page.getByText('3 refreshes left.')).toBeVisible();
});

test.describe('on a phone whose clock is 10 minutes fast', () => {
  const options = {
    beforeLoad: (page) => page.clock.install({ time: addMinutes(new Date(), 10) }),
  };

  test('the window follows the server', async ({ openApp }) => {
    const { partner, visit } = await createPartnerWithVisit({ startsInMinutes: 22 });

    const page = await openPhoneAtDoor(openApp, partner, visit, options);

    await expect(
      page.getByRole('heading', { name: `Available from ${formatVisitTime(visit, -15)}` }),
    ).toBeVisible();
  });

  test('the countdown follows the server', async ({ openApp }) => {
    const { partner, visit } = await createPartnerWithVisit();

    const page = await openPhoneAtDoor(openApp, partner, visit, options);

    const displayedMinutes = parseInt(await page.getByRole('timer').textContent(), 10);
    const expectedMinutes = differenceInMinutes(addMinutes(visit.start, 45), new Date());
    expect(Math.abs(displayedMinutes - expectedMinutes)).toBeLessThanOrEqual(1);
  });
});

test('a code expires offline, also from the clipboard', async ({ openApp }) => {
  const { partner, visit } = await createPartnerWithVisit();
  const page = await openPhoneAtDoor(openApp, partner, visit, ADJUSTABLE_CLOCK);
  await clickButton(page, 'Copy');
  await expect.poll(() => readClipboard(page)).not.toBe('');
  await goOffline(page);

  await advanceClock(page, 56);

  await expect(page.getByText('This code has expired')).toBeVisible();
  await expect.poll(() => readClipboard(page)).toBe('');
});

test('a lock service failure is shown and logged to the server', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  await lockSimulator.setBehavior(property.lockId, { mode: 'fail' });

  const page = await openPhoneAtDoor(openApp, partner, visit);

  await expect(
    page.getByText('Lock service unavailable, try again or contact operations'),
  ).toBeVisible();
  await expect
    .poll(() =>
      operations.get('/operations/diagnostics', { params: { agentId: partner.agent.id } }),
    )
    .toMatchObject({ items: [{ kind: 'lock_service_unavailable' }] });
});

test('the digits reach no app storage', async ({ openApp }) => {
  const { partner, property, visit } = await createPartnerWithVisit();
  await lockSimulator.setBehavior(property.lockId, { nextCode: '90817264' });
  const page = await openPhoneAtDoor(openApp, partner, visit);
  await readDisplayedCode(page);

  await partner.api.patch(`/visits/${visit.id}`, { notes: 'Stored after the code' });
  await waitUntilStored(page, 'Stored after the code');

  const storageState = await page.context().storageState({ indexedDB: true });
  expect(JSON.stringify(storageState)).not.toContain('90817264');
});
