import { isActiveAssignment } from '../assignments/assignmentRules';

/**
 * Returns the state of `property` for the agent: 'available', 'unavailable' or an assignment state.
 * `assignment` is the agent's latest one for the property, if any.
 */
export function getPropertyState(property, assignment) {
  if (assignment && isActiveAssignment(assignment)) return assignment.state;
  if (property.isTaken) return 'unavailable';
  if (property.status === 'available') return 'available';

  // The server reveals `assignedAgentId` only to that agent.
  const isAssignmentLoading = !assignment && Boolean(property.assignedAgentId);
  return isAssignmentLoading ? property.status : 'ended';
}
