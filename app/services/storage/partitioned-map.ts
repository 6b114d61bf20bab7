import { isEqual } from 'es-toolkit/predicate';

import { parseJsonPrefix } from './salvage';
import { parseStoredJson, type ScopedStorage } from './scoped-storage';
import { createSerialExecutor } from './serial-executor';
import type { StorageNamespace } from './storage-keys';

type Partition<Value> = ReadonlyMap<string, Value>;

/** Converts between a map entry and its element in the stored JSON array. */
export interface RowCodec<Value, Row> {
  encode(key: string, value: Value): Row;
  isValid(row: unknown[]): boolean;
  decode(row: Row): [key: string, value: Value];
}

export interface PartitionListeners {
  /** The partitions in memory changed. */
  onChange(): void;
  /** A stored partition is corrupt, and only its valid rows were read. Called once per partition. */
  onCorruption(name: string): void;
}

/** A persistent map with one stored value per partition. Only the ranges passed to `load` stay in memory. */
export class PartitionedMap<Value, Row> {
  private readonly storedNames: Set<string>;
  private readonly loadedPartitions = new Map<string, Partition<Value>>();
  private readonly loadedRanges = new Map<string, [firstName: string, lastName: string]>();
  private readonly reportedNames = new Set<string>();
  private readonly corruptNames = new Set<string>();
  private readonly runSerially = createSerialExecutor();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly namespace: StorageNamespace,
    private readonly codec: RowCodec<Value, Row>,
    private readonly listeners: PartitionListeners,
  ) {
    this.storedNames = new Set(storage.listInitialNames(namespace));
  }

  listNames(): string[] {
    return [...this.storedNames].sort();
  }

  listLoadedPartitions(): Partition<Value>[] {
    return [...this.loadedPartitions.values()];
  }

  listUnloadedNames(firstName: string, lastName: string): string[] {
    return [...this.storedNames].filter(
      (name) => name >= firstName && name <= lastName && !this.loadedPartitions.has(name),
    );
  }

  /** Loads the partitions from `firstName` to `lastName`, inclusive; by default, all. */
  load(firstName = '', lastName = '\uffff'): Promise<void> {
    this.loadedRanges.set(`${firstName}/${lastName}`, [firstName, lastName]);
    return this.runSerially(async () => {
      const names = this.listUnloadedNames(firstName, lastName).sort();
      if (names.length === 0) return;
      for (const [name, text] of await this.storage.read(this.namespace, names)) {
        this.loadedPartitions.set(name, this.parsePartition(name, text));
      }
      this.listeners.onChange();
    });
  }

  /** Returns a partition without keeping it in memory. */
  read(name: string): Promise<Partition<Value>> {
    return this.runSerially(() => this.readPartition(name));
  }

  /** Applies `changes` with at most one write. An undefined value removes its key. */
  update(name: string, changes: readonly (readonly [key: string, value: Value | undefined])[]): Promise<void> {
    return this.runSerially(async () => {
      const partition = new Map(await this.readPartition(name));
      const effectiveChanges = changes.filter(([key, value]) => !isEqual(partition.get(key), value));
      if (effectiveChanges.length === 0 && !this.corruptNames.has(name)) return;
      for (const [key, value] of effectiveChanges) {
        if (value === undefined) partition.delete(key);
        else partition.set(key, value);
      }

      const rows = Array.from(partition, ([key, value]) => this.codec.encode(key, value));
      await this.storage.write(this.namespace, name, JSON.stringify(rows));
      this.storedNames.add(name);
      this.corruptNames.delete(name);
      if ([...this.loadedRanges.values()].some(([firstName, lastName]) => name >= firstName && name <= lastName)) {
        this.loadedPartitions.set(name, partition);
      }
      this.listeners.onChange();
    });
  }

  /** Replaces each corrupt partition with its valid rows, so that the next launch does not report it again. */
  async repair(): Promise<void> {
    for (const name of [...this.corruptNames]) await this.update(name, []);
  }

  private async readPartition(name: string): Promise<Partition<Value>> {
    if (!this.storedNames.has(name)) return new Map();
    return (
      this.loadedPartitions.get(name) ??
      this.parsePartition(name, (await this.storage.read(this.namespace, [name])).get(name))
    );
  }

  private parsePartition(name: string, text: string | null | undefined): Partition<Value> {
    const storedValue = parseStoredJson(text);
    const readableValue = storedValue ?? parseJsonPrefix(text);
    const rows: unknown[] = Array.isArray(readableValue) ? readableValue : [];
    // The row at a syntax error can be valid and yet incomplete.
    if (storedValue === undefined) rows.pop();
    const validRows = rows.filter((row) => Array.isArray(row) && this.codec.isValid(row)) as Row[];
    if ((rows !== storedValue || validRows.length < rows.length) && !this.reportedNames.has(name)) {
      this.reportedNames.add(name);
      this.corruptNames.add(name);
      this.listeners.onCorruption(name);
    }
    return new Map(validRows.map(this.codec.decode));
  }
}
