import { isVisitableAssignment } from '../assignments/assignmentRules';
import { getAccessWindowStart, getCodeExpiry, isAccessWindowOpen } from '../visits/visitRules';
import { isExpired, isRevokingStatus } from './accessCodeRules';

const STATES_BY_ERROR_CODE = {
  access_code_revoked: 'revoked',
  access_window_closed: 'closed',
  access_window_not_open: 'notOpen',
  lock_service_unavailable: 'lockUnavailable',
  network_error: 'offline',
  property_has_no_lock: 'noLock',
  property_not_visitable: 'notVisitable',
  refresh_limit_reached: 'limitReached',
  visit_not_scheduled: 'closed',
};

/** Returns the name of what the Access Code screen shows. Only the state 'valid' has digits. */
export function getAccessState({ visit, assignment, entry, error, isLoading, isOnline, now }) {
  if (assignment && !isVisitableAssignment(assignment)) return 'notVisitable';
  if (isRevokingStatus(visit.status)) return visit.status;
  if (entry.accessCode) return isExpired(entry.accessCode, now) ? 'expired' : 'valid';
  if (visit.failedWrite) return 'failedWrite';

  const endedState = entry.endReason ?? (visit.status === 'done' ? 'done' : 'closed');

  // These need no answer from the server, so they show at once and offline.
  if (now >= getCodeExpiry(visit)) return endedState;
  if (assignment?.property.lockId === null) return 'noLock';
  if (now < getAccessWindowStart(visit)) return 'notOpen';

  if (isLoading) return 'loading';
  if (!isOnline) return 'offline';
  if (error) return STATES_BY_ERROR_CODE[error.code] ?? 'failed';
  return isAccessWindowOpen(visit, now) ? (entry.endReason ?? 'revoked') : endedState;
}
