import { describe, expect, test } from 'vitest';
import { CATALOG_EXERCISES } from './exercise-catalog';
import { PORTUGUESE_NAMES } from './portuguese-names';
import { resolveExerciseName, suggestExercisesForName } from './resolve-exercise-name';

describe('resolveExerciseName', () => {
  test('resolves every declared name to its own exercise', () => {
    const namesById = [
      ...CATALOG_EXERCISES.map(({ id, name, aliases }) => [id, [name, ...aliases]] as const),
      ...Object.entries(PORTUGUESE_NAMES),
    ];
    expect(namesById.flatMap(([id, names]) => names.filter((name) => resolveExerciseName(name)?.id !== id))).toEqual(
      [],
    );
  });

  test.each([
    ['Bench Press (Barbell)', 'barbell-bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Bench Press (Smith Machine)', 'smith-machine-bench-press'],
    ['Bench Press - Close Grip (Barbell)', 'close-grip-bench-press'],
    ['Squat (Barbell)', 'barbell-back-squat'],
    ['Squat (Bodyweight)', 'bodyweight-squat'],
    ['Pull Up (Weighted)', 'pull-up'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Back Extension', 'back-extension'],
    ['Back Extension (Machine)', 'machine-back-extension'],
    ['Rowing (Machine)', 'rowing-machine'],
    ['Seated Row (Machine)', 'machine-row'],
    ['Cable fly, low to high', 'low-cable-fly'],
    ['Cable fly, high to low', 'cable-crossover'],
    ['Snatch (Barbell)', 'barbell-snatch'],
    ['Clean (Barbell)', 'barbell-clean'],
    ['Power Clean (Barbell)', 'power-clean'],
    ['Clean and Jerk (Barbell)', 'barbell-clean-and-jerk'],
    ['Upright Row (Barbell)', 'barbell-upright-row'],
    ['Triceps Extension (Barbell)', 'barbell-overhead-triceps-extension'],
    ['Triceps Kickback (Cable)', 'cable-triceps-kickback'],
    ['Iso-Lateral Low Row', 'machine-low-row'],
    ['Single Arm Curl (Cable)', 'one-arm-cable-curl'],
    ['Leg Raise Parallel Bars', 'captains-chair-leg-raise'],
    ['  PUSHUPS ', 'push-up'],
    ['Face Pull (Custom)', 'face-pull'],
    ['Elevacao Lateral (Halter)', 'dumbbell-lateral-raise'],
    ['Standing Barbell Shoulder Press', 'barbell-overhead-press'],
  ])('resolves %j to %s', (name, expectedId) => {
    expect(resolveExerciseName(name)?.id).toBe(expectedId);
  });

  test.each([
    'Bench Press (Cable)',
    'Hack Squat (Barbell)',
    'Pull Up (Band)',
    'Paused Bench Press',
    'Hang Snatch (Barbell)',
    'Snatch (Dumbbell)',
    'Cable Kickback',
    'Upright Row',
    'Leg Curl',
    'Chest Fly',
    'Triceps Extension',
    'Benhc press',
    'Barbell',
    'constructor',
    '',
  ])('leaves the different, ambiguous or misspelt name %j unresolved', (name) => {
    expect(resolveExerciseName(name)).toBeUndefined();
  });
});

describe('suggestExercisesForName', () => {
  test.each([
    ['Leg Curl', 'seated-leg-curl'],
    ['Hang Snatch (Barbell)', 'barbell-snatch'],
    ['Paused Bench Press', 'barbell-bench-press'],
    ['Seated Hammer Curl', 'hammer-curl'],
  ])('offers a candidate for %j', (name, expectedId) => {
    expect(suggestExercisesForName(name).map(({ id }) => id)).toContain(expectedId);
  });

  test('omits exercises that share only the equipment', () => {
    expect(suggestExercisesForName('Jerk Balance (Barbell)').map(({ id }) => id)).toEqual(['barbell-clean-and-jerk']);
  });

  test.each(['', 'Zzzzqq'])('offers nothing for %j', (name) => {
    expect(suggestExercisesForName(name)).toEqual([]);
  });
});
