import type { ReactNode } from 'react';
import type { StorageLoad } from '../../store/use-storage-load';
import { ErrorState } from './ErrorState';
import { SkeletonList, type SkeletonShape } from './Skeleton';

interface StorageLoadStateProps {
  load: StorageLoad;
  skeletonShape?: SkeletonShape;
  children: ReactNode;
}

/** Renders `children` once the entities of `load` have been read from the phone's storage. */
export function StorageLoadState({ load, skeletonShape, children }: StorageLoadStateProps) {
  if (load.error) return <ErrorState onRetry={load.retry} />;
  return load.isLoading ? <SkeletonList shape={skeletonShape} /> : children;
}
