import type { WeightUnit } from '@ironweek/core/units/weight';
import { getSetOrdinal, type DraftExercise, type SetField, type SetLocation } from '@ironweek/core/workout/draft';
import { getFieldUnits } from '@ironweek/core/workout/field-input';
import { i18n } from '../../locales/i18n';
import { LOAD_SIGNS } from '../../locales/set-formats';

type ExerciseLoad = Pick<DraftExercise, 'exerciseId' | 'fields' | 'loadType' | 'implement'>;

/** `Set 2`, `Warm-up 1` or `Drop 1` */
export function formatSetName(location: SetLocation): string {
  return i18n.t(`workout.set.name.${location.set.type}`, { ordinal: getSetOrdinal(location) });
}

/** `reps`, `weight per hand`, `assistance` or `distance in miles` */
export function formatFieldName(field: SetField, exercise: ExerciseLoad, unit: WeightUnit): string {
  if (field === 'distanceM') return i18n.t(`workout.field.distanceM.${getFieldUnits(exercise, unit).distanceUnit}`);
  if (field !== 'weightKg') return i18n.t(`workout.field.${field}`);
  if (exercise.implement === 'dumbbell') return i18n.t('workout.field.perHand');
  if (exercise.loadType === 'assisted') return i18n.t('workout.field.assistance');
  return i18n.t(LOAD_SIGNS[exercise.loadType] ? 'workout.field.added' : 'workout.field.weightKg');
}

/** `Reps`, `kg/hand`, `+kg` or `Miles` */
export function formatColumnTitle(field: SetField, exercise: ExerciseLoad, unit: WeightUnit): string {
  if (field === 'distanceM') return i18n.t(`workout.column.distanceM.${getFieldUnits(exercise, unit).distanceUnit}`);
  if (field !== 'weightKg') return i18n.t(`workout.column.${field}`);
  const unitLabel = i18n.t(`taxonomy.weightUnit.${unit}`);
  return exercise.implement === 'dumbbell'
    ? i18n.t('workout.column.perHand', { unit: unitLabel })
    : `${LOAD_SIGNS[exercise.loadType]}${unitLabel}`;
}
