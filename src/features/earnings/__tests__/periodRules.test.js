import {
  getEarliestPeriod,
  isSummaryOutdated,
  listStatementYears,
  shiftPeriod,
} from '../periodRules';

test.each([
  ['2027-01', -1, '2026-12'],
  ['2027-12', 1, '2028-01'],
  ['2027-03', 1, '2027-04'],
])('%s shifted by %i months is %s', (period, monthCount, expectedPeriod) => {
  expect(shiftPeriod(period, monthCount)).toBe(expectedPeriod);
});

test.each([
  ['the first line when it precedes the chart', '2025-02', '2025-02'],
  ["the chart's first month when the first line is later", '2027-05', '2026-07'],
])('the earliest period is %s', (description, firstPeriod, expectedPeriod) => {
  const summary = { firstPeriod, currencies: [{ months: [{ period: '2026-07' }] }] };

  expect(getEarliestPeriod(summary)).toBe(expectedPeriod);
});

test('the earliest period is the first line when there is no chart', () => {
  expect(getEarliestPeriod({ firstPeriod: '2025-02', currencies: [] })).toBe('2025-02');
});

test('statement years run from the current year back to the first line', () => {
  const summary = { firstPeriod: '2025-12', currentPeriod: '2027-01' };

  expect(listStatementYears(summary)).toEqual([2027, 2026, 2025]);
});

test.each([
  ['2027-05-31T23:59:00', false],
  ['2027-06-30T23:59:00', false],
  ['2027-07-01T00:00:00', true],
])('at %s a summary of June is outdated: %s', (localTime, expectedResult) => {
  expect(isSummaryOutdated({ currentPeriod: '2027-06' }, new Date(localTime))).toBe(expectedResult);
});
