import './page.css';

import { addProtocol, LngLatBounds, Map as MapLibreMap, Marker } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';

import { addMessageListener, readArchiveBytes, sendMessage } from './bridge';
import { PALETTES } from './palettes';
import { ARCHIVE_KEY, createStyle, LABEL_FONT, PIN_SPACER_IMAGE } from './style';

const INITIAL_ZOOM = 15.2;
const MAX_ZOOM = 18;
const PIN_WIDTH = 34;
const PIN_HEIGHT = 44;

const archive = new PMTiles({ getKey: () => ARCHIVE_KEY, getBytes: readArchiveBytes });
const protocol = new Protocol();
protocol.add(archive);
addProtocol('pmtiles', protocol.tile);

function sendError(error) {
  sendMessage({ type: 'error', detail: error.message });
}

async function showLocation({ lat, lng, colorScheme, isInteractive }) {
  const header = await archive.getHeader();
  const bounds = [header.minLon, header.minLat, header.maxLon, header.maxLat];
  const center = [lng, lat];
  if (!new LngLatBounds(bounds).contains(center)) {
    sendMessage({ type: 'outOfBounds' });
    return;
  }

  // MapLibre rasterizes each glyph once, so the font must be loaded before the first label.
  await document.fonts.load(`500 1em "${LABEL_FONT}"`);

  const map = new MapLibreMap({
    container: 'map',
    center,
    zoom: INITIAL_ZOOM,
    minZoom: header.minZoom,
    maxZoom: MAX_ZOOM,
    maxBounds: bounds,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
  });
  map.touchZoomRotate.disableRotation();
  map.on('styleimagemissing', () => {
    map.addImage(PIN_SPACER_IMAGE, new ImageData(PIN_WIDTH, PIN_HEIGHT));
  });
  map.on('error', (event) => sendError(event.error));
  map.once('idle', () => sendMessage({ type: 'rendered' }));

  const pinElement = document.getElementById('pin').content.firstElementChild;
  new Marker({ element: pinElement, anchor: 'bottom' }).setLngLat(center).addTo(map);

  function applyPalette(palette) {
    for (const [name, color] of Object.entries(palette)) {
      document.body.style.setProperty(`--${name}`, color);
    }
    map.setStyle(createStyle({ palette, bounds, center, maxTileZoom: header.maxZoom }));
  }
  applyPalette(PALETTES[colorScheme]);
  addMessageListener('colorScheme', (message) => applyPalette(PALETTES[message.colorScheme]));
}

addMessageListener('show', (message) => showLocation(message).catch(sendError));
sendMessage({ type: 'ready' });
