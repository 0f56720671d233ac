import { apiClient, fetchAllPages } from './apiClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['TrainingModuleResponse'][]>} */
export function fetchTrainingModules() {
  return fetchAllPages('/training-modules');
}

/** @returns {Promise<Schemas['TrainingProgressResponse']>} */
export async function completeTrainingModule(moduleId) {
  const { data } = await apiClient.post('/training-progress', { moduleId });
  return data;
}

/** @returns {Promise<Schemas['AgentResponse']>} */
export async function requestActivation() {
  const { data } = await apiClient.post('/activation-requests');
  return data;
}
