import type { CustomExercise, ExerciseAttributes } from './schemas';

export type CustomExerciseInput = Omit<CustomExercise, 'updatedAt'>;

export function createCustomExerciseInput(id: string, name: string): CustomExerciseInput {
  return {
    id,
    name,
    primaryMuscles: [],
    secondaryMuscles: [],
    equipment: [],
    loadType: 'external',
    stressedBodyAreas: [],
    archived: false,
  };
}

/** Copies the attributes of `base` into `input`. A logged exercise keeps its `loadType`, which defines its records. */
export function applyBaseExercise(
  input: CustomExerciseInput,
  base: ExerciseAttributes,
  isLogged = false,
): CustomExerciseInput {
  const { primaryMuscles, secondaryMuscles, equipment, stressedBodyAreas, movementPattern, difficulty } = base;
  return {
    ...input,
    baseExerciseId: base.id,
    loadType: isLogged ? input.loadType : base.loadType,
    primaryMuscles,
    secondaryMuscles,
    equipment,
    stressedBodyAreas,
    movementPattern,
    difficulty,
  };
}

/** Removes the base and the attributes that only a base provides. */
export function removeBaseExercise(input: CustomExerciseInput): CustomExerciseInput {
  return { ...input, baseExerciseId: null, movementPattern: undefined, difficulty: undefined };
}

function foldName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, ' ');
}

/** Returns whether another of `exercises` has the name of `input`, ignoring letter case, spacing and hyphens. */
export function isExerciseNameTaken(
  input: Pick<ExerciseAttributes, 'id' | 'name'>,
  exercises: readonly ExerciseAttributes[],
): boolean {
  const foldedName = foldName(input.name);
  return exercises.some(({ id, name }) => id !== input.id && foldName(name) === foldedName);
}
