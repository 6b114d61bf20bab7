import { describe, expect, test } from 'vitest';
import {
  applyBaseExercise,
  createCustomExerciseInput,
  isExerciseNameTaken,
  removeBaseExercise,
} from './custom-exercise';
import type { ExerciseAttributes } from './schemas';

const BASE: ExerciseAttributes = {
  id: 'side-plank',
  name: 'Side plank',
  primaryMuscles: ['obliques'],
  secondaryMuscles: [],
  equipment: [],
  loadType: 'duration',
  stressedBodyAreas: ['shoulder'],
  movementPattern: 'trunk_stability',
  difficulty: 'beginner',
};
const INPUT = createCustomExerciseInput('custom', 'Copenhagen plank');

describe('base exercise', () => {
  test('provides every attribute except the id and name', () => {
    expect(applyBaseExercise(INPUT, BASE)).toEqual({
      ...BASE,
      id: INPUT.id,
      name: INPUT.name,
      baseExerciseId: BASE.id,
      archived: false,
    });
  });

  test('leaves the load type of a logged exercise unchanged', () => {
    expect(applyBaseExercise(INPUT, BASE, true).loadType).toBe('external');
  });

  test('leaves the editable attributes when it is removed', () => {
    expect(removeBaseExercise(applyBaseExercise(INPUT, BASE))).toMatchObject({
      baseExerciseId: null,
      movementPattern: undefined,
      primaryMuscles: ['obliques'],
    });
  });
});

test.each([
  ['custom', ' SIDE-plank ', true],
  ['custom', 'Side plank 2', false],
  [BASE.id, BASE.name, false],
])('isExerciseNameTaken for id %s and name %j is %s', (id, name, expected) => {
  expect(isExerciseNameTaken({ id, name }, [BASE])).toBe(expected);
});
