import inputCases from '../../../server/tests/support/input_cases.json';
import { normalizePhone } from '../phone';

test.each(inputCases.validPhones)('%j is normalized to %s', (text, expected) => {
  expect(normalizePhone(text)).toBe(expected);
});

test.each(inputCases.invalidPhones)('%j is refused', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

test.each(['020 7946 0123', '0044 20 7946 0123'])(
  "%j is completed from the phone's region",
  (text) => {
    expect(normalizePhone(text)).toBe('+442079460123');
  },
);
