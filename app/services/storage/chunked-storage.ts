import { range } from 'es-toolkit/math';

import type { KeyValueStorage } from '../../platform/key-value-storage';
import { createSerialExecutor } from './serial-executor';
import { StorageWriteError } from './storage-error';

/** In UTF-16 code units: at most 750 KB of UTF-8, well under the 2 MB that Android can read back. */
export const MAX_CHUNK_LENGTH = 250_000;
const MANIFEST_PATTERN = /^#chunks:([ab]):(\d{1,3})$/;

function listChunkKeys(key: string, storedValue: string | null | undefined): string[] {
  const [, slot, chunkCount = 0] = MANIFEST_PATTERN.exec(storedValue ?? '') ?? [];
  return range(Number(chunkCount)).map((index) => `${key}#${slot}${index}`);
}

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive UTF-8 encoding.
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    chunks.push(value.slice(start, end));
  }
  return chunks;
}

/**
 * Wraps `storage` so that operations apply in call order and a value may have any length. A long value is written as
 * chunks beside its previous version, and one write of a manifest then switches to it, so a kill leaves either version.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  const runSerially = createSerialExecutor();
  const manifests = new Map<string, string>();

  async function joinChunks(key: string, storedValue: string | null): Promise<string | null> {
    if (storedValue === null || !MANIFEST_PATTERN.test(storedValue)) return storedValue;
    manifests.set(key, storedValue);
    return (await storage.getItems(listChunkKeys(key, storedValue))).join('');
  }

  async function readValues(keys: readonly string[]): Promise<(string | null)[]> {
    const storedValues = keys.length > 0 ? await storage.getItems(keys) : [];
    return Promise.all(keys.map((key, index) => joinChunks(key, storedValues[index] ?? null)));
  }

  async function writeValue(key: string, value: string): Promise<void> {
    const isChunked = value.length > MAX_CHUNK_LENGTH;
    const previousChunkKeys = listChunkKeys(key, isChunked ? await storage.getItem(key) : manifests.get(key));
    if (isChunked) {
      const slot = previousChunkKeys.includes(`${key}#a0`) ? 'b' : 'a';
      const chunks = splitValue(value);
      for (const [index, chunk] of chunks.entries()) await storage.setItem(`${key}#${slot}${index}`, chunk);
      const manifest = `#chunks:${slot}:${chunks.length}`;
      await storage.setItem(key, manifest);
      manifests.set(key, manifest);
    } else {
      await storage.setItem(key, value);
      manifests.delete(key);
    }
    if (previousChunkKeys.length > 0) await storage.removeItems(previousChunkKeys);
  }

  async function removeValues(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await storage.removeItems([...keys, ...keys.flatMap((key) => listChunkKeys(key, manifests.get(key)))]);
    for (const key of keys) manifests.delete(key);
  }

  return {
    getItem: (key) => runSerially(async () => joinChunks(key, await storage.getItem(key))),
    getItems: (keys) => runSerially(() => readValues(keys)),
    setItem: (key, value) =>
      runSerially(() => writeValue(key, value)).catch((error: unknown) => {
        throw new StorageWriteError(key, error);
      }),
    removeItem: (key) => runSerially(() => removeValues([key])),
    removeItems: (keys) => runSerially(() => removeValues(keys)),
    listKeys: () => runSerially(() => storage.listKeys()),
  };
}

/** `listKeys` includes chunks, so that removal by prefix also finds those of an interrupted write. */
export function isChunkKey(key: string): boolean {
  return key.includes('#');
}
