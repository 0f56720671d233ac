import { expect } from '@playwright/test';

import { captureScreen } from './captureScreen';
import { goOffline } from './network';

/**
 * After `pauseRequests(page)`, the requests that match `urlPattern` stay pending. `failRequests()`
 * answers those and all later ones with 500.
 */
export function createOutage(urlPattern) {
  const { promise: failureSignal, resolve: failRequests } = Promise.withResolvers();
  const pauseRequests = (page) =>
    page.route(urlPattern, async (route) => {
      await failureSignal;
      await route.fulfill({ status: 500, json: {} });
    });
  return { pauseRequests, failRequests };
}

/**
 * Captures a screen whose request `outage` has paused, as <name>-loading, <name>-error and
 * <name>-no-connection.
 */
export async function captureRequestStates(page, name, outage) {
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).last();
  await expect(skeleton).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  outage.failRequests();
  const retryButton = page.getByRole('button', { name: 'Retry', exact: true }).last();
  await captureScreen(page, `${name}-error`, { subject: retryButton });

  await goOffline(page);
  await retryButton.click();
  const offlineMessage = page.getByText('Connect to the internet').filter({ visible: true }).last();
  await captureScreen(page, `${name}-no-connection`, { subject: offlineMessage });
}
