import { randomUUID } from 'expo-crypto';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { getNow } from '../../../stores/clockStore';
import { getCachedVisit } from '../visitCache';
import { getChangedFields } from '../visitRules';
import { appendWrite, discardWrite, removeVisitWrites, retryWrite } from './queueRules';
import { updateWrites } from './queueStore';

function buildWrite(type, visit, fields) {
  return {
    id: randomUUID(),
    type,
    visit: omit(visit, ['isPending', 'failedWrite', 'queuedFields']),
    fields,
    queuedAt: getNow().toISOString(),
    error: null,
  };
}

function buildCreateWrite(visitId, fields) {
  const visit = { ...fields, id: visitId, status: 'scheduled', outcome: null, version: 0 };
  return buildWrite('create', visit, fields);
}

/** Returns the only write path for visits. Each action resolves once the queue is stored. */
export function createVisitActions(accountId, queryClient) {
  function enqueueWrite(write) {
    return updateWrites(accountId, (writes) => appendWrite(writes, write));
  }

  // A newer version may have arrived since the agent saw `visit`. The edit is based on it unless it
  // changed one of `fieldNames`; then the old version makes the server report the conflict.
  function getBaseVisit(visit, fieldNames) {
    const cachedVisit = getCachedVisit(queryClient, visit.id);
    const isCompatible =
      cachedVisit && isEmpty(getChangedFields(cachedVisit, pick(visit, fieldNames)));
    return isCompatible ? cachedVisit : visit;
  }

  // The write keeps its queuedAt, so a visit that was held in the meantime is still accepted.
  function requeueWrite(failedWrite, fields, correctedFieldNames) {
    const visit = getCachedVisit(queryClient, failedWrite.visit.id) ?? failedWrite.visit;
    return updateWrites(accountId, (writes) =>
      retryWrite(writes, { ...failedWrite, visit, fields }, correctedFieldNames),
    );
  }

  return {
    /** The form generates `visitId` once, so saving twice creates one visit. */
    createVisit: (visitId, fields) => enqueueWrite(buildCreateWrite(visitId, fields)),

    updateVisit(visit, changedFields) {
      const baseVisit = getBaseVisit(visit, Object.keys(changedFields));
      return enqueueWrite(buildWrite('update', baseVisit, changedFields));
    },

    deleteVisit: (visit) => enqueueWrite(buildWrite('delete', visit, {})),

    /** Sends `failedWrite` again, based on the server's current version. */
    retryFailedWrite: (failedWrite) => requeueWrite(failedWrite, failedWrite.fields, []),

    /** Sends `failedWrite` again with `fields` in place of its own. */
    correctFailedWrite: (failedWrite, fields) =>
      requeueWrite(failedWrite, fields, Object.keys(fields)),

    /** Replaces the writes of a deleted visit with a new visit: the server never reuses an id. */
    recreateVisit: (deletedVisitId, visitId, fields) =>
      updateWrites(accountId, (writes) =>
        appendWrite(removeVisitWrites(writes, deletedVisitId), buildCreateWrite(visitId, fields)),
      ),

    discardFailedWrite: (failedWrite) =>
      updateWrites(accountId, (writes) => discardWrite(writes, failedWrite)),
  };
}
