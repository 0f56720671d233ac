import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient } from '../config/queryClient';
import { storageKeys } from '../config/storageKeys';
import { useSessionStore } from '../stores/sessionStore';

// A stored cache of another format version is discarded and fetched again.
const CACHE_FORMAT_VERSION = '1';

function createPersistOptions(accountId) {
  return {
    persister: createAsyncStoragePersister({
      storage: accountId ? AsyncStorage : null,
      key: storageKeys.queryCache(accountId),
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default predicate would drop the data of a query whose latest refetch failed.
      shouldDehydrateQuery: (query) =>
        query.meta?.persist === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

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
