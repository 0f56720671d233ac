import { addHours } from 'date-fns/addHours';
import times from 'lodash/times';

import { findNextFreeStart, findOverlappingVisit, findTravelWarnings } from '../scheduleRules';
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
