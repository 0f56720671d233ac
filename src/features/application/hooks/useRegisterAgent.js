import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCacheAgent } from '../../../hooks/useAgent';
import { createAgent, fetchAgent } from '../../../services/agentService';
import { showSuccessToast } from '../../../utils/toast';

async function registerAgent(registration) {
  try {
    return await createAgent(registration);
  } catch (error) {
    // An earlier attempt succeeded, but its response was lost.
    if (error.code === 'agent_exists') return fetchAgent();
    throw error;
  }
}

export function useRegisterAgent() {
  const { t } = useTranslation();
  const cacheAgent = useCacheAgent();

  return useMutation({
    mutationFn: registerAgent,
    async onSuccess(agent) {
      await cacheAgent(agent);
      showSuccessToast(t('application.registration.submitted'));
    },
  });
}
