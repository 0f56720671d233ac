import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { isSameDay } from 'date-fns/isSameDay';

import i18n from '../../config/i18n';
import { formatTimeRange } from '../../utils/dateFormat';

/** Splits a code into two groups: "004817" becomes "004 817". */
export function groupDigits(digits) {
  const splitIndex = Math.floor(digits.length / 2);
  return `${digits.slice(0, splitIndex)} ${digits.slice(splitIndex)}`;
}

/** Formats the time from `now` to `end` as "54:32" or "1:04:09". */
export function formatCountdown(end, now) {
  const totalSeconds = Math.max(0, differenceInSeconds(end, now, { roundingMethod: 'ceil' }));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

export function formatValidity({ validFrom, validTo }) {
  const key = isSameDay(validFrom, validTo) ? 'accessCodes.validToday' : 'accessCodes.valid';
  return i18n.t(key, { timeRange: formatTimeRange(validFrom, validTo) });
}
