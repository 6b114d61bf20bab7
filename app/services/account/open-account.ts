import type { User } from '@ironweek/core/accounts/user';
import type { LoadTypeLookup } from '@ironweek/core/sessions/session-summary';

import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { SecureStorage } from '../../platform/secure-storage';
import { ApiError } from '../api/api-error';
import { type AuthenticatedClient, createAuthenticatedClient } from '../api/authenticated-client';
import type { ApiRequest, SendRequest } from '../api/http-client';
import { parseStoredValue, ScopedStorage } from '../storage/scoped-storage';
import { getAccountKeyPrefix } from '../storage/storage-keys';
import { openSynchronousStorage, type SynchronousStorage } from '../storage/synchronous-storage';
import { checkpointSchema, INITIAL_CHECKPOINT, SyncEngine } from '../sync/sync-engine';
import { type Login, parseUser, readTokens, saveTokens } from './stored-state';

export interface AccountDependencies {
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  sendRequest: SendRequest;
  lookupCatalogExercise: LoadTypeLookup;
  getNowMs(): number;
  /** The account state or any of the account's data may have changed. */
  onChange(): void;
}

interface AccountListeners {
  onLoginRejected(errorCode: string): void;
  onWriteSettled(error: unknown): void;
}

/** The services of the signed-in account. None of them can reach another account's tokens or data. */
export interface Account {
  client: AuthenticatedClient;
  engine: SyncEngine;
  stores: SynchronousStorage;
  close(): void;
}

/** Stores what `openAccount` needs. A new account has no history to download. */
export async function initializeAccountData(
  storage: KeyValueStorage,
  user: User,
  isNewAccount: boolean,
): Promise<void> {
  const scope = new ScopedStorage(storage, getAccountKeyPrefix(user.id), []);
  await scope.write('state', 'user', JSON.stringify(user));
  if (!isNewAccount) return;
  await scope.write('state', 'checkpoint', JSON.stringify({ ...INITIAL_CHECKPOINT, isFirstSyncComplete: true }));
}

export async function removeAccountData(
  storage: KeyValueStorage,
  userId: string,
  { keepUnsynced }: { keepUnsynced: boolean },
): Promise<void> {
  const prefix = getAccountKeyPrefix(userId);
  // A cursor that outlived its rows would keep the next sign-in from downloading them.
  await storage.removeItem(`${prefix}state/checkpoint`);
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  const keptPrefixes = keepUnsynced ? [`${prefix}queue/`, `${prefix}quarantine/`] : [];
  await storage.removeItems(keys.filter((key) => !keptPrefixes.some((keptPrefix) => key.startsWith(keptPrefix))));
}

/** Loads the account from the phone, without a request. Returns null when its tokens are missing. */
export async function openAccount(
  login: Login,
  dependencies: AccountDependencies,
  listeners: AccountListeners,
): Promise<Account | null> {
  const { userId } = login;
  const { secureStorage } = dependencies;
  const [initialTokens, keys] = await Promise.all([readTokens(secureStorage, userId), dependencies.storage.listKeys()]);
  if (!initialTokens) return null;
  const storage = new ScopedStorage(dependencies.storage, getAccountKeyPrefix(userId), keys);
  const state = await storage.read('state');
  const user = parseUser(state.get('user'), login, dependencies.getNowMs());

  let isClosed = false;
  function requireOpenLogin(): void {
    if (isClosed) throw new ApiError('unauthorized', 401, `the login of user ${userId} has ended on this phone`);
  }
  const client = createAuthenticatedClient({
    ...dependencies,
    initialTokens,
    // A caller would store a late response in the query cache or a store, which the next account reads.
    sendRequest: async <Body>(request: ApiRequest) => {
      requireOpenLogin();
      return dependencies.sendRequest<Body>(request).finally(requireOpenLogin);
    },
    saveTokens: async (tokens) => {
      if (!isClosed) await saveTokens(secureStorage, userId, tokens);
    },
    onLoginRejected: (errorCode) => {
      if (!isClosed) listeners.onLoginRejected(errorCode);
    },
  });
  // After a corrupt checkpoint, the history is shown while it is pulled again.
  const checkpoint = parseStoredValue(checkpointSchema, state.get('checkpoint')) ?? {
    ...INITIAL_CHECKPOINT,
    isFirstSyncComplete: state.has('checkpoint'),
  };
  const engine = new SyncEngine({ ...dependencies, storage, request: client.request, user, checkpoint });
  const [stores] = await Promise.all([
    // The throttled query cache can write after `close`, and that rejection is not a storage fault.
    openSynchronousStorage(storage, (error) => {
      if (!isClosed) listeners.onWriteSettled(error);
    }),
    engine.entities.preload(),
  ]);

  function close(): void {
    isClosed = true;
    engine.close();
    storage.close();
  }

  return { client, engine, stores, close };
}
