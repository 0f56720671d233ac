// Builds the app's tile archive from an OpenStreetMap extract. docs/maps.md lists the tools it runs.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');

const USAGE =
  'Usage: npm run build:tiles -- --input FILE.osm.pbf --bounds=WEST,SOUTH,EAST,NORTH ' +
  '[--sea FILE.shp] [--output FILE.pmtiles] [--profile DIRECTORY]';

const OPTIONS = {
  input: { type: 'string' },
  bounds: { type: 'string' },
  sea: { type: 'string' },
  output: { type: 'string', default: path.resolve(__dirname, '../assets/map/city.pmtiles') },
  profile: { type: 'string', default: '/usr/share/doc/tilemaker/examples' },
};

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, { stdio: 'inherit' });
}

function createTilemakerConfig({ profile, sea }) {
  const config = JSON.parse(fs.readFileSync(path.join(profile, 'config-openmaptiles.json')));

  // These layers need worldwide shapefiles, and the style does not draw them.
  for (const layerName of ['urban_areas', 'ice_shelf', 'glacier']) delete config.layers[layerName];
  config.layers.ocean.source = sea;
  config.settings.minzoom = 12;
  // Merging street segments at every stored zoom makes the lines long enough for their labels.
  config.settings.combine_below = config.settings.maxzoom + 1;
  delete config.settings.filemetadata;
  return config;
}

function buildTileArchive(options, temporaryDirectory) {
  const configPath = path.join(temporaryDirectory, 'config.json');
  const extractPath = path.join(temporaryDirectory, 'city.osm.pbf');
  const mbtilesPath = path.join(temporaryDirectory, 'city.mbtiles');
  const archivePath = path.join(temporaryDirectory, 'city.pmtiles');

  fs.writeFileSync(configPath, JSON.stringify(createTilemakerConfig(options)));
  runCommand('osmium', [
    'extract',
    '--strategy=smart',
    '--set-bounds',
    `--bbox=${options.bounds}`,
    `--output=${extractPath}`,
    options.input,
  ]);
  runCommand('tilemaker', [
    `--input=${extractPath}`,
    `--output=${mbtilesPath}`,
    `--config=${configPath}`,
    `--process=${path.join(options.profile, 'process-openmaptiles.lua')}`,
  ]);
  runCommand('pmtiles-convert', [mbtilesPath, archivePath]);
  fs.copyFileSync(archivePath, options.output);
}

const { values: options } = parseArgs({ options: OPTIONS });
if (!options.input || !options.bounds) {
  console.error(USAGE);
  process.exit(2);
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'doorfolio-tiles-'));
try {
  buildTileArchive(options, temporaryDirectory);
} finally {
  fs.rmSync(temporaryDirectory, { recursive: true });
}
