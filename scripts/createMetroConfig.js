const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Returns the Metro configuration of the Expo project whose entry is in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.resolver.assetExts.push('pmtiles');

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/styles/global.css'),
    // NativeWind's default is 14, which would shrink Tailwind's 4-point spacing scale.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
