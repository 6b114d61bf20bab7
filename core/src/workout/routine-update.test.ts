import { BENCH_PRESS_ID } from '@ironweek/test/fixtures/training-history';
import {
  buildPrefillSource,
  buildRoutineItems,
  DRAFT_IDENTITY,
  listSetKeys,
} from '@ironweek/test/fixtures/workout-drafts';
import { expect, it } from 'vitest';
import { routineFormSchema } from '../routines/schemas';
import { createRepeatDraft, createRoutineDraft, planExercises } from './create-draft';
import { EMPTY_SET, type WorkoutDraft } from './draft';
import {
  appendExercises,
  joinSupersetWithNext,
  moveExercise,
  removeExercise,
  replaceExercise,
  updateExercises,
} from './exercise-edits';
import { convertToSession } from './finish';
import { findRoutineUpdate } from './routine-update';
import { appendSet, removeSet, replaceWarmUpSets, updateSets } from './set-edits';

const items = buildRoutineItems([
  { targetRepsMax: 8, notes: 'Pause' },
  { exerciseId: 'dumbbell-curl' },
  { targetSets: 1, targetReps: 12 },
]);
const routine = { id: '00000000-0000-4000-8000-000000000002', name: 'Push', items };
const draft = createRoutineDraft(DRAFT_IDENTITY, routine, buildPrefillSource());
const benchKey = draft.exercises[0]!.key;
const curlKey = draft.exercises[1]!.key;
const pushUp = planExercises(['push-up'], buildPrefillSource())[0]!;

function tickAllSets(workout: WorkoutDraft): WorkoutDraft {
  return updateSets(workout, listSetKeys(workout), { done: true, weightKg: 20, reps: 10 });
}

it.each([
  ['other weights and repetitions', tickAllSets(draft)],
  ['skipped sets and exercises', updateSets(draft, listSetKeys(draft).slice(0, 1), { done: true })],
  ['warm-ups', tickAllSets(replaceWarmUpSets(draft, benchKey, [{ ...EMPTY_SET, type: 'warmup' }]))],
  ['additions that were never ticked', appendExercises(appendSet(tickAllSets(draft), benchKey), [pushUp])],
  [
    'a repeated session',
    createRepeatDraft(DRAFT_IDENTITY, convertToSession(tickAllSets(draft), null), buildPrefillSource(), routine),
  ],
])('offers nothing for %s', (_description, workout) => {
  expect(findRoutineUpdate(routine, workout)).toBeNull();
});

it.each([
  [appendSet(draft, benchKey), { kind: 'targetSets', exerciseId: BENCH_PRESS_ID, previousValue: 3, value: 4 }],
  [removeSet(draft, curlKey + 1), { kind: 'targetSets', exerciseId: 'dumbbell-curl', previousValue: 3, value: 2 }],
  [
    updateExercises(draft, [curlKey], { restSec: 0 }),
    { kind: 'restSec', exerciseId: 'dumbbell-curl', previousValue: 120, value: 0 },
  ],
  [appendExercises(draft, [pushUp]), { kind: 'added', exerciseId: 'push-up' }],
  [removeExercise(draft, curlKey), { kind: 'removed', exerciseId: 'dumbbell-curl' }],
  [moveExercise(draft, 0, 2), { kind: 'order' }],
  [joinSupersetWithNext(draft, benchKey), { kind: 'supersets' }],
])('reports edit %# as one change, which the update resolves', (workout, expectedChange) => {
  const update = findRoutineUpdate(routine, tickAllSets(workout))!;

  expect(update.changes).toEqual([expectedChange]);
  expect(findRoutineUpdate(routineFormSchema.parse(update.routine), tickAllSets(workout))).toBeNull();
});

it('keeps the targets and notes of the exercises that stay', () => {
  expect(findRoutineUpdate(routine, tickAllSets(replaceExercise(draft, curlKey, pushUp)))?.routine.items).toMatchObject(
    [
      { order: 0, exerciseId: BENCH_PRESS_ID, targetReps: 5, targetRepsMax: 8, notes: 'Pause' },
      { order: 1, exerciseId: 'push-up', targetSets: 3, targetReps: 10, restSec: 120 },
      { order: 2, exerciseId: BENCH_PRESS_ID, targetReps: 12 },
    ],
  );
});

it('removes the right occurrence of a lift that occurs twice', () => {
  const update = findRoutineUpdate(routine, removeExercise(draft, benchKey));

  expect(update?.routine.items.map((item) => item.targetReps)).toEqual([5, 12]);
});
