import type { SharedExercise, SharedWorkout } from '@ironweek/core/community/shared-training';
import type { WeightUnit } from '@ironweek/core/units/weight';
import { formatDuration } from '../../locales/duration-formats';
import { i18n } from '../../locales/i18n';
import { formatSessionTotals } from '../../locales/set-formats';
import { getExerciseName } from '../workout/exercise-name';

export function getWorkoutName({ name }: Pick<SharedWorkout, 'name'>): string {
  return name ?? i18n.t('workout.defaultName');
}

export function getSharedExerciseName(exercise: Pick<SharedExercise, 'exerciseId' | 'exerciseName'>): string {
  return getExerciseName({ exerciseId: exercise.exerciseId, name: exercise.exerciseName });
}

export function formatWorkoutTotals({ durationSec, setCount, volumeKg }: SharedWorkout, unit: WeightUnit): string {
  const totals = formatSessionTotals({ startedAt: '', endedAt: null, setCount, volumeKg }, unit);
  return durationSec ? `${formatDuration(durationSec)} · ${totals}` : totals;
}
