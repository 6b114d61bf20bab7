import type { SignInRequest, SignUpRequest } from '@ironweek/core/accounts/credentials';
import type { PasswordReset } from '@ironweek/core/accounts/password-reset';
import type { ProfileUpdate, User } from '@ironweek/core/accounts/user';
import { useState } from 'react';

import type { AccountStatus } from '../services/account/account-manager';
import { getAccountManager, requireAccount } from '../services/account/current-account';
import { useAccountSelector, useEngineSelector } from './account-selector';
import { getDeviceTimeZone } from './today';

export { onAccountClosed } from '../services/account/start-account-manager';

export function useAccountStatus(): AccountStatus {
  return useAccountSelector((state) => state?.status ?? 'starting');
}

export function useOptionalUser(): User | null {
  return useEngineSelector((engine) => engine?.profile.getUser() ?? null);
}

/** For components that mount while signed in. One that outlives the login, in an exit animation, keeps a user. */
export function useUser(): User {
  const currentUser = useOptionalUser();
  const [initialUser] = useState(currentUser);
  const user = currentUser ?? initialUser;
  if (!user) throw new Error('useUser was called while no account is signed in');
  return user;
}

export function getUser(): User {
  return requireAccount().engine.profile.getUser();
}

/** Applies `patch` at once and sends it through the queue. */
export async function updateProfile(patch: ProfileUpdate): Promise<void> {
  await requireAccount().engine.profile.update(patch);
}

/** Adopts the user that a response carried, for example after a purchase or a coach enrollment. */
export async function setConfirmedUser(user: User): Promise<void> {
  const { profile } = requireAccount().engine;
  if (user.id === profile.getUser().id) await profile.setConfirmedUser(user);
}

export function signUp(request: Omit<SignUpRequest, 'timeZone'>): Promise<void> {
  return getAccountManager().signUp({ ...request, timeZone: getDeviceTimeZone() });
}

export function signIn(request: SignInRequest): Promise<void> {
  return getAccountManager().signIn(request);
}

/** Signs in with the new password, and signs out every other device. */
export function resetPassword(request: PasswordReset): Promise<void> {
  return getAccountManager().resetPassword(request);
}

/** Removes the account's data from the phone, except for the queue, which its next sign-in sends. */
export function signOut(): Promise<void> {
  return getAccountManager().signOut();
}

/** Signs out and removes everything of the account, once `DELETE /me` has succeeded. */
export function removeDeletedAccount(): Promise<void> {
  return getAccountManager().signOut('deleted');
}

/** Discards the tokens and keeps the account's data, so that only the password opens it again. */
export function requireSignIn(): Promise<void> {
  return getAccountManager().signOut('expired');
}

/** The email of the account whose login expired on this phone. */
export function useExpiredLoginEmail(): string | null {
  return useAccountSelector((state) => (state?.login?.closeReason === 'expired' ? state.login.email : null));
}

export function useNeedsOnboarding(): boolean {
  return useEngineSelector((engine) => engine?.profile.getUser().onboardingCompleted === false);
}

export function completeOnboarding(): Promise<void> {
  return updateProfile({ onboardingCompleted: true });
}

export function useIsLockEnabled(): boolean {
  return useAccountSelector((state) => state?.login?.isLockEnabled ?? false);
}

/** With the lock enabled, a launch stops at the status `locked` until `unlockAccount` or `requireSignIn`. */
export function setLockEnabled(isLockEnabled: boolean): Promise<void> {
  return getAccountManager().setLockEnabled(isLockEnabled);
}

export function unlockAccount(): Promise<void> {
  return getAccountManager().unlock();
}

/** Reads the phone's storage again after the status `failed`. */
export function retryStartup(): Promise<void> {
  return getAccountManager().start();
}
