import type { KeyValueStorage } from '@ironweek/app/platform/key-value-storage';
import { createStore, del, delMany, get, getMany, keys, set } from 'idb-keyval';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    getItems: async (itemKeys) =>
      (await getMany<string | undefined>([...itemKeys], store)).map((value) => value ?? null),
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    removeItems: (itemKeys) => delMany([...itemKeys], store),
    listKeys: () => keys<string>(store),
  };
}
