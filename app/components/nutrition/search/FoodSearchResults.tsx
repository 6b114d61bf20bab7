import { listFoodTerms, matchesFoodName } from '@ironweek/core/nutrition/food-terms';
import { createOptionFromFood, getOptionKey, type FoodOption } from '@ironweek/core/nutrition/meal-entries';
import { differenceBy, uniqBy } from 'es-toolkit/array';
import SearchX from '@lucide/icons/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../../hooks/use-debounced-value';
import type { OwnFoodOptions } from '../../../hooks/use-own-food-options';
import { useFoodSearchQuery } from '../../../services/api/foods';
import { useIsOnline } from '../../../store/sync-status';
import { EmptyState } from '../../common/EmptyState';
import { OfflineState } from '../../common/OfflineState';
import { RequestErrorState } from '../../common/RequestErrorState';
import { SkeletonList } from '../../common/Skeleton';
import { Column } from '../../common/Stack';
import { Text } from '../../common/Text';
import { FoodOptionList, type FoodOptionHandlers } from './FoodOptionList';

const DEBOUNCE_MS = 150;

function CatalogStatus({ search }: { search: ReturnType<typeof useFoodSearchQuery> }) {
  const { t } = useTranslation();
  if (!search.isEnabled) return null;
  if (search.isPending || search.isFetching) return <SkeletonList shape="row" />;
  if (search.isError) return <RequestErrorState error={search.error} onRetry={() => void search.refetch()} />;
  if (search.data.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t('nutrition.search.noResults')}
        message={t('nutrition.search.noResultsMessage')}
      />
    );
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('nutrition.search.credit')}
    </Text>
  );
}

interface FoodSearchResultsProps extends FoodOptionHandlers {
  query: string;
  ownFoods: OwnFoodOptions;
  createButton: ReactNode;
}

/** The user's own matching foods, which need no connection, and then the catalog's. */
export function FoodSearchResults({ query, ownFoods, createButton, ...handlers }: FoodSearchResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);
  const search = useFoodSearchQuery(debouncedQuery);

  const terms = listFoodTerms(query);
  const ownOptions = uniqBy([...ownFoods.recentOptions, ...ownFoods.customOptions], getOptionKey).filter(({ label }) =>
    terms.length > 0 ? matchesFoodName(terms, label) : label.toLowerCase().includes(query.toLowerCase()),
  );
  const foundOptions = (isOnline ? (search.data ?? []) : []).map((food) =>
    createOptionFromFood(food, food.ownerId ? 'custom' : 'catalog'),
  );
  const sections = [
    { title: t('nutrition.search.yours'), options: ownOptions },
    {
      title: t('nutrition.search.catalog'),
      options: differenceBy(uniqBy(foundOptions, getOptionKey), ownOptions, getOptionKey),
    },
  ];

  /** A food that the user has not logged before opens in grams. */
  function selectOption(option: FoodOption) {
    handlers.onSelect(ownOptions.includes(option) ? option : { ...option, amount: { grams: option.amount.grams } });
  }

  return (
    <FoodOptionList
      {...handlers}
      onSelect={selectOption}
      key={debouncedQuery}
      rows={sections.flatMap(({ title, options }) => (options.length > 0 ? [title, ...options] : []))}
      onEndReached={() => search.hasNextPage && !search.isFetching && !search.isError && void search.fetchNextPage()}
      footer={
        <Column gap="lg">
          {isOnline ? <CatalogStatus search={search} /> : <OfflineState message={t('nutrition.search.offline')} />}
          {createButton}
        </Column>
      }
    />
  );
}
