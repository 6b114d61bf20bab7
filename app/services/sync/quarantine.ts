import { noop } from 'es-toolkit/function';

import type { ScopedStorage } from '../storage/scoped-storage';
import type { MutationType } from './mutation-queue';

export type Recovery = 'complete' | 'partial' | 'none';

/** A stored value that was corrupt, and of which the server has no copy. */
export interface CorruptValue {
  type: MutationType | 'workoutDraft';
  key: string;
  recovery: Recovery;
  text: string;
}

export function getCorruptValueName({ type, key, recovery, text }: CorruptValue): string {
  return `${type}/${key}/${recovery}/${text.length}`;
}

/** Keeps corrupt values verbatim, and lists those that were not recovered completely until the user dismisses them. */
export class Quarantine {
  private listedValues: readonly CorruptValue[] = [];
  private readonly unsavedValues = new Set<CorruptValue>();

  constructor(
    private readonly storage: ScopedStorage,
    private readonly onChange: () => void,
  ) {}

  async load(): Promise<void> {
    this.listedValues = Array.from(await this.storage.read('quarantine'), ([name, text]) => {
      const [type, key, recovery] = name.split('/');
      return { type, key, recovery, text: text ?? '' } as CorruptValue;
    });
  }

  listValues(): readonly CorruptValue[] {
    return this.listedValues;
  }

  /** Starts the write at once, so that it precedes any write that replaces the original. */
  addValue(value: CorruptValue): void {
    // The app writes app-open dates and achievements itself, so the user could not enter one again.
    if (value.recovery !== 'complete' && value.type !== 'appOpen' && value.type !== 'achievement') {
      this.listedValues = [...this.listOtherValues(value), value];
    }
    this.unsavedValues.add(value);
    this.flush().catch(noop);
    this.onChange();
  }

  /** Resolves once every added value is durable. A write that failed is repeated. */
  async flush(): Promise<void> {
    for (const value of this.unsavedValues) {
      const namespace = this.listedValues.includes(value) ? 'quarantine' : 'quarantine-archive';
      await this.storage.write(namespace, getCorruptValueName(value), value.text);
      this.unsavedValues.delete(value);
    }
  }

  async dismissValue(value: CorruptValue): Promise<void> {
    await this.storage.write('quarantine-archive', getCorruptValueName(value), value.text);
    await this.storage.write('quarantine', getCorruptValueName(value), null);
    this.listedValues = this.listOtherValues(value);
    this.onChange();
  }

  private listOtherValues(value: CorruptValue): CorruptValue[] {
    return this.listedValues.filter((other) => getCorruptValueName(other) !== getCorruptValueName(value));
  }
}
