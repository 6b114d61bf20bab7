import type { User } from '@ironweek/core/accounts/user';
import type { LoadTypeLookup } from '@ironweek/core/sessions/session-summary';

import type { KeyValueStorage } from '../../platform/key-value-storage';
import type { SecureStorage } from '../../platform/secure-storage';
import { ApiError } from '../api/api-error';
import { type AuthenticatedClient, createAuthenticatedClient, type StoredTokens } from '../api/authenticated-client';
import type { ApiRequest, SendRequest } from '../api/http-client';
import { parseStoredJson, ScopedStorage } from '../storage/scoped-storage';
import { getAccountKeyPrefix, SECURE_TOKENS_KEY } from '../storage/storage-keys';
import { openSynchronousStorage, type SynchronousStorage } from '../storage/synchronous-storage';
import { INITIAL_CHECKPOINT, type SyncCheckpoint, SyncEngine } from '../sync/sync-engine';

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

export function saveTokens(secureStorage: SecureStorage, userId: string, tokens: StoredTokens): Promise<void> {
  return secureStorage.setItem(SECURE_TOKENS_KEY, JSON.stringify({ userId, tokens }));
}

export async function readTokens(secureStorage: SecureStorage, userId: string): Promise<StoredTokens | undefined> {
  const text = await secureStorage.getItem(SECURE_TOKENS_KEY);
  const stored = parseStoredJson(text) as { userId: string; tokens: StoredTokens } | undefined;
  return stored?.userId === userId ? stored.tokens : undefined;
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
  { keepQueue }: { keepQueue: boolean },
): Promise<void> {
  const prefix = getAccountKeyPrefix(userId);
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(prefix));
  await storage.removeItems(keepQueue ? keys.filter((key) => !key.startsWith(`${prefix}queue/`)) : keys);
}

/** Loads the account from the phone, without a request. Returns null when its tokens or its user are missing. */
export async function openAccount(
  userId: string,
  dependencies: AccountDependencies,
  listeners: AccountListeners,
): Promise<Account | null> {
  const { secureStorage } = dependencies;
  const [initialTokens, keys] = await Promise.all([readTokens(secureStorage, userId), dependencies.storage.listKeys()]);
  const storage = new ScopedStorage(dependencies.storage, getAccountKeyPrefix(userId), keys);
  const state = await storage.read('state');
  const user = parseStoredJson(state.get('user')) as User | undefined;
  if (!initialTokens || !user) return null;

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
  const checkpoint = (parseStoredJson(state.get('checkpoint')) as SyncCheckpoint | undefined) ?? INITIAL_CHECKPOINT;
  const engine = new SyncEngine({ ...dependencies, storage, request: client.request, user, checkpoint });
  const [stores] = await Promise.all([
    openSynchronousStorage(storage, listeners.onWriteSettled),
    engine.entities.preload(),
  ]);

  function close(): void {
    isClosed = true;
    engine.close();
    storage.close();
  }

  return { client, engine, stores, close };
}
