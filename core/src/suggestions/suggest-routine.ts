import { minBy, sortBy } from 'es-toolkit/array';
import type { ExerciseAttributes } from '../exercises/schemas';
import type { RoutineItem } from '../routines/schemas';
import { isLoadable, rankExercises, type RankedExercise, type TrainingProfile } from './exercise-ranking';
import { getExerciseCount, prescribeExercise } from './prescription';
import {
  hasPattern,
  isCompoundLift,
  LEG_PATTERNS,
  LIGHT_PATTERNS,
  PULL_PATTERNS,
  PUSH_PATTERNS,
  ROUTINE_TEMPLATES,
  TRUNK_PATTERNS,
  type Movement,
  type RoutineFocus,
  type Slot,
} from './routine-templates';

export interface SuggestionOptions {
  /** Most popular first. */
  exercises: readonly ExerciseAttributes[];
  profile: TrainingProfile;
  /** An integer. The default, 0, yields the staple lifts; other values yield variations. */
  seed?: number;
}

export interface SuggestedRoutine {
  focus: RoutineFocus;
  /** Empty when no exercise suits the profile. */
  items: RoutineItem[];
}

interface SelectionOptions {
  candidates: readonly RankedExercise[];
  profile: TrainingProfile;
  focus: RoutineFocus;
  variantIndex: number;
  /** Vetoes a selection, which is passed with its newest exercise last. */
  isAllowed?: (selection: readonly ExerciseAttributes[]) => boolean;
}

const ADVANCED_MIN_EXERCISE_COUNT = 4;

function matchesMovement({ movementPattern, primaryMuscles }: ExerciseAttributes, movement: Movement): boolean {
  return movement === movementPattern || movement === `${movementPattern}:${primaryMuscles[0]}`;
}

/** A later movement with equipment outranks an earlier one without, so that a dumbbell row beats a floor pulldown. */
function fillSlot(slot: Slot, candidates: readonly RankedExercise[]): ExerciseAttributes | undefined {
  const choices = slot.flatMap((movement) => {
    const matches = candidates.filter(({ exercise }) => matchesMovement(exercise, movement));
    return minBy(matches, ({ penalty }) => penalty)?.exercise ?? [];
  });
  const [firstChoice] = choices;
  if (!firstChoice || !hasPattern(firstChoice, PULL_PATTERNS)) return firstChoice;
  return choices.find((exercise) => exercise.equipment.length > 0) ?? firstChoice;
}

function getOrderGroup(exercise: ExerciseAttributes): number {
  if (isCompoundLift(exercise)) return exercise.movementPattern === 'hip_extension' && !isLoadable(exercise) ? 1 : 0;
  return hasPattern(exercise, TRUNK_PATTERNS) ? 3 : 2;
}

/** Fills a template with one exercise per movement pattern: compound lifts first, trunk work last. */
export function selectExercises({
  candidates,
  profile,
  focus,
  variantIndex,
  isAllowed = () => true,
}: SelectionOptions): ExerciseAttributes[] {
  const variants = ROUTINE_TEMPLATES[focus];
  const openSlots = new Set(variants[variantIndex % variants.length]);
  const selection: ExerciseAttributes[] = [];

  function fillSlots(pool: readonly RankedExercise[], exerciseCount: number): void {
    for (const slot of openSlots) {
      if (selection.length >= exerciseCount) return;
      const available = pool.filter(
        ({ exercise }) =>
          slot.some((movement) => matchesMovement(exercise, movement)) &&
          selection.every((selected) => selected.movementPattern !== exercise.movementPattern) &&
          isAllowed([...selection, exercise]),
      );
      const exercise = fillSlot(slot, available);
      if (!exercise) continue;
      selection.push(exercise);
      openSlots.delete(slot);
    }
  }

  if (profile.level === 'advanced') {
    fillSlots(
      candidates.filter(({ exercise }) => !hasPattern(exercise, LIGHT_PATTERNS)),
      getExerciseCount(profile),
    );
    fillSlots(candidates, ADVANCED_MIN_EXERCISE_COUNT);
  } else {
    fillSlots(candidates, getExerciseCount(profile));
  }
  return sortBy(selection, [getOrderGroup]);
}

/** A full-body routine from which injuries removed one half of the body is named after the other half. */
function describeFocus(focus: RoutineFocus, selection: readonly ExerciseAttributes[]): RoutineFocus {
  const hasUpperBody = selection.some((exercise) => hasPattern(exercise, [...PUSH_PATTERNS, ...PULL_PATTERNS]));
  const hasLowerBody = selection.some((exercise) => hasPattern(exercise, LEG_PATTERNS));
  if (focus !== 'full_body' || hasUpperBody === hasLowerBody) return focus;
  return hasUpperBody ? 'upper' : 'lower';
}

export function buildSuggestedRoutine(
  focus: RoutineFocus,
  selection: readonly ExerciseAttributes[],
  profile: TrainingProfile,
): SuggestedRoutine {
  return {
    focus: describeFocus(focus, selection),
    items: selection.map((exercise, order) => prescribeExercise(exercise, profile, order)),
  };
}

export function suggestRoutine({
  exercises,
  profile,
  seed = 0,
  focus = 'full_body',
}: SuggestionOptions & { focus?: RoutineFocus }): SuggestedRoutine {
  const candidates = rankExercises(exercises, profile, seed);
  return buildSuggestedRoutine(focus, selectExercises({ candidates, profile, focus, variantIndex: seed }), profile);
}
