import {
  buildDailySessions,
  buildSessionOn,
  buildSet,
  lookupTestExercise,
} from '@ironweek/test/fixtures/training-history';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Session } from '../sessions/schemas';
import { summarizeSession } from '../sessions/session-summary';
import { convertToKg } from '../units/weight';
import { derivePersonalRecords, indexCurrentRecords, type CurrentRecords } from './personal-records';
import type { RecordKind } from './schemas';

function deriveRecords(sessions: Session[], priorRecords?: CurrentRecords) {
  return derivePersonalRecords(
    sessions.map((session) => summarizeSession(session, lookupTestExercise)),
    priorRecords,
  );
}

function deriveValuesByKind(sessions: Session[]) {
  const valuesByKind: Partial<Record<RecordKind, number[]>> = {};
  for (const { kind, value } of deriveRecords(sessions)) (valuesByKind[kind] ??= []).push(value);
  return valuesByKind;
}

describe('derivePersonalRecords', () => {
  const threeByFive = [buildSet(60, 5), buildSet(60, 5), buildSet(60, 5)];

  it('sets one record of each kind in a first session, and none when it is repeated', () => {
    const expectedValues = { max_weight: [60], est_1rm: [70], max_reps: [5] };
    expect(deriveValuesByKind(buildDailySessions(threeByFive))).toEqual(expectedValues);
    expect(deriveValuesByKind(buildDailySessions(threeByFive, threeByFive))).toEqual(expectedValues);
  });

  it('estimates a 1RM up to 12 repetitions', () => {
    expect(deriveValuesByKind(buildDailySessions([buildSet(60, 12)], [buildSet(60, 13)]))).toEqual({
      max_weight: [60],
      est_1rm: [84],
      max_reps: [12, 13],
    });
    expect(deriveValuesByKind(buildDailySessions([buildSet(60, 13), buildSet(60, 12)])).est_1rm).toEqual([84]);
  });

  it('applies the formula to a single', () => {
    expect(deriveValuesByKind(buildDailySessions([buildSet(90, 1)])).est_1rm).toEqual([93]);
  });

  it('sets no record for an equal estimate', () => {
    expect(deriveValuesByKind(buildDailySessions([buildSet(87.5, 2)], [buildSet(80, 5)])).est_1rm).toEqual([93.333]);
  });

  it.each([
    [
      [100, convertToKg(220.5, 'lb'), convertToKg(225, 'lb')],
      [100, 102.058],
    ],
    [
      [20, 20.05, 20.051],
      [20, 20.051],
    ],
    [
      [35, 375, 40],
      [35, 375],
    ],
    [
      [35, 37.5, 40],
      [35, 37.5, 40],
    ],
    [
      [35, 40],
      [35, 40],
    ],
  ])('derives from the weights %j the records %j', (weightsKg, expectedValues) => {
    const sessions = buildDailySessions(...weightsKg.map((weightKg) => [buildSet(weightKg, 5)]));
    expect(deriveValuesByKind(sessions).max_weight).toEqual(expectedValues);
  });

  it('ignores warm-ups, sets without repetitions, unticked sets and discarded sessions', () => {
    const sessions = buildDailySessions(
      [buildSet(60, 8)],
      [buildSet(20, 15, { type: 'warmup' })],
      [buildSet(120, 0)],
      [buildSet(200, 5, { done: false })],
    );
    sessions.push(buildSessionOn('2027-02-01', [buildSet(90, 9)], { state: 'discarded' }));
    expect(deriveValuesByKind(sessions)).toEqual({ max_weight: [60], est_1rm: [76], max_reps: [8] });
  });

  it('orders sessions by startedAt', () => {
    const sessions = [
      buildSessionOn('2027-01-04', [buildSet(80, 1)]),
      buildSessionOn('2027-01-06', [buildSet(90, 1)]),
      buildSessionOn('2027-01-05', [buildSet(95, 1)]),
    ];
    expect(deriveRecords(sessions).filter((record) => record.kind === 'max_weight')).toMatchObject([
      { value: 80, previousValue: null, date: '2027-01-04' },
      { value: 95, previousValue: 80, date: '2027-01-05', weightKg: 95, reps: 1 },
    ]);
  });

  it('sets weight records for a bodyweight exercise only with added load', () => {
    const pushUp = { exerciseId: 'push-up' };
    expect(deriveValuesByKind(buildDailySessions([buildSet(0, 12, pushUp)], [buildSet(0, 15, pushUp)]))).toEqual({
      max_reps: [12, 15],
    });
    expect(deriveValuesByKind(buildDailySessions([buildSet(10, 6, pushUp)]))).toEqual({
      max_weight: [10],
      est_1rm: [12],
      max_reps: [6],
    });
  });

  it('treats less assistance as better', () => {
    const setLists = [30, 20, 35].map((weightKg) => [buildSet(weightKg, 8, { exerciseId: 'assisted-pull-up' })]);
    expect(deriveValuesByKind(buildDailySessions(...setLists))).toEqual({ min_assistance: [30, 20], max_reps: [8] });
  });

  it('sets only duration records for a hold, and none for a carry', () => {
    const sessions = buildDailySessions(
      ...[45, 45, 60].map((durationSec) => [buildSet(10, 0, { exerciseId: 'plank', durationSec })]),
      [buildSet(24, 1, { exerciseId: 'farmers-carry', distanceM: 40, durationSec: 90 })],
    );
    expect(deriveValuesByKind(sessions)).toEqual({ max_duration: [45, 60] });
  });

  it('gives the same records incrementally and in reverse order', () => {
    const setArbitrary = fc
      .tuple(fc.nat(40), fc.nat(15), fc.constantFrom('barbell-bench-press', 'push-up', 'assisted-pull-up'))
      .map(([stepCount, reps, exerciseId]) => buildSet(stepCount * 2.5, reps, { exerciseId }));
    fc.assert(
      fc.property(fc.array(fc.array(setArbitrary)), fc.nat(10), (setLists, splitIndex) => {
        const sessions = buildDailySessions(...setLists);
        const earlierRecords = deriveRecords(sessions.slice(0, splitIndex));
        const laterRecords = deriveRecords(sessions.slice(splitIndex), indexCurrentRecords(earlierRecords));
        expect([...earlierRecords, ...laterRecords]).toEqual(deriveRecords([...sessions].reverse()));
      }),
      { seed: 1 },
    );
  });
});
