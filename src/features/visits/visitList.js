// Operations on a list of visits ordered by start. They use binary search and never sort.
import sortedIndexBy from 'lodash/sortedIndexBy';

function findStartIndex(visits, start) {
  return sortedIndexBy(visits, { start }, (visit) => new Date(visit.start).getTime());
}

/** Returns the visits that start from `startFrom` (inclusive) to `startBefore` (exclusive). */
export function sliceVisits(visits, startFrom, startBefore) {
  return visits.slice(findStartIndex(visits, startFrom), findStartIndex(visits, startBefore));
}

/** Returns `visits` with `visit` in place of `visitId`, or without it when there is no `visit`. */
export function replaceVisit(visits, visitId, visit) {
  const newVisits = visits.filter(({ id }) => id !== visitId);
  if (visit) newVisits.splice(findStartIndex(newVisits, visit.start), 0, visit);
  return newVisits;
}
