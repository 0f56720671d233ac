import {
  createPartner,
  createProperty,
  expect,
  goOffline,
  openProperty,
  openTab,
  reserveProperty,
  test,
  waitUntilStored,
} from './support';

const PHOTO_URL = '**/media/photos/**';

/**
 * Starts the app without opening a property, then restarts it offline. Request routing disables
 * Chromium's HTTP cache, so the responses from before the restart stand in for the disk cache.
 */
async function restartOffline(openApp) {
  const partner = await createPartner();
  const photoNames = ['living-room-03.jpg', 'living-room-04.jpg'];
  const property = await createProperty(partner, { photoNames });
  const assignment = await reserveProperty(partner, property);
  const bodiesByUrl = new Map();

  async function storePhoto(route) {
    const response = await route.fetch();
    bodiesByUrl.set(route.request().url(), await response.body());
    await route.fulfill({ response });
  }

  function serveStoredPhoto(route) {
    const body = bodiesByUrl.get(route.request().url());
    return body ? route.fulfill({ body, contentType: 'image/webp' }) : route.abort();
  }

  const page = await openApp(partner, {
    beforeLoad: (newPage) => newPage.route(PHOTO_URL, storePhoto),
  });
  await waitUntilStored(page, assignment.id);
  // The first photo's thumbnail, and the card size of each photo.
  await expect.poll(() => bodiesByUrl.size).toBe(1 + photoNames.length);
  await page.route(PHOTO_URL, serveStoredPhoto);
  await goOffline(page);
  await page.reload();
  return { page, property };
}

function expectDecodedImage(container) {
  const image = container.locator('img').first();
  return expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

test.describe('after a cold start without a connection', () => {
  test('My Properties shows the prefetched thumbnail', async ({ openApp }) => {
    const { page, property } = await restartOffline(openApp);

    await openTab(page, 'My Properties');

    await expectDecodedImage(page.getByRole('button', { name: property.addressLine }));
  });

  test('the gallery shows a prefetched photo that was never viewed', async ({ openApp }) => {
    const { page, property } = await restartOffline(openApp);

    await openProperty(page, 'My Properties', property.addressLine);

    await expectDecodedImage(page.getByRole('button', { name: 'Open photo 2 of 2' }));
  });

  test('a prefetched photo opens full screen', async ({ openApp }) => {
    const { page, property } = await restartOffline(openApp);
    await openProperty(page, 'My Properties', property.addressLine);

    await page.getByRole('button', { name: 'Open photo 1 of 2' }).click();

    await expectDecodedImage(page.getByRole('button', { name: 'Next photo' }));
  });
});
