import { randomUUID } from 'node:crypto';

/** Returns the local `time` on 15 June 2027. Jest runs in Europe/Madrid. */
export function getLocalTime(time, day = '2027-06-15') {
  return new Date(`${day}T${time}`);
}

export function buildVisit({ time = '10:00', day, ...fields } = {}) {
  return {
    id: randomUUID(),
    propertyId: 'property-1',
    start: getLocalTime(time, day).toISOString(),
    durationMin: 30,
    prospectName: 'Elias Virtanen',
    prospectPhone: '+358501234567',
    notes: null,
    status: 'scheduled',
    outcome: null,
    version: 1,
    ...fields,
  };
}

export function buildWrite(type, visit, fields = {}, errorCode = null) {
  return {
    id: randomUUID(),
    type,
    visit,
    fields,
    queuedAt: getLocalTime('08:00').toISOString(),
    error: errorCode && { code: errorCode },
  };
}
