// Conversions between a visit and the values of Visit Form.
import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import isMatch from 'lodash/isMatch';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { formatPhone } from '../../utils/phone';
import { isVisitableAssignment } from '../assignments/assignmentRules';
import { hasFailedFormWrite } from './failureRules';
import { findNextFreeStart } from './scheduleRules';
import { isBooked, isDeletedOnServer } from './visitRules';

const DEFAULT_DURATION_MIN = 30;
const DEFAULT_START_HOUR = 10;
const START_STEP_MINUTES = 15;
// The default start must still be in the future when the agent has filled in the form.
const MIN_DEFAULT_LEAD_MINUTES = 5;

/** The form holds the local day and time apart, so a time that a clock change skips is detectable. */
export function splitStart(start) {
  return { day: lightFormat(start, 'yyyy-MM-dd'), time: lightFormat(start, 'HH:mm') };
}

/**
 * Returns the instant of the local `day` and `time`, or null when a clock change skips that time.
 * An untouched `initialStart` is returned as it is, with its seconds and its UTC offset.
 */
export function joinStart({ day, time }, initialStart) {
  const candidates = [initialStart, parseISO(`${day}T${time}`)].filter(Boolean);
  const start = candidates.find((candidate) => isMatch(splitStart(candidate), { day, time }));
  return start ? new Date(start) : null;
}

/** Returns `visit` with every value the agent typed, also those that the server refused. */
export function getTypedVisit(visit) {
  return { ...visit, ...visit.queuedFields };
}

/** Returns true when only the notes can change. A status that waits in the queue is not final. */
export function isNotesOnly(visit) {
  const isStatusWaiting = hasFailedFormWrite(visit) && 'status' in visit.queuedFields;
  return visit.status !== 'scheduled' && !isStatusWaiting && !isDeletedOnServer(visit);
}

/** Returns the properties that take new visits, and the one that a booked `visit` already has. */
export function getEligibleProperties(assignments, visit) {
  const currentPropertyId = visit && isBooked(visit) ? visit.propertyId : null;
  const properties = assignments
    .filter((item) => isVisitableAssignment(item) || item.propertyId === currentPropertyId)
    .map((assignment) => assignment.property);
  return sortBy(uniqBy(properties, 'id'), 'addressLine');
}

/** Returns a new visit in the first free slot of `date`, or from `now` unless that is a later day. */
export function buildDraftVisit({ date, propertyId, prospectName, prospectPhone }, visits, now) {
  const preferredStart =
    date && new Date(date) > endOfDay(now)
      ? setHours(startOfDay(date), DEFAULT_START_HOUR)
      : roundToNearestMinutes(addMinutes(now, MIN_DEFAULT_LEAD_MINUTES), {
          nearestTo: START_STEP_MINUTES,
          roundingMethod: 'ceil',
        });
  const durationMin = DEFAULT_DURATION_MIN;
  const start = findNextFreeStart(visits, { start: preferredStart, durationMin });
  return { propertyId, start, durationMin, prospectName, prospectPhone };
}

export function toFormValues(visit, properties) {
  const property = properties.find(({ id }) => id === visit.propertyId);
  const onlyProperty = !visit.propertyId && properties.length === 1 ? properties[0] : null;

  return {
    propertyId: (property ?? onlyProperty)?.id ?? '',
    ...splitStart(visit.start),
    durationMin: String(visit.durationMin),
    prospectName: visit.prospectName ?? '',
    prospectPhone: formatPhone(visit.prospectPhone ?? ''),
    notes: visit.notes ?? '',
  };
}

/** Converts the values that visitSchema accepted to the fields of the API. */
export function toVisitFields({ day, time, ...fields }, initialStart) {
  return { ...fields, start: joinStart({ day, time }, initialStart).toISOString() };
}
