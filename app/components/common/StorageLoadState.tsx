import type { ReactNode } from 'react';
import type { StorageLoad } from '../../store/use-storage-load';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** Renders `children` once the entities of `load` have been read from the phone's storage. */
export function StorageLoadState({ load, children }: { load: StorageLoad; children: ReactNode }) {
  if (load.error) return <ErrorState onRetry={load.retry} />;
  return load.isLoading ? <SkeletonList rowCount={3} rowHeight={140} /> : children;
}
