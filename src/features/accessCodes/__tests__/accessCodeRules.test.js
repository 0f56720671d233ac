import { formatCountdown, groupDigits } from '../accessCodeFormat';
import { isRevokingWrite } from '../accessCodeRules';
import { getAccessState } from '../accessState';

const VISIT = {
  propertyId: 'property-1',
  start: '2027-06-15T10:00:00Z',
  durationMin: 30,
  status: 'scheduled',
};
const ENTRY_WITH_CODE = { accessCode: { validTo: '2027-06-15T10:45:00Z' } };

test.each([
  ['a deletion', { type: 'delete', fields: {} }, true],
  ['a cancellation', { fields: { status: 'cancelled' } }, true],
  ['a no-show', { fields: { status: 'no_show' } }, true],
  ['a new start', { fields: { start: '2027-06-15T10:05:00.000Z' } }, true],
  ['a new property', { fields: { propertyId: 'property-2' } }, true],
  ['the same start', { fields: { start: '2027-06-15T10:00:00.000Z' } }, false],
  ['an extension', { fields: { durationMin: 45 } }, false],
  ['Mark done', { fields: { status: 'done' } }, false],
  ['a refused deletion', { type: 'delete', fields: {}, error: { code: 'visit_started' } }, false],
])('isRevokingWrite judges %s as the server does', (description, write, expected) => {
  expect(isRevokingWrite({ type: 'update', visit: VISIT, ...write })).toBe(expected);
});

test.each([
  ['notOpen', '09:44:59', { isOnline: false }],
  ['offline', '09:45:00', { isOnline: false }],
  ['valid', '10:44:59', { entry: ENTRY_WITH_CODE, isOnline: false }],
  ['expired', '10:45:00', { entry: ENTRY_WITH_CODE }],
  ['closed', '10:30:00', {}],
  ['loading', '10:40:00', { isLoading: true }],
  ['done', '10:20:00', { visit: { ...VISIT, status: 'done' } }],
  ['cancelled', '10:00:00', { entry: ENTRY_WITH_CODE, visit: { ...VISIT, status: 'cancelled' } }],
  ['notVisitable', '10:00:00', { entry: ENTRY_WITH_CODE, assignment: { state: 'leased' } }],
  ['noLock', '09:00:00', { assignment: { state: 'reserved', property: { lockId: null } } }],
  ['failed', '10:00:00', { error: { code: 'database_unavailable' } }],
])('the state is %s at %s given %j', (expectedState, time, conditions) => {
  const now = new Date(`2027-06-15T${time}Z`);

  const state = getAccessState({ visit: VISIT, entry: {}, isOnline: true, now, ...conditions });

  expect(state).toBe(expectedState);
});

test.each([
  ['004817', '004 817'],
  ['1234567', '123 4567'],
  ['12345678', '1234 5678'],
])('%s is grouped as %s', (digits, expected) => {
  expect(groupDigits(digits)).toBe(expected);
});

test.each([
  [3_849_000, '1:04:09'],
  [3_272_000, '54:32'],
  [1, '00:01'],
  [-5000, '00:00'],
])('a countdown of %d ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(new Date(remainingMs), new Date(0))).toBe(expected);
});
