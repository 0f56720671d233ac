import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { getDeviceLocale } from './locale';
import { removeInvisibleCharacters } from './text';

/** Returns `text` in E.164, or null if invalid. A national number takes the phone's region. */
export function normalizePhone(text) {
  const phoneNumber = parsePhoneNumberFromString(
    removeInvisibleCharacters(text),
    getDeviceLocale().regionCode ?? undefined,
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 number for display: "+358 40 1234567". */
export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
