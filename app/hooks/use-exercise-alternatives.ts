import type { CatalogExercise } from '@ironweek/catalog/exercises/catalog-exercise';
import { CATALOG_EXERCISES } from '@ironweek/catalog/exercises/exercise-catalog';
import { findAlternatives } from '@ironweek/core/exercises/alternatives';
import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { listInjuredAreas } from '@ironweek/core/injuries/injury-warning';
import { useMemo } from 'react';

import { useUser } from '../store/account';
import { useEntities } from '../store/entities';

/** Lists the alternatives that fit the user's equipment and load no active injury, most similar first. */
export function useExerciseAlternatives(exercise: ExerciseAttributes | undefined): CatalogExercise[] {
  const { equipment } = useUser();
  const injuries = useEntities('injury');

  return useMemo(() => {
    const excludedBodyAreas = listInjuredAreas(injuries, 'active');
    return exercise ? findAlternatives(exercise, CATALOG_EXERCISES, { equipment, excludedBodyAreas }) : [];
  }, [exercise, equipment, injuries]);
}
