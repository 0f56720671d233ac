import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { isVisitableAssignment } from '../assignments/assignmentRules';
import { isUpcoming } from '../visits/visitRules';

// In display order. A negated time sorts the latest first.
const GROUPS = [
  { name: 'reserved', getSortKey: (entry) => -Date.parse(entry.assignment.reservedAt) },
  { name: 'marketing', getSortKey: (entry) => -Date.parse(entry.assignment.reservedAt) },
  { name: 'visiting', getSortKey: (entry) => Date.parse(entry.upcomingVisits[0].start) },
  { name: 'leased', getSortKey: (entry) => Date.parse(entry.assignment.leaseEnd) },
  { name: 'ended', getSortKey: (entry) => -Date.parse(entry.assignment.endedAt) },
];

export function getGroupName({ assignment, upcomingVisits }) {
  const isVisiting = isVisitableAssignment(assignment) && upcomingVisits.length > 0;
  return isVisiting ? 'visiting' : assignment.state;
}

/**
 * Returns the non-empty groups of My Properties as `{ name, entries }`, where an entry is
 * `{ assignment, upcomingVisits }`. `visits` is ordered by start.
 */
export function groupAssignments(assignments, visits, now) {
  const upcomingVisits = visits.filter((visit) => isUpcoming(visit, now));
  const visitsByPropertyId = groupBy(upcomingVisits, 'propertyId');
  const entries = assignments.map((assignment) => ({
    assignment,
    upcomingVisits: visitsByPropertyId[assignment.propertyId] ?? [],
  }));
  const entriesByGroupName = groupBy(entries, getGroupName);

  return GROUPS.filter(({ name }) => name in entriesByGroupName).map(({ name, getSortKey }) => ({
    name,
    entries: sortBy(entriesByGroupName[name], getSortKey),
  }));
}
