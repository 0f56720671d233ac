import { useState } from 'react';

import MapWebView from './MapWebView';

/** The street map around `property`, from the bundled tiles. It fills its parent. */
export default function PropertyMap({ property, onExpand }) {
  const [reloadCount, setReloadCount] = useState(0);

  // A page shows one location, so new coordinates load a new page.
  return (
    <MapWebView
      key={[property.lat, property.lng, reloadCount].join()}
      property={property}
      onExpand={onExpand}
      onReload={() => setReloadCount(reloadCount + 1)}
    />
  );
}
