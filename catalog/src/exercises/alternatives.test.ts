import { findAlternatives } from '@ironweek/core/exercises/alternatives';
import type { ExerciseConstraints } from '@ironweek/core/exercises/suitability';
import { equipmentSchema } from '@ironweek/core/exercises/taxonomy';
import { describe, expect, test } from 'vitest';
import { CATALOG_EXERCISES, getCatalogExercise } from './exercise-catalog';

function findAlternativeIds(
  exerciseId: string,
  constraints: ExerciseConstraints = { equipment: equipmentSchema.options },
): string[] {
  return findAlternatives(getCatalogExercise(exerciseId)!, CATALOG_EXERCISES, constraints).map(({ id }) => id);
}

describe('alternatives in the catalog', () => {
  test('start with the same movement for the available equipment', () => {
    expect(findAlternativeIds('barbell-bench-press', { equipment: ['dumbbell', 'bench'] })[0]).toBe(
      'dumbbell-bench-press',
    );
    expect(findAlternativeIds('barbell-bench-press', { equipment: [] })[0]).toBe('push-up');
    expect(findAlternativeIds('lat-pulldown', { equipment: ['band'] })[0]).toBe('band-lat-pulldown');
  });

  test('require every item of equipment', () => {
    expect(findAlternativeIds('push-up', { equipment: ['dumbbell'] })).not.toContain('dumbbell-bench-press');
  });

  test('train the same muscles without stressing an excluded area', () => {
    const alternativeIds = findAlternativeIds('barbell-back-squat', {
      equipment: equipmentSchema.options,
      excludedBodyAreas: ['knee'],
    });
    expect(alternativeIds[0]).toBe('barbell-hip-thrust');
    expect(alternativeIds.flatMap((id) => getCatalogExercise(id)!.stressedBodyAreas)).not.toContain('knee');
  });

  test.each(['barbell-back-squat', 'treadmill-run', 'power-clean', 'barbell-curl'])(
    'omit %s for the back squat',
    (exerciseId) => {
      expect(findAlternativeIds('barbell-back-squat')).not.toContain(exerciseId);
    },
  );

  test('replace cardio with cardio only', () => {
    expect(findAlternativeIds('treadmill-run', { equipment: [] })).toEqual(['jumping-jack', 'mountain-climber']);
  });

  test('are empty for an exercise without muscles or a movement pattern', () => {
    const exercise = { ...getCatalogExercise('plank')!, primaryMuscles: [], movementPattern: undefined };
    expect(findAlternatives(exercise, [...CATALOG_EXERCISES, { ...exercise, id: 'other' }], { equipment: [] })).toEqual(
      [],
    );
  });
});
