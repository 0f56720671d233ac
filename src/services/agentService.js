import { apiClient, fetchOrNull } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AgentResponse'] | null>} The agent, or null before registration. */
export function fetchAgent() {
  return fetchOrNull('/agents/me');
}

/**
 * @param {Schemas['AgentCreate']} registration
 * @returns {Promise<Schemas['AgentResponse']>}
 */
export async function createAgent(registration) {
  const { data } = await apiClient.post('/agents', registration);
  return data;
}

/**
 * @param {Schemas['AgentUpdate']} changes
 * @returns {Promise<Schemas['AgentResponse']>}
 */
export async function updateAgent(changes) {
  const { data } = await apiClient.patch('/agents/me', changes);
  return data;
}
