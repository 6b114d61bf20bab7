import { sortBy } from 'es-toolkit/array';
import type { CatalogExercise, ExerciseDefinition } from './catalog-exercise';
import { ABDOMINAL_DEFINITIONS } from './definitions/abdominal';
import { BACK_EXTENSION_DEFINITIONS } from './definitions/back-extension';
import { BENCH_PRESS_DEFINITIONS } from './definitions/bench-press';
import { CALF_RAISE_DEFINITIONS } from './definitions/calf-raise';
import { CARDIO_DEFINITIONS } from './definitions/cardio';
import { CHEST_FLY_DEFINITIONS } from './definitions/chest-fly';
import { CURL_DEFINITIONS } from './definitions/curl';
import { DIP_DEFINITIONS } from './definitions/dip';
import { HINGE_DEFINITIONS } from './definitions/hinge';
import { HIP_DEFINITIONS } from './definitions/hip';
import { KNEE_DEFINITIONS } from './definitions/knee';
import { LUNGE_DEFINITIONS } from './definitions/lunge';
import { OVERHEAD_PRESS_DEFINITIONS } from './definitions/overhead-press';
import { POWER_DEFINITIONS } from './definitions/power';
import { PULLOVER_DEFINITIONS } from './definitions/pullover';
import { PUSH_UP_DEFINITIONS } from './definitions/push-up';
import { REAR_SHOULDER_DEFINITIONS } from './definitions/rear-shoulder';
import { ROW_DEFINITIONS } from './definitions/row';
import { SHOULDER_RAISE_DEFINITIONS } from './definitions/shoulder-raise';
import { SQUAT_DEFINITIONS } from './definitions/squat';
import { TRICEPS_DEFINITIONS } from './definitions/triceps';
import { TRUNK_STABILITY_DEFINITIONS } from './definitions/trunk-stability';
import { VERTICAL_PULL_DEFINITIONS } from './definitions/vertical-pull';
import { EXERCISE_IDS_BY_POPULARITY } from './popularity';

const DEFINITIONS = [
  ...ABDOMINAL_DEFINITIONS,
  ...BACK_EXTENSION_DEFINITIONS,
  ...BENCH_PRESS_DEFINITIONS,
  ...CALF_RAISE_DEFINITIONS,
  ...CARDIO_DEFINITIONS,
  ...CHEST_FLY_DEFINITIONS,
  ...CURL_DEFINITIONS,
  ...DIP_DEFINITIONS,
  ...HINGE_DEFINITIONS,
  ...HIP_DEFINITIONS,
  ...KNEE_DEFINITIONS,
  ...LUNGE_DEFINITIONS,
  ...OVERHEAD_PRESS_DEFINITIONS,
  ...POWER_DEFINITIONS,
  ...PULLOVER_DEFINITIONS,
  ...PUSH_UP_DEFINITIONS,
  ...REAR_SHOULDER_DEFINITIONS,
  ...ROW_DEFINITIONS,
  ...SHOULDER_RAISE_DEFINITIONS,
  ...SQUAT_DEFINITIONS,
  ...TRICEPS_DEFINITIONS,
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
