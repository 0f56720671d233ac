import { modelName } from 'expo-device';

import { apiClient, fetchAllPages, ignoreNotFound } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TokenResponse']>} */
async function requestToken(path, credentials) {
  const { data } = await apiClient.post(path, { ...credentials, deviceName: modelName });
  return data;
}

export function createAccount({ email, password }) {
  return requestToken('/auth/accounts', { email, password });
}

export function createSession({ email, password }) {
  return requestToken('/auth/session', { email, password });
}

export async function requestPasswordReset({ email }) {
  await apiClient.post('/auth/password-reset-requests', { email });
}

export function resetPassword({ email, code, newPassword }) {
  return requestToken('/auth/password-resets', { email, code, newPassword });
}

export async function changePassword({ currentPassword, newPassword }) {
  await apiClient.put('/auth/password', { currentPassword, newPassword });
}

/** @returns {Promise<Schemas['SessionResponse'][]>} */
export function fetchSessions() {
  return fetchAllPages('/auth/sessions');
}

export async function deleteCurrentSession() {
  await apiClient.delete('/auth/session');
}

/** Succeeds also when the session has already ended. */
export async function revokeSession(sessionId) {
  await apiClient.delete(`/auth/sessions/${sessionId}`).catch(ignoreNotFound);
}
