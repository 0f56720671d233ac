import { countrySpecs } from 'ibantools';

import inputCases from '../../../../server/tests/support/input_cases.json';
import { compactIban, findIbanError, formatIban, getIbanLength, maskIban } from '../ibanRules';

test.each(inputCases.validIbans)('%j is accepted as %s', (text, expected) => {
  const iban = compactIban(text);

  expect(iban).toBe(expected);
  expect(findIbanError(iban)).toBeNull();
});

test.each(inputCases.invalidIbans)('%j is refused for its %s', (text, expectedError) => {
  expect(findIbanError(compactIban(text))).toBe(expectedError);
});

test('countries and lengths match the registry', () => {
  const countryCodes = Object.keys(countrySpecs).filter(getIbanLength);

  const lengths = Object.fromEntries(countryCodes.map((code) => [code, getIbanLength(code)]));

  expect(lengths).toEqual(inputCases.ibanLengths);
});

test.each([
  ['', ''],
  ['fi21', 'FI21'],
  ['FI21 ', 'FI21'],
  ['FI211', 'FI21 1'],
  ['IBAN: fi2112345600000785', 'FI21 1234 5600 0007 85'],
])('%j is grouped as %j', (text, expected) => {
  expect(formatIban(text)).toBe(expected);
});

test('a masked IBAN shows only its first and last four characters', () => {
  expect(maskIban('FI2112345600000785')).toBe('FI21\u00a0••••\u00a00785');
});
