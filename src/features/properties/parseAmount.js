import { removeInvisibleCharacters } from '../../utils/text';

const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_SEPARATOR_PATTERN = /[\u066b\u066c]/g;
const CURRENCY_SYMBOL_PATTERN = /^\p{Sc}|\p{Sc}$/gu;
const FRACTION_PATTERN = /[.,](\d{0,2})$/;
const UNGROUPED_INTEGER_PATTERN = /^\d+$/;
// Inner groups of two digits are the Indian convention: "1,20,000".
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., '’])(\d{2,3}\1)*\d{3}$/;

function normalizeAmountText(text) {
  return (
    removeInvisibleCharacters(text)
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT_PATTERN, (digit) => digit.charCodeAt(0) % 16)
      .replace(ARABIC_SEPARATOR_PATTERN, '.')
      .trim()
      .replace(CURRENCY_SYMBOL_PATTERN, '')
      .trim()
  );
}

/**
 * Returns the amount that `text` states, or null. The locale is not needed: an amount has at most
 * two decimals, so a separator before three digits always groups thousands.
 */
export function parseAmount(text) {
  const [integerText, fractionDigits = ''] = normalizeAmountText(text).split(FRACTION_PATTERN);
  const isValid =
    UNGROUPED_INTEGER_PATTERN.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText);

  return isValid ? Number(`${integerText.replace(/\D/g, '')}.${fractionDigits}`) : null;
}
