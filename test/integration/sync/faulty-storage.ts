import { MemoryStorage } from '../../fakes/memory-storage';

/** The faults and the access log of one process, shared by its plain and secure storage. */
export class StorageFaults {
  readonly readKeys: string[] = [];
  isFull = false;
  isKilled = false;
  /** Each write has two kill points: just before and just after it takes effect. */
  killPointsUntilKill = Infinity;

  passKillPoint(): void {
    this.isKilled ||= this.killPointsUntilKill-- === 0;
    if (this.isKilled) throw new Error('the process was killed');
  }
}

export class FaultyStorage extends MemoryStorage {
  constructor(
    entries: Map<string, string>,
    private readonly faults: StorageFaults,
  ) {
    super(entries);
  }

  override getItem(key: string) {
    this.faults.readKeys.push(key);
    return super.getItem(key);
  }

  override async setItem(key: string, value: string) {
    this.faults.passKillPoint();
    if (this.faults.isFull) throw new Error('database or disk is full');
    // Like a device, it stores UTF-8, which cannot represent an unpaired surrogate.
    this.entries.set(key, Buffer.from(value).toString());
    this.faults.passKillPoint();
  }

  override async removeItems(keys: readonly string[]) {
    for (const key of keys) {
      this.faults.passKillPoint();
      this.entries.delete(key);
      this.faults.passKillPoint();
    }
  }
}
