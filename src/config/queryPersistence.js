import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { storageKeys } from './storageKeys';

// A stored cache of another format version is discarded and fetched again.
const CACHE_FORMAT_VERSION = '1';

const SUCCESS_STATE = {
  status: 'success',
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
};

// A failure ends with the process, and JSON would restore its error as a plain object.
function serializeWithoutErrors({ clientState, ...metadata }) {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, ...SUCCESS_STATE },
  }));
  return JSON.stringify({ ...metadata, clientState: { ...clientState, queries } });
}

export function createPersistOptions(accountId, storage = AsyncStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage: accountId ? storage : null,
      key: storageKeys.queryCache(accountId),
      serialize: serializeWithoutErrors,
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

/** Stores the cache now. The provider's own persister is throttled, so it lags by up to a second. */
export function storeQueryCache(accountId, queryClient) {
  return persistQueryClientSave({ queryClient, ...createPersistOptions(accountId) });
}
