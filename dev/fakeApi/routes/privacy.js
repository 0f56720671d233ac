import { buildHtmlReply, HttpError } from '../replies.js';

function getPrivacyPage() {
  return buildHtmlReply('Privacy notice');
}

function exportAccount({ account: { id, email }, session, agent }) {
  const account = { id, email, createdAt: session.createdAt };
  const exportedAt = new Date().toISOString();
  return { body: { exportedAt, account, agent, sessions: [], diagnostics: [], usageEvents: [] } };
}

function deleteAccount({ state, account, body }) {
  if (body.password !== account.password) throw new HttpError(403, 'invalid_password');
  state.accounts = state.accounts.filter(({ id }) => id !== account.id);
  return { status: 204 };
}

export const privacyRoutes = {
  'GET /privacy': { access: 'public', handle: getPrivacyPage },
  'GET /account/export': { access: 'account', handle: exportAccount },
  'POST /account/deletion': { access: 'account', handle: deleteAccount },
};
