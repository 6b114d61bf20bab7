import { attempt } from 'es-toolkit/util';
import type { z } from 'zod';

import type { KeyValueStorage } from '../../platform/key-value-storage';
import { isChunkKey } from './chunked-storage';
import { hasShape } from './shape-check';
import type { StorageNamespace } from './storage-keys';

/** Returns undefined for a missing or truncated `text`. */
export function parseStoredJson(text: string | null | undefined): unknown {
  return text ? (attempt((): unknown => JSON.parse(text))[1] ?? undefined) : undefined;
}

/** Returns undefined unless `text` is JSON in the shape of `schema`. */
export function parseStoredValue<Value>(schema: z.ZodType<Value>, text: string | null | undefined): Value | undefined {
  const value = parseStoredJson(text);
  return hasShape(schema, value) ? value : undefined;
}

/** The keys under one prefix: one account's, or the device's own. */
export class ScopedStorage {
  private isClosed = false;

  /** `initialKeys` is the result of `storage.listKeys()`. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly initialKeys: readonly string[],
  ) {}

  /** Lists the names that `namespace` held when the scope was opened. */
  listInitialNames(namespace: StorageNamespace): string[] {
    const prefix = this.getKey(namespace, '');
    return this.initialKeys
      .filter((key) => key.startsWith(prefix) && !isChunkKey(key))
      .map((key) => key.slice(prefix.length));
  }

  /** Returns the stored text by name. */
  async read(
    namespace: StorageNamespace,
    names = this.listInitialNames(namespace),
  ): Promise<Map<string, string | null>> {
    const texts = await this.storage.getItems(names.map((name) => this.getKey(namespace, name)));
    return new Map(names.map((name, index) => [name, texts[index] ?? null]));
  }

  /** A null `text` removes the value. */
  async write(namespace: StorageNamespace, name: string, text: string | null): Promise<void> {
    if (this.isClosed) throw new Error(`cannot write to namespace ${namespace} of a closed storage scope`);
    const key = this.getKey(namespace, name);
    await (text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text));
  }

  /** Rejects later writes, so that a response in flight cannot restore the data of a signed-out account. */
  close(): void {
    this.isClosed = true;
  }

  private getKey(namespace: StorageNamespace, name: string): string {
    return `${this.keyPrefix}${namespace}/${name}`;
  }
}
