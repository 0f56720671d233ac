import AsyncStorage from '@react-native-async-storage/async-storage';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';

import { createQueryClient } from '../config/queryClient';
import { createPersistOptions } from '../config/queryPersistence';
import { isSignedInAs } from '../stores/sessionStore';

function createAccountStorage(accountId) {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem: (key) => AsyncStorage.removeItem(key),
    async setItem(key, value) {
      // Writes are throttled, so one can run after the session ended and restore the erased cache.
      if (isSignedInAs(accountId)) await AsyncStorage.setItem(key, value);
    },
  };
}

/** Provides one account's query cache. Queries with `meta: { persist: true }` work offline. */
export default function AccountQueryProvider({ accountId, children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(accountId, createAccountStorage(accountId)),
  );

  useEffect(() => {
    return function eraseCacheOfEndedSession() {
      if (isSignedInAs(accountId)) return;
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
