import { expect } from '@playwright/test';

import { openTab } from './steps';

/** Coordinates inside the bundled tile archive. */
export const MAPPED_LOCATION = { lat: 60.167, lng: 24.9462 };

export const NEXT_PAGE_URL = /\/properties\?.*cursor=/;

/** Opens Property Detail from the card or row of the tab `tabName` that contains `text`. */
export async function openProperty(page, tabName, text) {
  await openTab(page, tabName);
  await page.getByRole('button', { name: text }).first().click();
  await expect(page.getByRole('button', { name: 'Copy address' })).toBeVisible();
}

export async function waitForMap(page) {
  await expect(page.getByLabel('Loading the map')).toHaveCount(0, { timeout: 60_000 });
}

/** Scrolls a list down until `locator` is in view. A list mounts only nearby rows. */
export async function scrollListTo(page, locator) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

export async function openReserveSheet(page, property) {
  await openProperty(page, 'Portfolio', property.title);
  await page.getByRole('button', { name: 'Reserve exclusively' }).click();
  await expect(page.getByRole('dialog', { name: 'Reserve this property?' })).toBeVisible();
}
