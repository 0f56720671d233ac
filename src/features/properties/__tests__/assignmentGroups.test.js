import { groupAssignments } from '../assignmentGroups';

const NOW = new Date('2027-03-10T10:00:00Z');

function buildAssignment(state, fields) {
  return { state, propertyId: 'property-1', reservedAt: '2027-01-01T00:00:00Z', ...fields };
}

function buildVisit(fields) {
  return {
    propertyId: 'property-1',
    status: 'scheduled',
    start: '2027-03-10T12:00:00Z',
    durationMin: 30,
    ...fields,
  };
}

function getGroupNames(assignments, visits) {
  return groupAssignments(assignments, visits, NOW).map((group) => group.name);
}

test('orders the groups from Reserved to Ended', () => {
  const assignments = [
    ...['ended', 'leased', 'marketing', 'reserved'].map((state) =>
      buildAssignment(state, { propertyId: state }),
    ),
    buildAssignment('marketing'),
  ];

  expect(getGroupNames(assignments, [buildVisit()])).toEqual([
    'reserved',
    'marketing',
    'visiting',
    'leased',
    'ended',
  ]);
});

test.each([
  ['reserved', 'visiting'],
  ['marketing', 'visiting'],
  ['leased', 'leased'],
  ['ended', 'ended'],
])('with an upcoming visit, state %s is in the group %s', (state, expectedGroupName) => {
  expect(getGroupNames([buildAssignment(state)], [buildVisit()])).toEqual([expectedGroupName]);
});

test.each([
  ['is running', { start: '2027-03-10T09:45:00Z' }, 'visiting'],
  ['has just ended', { start: '2027-03-10T09:30:00Z' }, 'marketing'],
  ['is cancelled', { status: 'cancelled' }, 'marketing'],
  ['the server refused', { failedWrite: { type: 'create' } }, 'marketing'],
])('a visit that %s (%j) gives the group %s', (description, visitFields, expectedGroupName) => {
  expect(getGroupNames([buildAssignment('marketing')], [buildVisit(visitFields)])).toEqual([
    expectedGroupName,
  ]);
});

test('orders Visiting by the next visit', () => {
  const assignments = ['later', 'sooner'].map((propertyId) =>
    buildAssignment('marketing', { propertyId }),
  );
  const visits = [
    buildVisit({ propertyId: 'sooner' }),
    buildVisit({ propertyId: 'later', start: '2027-03-11T08:00:00Z' }),
  ];

  const [{ entries }] = groupAssignments(assignments, visits, NOW);

  expect(entries.map((entry) => entry.assignment.propertyId)).toEqual(['sooner', 'later']);
});
