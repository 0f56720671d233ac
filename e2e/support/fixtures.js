import { test as baseTest, expect } from '@playwright/test';

import { storageKeys } from '../../src/config/storageKeys';
import { configureNetwork } from './network';
import { preparePhoneEmulation } from './phoneEmulation';

function createSignedInStorageState({ token, accountId }) {
  const localStorage = [
    { name: storageKeys.installMarker(), value: 'true' },
    { name: `secureStore.${storageKeys.session()}`, value: JSON.stringify({ token, accountId }) },
  ];
  return { cookies: [], origins: [{ origin: process.env.E2E_PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend({
  hasSafeArea: [false, { option: true }],

  /**
   * `openApp(account, options)` starts the app on a new phone and returns its page. Without an
   * account the app is signed out. `options` are those of `browser.newContext`, plus
   * `beforeLoad(page)`, which can install routes or a clock before the app starts.
   */
  async openApp({ browser, hasSafeArea }, provideFixture) {
    const contexts = [];
    const appErrors = [];

    await provideFixture(async (account, { beforeLoad, ...contextOptions } = {}) => {
      const storageState = account ? createSignedInStorageState(account) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) => appErrors.push(webError.error()));
      await configureNetwork(context, (url) => appErrors.push(`Non-loopback request: ${url}`));
      await context.addInitScript((apiUrl) => {
        window.previewApiUrl = apiUrl;
      }, process.env.E2E_API_URL);

      const page = await context.newPage();
      if (hasSafeArea) await preparePhoneEmulation(page);
      await beforeLoad?.(page);
      await page.goto(process.env.E2E_PREVIEW_URL);
      return page;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(appErrors, 'uncaught errors and non-loopback requests').toEqual([]);
  },
});
