export function isActiveAssignment(assignment) {
  return assignment.state !== 'ended';
}

/** Returns true when the assignment's property can receive visits and access codes. */
export function isVisitableAssignment(assignment) {
  return assignment.state === 'reserved' || assignment.state === 'marketing';
}
