import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { accountKeys } from './queryKeys';

const STALE_TIME_MS = 60_000;
const MAX_RETRY_COUNT = 2;

export function createQueryClient() {
  function refetchAgentIfInactive(error) {
    if (error.code === 'agent_not_active') {
      queryClient.invalidateQueries({ queryKey: accountKeys.agent() });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: refetchAgentIfInactive }),
    mutationCache: new MutationCache({ onError: refetchAgentIfInactive }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also remove a query from the persisted cache.
        gcTime: Infinity,
        retry: (failureCount, error) => error.isTransient && failureCount < MAX_RETRY_COUNT,
      },
      mutations: {
        // By default an offline mutation pauses and fires on reconnect. A reservation must fail.
        networkMode: 'always',
        // Mutations hold passwords and access codes, so they are released as soon as unused.
        gcTime: 0,
      },
    },
  });
  return queryClient;
}
