import type { Client, ListedClient } from '@ironweek/core/coach/clients';
import { COACH_SCOPES, type CoachScope } from '@ironweek/core/coach/links';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { hasErrorCode } from './api-error';
import type { ApiRequest } from './http-client';
import { updateCachedItems, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';

const ACCESS_CHECK_INTERVAL_MS = 5000;
const CLIENTS_KEY = ['coach-clients'];
const LIST_KEY = [...CLIENTS_KEY, 'list'];
const getAccessKey = (clientId: string) => [...CLIENTS_KEY, clientId, 'access'];

// A client's data is never persisted, and leaves memory with the last screen that shows it.
queryClient.setQueryDefaults(CLIENTS_KEY, { gcTime: 0 });

/** The prefix of every query that needs `scope`. */
export function getScopeKey(clientId: string, scope: CoachScope): QueryKey {
  return [...CLIENTS_KEY, clientId, scope];
}

/** Removes from the cache whatever `client` no longer shares; for null, everything. */
function dropUnsharedData(clientId: string, client: Client | null): void {
  for (const scope of COACH_SCOPES) {
    if (!client?.scopes.includes(scope)) queryClient.removeQueries({ queryKey: getScopeKey(clientId, scope) });
  }
  updateCachedItems<ListedClient>(LIST_KEY, (items) =>
    items.flatMap((item) => {
      if (item.id !== clientId) return item;
      if (!client) return [];
      return { ...client, recentTraining: client.scopes.includes('view_workouts') ? item.recentTraining : null };
    }),
  );
}

async function fetchClient(clientId: string, signal: AbortSignal): Promise<Client | null> {
  const client = await requestApi<Client>({ url: `/coach/clients/${clientId}`, signal }).catch((error: unknown) => {
    if (hasErrorCode(error, 'forbidden')) return null;
    throw error;
  });
  dropUnsharedData(clientId, client);
  return client;
}

export function useClientsQuery() {
  return usePagedQuery<ListedClient>({ queryKey: LIST_KEY, url: '/coach/clients', staleTime: 0 });
}

/** Reads a client's name and scopes, repeatedly while `isPolling`. `data` is null once the link has ended. */
export function useClientQuery(clientId: string, isPolling: boolean) {
  return useQuery({
    queryKey: getAccessKey(clientId),
    queryFn: ({ signal }) => fetchClient(clientId, signal),
    staleTime: 0,
    // Without data, each poll would replace the error state with a skeleton.
    refetchInterval: ({ state }) => isPolling && Boolean(state.data) && ACCESS_CHECK_INTERVAL_MS,
  });
}

/** Sends a request below the client's path. After a refusal it reads the scopes again, which updates the open screen. */
export async function requestClientApi<Body>(clientId: string, request: ApiRequest): Promise<Body> {
  try {
    return await requestApi<Body>({ ...request, url: `/coach/clients/${clientId}${request.url}` });
  } catch (error) {
    if (hasErrorCode(error, 'forbidden')) await queryClient.invalidateQueries({ queryKey: getAccessKey(clientId) });
    throw error;
  }
}

export async function removeClient(clientId: string): Promise<void> {
  await requestClientApi(clientId, { method: 'DELETE', url: '' });
  dropUnsharedData(clientId, null);
}
