import type { SharedExercise, SharedWorkout } from '@ironweek/core/community/shared-training';
import { i18n } from '../../locales/i18n';
import { getExerciseName } from '../exercises/exercise-name';

export function getWorkoutName({ name }: Pick<SharedWorkout, 'name'>): string {
  return name ?? i18n.t('workout.defaultName');
}

export function getSharedExerciseName(exercise: Pick<SharedExercise, 'exerciseId' | 'exerciseName'>): string {
  return getExerciseName({ exerciseId: exercise.exerciseId, name: exercise.exerciseName });
}
