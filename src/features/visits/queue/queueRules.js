// Pure transitions of the visit queue. Each takes the list of writes and returns a new list.
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import partition from 'lodash/partition';

/**
 * @typedef {object} VisitWrite
 * @property {string} id
 * @property {'create' | 'update' | 'delete'} type
 * @property {object} visit The visit that the write is based on, with its `version`.
 * @property {object} fields The fields to send.
 * @property {string} queuedAt
 * @property {{ code: string } | null} error The server's error body, once it refuses the write.
 */

export function isCancellation(write) {
  return write.fields.status === 'cancelled';
}

// A second tap on a fix or on Discard names a write that the first tap already resolved.
function isStillFailed(writes, writeId) {
  return writes.some((write) => write.id === writeId && write.error);
}

/** Returns the first write whose visit has no failed write. */
export function findNextWrite(writes) {
  const blockedVisitIds = writes.filter((write) => write.error).map((write) => write.visit.id);
  return writes.find((write) => !blockedVisitIds.includes(write.visit.id));
}

/** Removes the failed write of `visitId` when a later cancellation or deletion supersedes it. */
function removeSupersededWrite(writes, visitId) {
  const visitWrites = writes.filter((write) => write.visit.id === visitId);
  const failedWrite = visitWrites.find((write) => write.error);
  const isSuperseded = visitWrites.some(
    (write) => !write.error && (write.type === 'delete' || isCancellation(write)),
  );
  return failedWrite && isSuperseded ? discardWrite(writes, failedWrite) : writes;
}

export function appendWrite(writes, write) {
  // A second tap on Save creates the same visit id again.
  const isDuplicate =
    write.type === 'create' && writes.some((other) => other.visit.id === write.visit.id);
  return isDuplicate ? writes : removeSupersededWrite([...writes, write], write.visit.id);
}

export function removeVisitWrites(writes, visitId) {
  return writes.filter((write) => write.visit.id !== visitId);
}

/**
 * Removes `sentWrite`, and bases the visit's remaining writes on the server's `savedVisit`. Without
 * `savedVisit` the visit no longer exists, so all of its writes are removed.
 */
export function completeWrite(writes, sentWrite, savedVisit) {
  if (!savedVisit) return removeVisitWrites(writes, sentWrite.visit.id);
  return writes
    .filter((write) => write.id !== sentWrite.id)
    .map((write) => (write.visit.id === savedVisit.id ? { ...write, visit: savedVisit } : write));
}

export function failWrite(writes, refusedWrite, error) {
  return removeSupersededWrite(
    writes.map((write) => (write.id === refusedWrite.id ? { ...write, error } : write)),
    refusedWrite.visit.id,
  );
}

/** Removes `failedWrite`, and the visit's other writes too if the server has no such visit. */
export function discardWrite(writes, failedWrite) {
  if (!isStillFailed(writes, failedWrite.id)) return writes;
  return failedWrite.type === 'create' || failedWrite.error.code === 'not_found'
    ? removeVisitWrites(writes, failedWrite.visit.id)
    : writes.filter((write) => write.id !== failedWrite.id);
}

/**
 * Replaces the failed write that has the id of `correctedWrite`. The visit's writes move to the
 * end, behind any write that the agent made to resolve the conflict. The edits that waited lose the
 * fields named in `correctedFieldNames`, so they cannot undo the correction.
 */
export function retryWrite(writes, correctedWrite, correctedFieldNames) {
  if (!isStillFailed(writes, correctedWrite.id)) return writes;

  const [visitWrites, otherWrites] = partition(
    writes,
    (write) => write.visit.id === correctedWrite.visit.id,
  );
  const waitingWrites = visitWrites
    .filter((write) => write.id !== correctedWrite.id)
    .map((write) => ({ ...write, fields: omit(write.fields, correctedFieldNames) }))
    .filter((write) => write.type === 'delete' || !isEmpty(write.fields));
  return [...otherWrites, { ...correctedWrite, error: null }, ...waitingWrites];
}
