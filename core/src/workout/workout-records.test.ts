import { BENCH_PRESS_ID, buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import { buildCurrentRecords, buildDraftWithSets, listSetKeys } from '@ironweek/test/fixtures/workout-drafts';
import { describe, expect, it } from 'vitest';
import { EMPTY_RECORD_HISTORY, updateRecordHistory } from '../records/record-history';
import type { SetEntry } from '../sessions/schemas';
import { summarizeSession } from '../sessions/session-summary';
import { findSet } from './draft';
import { findImplausibleDraftValue } from './implausible-value';
import { findLiveRecords } from './live-records';
import { listRecordChanges } from './record-changes';
import { rankRecords } from './record-significance';
import { findRecordWithinReach, findRoutineRecordWithinReach } from './record-within-reach';
import { untickSet } from './set-sequence';

describe('findLiveRecords', () => {
  const priorRecords = buildCurrentRecords([buildSet(80, 6)]);

  it('marks the first of equal record sets, and the next one after it is unticked', () => {
    const draft = buildDraftWithSets([
      buildSet(90, 6, { type: 'warmup' }),
      buildSet(80, 6),
      buildSet(85, 6),
      buildSet(85, 6),
    ]);
    const setKeys = listSetKeys(draft);
    expect([...findLiveRecords(draft, priorRecords)]).toMatchObject([
      [setKeys[2], { kind: 'est_1rm', value: 102, previousValue: 96 }],
    ]);
    expect([...findLiveRecords(untickSet(draft, setKeys[2]!), priorRecords).keys()]).toEqual([setKeys[3]]);
  });

  it('marks the longest hold', () => {
    const draft = buildDraftWithSets(
      [30, 45].map((durationSec) => buildSet(0, 0, { exerciseId: 'plank', durationSec })),
    );
    expect([...findLiveRecords(draft, priorRecords).keys()]).toEqual([listSetKeys(draft)[1]]);
  });
});

describe('rankRecords', () => {
  it('ranks improvements before lighter-load repetition records and first records', () => {
    const assisted = { exerciseId: 'assisted-pull-up' };
    const priorSets = [buildSet(80, 6), buildSet(30, 5, assisted)];
    const newSets = [
      buildSet(0, 9, { exerciseId: 'push-up' }),
      buildSet(40, 20),
      buildSet(85, 6),
      buildSet(25, 6, assisted),
    ];
    const records = [...buildCurrentRecords(priorSets, newSets).values()].flatMap((byKind) => Object.values(byKind));
    expect(
      rankRecords(records, buildCurrentRecords(priorSets)).map(
        ({ significance, kind, value }) => `${significance} ${kind} ${value}`,
      ),
    ).toEqual([
      'major est_1rm 102',
      'major max_weight 85',
      'major min_assistance 25',
      'major max_reps 6',
      'lighter_load max_reps 20',
      'first max_reps 9',
    ]);
  });
});

describe('findRecordWithinReach', () => {
  const plank = { exerciseId: 'plank', durationSec: 60 };

  it.each([
    [[buildSet(80, 5)], buildSet(80, 5), { weightKg: 80, reps: 6 }],
    [[buildSet(80, 5)], buildSet(82.5, 3), { weightKg: 82.5, reps: 3, kind: 'max_weight' }],
    [[buildSet(0, 0, plank)], buildSet(0, 0, plank), { value: 65 }],
    [[buildSet(80, 5)], buildSet(50, 5), null],
    [[buildSet(80, 5)], buildSet(80, 5, { type: 'warmup' }), null],
    [[], buildSet(80, 5), null],
  ])('case %#', (priorSets, plannedSet, expectedRecord) => {
    const exercise = buildDraftWithSets([plannedSet]).exercises[0]!;
    const record = findRecordWithinReach(exercise, exercise.sets[0]!, buildCurrentRecords(priorSets));
    expect({ record }).toMatchObject({ record: expectedRecord });
  });
});

describe('findRoutineRecordWithinReach', () => {
  const exerciseIds = ['barbell-back-squat', BENCH_PRESS_ID];
  const items = exerciseIds.map((exerciseId, order) => ({
    exerciseId,
    order,
    targetSets: 3,
    targetReps: 5,
    restSec: 90,
  }));
  const session = buildSessionOn(
    '2027-01-04',
    exerciseIds.map((exerciseId) => buildSet(80, 5, { exerciseId })),
  );
  const history = updateRecordHistory(EMPTY_RECORD_HISTORY, [summarizeSession(session, lookupTestExercise)]);

  it.each([
    ['resolved', 'barbell-back-squat'],
    ['recovering', BENCH_PRESS_ID],
    ['active', BENCH_PRESS_ID],
  ] as const)('with a %s knee injury, finds %s', (status, exerciseId) => {
    const record = findRoutineRecordWithinReach(items, history, lookupTestExercise, [{ bodyArea: 'knee', status }]);
    expect(record).toMatchObject({ exerciseId, weightKg: 80, reps: 6 });
  });
});

describe('findImplausibleDraftValue', () => {
  it.each<[string, SetEntry[], SetEntry[], string | undefined]>([
    ['375 after 37.5 kg', [buildSet(37.5, 5)], [buildSet(375, 5)], 'weightKg'],
    ['55 after 5 repetitions', [buildSet(80, 5)], [buildSet(80, 55)], 'reps'],
    ['600 kg without history', [], [buildSet(600, 5)], 'weightKg'],
    ['100 after 80 kg', [buildSet(80, 5)], [buildSet(100, 12)], undefined],
    ['10 after 4 kg', [buildSet(4, 5)], [buildSet(10, 5)], undefined],
    ['a first session that starts with the bar', [], [buildSet(100, 5), buildSet(20, 10)], undefined],
    ['a value accepted for another set', [buildSet(40, 5)], [buildSet(100, 5), buildSet(100, 5)], undefined],
  ])('checks %s', (_description, priorSets, sets, expectedField) => {
    const draft = buildDraftWithSets(sets);
    const location = findSet(draft, listSetKeys(draft)[0]!)!;
    expect(findImplausibleDraftValue(draft, location, buildCurrentRecords(priorSets))?.field).toBe(expectedField);
  });
});

describe('listRecordChanges', () => {
  it('reports one change for each exercise whose records differ', () => {
    const earlierSets = [buildSet(80, 5), buildSet(100, 5, { exerciseId: 'barbell-back-squat' })];
    const before = buildCurrentRecords(earlierSets, [buildSet(90, 5), buildSet(0, 9, { exerciseId: 'push-up' })]);
    expect(listRecordChanges(before, buildCurrentRecords(earlierSets))).toEqual([
      { exerciseId: BENCH_PRESS_ID, kind: 'max_weight', value: 80 },
      { exerciseId: 'push-up', kind: 'max_reps', value: null },
    ]);
  });
});
