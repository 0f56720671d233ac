import { fetchOrNull } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AgentResponse'] | null>} The agent, or null before registration. */
export function fetchAgent() {
  return fetchOrNull('/agents/me');
}
