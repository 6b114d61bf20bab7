import type { Page } from '@ironweek/core/common/pagination';
import type { Food } from '@ironweek/core/nutrition/schemas';
import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY_OPTIONS } from './query-client';
import { requestApi } from './request';

const MIN_QUERY_LENGTH = 2;

export function useFoodSearchQuery(query: string) {
  const isEnabled = query.length >= MIN_QUERY_LENGTH;
  return useInfiniteQuery({
    queryKey: ['foods', 'search', query],
    queryFn: ({ pageParam, signal }) =>
      requestApi<Page<Food>>({ url: '/foods', params: { query, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    placeholderData: isEnabled ? keepPreviousData : undefined,
    enabled: isEnabled,
  });
}

export function useCatalogFoodQuery(foodId: string | null | undefined) {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['foods', 'detail', foodId],
    queryFn: foodId ? () => requestApi<Food>({ url: `/foods/${foodId}` }) : skipToken,
    staleTime: Infinity,
  });
}
