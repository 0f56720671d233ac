import { buildTimeline, findNextModule, isActivationRequestDue } from '../applicationRules';

const COMPLETED_AT = '2027-01-09T10:00:00Z';

function buildAgent(statuses) {
  const statusHistory = statuses.map((status, index) => ({
    status,
    changedAt: `2027-01-0${index + 1}T10:00:00Z`,
  }));
  return { status: statuses.at(-1), statusHistory };
}

function getStepStates(statuses) {
  return buildTimeline(buildAgent(statuses)).map(({ status, state }) => `${status} ${state}`);
}

test('the timeline separates done, current and upcoming steps', () => {
  expect(getStepStates(['applied', 'evaluating'])).toEqual([
    'applied done',
    'evaluating current',
    'training upcoming',
    'active upcoming',
  ]);
});

test('an activation request makes the last step current', () => {
  const agent = {
    ...buildAgent(['applied', 'evaluating', 'training']),
    activationRequestedAt: COMPLETED_AT,
  };

  expect(buildTimeline(agent).map(({ state }) => state)).toEqual([
    'done',
    'done',
    'done',
    'current',
  ]);
});

test('a rejection replaces the upcoming steps', () => {
  expect(getStepStates(['applied', 'rejected'])).toEqual(['applied done', 'rejected stopped']);
});

test('a repeated suspension has its latest date', () => {
  const agent = buildAgent([
    'applied',
    'evaluating',
    'training',
    'active',
    'suspended',
    'active',
    'suspended',
  ]);

  expect(buildTimeline(agent).at(-1).startedAt).toBe('2027-01-07T10:00:00Z');
});

test.each([
  { activationRequestedAt: null, completedAt: COMPLETED_AT, expected: true },
  { activationRequestedAt: null, completedAt: null, expected: false },
  { activationRequestedAt: COMPLETED_AT, completedAt: COMPLETED_AT, expected: false },
])(
  'isActivationRequestDue is $expected for completedAt=$completedAt, activationRequestedAt=$activationRequestedAt',
  ({ activationRequestedAt, completedAt, expected }) => {
    const agent = { status: 'training', activationRequestedAt };

    expect(isActivationRequestDue(agent, [{ completedAt }])).toBe(expected);
  },
);

test('the next module skips completed ones', () => {
  const trainingModules = [
    { id: 'first' },
    { id: 'second', completedAt: COMPLETED_AT },
    { id: 'third' },
  ];

  expect(findNextModule(trainingModules, 'first').id).toBe('third');
});
