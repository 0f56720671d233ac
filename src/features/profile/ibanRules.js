import { countrySpecs, friendlyFormatIBAN } from 'ibantools';

import { removeInvisibleCharacters } from '../../utils/text';

// ibantools differs from release 101 of the IBAN registry, which the server uses: it lacks the flag
// for four countries, and sets it for territories whose IBANs start with FI or FR.
const UNFLAGGED_COUNTRY_CODES = ['BI', 'DJ', 'FK', 'HN'];
const TERRITORY_CODES = ['AX', 'GF', 'GP', 'MF', 'MQ', 'NC', 'PF', 'PM', 'RE', 'TF', 'WF', 'YT'];

/** Returns the length of a country's IBANs, or null if `countryCode` is not in the registry. */
export function getIbanLength(countryCode) {
  const specification = countrySpecs[countryCode];
  const isInRegistry = specification?.IBANRegistry || UNFLAGGED_COUNTRY_CODES.includes(countryCode);
  return isInRegistry && !TERRITORY_CODES.includes(countryCode) ? specification.chars : null;
}

// ISO 7064 MOD 97-10. The validators of ibantools also apply national rules, which refuse
// IBANs that the registry allows.
function computeCheckDigits(iban) {
  const digits = `${iban.slice(4)}${iban.slice(0, 2)}00`.replace(/[A-Z]/g, (letter) =>
    parseInt(letter, 36),
  );
  const remainder = [...digits].reduce((carry, digit) => (carry * 10 + Number(digit)) % 97, 0);
  return String(98 - remainder).padStart(2, '0');
}

/** Removes the separators and the "IBAN" label from typed or pasted `text`. */
export function compactIban(text) {
  return removeInvisibleCharacters(text)
    .replace(/[\s.:\u2010-\u2015-]/g, '')
    .toUpperCase()
    .replace(/^IBAN/, '');
}

/** Returns 'country', 'characters', 'length' or 'checksum', or null for a valid compact `iban`. */
export function findIbanError(iban) {
  if (!/^[A-Z\d]+$/.test(iban)) return 'characters';
  const expectedLength = getIbanLength(iban.slice(0, 2));
  if (expectedLength === null) return 'country';
  if (iban.length !== expectedLength) return 'length';
  if (iban.slice(2, 4) !== computeCheckDigits(iban)) return 'checksum';
  return null;
}

/** Groups `text` in fours: "FI21 1234 5600 0007 85". */
export function formatIban(text) {
  return friendlyFormatIBAN(compactIban(text));
}

/** Hides the middle of a compact `iban`: "FI21 •••• 0785", with non-breaking spaces. */
export function maskIban(iban) {
  return [iban.slice(0, 4), '••••', iban.slice(-4)].join('\u00a0');
}
