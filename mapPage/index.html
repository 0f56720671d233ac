<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' blob:; worker-src blob:; style-src 'unsafe-inline'; font-src data:; img-src data: blob:"
    />
    <title>Map</title>
  </head>
  <body>
    <div id="map"></div>
    <div id="attribution">© OpenMapTiles © OpenStreetMap contributors</div>
    <template id="pin">
      <div class="pin" aria-hidden="true">
        <svg width="34" height="44" viewBox="0 0 34 44">
          <ellipse cx="17" cy="44" rx="11" ry="5" opacity="0.25" />
          <path d="M17 43C13 35 1.5 27.5 1.5 17a15.5 15.5 0 0 1 31 0C32.5 27.5 21 35 17 43Z" />
          <polygon
            points="17,9 25,16.5 23,16.5 23,23.5 19,23.5 19,19 15,19 15,23.5 11,23.5 11,16.5 9,16.5"
          />
        </svg>
      </div>
    </template>
    <!-- bundle -->
  </body>
</html>
