// Bundles mapPage/ into one HTML file that needs no other file or URL.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../mapPage');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/map');

const { outputFiles } = buildSync({
  entryPoints: [path.join(SOURCE_DIRECTORY, 'main.js')],
  outdir: OUTPUT_DIRECTORY,
  loader: { '.woff2': 'dataurl' },
  target: 'es2020',
  bundle: true,
  minify: true,
  write: false,
});
const [script, stylesheet] = outputFiles;
const bundleHtml = `<style>${stylesheet.text}</style><script>${script.text}</script>`;

const template = readFileSync(path.join(SOURCE_DIRECTORY, 'index.html'), 'utf8');
// A replacement string would expand the "$&" patterns that occur in minified code.
const pageHtml = template.replace('<!-- bundle -->', () => bundleHtml);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'page.html'), pageHtml);
