import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { createExerciseSearch } from '@ironweek/catalog/exercises/exercise-search';
import { memoizeLast } from '@ironweek/core/common/memoize-last';
import { filterExercises } from '@ironweek/core/exercises/exercise-filter';
import { listRecentExerciseIds } from '@ironweek/core/exercises/exercise-usage';
import type { CustomExercise } from '@ironweek/core/exercises/schemas';
import { partition, sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';

import { type Exercise, isArchivedExercise, isCustomExercise } from '../../../hooks/use-exercise-lookup';
import { useUser } from '../../../store/account';
import { useEntities } from '../../../store/entities';
import { useSessionSummaries } from '../../../store/sessions';
import type { LibraryFilter } from './use-library-filter';

/** `library` lists archived exercises under Custom and in search results; `picker` never; `catalog` no custom ones. */
export type ExerciseScope = 'library' | 'picker' | 'catalog';

export interface ExerciseResultsOptions {
  scope: ExerciseScope;
  /** Listed first, in this order, while the query is empty. */
  leadingIds?: readonly string[];
}

/** Every list shares one index until a custom exercise changes. */
const getExerciseSearch = memoizeLast((customExercises: readonly CustomExercise[]) =>
  createExerciseSearch<Exercise>([
    ...CATALOG_EXERCISES,
    ...sortBy(customExercises, [({ name }) => name.toLowerCase()]),
  ]),
);

function moveToFront(exercises: readonly Exercise[], exerciseIds: readonly string[]): Exercise[] {
  const indexById = new Map([...new Set(exerciseIds)].map((exerciseId, index) => [exerciseId, index]));
  const [leadingExercises, otherExercises] = partition(exercises, ({ id }) => indexById.has(id));
  return [...sortBy(leadingExercises, [({ id }) => indexById.get(id)]), ...otherExercises];
}

export function useExerciseResults(
  query: string,
  filter: LibraryFilter,
  { scope, leadingIds }: ExerciseResultsOptions,
) {
  const ownEquipment = useUser().equipment;
  const search = getExerciseSearch(useEntities('customExercise'));
  const favorites = useEntities('favoriteExercise');
  const summaries = useSessionSummaries();
  const favoriteIds = useMemo(() => new Set(favorites.map(({ exerciseId }) => exerciseId)), [favorites]);
  const recentIds = useMemo(() => listRecentExerciseIds(summaries), [summaries]);

  const results = useMemo(() => {
    const { collection, isOwnEquipmentOnly } = filter;
    const hasQuery = query.trim() !== '';
    const includesArchived = scope === 'library' && (hasQuery || collection === 'custom');
    const isInScope = (exercise: Exercise) =>
      scope === 'catalog' ? !isCustomExercise(exercise) : includesArchived || !isArchivedExercise(exercise);
    const isInCollection: (exercise: Exercise) => boolean = {
      all: () => true,
      recent: ({ id }: Exercise) => recentIds.includes(id),
      favorites: ({ id }: Exercise) => favoriteIds.has(id),
      custom: isCustomExercise,
    }[collection];

    const familiarIds = [...recentIds, ...favoriteIds];
    const matches = search.findMatches(query, familiarIds).filter(isInScope);
    const collectionMatches = matches.filter(isInCollection);
    const exercises = filterExercises(collectionMatches, {
      ...filter,
      availableEquipment: isOwnEquipmentOnly ? ownEquipment : undefined,
    });
    const frontIds = [...(leadingIds ?? []), ...(scope === 'picker' || collection === 'recent' ? familiarIds : [])];
    return {
      exercises: hasQuery ? exercises : moveToFront(exercises, frontIds),
      hiddenCount: matches.length - exercises.length,
      isCollectionEmpty: !hasQuery && collectionMatches.length === 0,
    };
  }, [search, query, filter, scope, leadingIds, ownEquipment, recentIds, favoriteIds]);

  return { ...results, favoriteIds, prepareIndex: search.prepareIndex };
}
