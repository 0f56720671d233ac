import { useMutation } from '@tanstack/react-query';

import { useCacheAgent } from '../../../hooks/useAgent';
import { updateAgent } from '../../../services/agentService';

export function useUpdateAgent({ onError } = {}) {
  const cacheAgent = useCacheAgent();

  return useMutation({
    mutationFn: updateAgent,
    onSuccess: cacheAgent,
    onError,
    // Updates in one scope run in order, so an older response cannot overwrite a newer one.
    scope: { id: 'agent' },
  });
}
