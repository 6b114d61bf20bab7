import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit/function';

import type { SynchronousStorage } from '../storage/synchronous-storage';
import { isPermanentError } from './api-error';
import { parseQueryCache } from './stored-queries';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` puts a query on the allow-list of those stored on the phone. Never set it for another user's health data. */
    queryMeta: { persist?: boolean };
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, retry: (failureCount, error) => failureCount < 1 && !isPermanentError(error) },
    // A mutation fails at once while offline; only the sync queue defers writes.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Options of a query that is stored on the phone, which also needs a schema in `stored-queries.ts`. Garbage collection
 * would remove it from storage too.
 */
export const PERSISTED_QUERY_OPTIONS = { meta: { persist: true }, gcTime: Infinity };

let stopPersisting: () => void = noop;

/** Restores the account's allow-listed queries from `storage`, and stores their changes until `clearQueryCache`. */
export async function restoreQueryCache(storage: SynchronousStorage): Promise<void> {
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister: createSyncStoragePersister({ storage, key: 'queryCache', deserialize: parseQueryCache }),
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: PERSISTED_QUERY_OPTIONS } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.status === 'success',
      shouldDehydrateMutation: () => false,
    },
  });
  stopPersisting = unsubscribe;
  // The persister discards a cache that it cannot parse.
  await restoration.catch(noop);
}

export function clearQueryCache(): void {
  stopPersisting();
  queryClient.clear();
}
