// The server sends a month's totals twice: in the summary, for the chart, and with the month's lines.
import isEqual from 'lodash/isEqual';

/** Returns the non-zero `{ currency, amount }` of `period`, or undefined outside the chart. */
export function findChartTotals({ currencies }, period) {
  const totals = currencies.flatMap(({ currency, months }) =>
    months.filter((month) => month.period === period).map(({ amount }) => ({ currency, amount })),
  );
  return totals.length > 0 ? totals.filter(({ amount }) => amount > 0) : undefined;
}

function getAmountByCurrency(totals) {
  return Object.fromEntries(totals.map(({ currency, amount }) => [currency, amount]));
}

/** Returns true when a newer summary has other totals for `period` than its cached lines. */
export function isMonthOutdated({ summaryQuery, monthQuery, period }) {
  const chartTotals = findChartTotals(summaryQuery.data, period);
  if (!chartTotals || !monthQuery.data) return false;

  return (
    monthQuery.dataUpdatedAt < summaryQuery.dataUpdatedAt &&
    !isEqual(getAmountByCurrency(chartTotals), getAmountByCurrency(monthQuery.data.totals))
  );
}

/** Returns true when the projection includes lines that fall due later in the current month. */
export function hasUpcomingLines({ currencies }) {
  return currencies.some(({ months, projected }) => projected > months.at(-1).amount);
}
