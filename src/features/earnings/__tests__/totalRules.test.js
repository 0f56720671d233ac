import { findChartTotals, hasUpcomingLines, isMonthOutdated } from '../totalRules';

const PERIOD = '2027-06';
const SUMMARY = {
  currencies: [
    { currency: 'EUR', months: [{ period: PERIOD, amount: 275 }] },
    { currency: 'GBP', months: [{ period: PERIOD, amount: 0 }] },
  ],
};

test('the chart totals omit a currency without lines in that month', () => {
  expect(findChartTotals(SUMMARY, PERIOD)).toEqual([{ currency: 'EUR', amount: 275 }]);
});

test('the totals of a month outside the chart are unknown, not zero', () => {
  expect(findChartTotals(SUMMARY, '2025-01')).toBeUndefined();
});

test.each([
  ['older than the summary with another total', true, 1000, 250],
  ['older than the summary with the same total', false, 1000, 275],
  ['newer than the summary with another total', false, 3000, 300],
])('a month %s is outdated: %s', (description, expectedResult, dataUpdatedAt, amount) => {
  const summaryQuery = { data: SUMMARY, dataUpdatedAt: 2000 };
  const monthQuery = { data: { totals: [{ currency: 'EUR', amount }] }, dataUpdatedAt };

  expect(isMonthOutdated({ summaryQuery, monthQuery, period: PERIOD })).toBe(expectedResult);
});

test.each([
  [275, false],
  [300, true],
])('a projection of %d over a total of 275 has upcoming lines: %s', (projected, expectedResult) => {
  const summary = { currencies: [{ ...SUMMARY.currencies[0], projected }] };

  expect(hasUpcomingLines(summary)).toBe(expectedResult);
});
