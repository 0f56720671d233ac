import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { isBefore } from 'date-fns/isBefore';
import isMatch from 'lodash/isMatch.js';

import { buildVisit } from '../records.js';
import { buildPage, getRecord, HttpError } from '../replies.js';
import { getAgentAssignments } from './assignments.js';

export function getAgentVisits(state, agent) {
  return state.visits.filter(({ agentId }) => agentId === agent.id);
}

export function getVisitInterval({ start, durationMin }) {
  return { start: new Date(start), end: addMinutes(start, durationMin) };
}

function checkStartIsFuture(start, queuedAt = new Date()) {
  if (isBefore(start, queuedAt)) throw new HttpError(422, 'start_in_past');
}

function checkPropertyIsVisitable(state, agent, propertyId) {
  const isVisitable = getAgentAssignments(state, agent).some(
    (assignment) =>
      assignment.propertyId === propertyId && ['reserved', 'marketing'].includes(assignment.state),
  );
  if (!isVisitable) throw new HttpError(409, 'property_not_visitable');
}

function checkNoOverlap(state, agent, visit) {
  const conflictingVisit = getAgentVisits(state, agent)
    .filter(({ id, status }) => id !== visit.id && ['scheduled', 'done'].includes(status))
    .find((other) => areIntervalsOverlapping(getVisitInterval(other), getVisitInterval(visit)));
  if (conflictingVisit) {
    throw new HttpError(409, 'visit_overlap', { conflictingVisitId: conflictingVisit.id });
  }
}

function listVisits({ state, agent, query }) {
  const { startFrom, startBefore, propertyId } = query;
  const visits = getAgentVisits(state, agent)
    .filter((visit) => !startFrom || !isBefore(visit.start, startFrom))
    .filter((visit) => !startBefore || isBefore(visit.start, startBefore))
    .filter((visit) => !propertyId || visit.propertyId === propertyId)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  return { body: buildPage(visits, query) };
}

function getVisit({ state, agent, params }) {
  return { body: getRecord(getAgentVisits(state, agent), params.id) };
}

function createVisit({ state, agent, body: { queuedAt, ...fields } }) {
  const replayedVisit = getAgentVisits(state, agent).find(({ id }) => id === fields.id);
  if (replayedVisit) return { body: replayedVisit };

  const visit = buildVisit({ ...fields, agentId: agent.id });
  checkPropertyIsVisitable(state, agent, visit.propertyId);
  checkStartIsFuture(visit.start, queuedAt);
  checkNoOverlap(state, agent, visit);
  state.visits.push(visit);
  return { status: 201, body: visit };
}

function updateVisit({ state, agent, params, body: { expectedVersion, queuedAt, ...fields } }) {
  const visit = getRecord(getAgentVisits(state, agent), params.id);
  if (isMatch(visit, fields)) return { body: visit };
  if (expectedVersion !== undefined && expectedVersion !== visit.version) {
    throw new HttpError(409, 'version_conflict');
  }

  const { notes, outcome, ...scheduleFields } = fields;
  if (visit.status !== 'scheduled' && !isMatch(visit, scheduleFields)) {
    throw new HttpError(409, 'visit_not_scheduled');
  }
  if (fields.start && fields.start !== visit.start) checkStartIsFuture(fields.start, queuedAt);
  if (fields.start || fields.durationMin) checkNoOverlap(state, agent, { ...visit, ...fields });

  Object.assign(visit, fields, { version: visit.version + 1, updatedAt: new Date().toISOString() });
  return { body: visit };
}

function deleteVisit({ state, agent, params }) {
  const visit = getRecord(getAgentVisits(state, agent), params.id);
  if (isBefore(visit.start, new Date())) throw new HttpError(409, 'visit_started');
  state.visits = state.visits.filter(({ id }) => id !== visit.id);
  return { status: 204 };
}

export const visitRoutes = {
  'GET /visits': { access: 'partner', handle: listVisits },
  'POST /visits': { access: 'partner', handle: createVisit },
  'GET /visits/:id': { access: 'partner', handle: getVisit },
  'PATCH /visits/:id': { access: 'partner', handle: updateVisit },
  'DELETE /visits/:id': { access: 'partner', handle: deleteVisit },
};
