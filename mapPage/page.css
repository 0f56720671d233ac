@import 'maplibre-gl/dist/maplibre-gl.css';

/* MapLibre derives a label's weight from the family name. */
@font-face {
  font-family: 'Inter Medium';
  font-weight: 500;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2');
}

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
}

.pin svg {
  display: block;
  overflow: visible;
  fill: var(--pin);
}

.pin path {
  stroke: white;
  stroke-width: 2;
  stroke-linejoin: round;
}

.pin polygon {
  fill: white;
}

#attribution {
  position: fixed;
  right: 0;
  bottom: 0;
  padding: 2px 12px 2px 8px;
  border-top-left-radius: 8px;
  background: var(--halo);
  color: var(--streetLabel, transparent);
  font: 500 10px/13px 'Inter Medium';
}
