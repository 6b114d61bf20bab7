import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { findInjuryWarning, type InjuryWarningDetails } from '@ironweek/core/injuries/injury-warning';
import { useMemo } from 'react';
import { useEntities } from '../store/entities';

/** Returns the signed-in user's warning for `exercise`, or null. */
export function useInjuryWarning(
  exercise: Pick<ExerciseAttributes, 'stressedBodyAreas'> | undefined,
): InjuryWarningDetails | null {
  const injuries = useEntities('injury');
  return useMemo(() => findInjuryWarning(exercise, injuries), [exercise, injuries]);
}
