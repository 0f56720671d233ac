import { getChangedFields, getExtensionMinutes, isInCodeGracePeriod } from '../visitRules';
import { buildVisit, getLocalTime } from './builders';

test.each([
  ['scheduled', '10:29', false],
  ['scheduled', '10:30', true],
  ['scheduled', '10:45', false],
  ['done', '10:44', true],
  ['done', '10:45', false],
  ['cancelled', '10:00', false],
])('a %s visit at 10:00 is in the code grace period at %s: %s', (status, time, expected) => {
  expect(isInCodeGracePeriod(buildVisit({ status }), getLocalTime(time))).toBe(expected);
});

test.each([
  [30, 15],
  [110, 10],
  [120, 0],
])('a visit of %i minutes extends by %i', (durationMin, expectedMinutes) => {
  expect(getExtensionMinutes(buildVisit({ durationMin }))).toBe(expectedMinutes);
});

test('two spellings of one start are no change', () => {
  const visit = buildVisit({ start: '2027-06-15T08:00:00Z' });

  expect(getChangedFields(visit, { start: '2027-06-15T08:00:00.000Z' })).toEqual({});
});
