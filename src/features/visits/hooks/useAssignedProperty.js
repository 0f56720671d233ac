import { useAssignments } from '../../assignments/hooks/useAssignments';

/** Returns the property `propertyId` from the agent's assignments, or undefined until they load. */
export function useAssignedProperty(propertyId) {
  const { data: assignments } = useAssignments();
  return assignments?.find((assignment) => assignment.propertyId === propertyId)?.property;
}
