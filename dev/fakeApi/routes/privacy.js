import { buildHtmlReply, HttpError } from '../replies.js';

function getPrivacyPage() {
  return buildHtmlReply('Privacy notice');
}

function deleteAccount({ state, account, body }) {
  if (body.password !== account.password) throw new HttpError(403, 'invalid_password');
  state.accounts = state.accounts.filter(({ id }) => id !== account.id);
  return { status: 204 };
}

export const privacyRoutes = {
  'GET /privacy': { access: 'public', handle: getPrivacyPage },
  'POST /account/deletion': { access: 'account', handle: deleteAccount },
};
