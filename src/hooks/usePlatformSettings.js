import { useQuery } from '@tanstack/react-query';

import { accountKeys } from '../config/queryKeys';
import { fetchPlatformSettings } from '../services/platformService';

export function usePlatformSettings() {
  return useQuery({
    queryKey: accountKeys.platformSettings(),
    queryFn: fetchPlatformSettings,
    meta: { persist: true },
  });
}
