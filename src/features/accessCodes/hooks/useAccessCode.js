import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { partnerKeys } from '../../../config/queryKeys';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getNow } from '../../../stores/clockStore';
import { isAccessWindowOpen } from '../../visits/visitRules';
import { loadAccessCode } from '../accessCodeRequests';
import { EMPTY_ENTRY, useAccessCodeStore } from '../accessCodeStore';
import { getAccessState } from '../accessState';

const MAX_EARLY_RETRY_COUNT = 5;
const EARLY_RETRY_DELAY_MS = 1000;

// The estimate of the server's clock can be a few seconds fast.
function shouldRetry(failureCount, error) {
  const wasEarly =
    error.code === 'access_window_not_open' && new Date(error.body.availableFrom) <= getNow();
  return wasEarly && failureCount < MAX_EARLY_RETRY_COUNT;
}

/**
 * Loads the visit's code on mount, and again when the connection returns, the window opens or a
 * failed write is resolved. Returns the `state` of accessState.js with its data.
 */
export function useAccessCode(visit, assignment, now) {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const entry = useAccessCodeStore((entries) => entries[visit.id] ?? EMPTY_ENTRY);
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: (conditions) => loadAccessCode(queryClient, conditions.visit),
    retry: shouldRetry,
    retryDelay: EARLY_RETRY_DELAY_MS,
    onError({ isTransient }) {
      // A refusal means that the cached visit or assignment is outdated.
      if (!isTransient) queryClient.invalidateQueries({ queryKey: partnerKeys.all() });
    },
  });

  const hasLock = assignment?.property.lockId !== null;
  const canRequest = hasLock && !visit.failedWrite && isAccessWindowOpen(visit, now);
  const loadCode = () => mutate({ visit, canRequest });
  const loadCodeFromEffect = useEffectEvent(loadCode);

  useEffect(() => {
    if (isOnline) loadCodeFromEffect();
  }, [canRequest, isOnline]);

  const isAboutToLoad = isOnline && variables?.canRequest !== canRequest;
  const isLoading = isPending || isAboutToLoad;
  const state = getAccessState({ visit, assignment, entry, error, isLoading, isOnline, now });
  return { state, entry, error, loadCode };
}
