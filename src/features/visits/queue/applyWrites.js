import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

function applyWritesToVisit(serverVisit, writes) {
  const pendingWrites = writes.filter((write) => !write.error);
  if (pendingWrites.some((write) => write.type === 'delete')) return null;

  // A refused edit is not applied: the visit keeps the time and property that the server holds.
  const failedWrite = writes.find((write) => write.error);
  return Object.assign(
    { ...(serverVisit ?? writes[0].visit), failedWrite, isPending: !failedWrite },
    ...pendingWrites.map((write) => write.fields),
  );
}

/**
 * Returns `serverVisits` with the queued `writes` on top, ordered by start. A visit with queued
 * writes has either `isPending` or `failedWrite`.
 */
export function applyWrites(serverVisits, writes) {
  if (writes.length === 0) return serverVisits;

  const writesByVisitId = groupBy(writes, (write) => write.visit.id);
  const unchangedVisits = serverVisits.filter((visit) => !writesByVisitId[visit.id]);
  const changedVisits = Object.entries(writesByVisitId).map(([visitId, visitWrites]) =>
    applyWritesToVisit(
      serverVisits.find((visit) => visit.id === visitId),
      visitWrites,
    ),
  );
  return sortBy([...unchangedVisits, ...changedVisits.filter(Boolean)], 'start');
}
