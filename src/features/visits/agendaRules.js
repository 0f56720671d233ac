import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import times from 'lodash/times';

/** Returns the seven days from `weekStart`, each `{ date, visits }` with the visits that start on it. */
export function groupVisitsByDay(weekStart, weekVisits) {
  return times(daysInWeek, (dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    return { date, visits: weekVisits.filter((visit) => isSameDay(visit.start, date)) };
  });
}

/** Flattens `days` to list items: a heading for each day that has visits, then those visits. */
export function buildAgendaItems(days) {
  return days
    .filter((day) => day.visits.length > 0)
    .flatMap((day) => [
      { type: 'heading', key: day.date.toISOString(), day },
      ...day.visits.map((visit) => ({
        type: visit.failedWrite ? 'failedVisit' : 'visit',
        key: visit.id,
        visit,
      })),
    ]);
}

/** Returns the index of the first heading from today onward if past days precede it, or null. */
export function findFirstUpcomingDayIndex(items, now) {
  const index = items.findIndex(
    ({ type, day }) => type === 'heading' && day.date >= startOfDay(now),
  );
  return index > 0 ? index : null;
}
