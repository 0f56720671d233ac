import { Mutex } from 'async-mutex';
import compact from 'lodash/compact';

import i18n from '../../../config/i18n';
import { storeQueryCache } from '../../../config/queryPersistence';
import { ignoreNotFound } from '../../../services/apiClient';
import ApiError from '../../../services/ApiError';
import { createVisit, deleteVisit, updateVisit } from '../../../services/visitService';
import { isSignedInAs } from '../../../stores/sessionStore';
import { showErrorToast } from '../../../utils/toast';
import { refetchVisit, setCachedVisit } from '../visitCache';
import { completeWrite, failWrite, findNextWrite, isCancellation } from './queueRules';
import { loadWrites, updateWrites } from './queueStore';

const flushMutex = new Mutex();

function requestWrite(write) {
  const { type, visit, fields, queuedAt } = write;
  if (type === 'create') return createVisit({ ...fields, id: visit.id, queuedAt });
  if (type === 'delete') return deleteVisit(visit.id, { queuedAt });

  // A cancellation revokes the door code, so an edit from another phone must not block it, and a
  // deletion from another phone already achieves it.
  if (isCancellation(write)) {
    return updateVisit(visit.id, { ...fields, queuedAt }).catch(ignoreNotFound);
  }
  return updateVisit(visit.id, { ...fields, expectedVersion: visit.version, queuedAt });
}

function isRefusal(error) {
  const isAuthorizationError = error.status === 401 || error.code === 'agent_not_active';
  return error instanceof ApiError && !error.isTransient && !isAuthorizationError;
}

async function recordSuccess(accountId, queryClient, write, savedVisit) {
  // The write leaves the queue only once the stored cache has its result. Otherwise a restart
  // without a connection would show the visit as it was before.
  await setCachedVisit(queryClient, write.visit.id, savedVisit);
  if (isSignedInAs(accountId)) await storeQueryCache(accountId, queryClient);
  return updateWrites(accountId, (writes) => completeWrite(writes, write, savedVisit));
}

async function recordRefusal(accountId, queryClient, write, error) {
  // The agent resolves the failure against the server's current visits and versions.
  for (const visitId of compact([write.visit.id, error.body.conflictingVisitId])) {
    if (isSignedInAs(accountId)) await refetchVisit(queryClient, visitId);
  }
  const refusal = { ...error.body, code: error.code };
  const remainingWrites = await updateWrites(accountId, (writes) =>
    failWrite(writes, write, refusal),
  );

  // A superseded write has left the queue, so there is nothing to resolve.
  if (isSignedInAs(accountId) && remainingWrites.some(({ id }) => id === write.id)) {
    showErrorToast(
      i18n.t('visits.refusedTitle'),
      i18n.t('visits.refusedMessage', { name: write.visit.prospectName }),
    );
  }
  return remainingWrites;
}

/** Sends `write`, stores the result and returns the remaining writes. */
async function sendWrite(accountId, queryClient, write) {
  try {
    return await recordSuccess(accountId, queryClient, write, await requestWrite(write));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return recordRefusal(accountId, queryClient, write, error);
  }
}

/**
 * Sends the account's queued writes in order, one at a time, while that account is signed in.
 * On a transient or authorization error it rejects, and the write stays queued.
 */
export function flushQueue(accountId, queryClient) {
  return flushMutex.runExclusive(async () => {
    let write = findNextWrite(await loadWrites(accountId));
    while (write && isSignedInAs(accountId)) {
      write = findNextWrite(await sendWrite(accountId, queryClient, write));
    }
  });
}
