import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_ENVIRONMENT } from './expo.js';
import { BUILD_DIRECTORY, PREVIEW_DIRECTORY, ROOT_DIRECTORY } from './paths.js';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
const SOURCE_PATTERNS = ['*.{js,jsx,json}', '{assets,dev/preview,scripts,src}/**/*.*'];

function hashSources() {
  const hash = createHash('sha1');
  const filePaths = globSync(SOURCE_PATTERNS, {
    cwd: ROOT_DIRECTORY,
    exclude: ['**/__tests__', '**/node_modules'],
  });
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

/** Exports the browser preview, unless the last export is current. Returns its directory. */
export async function exportPreview() {
  await execa('npm', ['run', 'build:map'], { cwd: ROOT_DIRECTORY });

  // An export empties the output directory, which removes the previous marker.
  const markerPath = path.join(OUTPUT_DIRECTORY, `sources-${hashSources()}`);
  if (!existsSync(markerPath)) {
    await execa(
      'expo',
      ['export', '--platform=web', `--output-dir=${OUTPUT_DIRECTORY}`, '--no-minify'],
      {
        cwd: PREVIEW_DIRECTORY,
        env: EXPO_ENVIRONMENT,
        preferLocal: true,
      },
    );
    writeFileSync(markerPath, '');
  }
  return OUTPUT_DIRECTORY;
}
