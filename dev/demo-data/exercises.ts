import { randomUUID } from 'node:crypto';
import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { applyBaseExercise, createCustomExerciseInput } from '@ironweek/core/exercises/custom-exercise';
import { invariant } from 'es-toolkit/util';
import type { DemoDataLoader } from './demo-context';

const FAVORITE_EXERCISE_IDS = ['barbell-bench-press', 'pull-up', 'face-pull'];

export const loadExercisesDemoData: DemoDataLoader = async ({ trainee }) => {
  const updatedAt = trainee.createdAt;
  const base = getCatalogExercise('barbell-bench-press');
  invariant(base, 'barbell-bench-press is not in the catalog');
  const customExercise = applyBaseExercise(createCustomExerciseInput(randomUUID(), 'Paused bench press'), base);

  await trainee.put(`/custom-exercises/${customExercise.id}`, {
    ...customExercise,
    notes: 'Two seconds on the chest.',
    updatedAt,
  });
  for (const exerciseId of FAVORITE_EXERCISE_IDS) await trainee.put(`/favorite-exercises/${exerciseId}`, { updatedAt });
};
