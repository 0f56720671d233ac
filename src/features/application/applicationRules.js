import findLast from 'lodash/findLast';

const PROGRESSION = ['applied', 'evaluating', 'training', 'active'];
const STOPPED_STATUSES = ['rejected', 'suspended'];

/** Returns the agent's status, or 'awaitingActivation' once a trainee has requested activation. */
export function getApplicationStage({ status, activationRequestedAt }) {
  return status === 'training' && activationRequestedAt ? 'awaitingActivation' : status;
}

/**
 * Returns the timeline's steps, each `{ status, state, startedAt, passedAt }`. `state` is 'done',
 * 'current', 'upcoming' or 'stopped'. A rejection or suspension replaces the upcoming steps.
 */
export function buildTimeline(agent) {
  const { statusHistory } = agent;
  const currentStatus =
    getApplicationStage(agent) === 'awaitingActivation' ? 'active' : agent.status;
  const getFirstChangeTime = (status) =>
    statusHistory.find((change) => change.status === status)?.changedAt;

  function getState(status) {
    if (status === currentStatus) return 'current';
    return getFirstChangeTime(status) ? 'done' : 'upcoming';
  }

  const steps = PROGRESSION.map((status, index) => ({
    status,
    state: getState(status),
    startedAt: getFirstChangeTime(status),
    passedAt: getFirstChangeTime(PROGRESSION[index + 1]),
  }));
  if (!STOPPED_STATUSES.includes(currentStatus)) return steps;

  const { changedAt } = findLast(statusHistory, { status: currentStatus }) ?? {};
  return [
    ...steps.filter(({ state }) => state === 'done'),
    { status: currentStatus, state: 'stopped', startedAt: changedAt },
  ];
}

export function getTrainingProgress(trainingModules) {
  const completedCount = trainingModules.filter(({ completedAt }) => completedAt).length;
  return { completedCount, moduleCount: trainingModules.length };
}

export function isActivationRequestDue(agent, trainingModules) {
  return (
    getApplicationStage(agent) === 'training' &&
    trainingModules.every(({ completedAt }) => completedAt)
  );
}

/** Returns the first incomplete module after `moduleId`, or undefined if there is none. */
export function findNextModule(trainingModules, moduleId) {
  const index = trainingModules.findIndex(({ id }) => id === moduleId);
  return trainingModules.slice(index + 1).find(({ completedAt }) => !completedAt);
}
