import { apiClient, fetchOrNull } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PropertyList']>} */
export async function fetchPortfolioPage({ filters, sortBy, cursor }) {
  const { data } = await apiClient.get('/properties', { params: { ...filters, sortBy, cursor } });
  return data;
}

/** @returns {Promise<Schemas['PropertyCount']['count']>} */
export async function fetchPortfolioCount(filters) {
  const { data } = await apiClient.get('/properties/count', { params: filters });
  return data.count;
}

/** @returns {Promise<Schemas['PropertyFilterOptions']>} */
export async function fetchFilterOptions() {
  const { data } = await apiClient.get('/properties/filter-options');
  return data;
}

/** @returns {Promise<Schemas['PropertyResponse'] | null>} Null if the agent cannot read it. */
export function fetchProperty(propertyId) {
  return fetchOrNull(`/properties/${propertyId}`);
}
