import type { CoachLink, Consent } from '@ironweek/core/coach/links';
import { useMutation, useQuery } from '@tanstack/react-query';
import { hasErrorCode } from './api-error';
import { PERSISTED_QUERY_OPTIONS, queryClient } from './query-client';
import { requestApi } from './request';

const LINK_KEY = ['coach-link'];

async function fetchLink(signal: AbortSignal): Promise<CoachLink | null> {
  try {
    return await requestApi<CoachLink>({ url: '/coach/link', signal });
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Cancels a read in progress, whose older result would replace `link`. */
async function cacheLink(link: CoachLink | null): Promise<void> {
  await queryClient.cancelQueries({ queryKey: LINK_KEY });
  queryClient.setQueryData(LINK_KEY, link);
}

/** Reads the user's link to their coach. `data` is null when there is none. */
export function useCoachLinkQuery() {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: LINK_KEY,
    queryFn: ({ signal }) => fetchLink(signal),
    staleTime: 0,
  });
}

export async function submitInviteCode(code: string): Promise<void> {
  await cacheLink(await requestApi<CoachLink>({ method: 'POST', url: '/coach/link', data: { code } }));
}

/** Requests are sent one at a time, so that the last choice is the one that remains. */
export function useConsentMutation(onError: (error: Error) => void, onSuccess?: () => void) {
  return useMutation({
    scope: { id: 'coach-consent' },
    mutationFn: (consent: Consent) =>
      requestApi<CoachLink>({ method: 'PUT', url: '/coach/link/scopes', data: consent }),
    onSuccess: (link) => cacheLink(link).then(onSuccess),
    onError(error) {
      onError(error);
      void queryClient.invalidateQueries({ queryKey: LINK_KEY });
    },
  });
}

export async function disconnectCoach(): Promise<void> {
  await requestApi({ method: 'DELETE', url: '/coach/link' });
  await cacheLink(null);
}
