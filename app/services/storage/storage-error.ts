/** A write did not reach the device's storage, usually because it is full. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(key: string, cause: unknown) {
    super(`failed to write storage key ${key}`, { cause });
  }
}
