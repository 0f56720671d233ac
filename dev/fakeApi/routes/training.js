import { randomUUID } from 'node:crypto';

import { buildHtmlReply, buildPage, getRecord, HttpError } from '../replies.js';

export const TRAINING_MODULES = ['How exclusivity works', 'Using smart locks'].map(
  (title, index) => {
    const id = randomUUID();
    return { id, title, order: index + 1, bodyUrl: `/training-modules/${id}/body` };
  },
);

function listModules({ account, query }) {
  const items = TRAINING_MODULES.map((item) => ({
    ...item,
    completedAt: account.completionTimes[item.id] ?? null,
  }));
  return { body: buildPage(items, query) };
}

function getLessonPage({ params }) {
  return buildHtmlReply(getRecord(TRAINING_MODULES, params.id).title);
}

function completeModule({ account, agent, body: { moduleId } }) {
  account.completionTimes[moduleId] ??= new Date().toISOString();
  return { body: { agentId: agent.id, moduleId, completedAt: account.completionTimes[moduleId] } };
}

function requestActivation({ account, agent }) {
  if (TRAINING_MODULES.some(({ id }) => !account.completionTimes[id])) {
    throw new HttpError(409, 'training_incomplete');
  }
  agent.activationRequestedAt ??= new Date().toISOString();
  return { body: agent };
}

export const trainingRoutes = {
  'GET /training-modules': { access: 'account', handle: listModules },
  'GET /training-modules/:id/body': { access: 'public', handle: getLessonPage },
  'POST /training-progress': { access: 'account', handle: completeModule },
  'POST /activation-requests': { access: 'account', handle: requestActivation },
};
