import { subMinutes } from 'date-fns/subMinutes';

import { findLatestAssignment } from '../../assignments/assignmentRules';
import { getAccessWindowStart, isUpcoming } from '../../visits/visitRules';

// iOS keeps only the 64 pending notifications that fire soonest.
const MAX_SYSTEM_REMINDER_COUNT = 64;
// Bounds the work after each visit change. The surplus is for reminders that are already due.
const MAX_REMINDER_COUNT = 2 * MAX_SYSTEM_REMINDER_COUNT;

/**
 * @typedef {object} PlanEntry
 * @property {number} dueAt Milliseconds on the server's clock.
 * @property {'system' | 'app'} presenter
 * @property {boolean} isDelivered
 */

/** As on the server, a visit has one reminder for each start that it has had. */
export function getReminderId({ visitId, start }) {
  return `${visitId}.${new Date(start).getTime()}`;
}

/** Returns the reminders of the next upcoming visits, with the fields of the server's notification. */
export function buildReminders({ visits, assignments, preferences, now }) {
  if (!preferences.visitReminders) return [];

  return visits
    .filter((visit) => isUpcoming(visit, now))
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ id: visitId, start, propertyId, prospectName }) => ({
      id: getReminderId({ visitId, start }),
      kind: 'visit_reminder',
      visitId,
      start,
      addressLine: findLatestAssignment(assignments, propertyId)?.property.addressLine,
      prospectNames: [prospectName],
      dueAt: subMinutes(start, preferences.reminderLeadMinutes).getTime(),
      fallbackDueAt: getAccessWindowStart({ start }).getTime(),
    }));
}

function wasDeliveredBySystem(entry, now) {
  return entry?.presenter === 'system' && entry.dueAt <= now;
}

/** A reminder whose lead time had passed when the phone first saw it takes its fallback time. */
function getDueAt({ dueAt, fallbackDueAt }, previousEntry, now) {
  const usesFallback = dueAt <= now && (!previousEntry || previousEntry.dueAt === fallbackDueAt);
  return usesFallback ? fallbackDueAt : dueAt;
}

/**
 * Decides who presents each of `reminders`, which are ordered by `dueAt`. Returns the new `plan`
 * (`{ [id]: PlanEntry }`), the `systemReminders` to schedule and the `dueReminders` to show now.
 * A reminder that is first seen after both of its times is skipped: its visit was only just booked.
 */
export function planReminders({ reminders, previousPlan, isGranted, isForeground, now }) {
  const plan = {};
  const systemReminders = [];
  const dueReminders = [];

  for (const reminder of reminders) {
    const { id } = reminder;
    const previousEntry = previousPlan[id];
    const dueAt = getDueAt(reminder, previousEntry, now);

    if (previousEntry?.isDelivered || wasDeliveredBySystem(previousEntry, now)) {
      plan[id] = { ...previousEntry, isDelivered: true };
    } else if (dueAt > now) {
      const usesSystem = isGranted && systemReminders.length < MAX_SYSTEM_REMINDER_COUNT;
      if (usesSystem) systemReminders.push({ ...reminder, dueAt });
      plan[id] = { dueAt, presenter: usesSystem ? 'system' : 'app', isDelivered: false };
    } else if (previousEntry) {
      if (isForeground) dueReminders.push(reminder);
      plan[id] = { dueAt, presenter: 'app', isDelivered: isForeground };
    }
  }
  return { plan, systemReminders, dueReminders };
}
