import { getExerciseLookup } from '../../hooks/use-exercise-lookup';
import { i18n } from '../../locales/i18n';

/** Names an exercise of a session or its summary. The session's snapshot outranks the current name. */
export function getExerciseName({ exerciseId, name }: { exerciseId: string; name?: string | null }): string {
  return name ?? getExerciseLookup()(exerciseId)?.name ?? i18n.t('workout.unknownExercise');
}
