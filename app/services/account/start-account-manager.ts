import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { Image } from 'expo-image';

import type { PlatformAdapters } from '../../platform/platform-adapters';
import { createHttpClient } from '../api/http-client';
import { clearQueryCache, restoreQueryCache } from '../api/query-client';
import { AccountManager } from './account-manager';
import { accountManagerStore } from './current-account';
import type { CloseReason } from './stored-state';

type CloseListener = (reason: CloseReason) => unknown;

const closeListeners = new Set<CloseListener>();

/** Calls `listener` whenever a login ends, to drop what a feature holds for the account. Returns `unsubscribe`. */
export function onAccountClosed(listener: CloseListener): () => void {
  closeListeners.add(listener);
  return () => closeListeners.delete(listener);
}

/** Connects an account manager to the device's adapters and restores the last login. Returns `stop`. */
export function startAccountManager(platform: PlatformAdapters): () => void {
  const captureError = (error: unknown) => platform.crashReporter.captureError(error);
  const deviceCleanUps: CloseListener[] = [
    clearQueryCache,
    () => platform.notifications.cancelAll(),
    () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
  ];
  const manager = new AccountManager({
    storage: platform.storage,
    secureStorage: platform.secureStorage,
    sendRequest: createHttpClient({ baseURL: platform.apiBaseUrl }),
    lookupCatalogExercise: (exerciseId) => getCatalogExercise(exerciseId),
    getNowMs: () => Date.now(),
    onChange: () => accountManagerStore.setState({}),
    onAccountOpened: (account) => restoreQueryCache(account.stores),
    onAccountClosed: (reason) => {
      Promise.all([...deviceCleanUps, ...closeListeners].map(async (listener) => listener(reason))).catch(captureError);
    },
  });
  accountManagerStore.setState({ manager });
  manager.start().catch(captureError);

  return () => {
    manager.stop().catch(captureError);
    clearQueryCache();
    accountManagerStore.setState({ manager: null });
  };
}
