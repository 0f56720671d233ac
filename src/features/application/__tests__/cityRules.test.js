import { isSameCity, suggestCities } from '../cityRules';

const SERVED_CITIES = ['Helsinki', 'Jyväskylä'];

test('cities match without regard to case, accents or surrounding spaces', () => {
  expect(isSameCity(' JYVASKYLA ', 'Jyväskylä')).toBe(true);
});

test.each([
  ['', SERVED_CITIES],
  ['jyvas', ['Jyväskylä']],
  ['Oulu', []],
])('the suggestions for %j are %j', (text, expected) => {
  expect(suggestCities(SERVED_CITIES, text)).toEqual(expected);
});
