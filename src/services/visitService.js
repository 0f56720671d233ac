import { apiClient, fetchAllPages, fetchOrNull, ignoreNotFound } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VisitResponse'][]>} */
export function fetchVisits({ startFrom, startBefore, propertyId }) {
  return fetchAllPages('/visits', { startFrom, startBefore, propertyId });
}

/** @returns {Promise<Schemas['VisitResponse'] | null>} The visit, or null if it does not exist. */
export function fetchVisit(visitId) {
  return fetchOrNull(`/visits/${visitId}`);
}

/** @returns {Promise<Schemas['VisitResponse']>} */
export async function createVisit(payload) {
  const { data } = await apiClient.post('/visits', payload);
  return data;
}

/** @returns {Promise<Schemas['VisitResponse']>} */
export async function updateVisit(visitId, payload) {
  const { data } = await apiClient.patch(`/visits/${visitId}`, payload);
  return data;
}

/** Succeeds also when the visit is already deleted. */
export async function deleteVisit(visitId, { queuedAt }) {
  await apiClient.delete(`/visits/${visitId}`, { params: { queuedAt } }).catch(ignoreNotFound);
}
