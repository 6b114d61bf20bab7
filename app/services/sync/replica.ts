import { getMonth } from '@ironweek/core/dates/local-date';
import type { EntityChange, EntityVersion } from '@ironweek/core/sync/changes';
import { type Entity, type EntityType, getEntityDefinition } from '@ironweek/core/sync/registry';
import { groupBy } from 'es-toolkit/array';
import { memoize, noop } from 'es-toolkit/function';

import { PartitionedMap, type PartitionListeners, type RowCodec } from '../storage/partitioned-map';
import type { ScopedStorage } from '../storage/scoped-storage';
import { createSerialExecutor } from '../storage/serial-executor';
import { hasShape, isDateText } from '../storage/shape-check';

const SINGLE_PARTITION_NAME = 'all';

/** The second element is the entity, or the `updatedAt` of a tombstone. */
type VersionRow = [key: string, version: Entity | string];
type MonthRow = [key: string, month: string];
export type VersionUpdate = readonly [key: string, version: EntityVersion | undefined];

function createVersionCodec(type: EntityType): RowCodec<EntityVersion, VersionRow> {
  const { schema } = getEntityDefinition(type);
  return {
    encode: (key, { entity, updatedAt }) => [key, entity ?? updatedAt],
    isValid: (row) => typeof row[0] === 'string' && (isDateText(row[1]) || hasShape(schema, row[1])),
    decode: ({ 0: key, 1: version }) => [
      key,
      typeof version === 'string'
        ? { updatedAt: version, entity: null }
        : { updatedAt: version.updatedAt, entity: version },
    ],
  };
}

const monthCodec: RowCodec<string, MonthRow> = {
  encode: (key, month) => [key, month],
  isValid: (row) => typeof row[0] === 'string' && typeof row[1] === 'string',
  decode: (row) => row,
};

interface ReplicaListeners extends PartitionListeners {
  /** Updates data that is derived from one partition. It is called again when an interrupted `apply` is repeated. */
  updateDerivedData?(partitionName: string, updates: VersionUpdate[]): Promise<void>;
}

/** The versions of one entity type that the server has confirmed. Queued writes are not in it. */
export class Replica {
  readonly partitions: PartitionedMap<EntityVersion, VersionRow>;
  /** The month of each id, partitioned by the id's first character. Null when the key implies the partition. */
  private readonly monthIndex: PartitionedMap<string, MonthRow> | null;
  private readonly corruptIndexNames = new Set<string>();
  private readonly runSerially = createSerialExecutor();
  private readonly loadedKeys = new Set<string>();

  constructor(
    private readonly type: EntityType,
    storage: ScopedStorage,
    private readonly listeners: ReplicaListeners,
  ) {
    const { isMonthly, keyField } = getEntityDefinition(type);
    this.partitions = new PartitionedMap(storage, `entities/${type}`, createVersionCodec(type), listeners);
    this.monthIndex =
      isMonthly && keyField !== 'date'
        ? new PartitionedMap(storage, `month-index/${type}`, monthCodec, {
            onChange: noop,
            onCorruption: (name) => this.corruptIndexNames.add(name),
          })
        : null;
  }

  /** Returns undefined for an id that the replica has never held. */
  async findPartitionName(key: string): Promise<string | undefined> {
    if (!this.monthIndex) return getEntityDefinition(this.type).isMonthly ? getMonth(key) : SINGLE_PARTITION_NAME;
    const indexName = key.charAt(0);
    await this.monthIndex.load(indexName, indexName);
    if (this.corruptIndexNames.has(indexName)) await this.runSerially(() => this.rebuildMonthIndex(indexName));
    return (await this.monthIndex.read(indexName)).get(key);
  }

  /** Keeps the partition of `key` in memory, also after the entity is first confirmed or moves to another month. */
  async loadVersion(key: string): Promise<EntityVersion | undefined> {
    this.loadedKeys.add(key);
    const name = await this.findPartitionName(key);
    if (name === undefined) return undefined;
    await this.partitions.load(name, name);
    return (await this.partitions.read(name)).get(key);
  }

  /** Stores those of `changes` that are not outdated. Their keys must be distinct. Idempotent. */
  async apply(changes: readonly EntityChange[]): Promise<void> {
    const readPartition = memoize((name: string) => this.partitions.read(name));
    const writes: { key: string; version: EntityVersion; sourceName?: string; targetName: string }[] = [];
    for (const { key, updatedAt, entity } of changes) {
      const sourceName = await this.findPartitionName(key);
      const storedVersion = sourceName === undefined ? undefined : (await readPartition(sourceName)).get(key);
      if (storedVersion && storedVersion.updatedAt > updatedAt) continue;
      const entityMonth = this.monthIndex && entity && 'date' in entity ? getMonth(entity.date) : undefined;
      const targetName = entityMonth ?? sourceName ?? getMonth(updatedAt);
      writes.push({ key, version: { updatedAt, entity }, sourceName, targetName });
    }

    // This order keeps an entity only in the month that the index names, wherever a kill interrupts it.
    const moves = writes.filter(({ sourceName, targetName }) => sourceName !== targetName);
    for (const { key, sourceName } of moves) {
      if (sourceName !== undefined) await this.updatePartition(sourceName, [[key, undefined]]);
    }
    for (const [indexName, group] of Object.entries(groupBy(moves, ({ key }) => key.charAt(0)))) {
      await this.monthIndex?.update(
        indexName,
        group.map(({ key, targetName }) => [key, targetName]),
      );
    }
    for (const [name, group] of Object.entries(groupBy(writes, ({ targetName }) => targetName))) {
      if (group.some(({ key }) => this.loadedKeys.has(key))) await this.partitions.load(name, name);
      await this.updatePartition(
        name,
        group.map(({ key, version }) => [key, version]),
      );
    }
  }

  /** A pull cannot repair the index, because a tombstone does not name the month that holds its entity. */
  private async rebuildMonthIndex(indexName: string): Promise<void> {
    if (!this.corruptIndexNames.has(indexName)) return;
    const rows: MonthRow[] = [];
    for (const month of this.partitions.listNames()) {
      for (const key of (await this.partitions.read(month)).keys()) {
        if (key.startsWith(indexName)) rows.push([key, month]);
      }
    }
    await this.monthIndex?.update(indexName, rows);
    this.corruptIndexNames.delete(indexName);
  }

  private async updatePartition(name: string, updates: VersionUpdate[]): Promise<void> {
    await this.partitions.update(name, updates);
    await this.listeners.updateDerivedData?.(name, updates);
  }
}
