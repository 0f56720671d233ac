import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient } from '../config/queryClient';
import { createPersistOptions } from '../config/queryPersistence';
import { useSessionStore } from '../stores/sessionStore';

/** Provides one account's query cache. Queries with `meta: { persist: true }` work offline. */
export default function AccountQueryProvider({ accountId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(accountId));

  useEffect(() => {
    return function eraseCacheOfEndedSession() {
      if (useSessionStore.getState().accountId === accountId) return;
      queryClient.clear();
      persistOptions.persister.removeClient();
    };
  }, [accountId, persistOptions, queryClient]);

  function refetchRestoredQueries() {
    // The promise is not returned: the provider would await the network before rendering the cache.
    queryClient.invalidateQueries();
  }

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      onSuccess={refetchRestoredQueries}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
