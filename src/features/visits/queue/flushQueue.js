import { Mutex } from 'async-mutex';

import ApiError from '../../../services/ApiError';
import { createVisit, deleteVisit, updateVisit } from '../../../services/visitService';
import { useSessionStore } from '../../../stores/sessionStore';
import { refetchVisit, setCachedVisit } from '../visitCache';
import { completeWrite, failWrite, findNextWrite, isCancellation } from './queueRules';
import { loadWrites, updateWrites } from './queueStore';

const flushMutex = new Mutex();

function requestWrite(write) {
  const { type, visit, fields, queuedAt } = write;
  if (type === 'create') return createVisit({ ...fields, id: visit.id, queuedAt });
  if (type === 'delete') return deleteVisit(visit.id, { queuedAt });

  // A cancellation revokes the door code, so an edit from another phone must not block it.
  const expectedVersion = isCancellation(write) ? undefined : visit.version;
  return updateVisit(visit.id, { ...fields, expectedVersion, queuedAt });
}

function isRefusal(error) {
  const isAuthorizationError = error.status === 401 || error.code === 'agent_not_active';
  return error instanceof ApiError && !error.isTransient && !isAuthorizationError;
}

/** Sends `write`, stores the result and returns the remaining writes. */
async function sendWrite(accountId, queryClient, write) {
  try {
    const savedVisit = await requestWrite(write);
    // The cache is updated first, so the visit never disappears between the two steps.
    await setCachedVisit(queryClient, write.visit.id, savedVisit);
    return await updateWrites(accountId, (writes) => completeWrite(writes, write, savedVisit));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The agent resolves the failure against the server's current visit and version.
    await refetchVisit(queryClient, write.visit.id);
    const refusal = { ...error.body, code: error.code };
    return updateWrites(accountId, (writes) => failWrite(writes, write, refusal));
  }
}

/**
 * Sends the account's queued writes in order, one at a time, while that account is signed in.
 * On a transient or authorization error it rejects, and the write stays queued.
 */
export function flushQueue(accountId, queryClient) {
  return flushMutex.runExclusive(async () => {
    let write = findNextWrite(await loadWrites(accountId));
    while (write && useSessionStore.getState().accountId === accountId) {
      write = findNextWrite(await sendWrite(accountId, queryClient, write));
    }
  });
}
