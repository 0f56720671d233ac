import { useQuery } from '@tanstack/react-query';

import { accountKeys } from '../../../config/queryKeys';
import { fetchTrainingModules } from '../../../services/trainingService';

export function useTrainingModules({ enabled = true } = {}) {
  return useQuery({
    queryKey: accountKeys.trainingModules(),
    queryFn: fetchTrainingModules,
    enabled,
    meta: { persist: true },
  });
}
