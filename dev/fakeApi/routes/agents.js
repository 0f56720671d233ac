import { buildAgent } from '../records.js';
import { HttpError } from '../replies.js';

function createAgent({ account, body: { consent, ...fields } }) {
  if (account.agent) throw new HttpError(409, 'agent_exists');
  account.agent = buildAgent({
    ...fields,
    authUid: account.id,
    email: account.email,
    status: 'applied',
  });
  return { status: 201, body: account.agent };
}

function getAgent({ agent }) {
  if (!agent) throw new HttpError(404, 'not_found');
  return { body: agent };
}

function updateAgent({ account, agent, body }) {
  const { currentPassword, notificationPreferences, ...fields } = body;
  const changesPayoutAccount = 'iban' in fields || 'payoutHolder' in fields;
  if (changesPayoutAccount && currentPassword !== account.password) {
    throw new HttpError(403, 'invalid_password');
  }
  Object.assign(agent, fields);
  Object.assign(agent.notificationPreferences, notificationPreferences);
  agent.hasPayoutAccount = agent.iban !== null;
  return { body: agent };
}

export const agentRoutes = {
  'POST /agents': { access: 'account', handle: createAgent },
  'GET /agents/me': { access: 'account', handle: getAgent },
  'PATCH /agents/me': { access: 'account', handle: updateAgent },
};
