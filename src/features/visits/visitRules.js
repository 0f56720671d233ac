import { addMinutes } from 'date-fns/addMinutes';
import { isEqual } from 'date-fns/isEqual';
import { subMinutes } from 'date-fns/subMinutes';
import omitBy from 'lodash/omitBy';

export const MIN_DURATION_MIN = 15;
export const MAX_DURATION_MIN = 120;
const EXTENSION_MINUTES = 15;
const ACCESS_WINDOW_LEAD_MINUTES = 15;
const CODE_GRACE_MINUTES = 15;

export function getVisitEnd(visit) {
  return addMinutes(visit.start, visit.durationMin);
}

/** Returns the time from which a code can be requested and the visit can be marked done. */
export function getAccessWindowStart(visit) {
  return subMinutes(visit.start, ACCESS_WINDOW_LEAD_MINUTES);
}

export function getCodeExpiry(visit) {
  return addMinutes(getVisitEnd(visit), CODE_GRACE_MINUTES);
}

export function isDeletedOnServer(visit) {
  return visit.failedWrite?.error.code === 'not_found';
}

/** Returns false for a visit that exists only as a failed write, which is a draft. */
export function isBooked(visit) {
  return visit.failedWrite?.type !== 'create' && !isDeletedOnServer(visit);
}

export function isScheduled(visit) {
  return visit.status === 'scheduled' && isBooked(visit);
}

export function hasStarted(visit, now) {
  return now >= new Date(visit.start);
}

/** Returns true for a scheduled visit that has not ended; it may be running. */
export function isUpcoming(visit, now) {
  return isScheduled(visit) && now < getVisitEnd(visit);
}

export function isRunning(visit, now) {
  return isUpcoming(visit, now) && hasStarted(visit, now);
}

export function isAccessWindowOpen(visit, now) {
  return isUpcoming(visit, now) && now >= getAccessWindowStart(visit);
}

export function needsOutcome(visit, now) {
  return isScheduled(visit) && now >= getVisitEnd(visit);
}

export function isDone(visit) {
  return visit.status === 'done' && isBooked(visit);
}

/** Returns true when the visit can get no new code, but one issued earlier would still be valid. */
export function isInCodeGracePeriod(visit, now) {
  return (isDone(visit) || needsOutcome(visit, now)) && now < getCodeExpiry(visit);
}

/** Returns the minutes that one extension adds: 0 at the maximum duration. */
export function getExtensionMinutes(visit) {
  return Math.min(EXTENSION_MINUTES, MAX_DURATION_MIN - visit.durationMin);
}

/** Returns the entries of `fields` that differ from `visit`. */
export function getChangedFields(visit, fields) {
  // The server and Date.toISOString() spell the same instant differently.
  return omitBy(fields, (value, name) =>
    name === 'start' ? isEqual(value, visit.start) : value === visit[name],
  );
}
