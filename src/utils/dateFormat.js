import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import memoize from 'lodash/memoize';

import i18n from '../config/i18n';
import { getDeviceLocale, uses24HourClock } from './locale';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  weekdayShortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayLongDate: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonth: { day: 'numeric', month: 'long' },
  fullDate: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthInitial: { month: 'narrow' },
  monthYear: { month: 'long', year: 'numeric' },
  shortMonthYear: { month: 'short', year: 'numeric' },
};

const TIME_24_HOUR = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const TIME_12_HOUR = { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

const RELATIVE_DAY_KEYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

function createFormatter(styleName) {
  const styles = { ...DATE_STYLES, time: uses24HourClock() ? TIME_24_HOUR : TIME_12_HOUR };
  return new Intl.DateTimeFormat(getDeviceLocale().languageTag, styles[styleName]);
}

// A formatter is slow to create and keeps its time zone, so the UTC offset is part of the cache key.
const getFormatter = memoize(
  createFormatter,
  (styleName) => `${styleName} ${new Date().getTimezoneOffset()}`,
);

// parseISO reads "2027-03-15" and "2027-03" as local midnight; new Date() would read them as UTC.
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : value;
}

/** Formats a Date or an ISO 8601 string in the phone's locale and time zone. */
export function formatDate(value, styleName) {
  return getFormatter(styleName).format(toDate(value));
}

export function formatTime(value) {
  return formatDate(value, 'time');
}

export function formatTimeRange(start, end) {
  return `${formatTime(start)} – ${formatTime(end)}`;
}

/** Returns "Yesterday", "Today" or "Tomorrow", and otherwise the date in `styleName`. */
export function formatRelativeDay(value, now, styleName = 'weekdayShortDate') {
  const key = RELATIVE_DAY_KEYS[differenceInCalendarDays(toDate(value), now)];
  return key ? i18n.t(key) : formatDate(value, styleName);
}
