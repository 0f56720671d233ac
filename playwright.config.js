const { defineConfig } = require('@playwright/test');
const which = require('which');

const LOCAL_HOUR = 10;

/** Returns a zone whose local time is now between LOCAL_HOUR and the following hour. */
function getMorningTimeZone() {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign in an Etc/GMT name is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

// The tests, the browser and the server share one zone, so no test runs near midnight.
// Workers load this file again and inherit the runner's value.
process.env.E2E_TIME_ZONE ??= getMorningTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!chromiumPath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.mjs',
  outputDir: 'build/e2e/results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.E2E_TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-background-networking',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        // The map needs WebGL, which a machine without a GPU renders in software.
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { hasSafeArea: true },
    },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 1_800_000 },
  ],
});
