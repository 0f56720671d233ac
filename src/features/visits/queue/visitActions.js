import { randomUUID } from 'expo-crypto';
import omit from 'lodash/omit';

import { getNow } from '../../../stores/clockStore';
import { getCachedVisit } from '../visitCache';
import { appendWrite, discardWrite, retryWrite } from './queueRules';
import { updateWrites } from './queueStore';

/** Returns the only write path for visits. Each action resolves once the queue is stored. */
export function createVisitActions(accountId, queryClient) {
  // The cache has the latest version: an earlier write may have synced since `visit` was rendered.
  function getBaseVisit(visit) {
    return getCachedVisit(queryClient, visit.id) ?? omit(visit, ['isPending', 'failedWrite']);
  }

  function enqueueWrite(type, visit, fields) {
    const write = {
      id: randomUUID(),
      type,
      visit: getBaseVisit(visit),
      fields,
      queuedAt: getNow().toISOString(),
      error: null,
    };
    return updateWrites(accountId, (writes) => appendWrite(writes, write));
  }

  return {
    /** The form generates `visitId` once, so saving twice creates one visit. */
    createVisit: (visitId, fields) =>
      enqueueWrite(
        'create',
        { ...fields, id: visitId, status: 'scheduled', outcome: null },
        fields,
      ),

    updateVisit: (visit, changedFields) => enqueueWrite('update', visit, changedFields),

    deleteVisit: (visit) => enqueueWrite('delete', visit, {}),

    retryFailedWrite(failedWrite, correctedFields = {}) {
      const correctedWrite = {
        ...failedWrite,
        visit: getBaseVisit(failedWrite.visit),
        fields: { ...failedWrite.fields, ...correctedFields },
      };
      return updateWrites(accountId, (writes) =>
        retryWrite(writes, correctedWrite, Object.keys(correctedFields)),
      );
    },

    discardFailedWrite: (failedWrite) =>
      updateWrites(accountId, (writes) => discardWrite(writes, failedWrite)),
  };
}
