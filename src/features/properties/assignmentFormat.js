import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import i18n from '../../config/i18n';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { formatPrice } from '../../utils/numberFormat';
import { hasStarted } from '../visits/visitRules';

function describeNextVisit(visit, now) {
  const { start } = visit;
  const time = formatTime(start);
  const dayOffset = differenceInCalendarDays(start, now);

  if (hasStarted(visit, now)) return i18n.t('assignments.row.visitInProgress');
  if (dayOffset === 0) return i18n.t('assignments.row.nextVisitToday', { time });
  if (dayOffset === 1) return i18n.t('assignments.row.nextVisitTomorrow', { time });
  return i18n.t('assignments.row.nextVisitOn', {
    date: formatDate(start, 'weekdayShortDate'),
    time,
  });
}

/** Returns the fact that matters most about an entry of the group `groupName`. */
export function describeAssignment(groupName, { assignment, upcomingVisits }, now) {
  const rent = formatPrice(assignment.monthlyRent ?? assignment.property.rent, assignment.currency);

  switch (groupName) {
    case 'visiting':
      return `${rent} · ${describeNextVisit(upcomingVisits[0], now)}`;
    case 'leased':
      return i18n.t('assignments.row.leased', {
        rent,
        date: formatDate(assignment.leaseEnd, 'fullDate'),
      });
    case 'ended':
      return assignment.leaseEnd
        ? i18n.t('assignments.row.leaseEnded', {
            date: formatDate(assignment.leaseEnd, 'fullDate'),
          })
        : i18n.t('assignments.row.withdrawn', { date: formatDate(assignment.endedAt, 'fullDate') });
    default:
      return i18n.t(`assignments.row.${groupName}`, { rent });
  }
}
