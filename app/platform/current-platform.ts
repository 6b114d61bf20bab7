import type { PlatformAdapters } from './platform-adapters';

let currentAdapters: PlatformAdapters | undefined;

export function setPlatform(adapters: PlatformAdapters): void {
  currentAdapters = adapters;
}

/** Returns the adapters to stores and services. Components call `usePlatform`. Not valid at module scope. */
export function getPlatform(): PlatformAdapters {
  if (!currentAdapters) throw new Error('getPlatform was called before PlatformProvider rendered');
  return currentAdapters;
}
