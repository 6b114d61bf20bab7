import { sortBy } from 'es-toolkit/array';
import type { CatalogExercise, ExerciseDefinition } from './catalog-exercise';
import { BENCH_PRESS_DEFINITIONS } from './definitions/bench-press';
import { HINGE_DEFINITIONS } from './definitions/hinge';
import { PUSH_UP_DEFINITIONS } from './definitions/push-up';
import { SQUAT_DEFINITIONS } from './definitions/squat';
import { TRUNK_STABILITY_DEFINITIONS } from './definitions/trunk-stability';
import { VERTICAL_PULL_DEFINITIONS } from './definitions/vertical-pull';
import { EXERCISE_IDS_BY_POPULARITY } from './popularity';

const DEFINITIONS = [
  ...BENCH_PRESS_DEFINITIONS,
  ...HINGE_DEFINITIONS,
  ...PUSH_UP_DEFINITIONS,
  ...SQUAT_DEFINITIONS,
  ...TRUNK_STABILITY_DEFINITIONS,
  ...VERTICAL_PULL_DEFINITIONS,
];

const POPULARITY_INDEX_BY_ID = new Map(EXERCISE_IDS_BY_POPULARITY.map((exerciseId, index) => [exerciseId, index]));

function buildCatalogExercise(
  { cues, mistakes, ...fields }: ExerciseDefinition,
  popularityRank: number,
): CatalogExercise {
  return {
    ...fields,
    popularityRank,
    phases: Object.entries(cues).map(([label, cue]) => ({ label, cue })),
    mistakes: Object.entries(mistakes).map(([description, correction]) => ({ description, correction })),
  };
}

/** Every built-in exercise, most popular first. */
export const CATALOG_EXERCISES: readonly CatalogExercise[] = sortBy(DEFINITIONS, [
  ({ id }) => POPULARITY_INDEX_BY_ID.get(id) ?? POPULARITY_INDEX_BY_ID.size,
]).map(buildCatalogExercise);

const EXERCISE_BY_ID = new Map(CATALOG_EXERCISES.map((exercise) => [exercise.id, exercise]));

/** The `ExerciseLookup` of the built-in exercises. */
export function getCatalogExercise(exerciseId: string): CatalogExercise | undefined {
  return EXERCISE_BY_ID.get(exerciseId);
}
