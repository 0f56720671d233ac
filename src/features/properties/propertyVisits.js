import orderBy from 'lodash/orderBy';

import { isUpcoming } from '../visits/visitRules';

/** Returns the property's scheduled visits that have not ended, in the order of `visits`. */
export function getUpcomingVisits(visits, propertyId, now) {
  return visits.filter((visit) => visit.propertyId === propertyId && isUpcoming(visit, now));
}

/** Returns the property's visits that are not upcoming, latest first. */
export function getVisitHistory(visits, propertyId, now) {
  const historyVisits = visits.filter(
    (visit) => visit.propertyId === propertyId && !isUpcoming(visit, now),
  );
  return orderBy(historyVisits, (visit) => Date.parse(visit.start), 'desc');
}
