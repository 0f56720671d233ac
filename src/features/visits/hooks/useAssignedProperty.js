import { findLatestAssignment } from '../../assignments/assignmentRules';
import { useAssignments } from '../../assignments/hooks/useAssignments';

/** Returns the property `propertyId` from the agent's assignments, or undefined until they load. */
export function useAssignedProperty(propertyId) {
  const { data: assignments = [] } = useAssignments();
  return findLatestAssignment(assignments, propertyId)?.property;
}
