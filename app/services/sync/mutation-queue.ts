import type { ProfileUpdate } from '@ironweek/core/accounts/user';
import type { MetricEdit } from '@ironweek/core/metrics/merge-metrics';
import type { EntityChange } from '@ironweek/core/sync/changes';
import { getEntityDefinition, isEntityType } from '@ironweek/core/sync/registry';
import { compact, sortBy } from 'es-toolkit/array';
import { noop } from 'es-toolkit/function';

import { parseStoredJson, type ScopedStorage } from '../storage/scoped-storage';
import { createSerialExecutor } from '../storage/serial-executor';
import type { Quarantine } from './quarantine';
import { isQueueEntry, type RecoveredEntry, type StoredEntry } from './queue-recovery';

/** A metric without `metricEdit` replaces the stored one whole. */
export type EntityMutation = EntityChange & { metricEdit?: MetricEdit };
export type Mutation = EntityMutation | { type: 'profile'; key: string; patch: ProfileUpdate };
export type MutationType = Mutation['type'];

/** The server's reason for refusing a mutation. */
export interface SyncFailure {
  code: string;
  status: number | null;
  message: string;
}

export interface QueueEntry {
  sequence: number;
  mutation: Mutation;
  failure: SyncFailure | null;
}

export function getEntryName({ type, key }: { type: string; key: string }): string {
  return `${type}/${key}`;
}

/**
 * The writes that the server has not confirmed: the latest one per entity, each in its own stored value. Memory changes
 * only after storage has, so nothing is shown that a kill could lose.
 */
export class MutationQueue {
  /** In sequence order. */
  private readonly entries = new Map<string, QueueEntry>();
  private readonly runSerially = createSerialExecutor();
  private entryList: readonly QueueEntry[] | null = null;
  private nextSequence = 0;

  constructor(
    private readonly storage: ScopedStorage,
    private readonly quarantine: Quarantine,
    private readonly onChange: (type: MutationType) => void,
  ) {}

  /** A corrupt entry moves to the quarantine, and the result of `recoverEntry` is queued last. */
  async load(recoverEntry: (stored: StoredEntry) => Promise<RecoveredEntry>): Promise<void> {
    const validEntries: QueueEntry[] = [];
    const corruptEntries: StoredEntry[] = [];
    for (const [name, text] of await this.storage.read('queue')) {
      const [type = '', key = ''] = name.split('/');
      // The entry of a later release stays in storage for that release.
      if (type !== 'profile' && !isEntityType(type)) continue;
      const stored: StoredEntry = { type, key, text: text ?? '' };
      const value = parseStoredJson(text);
      if (isQueueEntry(stored, value)) validEntries.push(value);
      else corruptEntries.push(stored);
    }
    for (const entry of sortBy(validEntries, ['sequence'])) {
      this.entries.set(getEntryName(entry.mutation), entry);
      this.nextSequence = entry.sequence + 1;
    }
    for (const stored of corruptEntries) {
      const { mutation, recovery } = await recoverEntry(stored);
      const entry = mutation ? { sequence: this.nextSequence++, mutation, failure: null } : null;
      if (entry) this.entries.set(getEntryName(stored), entry);
      this.quarantine.addValue({ ...stored, recovery });
      // A full storage must not stop the launch. The corrupt value then stays, and the next launch recovers it again.
      await this.writeEntry(stored, entry).catch(noop);
    }
    this.entryList = null;
  }

  listEntries(): readonly QueueEntry[] {
    return (this.entryList ??= [...this.entries.values()]);
  }

  getEntry(type: string, key: string): QueueEntry | undefined {
    return this.entries.get(getEntryName({ type, key }));
  }

  /**
   * Returns the earliest entry that has not failed and refers to no entity whose own save is queued. The entries of
   * `sentMutations` count as dequeued.
   */
  findSendableEntry(sentMutations?: WeakSet<Mutation>): QueueEntry | undefined {
    for (const entry of this.entries.values()) {
      if (entry.failure || sentMutations?.has(entry.mutation)) continue;
      if (!this.hasQueuedDependency(entry.mutation, sentMutations)) return entry;
    }
    return undefined;
  }

  /** Replaces a queued mutation of the same entity, and takes over its position. */
  enqueue(mutation: Mutation): Promise<void> {
    return this.runSerially(() => {
      const sequence = this.getEntry(mutation.type, mutation.key)?.sequence ?? this.nextSequence++;
      return this.writeEntry(mutation, { sequence, mutation, failure: null });
    });
  }

  /** Does nothing when a later mutation has replaced `entry`. */
  dequeue(entry: QueueEntry): Promise<void> {
    return this.replaceEntry(entry, null);
  }

  /** Does nothing when a later mutation has replaced `entry`. A null `failure` makes the entry pending again. */
  setFailure(entry: QueueEntry, failure: SyncFailure | null): Promise<void> {
    return this.replaceEntry(entry, { ...entry, failure });
  }

  private hasQueuedDependency(mutation: Mutation, sentMutations?: WeakSet<Mutation>): boolean {
    if (mutation.type === 'profile' || !mutation.entity) return false;
    const references = getEntityDefinition(mutation.type).getReferences?.(mutation.entity) ?? {};
    return Object.entries(references).some(([type, keys]) =>
      compact(keys).some((key) => {
        const dependency = this.getEntry(type, key)?.mutation;
        return dependency && 'entity' in dependency && dependency.entity !== null && !sentMutations?.has(dependency);
      }),
    );
  }

  private replaceEntry({ mutation }: QueueEntry, nextEntry: QueueEntry | null): Promise<void> {
    return this.runSerially(async () => {
      if (this.getEntry(mutation.type, mutation.key)?.mutation === mutation) await this.writeEntry(mutation, nextEntry);
    });
  }

  private async writeEntry(mutation: Pick<Mutation, 'type' | 'key'>, entry: QueueEntry | null): Promise<void> {
    const name = getEntryName(mutation);
    await this.quarantine.flush();
    await this.storage.write('queue', name, entry && JSON.stringify(entry));
    if (entry) this.entries.set(name, entry);
    else this.entries.delete(name);
    this.entryList = null;
    this.onChange(mutation.type);
  }
}
