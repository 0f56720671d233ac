// Renders assets/images/mark.svg into the icon and splash images that app.json names.
const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { Resvg } = require('@resvg/resvg-js');

const { darkColors, lightColors } = require('../src/styles/colors');

const MARK_SVG = readFileSync(path.resolve(__dirname, '../assets/images/mark.svg'), 'utf8');
const MARK_SIZE = 96;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');

// markScale is the width of the mark as a fraction of the image.
const IMAGES = {
  'icon.png': { markScale: 0.68, hasBackground: true },
  'icon-dark.png': { markScale: 0.68, markColor: darkColors.accent },
  // Android launchers may crop everything outside a central circle of 61% of the width.
  'adaptive-foreground.png': { markScale: 0.41 },
  'adaptive-background.png': { markScale: 0, hasBackground: true },
  'splash.png': { markScale: 1 },
  'notification.png': { markScale: 1, size: 96 },
};

function renderPng({
  markScale,
  markColor = lightColors['on-primary'],
  hasBackground = false,
  size = 1024,
}) {
  const markOffset = (MARK_SIZE * (1 - markScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">
      <style>path { fill: ${markColor} }</style>
      <linearGradient id="brand" x2="0.5" y2="1">
        <stop offset="0.15" stop-color="${lightColors['brand-start']}"/>
        <stop offset="1" stop-color="${lightColors['brand-end']}"/>
      </linearGradient>
      <rect width="100%" height="100%" fill="${hasBackground ? 'url(#brand)' : 'none'}"/>
      <g transform="translate(${markOffset} ${markOffset}) scale(${markScale})">${MARK_SVG}</g>
    </svg>`;
  return new Resvg(svg).render().asPng();
}

for (const [fileName, options] of Object.entries(IMAGES)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), renderPng(options));
}
