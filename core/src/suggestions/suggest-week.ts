import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import type { ExerciseAttributes } from '../exercises/schemas';
import type { MovementPattern } from '../exercises/taxonomy';
import { listOverlappingMuscles, listRoutineSets } from '../planner/muscle-sets';
import { isLoadable, rankExercises, type RankedExercise, type TrainingProfile } from './exercise-ranking';
import { prescribeExercise } from './prescription';
import { hasPattern, LEG_PATTERNS, PULL_PATTERNS, PUSH_PATTERNS, type RoutineFocus } from './routine-templates';
import {
  buildSuggestedRoutine,
  selectExercises,
  type SuggestedRoutine,
  type SuggestionOptions,
} from './suggest-routine';
import { areAdjacentWeekdays, dropBusiestWeekday, orderWeekdays, distributeWeekdays } from './training-weekdays';

/** `restricted` is a full-body split from which injuries removed one half of the body. */
export type SplitKind = 'restricted' | 'full_body' | 'upper_lower' | 'push_pull_legs' | 'hybrid';

export interface WeekSuggestionOptions extends SuggestionOptions {
  /** A number of days, which are spaced from `startWeekday`, or the weekdays on which the user can train. */
  trainingDays: number | readonly number[];
  startWeekday: number;
}

export interface SuggestedWeekRoutine extends SuggestedRoutine {
  /** `A`, `B`, … when the week has several routines of this focus, and otherwise null. */
  variantLabel: string | null;
  weekdays: number[];
}

export interface SuggestedWeek {
  split: SplitKind;
  routines: SuggestedWeekRoutine[];
  /** Lower than `requestedDayCount` when too few exercises remain to train that often and recover. */
  dayCount: number;
  requestedDayCount: number;
}

interface Split {
  kind: SplitKind;
  focuses: RoutineFocus[];
}

interface TrainingDay {
  weekday: number;
  focus: RoutineFocus;
  selection: ExerciseAttributes[];
}

/** For one number of days, the preferred split comes first. */
const SPLITS: Split[] = [
  { kind: 'full_body', focuses: ['full_body'] },
  { kind: 'full_body', focuses: ['full_body', 'full_body'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower'] },
  { kind: 'full_body', focuses: ['full_body', 'full_body', 'full_body'] },
  { kind: 'push_pull_legs', focuses: ['push', 'pull', 'legs'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower', 'upper'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower', 'upper', 'lower'] },
  { kind: 'hybrid', focuses: ['upper', 'lower', 'push', 'pull', 'legs'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower', 'upper', 'lower', 'upper'] },
  { kind: 'push_pull_legs', focuses: ['push', 'pull', 'legs', 'push', 'pull', 'legs'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower', 'upper', 'lower', 'upper', 'lower'] },
  { kind: 'push_pull_legs', focuses: ['push', 'pull', 'legs', 'core', 'push', 'pull', 'legs'] },
  { kind: 'upper_lower', focuses: ['upper', 'lower', 'upper', 'lower', 'upper', 'lower', 'core'] },
];

const MIN_SPLIT_EXERCISE_COUNT = 4;

/** A day of a split needs one exercise from each list. */
const REQUIRED_PATTERNS: Record<RoutineFocus, (readonly MovementPattern[])[]> = {
  full_body: [],
  upper: [PUSH_PATTERNS, PULL_PATTERNS],
  lower: [LEG_PATTERNS],
  legs: [LEG_PATTERNS],
  push: [PUSH_PATTERNS],
  pull: [PULL_PATTERNS],
  core: [],
};

/** Steers a later day to another variation of a loadable lift. An unloaded one has only easier variations. */
const REPEAT_PENALTY = 2.7;

function isCompleteDay({ focus, selection }: TrainingDay): boolean {
  return (
    selection.length >= (focus === 'full_body' ? 1 : MIN_SPLIT_EXERCISE_COUNT) &&
    REQUIRED_PATTERNS[focus].every((patterns) => selection.some((exercise) => hasPattern(exercise, patterns)))
  );
}

function overlapsInMuscles(
  first: readonly ExerciseAttributes[],
  second: readonly ExerciseAttributes[],
  profile: TrainingProfile,
): boolean {
  const listSets = (selection: readonly ExerciseAttributes[]) =>
    listRoutineSets(selection.map((exercise) => prescribeExercise(exercise, profile)));
  const lookupExercise = (exerciseId: string) => [...first, ...second].find(({ id }) => id === exerciseId);
  return listOverlappingMuscles(listSets(first), listSets(second), lookupExercise).length > 0;
}

/** Returns null when a day is incomplete, or when two full-body days would be adjacent. */
function fillSplit(
  split: Split,
  weekdays: readonly number[],
  rankedExercises: readonly RankedExercise[],
  profile: TrainingProfile,
): TrainingDay[] | null {
  const days: TrainingDay[] = [];
  for (const [dayIndex, weekday] of weekdays.entries()) {
    const focus = split.focuses[dayIndex] ?? 'full_body';
    const adjacentDays = days.filter((day) => areAdjacentWeekdays(day.weekday, weekday));
    if (focus === 'full_body' && adjacentDays.length > 0) return null;

    const usedExercises = new Set(days.flatMap((day) => day.selection).filter(isLoadable));
    const selection = selectExercises({
      candidates: rankedExercises.map(({ exercise, penalty }) => ({
        exercise,
        penalty: penalty + (usedExercises.has(exercise) ? REPEAT_PENALTY : 0),
      })),
      profile,
      focus,
      variantIndex: days.filter((day) => day.focus === focus || (day.focus === 'lower' && focus === 'legs')).length,
      isAllowed: (candidate) => adjacentDays.every((day) => !overlapsInMuscles(day.selection, candidate, profile)),
    });
    const day = { weekday, focus, selection };
    if (!isCompleteDay(day)) return null;
    days.push(day);
  }
  return days;
}

/** Days with the same exercises share one routine. */
function mergeIntoRoutines(days: readonly TrainingDay[], profile: TrainingProfile): SuggestedWeekRoutine[] {
  const dayRoutines = days.map(({ focus, selection }) => buildSuggestedRoutine(focus, selection, profile));
  const routines = uniqWith(dayRoutines, isEqual);
  return routines.map((routine) => {
    const variants = routines.filter(({ focus }) => focus === routine.focus);
    return {
      ...routine,
      variantLabel: variants.length > 1 ? 'ABC'.charAt(variants.indexOf(routine)) : null,
      weekdays: days.filter((_, dayIndex) => isEqual(dayRoutines[dayIndex], routine)).map((day) => day.weekday),
    };
  });
}

/** Builds a split with its routines. It drops training days until a split can be filled without a recovery warning. */
export function suggestWeek({
  exercises,
  profile,
  seed = 0,
  trainingDays,
  startWeekday,
}: WeekSuggestionOptions): SuggestedWeek {
  const rankedExercises = rankExercises(exercises, profile, seed);
  let weekdays =
    typeof trainingDays === 'number'
      ? distributeWeekdays(trainingDays, startWeekday)
      : orderWeekdays(trainingDays, startWeekday);
  const requestedDayCount = weekdays.length;

  for (let dayCount = requestedDayCount; dayCount > 0; dayCount--) {
    for (const split of SPLITS.filter(({ focuses }) => focuses.length === dayCount)) {
      const days = fillSplit(split, weekdays, rankedExercises, profile);
      if (!days) continue;
      const routines = mergeIntoRoutines(days, profile);
      const isRestricted = split.kind === 'full_body' && routines.every(({ focus }) => focus !== 'full_body');
      return { split: isRestricted ? 'restricted' : split.kind, routines, dayCount, requestedDayCount };
    }
    weekdays =
      typeof trainingDays === 'number'
        ? distributeWeekdays(dayCount - 1, startWeekday)
        : orderWeekdays(dropBusiestWeekday(weekdays), startWeekday);
  }
  return { split: 'full_body', routines: [], dayCount: 0, requestedDayCount };
}
