import { expect } from '@playwright/test';

import { createVisit } from './records';
import { clickButton } from './steps';
import { createPartnerWithProperty } from './visitSteps';

/** Creates a partner with one property and one visit, by default inside its code window. */
export async function createPartnerWithVisit({ property: propertyFields, ...visitFields } = {}) {
  const { partner, property, assignment } = await createPartnerWithProperty(propertyFields);
  const visit = await createVisit(partner, property, { startsInMinutes: 10, ...visitFields });
  return { partner, property, assignment, visit };
}

/** Opens Access Code for a visit of today, through Agenda and Visit Detail. */
export async function openAccessCode(page, visit) {
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await clickButton(page, visit.prospectName);
  await clickButton(page, 'Get Access Code');
}

export function locateCode(page) {
  return page.getByRole('group', { name: /^Access code: / });
}

export async function readDisplayedCode(page) {
  await expect(locateCode(page)).toBeVisible();
  return (await locateCode(page).textContent()).replace(' ', '');
}

/** Moves the phone's clock forward. The phone must be offline, or the server's time corrects it. */
export async function advanceClock(page, minutes) {
  await page.clock.fastForward(minutes * 60_000);
}

/** The `openApp` options that `advanceClock` needs. */
export const ADJUSTABLE_CLOCK = { beforeLoad: (page) => page.clock.install() };
