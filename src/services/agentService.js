import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Agent'] | null>} The agent, or null before registration. */
export async function fetchAgent() {
  try {
    const { data } = await apiClient.get('/agents/me');
    return data;
  } catch (error) {
    if (error.code === 'not_found') return null;
    throw error;
  }
}
