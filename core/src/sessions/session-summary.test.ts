import { buildSessionOn, buildSet, lookupTestExercise } from '@ironweek/test/fixtures/training-history';
import { describe, expect, it } from 'vitest';
import type { Session, SetEntry } from './schemas';
import { summarizeSession } from './session-summary';

function summarizeSets(sets: SetEntry[], overrides?: Partial<Session>) {
  return summarizeSession(buildSessionOn('2027-01-04', sets, overrides), lookupTestExercise);
}

describe('summarizeSession', () => {
  it('counts ticked working, drop and failure sets with repetitions', () => {
    const summary = summarizeSets([
      buildSet(60, 5),
      buildSet(40, 10, { type: 'drop' }),
      buildSet(50, 2, { type: 'failure' }),
      buildSet(20, 15, { type: 'warmup' }),
      buildSet(120, 0),
      buildSet(200, 5, { done: false }),
    ]);
    expect(summary).toMatchObject({ setCount: 3, volumeKg: 800 });
  });

  it.each(['draft', 'discarded'] as const)('counts nothing in a %s session', (state) => {
    expect(summarizeSets([buildSet(60, 5)], { state })).toMatchObject({ setCount: 0, volumeKg: 0, exercises: [] });
  });

  it.each([
    [buildSet(10, 12, { exerciseId: 'push-up' }), 120],
    [buildSet(30, 8, { exerciseId: 'assisted-pull-up' }), 0],
    [buildSet(10, 0, { exerciseId: 'plank', durationSec: 60 }), 0],
    [buildSet(24, 0, { exerciseId: 'farmers-carry', distanceM: 40 }), 0],
  ])('counts %o with a volume of %d kg', (set, volumeKg) => {
    expect(summarizeSets([set])).toMatchObject({ setCount: 1, volumeKg });
  });

  it('merges two occurrences of one exercise', () => {
    const summary = summarizeSets([
      buildSet(80, 3, { exerciseIndex: 0 }),
      buildSet(0, 10, { exerciseId: 'push-up', exerciseIndex: 1 }),
      buildSet(60, 10, { exerciseIndex: 2 }),
    ]);
    expect(summary.exercises.map((exercise) => exercise.setCount)).toEqual([2, 1]);
  });

  it('reads a deleted custom exercise from the snapshot', () => {
    const snapshot = { exerciseId: 'deleted', exerciseIndex: 0, name: 'Band dip', loadType: 'assisted' } as const;
    const summary = summarizeSets([buildSet(15, 8, { exerciseId: 'deleted' })], { exercises: [snapshot] });
    expect(summary.exercises).toMatchObject([{ name: 'Band dip', loadType: 'assisted', volumeKg: 0 }]);
  });

  it('totals the amounts of the counted sets', () => {
    const summary = summarizeSets([buildSet(40, 10, { type: 'warmup' }), buildSet(80, 5), buildSet(80, 5)]);
    expect(summary.exercises).toMatchObject([{ totalAmount: 10, bestSets: [[80, 5]] }]);
  });
});
