import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { emulatePhone, REGULAR_PHONE, SMALL_PHONE } from './phoneEmulation';
import { waitUntilToastHidden } from './toasts';

const SHEET_DIRECTORY = path.join(__dirname, '../../build/screenshots');
const VARIANT_DIRECTORY = path.join(SHEET_DIRECTORY, 'variants');
const COLOR_SCHEMES = ['light', 'dark'];
const MAX_SCREENSHOT_ATTEMPTS = 6;

/** Returns the first image that repeats, or the last one if the screen never stops changing. */
async function takeStableScreenshot(page) {
  let previousImage = null;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const image = await page.screenshot({ animations: 'disabled' });
    if (previousImage?.equals(image)) break;
    previousImage = image;
  }
  return previousImage;
}

/** A resize moves the content over several frames, so this scrolls until an image has `subject`. */
async function takeScreenshotOfSubject(page, subject) {
  let image;
  await expect(async () => {
    await subject.scrollIntoViewIfNeeded();
    image = await takeStableScreenshot(page);
    await expect(subject).toBeInViewport({ ratio: 0.95, timeout: 500 });
  }).toPass({ timeout: 30_000 });
  return image;
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// The dashed lines mark the safe area, outside which a phone draws its status bar and home bar.
function renderVariant({ image, phone: { width, insets } }) {
  return `
    <div style="position: relative">
      <img width="${width}" style="display: block" src="data:image/png;base64,${image.toString('base64')}">
      <div style="position: absolute; inset: ${insets.top}px 0 ${insets.bottom}px; border-block: 1px dashed #f0f6"></div>
    </div>`;
}

async function writeSheet(browser, name, variants) {
  const sheetPage = await browser.newPage({ viewport: { width: 1500, height: 876 } });
  await sheetPage.setContent(`
    <body style="margin: 16px; display: flex; align-items: start; gap: 16px; background: #888">
      ${variants.map(renderVariant).join('')}
    </body>`);
  // Chromium cannot capture a new page before its first frame.
  await sheetPage.evaluate(() => new Promise(requestAnimationFrame));
  await sheetPage.screenshot({ path: path.join(SHEET_DIRECTORY, `${name}.png`) });
  await sheetPage.close();
}

/**
 * Captures the current screen in light and dark on a regular and a small phone, side by side in
 * build/screenshots/<name>.png. A serious axe violation fails the test without stopping it.
 * `subject` is a locator to scroll into view after each resize. Unless `hasToast` is set, the
 * capture waits until no toast shows. `beforeVariant()` runs before each of the four images.
 */
export async function captureScreen(page, name, { subject, hasToast = false, beforeVariant } = {}) {
  if (subject) await expect(subject).toBeVisible();
  if (!hasToast) await waitUntilToastHidden(page);

  const cdpSession = await page.context().newCDPSession(page);
  const variants = [];
  mkdirSync(VARIANT_DIRECTORY, { recursive: true });

  for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
    for (const colorScheme of COLOR_SCHEMES) {
      const variantName = `${name}-${phone.width}-${colorScheme}`;
      await emulatePhone(page, cdpSession, phone, colorScheme);
      await beforeVariant?.();
      const image = subject
        ? await takeScreenshotOfSubject(page, subject)
        : await takeStableScreenshot(page);
      writeFileSync(path.join(VARIANT_DIRECTORY, `${variantName}.png`), image);
      variants.push({ image, phone });

      expect
        .soft(await findSeriousViolations(page), `axe violations in ${variantName}`)
        .toEqual([]);
    }
  }

  await emulatePhone(page, cdpSession, REGULAR_PHONE, 'light');
  await writeSheet(page.context().browser(), name, variants);
}
