import { useMutation, useQuery } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { requestApi } from './request';

/** Reads and changes settings that only the server stores. `query.data` includes a change while it is being sent. */
export function useServerSettings<Settings extends object>(url: string, onSaved?: () => void) {
  const queryKey = ['settings', url];
  const query = useQuery({ queryKey, queryFn: ({ signal }) => requestApi<Settings>({ url, signal }) });
  const { mutateAsync, isPending, variables } = useMutation({
    scope: { id: url },
    mutationFn: (data: Partial<Settings>) => requestApi<Settings>({ method: 'PUT', url, data }),
    async onSuccess(settings) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
      onSaved?.();
    },
  });
  const data = query.data && isPending ? { ...query.data, ...variables } : query.data;
  return { query: { ...query, data }, saveSettings: mutateAsync };
}
