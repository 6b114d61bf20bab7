import type { ExerciseFilter } from '@ironweek/core/exercises/exercise-filter';
import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';

import { createPersistedStore } from '../../../store/persisted-store';

export const EXERCISE_COLLECTIONS = ['recent', 'favorites', 'custom'] as const;

export interface LibraryFilter extends Pick<ExerciseFilter, 'muscles' | 'equipment'> {
  isOwnEquipmentOnly: boolean;
  collection: 'all' | (typeof EXERCISE_COLLECTIONS)[number];
}

export const EMPTY_LIBRARY_FILTER: LibraryFilter = {
  muscles: [],
  equipment: [],
  isOwnEquipmentOnly: false,
  collection: 'all',
};

const useLibraryPreferences = createPersistedStore({
  name: 'exercise-library',
  scope: 'account',
  schema: z.object({ isOwnEquipmentOnly: z.boolean() }),
  initialState: { isOwnEquipmentOnly: false },
});

/** Returns the filter of one list and a function that changes part of it. Only `isOwnEquipmentOnly` is remembered. */
export function useLibraryFilter(): [LibraryFilter, (patch: Partial<LibraryFilter>) => void] {
  const preferences = useLibraryPreferences();
  const [localFilter, setLocalFilter] = useState(EMPTY_LIBRARY_FILTER);

  const updateFilter = useCallback(({ isOwnEquipmentOnly, ...patch }: Partial<LibraryFilter>) => {
    if (isOwnEquipmentOnly !== undefined) useLibraryPreferences.setState({ isOwnEquipmentOnly });
    setLocalFilter((current) => ({ ...current, ...patch }));
  }, []);

  return [useMemo(() => ({ ...localFilter, ...preferences }), [localFilter, preferences]), updateFilter];
}
