import { modelName } from 'expo-device';

import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TokenResponse']>} */
export async function createSession({ email, password }) {
  const deviceName = modelName ?? undefined;
  const { data } = await apiClient.post('/auth/session', { email, password, deviceName });
  return data;
}
