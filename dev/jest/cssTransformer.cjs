// Compiles global.css as NativeWind's Metro plugin does, so that className has its native effect.
// NativeWind has no Jest transformer of its own.
const { execFileSync } = require('node:child_process');
const { hash } = require('node:crypto');

const memoize = require('lodash/memoize');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const compileStylesheet = memoize((filePath) => {
  const css = execFileSync('node_modules/.bin/tailwindcss', ['--input', filePath], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    stdio: 'pipe',
  });
  const data = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  return `require('nativewind').StyleSheet.registerCompiled(${JSON.stringify(data)});`;
});

module.exports = {
  // The output depends on every className in src/, so the cache key is a hash of the output.
  getCacheKey: (source, filePath) => hash('sha1', compileStylesheet(filePath)),
  process: (source, filePath) => ({ code: compileStylesheet(filePath) }),
};
