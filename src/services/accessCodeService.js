import { apiClient, fetchOrNull } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AccessCodeResponse'] | null>} The visit's working code, if any. */
export function fetchCurrentAccessCode(visitId) {
  return fetchOrNull(`/visits/${visitId}/access-codes/current`);
}

/**
 * @param {string} visitId
 * @param {Schemas['AccessCodeCreate']} payload
 * @returns {Promise<Schemas['AccessCodeResponse']>}
 */
export async function createAccessCode(visitId, payload) {
  const { data } = await apiClient.post(`/visits/${visitId}/access-codes`, payload);
  return data;
}
