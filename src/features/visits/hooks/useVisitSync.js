import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSessionStore } from '../../../stores/sessionStore';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { flushQueue } from '../queue/flushQueue';
import { findNextWrite } from '../queue/queueRules';
import { loadWrites } from '../queue/queueStore';
import { useVisitWrites } from './useVisitWrites';

/** Loads the account's queue and, unless `isPaused` or offline, sends it with backoff. */
export function useVisitSync({ isPaused }) {
  const accountId = useSessionStore((state) => state.accountId);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const nextWriteId = findNextWrite(useVisitWrites())?.id;
  const { mutateAsync: sendWrites } = useMutation({
    mutationFn: () => flushQueue(accountId, queryClient),
  });

  useEffect(() => {
    loadWrites(accountId);
  }, [accountId]);

  useEffect(() => {
    if (!nextWriteId || !isOnline || isPaused) return undefined;
    let isStopped = false;
    let timeoutId;

    async function sendWithBackoff(retryCount) {
      try {
        await sendWrites();
      } catch {
        if (isStopped) return;
        timeoutId = setTimeout(
          () => sendWithBackoff(retryCount + 1),
          getBackoffDelayMs(retryCount),
        );
      }
    }

    sendWithBackoff(0);
    return () => {
      isStopped = true;
      clearTimeout(timeoutId);
    };
  }, [isOnline, isPaused, nextWriteId, sendWrites]);
}
