import { randomInt } from 'node:crypto';

import { buildAccount, buildSession } from '../records.js';
import { buildPage, HttpError } from '../replies.js';

function findAccount(state, email) {
  return state.accounts.find((account) => account.email.toLowerCase() === email.toLowerCase());
}

function startSession(state, account) {
  const session = buildSession({ accountId: account.id });
  state.sessions.push(session);
  return { status: 201, body: { token: session.token, accountId: account.id } };
}

function createAccount({ state, body: { email, password } }) {
  if (findAccount(state, email)) throw new HttpError(409, 'email_taken');
  const account = buildAccount({ email, password });
  state.accounts.push(account);
  return startSession(state, account);
}

function createSession({ state, body: { email, password } }) {
  const account = findAccount(state, email);
  if (account?.password !== password) throw new HttpError(401, 'invalid_credentials');
  return startSession(state, account);
}

function deleteSession({ state, session, params: { id: sessionId = session.id } }) {
  state.sessions = state.sessions.filter(({ id }) => id !== sessionId);
  return { status: 204 };
}

function listSessions({ state, session, query }) {
  const items = state.sessions
    .filter(({ accountId }) => accountId === session.accountId)
    .map(({ id, deviceName, createdAt }) => ({
      id,
      deviceName,
      createdAt,
      lastUsedAt: createdAt,
      isCurrent: id === session.id,
    }));
  return { body: buildPage(items, query) };
}

/** Ends all of the account's sessions, except `keptSession` if it is given. */
function replacePassword(state, account, newPassword, keptSession) {
  Object.assign(account, { password: newPassword, resetCode: null });
  state.sessions = state.sessions.filter(
    (session) => session.accountId !== account.id || session === keptSession,
  );
}

function changePassword({ state, session, account, body: { currentPassword, newPassword } }) {
  if (currentPassword !== account.password) throw new HttpError(403, 'invalid_password');
  replacePassword(state, account, newPassword, session);
  return { status: 204 };
}

function requestPasswordReset({ state, body: { email } }) {
  const account = findAccount(state, email);
  if (account) account.resetCode = String(randomInt(100_000, 1_000_000));
  return { status: 204 };
}

function resetPassword({ state, body: { email, code, newPassword } }) {
  const account = findAccount(state, email);
  if (!code || account?.resetCode !== code) throw new HttpError(422, 'invalid_reset_code');
  replacePassword(state, account, newPassword);
  return startSession(state, account);
}

export const authRoutes = {
  'POST /auth/accounts': { access: 'public', handle: createAccount },
  'POST /auth/session': { access: 'public', handle: createSession },
  'DELETE /auth/session': { access: 'account', handle: deleteSession },
  'GET /auth/sessions': { access: 'account', handle: listSessions },
  'DELETE /auth/sessions/:id': { access: 'account', handle: deleteSession },
  'PUT /auth/password': { access: 'account', handle: changePassword },
  'POST /auth/password-reset-requests': { access: 'public', handle: requestPasswordReset },
  'POST /auth/password-resets': { access: 'public', handle: resetPassword },
};
