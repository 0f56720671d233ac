const JUST_AFTER_MIDNIGHT = '2027-06-15T00:30:00+02:00';

// dateFormat.js caches its formatters, so each setting needs a new copy of the module.
function loadFormatTime({ languageTag, uses24hourClock }) {
  jest.resetModules();
  const { getCalendars, getLocales } = require('expo-localization');
  getLocales.mockReturnValue([{ languageTag }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  return require('../dateFormat').formatTime;
}

test.each([
  { languageTag: 'en-US', uses24hourClock: true, expected: /^00:30$/ },
  { languageTag: 'en-GB', uses24hourClock: false, expected: /^12:30\sam$/ },
])(
  "a time follows the phone's clock setting over the default of $languageTag",
  ({ expected, ...settings }) => {
    const formatTime = loadFormatTime(settings);

    const text = formatTime(JUST_AFTER_MIDNIGHT);

    expect(text).toMatch(expected);
  },
);
