import { describe, expect, test } from 'vitest';
import { createCustomExerciseInput } from './custom-exercise';
import { type ExerciseFilter, filterExercises } from './exercise-filter';
import type { ExerciseAttributes } from './schemas';

function buildExercise(id: string, overrides: Partial<ExerciseAttributes>): ExerciseAttributes {
  return { ...createCustomExerciseInput(id, id), ...overrides };
}

const EXERCISES = [
  buildExercise('bench-press', {
    primaryMuscles: ['chest'],
    secondaryMuscles: ['triceps'],
    equipment: ['barbell', 'bench'],
  }),
  buildExercise('push-up', { primaryMuscles: ['chest'] }),
  buildExercise('curl', { primaryMuscles: ['biceps'], equipment: ['barbell'] }),
];

describe('filterExercises', () => {
  test.each<[Partial<ExerciseFilter>, string[]]>([
    [{}, ['bench-press', 'push-up', 'curl']],
    [{ muscles: ['triceps', 'biceps'] }, ['curl']],
    [{ equipment: ['none', 'bench'] }, ['bench-press', 'push-up']],
    [{ muscles: ['chest'], equipment: ['barbell'] }, ['bench-press']],
    [{ availableEquipment: ['barbell'] }, ['push-up', 'curl']],
    [{ availableEquipment: [] }, ['push-up']],
  ])('%j matches %j', (filter, expectedIds) => {
    expect(filterExercises(EXERCISES, { muscles: [], equipment: [], ...filter }).map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});
