import { noop } from 'es-toolkit/function';

import type { ScopedStorage } from './scoped-storage';
import { createSerialExecutor } from './serial-executor';

/** Reads from memory and writes in the background. Writes to one name that are still waiting are coalesced. */
export interface SynchronousStorage {
  getItem(name: string): string | null;
  setItem(name: string, text: string): void;
  removeItem(name: string): void;
  /** Resolves once every earlier change is durable. A change whose write failed is written again. */
  flush(): Promise<void>;
}

/** `onWriteSettled` receives the error of a write, or null after a successful one. */
export async function openSynchronousStorage(
  storage: ScopedStorage,
  onWriteSettled: (error: unknown) => void,
): Promise<SynchronousStorage> {
  const texts = await storage.read('stores');
  const dirtyNames = new Set<string>();
  const runSerially = createSerialExecutor();

  async function writeValue(name: string): Promise<void> {
    dirtyNames.delete(name);
    try {
      await storage.write('stores', name, texts.get(name) ?? null);
    } catch (error) {
      dirtyNames.add(name);
      throw error;
    }
  }

  async function flush(): Promise<void> {
    const writes = runSerially(() => Promise.all([...dirtyNames].map(writeValue)));
    writes.then(() => onWriteSettled(null), onWriteSettled);
    await writes;
  }

  function setItem(name: string, text: string | null): void {
    if (text === (texts.get(name) ?? null)) return;
    texts.set(name, text);
    dirtyNames.add(name);
    flush().catch(noop);
  }

  return { getItem: (name) => texts.get(name) ?? null, setItem, removeItem: (name) => setItem(name, null), flush };
}
