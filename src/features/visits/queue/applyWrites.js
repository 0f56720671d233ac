import groupBy from 'lodash/groupBy';

import { replaceVisit } from '../visitList';

function mergeFields(writes) {
  return Object.assign({}, ...writes.map((write) => write.fields));
}

function applyWritesToVisit(serverVisit, writes) {
  const pendingWrites = writes.filter((write) => !write.error);
  if (pendingWrites.some((write) => write.type === 'delete')) return null;

  // A refused edit is not applied: the visit keeps the time and property that the server holds.
  const appliedWrites = writes.filter((write) => !write.error || write.type === 'create');
  const failedWrite = writes.find((write) => write.error);
  return {
    ...(serverVisit ?? writes[0].visit),
    ...mergeFields(appliedWrites),
    queuedFields: mergeFields(writes),
    failedWrite,
    isPending: !failedWrite,
  };
}

/**
 * Returns `serverVisits` with the queued `writes` on top, ordered by start. A visit with queued
 * writes has either `isPending` or `failedWrite`, and all of its unsent values in `queuedFields`.
 */
export function applyWrites(serverVisits, writes) {
  let visits = serverVisits;
  for (const [visitId, visitWrites] of Object.entries(groupBy(writes, 'visit.id'))) {
    const serverVisit = serverVisits.find((visit) => visit.id === visitId);
    visits = replaceVisit(visits, visitId, applyWritesToVisit(serverVisit, visitWrites));
  }
  return visits;
}
