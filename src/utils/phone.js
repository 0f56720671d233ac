import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { getDeviceLocale } from './locale';
import { removeInvisibleCharacters } from './text';

const SEPARATOR_PATTERN = /[\s()./\u2010-\u2015\u2212-]/g;
// The ranges are the Arabic-Indic digits, which libphonenumber-js converts.
const COMPACT_PHONE_PATTERN = /^\+?[\d\u0660-\u0669\u06f0-\u06f9]+$/;

/** Returns `text` in E.164, or null if invalid. A national number takes the phone's region. */
export function normalizePhone(text) {
  const compactText = removeInvisibleCharacters(text)
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^tel:?/i, '');
  // The parser would drop an extension or a mistyped last character, and return another number.
  if (!COMPACT_PHONE_PATTERN.test(compactText)) return null;

  const phoneNumber = parsePhoneNumberFromString(
    compactText,
    getDeviceLocale().regionCode ?? undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: "+358 40 1234567". */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
