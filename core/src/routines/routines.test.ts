import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { buildItems } from '@ironweek/test/fixtures/plans';
import { buildSessionOn, buildSet } from '@ironweek/test/fixtures/training-history';
import { describe, expect, test } from 'vitest';
import { moveItem } from '../common/move-item';
import { estimateDurationMin } from './routine-duration';
import { createItemsFromSession } from './routine-from-session';
import {
  createAppendedItems,
  normalizeItems,
  replaceItemExercise,
  toggleLinkToNext,
  updateItemTargets,
} from './routine-items';
import { createUniqueName } from './routine-name';
import { itemTargetsSchema, MAX_ROUTINE_ITEMS, type RoutineItem } from './schemas';

const NOW = '2027-01-07T10:00:00.000Z';
const profile = { goal: 'general', level: 'intermediate' } as const;
const items = buildItems('barbell-bench-press', 'pull-up', 'push-up', 'dumbbell-curl');
const item = { ...items[0]!, targetRepsMax: 12, targetWeightKg: 60 };
const run = { ...items[0]!, exerciseId: 'treadmill-run', targetSets: 1, targetReps: 0, restSec: 0 };
const listSupersetIds = (source: RoutineItem[]) => source.map(({ supersetId }) => supersetId);

describe('supersets', () => {
  const giantSet = [0, 1, 2].reduce(toggleLinkToNext, items);

  test('linking joins adjacent items, and unlinking splits a group', () => {
    expect(listSupersetIds(toggleLinkToNext(items, 1))).toEqual([null, 'group-1', 'group-1', null]);
    expect(listSupersetIds(toggleLinkToNext(giantSet, 1))).toEqual(['group-1', 'group-1', 'group-2', 'group-2']);
    expect(listSupersetIds(toggleLinkToNext(items, 3))).toEqual([null, null, null, null]);
  });

  test('moving a member away dissolves a pair and renumbers the items', () => {
    const moved = normalizeItems(moveItem(toggleLinkToNext(items, 0), 0, 3));
    expect(listSupersetIds(moved)).toEqual([null, null, null, null]);
    expect(moved.map(({ order }) => order)).toEqual([0, 1, 2, 3]);
  });

  test('a superset shortens the estimated duration', () => {
    expect([items, giantSet, []].map(estimateDurationMin)).toEqual([35, 25, 0]);
  });
});

test('the estimated duration includes a target distance, unless the item has a target time', () => {
  expect(estimateDurationMin([{ ...run, targetDistanceM: 5000 }])).toBe(35);
  expect(estimateDurationMin([{ ...run, targetDistanceM: 5000, targetDurationSec: 1200 }])).toBe(25);
});

describe('editing an item', () => {
  const replaceExercise = (source: RoutineItem, exerciseId: string) =>
    replaceItemExercise(source, getCatalogExercise(source.exerciseId), getCatalogExercise(exerciseId)!, profile);

  test('a replacement keeps the repetitions and drops the weight', () => {
    expect(replaceExercise(item, 'push-up')).toMatchObject({
      exerciseId: 'push-up',
      targetSets: 3,
      targetReps: 10,
      targetRepsMax: 12,
      targetWeightKg: null,
    });
  });

  test('a timed replacement gets a duration', () => {
    expect(replaceExercise(item, 'plank')).toMatchObject({
      targetReps: 0,
      targetRepsMax: null,
      targetDurationSec: 30,
    });
  });

  test("a run's target time applies to other cardio, but not to a hold", () => {
    const timedRun = { ...run, targetDurationSec: 1800 };
    expect(replaceExercise(timedRun, 'rowing-machine').targetDurationSec).toBe(1800);
    expect(replaceExercise(timedRun, 'plank').targetDurationSec).toBe(30);
  });

  test('only a change to a prefilled value sets targetEditedAt', () => {
    expect(updateItemTargets(item, { ...item, restSec: 60, targetSets: 5 }, NOW).targetEditedAt).toBeUndefined();
    expect(updateItemTargets(item, { ...item, targetWeightKg: 65 }, NOW).targetEditedAt).toBe(NOW);
  });

  test('a repetition range must ascend', () => {
    expect(itemTargetsSchema.safeParse({ ...item, targetRepsMax: 8 }).error?.issues).toMatchObject([
      { path: ['targetRepsMax'] },
    ]);
  });
});

test('appending stops at the item limit', () => {
  const existingItems = buildItems(...Array<string>(MAX_ROUTINE_ITEMS - 1).fill('push-up'));
  const exercises = [getCatalogExercise('pull-up')!, getCatalogExercise('plank')!];
  expect(createAppendedItems(existingItems, exercises, profile)).toMatchObject([
    { exerciseId: 'pull-up', order: MAX_ROUTINE_ITEMS - 1 },
  ]);
});

test('a session becomes a routine of its main sets', () => {
  const session = buildSessionOn('2027-01-07', [
    buildSet(20, 15, { type: 'warmup' }),
    buildSet(60, 8),
    buildSet(65, 6),
    buildSet(40, 12, { type: 'drop' }),
    buildSet(0, 0, { exerciseId: 'plank', durationSec: 45 }),
    buildSet(0, 10, { exerciseId: 'push-up', done: false }),
  ]);
  expect(createItemsFromSession(session, 120)).toMatchObject([
    { exerciseId: 'barbell-bench-press', targetSets: 2, targetReps: 6, targetWeightKg: 65, restSec: 120 },
    { exerciseId: 'plank', order: 1, targetSets: 1, targetWeightKg: null, targetDurationSec: 45 },
  ]);
});

test.each([
  ['Pull', 'Pull'],
  ['Push', 'Push (3)'],
  ['Push (2)', 'Push (3)'],
  ['💪'.repeat(120), `${'💪'.repeat(116)} (2)`],
])('a used name gets a number within the length limit (case %#)', (name, expectedName) => {
  const routines = ['Push', 'Push (2)', '💪'.repeat(120)].map((usedName) => ({ name: usedName }));
  expect(createUniqueName(name, routines)).toBe(expectedName);
});
