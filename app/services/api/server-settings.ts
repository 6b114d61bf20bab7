import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS, queryClient } from './query-client';
import { requestApi } from './request';

/** Reads and changes settings that only the server stores. `query.data` includes changes that are being sent. */
export function useServerSettings<Settings extends object>(url: string, onSaved?: () => void) {
  const queryKey = ['settings', url];
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: ({ signal }) => requestApi<Settings>({ url, signal }),
    staleTime: 0,
  });
  const { mutateAsync } = useMutation({
    mutationKey: queryKey,
    scope: { id: url },
    mutationFn: (data: Partial<Settings>) => requestApi<Settings>({ method: 'PUT', url, data }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
      onSaved?.();
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Partial<Settings>,
  });
  const data =
    query.data && pendingChanges.reduce<Settings>((settings, change) => ({ ...settings, ...change }), query.data);
  return { query: { ...query, data }, saveSettings: mutateAsync };
}
