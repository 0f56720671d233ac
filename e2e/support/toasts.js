import { expect } from '@playwright/test';

export function waitUntilToastHidden(page) {
  // A visible toast is the only alert that can take the focus.
  return expect(page.locator('[role="alert"][tabindex="0"]')).toHaveCount(0);
}

/** Keeps later toasts whose timeout is `timeoutMs` visible. A capture can take longer than that. */
export function disableToastTimeout(page, timeoutMs) {
  return page.evaluate((ignoredDelayMs) => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs === ignoredDelayMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, timeoutMs);
}
