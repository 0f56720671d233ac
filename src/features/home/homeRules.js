import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import partition from 'lodash/partition';

import { isVisitableAssignment } from '../assignments/assignmentRules';
import { sliceVisits } from '../visits/visitList';
import { isBooked, isUpcoming } from '../visits/visitRules';

const MORNING_START_HOUR = 5;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;

export function getDayPeriod(now) {
  const hour = now.getHours();
  if (hour < MORNING_START_HOUR || hour >= EVENING_START_HOUR) return 'evening';
  return hour < AFTERNOON_START_HOUR ? 'morning' : 'afternoon';
}

/** Returns the running visit, or else the next one on any day. `visits` is ordered by start. */
export function findNextVisit(visits, now) {
  return visits.find((visit) => isUpcoming(visit, now));
}

/** Splits today's visits. The next visit and failed writes are left out, as they have cards. */
export function groupTodayVisits(visits, now) {
  const nextVisit = findNextVisit(visits, now);
  const dayStart = startOfDay(now);
  const todayVisits = sliceVisits(visits, dayStart, addDays(dayStart, 1))
    .filter((visit) => visit.status !== 'cancelled')
    .filter((visit) => visit !== nextVisit && !visit.failedWrite);
  const [later, earlier] = partition(todayVisits, (visit) => isUpcoming(visit, now));
  return { later, earlier };
}

/** Cancelled visits are urgent, because their prospects will come unless the agent calls them. */
export function groupUnreadNotifications(notifications) {
  const unreadNotifications = notifications.filter(({ readAt }) => readAt === null);
  const [urgent, updates] = partition(unreadNotifications, { kind: 'visits_cancelled' });
  return { urgent, updates };
}

/**
 * Returns true until the partner has a visit or a lease. `visits` reaches back only to
 * `visitRangeStart`, so an older assignment may have had visits and also counts.
 */
export function isNewPartner({ assignments, visits, visitRangeStart }) {
  const hasHistory = assignments.some(
    ({ leaseStart, reservedAt }) => leaseStart !== null || new Date(reservedAt) < visitRangeStart,
  );
  return !hasHistory && !visits.some(isBooked);
}

/** Returns a new partner's steps. Booking a visit ends the list, so that step is never done. */
export function listFirstSteps(agent, assignments) {
  return [
    { name: 'payoutAccount', isDone: agent.hasPayoutAccount },
    { name: 'property', isDone: assignments.some(isVisitableAssignment) },
    { name: 'visit', isDone: false },
  ];
}
