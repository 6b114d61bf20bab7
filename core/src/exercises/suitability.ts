import type { ExerciseAttributes } from './schemas';
import type { BodyArea, Equipment } from './taxonomy';

export interface ExerciseConstraints {
  /** The equipment that the user has. */
  equipment: readonly Equipment[];
  /** Body areas that an exercise must not stress. */
  excludedBodyAreas?: readonly BodyArea[];
}

export function isExerciseSuitable(
  exercise: ExerciseAttributes,
  { equipment, excludedBodyAreas = [] }: ExerciseConstraints,
): boolean {
  return (
    exercise.equipment.every((item) => equipment.includes(item)) &&
    !exercise.stressedBodyAreas.some((area) => excludedBodyAreas.includes(area))
  );
}
