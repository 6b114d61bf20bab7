import { isPlausibleTime, PLAUSIBLE_TIME_END_MS } from '@ironweek/core/dates/plausible-time';
import { getMonth, type LocalDate } from '@ironweek/core/dates/local-date';
import { trackMetricEdit } from '@ironweek/core/metrics/merge-metrics';
import type { DailyMetric } from '@ironweek/core/metrics/schemas';
import type { Session } from '@ironweek/core/sessions/schemas';
import {
  compareSessions,
  type LoadTypeLookup,
  type SessionSummary,
  summarizeSession,
} from '@ironweek/core/sessions/session-summary';
import { computeUpdatedAt, createChange, type EntityChange, type EntityVersion } from '@ironweek/core/sync/changes';
import {
  type Entity,
  ENTITY_TYPES,
  type EntityInput,
  type EntityType,
  getEntityDefinition,
  getEntityKey,
  type MonthlyType,
  parseEntity,
} from '@ironweek/core/sync/registry';
import { memoize } from 'es-toolkit/function';

import { PartitionedMap } from '../storage/partitioned-map';
import type { ScopedStorage } from '../storage/scoped-storage';
import { createSerialExecutor } from '../storage/serial-executor';
import { CachedView } from './cached-view';
import { type EntityMutation, MutationQueue, type MutationType } from './mutation-queue';
import type { Quarantine } from './quarantine';
import { recoverEntry } from './queue-recovery';
import { Replica, type VersionUpdate } from './replica';
import { summaryCodec, type SummaryRow } from './summary-codec';

interface EntityStoreOptions {
  storage: ScopedStorage;
  quarantine: Quarantine;
  lookupCatalogExercise: LoadTypeLookup;
  getNowMs(): number;
  onChange(): void;
  onEnqueue(): void;
  onCorruption(): void;
}

/** One account's entities as the user sees them: the replicas, overlaid with the queue. */
export class EntityStore {
  readonly queue: MutationQueue;
  private readonly summaries: PartitionedMap<SessionSummary, SummaryRow>;
  private readonly summaryCache = new WeakMap<Session, SessionSummary>();
  private readonly runSerially = createSerialExecutor();

  private readonly getReplica = memoize(
    (type: EntityType) =>
      new Replica(type, this.options.storage, {
        // The summaries of confirmed sessions have their own map, so loading a month leaves their view valid.
        onChange: () => this.invalidateView(type),
        onCorruption: this.options.onCorruption,
        updateDerivedData: type === 'session' ? (month, updates) => this.updateSummaries(month, updates) : undefined,
      }),
  );

  private readonly getView = memoize(
    (type: EntityType) =>
      new CachedView<Entity>((setValue) => {
        for (const partition of this.getReplica(type).partitions.listLoadedPartitions()) {
          partition.forEach(({ entity }, key) => setValue(key, entity));
        }
        for (const { key, entity } of this.listQueuedChanges(type)) setValue(key, entity);
      }),
  );

  private readonly summaryView = new CachedView<SessionSummary>((setValue) => {
    for (const partition of this.summaries.listLoadedPartitions()) {
      partition.forEach((summary, id) => setValue(id, summary));
    }
    for (const change of this.listQueuedChanges('session')) setValue(change.key, this.summarizeVersion(change));
  }, compareSessions);

  constructor(private readonly options: EntityStoreOptions) {
    this.queue = new MutationQueue(options.storage, options.quarantine, (type) => {
      if (type === 'session') this.summaryView.invalidate();
      this.invalidateView(type);
    });
    this.summaries = new PartitionedMap(options.storage, 'summaries', summaryCodec, {
      onChange: () => {
        this.summaryView.invalidate();
        options.onChange();
      },
      onCorruption: options.onCorruption,
    });
  }

  /** Loads the quarantine, the queue, the session summaries and the types that are not monthly. */
  async preload(): Promise<void> {
    const preloadedTypes = ENTITY_TYPES.filter((type) => !getEntityDefinition(type).isMonthly);
    await this.options.quarantine.load();
    await this.queue.load(async (stored) => {
      const { type, key } = stored;
      const confirmedVersion = type === 'profile' ? undefined : await this.getReplica(type).loadVersion(key);
      return recoverEntry(stored, confirmedVersion);
    });
    await Promise.all([
      this.summaries.load(),
      ...preloadedTypes.map((type) => this.getReplica(type).partitions.load()),
    ]);
  }

  /** For a monthly type, lists the loaded months only. */
  list<Type extends EntityType>(type: Type): readonly Entity<Type>[] {
    return this.getView(type).list() as readonly Entity<Type>[];
  }

  get<Type extends EntityType>(type: Type, key: string): Entity<Type> | undefined {
    return this.getView(type).get(key) as Entity<Type> | undefined;
  }

  /** Lists the completed sessions, oldest first. */
  listSessionSummaries(): readonly SessionSummary[] {
    return this.summaryView.list();
  }

  getSessionSummary(id: string): SessionSummary | undefined {
    return this.summaryView.get(id);
  }

  async load<Type extends EntityType>(type: Type, key: string): Promise<Entity<Type> | undefined> {
    await this.getReplica(type).loadVersion(key);
    return this.get(type, key);
  }

  loadRange(type: MonthlyType, startDate: LocalDate, endDate: LocalDate): Promise<void> {
    return this.getReplica(type).partitions.load(getMonth(startDate), getMonth(endDate));
  }

  isRangeLoaded(type: MonthlyType, startDate: LocalDate, endDate: LocalDate): boolean {
    return this.getReplica(type).partitions.listUnloadedNames(getMonth(startDate), getMonth(endDate)).length === 0;
  }

  save<Type extends EntityType>(type: Type, input: EntityInput<Type>): Promise<Entity<Type>> {
    return this.update(type, getEntityKey(type, input), () => input);
  }

  /** Saves the result of `buildInput`, which receives the entity as all earlier writes left it. */
  update<Type extends EntityType>(
    type: Type,
    key: string,
    buildInput: (current: Entity<Type> | undefined) => EntityInput<Type>,
  ): Promise<Entity<Type>> {
    return this.runSerially(async () => {
      const updatedAt = await this.computeNextUpdatedAt(type, key);
      const entity = parseEntity(type, { ...buildInput(this.get(type, key)), updatedAt });
      await this.queue.enqueue(this.buildMutation(createChange(type, entity)));
      this.options.onEnqueue();
      return entity;
    });
  }

  /** Returns the deleted entity, or undefined when there was none. */
  delete<Type extends EntityType>(type: Type, key: string): Promise<Entity<Type> | undefined> {
    return this.runSerially(async () => {
      const updatedAt = await this.computeNextUpdatedAt(type, key);
      const entity = this.get(type, key);
      if (!entity) return undefined;
      await this.queue.enqueue({ type, key, updatedAt, entity: null });
      this.options.onEnqueue();
      return entity;
    });
  }

  /** Stores versions that the server has confirmed. Calls must not overlap. */
  async applyConfirmedChanges(changes: readonly EntityChange[]): Promise<void> {
    for (const type of ENTITY_TYPES) {
      const typeChanges = changes.filter((change) => change.type === type);
      if (typeChanges.length > 0) await this.getReplica(type).apply(typeChanges);
    }
  }

  /** Call it after a complete pull, which replaces only the partitions that have rows. */
  async repairPartitions(): Promise<void> {
    await this.summaries.repair();
    for (const type of ENTITY_TYPES) await this.getReplica(type).partitions.repair();
  }

  /** Queues every confirmed version again, tombstones included, for a server that was restored from a backup. */
  async enqueueConfirmedVersions(): Promise<void> {
    for (const type of ENTITY_TYPES) {
      const { partitions } = this.getReplica(type);
      for (const name of partitions.listNames()) {
        for (const [key, version] of await partitions.read(name)) {
          await this.runSerially(async () => {
            if (this.getQueuedUpdatedAt(type, key) < version.updatedAt)
              await this.queue.enqueue({ type, key, ...version });
          });
        }
      }
    }
  }

  /** Once the clock is plausible, gives a current `updatedAt` to the writes that were queued while it was not. */
  async correctQueuedTimestamps(): Promise<void> {
    for (const { mutation } of this.queue.listEntries()) {
      if (mutation.type === 'profile' || isPlausibleTime(Date.parse(mutation.updatedAt))) continue;
      const { type, key, entity } = mutation;
      // The server accepts an early `updatedAt`, and a version of the same id that the phone lacks is a later edit.
      if (getEntityDefinition(type).keyField === 'id' && Date.parse(mutation.updatedAt) < PLAUSIBLE_TIME_END_MS)
        continue;
      await this.runSerially(async () => {
        const confirmedUpdatedAt = (await this.getReplica(type).loadVersion(key))?.updatedAt ?? '';
        // A confirmed version that is queued after a restore must not supersede later edits.
        if (mutation.updatedAt <= confirmedUpdatedAt || this.queue.getEntry(type, key)?.mutation !== mutation) return;
        const updatedAt = computeUpdatedAt(this.options.getNowMs(), confirmedUpdatedAt);
        if (!isPlausibleTime(Date.parse(updatedAt))) return;
        await this.queue.enqueue({ ...mutation, updatedAt, entity: entity && { ...entity, updatedAt } });
      });
    }
  }

  private buildMutation(change: EntityChange): EntityMutation {
    if (change.type !== 'metric') return change;
    const queued = this.queue.getEntry('metric', change.key)?.mutation as EntityMutation | undefined;
    if (queued && !queued.metricEdit) return change;
    const current = this.get('metric', change.key);
    return { ...change, metricEdit: trackMetricEdit(current, change.entity as DailyMetric, queued?.metricEdit) };
  }

  /** Returns the empty string, which precedes every timestamp, when nothing is queued. */
  private getQueuedUpdatedAt(type: EntityType, key: string): string {
    const mutation = this.queue.getEntry(type, key)?.mutation;
    return mutation && 'updatedAt' in mutation ? mutation.updatedAt : '';
  }

  private async computeNextUpdatedAt(type: EntityType, key: string): Promise<string> {
    const confirmedUpdatedAt = (await this.getReplica(type).loadVersion(key))?.updatedAt ?? '';
    const queuedUpdatedAt = this.getQueuedUpdatedAt(type, key);
    const storedUpdatedAt = queuedUpdatedAt > confirmedUpdatedAt ? queuedUpdatedAt : confirmedUpdatedAt;
    return computeUpdatedAt(this.options.getNowMs(), storedUpdatedAt);
  }

  private listQueuedChanges(type: EntityType): EntityChange[] {
    return this.queue
      .listEntries()
      .map(({ mutation }) => mutation)
      .filter((mutation): mutation is EntityChange => mutation.type === type);
  }

  /** Returns undefined unless `version` is a completed session. */
  private summarizeVersion(version: EntityVersion | undefined): SessionSummary | undefined {
    const session = version?.entity as Session | null | undefined;
    if (session?.state !== 'completed') return undefined;
    const summary =
      this.summaryCache.get(session) ??
      summarizeSession(session, (id) => this.options.lookupCatalogExercise(id) ?? this.get('customExercise', id));
    this.summaryCache.set(session, summary);
    return summary;
  }

  private updateSummaries(month: string, updates: VersionUpdate[]): Promise<void> {
    return this.summaries.update(
      month,
      updates.map(([id, version]) => [id, this.summarizeVersion(version)]),
    );
  }

  private invalidateView(type: MutationType): void {
    if (type !== 'profile') this.getView(type).invalidate();
    this.options.onChange();
  }
}
