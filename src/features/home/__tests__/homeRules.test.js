import { buildVisit } from '../../../../dev/fakeApi/records';
import {
  findNextVisit,
  getDayPeriod,
  groupTodayVisits,
  groupUnreadNotifications,
  isNewPartner,
} from '../homeRules';

const NOW = new Date('2027-06-15T10:00');

test.each([
  ['04:59', 'evening'],
  ['05:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, expectedPeriod) => {
  expect(getDayPeriod(new Date(`2027-06-15T${time}`))).toBe(expectedPeriod);
});

describe('findNextVisit', () => {
  const tomorrowVisit = buildVisit({ start: '2027-06-16T09:00' });

  test('returns a running visit', () => {
    const runningVisit = buildVisit({ start: '2027-06-15T09:31' });

    expect(findNextVisit([runningVisit, tomorrowVisit], NOW)).toBe(runningVisit);
  });

  test.each([
    ['an ended visit', { start: '2027-06-15T09:30' }],
    ['a cancelled visit', { status: 'cancelled' }],
    ['a refused booking', { failedWrite: { type: 'create', error: { code: 'visit_overlap' } } }],
  ])('skips %s', (description, fields) => {
    const visit = buildVisit({ start: '2027-06-15T11:00', ...fields });

    expect(findNextVisit([visit, tomorrowVisit], NOW)).toBe(tomorrowVisit);
  });
});

test("today's visits are split around the next visit", () => {
  const visits = ['14T23:45', '15T08:00', '15T10:30', '15T23:45', '16T00:15'].map((dayAndTime) =>
    buildVisit({ start: `2027-06-${dayAndTime}` }),
  );

  expect(groupTodayVisits(visits, NOW)).toEqual({ earlier: [visits[1]], later: [visits[3]] });
});

test('only an unread cancellation is urgent', () => {
  const cancellation = { kind: 'visits_cancelled', readAt: null };
  const readCancellation = { kind: 'visits_cancelled', readAt: '2027-06-15T07:00:00Z' };
  const payout = { kind: 'payout_paid', readAt: null };

  expect(groupUnreadNotifications([payout, readCancellation, cancellation])).toEqual({
    urgent: [cancellation],
    updates: [payout],
  });
});

describe('isNewPartner', () => {
  const visitRangeStart = new Date('2027-05-10T00:00');
  const reservation = { leaseStart: null, reservedAt: '2027-06-14T08:00:00Z' };

  test.each([
    ['no records', {}, true],
    ['a recent reservation', { assignments: [reservation] }, true],
    ['a visit', { visits: [buildVisit()] }, false],
    ['a lease', { assignments: [{ ...reservation, leaseStart: '2027-07-01' }] }, false],
    [
      'a reservation older than the cached visits',
      { assignments: [{ ...reservation, reservedAt: '2027-04-01T08:00:00Z' }] },
      false,
    ],
  ])('judges a partner with %s', (description, records, expectedResult) => {
    expect(isNewPartner({ assignments: [], visits: [], visitRangeStart, ...records })).toBe(
      expectedResult,
    );
  });
});
