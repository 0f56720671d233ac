const createMetroConfig = require('./scripts/createMetroConfig');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (process.env.NODE_ENV === 'production' && !apiUrl) {
  throw new Error(
    'A release build needs EXPO_PUBLIC_API_URL, the address of the Doorfolio server.',
  );
}

module.exports = {
  ...createMetroConfig(__dirname),
  // The URL is inlined into the bundle, so a transform cached for another URL must not be reused.
  cacheVersion: apiUrl ?? 'development',
};
