import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';

import { createQueryClient } from '../queryClient';
import { createPersistOptions, storeQueryCache } from '../queryPersistence';

const ACCOUNT_ID = 'account-1';
const QUERY_KEY = ['visits'];

async function storeAndRestoreQuery(queryClient) {
  await storeQueryCache(ACCOUNT_ID, queryClient);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(ACCOUNT_ID),
  });
  return restoredClient.getQueryState(QUERY_KEY);
}

test('a query whose refetch failed is restored with its data and without its error', async () => {
  const queryClient = createQueryClient();
  const options = { queryKey: QUERY_KEY, staleTime: 0, meta: { persist: true } };
  await queryClient.prefetchQuery({ ...options, queryFn: () => ['visit'] });
  await queryClient.prefetchQuery({ ...options, queryFn: () => Promise.reject(new Error('503')) });

  const state = await storeAndRestoreQuery(queryClient);

  expect(state).toMatchObject({
    data: ['visit'],
    status: 'success',
    error: null,
    fetchFailureReason: null,
  });
});

test('a query without meta.persist is not stored', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, ['visit']);

  const state = await storeAndRestoreQuery(queryClient);

  expect(state).toBeUndefined();
});
