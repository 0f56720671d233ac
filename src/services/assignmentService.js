import { apiClient, fetchAllPages } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AssignmentResponse'][]>} */
export function fetchAssignments() {
  return fetchAllPages('/assignments');
}

/** @returns {Promise<Schemas['AssignmentResponse']>} */
export async function createAssignment(propertyId) {
  const { data } = await apiClient.post('/assignments', { propertyId });
  return data;
}
