import { expect } from '@playwright/test';

import { clickButton, openTab } from './steps';

/** Opens Access Code for a visit of today, through Agenda and Visit Detail. */
export async function openAccessCode(page, visit) {
  await openTab(page, 'Agenda');
  await clickButton(page, visit.prospectName);
  await clickButton(page, 'Get Access Code');
}

export function getCodeDigits(page) {
  return page.getByRole('group', { name: /^Access code: / });
}

export async function readDisplayedCode(page) {
  await expect(getCodeDigits(page)).toBeVisible();
  return (await getCodeDigits(page).textContent()).replace(' ', '');
}

/** Moves the phone's clock forward. The phone must be offline, or the server's time corrects it. */
export async function advanceClock(page, minutes) {
  await page.clock.fastForward(minutes * 60_000);
}

/** The `openApp` options that `advanceClock` needs. */
export const ADJUSTABLE_CLOCK = { beforeLoad: (page) => page.clock.install() };
