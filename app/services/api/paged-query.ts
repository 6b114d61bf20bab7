import type { Page } from '@ironweek/core/common/pagination';
import { type InfiniteData, keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { requestApi } from './request';

type Pages<Item> = InfiniteData<Page<Item>, string | null>;

interface PagedQueryOptions {
  /** A prefix, to which `url` and `params` are appended. */
  queryKey: QueryKey;
  url: string;
  params?: Record<string, string>;
  staleTime?: number;
  /** Keeps the items of the previous `params` on screen while the next ones load. */
  keepsPreviousItems?: boolean;
}

function flattenPages<Item>({ pages }: Pages<Item>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Reads a list route. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({ url, params, keepsPreviousItems, ...options }: PagedQueryOptions) {
  const queryKey = [...options.queryKey, url, params];
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    queryKey,
    queryFn: ({ pageParam, signal }) => requestApi({ url, params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    select: flattenPages,
  });

  /** Unlike `refetch`, it drops the later pages and sends one request. */
  async function reloadFirstPage(): Promise<void> {
    queryClient.setQueryData<Pages<Item>>(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
    );
    await query.refetch();
  }

  return { ...query, reloadFirstPage };
}

export type PagedQuery<Item> = ReturnType<typeof usePagedQuery<Item>>;

/** Returns the items of every cached page of the lists under `queryKey`. */
export function listCachedItems<Item>(queryKey: QueryKey): Item[] {
  return queryClient.getQueriesData<Pages<Item>>({ queryKey }).flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Applies `updateItems` to each cached page of the lists under `queryKey`. */
export function updateCachedItems<Item>(queryKey: QueryKey, updateItems: (items: Item[], pageIndex: number) => Item[]) {
  queryClient.setQueriesData<Pages<Item>>(
    { queryKey },
    (data) =>
      data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })) },
  );
}
