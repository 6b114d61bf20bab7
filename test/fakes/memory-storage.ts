import type { KeyValueStorage } from '@ironweek/app/platform/key-value-storage';

/** An in-memory `KeyValueStorage`, which also serves as `SecureStorage`. */
export class MemoryStorage implements KeyValueStorage {
  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  getItems(keys: readonly string[]) {
    return Promise.all(keys.map((key) => this.getItem(key)));
  }

  async setItem(key: string, value: string) {
    this.entries.set(key, value);
  }

  removeItem(key: string) {
    return this.removeItems([key]);
  }

  async removeItems(keys: readonly string[]) {
    for (const key of keys) this.entries.delete(key);
  }

  async listKeys() {
    return [...this.entries.keys()];
  }
}
