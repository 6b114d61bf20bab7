import { BENCH_PRESS_ID, buildSessionOn, buildSet } from '@ironweek/test/fixtures/training-history';
import { buildPrefillSource, buildRoutineDraft, DRAFT_IDENTITY } from '@ironweek/test/fixtures/workout-drafts';
import { describe, expect, it } from 'vitest';
import { createEditDraft, createRepeatDraft, planExercises } from './create-draft';
import { workoutDraftSchema, type PlannedSet } from './draft';
import { convertToSession } from './finish';

function describeSets({ sets }: { sets: PlannedSet[] }): string {
  return sets.map((set) => `${set.weightKg}x${set.reps}`).join(' ');
}

describe('prefill', () => {
  const lastSets = [
    buildSet(20, 10, { type: 'warmup' }),
    buildSet(80, 6),
    buildSet(77.5, 5),
    buildSet(50, 9, { type: 'drop' }),
  ];

  it.each([
    ['the target without history', { targetWeightKg: 60 }, [], '60x5 60x5 60x5'],
    ['no weight without a target or history', { targetWeightKg: 0 }, [], 'nullx5 nullx5 nullx5'],
    [
      'the last performance',
      { targetWeightKg: 60, targetEditedAt: '2027-01-19T00:00:00.000Z' },
      lastSets,
      '20x10 80x6 77.5x5 77.5x5',
    ],
    [
      'a target edited since',
      { targetWeightKg: 60, targetEditedAt: '2027-01-21T00:00:00.000Z' },
      lastSets,
      '20x10 60x5 60x5 60x5',
    ],
    [
      'the last weight for an edited target without one',
      { targetReps: 8, targetEditedAt: '2027-01-21T00:00:00.000Z' },
      lastSets,
      '20x10 80x8 77.5x8 77.5x8',
    ],
  ])('uses %s', (_description, item, sets, expectedSets) => {
    expect(buildRoutineDraft([item], sets).exercises.map(describeSets)).toEqual([expectedSets]);
  });

  it('matches each occurrence of a lift to its own last performance', () => {
    const sets = [buildSet(100, 3, { exerciseIndex: 0 }), buildSet(60, 12, { exerciseIndex: 3 })];
    expect(buildRoutineDraft([{ targetSets: 1 }, { targetSets: 1 }], sets).exercises.map(describeSets)).toEqual([
      '100x3',
      '60x12',
    ]);
  });

  it('copies the last performance for an exercise added without a routine', () => {
    expect(planExercises([BENCH_PRESS_ID], buildPrefillSource(lastSets)).map(describeSets)).toEqual([
      '20x10 80x6 77.5x5 50x9',
    ]);
  });

  it('creates a draft that survives storage', () => {
    const draft = buildRoutineDraft(
      [{}, { exerciseId: 'plank', targetDurationSec: 45 }, { exerciseId: 'deleted' }],
      lastSets,
    );
    expect(draft.exercises.map(({ fields }) => fields[1])).toEqual(['reps', 'durationSec']);
    expect(workoutDraftSchema.parse(JSON.parse(JSON.stringify(draft)))).toEqual(draft);
  });
});

describe('drafts from a session', () => {
  const customId = '00000000-0000-4000-8000-0000000000aa';
  const session = {
    ...buildSessionOn('2027-01-04', [], { name: 'Push', notes: 'Slept badly', routineId: null }),
    exercises: [
      { exerciseId: BENCH_PRESS_ID, exerciseIndex: 0, notes: 'Paused' },
      { exerciseId: customId, exerciseIndex: 1, name: 'Wall sit', loadType: 'duration' as const },
    ],
    sets: [
      buildSet(102.058, 3, { exerciseIndex: 0, rpe: 8.5, type: 'failure', supersetId: 'a' }),
      buildSet(0, 0, { exerciseId: customId, exerciseIndex: 1, durationSec: 50, supersetId: 'a' }),
    ],
  };

  it('saves an unedited session unchanged', () => {
    const { updatedAt, ...expectedSession } = session;
    expect(convertToSession(createEditDraft(session, buildPrefillSource()), Date.parse(session.endedAt!))).toEqual(
      expectedSession,
    );
  });

  it('repeats the sets unticked, without notes or RPE', () => {
    const draft = createRepeatDraft(DRAFT_IDENTITY, session, buildPrefillSource());
    expect(draft).toMatchObject({ ...DRAFT_IDENTITY, name: 'Push', notes: '' });
    expect(draft.exercises[0]).toMatchObject({
      notes: '',
      sets: [{ weightKg: 102.058, reps: 3, done: false, rpe: null }],
    });
  });
});

describe('a distance exercise', () => {
  it('is prefilled from its target', () => {
    const draft = buildRoutineDraft([{ exerciseId: 'farmers-carry', targetSets: 1, targetDistanceM: 40 }]);
    expect(draft.exercises).toMatchObject([{ target: { distanceM: 40 }, sets: [{ distanceM: 40 }] }]);
  });

  it.each([
    ['dumbbell', 3],
    ['cardio_machine', 1],
  ] as const)('with equipment %s starts with %d rows', (equipment, expectedCount) => {
    const source = buildPrefillSource();
    const lookupExercise = (exerciseId: string) => ({ ...source.lookupExercise(exerciseId)!, equipment: [equipment] });
    expect(planExercises(['farmers-carry'], { ...source, lookupExercise })[0]?.sets).toHaveLength(expectedCount);
  });
});
