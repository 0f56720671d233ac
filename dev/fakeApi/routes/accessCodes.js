import { randomInt, randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { isFuture } from 'date-fns/isFuture';

import { getRecord, HttpError } from '../replies.js';
import { getAgentVisits, getVisitInterval } from './visits.js';

const WINDOW_MARGIN_MINUTES = 15;
const REFRESH_LIMIT = 3;

function findCurrentCode(state, visit) {
  return state.accessCodes.findLast(
    ({ visitId, validTo }) => visitId === visit.id && isFuture(validTo),
  );
}

function createAccessCode({ state, agent, params, body }) {
  const visit = getRecord(getAgentVisits(state, agent), params.id);
  const { lockId, lockName } = getRecord(state.properties, visit.propertyId);
  const { start, end } = getVisitInterval(visit);
  const validFrom = addMinutes(start, -WINDOW_MARGIN_MINUTES).toISOString();

  if (visit.status !== 'scheduled') throw new HttpError(409, 'visit_not_scheduled');
  if (!lockId) throw new HttpError(409, 'property_has_no_lock');
  if (isFuture(validFrom)) {
    throw new HttpError(422, 'access_window_not_open', { availableFrom: validFrom });
  }
  if (!isFuture(end)) throw new HttpError(422, 'access_window_closed');

  const currentCode = findCurrentCode(state, visit);
  if (currentCode && (body.onlyIfNone || body.id === currentCode.id)) {
    return { status: 201, body: currentCode };
  }
  if (currentCode?.refreshesRemaining === 0) throw new HttpError(429, 'refresh_limit_reached');

  const accessCode = {
    id: body.id ?? randomUUID(),
    visitId: visit.id,
    lockId,
    lockName,
    code: String(randomInt(1_000_000)).padStart(6, '0'),
    validFrom,
    validTo: addMinutes(end, WINDOW_MARGIN_MINUTES).toISOString(),
    issuedAt: new Date().toISOString(),
    refreshesRemaining: currentCode ? currentCode.refreshesRemaining - 1 : REFRESH_LIMIT,
  };
  state.accessCodes.push(accessCode);
  return { status: 201, body: accessCode };
}

function getCurrentAccessCode({ state, agent, params }) {
  const accessCode = findCurrentCode(state, getRecord(getAgentVisits(state, agent), params.id));
  if (!accessCode) throw new HttpError(404, 'not_found');
  return { body: accessCode };
}

export const accessCodeRoutes = {
  'POST /visits/:id/access-codes': { access: 'partner', handle: createAccessCode },
  'GET /visits/:id/access-codes/current': { access: 'partner', handle: getCurrentAccessCode },
};
