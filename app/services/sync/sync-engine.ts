import type { User } from '@ironweek/core/accounts/user';
import type { LoadTypeLookup } from '@ironweek/core/sessions/session-summary';
import { ENTITY_TYPES } from '@ironweek/core/sync/registry';
import { noop } from 'es-toolkit/function';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';

import { hasErrorCode, isConnectionError, isPermanentError } from '../api/api-error';
import type { SendRequest } from '../api/http-client';
import type { ScopedStorage } from '../storage/scoped-storage';
import { StorageWriteError } from '../storage/storage-error';
import { EntityStore } from './entity-store';
import type { Mutation, QueueEntry } from './mutation-queue';
import { ProfileStore } from './profile-store';
import { Quarantine } from './quarantine';
import { fetchChanges, sendChange, sendProfileUpdate } from './sync-requests';
import { SyncScheduler } from './sync-scheduler';

/** How far the phone has read the change feed. */
export const checkpointSchema = z.object({
  cursor: z.string().nullable(),
  syncEpoch: z.string().nullable(),
  /** The types known when `cursor` was saved. A release with more types pulls from zero. */
  entityTypes: z.array(z.string()),
  isFirstSyncComplete: z.boolean(),
});
type SyncCheckpoint = z.infer<typeof checkpointSchema>;

export const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  syncEpoch: null,
  entityTypes: [],
  isFirstSyncComplete: false,
};

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last pass failed; null when it succeeded. */
  error: unknown;
  lastSyncedAtMs: number | null;
  /** Null once the account's history has been downloaded. `totalCount` is 0 until the first page arrives. */
  firstSync: { loadedCount: number; totalCount: number } | null;
  /** As of the last pull. */
  unreadNotificationCount?: number;
}

interface SyncEngineOptions {
  storage: ScopedStorage;
  request: SendRequest;
  user: User;
  checkpoint: SyncCheckpoint;
  lookupCatalogExercise: LoadTypeLookup;
  getNowMs(): number;
  /** Entities, the user, the queue or the status may have changed. */
  onChange(): void;
}

/** Keeps one account's local data and the server's equal. Requests never overlap, so responses apply in order. */
export class SyncEngine {
  readonly entities: EntityStore;
  readonly profile: ProfileStore;
  readonly quarantine: Quarantine;
  status: SyncStatus;
  private readonly scheduler = new SyncScheduler(() => this.runPass());
  private readonly unconfirmedMutations = new WeakSet<Mutation>();
  private checkpoint: SyncCheckpoint;
  private isPullRequested = false;
  private isFullPullRequested: boolean;
  private isClosed = false;

  constructor(private readonly options: SyncEngineOptions) {
    const { checkpoint } = options;
    const onEnqueue = () => this.scheduler.requestPass();
    const onCorruption = () => this.requestFullPull();
    this.quarantine = new Quarantine(options.storage, () => options.onChange());
    this.entities = new EntityStore({ ...options, quarantine: this.quarantine, onEnqueue, onCorruption });
    this.profile = new ProfileStore(options.user, { ...options, queue: this.entities.queue, onEnqueue });
    this.checkpoint = checkpoint;
    this.isFullPullRequested = ENTITY_TYPES.some((type) => !checkpoint.entityTypes.includes(type));
    const firstSync = checkpoint.isFirstSyncComplete ? null : { loadedCount: 0, totalCount: 0 };
    this.status = { isSyncing: false, error: null, lastSyncedAtMs: null, firstSync };
  }

  /** From now on, a write is sent without a call to `syncNow`, and a failed pass is repeated. */
  startAutomaticSync(): void {
    this.scheduler.start();
  }

  close(): void {
    this.isClosed = true;
    this.scheduler.stop();
  }

  /** Sends the queue and pulls. Never rejects: `status.error` holds a failure. */
  syncNow(): Promise<void> {
    this.isPullRequested = true;
    return this.scheduler.runNow();
  }

  async retryEntry(entry: QueueEntry): Promise<void> {
    await this.entities.queue.setFailure(entry, null);
    await this.syncNow();
  }

  /** Reverts the entity to the version that the server confirmed, if there is one. */
  async discardEntry(entry: QueueEntry): Promise<void> {
    await this.entities.queue.dequeue(entry);
    this.scheduler.requestPass();
  }

  private async runPass(): Promise<boolean> {
    this.updateStatus({ isSyncing: true });
    try {
      await this.exchangeChanges();
      this.updateStatus({ isSyncing: false, error: null, lastSyncedAtMs: this.options.getNowMs() });
      return true;
    } catch (error) {
      if (error instanceof StorageWriteError) await this.pushWithoutConfirmation().catch(noop);
      this.updateStatus({ isSyncing: false, error });
      return false;
    }
  }

  private async exchangeChanges(): Promise<void> {
    await this.entities.correctQueuedTimestamps();
    let pushError: unknown = null;
    while (!this.isClosed) {
      if (this.isFullPullRequested) await this.resetCursor();
      // Nothing is sent before the epoch is known, or a restore that loses the write could go unnoticed.
      const canPush = this.checkpoint.syncEpoch !== null && pushError === null;
      const entry = canPush ? this.entities.queue.findSendableEntry() : undefined;
      if (entry) {
        // A write that the server keeps failing must not keep the phone from pulling.
        await this.pushEntry(entry).catch((error: unknown) => (pushError = error));
        if (isConnectionError(pushError)) break;
      } else if (this.isPullRequested) {
        await this.pullPage();
      } else {
        break;
      }
    }
    if (pushError !== null) throw pushError;
  }

  private async pushEntry(entry: QueueEntry): Promise<void> {
    const { mutation } = entry;
    const { request } = this.options;
    try {
      if (mutation.type === 'profile')
        await this.profile.setConfirmedUser(await sendProfileUpdate(request, mutation.patch));
      else await this.entities.applyConfirmedChanges([await sendChange(request, mutation)]);
      await this.entities.queue.dequeue(entry);
    } catch (error) {
      if (!isPermanentError(error)) throw error;
      await this.entities.queue.setFailure(entry, { code: error.code, status: error.status, message: error.message });
    }
  }

  /** A full storage cannot dequeue. The server still gets every write, because the user may delete the app to make room. */
  private async pushWithoutConfirmation(): Promise<void> {
    const findMutation = () => this.entities.queue.findSendableEntry(this.unconfirmedMutations)?.mutation;
    for (let mutation = findMutation(); mutation; mutation = findMutation()) {
      try {
        if (mutation.type !== 'profile') await sendChange(this.options.request, mutation);
      } catch (error) {
        if (!isPermanentError(error)) throw error;
      }
      this.unconfirmedMutations.add(mutation);
    }
  }

  /** Storage writes apply in call order, so the cursor is reset before a valid value replaces the corrupt partition. */
  private requestFullPull(): void {
    this.isFullPullRequested = true;
    // The next pass repeats a failed write, and reports its error.
    this.saveCheckpoint({ cursor: null }).catch(noop);
    this.scheduler.requestPass();
  }

  private async resetCursor(): Promise<void> {
    await this.saveCheckpoint({ cursor: null, entityTypes: ENTITY_TYPES });
    this.isFullPullRequested = false;
    this.isPullRequested = true;
  }

  private async pullPage(): Promise<void> {
    // Cleared before the request, so that a pull requested while it is in flight is not lost.
    this.isPullRequested = false;
    let isComplete = false;
    try {
      isComplete = await this.fetchAndApplyPage();
    } catch (error) {
      if (this.checkpoint.cursor === null || !hasErrorCode(error, 'invalid_cursor')) throw error;
      this.isFullPullRequested = true;
    } finally {
      this.isPullRequested ||= !isComplete;
    }
  }

  /** Returns whether the feed has been read to its end. */
  private async fetchAndApplyPage(): Promise<boolean> {
    const { confirmationCount } = this.profile;
    const { changes, syncEpoch, ...page } = await fetchChanges(this.options.request, this.checkpoint.cursor);
    if (this.checkpoint.syncEpoch !== null && syncEpoch !== this.checkpoint.syncEpoch) {
      await this.entities.enqueueConfirmedVersions();
      await this.saveCheckpoint({ cursor: null, syncEpoch });
      return false;
    }

    // A request outside the queue, such as a purchase, may have confirmed a newer user meanwhile.
    if (confirmationCount === this.profile.confirmationCount) await this.profile.setConfirmedUser(page.user);
    await this.entities.applyConfirmedChanges(changes);
    const isLastPage = page.nextCursor === null;
    const isFirstSyncComplete = this.checkpoint.isFirstSyncComplete || isLastPage;
    const cursor = this.isFullPullRequested ? null : page.syncCursor;
    await this.saveCheckpoint({ cursor, syncEpoch, isFirstSyncComplete });
    if (isLastPage && !this.isFullPullRequested) await this.entities.repairPartitions();

    const loadedCount = (this.status.firstSync?.loadedCount ?? 0) + changes.length;
    const totalCount = loadedCount + page.remainingCount;
    // A resumed download is no longer paused, although its pass has not ended.
    this.updateStatus({
      ...(isFirstSyncComplete ? { firstSync: null } : { firstSync: { loadedCount, totalCount }, error: null }),
      unreadNotificationCount: page.unreadNotificationCount,
    });
    return isLastPage;
  }

  private async saveCheckpoint(changes: Partial<SyncCheckpoint>): Promise<void> {
    const checkpoint = { ...this.checkpoint, ...changes };
    if (isEqual(checkpoint, this.checkpoint)) return;
    await this.options.storage.write('state', 'checkpoint', JSON.stringify(checkpoint));
    this.checkpoint = checkpoint;
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.options.onChange();
  }
}
