import { useMutation } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { requestApi } from './request';

interface ToggleOptions {
  /** `PUT` turns the resource on and `DELETE` turns it off. */
  url: string;
  updateCache: (isOn: boolean) => void;
  onSuccess?: () => void;
}

/** Returns a function that shows a change at once, sends changes in order, and reverts and rejects on a failure. */
export function useToggleMutation(options: ToggleOptions): (isOn: boolean) => Promise<void> {
  // The options are passed as mutation variables, because a recycled list row replaces them while a request is pending.
  const { mutateAsync } = useMutation({
    scope: { id: options.url },
    mutationFn: ({ url, isOn }: ToggleOptions & { isOn: boolean }) =>
      requestApi({ method: isOn ? 'PUT' : 'DELETE', url }),
    onMutate: ({ updateCache, isOn }) => updateCache(isOn),
    onError: (_error, { updateCache, isOn }) => updateCache(!isOn),
    onSuccess(_result, { url, updateCache, isOn, onSuccess }) {
      // A list that reloaded during the request has overwritten the change.
      const isLatest = queryClient.isMutating({ predicate: (mutation) => mutation.options.scope?.id === url }) === 1;
      if (isLatest) updateCache(isOn);
      onSuccess?.();
    },
  });
  return (isOn) => mutateAsync({ ...options, isOn });
}
