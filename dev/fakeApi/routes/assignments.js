import { buildAssignment } from '../records.js';
import { buildPage, getRecord, HttpError } from '../replies.js';

export function getAgentAssignments(state, agent) {
  return state.assignments.filter(({ agentId }) => agentId === agent.id);
}

function listAssignments({ state, agent, query }) {
  return { body: buildPage(getAgentAssignments(state, agent), query) };
}

function createAssignment({ state, agent, body }) {
  const property = getRecord(state.properties, body.propertyId);
  const activeAssignments = getAgentAssignments(state, agent).filter(
    (assignment) => assignment.state !== 'ended',
  );

  const existingAssignment = activeAssignments.find(({ propertyId }) => propertyId === property.id);
  if (existingAssignment) return { body: existingAssignment };
  if (property.status !== 'available') throw new HttpError(409, 'property_taken');
  if (activeAssignments.length >= state.platformSettings.assignmentLimit) {
    throw new HttpError(409, 'assignment_limit_reached');
  }

  Object.assign(property, { status: 'reserved', assignedAgentId: agent.id });
  const assignment = buildAssignment({ agentId: agent.id, property });
  state.assignments.unshift(assignment);
  return { status: 201, body: assignment };
}

export const assignmentRoutes = {
  'GET /assignments': { access: 'partner', handle: listAssignments },
  'POST /assignments': { access: 'partner', handle: createAssignment },
};
