// A period is a month as "YYYY-MM", so string order is chronological order.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import min from 'lodash/min';
import rangeRight from 'lodash/rangeRight';

function getPeriod(date) {
  return lightFormat(date, 'yyyy-MM');
}

export function getPeriodYear(period) {
  return parseISO(period).getFullYear();
}

export function shiftPeriod(period, monthCount) {
  return getPeriod(addMonths(parseISO(period), monthCount));
}

/** Returns false while `summary` is undefined, and for a partner without payout lines. */
export function hasEarnings(summary) {
  return Boolean(summary?.firstPeriod);
}

/** Returns the earliest period that can be selected: the first with a line or with a chart bar. */
export function getEarliestPeriod({ firstPeriod, currencies }) {
  return min([firstPeriod, currencies[0]?.months[0].period]);
}

/** Returns the years from the current period back to the first line. */
export function listStatementYears({ firstPeriod, currentPeriod }) {
  return rangeRight(getPeriodYear(firstPeriod), getPeriodYear(currentPeriod) + 1);
}

/** Returns true when the month that `summary` projects has ended. */
export function isSummaryOutdated(summary, now) {
  return summary.currentPeriod < getPeriod(now);
}
