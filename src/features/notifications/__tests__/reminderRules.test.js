import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';

import { buildReminders, planReminders } from '../reminders/reminderRules';

const NOW = 1000;
const DUE_REMINDER = { id: 'reminder', dueAt: NOW, fallbackDueAt: NOW + 900 };
const APP_PLAN = { reminder: { dueAt: NOW, presenter: 'app', isDelivered: false } };
const SYSTEM_PLAN = { reminder: { dueAt: NOW, presenter: 'system', isDelivered: false } };

function createPlan(options) {
  return planReminders({
    reminders: [DUE_REMINDER],
    previousPlan: {},
    isGranted: true,
    isForeground: true,
    now: NOW,
    ...options,
  });
}

test('only the 64 soonest reminders go to the system', () => {
  const reminders = times(70, (index) => ({ id: String(index), dueAt: NOW + 1 + index }));

  expect(createPlan({ reminders }).systemReminders).toEqual(reminders.slice(0, 64));
});

test('a reminder that the system delivered is not shown in the app', () => {
  expect(createPlan({ previousPlan: SYSTEM_PLAN }).dueReminders).toEqual([]);
});

test('a shorter lead time does not repeat a delivered reminder', () => {
  const reminders = [{ ...DUE_REMINDER, dueAt: NOW + 500 }];

  expect(createPlan({ reminders, previousPlan: SYSTEM_PLAN }).systemReminders).toEqual([]);
});

test('a reminder shown in the app is not shown again', () => {
  const { plan } = createPlan({ previousPlan: APP_PLAN });

  expect(createPlan({ previousPlan: plan }).dueReminders).toEqual([]);
});

test('a reminder for the app waits for the foreground', () => {
  const { plan } = createPlan({ previousPlan: APP_PLAN, isForeground: false });

  expect(createPlan({ previousPlan: plan }).dueReminders).toEqual([DUE_REMINDER]);
});

test('a reminder first seen inside its lead time shows in the app at its fallback time', () => {
  const { plan } = createPlan({ isGranted: false });

  const { dueReminders } = createPlan({ previousPlan: plan, now: DUE_REMINDER.fallbackDueAt });

  expect(dueReminders).toEqual([DUE_REMINDER]);
});

test('planning again keeps the fallback time', () => {
  const { plan } = createPlan();

  expect(createPlan({ previousPlan: plan }).plan.reminder.dueAt).toBe(DUE_REMINDER.fallbackDueAt);
});

test('a reminder first seen at its fallback time is skipped', () => {
  expect(createPlan({ now: DUE_REMINDER.fallbackDueAt }).plan).toEqual({});
});

test('a long agenda has reminders only for its 128 next visits', () => {
  const now = new Date('2027-03-01T09:00:00Z');
  const visits = times(400, (index) => ({
    id: index,
    start: addHours(now, index - 200),
    durationMin: 30,
    status: 'scheduled',
  }));
  const preferences = { visitReminders: true, reminderLeadMinutes: 30 };

  const reminders = buildReminders({ visits, assignments: [], preferences, now });

  expect(reminders.map(({ visitId }) => visitId)).toEqual(times(128, (index) => 200 + index));
});
