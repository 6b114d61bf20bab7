import type { FlashListRef } from '@shopify/flash-list';
import WifiOff from '@lucide/icons/icons/wifi-off';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../services/api/paged-query';
import { useIsOnline } from '../../store/sync-status';
import { spacing } from '../../theme/tokens';
import { Banner } from './Banner';
import { QueryState } from './QueryState';
import { RecyclingList } from './RecyclingList';
import { SkeletonList, type SkeletonShape } from './Skeleton';
import { Column } from './Stack';
import { useRefreshControl } from './use-refresh-control';

interface PagedListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactElement;
  /** Scrolls with the items. */
  header?: ReactNode;
  /** `cards` are separated by the card gap; `rows` are not. */
  variant?: 'cards' | 'rows';
  skeletonShape?: SkeletonShape;
  /** Reloads whatever else the screen shows, on a pull to refresh. */
  onRefresh?: () => unknown;
}

/** A server list with pull to refresh, infinite scroll, and its loading, empty, error and offline states. */
export function PagedList<Item>({
  ref,
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  variant = 'rows',
  skeletonShape = variant === 'cards' ? 'post' : 'person',
  onRefresh,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(() => Promise.allSettled([query.reloadFirstPage(), onRefresh?.()]));

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const renderFailure = (title: string, onPress: () => void) => (
    <Banner tone="warning" title={title} action={{ label: t('common.retry'), onPress }} />
  );
  const notice = isOnline
    ? query.isRefetchError && renderFailure(t('common.pagedList.refreshFailed'), refreshControl.startRefresh)
    : query.data && <Banner tone="warning" icon={WifiOff} title={t('common.offline.title')} />;

  return (
    <RecyclingList
      ref={ref}
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={variant === 'cards' && styles.block}>{renderItem(item)}</View>}
      ListHeaderComponent={
        notice || header ? (
          <Column gap="md" style={styles.block}>
            {notice}
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={
        <QueryState query={query} skeleton={<SkeletonList shape={skeletonShape} />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <SkeletonList shape={skeletonShape} itemCount={1} />}
          {query.isFetchNextPageError &&
            !query.isFetching &&
            renderFailure(t('common.pagedList.loadMoreFailed'), loadNextPage)}
        </>
      }
      refreshControl={refreshControl.element}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  block: { paddingBottom: spacing.md },
});
