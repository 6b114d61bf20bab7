import { createOptionFromFood, getOptionKey, listRecentOptions } from '@ironweek/core/nutrition/meal-entries';
import type { MealType } from '@ironweek/core/nutrition/schemas';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useMemo, useState } from 'react';
import { useEntities } from '../store/entities';
import { useRecentMealEntries } from './use-recent-meal-entries';

/** Lists the foods that are stored on the phone. Recent foods keep their order while the user logs; new ones follow them. */
export function useOwnFoodOptions(meal: MealType) {
  const customFoods = useEntities('customFood');
  const { entities, ...load } = useRecentMealEntries();
  const [initialEntries, setInitialEntries] = useState<typeof entities | null>(null);
  if (initialEntries === null && !load.isLoading && !load.error) setInitialEntries(entities);

  const recentOptions = useMemo(
    () =>
      uniqBy(
        [initialEntries ?? [], entities].flatMap((entries) => listRecentOptions(entries, meal, customFoods)),
        getOptionKey,
      ),
    [initialEntries, entities, meal, customFoods],
  );
  const customOptions = useMemo(
    () => sortBy(customFoods, [({ name }) => name.toLowerCase()]).map((food) => createOptionFromFood(food, 'custom')),
    [customFoods],
  );
  return { recentOptions, customOptions, load };
}

export type OwnFoodOptions = ReturnType<typeof useOwnFoodOptions>;
