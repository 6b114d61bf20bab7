import { buildSet } from '@ironweek/test/fixtures/training-history';
import {
  buildDraftWithSets,
  buildPrefillSource,
  buildRoutineDraft,
  listSetKeys,
} from '@ironweek/test/fixtures/workout-drafts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sessionSchema } from '../sessions/schemas';
import { planExercises } from './create-draft';
import { findSet, type WorkoutDraft } from './draft';
import {
  getSupersetLabel,
  joinSupersetWithNext,
  moveExercise,
  removeExercise,
  replaceExercise,
  restoreExercise,
} from './exercise-edits';
import { convertToSession, findIdleSinceMs, reviewDraft } from './finish';
import {
  appendSet,
  findMissingField,
  listLinkedSetKeys,
  moveSet,
  removeSet,
  restoreSet,
  updateSets,
} from './set-edits';
import { adjustRest, findNextSet, tickSet, untickSet } from './set-sequence';

const plannedPushUp = planExercises(['push-up'], buildPrefillSource())[0]!;

function tickNextSet(draft: WorkoutDraft): WorkoutDraft {
  return tickSet(draft, findNextSet(draft)!.set.key, 0);
}

describe('set edits', () => {
  it('keeps the identity of the sets that an edit does not touch', () => {
    const draft = buildRoutineDraft([{}]);
    expect(tickNextSet(draft).exercises[0]!.sets[1]).toBe(draft.exercises[0]!.sets[1]);
  });

  it('links an edit to the later unticked sets with the same value', () => {
    const unticked = { done: false };
    const draft = buildDraftWithSets([
      buildSet(60, 5, unticked),
      buildSet(60, 5),
      buildSet(60, 5, unticked),
      buildSet(55, 5, unticked),
      buildSet(60, 5, { ...unticked, type: 'drop' }),
    ]);
    const setKeys = listSetKeys(draft);
    expect(listLinkedSetKeys(findSet(draft, setKeys[0]!)!, 'weightKg')).toEqual([setKeys[0], setKeys[2]]);
  });

  it('undoes a deletion once and keeps later edits', () => {
    const draft = buildRoutineDraft([{}, {}]);
    const location = findSet(draft, listSetKeys(draft)[1]!)!;
    const restoredDraft = restoreSet(tickNextSet(removeSet(draft, location.set.key)), location);
    expect(restoreSet(restoredDraft, location)).toEqual(tickNextSet(draft));
    expect(restoreExercise(removeExercise(draft, location.exercise.key), location.exercise, 0)).toEqual(draft);
  });

  it.each([
    [{}, 'weightKg'],
    [{ targetWeightKg: 60, targetReps: 0 }, 'reps'],
    [{ exerciseId: 'push-up' }, null],
    [{ exerciseId: 'assisted-pull-up' }, 'weightKg'],
    [{ exerciseId: 'plank' }, 'durationSec'],
    [{ exerciseId: 'farmers-carry' }, 'distanceM'],
  ])('reports for the item %j the missing field %s', (item, expectedField) => {
    expect(findMissingField(findNextSet(buildRoutineDraft([item]))!)).toBe(expectedField);
  });

  it('keeps ticked sets when an exercise is replaced', () => {
    const draft = tickNextSet(buildRoutineDraft([{ targetWeightKg: 60 }, { exerciseId: 'plank' }]));
    expect(replaceExercise(draft, draft.exercises[0]!.key, plannedPushUp).exercises).toMatchObject([
      { exerciseId: 'barbell-bench-press', sets: [{ done: true }] },
      {
        exerciseId: 'push-up',
        restSec: 120,
        sets: [
          { weightKg: null, reps: 5 },
          { weightKg: null, reps: 5 },
        ],
      },
      { exerciseId: 'plank' },
    ]);
  });

  it('yields unique keys and a valid session after any sequence of edits', () => {
    const edits: ((draft: WorkoutDraft, key: number) => WorkoutDraft)[] = [
      appendSet,
      removeSet,
      removeExercise,
      untickSet,
      joinSupersetWithNext,
      (draft, key) => tickSet(draft, key, 0),
      (draft, key) => moveSet(draft, key, key % 2 ? 1 : -1),
      (draft, key) => moveExercise(draft, key % 3, key % 2),
      (draft, key) => replaceExercise(draft, key, plannedPushUp),
    ];
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.constantFrom(...edits), fc.nat(20)), { minLength: 30 }), (steps) => {
        const draft = steps.reduce(
          (current, [edit, key]) => edit(current, key),
          buildRoutineDraft([{}, { exerciseId: 'plank' }, {}]),
        );
        const keys = [...listSetKeys(draft), ...draft.exercises.map(({ key }) => key)];
        expect(new Set(keys).size).toBe(keys.length);
        const session = sessionSchema.parse({ ...convertToSession(draft, 0), updatedAt: draft.startedAt });
        expect(session.sets).toHaveLength(reviewDraft(draft).doneCount);
      }),
      { seed: 1 },
    );
  });
});

describe('rest', () => {
  it('alternates within a superset and rests after each round', () => {
    let draft = buildRoutineDraft([{ targetSets: 2 }, { targetSets: 2, exerciseId: 'push-up' }, { targetSets: 1 }]);
    draft = joinSupersetWithNext(draft, draft.exercises[0]!.key);
    const steps = listSetKeys(draft).map(() => {
      const label = getSupersetLabel(draft, findNextSet(draft)!.exercise.key);
      draft = tickNextSet(draft);
      return [label, draft.rest?.endsAtMs ?? 0, draft.exercises[2]!.isExpanded];
    });
    expect(steps).toEqual([
      ['A1', 0, false],
      ['A2', 120_000, false],
      ['A1', 0, false],
      ['A2', 120_000, true],
      [null, 0, true],
    ]);
  });

  it('is shorter after a warm-up and absent before a drop set', () => {
    const draft = buildRoutineDraft([{}]);
    const [firstKey, secondKey] = listSetKeys(draft);
    expect(tickNextSet(updateSets(draft, [firstKey!], { type: 'warmup' })).rest?.endsAtMs).toBe(60_000);
    expect(tickNextSet(updateSets(draft, [secondKey!], { type: 'drop' })).rest).toBeNull();
  });

  it('ends when its set is unticked or no time is left', () => {
    const draft = tickNextSet(buildRoutineDraft([{}]));
    expect(untickSet(draft, draft.lastTick!.setKey).rest).toBeNull();
    expect(adjustRest(draft, 15, 110_000).rest?.endsAtMs).toBe(135_000);
    expect(adjustRest(draft, -15, 110_000).rest).toBeNull();
  });
});

describe('finish', () => {
  const draft = tickNextSet(buildRoutineDraft([{ targetWeightKg: 60 }, { exerciseId: 'dumbbell-curl' }]));

  it('offers to complete only the unticked sets that have values', () => {
    expect(reviewDraft(draft)).toEqual({
      doneCount: 1,
      untickedCount: 5,
      completableSetKeys: listSetKeys(draft).slice(1, 3),
    });
  });

  it('reports a workout left open for more than an hour', () => {
    expect([findIdleSinceMs(draft, 3_600_000), findIdleSinceMs(draft, 3_600_001)]).toEqual([null, 0]);
  });

  it('keeps the start date past midnight, and never ends before the start', () => {
    expect(convertToSession(draft, Date.parse('2027-02-02T00:35:00Z')).date).toBe('2027-02-01');
    expect(convertToSession(draft, 0).endedAt).toBe(draft.startedAt);
  });
});
