import type { EntityType } from '@ironweek/core/sync/registry';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findAccount, requireAccount } from '../services/account/current-account';
import { StorageWriteError } from '../services/storage/storage-error';
import type { QueueEntry } from '../services/sync/mutation-queue';
import type { CorruptValue } from '../services/sync/quarantine';
import type { SyncStatus } from '../services/sync/sync-engine';
import { useAccountSelector, useEngineSelector } from './account-selector';

export type SyncState = 'synced' | 'pending' | 'failed';

const NO_ENTRIES: readonly never[] = [];
const SIGNED_OUT_STATUS: SyncStatus = { isSyncing: false, error: null, lastSyncedAtMs: null, firstSync: null };

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useSyncState(type: EntityType, key: string): SyncState {
  return useEngineSelector((engine) => {
    const entry = engine?.entities.queue.getEntry(type, key);
    if (!entry) return 'synced';
    return entry.failure ? 'failed' : 'pending';
  });
}

export function useSyncStatus<Result>(select: (status: SyncStatus) => Result): Result {
  return useEngineSelector((engine) => select(engine?.status ?? SIGNED_OUT_STATUS));
}

/** Lists the writes that the server has not confirmed, in queue order. */
export function getQueueEntries(): readonly QueueEntry[] {
  return findAccount()?.engine.entities.queue.listEntries() ?? NO_ENTRIES;
}

export function useQueueEntries(): readonly QueueEntry[] {
  return useEngineSelector(getQueueEntries);
}

/** App-open dates and achievements are written by the app, so they are not shown as the user's pending changes. */
export function isPendingUserChange({ mutation, failure }: QueueEntry): boolean {
  return !failure && mutation.type !== 'appOpen' && mutation.type !== 'achievement';
}

export function getQueueCounts(): { pendingCount: number; failedCount: number } {
  const entries = getQueueEntries();
  return {
    pendingCount: entries.filter(isPendingUserChange).length,
    failedCount: entries.filter((entry) => entry.failure).length,
  };
}

export function useQueueCounts(): ReturnType<typeof getQueueCounts> {
  return useEngineSelector(useShallow(getQueueCounts));
}

export function useCorruptValues(): readonly CorruptValue[] {
  return useEngineSelector((engine) => engine?.quarantine.listValues() ?? NO_ENTRIES);
}

export async function dismissCorruptValue(value: CorruptValue): Promise<void> {
  await requireAccount().engine.quarantine.dismissValue(value);
}

/** Whether a write that no screen awaits, of a draft or of pulled data, has failed. */
export function useHasStorageError(): boolean {
  return useAccountSelector(
    (state) => state?.hasStorageError === true || state?.account?.engine.status.error instanceof StorageWriteError,
  );
}

/** Sends the queue and pulls, for example after an import. Never rejects. */
export async function syncNow(): Promise<void> {
  const account = findAccount();
  await Promise.allSettled([account?.stores.flush(), account?.engine.syncNow()]);
}

export async function retryQueueEntry(entry: QueueEntry): Promise<void> {
  await requireAccount().engine.retryEntry(entry);
}

export async function discardQueueEntry(entry: QueueEntry): Promise<void> {
  await requireAccount().engine.discardEntry(entry);
}
