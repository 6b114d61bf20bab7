import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/api/error-message';
import { useIsOnline } from '../../store/sync-status';
import { ErrorState } from './ErrorState';
import { OfflineState } from './OfflineState';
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
  if (!isOnline || query.fetchStatus === 'paused') return <OfflineState onRetry={retryQuery} />;
  if (query.error && query.fetchStatus === 'idle')
    return <ErrorState message={getErrorMessage(query.error)} onRetry={retryQuery} />;
  return skeleton ?? <SkeletonList />;
}
