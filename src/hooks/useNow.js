import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getNow, useClockStore } from '../stores/clockStore';

/**
 * Returns the server's current time. It updates at each multiple of `intervalMs`, on return to the
 * foreground (timers do not run in the background) and when the clock offset changes.
 */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const timeoutId = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    const unsubscribeFromClock = useClockStore.subscribe(updateNow);
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromFocus();
      unsubscribeFromClock();
    };
  }, [intervalMs, now]);

  return now;
}
