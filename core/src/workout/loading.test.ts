import { buildSet } from '@ironweek/test/fixtures/training-history';
import {
  buildLoadingSetup,
  buildPrefillSource,
  buildRoutineDraft,
  buildRoutineItems,
  DRAFT_IDENTITY,
} from '@ironweek/test/fixtures/workout-drafts';
import { describe, expect, it } from 'vitest';
import { convertFromKg, convertToKg } from '../units/weight';
import { createRoutineDraft } from './create-draft';
import { getNextLoadableWeight, roundToLoadableKg } from './loadable-weight';
import { loadBarbell } from './plates';
import { findCoachTargetOffer, findProgressionOffer } from './progression';
import { generateWarmUpSets } from './warm-up';

describe('loadBarbell', () => {
  it.each([
    ['kg', 85, [20, 10, 2.5], 85],
    ['kg', 20, [], 20],
    ['kg', 15, [], 20],
    ['kg', 61, [20], 60],
    ['kg', 142.5, [20, 20, 20, 1.25], 142.5],
    ['lb', 225, [45, 45], 225],
    ['lb', 233, [45, 45, 2.5], 230],
  ] as const)('loads in %s the weight %d as %j', (unit, weight, plates, totalWeight) => {
    expect(loadBarbell(weight, buildLoadingSetup(unit).barbell)).toEqual({ plates, totalWeight });
  });

  it('finds a loading that the heaviest plate would rule out', () => {
    expect(loadBarbell(80, { barWeight: 20, plateWeights: [15, 20] }).plates).toEqual([15, 15]);
  });
});

describe('getNextLoadableWeight', () => {
  it.each([
    ['barbell', 'kg', 80, 82.5],
    ['barbell', 'kg', 81, 82.5],
    ['barbell', 'lb', 135, 140],
    ['barbell', 'lb', 220.46, 225],
    ['dumbbell', 'kg', 12, 14],
    ['dumbbell', 'kg', 12.5, 15],
    ['kettlebell', 'kg', 16, 20],
    ['cable', 'lb', 50, 55],
  ] as const)('raises a %s in %s from %d to %d', (implement, unit, weight, expectedWeight) => {
    expect(getNextLoadableWeight(weight, implement, buildLoadingSetup(unit))).toBe(expectedWeight);
  });
});

describe('generateWarmUpSets', () => {
  it.each([
    ['barbell-bench-press', 'kg', 100, [20, 50, 70, 85]],
    ['barbell-bench-press', 'kg', 30, [20, 25]],
    ['barbell-bench-press', 'kg', 20, []],
    ['barbell-bench-press', 'lb', 225, [45, 110, 155, 190]],
    ['dumbbell-curl', 'kg', 16, [8, 12]],
    ['assisted-pull-up', 'kg', 30, []],
  ] as const)('builds %s in %s up to %d through %j', (exerciseId, unit, weight, expectedWeights) => {
    const exercise = buildRoutineDraft([{ exerciseId, targetWeightKg: convertToKg(weight, unit) }]).exercises[0]!;
    const sets = generateWarmUpSets(exercise, buildLoadingSetup(unit));
    expect(sets.map((set) => convertFromKg(set.weightKg!, unit))).toEqual(expectedWeights);
  });
});

describe('findProgressionOffer', () => {
  it.each([
    [{}, 80, [5, 5, 6], 82.5],
    [{}, 80, [5, 5, 4], undefined],
    [{}, 80, [5, 5], undefined],
    [{ targetRepsMax: 8 }, 80, [8, 8, 7], undefined],
    [{ targetRepsMax: 8 }, 80, [8, 8, 8], 82.5],
    [{ targetWeightKg: 70, targetEditedAt: '2027-01-25T00:00:00.000Z' }, 80, [5, 5, 5], undefined],
    [{ exerciseId: 'assisted-pull-up' }, 30, [5, 5, 5], 27.5],
    [{ exerciseId: 'push-up' }, 0, [5, 5, 5], undefined],
  ])('offers for the item %j after %d kg x %j the weight %s', (overrides, weightKg, repCounts, expectedWeightKg) => {
    const item = { exerciseId: 'barbell-bench-press', ...overrides };
    const draft = buildRoutineDraft(
      [item],
      repCounts.map((reps) => buildSet(weightKg, reps, { exerciseId: item.exerciseId })),
    );
    expect(findProgressionOffer(draft.exercises[0]!, buildLoadingSetup('kg'))?.weightKg).toBe(expectedWeightKg);
  });
});

it.each([
  [100, 'kg', 'barbell', 220, 'lb'],
  [24, 'kg', 'dumbbell', 55, 'lb'],
  [1, 'kg', 'dumbbell', 2, 'lb'],
  [225, 'lb', 'barbell', 102.5, 'kg'],
  [35, 'lb', 'kettlebell', 16, 'kg'],
] as const)('rounds %d %s on a %s to %d %s', (weight, sourceUnit, implement, expectedWeight, unit) => {
  expect(roundToLoadableKg(convertToKg(weight, sourceUnit), implement, unit)).toBe(convertToKg(expectedWeight, unit));
});

it.each([
  ['coach', 40, { weightKg: 60, reps: 5 }],
  ['coach', 60, undefined],
  [null, 40, undefined],
])(
  'with assignedByCoachId %s and %d kg in another workout, offers the target %j',
  (assignedByCoachId, weightKg, expectedValues) => {
    const routine = {
      id: 'routine',
      name: 'Push',
      items: buildRoutineItems([{ targetWeightKg: 60 }]),
      assignedByCoachId,
    };
    const draft = createRoutineDraft(DRAFT_IDENTITY, routine, buildPrefillSource([buildSet(weightKg, 5)]));
    expect(findCoachTargetOffer(draft.exercises[0]!)?.values).toEqual(expectedValues);
  },
);
