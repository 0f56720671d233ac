const offlineContexts = new WeakSet();

/** Prepares `context` for `goOffline`, and reports and blocks each non-loopback request. */
export async function configureNetwork(context, onExternalRequest) {
  // Without the Network Information API, NetInfo follows the `online` and `offline` events.
  await context.addInitScript(() => delete Navigator.prototype.connection);

  await context.route(
    (url) => url.protocol.startsWith('http') && url.hostname !== '127.0.0.1',
    (route) => {
      onExternalRequest(route.request().url());
      return route.abort();
    },
  );

  // Chromium treats a page from route.fulfill as public, so it needs this to reach the test server.
  await context.grantPermissions(['local-network-access']);

  // A phone has the bundle and its assets installed, so they also load without a connection.
  await context.route(`${process.env.E2E_PREVIEW_URL}/**`, async (route) => {
    if (!offlineContexts.has(context)) return route.fallback();
    return route.fulfill({ response: await route.fetch() });
  });
}

/** Disconnects the phone. A `page.reload()` afterwards is a cold start without a connection. */
export async function goOffline(page) {
  offlineContexts.add(page.context());
  await page.context().setOffline(true);
}

export async function goOnline(page) {
  await page.context().setOffline(false);
  offlineContexts.delete(page.context());
}

/** Answers the requests that match `urlPattern` with 500, until `page.unroute(urlPattern)`. */
export function failRequests(page, urlPattern) {
  return page.route(urlPattern, (route) => route.fulfill({ status: 500, json: {} }));
}

/** Leaves the requests that match `urlPattern` pending. */
export function pauseRequests(page, urlPattern) {
  return page.route(urlPattern, () => {});
}
