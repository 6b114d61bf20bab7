import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../store/sync-status';
import { OfflineState } from './OfflineState';
import { RequestErrorState } from './RequestErrorState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { data: Data | undefined; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached or fresh. Without data it renders the offline, error or loading state. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  const isOnline = useIsOnline();
  const retryQuery = () => void query.refetch();
  if (query.data !== undefined) return children(query.data);
  // A paused query ignores a retry, and resumes when the connection returns.
  if (!isOnline || query.fetchStatus === 'paused') return <OfflineState />;
  if (query.error && query.fetchStatus === 'idle')
    return <RequestErrorState error={query.error} onRetry={retryQuery} />;
  return skeleton ?? <SkeletonList />;
}
