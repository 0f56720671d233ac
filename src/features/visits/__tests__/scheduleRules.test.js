import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';

import { groupVisitsByDay } from '../agendaRules';
import { findNextFreeStart, findOverlappingVisit, findTravelWarnings } from '../scheduleRules';
import { getChangedFields, getExtensionMinutes, isInCodeGracePeriod } from '../visitRules';
import { buildVisit, buildWrite, getLocalTime } from './builders';

describe('overlap', () => {
  test.each([
    ['00:00', true],
    ['00:15', false],
  ])('a visit at 23:45 for 30 minutes overlaps one at %s the next day: %s', (time, expected) => {
    const visits = [buildVisit({ day: '2027-06-14', time: '23:45' })];

    expect(Boolean(findOverlappingVisit(visits, buildVisit({ time })))).toBe(expected);
  });

  test.each([
    ['scheduled', true],
    ['done', true],
    ['cancelled', false],
    ['no_show', false],
  ])('a %s visit blocks its time: %s', (status, expected) => {
    expect(Boolean(findOverlappingVisit([buildVisit({ status })], buildVisit()))).toBe(expected);
  });

  test('a visit that the server refused to create blocks no time', () => {
    const failedWrite = buildWrite('create', buildVisit(), {}, 'visit_overlap');

    expect(findOverlappingVisit([buildVisit({ failedWrite })], buildVisit())).toBeUndefined();
  });

  test('a visit does not overlap itself', () => {
    const visit = buildVisit();

    expect(findOverlappingVisit([visit], { ...visit, durationMin: 45 })).toBeUndefined();
  });

  test('the next free start skips a gap that is too short', () => {
    const visits = [buildVisit({ time: '10:00' }), buildVisit({ time: '10:45' })];

    expect(findNextFreeStart(visits, buildVisit({ time: '10:15' }))).toEqual(getLocalTime('11:15'));
  });

  test('the check reads only a few of 2,000 visits', () => {
    const readIndexes = new Set();
    const visits = times(2000, (index) => ({
      status: 'scheduled',
      durationMin: 30,
      get start() {
        readIndexes.add(index);
        return addHours(getLocalTime('10:00'), index - 1000).toISOString();
      },
    }));

    findOverlappingVisit(visits, buildVisit());

    expect(readIndexes).toContain(1000);
    expect(readIndexes.size).toBeLessThan(30);
  });
});

describe('travel warnings', () => {
  const propertiesById = {
    'property-1': { lat: 60.17, lng: 24.94 },
    'property-2': { lat: 60.17, lng: 25.03 },
  };
  const visits = [buildVisit({ time: '10:00' })];

  test.each([
    ['10:35', 'previous'],
    ['09:25', 'next'],
  ])('a visit at %s, 5 km away, is too close to the %s one', (time, position) => {
    const warnings = findTravelWarnings(
      visits,
      buildVisit({ time, propertyId: 'property-2' }),
      propertiesById,
    );

    expect(warnings).toMatchObject([{ position, gapMinutes: 5, travelMinutes: 15 }]);
  });

  test('a gap as long as the travel time gives no warning', () => {
    const slot = buildVisit({ time: '10:45', propertyId: 'property-2' });

    expect(findTravelWarnings(visits, slot, propertiesById)).toEqual([]);
  });

  test('consecutive visits to one property give no warning', () => {
    expect(findTravelWarnings(visits, buildVisit({ time: '10:30' }), propertiesById)).toEqual([]);
  });
});

test.each([
  ['2027-06-14T22:30:00Z', 15],
  ['2027-06-14T21:45:00Z', 14],
])('a 30-minute visit at %s is listed under %i June only', (start, expectedDay) => {
  const days = groupVisitsByDay(getLocalTime('00:00', '2027-06-14'), [buildVisit({ start })]);

  expect(days.filter((day) => day.visits.length > 0).map((day) => day.date.getDate())).toEqual([
    expectedDay,
  ]);
});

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
