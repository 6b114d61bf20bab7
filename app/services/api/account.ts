import type { PasswordChange } from '@ironweek/core/accounts/credentials';
import type { PasswordResetAvailability } from '@ironweek/core/accounts/password-reset';
import type { PurchaseReceipt } from '@ironweek/core/accounts/premium';
import type { User } from '@ironweek/core/accounts/user';
import { useQuery } from '@tanstack/react-query';
import { requestApi } from './request';

export function changePassword(change: PasswordChange): Promise<void> {
  return requestApi({ method: 'PUT', url: '/me/password', data: change });
}

export function signOutOtherDevices(): Promise<void> {
  return requestApi({ method: 'DELETE', url: '/me/other-logins' });
}

/** Whether the server can mail a reset code: undefined during the request, and assumed when it cannot be asked. */
export function useIsResetMailAvailable(): boolean | undefined {
  const { data, isFetching, failureCount } = useQuery({
    queryKey: ['password-reset-availability'],
    queryFn: ({ signal }) => requestApi<PasswordResetAvailability>({ url: '/auth/password-reset', signal }),
  });
  if (data) return data.available;
  return isFetching && failureCount === 0 ? undefined : true;
}

export function requestResetCode(email: string): Promise<void> {
  return requestApi({ method: 'POST', url: '/auth/password-reset/codes', data: { email } });
}

export function redeemReceipt(receipt: PurchaseReceipt): Promise<User> {
  return requestApi<User>({ method: 'POST', url: '/me/premium', data: receipt });
}

export function requestAccountDeletion(confirmation: string): Promise<void> {
  return requestApi({ method: 'DELETE', url: '/me', data: { confirmation } });
}
