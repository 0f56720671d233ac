// Exports the release bundles for iOS and Android, and fails if one contains a file from dev/.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from './expo.js';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const PLATFORMS = ['ios', 'android'];
// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles() {
  const args = ['export', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`];
  return execa('expo', hasHermesCompiler ? args : [...args, '--no-bytecode'], {
    cwd: ROOT_DIRECTORY,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://api.doorfolio.example' },
    preferLocal: true,
  });
}

function checkBundle(platform) {
  const bundlePath = readOutputJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readOutputJson(`${bundlePath}.map`);

  assert.ok(
    sources.includes('/App.jsx'),
    `Expected paths from the project root in ${bundlePath}.map`,
  );
  const developmentSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );

  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  console.log(`${platform}: ${sources.length} modules, ${size} bytes, no file from dev/`);
}

await exportBundles();
PLATFORMS.forEach(checkBundle);
