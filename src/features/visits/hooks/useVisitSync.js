import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSessionStore } from '../../../stores/sessionStore';
import { getBackoffDelayMs } from '../../../utils/backoff';
import { flushQueue } from '../queue/flushQueue';
import { findNextWrite } from '../queue/queueRules';
import { loadWrites } from '../queue/queueStore';
import { useVisitWrites } from './useVisitWrites';

/** Runs `task` until it succeeds. Returns the function that stops the retries. */
function runWithBackoff(task) {
  let isStopped = false;
  let timeoutId;

  async function runTask(retryCount) {
    try {
      await task();
    } catch {
      if (isStopped) return;
      timeoutId = setTimeout(() => runTask(retryCount + 1), getBackoffDelayMs(retryCount));
    }
  }

  runTask(0);
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}

/** Loads the account's queue and, unless `isPaused` or offline, sends it with backoff. */
export function useVisitSync({ isPaused }) {
  const accountId = useSessionStore((state) => state.accountId);
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const nextWriteId = findNextWrite(useVisitWrites())?.id;
  const { mutateAsync: sendWrites } = useMutation({
    mutationFn: () => flushQueue(accountId, queryClient),
  });

  useEffect(() => runWithBackoff(() => loadWrites(accountId)), [accountId]);

  useEffect(() => {
    if (!nextWriteId || !isOnline || isPaused) return undefined;
    return runWithBackoff(sendWrites);
  }, [isOnline, isPaused, nextWriteId, sendWrites]);
}
