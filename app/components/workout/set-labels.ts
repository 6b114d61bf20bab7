import { getSetOrdinal, type DraftExercise, type SetField, type SetLocation } from '@ironweek/core/workout/draft';
import { i18n } from '../../locales/i18n';
import { LOAD_SIGNS } from '../../locales/set-formats';

type ExerciseLoad = Pick<DraftExercise, 'loadType' | 'implement'>;

/** `Set 2`, `Warm-up 1` or `Drop 1` */
export function formatSetName(location: SetLocation): string {
  return i18n.t(`workout.set.name.${location.set.type}`, { ordinal: getSetOrdinal(location) });
}

/** `reps`, `weight per hand` or `assistance` */
export function formatFieldName(field: SetField, { loadType, implement }: ExerciseLoad): string {
  if (field !== 'weightKg') return i18n.t(`workout.field.${field}`);
  if (implement === 'dumbbell') return i18n.t('workout.field.perHand');
  if (loadType === 'assisted') return i18n.t('workout.field.assistance');
  return i18n.t(LOAD_SIGNS[loadType] ? 'workout.field.added' : 'workout.field.weightKg');
}

/** `Reps`, `kg/hand` or `+kg` */
export function formatColumnTitle(field: SetField, { loadType, implement }: ExerciseLoad, unitLabel: string): string {
  if (field !== 'weightKg') return i18n.t(`workout.column.${field}`);
  return implement === 'dumbbell'
    ? i18n.t('workout.column.perHand', { unit: unitLabel })
    : `${LOAD_SIGNS[loadType]}${unitLabel}`;
}
