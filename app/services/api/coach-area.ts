import type { User } from '@ironweek/core/accounts/user';
import type { InviteCode } from '@ironweek/core/coach/invite-codes';
import { setConfirmedUser } from '../../store/account';
import { updateCachedItems, usePagedQuery } from './paged-query';
import { queryClient } from './query-client';
import { requestApi } from './request';

const CODES_KEY = ['invite-codes'];

export async function enrollAsCoach(): Promise<void> {
  await setConfirmedUser(await requestApi<User>({ method: 'POST', url: '/coach/enrollment', data: {} }));
}

export function useInviteCodesQuery() {
  return usePagedQuery<InviteCode>({ queryKey: CODES_KEY, url: '/coach/invite-codes', staleTime: 0 });
}

export async function createInviteCode(): Promise<void> {
  await requestApi({ method: 'POST', url: '/coach/invite-codes', data: {} });
  await queryClient.invalidateQueries({ queryKey: CODES_KEY });
}

export async function revokeInviteCode(code: string): Promise<void> {
  await requestApi({ method: 'DELETE', url: `/coach/invite-codes/${code}` });
  updateCachedItems<InviteCode>(CODES_KEY, (items) => items.filter((item) => item.code !== code));
}
