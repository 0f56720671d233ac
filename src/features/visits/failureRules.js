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

/** Returns the name of the action that fixes a failed creation or edit, or null if none can. */
export function getFixName(visit) {
  const { error, fields } = visit.failedWrite;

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
    case 'invalid_transition':
      return visit.status === 'scheduled' ? 'applyAgain' : null;
    default:
      return 'applyAgain';
  }
}
