const FORM_FIELD_NAMES = [
  'propertyId',
  'start',
  'durationMin',
  'prospectName',
  'prospectPhone',
  'notes',
];

/** Returns true when the visit's failed write holds data that Visit Form can correct. */
export function hasFailedFormWrite({ failedWrite }) {
  return Boolean(failedWrite) && FORM_FIELD_NAMES.some((name) => name in failedWrite.fields);
}

/** Returns the name of the action that fixes the visit's failed write, or null if none can. */
export function getFixName(visit) {
  const { error, fields } = visit.failedWrite;
  const isStillScheduled = visit.status === 'scheduled';

  switch (error.code) {
    case 'visit_overlap':
    case 'start_in_past':
      return 'changeTime';
    case 'property_not_visitable':
      return 'changeProperty';
    case 'not_found':
      return 'bookAgain';
    case 'version_conflict':
      return 'applyAgain';
    case 'validation_failed':
      return hasFailedFormWrite(visit) ? 'edit' : null;
    case 'visit_not_scheduled':
      return fields.notes ? 'keepNotes' : null;
    case 'visit_started':
      return isStillScheduled ? 'cancelInstead' : null;
    case 'invalid_transition':
      return isStillScheduled ? 'applyAgain' : null;
    default:
      return 'applyAgain';
  }
}
