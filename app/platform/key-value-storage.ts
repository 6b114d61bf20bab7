/** Persistent string storage without transactions. A write rejects when the device is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the values in the order of `keys`. */
  getItems(keys: readonly string[]): Promise<(string | null)[]>;
  /** Keep `value` under 2 MB: Android cannot read a larger row back. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<string[]>;
}
