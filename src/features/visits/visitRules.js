import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

const ACCESS_WINDOW_LEAD_MINUTES = 15;

export function getVisitEnd(visit) {
  return addMinutes(visit.start, visit.durationMin);
}

/** Returns the time from which a code can be requested and the visit can be marked done. */
export function getAccessWindowStart(visit) {
  return subMinutes(visit.start, ACCESS_WINDOW_LEAD_MINUTES);
}

/** Returns false for a visit that the server refused to create, which is only a draft. */
export function isBooked(visit) {
  return visit.failedWrite?.type !== 'create';
}

function isScheduled(visit) {
  return visit.status === 'scheduled' && isBooked(visit);
}

/** Returns true for a scheduled visit that has not ended; it may be running. */
export function isUpcoming(visit, now) {
  return isScheduled(visit) && now < getVisitEnd(visit);
}

export function isAccessWindowOpen(visit, now) {
  return isUpcoming(visit, now) && now >= getAccessWindowStart(visit);
}

export function needsOutcome(visit, now) {
  return isScheduled(visit) && now >= getVisitEnd(visit);
}
