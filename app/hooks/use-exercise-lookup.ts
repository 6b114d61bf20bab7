import type { CatalogExercise } from '@ironweek/catalog/exercises/catalog-exercise';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { memoizeLast } from '@ironweek/core/common/memoize-last';
import type { CustomExercise } from '@ironweek/core/exercises/schemas';

import { getEntities, useEntities } from '../store/entities';

export type Exercise = CatalogExercise | CustomExercise;
type LookupExercise = (exerciseId: string) => Exercise | undefined;

const getCachedLookup = memoizeLast((customExercises: readonly CustomExercise[]): LookupExercise => {
  const customExerciseById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
  return (exerciseId) => getCatalogExercise(exerciseId) ?? customExerciseById.get(exerciseId);
});

/** Looks up catalog and custom exercises, archived ones too. It keeps its identity until a custom exercise changes. */
export function useExerciseLookup(): LookupExercise {
  return getCachedLookup(useEntities('customExercise'));
}

export function getExerciseLookup(): LookupExercise {
  return getCachedLookup(getEntities('customExercise'));
}

export function isCustomExercise(exercise: Exercise): exercise is CustomExercise {
  return 'archived' in exercise;
}

export function isArchivedExercise(exercise: Exercise): boolean {
  return isCustomExercise(exercise) && exercise.archived;
}

/** Returns the catalog exercise whose animation and cues `exerciseId` shows: itself, or a custom exercise's base. */
export function useDemonstratedExercise(exerciseId: string): CatalogExercise | undefined {
  const exercise = useExerciseLookup()(exerciseId);
  if (!exercise || !isCustomExercise(exercise)) return exercise;
  return exercise.baseExerciseId ? getCatalogExercise(exercise.baseExerciseId) : undefined;
}
