import { getChangedFields } from '../visits/visitRules';

export function isExpired(accessCode, now) {
  return now >= new Date(accessCode.validTo);
}

export function isRevokingStatus(status) {
  return status === 'cancelled' || status === 'no_show';
}

/** Returns true when the server will revoke the visit's code on receiving the queued `write`. */
export function isRevokingWrite(write) {
  if (write.error) return false;
  const { start, propertyId, status } = getChangedFields(write.visit, write.fields);
  return write.type === 'delete' || Boolean(start ?? propertyId) || isRevokingStatus(status);
}
