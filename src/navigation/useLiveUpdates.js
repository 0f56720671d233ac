import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '../hooks/useIsForeground';
import { useIsOnline } from '../hooks/useIsOnline';
import { openEventSocket } from '../services/eventSocket';
import { createEventHandler } from './eventHandler';

/** Keeps the cache current while the app is in the foreground. The server accepts only agents. */
export function useLiveUpdates({ isRegistered }) {
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isRegistered || !isForeground || !isOnline) return undefined;

    const { handleEvent, cancelRefetches } = createEventHandler(queryClient);
    const closeSocket = openEventSocket(handleEvent);
    return () => {
      closeSocket();
      cancelRefetches();
    };
  }, [isForeground, isOnline, isRegistered, queryClient]);
}
