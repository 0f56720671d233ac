import { PALETTES } from '../mapPage/palettes';
import {
  createPartner,
  createProperty,
  expect,
  MAPPED_LOCATION,
  openProperty,
  test,
} from './support';

// `openApp` blocks every non-loopback request and fails the test that makes one.

const SOFTWARE_RENDERING = { timeout: 60_000 };
const MIN_PIXEL_COUNT = 300;

async function openDetail(openApp, propertyFields, options) {
  const partner = await createPartner();
  const property = await createProperty(partner, propertyFields);
  const page = await openApp(partner, options);
  await openProperty(page, 'Portfolio', property.title);
  return { page, property };
}

/** Counts the pixels of exactly `hexColor` in a screenshot of `locator`. */
async function countPixels(locator, hexColor) {
  const screenshot = await locator.screenshot();
  return locator.page().evaluate(
    async ({ pngBytes, rgb }) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(pngBytes)]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      context.drawImage(image, 0, 0);
      const pixels = new DataView(
        context.getImageData(0, 0, image.width, image.height).data.buffer,
      );
      let pixelCount = 0;
      for (let offset = 0; offset < pixels.byteLength; offset += 4) {
        if (pixels.getUint32(offset) >>> 8 === rgb) pixelCount += 1;
      }
      return pixelCount;
    },
    { pngBytes: [...screenshot], rgb: parseInt(hexColor.slice(1), 16) },
  );
}

async function expectMapPixels(page, palette) {
  for (const colorName of ['building', 'park', 'majorRoad', 'pin']) {
    await expect
      .poll(() => countPixels(page.locator('iframe'), palette[colorName]), {
        ...SOFTWARE_RENDERING,
        message: `pixel count of colorName=${colorName}`,
      })
      .toBeGreaterThan(MIN_PIXEL_COUNT);
  }
}

test('the map draws buildings, a park, streets and the pin', async ({ openApp }) => {
  const { page } = await openDetail(openApp, MAPPED_LOCATION);

  await expectMapPixels(page, PALETTES.light);
});

test('the map follows a change to the dark color scheme', async ({ openApp }) => {
  const { page } = await openDetail(openApp, MAPPED_LOCATION);
  await expect(page.getByRole('button', { name: 'Open the map' })).toBeVisible(SOFTWARE_RENDERING);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expectMapPixels(page, PALETTES.dark);
});

test('dragging the full-screen map moves the pin', async ({ openApp }) => {
  const { page } = await openDetail(openApp, MAPPED_LOCATION);
  await page.getByRole('button', { name: 'Open the map' }).click(SOFTWARE_RENDERING);
  await expect(page.locator('iframe')).toHaveCount(2);
  await expect(page.getByLabel('Loading the map')).toBeHidden(SOFTWARE_RENDERING);
  const pin = page.locator('iframe').last().contentFrame().locator('.pin');
  const { x: initialX } = await pin.boundingBox();

  await page.mouse.move(100, 300);
  await page.mouse.down();
  await page.mouse.move(200, 300, { steps: 4 });
  await page.mouse.up();

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(initialX + 50);
});

test('a property outside the tile archive shows its address and the reason', async ({
  openApp,
}) => {
  const { page, property } = await openDetail(openApp, { lat: 40.4168, lng: -3.7038 });

  await expect(page.getByText('outside the area that the map covers')).toBeVisible();
  await expect(page.getByText(`${property.addressLine}, ${property.city}`)).toBeVisible();
});
