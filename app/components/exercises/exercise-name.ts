import type { ExerciseLookup } from '@ironweek/core/exercises/schemas';
import { getExerciseLookup } from '../../hooks/use-exercise-lookup';
import { i18n } from '../../locales/i18n';

/** Names an exercise of a session or its summary. The session's snapshot outranks the current name. */
export function getExerciseName(
  { exerciseId, name }: { exerciseId: string; name?: string | null },
  lookupExercise: ExerciseLookup = getExerciseLookup(),
): string {
  return name ?? lookupExercise(exerciseId)?.name ?? i18n.t('workout.unknownExercise');
}
