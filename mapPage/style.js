// A MapLibre style for the OpenMapTiles schema. Layers are listed from bottom to top.
export const ARCHIVE_KEY = 'city';
export const LABEL_FONT = 'Inter Medium';
export const PIN_SPACER_IMAGE = 'pin-spacer';

const CASING_WIDTH = 1.6;

// Each `widths` holds the line width in pixels at zoom 12, 15 and 18.
const ROADS = [
  { classes: ['minor'], widths: [0.6, 7, 44], colorName: 'road', casingColorName: 'roadCasing' },
  {
    classes: ['secondary', 'tertiary'],
    widths: [1.4, 9, 52],
    colorName: 'road',
    casingColorName: 'roadCasing',
  },
  {
    classes: ['motorway', 'trunk', 'primary'],
    widths: [2, 10, 56],
    colorName: 'majorRoad',
    casingColorName: 'majorRoadCasing',
  },
];

function matchClass(...classes) {
  return ['in', ['get', 'class'], ['literal', classes]];
}

function matchSubclass(...subclasses) {
  return ['in', ['get', 'subclass'], ['literal', subclasses]];
}

function createFillLayer({ sourceLayer, filter = true, color, outlineColor = color }) {
  return {
    type: 'fill',
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': color, 'fill-outline-color': outlineColor },
  };
}

function createLineLayer({ sourceLayer = 'transportation', filter, color, widths }) {
  const widthStops = [12, widths[0], 15, widths[1], 18, widths[2]];
  return {
    type: 'line',
    'source-layer': sourceLayer,
    filter: ['all', filter, ['!=', ['get', 'brunnel'], 'tunnel']],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], ...widthStops],
    },
  };
}

function createGroundLayers(palette) {
  return [
    { sourceLayer: 'landcover', filter: matchClass('grass', 'wetland'), color: palette.park },
    { sourceLayer: 'landcover', filter: matchClass('wood'), color: palette.wood },
    { sourceLayer: 'landuse', filter: matchClass('pitch', 'cemetery'), color: palette.wood },
    { sourceLayer: 'water', color: palette.water },
    { sourceLayer: 'building', color: palette.building, outlineColor: palette.buildingOutline },
  ].map(createFillLayer);
}

function createRoadLayers(palette) {
  return [
    { sourceLayer: 'waterway', filter: true, color: palette.water, widths: [0.6, 2, 8] },
    { filter: matchClass('path'), color: palette.path, widths: [0, 0.5, 3] },
    { filter: matchClass('service'), color: palette.pedestrian, widths: [0, 1.2, 10] },
    // tilemaker's profile tells pedestrian streets from footways only in transportation_name.
    {
      sourceLayer: 'transportation_name',
      filter: matchSubclass('pedestrian'),
      color: palette.pedestrian,
      widths: [0.5, 6, 36],
    },
    { filter: matchClass('rail'), color: palette.rail, widths: [0.5, 0.9, 2.5] },
    ...ROADS.map((road) => ({
      filter: matchClass(...road.classes),
      color: palette[road.casingColorName],
      widths: road.widths.map((width) => width + CASING_WIDTH),
    })),
    ...ROADS.map((road) => ({
      filter: matchClass(...road.classes),
      color: palette[road.colorName],
      widths: road.widths,
    })),
  ].map(createLineLayer);
}

function createLabelLayers(palette) {
  const roadClasses = ROADS.flatMap((road) => road.classes);
  const labels = [
    {
      sourceLayer: 'housenumber',
      color: palette.houseNumber,
      layout: { 'text-field': ['get', 'housenumber'], 'text-size': 10, 'text-padding': 14 },
      minzoom: 16.8,
    },
    {
      sourceLayer: 'water_name',
      color: palette.waterLabel,
      filter: ['==', ['geometry-type'], 'Point'],
    },
    { sourceLayer: 'poi', color: palette.parkLabel, filter: matchSubclass('park'), minzoom: 14 },
    { sourceLayer: 'poi', color: palette.stationLabel, filter: matchSubclass('station', 'subway') },
    {
      sourceLayer: 'transportation_name',
      color: palette.streetLabel,
      filter: ['any', matchClass(...roadClasses), matchSubclass('pedestrian')],
      layout: { 'symbol-placement': 'line', 'symbol-spacing': 130, 'text-max-angle': 30 },
    },
    {
      sourceLayer: 'place',
      color: palette.districtLabel,
      filter: matchClass('suburb', 'quarter'),
      layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.14 },
      maxzoom: 15,
    },
  ];

  return labels.map(({ sourceLayer, color, layout, ...layerOptions }) => ({
    type: 'symbol',
    'source-layer': sourceLayer,
    layout: {
      'text-field': ['get', 'name:latin'],
      'text-font': [LABEL_FONT],
      'text-size': 11,
      ...layout,
    },
    paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.2 },
    ...layerOptions,
  }));
}

export function createStyle({ palette, bounds, center, maxTileZoom }) {
  const tileLayers = [
    ...createGroundLayers(palette),
    ...createRoadLayers(palette),
    ...createLabelLayers(palette),
  ];

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      tiles: {
        type: 'vector',
        tiles: [`pmtiles://${ARCHIVE_KEY}/{z}/{x}/{y}`],
        maxzoom: maxTileZoom,
        bounds,
      },
      pin: { type: 'geojson', data: { type: 'Point', coordinates: center } },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...tileLayers.map((layer, index) => ({ id: `tiles-${index}`, source: 'tiles', ...layer })),
      // The pin is a DOM element. This transparent symbol keeps labels from rendering under it.
      {
        id: 'pin-spacer',
        type: 'symbol',
        source: 'pin',
        layout: {
          'icon-image': PIN_SPACER_IMAGE,
          'icon-anchor': 'bottom',
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
