import type {
  AccountStanding,
  ModerationAction,
  ModerationCase,
  ModerationRequest,
  ReportRequest,
} from '@ironweek/core/moderation/schemas';
import { useQuery } from '@tanstack/react-query';
import { communityKeys, invalidateCommunity } from './community-cache';
import { usePagedQuery } from './paged-query';
import { requestApi } from './request';

const listOptions = { queryKey: communityKeys.moderation, staleTime: 0 };

export function useModerationQueueQuery() {
  return usePagedQuery<ModerationCase>({ ...listOptions, url: '/moderation/queue' });
}

export function useModerationActionsQuery(list: 'actions' | 'suspensions') {
  return usePagedQuery<ModerationAction>({ ...listOptions, url: `/moderation/${list}` });
}

export function useAccountStandingQuery() {
  return useQuery({
    queryKey: [...communityKeys.moderation, 'standing'],
    queryFn: ({ signal }) => requestApi<AccountStanding>({ url: '/me/standing', signal }),
  });
}

export async function sendReport(data: ReportRequest): Promise<void> {
  await requestApi({ method: 'POST', url: '/reports', data });
  void invalidateCommunity('posts', 'postLists');
}

/** The lists reload after a failure too, because another moderator may have decided the case. */
export function sendModerationAction(data: ModerationRequest): Promise<void> {
  return requestApi({ method: 'POST', url: '/moderation/actions', data }).finally(() => void invalidateCommunity());
}
