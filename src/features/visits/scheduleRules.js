// Rules between a slot, `{ id, start, durationMin, propertyId }`, and the agent's other visits.
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { sliceVisits } from './visitList';
import { getVisitEnd, isDone, isScheduled, MAX_DURATION_MIN } from './visitRules';

const KM_PER_DEGREE = 111.2;
// 20 km/h along the straight line, which allows for city streets and traffic.
const TRAVEL_MINUTES_PER_KM = 3;

export function blocksTime(visit) {
  return isScheduled(visit) || isDone(visit);
}

function getOtherBlockingVisits(visits, slot, startFrom, startBefore) {
  return sliceVisits(visits, startFrom, startBefore).filter(
    (visit) => visit.id !== slot.id && blocksTime(visit),
  );
}

/** Returns the first visit that overlaps `slot`. Touching ends do not overlap. */
export function findOverlappingVisit(visits, slot) {
  const earliestStart = subMinutes(slot.start, MAX_DURATION_MIN);
  return getOtherBlockingVisits(visits, slot, earliestStart, getVisitEnd(slot)).find(
    (visit) => getVisitEnd(visit) > new Date(slot.start),
  );
}

/** Returns the first time from `slot.start` at which the whole slot is free. */
export function findNextFreeStart(visits, slot) {
  const overlappingVisit = findOverlappingVisit(visits, slot);
  if (!overlappingVisit) return new Date(slot.start);

  // The API accepts a start with seconds, and the time picker has none.
  const endMinute = Math.ceil(getVisitEnd(overlappingVisit) / millisecondsInMinute);
  return findNextFreeStart(visits, { ...slot, start: new Date(endMinute * millisecondsInMinute) });
}

// The equirectangular approximation, which is accurate at the scale of a city.
function getDistanceKm(origin, destination) {
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  const degrees = Math.hypot(
    destination.lat - origin.lat,
    (destination.lng - origin.lng) * longitudeScale,
  );
  return degrees * KM_PER_DEGREE;
}

function findNeighbors(visits, slot) {
  const { start } = slot;
  const end = getVisitEnd(slot);
  const previousVisit = getOtherBlockingVisits(visits, slot, subDays(start, 1), start).at(-1);
  const nextVisit = getOtherBlockingVisits(visits, slot, end, addDays(end, 1)).at(0);

  return [
    previousVisit && {
      position: 'previous',
      visit: previousVisit,
      gapMinutes: differenceInMinutes(start, getVisitEnd(previousVisit)),
    },
    nextVisit && {
      position: 'next',
      visit: nextVisit,
      gapMinutes: differenceInMinutes(nextVisit.start, end),
    },
  ].filter(Boolean);
}

/** Returns the visits before and after `slot` that are too far away for the gap between them. */
export function findTravelWarnings(visits, slot, propertiesById) {
  return findNeighbors(visits, slot).flatMap((neighbor) => {
    const origin = propertiesById[slot.propertyId];
    const property = propertiesById[neighbor.visit.propertyId];
    if (!origin || !property) return [];

    const distanceKm = getDistanceKm(origin, property);
    const travelMinutes = Math.round(distanceKm * TRAVEL_MINUTES_PER_KM);
    return travelMinutes > neighbor.gapMinutes
      ? [{ ...neighbor, property, distanceKm, travelMinutes }]
      : [];
  });
}
