import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createUsageEventBuffer } from '../services/usageEventBuffer';
import { navigationRef } from './navigationRef';

const FLUSH_INTERVAL_MS = 60_000;

/**
 * Reports the name of each opened screen, without its params. A batch is sent periodically and when
 * the app moves to the background. Turning `isEnabled` off discards the unsent events.
 */
export function useScreenViewReporting({ isEnabled }) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    const { recordEvent, flushEvents } = createUsageEventBuffer();
    let previousRouteKey;

    function recordCurrentScreen() {
      const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
      if (!route || route.key === previousRouteKey) return;
      previousRouteKey = route.key;
      recordEvent(`screen_view.${route.name}`);
    }

    recordCurrentScreen();
    const unsubscribeFromNavigation = navigationRef.addListener('state', recordCurrentScreen);
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (!isFocused) flushEvents();
    });
    const intervalId = setInterval(flushEvents, FLUSH_INTERVAL_MS);
    return () => {
      unsubscribeFromNavigation();
      unsubscribeFromFocus();
      clearInterval(intervalId);
    };
  }, [isEnabled]);
}
