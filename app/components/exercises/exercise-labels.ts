import type { EquipmentOption } from '@ironweek/core/exercises/exercise-filter';
import type { BodyArea, Muscle } from '@ironweek/core/exercises/taxonomy';
import { compact } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { type Exercise, isCustomExercise } from '../../hooks/use-exercise-lookup';
import { i18n } from '../../locales/i18n';

export const getMuscleLabel = memoize((muscle: Muscle): string => i18n.t(`taxonomy.muscle.${muscle}`));

export function getBodyAreaLabel(bodyArea: BodyArea): string {
  return i18n.t(`taxonomy.bodyArea.${bodyArea}`);
}

export const getEquipmentLabel = memoize((option: EquipmentOption): string =>
  option === 'none' ? i18n.t('taxonomy.noEquipment') : i18n.t(`taxonomy.equipment.${option}`),
);

export function joinLabels(labels: readonly string[]): string {
  return labels.length > 0 ? labels.join(', ') : i18n.t('exercises.form.none');
}

/** Returns the caption under an exercise's name: `Chest · Barbell`, or `Custom · Chest`. */
export function describeExercise(exercise: Exercise): string {
  const [muscle] = exercise.primaryMuscles;
  const muscleLabel = muscle && getMuscleLabel(muscle);
  const labels = isCustomExercise(exercise)
    ? [i18n.t(exercise.archived ? 'exercises.archived' : 'exercises.custom'), muscleLabel]
    : [muscleLabel, getEquipmentLabel(exercise.equipment[0] ?? 'none')];
  return compact(labels).join(' · ');
}
