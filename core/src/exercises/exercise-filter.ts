import type { ExerciseAttributes } from './schemas';
import { isExerciseSuitable } from './suitability';
import { type Equipment, equipmentSchema, type Muscle } from './taxonomy';

/** `none` stands for an exercise without equipment. */
export type EquipmentOption = Equipment | 'none';
export const EQUIPMENT_OPTIONS: readonly EquipmentOption[] = ['none', ...equipmentSchema.options];

export interface ExerciseFilter {
  /** One of these must be a primary muscle. An empty list matches every exercise. */
  muscles: readonly Muscle[];
  /** The exercise must use one of these. An empty list matches every exercise. */
  equipment: readonly EquipmentOption[];
  /** When set, the exercise must require nothing else. */
  availableEquipment?: readonly Equipment[];
}

export function listEquipmentOptions({ equipment }: Pick<ExerciseAttributes, 'equipment'>): EquipmentOption[] {
  return equipment.length > 0 ? equipment : ['none'];
}

function matchesSelection<Value>(values: readonly Value[], selection: readonly Value[]): boolean {
  return selection.length === 0 || values.some((value) => selection.includes(value));
}

export function filterExercises<Exercise extends ExerciseAttributes>(
  exercises: readonly Exercise[],
  { muscles, equipment, availableEquipment }: ExerciseFilter,
): Exercise[] {
  return exercises.filter(
    (exercise) =>
      matchesSelection(exercise.primaryMuscles, muscles) &&
      matchesSelection(listEquipmentOptions(exercise), equipment) &&
      (!availableEquipment || isExerciseSuitable(exercise, { equipment: availableEquipment })),
  );
}
