import type { PlatformAdapters } from '@ironweek/app/platform/platform-adapters';
import { AccountManager } from '@ironweek/app/services/account/account-manager';
import type { SendRequest } from '@ironweek/app/services/api/http-client';
import type { User } from '@ironweek/core/accounts/user';
import { buildUser } from '../fixtures/users';

/** Leaves `adapters` as a sign-up would, so that the next launch opens signed in without a server. */
export async function storeLogin(adapters: PlatformAdapters, overrides: Partial<User> = {}): Promise<User> {
  const user = buildUser(overrides);
  const manager = new AccountManager({
    ...adapters,
    sendRequest: (async () => ({ accessToken: 'access', refreshToken: 'refresh', user })) as SendRequest,
    lookupCatalogExercise: () => undefined,
    getNowMs: Date.now,
    onChange: () => undefined,
  });
  await manager.signUp({ ...user, password: 'unused', disclaimerAccepted: true });
  await manager.stop();
  return user;
}
