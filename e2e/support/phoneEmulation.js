export const REGULAR_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
export const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

// Runs in the page. Chromium drops a media query's change event if a render reads `matches` before
// the next frame, so each read goes to a new query object.
function trackColorScheme() {
  const { matchMedia } = window;
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', { get: () => matchMedia(query).matches });

  window.dispatchedColorScheme = 'light';
  matchMedia('(prefers-color-scheme: dark)').addEventListener('change', ({ matches }) => {
    window.dispatchedColorScheme = matches ? 'dark' : 'light';
  });
}

// Runs in the page. expo-localization reads the clock setting from the default formatter.
function report12HourCycle() {
  const { resolvedOptions } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.resolvedOptions = function resolveWithHourCycle() {
    return { hourCycle: 'h12', ...resolvedOptions.call(this) };
  };
}

/** The `openApp` options of a phone that is set to a 12-hour clock. */
export const TWELVE_HOUR_CLOCK = {
  locale: 'en-US',
  beforeLoad: (page) => page.addInitScript(report12HourCycle),
};

/** Call this before the app loads. `emulatePhone` depends on it. */
export async function preparePhoneEmulation(page) {
  await page.addInitScript(trackColorScheme);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: REGULAR_PHONE.insets });
}

export async function emulatePhone(page, cdpSession, { width, height, insets }, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.waitForFunction(
    (expectedScheme) => window.dispatchedColorScheme === expectedScheme,
    colorScheme,
  );
}
