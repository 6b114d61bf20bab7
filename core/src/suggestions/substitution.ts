import { findAlternatives } from '../exercises/alternatives';
import type { ExerciseAttributes, ExerciseLookup } from '../exercises/schemas';
import type { BodyArea } from '../exercises/taxonomy';
import { getTargetKind, normalizeItems, replaceItemExercise, sortItems } from '../routines/routine-items';
import type { RoutineItem } from '../routines/schemas';
import { suitsProfile } from './exercise-ranking';
import type { SuggestionOptions } from './suggest-routine';

export interface SubstitutionContext extends Pick<SuggestionOptions, 'exercises' | 'profile'> {
  lookupExercise: ExerciseLookup;
}

/**
 * Replaces each exercise that loads one of `bodyAreas` with its closest alternative in a movement pattern that the
 * routine lacks, and drops it when there is none.
 */
export function substituteAffectedExercises(
  items: readonly RoutineItem[],
  bodyAreas: readonly BodyArea[],
  { exercises, profile, lookupExercise }: SubstitutionContext,
): RoutineItem[] {
  const isAffected = (exercise: ExerciseAttributes) =>
    exercise.stressedBodyAreas.some((area) => bodyAreas.includes(area));
  const keptExercises = items
    .flatMap(({ exerciseId }) => lookupExercise(exerciseId) ?? [])
    .filter((exercise) => !isAffected(exercise));
  const usedPatterns = new Set(keptExercises.map((exercise) => exercise.movementPattern));

  const substitutedItems = sortItems(items).flatMap((item) => {
    const exercise = lookupExercise(item.exerciseId);
    if (!exercise || !isAffected(exercise)) return [item];
    const substitute = findAlternatives(exercise, exercises, {
      equipment: profile.equipment,
      excludedBodyAreas: bodyAreas,
    }).find(
      (candidate) =>
        suitsProfile(candidate, profile) &&
        !usedPatterns.has(candidate.movementPattern) &&
        getTargetKind(candidate.loadType) === getTargetKind(exercise.loadType),
    );
    if (!substitute) return [];
    usedPatterns.add(substitute.movementPattern);
    return [replaceItemExercise(item, exercise, substitute, profile)];
  });
  return normalizeItems(substitutedItems);
}
