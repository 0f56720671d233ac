import { expect } from '@playwright/test';

import { goOffline, goOnline } from './network';
import { createPartnerWithProperty, createVisit } from './records';
import { openTab } from './steps';
import { bookVisit, getLocalTime, openAgenda } from './visitSteps';

export function getNextVisitCard(page) {
  return page.getByRole('button', { name: /^(Next|Current) visit/ });
}

/** Books `prospectName` offline at a time that another phone takes, reconnects and opens Home. */
export async function openHomeWithFailedWrite(openApp, prospectName, propertyFields) {
  const { partner, property } = await createPartnerWithProperty(propertyFields);
  const page = await openApp(partner);
  await expect(page.getByRole('heading', { name: 'Your first steps' })).toBeVisible();
  await openAgenda(page);
  await goOffline(page);
  await bookVisit(page, { time: '15:00', prospectName });
  await createVisit(partner, property, { start: getLocalTime('15:15') });
  await goOnline(page);
  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: 'Change time' })).toBeVisible();
  return page;
}
