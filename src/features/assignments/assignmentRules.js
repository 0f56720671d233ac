export function isActiveAssignment(assignment) {
  return assignment.state !== 'ended';
}

/** Returns true when the assignment's property can receive visits and access codes. */
export function isVisitableAssignment(assignment) {
  return assignment.state === 'reserved' || assignment.state === 'marketing';
}

/** An agent can hold one property several times over the years. `assignments` is newest first. */
export function findLatestAssignment(assignments, propertyId) {
  return assignments.find((assignment) => assignment.propertyId === propertyId);
}
