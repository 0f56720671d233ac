// Every message is a translation key.
import { isEqual } from 'date-fns/isEqual';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import Joi from 'joi';

import { nameSchema, phoneSchema } from '../../utils/validation';
import { findOverlappingVisit } from './scheduleRules';
import { getTypedVisit, joinStart } from './visitFormRules';
import { isBooked, isDeletedOnServer, MAX_DURATION_MIN, MIN_DURATION_MIN } from './visitRules';

const MAX_NOTES_LENGTH = 2000;
const MAX_QUEUE_AGE_DAYS = 7;

const durationSchema = Joi.number()
  .integer()
  .min(MIN_DURATION_MIN)
  .max(MAX_DURATION_MIN)
  .messages({ '*': 'visits.validation.durationInvalid' });

const notesSchema = Joi.string()
  .trim()
  .max(MAX_NOTES_LENGTH)
  .empty('')
  .default(null)
  .messages({ '*': 'visits.validation.notesTooLong' });

/** Returns the starts of the edited `visit` that stay valid after they have passed. */
function getAcceptedStarts(visit) {
  const isStartRefused = visit.failedWrite?.error.code === 'start_in_past';
  return [isBooked(visit) && visit.start, !isStartRefused && getTypedVisit(visit).start].filter(
    Boolean,
  );
}

function getPastStartError(start, { visit, now }) {
  if (start > now) return null;
  if (!visit || isDeletedOnServer(visit)) return 'visits.validation.startInPast';
  if (getAcceptedStarts(visit).some((accepted) => isEqual(accepted, start))) return null;
  if (visit.status === 'scheduled') return 'visits.validation.startInPast';

  // The visit was held before its write failed. The server judges the correction at queuedAt.
  const earliestStart = max([visit.failedWrite.queuedAt, subDays(now, MAX_QUEUE_AGE_DAYS)]);
  return start > earliestStart ? null : 'visits.validation.startBeforeBooking';
}

/**
 * Checks the time in the form's `values`. `context` holds `visitId`, the edited `visit` (null for a
 * new one), the agent's `visits` and `now`. Returns `{ slot, errorKey, overlappingVisit }`.
 */
export function checkSlot(values, context) {
  const start = joinStart(values, context.visit && getTypedVisit(context.visit).start);
  if (!start) return { errorKey: 'visits.validation.timeSkipped' };

  const pastStartError = getPastStartError(start, context);
  if (pastStartError) return { errorKey: pastStartError };

  const duration = durationSchema.validate(values.durationMin);
  const durationMin = duration.error ? MIN_DURATION_MIN : duration.value;
  const slot = { id: context.visitId, propertyId: values.propertyId, start, durationMin };
  const overlappingVisit = findOverlappingVisit(context.visits, slot);
  return { slot, overlappingVisit, errorKey: overlappingVisit && 'visits.validation.overlap' };
}

function validateTime(time, helpers) {
  const [values] = helpers.state.ancestors;
  const { errorKey } = checkSlot(values, helpers.prefs.context);
  return errorKey ? helpers.message(errorKey) : time;
}

/** Takes the `context` of checkSlot, with the eligible `propertyIds`. */
export const visitSchema = Joi.object({
  propertyId: Joi.valid(Joi.in('$propertyIds')).messages({
    '*': 'visits.validation.propertyRequired',
  }),
  day: Joi.string(),
  time: Joi.string().custom(validateTime),
  durationMin: durationSchema,
  prospectName: nameSchema,
  prospectPhone: phoneSchema,
  notes: notesSchema,
});

export const visitNotesSchema = Joi.object({ notes: notesSchema });
