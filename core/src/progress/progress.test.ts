import {
  BENCH_PRESS_ID,
  buildDailySessions,
  buildSessionOn,
  buildSet,
  lookupTestExercise,
} from '@ironweek/test/fixtures/training-history';
import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../dates/local-date';
import type { ExerciseLookup } from '../exercises/schemas';
import { derivePersonalRecords, indexCurrentRecords } from '../records/personal-records';
import type { Session, SetEntry } from '../sessions/schemas';
import { summarizeSession } from '../sessions/session-summary';
import { listExerciseEntries, listLatestEntries, selectInitialPeriod } from './exercise-history';
import { listMeasuredPoints, listMeasures } from './exercise-measures';
import { listMonthWeeks } from './month-grid';
import { computeMuscleLoads } from './muscle-load';
import { listRecentRecords } from './recent-records';
import { computeRepMaxes } from './rep-maxes';
import { annotateExercises } from './session-detail';
import { computeWeeklyAverage, sumSessionsByWeek } from './session-totals';

const SQUAT = { exerciseId: 'barbell-back-squat' };

function summarizeSessions(sessions: Session[]) {
  return sessions.map((session) => summarizeSession(session, lookupTestExercise));
}

/** Returns the entries of the first set's exercise, from one session for each list of sets. */
function buildEntries(...setLists: SetEntry[][]) {
  return listExerciseEntries(summarizeSessions(buildDailySessions(...setLists)), setLists[0]![0]!.exerciseId);
}

function summarizeDates(dates: string[]) {
  return summarizeSessions(dates.map((date) => buildSessionOn(date, [buildSet(100, 5)])));
}

describe('exercise history', () => {
  it('lists the last entry of every exercise, latest first', () => {
    const sessions = buildDailySessions([buildSet(60, 5), buildSet(80, 5, SQUAT)], [buildSet(85, 5, SQUAT)]);
    expect(listLatestEntries(summarizeSessions(sessions))).toMatchObject([
      { date: '2027-01-02', exercise: SQUAT },
      { date: '2027-01-01', exercise: { exerciseId: BENCH_PRESS_ID } },
    ]);
  });

  it.each([
    [[3], 'quarter'],
    [[400, 91, 2], 'quarter'],
    [[92, 2], 'halfYear'],
    [[300], 'year'],
    [[366, 2], 'all'],
  ])('opens entries from %j days ago on the period %s', (daysAgo, expectedPeriod) => {
    const summaries = summarizeDates(daysAgo.map((dayCount) => addDays('2027-01-08', -dayCount)));
    expect(selectInitialPeriod(listExerciseEntries(summaries, BENCH_PRESS_ID), '2027-01-08')).toBe(expectedPeriod);
  });
});

describe('measures', () => {
  it.each([
    [buildSet(60, 5), ['est_1rm', 'max_weight', 'max_reps'], 70],
    [buildSet(60, 15), ['max_weight', 'max_reps'], 60],
    [buildSet(0, 12, { exerciseId: 'push-up' }), ['max_reps'], 12],
    [buildSet(0, 8, { exerciseId: 'assisted-pull-up' }), ['min_assistance', 'max_reps'], 0],
    [buildSet(0, 0, { exerciseId: 'plank', durationSec: 75 }), ['max_duration'], 75],
    [buildSet(24, 0, { exerciseId: 'farmers-carry', distanceM: 40 }), ['max_distance', 'max_weight'], 40],
  ])('plots %j by %j', (set, expectedMeasures, expectedValue) => {
    const entries = buildEntries([set]);
    const measures = listMeasures(entries);
    expect(measures).toEqual(expectedMeasures);
    expect(listMeasuredPoints(entries, measures[0]!, [])).toMatchObject([{ value: expectedValue }]);
  });

  it('starts on repetitions when a bodyweight exercise was loaded only in the past', () => {
    const pushUp = { exerciseId: 'push-up' };
    expect(listMeasures(buildEntries([buildSet(10, 8, pushUp)], [buildSet(0, 20, pushUp)]))).toEqual([
      'max_reps',
      'est_1rm',
      'max_weight',
    ]);
  });

  it('marks only the records of the plotted measure, and skips a session without a value', () => {
    const summaries = summarizeSessions(buildDailySessions([buildSet(60, 10)], [buildSet(70, 1)], [buildSet(40, 20)]));
    const entries = listExerciseEntries(summaries, BENCH_PRESS_ID);
    expect(listMeasuredPoints(entries, 'est_1rm', derivePersonalRecords(summaries))).toEqual([
      { date: '2027-01-01', value: 80, isRecord: true },
      { date: '2027-01-02', value: 72.333, isRecord: false },
    ]);
  });
});

describe('computeRepMaxes', () => {
  it('merges the counts that one set covers, and keeps the first of equal sets', () => {
    const entries = buildEntries(
      [buildSet(100, 1), buildSet(80, 3)],
      [buildSet(100.017, 1), buildSet(85, 6), buildSet(50, 20)],
    );
    expect(computeRepMaxes(entries)).toMatchObject([
      { minReps: 1, maxReps: 1, weightKg: 100, date: '2027-01-01' },
      { minReps: 2, maxReps: 6, weightKg: 85, estimateKg: 102 },
      { minReps: 7, maxReps: 12, weightKg: 50, estimateKg: null },
    ]);
  });

  it.each([
    buildSet(0, 12, { exerciseId: 'push-up' }),
    buildSet(30, 8, { exerciseId: 'assisted-pull-up' }),
    buildSet(10, 0, { exerciseId: 'plank', durationSec: 10 }),
    buildSet(60, 5, { type: 'warmup' }),
  ])('has no row for %j', (set) => {
    expect(computeRepMaxes(buildEntries([set]))).toEqual([]);
  });

  it('gives every count the heaviest load of the sets with at least that many repetitions', () => {
    const setArbitrary = fc.tuple(fc.nat(40), fc.nat(15)).map(([stepCount, reps]) => buildSet(2.5 * stepCount, reps));
    const property = fc.property(fc.array(fc.array(setArbitrary, { minLength: 1 }), { minLength: 1 }), (setLists) => {
      const repMaxes = computeRepMaxes(buildEntries(...setLists));
      for (const reps of range(1, 13)) {
        const expectedKg = Math.max(...setLists.flat().map((set) => (set.reps >= reps ? set.weightKg : 0)));
        const rows = repMaxes.filter(({ minReps, maxReps }) => minReps <= reps && reps <= maxReps);
        expect(rows.map(({ weightKg }) => weightKg)).toEqual(expectedKg > 0 ? [expectedKg] : []);
      }
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('weekly totals', () => {
  const summaries = summarizeDates(['2026-12-21', '2027-01-02', '2027-01-03', '2027-01-04']);

  it.each([
    ['2027-01-04', [0, 1, 2, 1]],
    ['2027-01-03', [0, 1, 1, 2]],
  ])('counts the sessions of the weeks up to %s', (weekStart, expectedCounts) => {
    expect(sumSessionsByWeek(summaries, weekStart, 4).map(({ sessionCount }) => sessionCount)).toEqual(expectedCounts);
  });

  it('averages without the current week and the weeks before the first session', () => {
    expect(computeWeeklyAverage(sumSessionsByWeek(summaries, '2027-01-04', 4), 'volumeKg')).toBe(750);
    expect(computeWeeklyAverage(sumSessionsByWeek(summaries, '2027-01-18', 6), 'durationSec')).toBe(3600);
    expect(computeWeeklyAverage(sumSessionsByWeek(summaries, '2026-12-21', 4), 'volumeKg')).toBeNull();
  });
});

it.each([
  ['2027-02', 1, 4, '2027-02-01', '2027-02-28'],
  ['2027-01', 0, 6, '2026-12-27', '2027-02-06'],
  ['2028-02', 6, 5, '2028-01-29', '2028-03-03'],
])('covers %s, from weekday %i, with %i weeks', (month, firstWeekday, weekCount, firstDate, lastDate) => {
  const weeks = listMonthWeeks(month, firstWeekday);
  expect([weeks.length, weeks[0]![0], weeks.at(-1)![6]]).toEqual([weekCount, firstDate, lastDate]);
});

it('scales muscle loads to the most trained muscle', () => {
  const lookupExercise: ExerciseLookup = (exerciseId) => ({
    ...lookupTestExercise(exerciseId)!,
    primaryMuscles: [exerciseId === BENCH_PRESS_ID ? 'chest' : 'glutes'],
  });
  const sets = [
    { exerciseId: BENCH_PRESS_ID, setCount: 2 },
    { ...SQUAT, setCount: 8 },
  ];
  expect(computeMuscleLoads(sets, lookupExercise)).toEqual([
    { muscle: 'glutes', setCount: 8, intensity: 1 },
    { muscle: 'chest', setCount: 2, intensity: 0.25 },
  ]);
});

it('lists one recent record for each exercise', () => {
  const sessions = buildDailySessions([buildSet(60, 5), buildSet(80, 5, SQUAT)], [buildSet(85, 1, SQUAT)]);
  expect(listRecentRecords(indexCurrentRecords(derivePersonalRecords(summarizeSessions(sessions))))).toMatchObject([
    { ...SQUAT, kind: 'max_weight', value: 85 },
    { exerciseId: BENCH_PRESS_ID, kind: 'est_1rm', value: 70 },
  ]);
});

it('numbers the ticked sets and marks each record once, also when an exercise occurs twice', () => {
  const session = buildSessionOn('2027-01-01', [
    buildSet(80, 5, { exerciseIndex: 0, type: 'warmup' }),
    buildSet(200, 5, { exerciseIndex: 0, done: false }),
    buildSet(80, 5, { exerciseIndex: 0 }),
    buildSet(80, 5, { exerciseIndex: 1 }),
    buildSet(50, 12, { exerciseIndex: 1, type: 'failure' }),
  ]);
  const exercises = annotateExercises(session, derivePersonalRecords(summarizeSessions([session])), lookupTestExercise);
  expect(
    exercises.map(({ sets }) =>
      sets.map((set) => [set.type, set.ordinal, ...set.records.map(({ kind }) => kind)].join(' ')),
    ),
  ).toEqual([
    ['warmup 1', 'working 1 max_weight est_1rm'],
    ['working 1', 'failure 2 max_reps'],
  ]);
});
