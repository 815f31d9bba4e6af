import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { STORAGE_PREFIX } from '../storage/keys';

/**
 * Pass `queryPersister.persisterFn` as a query's `persister` to make it readable offline.
 * A query key starts with the account id, then any profile id, which is how data is erased.
 */
export const queryPersister = experimental_createQueryPersister({
  storage: AsyncStorage,
  prefix: `${STORAGE_PREFIX}:query`,
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

export const queryClient = new QueryClient({
  defaultOptions: {
    // With `always`, a request made offline fails at once instead of pausing behind a spinner.
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always' },
  },
});

/** Update a persisted query with a result from the server, in memory and in storage. */
export async function setPersistedQueryData<Data>(
  queryKey: QueryKey,
  getNextData: (currentData: Data | undefined) => Data | undefined,
): Promise<void> {
  if (getNextData(queryClient.getQueryData<Data>(queryKey)) === undefined) return;
  // A fetch that started before the change would overwrite it.
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<Data>(queryKey, getNextData);
  // The server holds the change, so a failed write loses only the offline copy.
  await queryPersister.persistQueryByKey(queryKey, queryClient).catch(() => undefined);
}
