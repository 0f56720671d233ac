import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PlatformSettingsResponse']>} */
export async function fetchPlatformSettings() {
  const { data } = await apiClient.get('/platform-settings');
  return data;
}
