import { expect } from '@playwright/test';

/** Returns the content of AsyncStorage as one string. It excludes the secure store. */
export function readAsyncStorage(page) {
  return page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => !key.startsWith('secureStore.'))
      .join('\n'),
  );
}

/** Waits until AsyncStorage contains `text`. The app throttles writes of its offline cache. */
export function waitUntilStored(page, text) {
  return expect.poll(() => readAsyncStorage(page)).toContain(text);
}
