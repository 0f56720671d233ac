import { buildAgendaItems, findFirstUpcomingDayIndex, groupVisitsByDay } from '../agendaRules';
import { buildVisit, getLocalTime } from './builders';

const WEEK_START = getLocalTime('00:00', '2027-06-14');

test.each([
  ['2027-06-14T22:30:00Z', 15],
  ['2027-06-14T21:45:00Z', 14],
])('a 30-minute visit at %s is listed under %i June only', (start, expectedDay) => {
  const days = groupVisitsByDay(WEEK_START, [buildVisit({ start })]);

  expect(days.filter((day) => day.visits.length > 0).map((day) => day.date.getDate())).toEqual([
    expectedDay,
  ]);
});

test.each([
  ['2027-06-13', null],
  ['2027-06-14', null],
  ['2027-06-15', 2],
  ['2027-06-16', 2],
  ['2027-06-17', null],
])('on %s, a week with visits on 14 and 16 June opens at index %s', (today, expectedIndex) => {
  const visits = [buildVisit({ day: '2027-06-14' }), buildVisit({ day: '2027-06-16' })];
  const items = buildAgendaItems(groupVisitsByDay(WEEK_START, visits));

  expect(findFirstUpcomingDayIndex(items, getLocalTime('18:00', today))).toBe(expectedIndex);
});
