import { apiClient } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AccountExport']>} */
export async function fetchAccountExport() {
  const { data } = await apiClient.get('/account/export');
  return data;
}

export async function deleteAccount({ password }) {
  await apiClient.post('/account/deletion', { password });
}
