import { exerciseAttributesSchema } from '@ironweek/core/exercises/schemas';
import {
  type BodyArea,
  equipmentSchema,
  muscleRegionSchema,
  muscleSchema,
  REGION_BY_MUSCLE,
} from '@ironweek/core/exercises/taxonomy';
import { intersection, uniq } from 'es-toolkit/array';
import { describe, expect, test } from 'vitest';
import { CATALOG_EXERCISES, getCatalogExercise } from './exercise-catalog';
import { PHASE_FRAME_COUNTS } from './phase-timeline';
import { EXERCISE_IDS_BY_POPULARITY } from './popularity';

const MAX_CUE_LENGTH = 40;
const bodyweightExercises = CATALOG_EXERCISES.filter(({ equipment }) => equipment.length === 0);

function listBodyweightRegions(sparedArea: BodyArea): Set<string> {
  return new Set(
    bodyweightExercises
      .filter(
        ({ stressedBodyAreas, difficulty }) => difficulty !== 'advanced' && !stressedBodyAreas.includes(sparedArea),
      )
      .flatMap(({ primaryMuscles }) => primaryMuscles.map((muscle) => REGION_BY_MUSCLE[muscle])),
  );
}

describe('exercise catalog', () => {
  test('has at least 200 exercises with unique ids and names', () => {
    expect(CATALOG_EXERCISES.length).toBeGreaterThanOrEqual(200);
    expect(uniq(CATALOG_EXERCISES.map(({ id }) => id))).toHaveLength(CATALOG_EXERCISES.length);
    expect(uniq(CATALOG_EXERCISES.map(({ name }) => name))).toHaveLength(CATALOG_EXERCISES.length);
  });

  test.each(CATALOG_EXERCISES)('$id is complete', (exercise) => {
    expect(exerciseAttributesSchema.safeParse(exercise).error).toBeUndefined();
    expect(exercise.primaryMuscles).not.toEqual([]);
    expect(intersection(exercise.primaryMuscles, exercise.secondaryMuscles)).toEqual([]);
    expect(exercise.stressedBodyAreas).not.toEqual([]);
    expect(exercise.stressedBodyAreas).toEqual(uniq(exercise.stressedBodyAreas));
    expect(exercise.setupSteps.length).toBeGreaterThanOrEqual(2);
    expect(exercise.mistakes.length).toBeGreaterThanOrEqual(2);
    expect(exercise.phases).toHaveLength(PHASE_FRAME_COUNTS[exercise.tempo].length);
    for (const { label, cue } of exercise.phases) {
      expect(label).toMatch(/^[A-Z][a-z]{1,6}$/);
      expect(cue.length).toBeLessThanOrEqual(MAX_CUE_LENGTH);
    }
  });

  test('is ordered by the popularity list', () => {
    const leadingIds = CATALOG_EXERCISES.slice(0, EXERCISE_IDS_BY_POPULARITY.length).map(({ id }) => id);
    expect(leadingIds).toEqual(EXERCISE_IDS_BY_POPULARITY);
  });

  test.each([
    ['barbell-bench-press', 'external'],
    ['barbell-back-squat', 'external'],
    ['barbell-deadlift', 'external'],
    ['push-up', 'bodyweight'],
    ['pull-up', 'bodyweight'],
    ['assisted-pull-up', 'assisted'],
    ['plank', 'duration'],
    ['constructor', undefined],
  ])('looks up %s with load type %s', (exerciseId, expectedLoadType) => {
    expect(getCatalogExercise(exerciseId)?.loadType).toBe(expectedLoadType);
  });

  test('covers every muscle and every kind of equipment', () => {
    expect(new Set(CATALOG_EXERCISES.flatMap(({ primaryMuscles }) => primaryMuscles))).toEqual(
      new Set(muscleSchema.options),
    );
    expect(new Set(CATALOG_EXERCISES.flatMap(({ equipment }) => equipment))).toEqual(new Set(equipmentSchema.options));
  });

  test.each<[BodyArea, RegExp]>([
    ['shoulder', /^(barbell|smith-machine)-.*(squat|lunge|good-morning|calf-raise|deadlift)/],
    ['wrist', /^(barbell|dumbbell|kettlebell|smith-machine)-(?!hip-thrust)|pulldown|pull-up|push-up|cable-row/],
    ['abdomen', /^barbell-.*(squat|deadlift)|leg-press|crunch|plank/],
    ['knee', /squat|lunge|leg-press|leg-extension|jump|knee-push-up|bird-dog|donkey-kick|ab-wheel|nordic/],
  ])('lists the %s for every id that matches %s', (bodyArea, idPattern) => {
    const exercises = CATALOG_EXERCISES.filter(({ id }) => idPattern.test(id));
    expect(exercises.length).toBeGreaterThanOrEqual(5);
    expect(exercises.filter(({ stressedBodyAreas }) => !stressedBodyAreas.includes(bodyArea))).toEqual([]);
  });

  test('supports training without equipment, also with a knee or shoulder injury', () => {
    expect(bodyweightExercises.length).toBeGreaterThanOrEqual(32);
    expect(listBodyweightRegions('knee')).toEqual(new Set(muscleRegionSchema.options));
    expect(listBodyweightRegions('shoulder')).toEqual(new Set(['back', 'core', 'legs']));
  });
});
