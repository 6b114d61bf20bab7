import { planExercises } from '@ironweek/core/workout/create-draft';
import type { DraftExercise } from '@ironweek/core/workout/draft';
import {
  appendExercises,
  removeExercise,
  replaceExercise,
  restoreExercise,
} from '@ironweek/core/workout/exercise-edits';
import type { PlannedExercise } from '@ironweek/core/workout/prefill';
import { i18n } from '../../../locales/i18n';
import { loadPrefillSource } from '../../../store/prefill-source';
import { editDraft, getDraft, offerUndo, type Logger } from './logger';

async function loadPlannedExercises(logger: Logger, exerciseIds: readonly string[]): Promise<PlannedExercise[]> {
  const items = exerciseIds.map((exerciseId) => ({ exerciseId }));
  return planExercises(exerciseIds, await loadPrefillSource(items, getDraft(logger)?.startedAt));
}

export async function addExercises(logger: Logger, exerciseIds: readonly string[]): Promise<void> {
  const plannedExercises = await loadPlannedExercises(logger, exerciseIds);
  editDraft(logger, (draft) => appendExercises(draft, plannedExercises));
}

export async function substituteExercise(logger: Logger, exerciseKey: number, exerciseId: string): Promise<void> {
  const [replacement] = await loadPlannedExercises(logger, [exerciseId]);
  if (replacement) editDraft(logger, (draft) => replaceExercise(draft, exerciseKey, replacement));
}

export function deleteExercise(logger: Logger, exercise: DraftExercise): void {
  const exerciseIndex = getDraft(logger)?.exercises.indexOf(exercise) ?? 0;
  editDraft(logger, (draft) => removeExercise(draft, exercise.key));
  offerUndo(logger, i18n.t('workout.exercise.removed', { name: exercise.name }), (draft) =>
    restoreExercise(draft, exercise, exerciseIndex),
  );
}
