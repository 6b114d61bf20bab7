import { CATALOG_EXERCISES, getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { buildContext } from '@ironweek/test/fixtures/plans';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { goalSchema } from '../accounts/user';
import { bodyAreaSchema, equipmentSchema, levelSchema } from '../exercises/taxonomy';
import { injuryStatusSchema } from '../injuries/schemas';
import { applyWeek } from '../planner/apply-week';
import { applyPlanChanges } from '../planner/plan-changes';
import { findPlanWarnings } from '../planner/plan-warnings';
import { routineItemSchema, type RoutineItem } from '../routines/schemas';
import type { TrainingProfile } from './exercise-ranking';
import {
  hasPattern,
  isCompoundLift,
  LEG_PATTERNS,
  PULL_PATTERNS,
  PUSH_PATTERNS,
  ROUTINE_FOCUSES,
} from './routine-templates';
import { suggestRoutine } from './suggest-routine';
import { suggestWeek } from './suggest-week';

const exercises = CATALOG_EXERCISES;
const gymProfile: TrainingProfile = {
  goal: 'strength',
  level: 'intermediate',
  equipment: equipmentSchema.options,
  injuries: [],
};
const EXPECTED_TARGETS = { beginner: '3x10', intermediate: '4x8', advanced: '5x5' };

const injury = fc.record({
  bodyArea: fc.constantFrom(...bodyAreaSchema.options),
  status: fc.constantFrom(...injuryStatusSchema.options),
});
const profile = fc.record<TrainingProfile>({
  goal: fc.constantFrom(...goalSchema.options),
  level: fc.constantFrom(...levelSchema.options),
  equipment: fc.subarray(equipmentSchema.options),
  injuries: fc.array(injury, { maxLength: 5 }),
});
const seed = fc.oneof(fc.constant(0), fc.nat());
const dayCount = fc.integer({ min: 1, max: 7 });
const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });

function listIds({ items }: { items: RoutineItem[] }): string[] {
  return items.map((item) => item.exerciseId);
}

function listViolations(items: RoutineItem[], { level, equipment, injuries }: TrainingProfile): string[] {
  const selection = items.map((item) => getCatalogExercise(item.exerciseId)!);
  return selection.flatMap((exercise, index) => {
    const item = items[index]!;
    const earlier = selection.slice(0, index);
    const checks = {
      schema: routineItemSchema.safeParse(item).success && item.order === index,
      targets: `${item.targetSets}x${item.targetReps}` === EXPECTED_TARGETS[level],
      equipment: exercise.equipment.every((required) => equipment.includes(required)),
      difficulty: levelSchema.options.indexOf(exercise.difficulty) <= levelSchema.options.indexOf(level),
      injury: injuries.every(
        ({ status, bodyArea }) => status !== 'active' || !exercise.stressedBodyAreas.includes(bodyArea),
      ),
      duplicate: earlier.every((other) => other.movementPattern !== exercise.movementPattern),
      order: !isCompoundLift(exercise) || earlier.every((other) => other.isCompound),
    };
    return Object.entries(checks).flatMap(([rule, holds]) => (holds ? [] : `${exercise.id}: ${rule}`));
  });
}

describe('suggestRoutine', () => {
  test('breaks no rule for any profile, focus or seed', () => {
    fc.assert(
      fc.property(fc.record({ profile, seed, focus: fc.constantFrom(...ROUTINE_FOCUSES) }), (options) => {
        expect(listViolations(suggestRoutine({ exercises, ...options }).items, options.profile)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('a full-body routine without injuries has a push, a pull and a leg exercise', () => {
    fc.assert(
      fc.property(profile, seed, (anyProfile, anySeed) => {
        const selection = listIds(
          suggestRoutine({ exercises, profile: { ...anyProfile, injuries: [] }, seed: anySeed }),
        );
        for (const patterns of [PUSH_PATTERNS, PULL_PATTERNS, LEG_PATTERNS]) {
          expect(selection.some((exerciseId) => hasPattern(getCatalogExercise(exerciseId)!, patterns))).toBe(true);
        }
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('the goal changes the exercises and the rest time', () => {
    const [strengthItem] = suggestRoutine({ exercises, profile: gymProfile }).items;
    const [fatLossItem] = suggestRoutine({ exercises, profile: { ...gymProfile, goal: 'fat_loss' } }).items;
    expect(strengthItem).toMatchObject({ exerciseId: 'barbell-back-squat', restSec: 180 });
    expect(fatLossItem).toMatchObject({ exerciseId: 'dumbbell-goblet-squat', restSec: 60 });
  });

  test('a seed gives a repeatable variation', () => {
    const suggestWithSeed = (value: number) => listIds(suggestRoutine({ exercises, profile: gymProfile, seed: value }));
    expect(suggestWithSeed(1)).toEqual(suggestWithSeed(1));
    expect(suggestWithSeed(1)).not.toEqual(suggestWithSeed(0));
  });

  test('a recovering injury excludes nothing', () => {
    const recovering: TrainingProfile = { ...gymProfile, injuries: [{ bodyArea: 'knee', status: 'recovering' }] };
    expect(suggestRoutine({ exercises, profile: recovering })).toEqual(
      suggestRoutine({ exercises, profile: gymProfile }),
    );
  });
});

describe('suggestWeek', () => {
  test('breaks no rule, and raises no warning other than a seven-day week lacking rest', () => {
    const weekOptions = fc.record({
      profile,
      seed,
      trainingDays: fc.oneof(dayCount, weekdays),
      startWeekday: fc.nat(6),
    });
    fc.assert(
      fc.property(weekOptions, (options) => {
        const week = suggestWeek({ exercises, ...options });
        const scheduledWeekdays = week.routines.flatMap((routine) => routine.weekdays);
        const activeInjuries = options.profile.injuries.filter(({ status }) => status === 'active');
        expect(week.routines.flatMap(({ items }) => listViolations(items, options.profile))).toEqual([]);
        expect(new Set(scheduledWeekdays).size).toBe(week.dayCount);
        if (activeInjuries.length === 0) expect(week.dayCount).toBe(week.requestedDayCount);
        if (typeof options.trainingDays !== 'number')
          expect(options.trainingDays).toEqual(expect.arrayContaining(scheduledWeekdays));
        else if (week.dayCount > 0) expect(scheduledWeekdays).toContain(options.startWeekday);

        const context = buildContext('- - - - - - -');
        const schedule = week.routines.map((routine, index) => ({
          ...routine,
          routine: { id: String(index), name: routine.focus, items: routine.items },
        }));
        const warnings = findPlanWarnings(
          applyPlanChanges(context, applyWeek(context, schedule)),
          '2027-01-20',
          activeInjuries,
        );
        expect(warnings.map((warning) => warning.kind)).toEqual(week.dayCount === 7 ? ['no_rest'] : []);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  test.each([
    [3, 'full_body'],
    [[1, 2, 3], 'push_pull_legs'],
    [4, 'upper_lower'],
    [5, 'hybrid'],
    [6, 'push_pull_legs'],
  ])('training days %j give the split %s', (trainingDays, expectedSplit) => {
    expect(suggestWeek({ exercises, profile: gymProfile, trainingDays, startWeekday: 1 }).split).toBe(expectedSplit);
  });

  test('an advanced gym lifter gets the staple lifts', () => {
    const week = suggestWeek({
      exercises,
      profile: { ...gymProfile, level: 'advanced' },
      trainingDays: 4,
      startWeekday: 1,
    });
    expect(week.routines.map((routine) => [routine.weekdays, ...listIds(routine).slice(0, 2)])).toEqual([
      [[1], 'barbell-bench-press', 'barbell-row'],
      [[2], 'barbell-back-squat', 'barbell-romanian-deadlift'],
      [[4], 'barbell-incline-bench-press', 'chin-up'],
      [[5], 'barbell-deadlift', 'barbell-front-squat'],
    ]);
  });

  test.each([
    [['shoulder'] as const, 3],
    [bodyAreaSchema.options, 0],
  ])('injuries to %j leave exercises for %i days', (bodyAreas, expectedDayCount) => {
    const injuries = bodyAreas.map((bodyArea) => ({ bodyArea, status: 'active' as const }));
    const week = suggestWeek({ exercises, profile: { ...gymProfile, injuries }, trainingDays: 6, startWeekday: 1 });
    expect(week).toMatchObject({ dayCount: expectedDayCount, requestedDayCount: 6 });
  });
});
