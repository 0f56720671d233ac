import i18n from '../config/i18n';

/** Returns the user's text for an ApiError's `code`, or a general message for any other error. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error.code}`, 'errors.unknown']);
}
