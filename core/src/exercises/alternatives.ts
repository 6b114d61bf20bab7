import { intersection, sortBy, union } from 'es-toolkit/array';
import type { ExerciseAttributes } from './schemas';
import { type ExerciseConstraints, isExerciseSuitable } from './suitability';
import type { MovementPattern } from './taxonomy';

/** Patterns that share muscles with strength exercises but do not replace them. */
const EXCLUSIVE_PATTERNS: readonly (MovementPattern | undefined)[] = ['cardio', 'power'];

/** Returns 0 for unrelated exercises. An equal movement pattern adds 1, the overlap of primary muscles up to 1. */
function computeSimilarity(exercise: ExerciseAttributes, candidate: ExerciseAttributes): number {
  const muscleCount = Math.max(1, union(exercise.primaryMuscles, candidate.primaryMuscles).length);
  const muscleOverlap = intersection(exercise.primaryMuscles, candidate.primaryMuscles).length / muscleCount;
  if (exercise.movementPattern && exercise.movementPattern === candidate.movementPattern) return 1 + muscleOverlap;
  if (exercise.movementPattern === 'cardio' || EXCLUSIVE_PATTERNS.includes(candidate.movementPattern)) return 0;
  return muscleOverlap;
}

/** Returns the `candidates` that can replace `exercise`, most similar first. Ties keep the order of `candidates`. */
export function findAlternatives<Candidate extends ExerciseAttributes>(
  exercise: ExerciseAttributes,
  candidates: readonly Candidate[],
  constraints: ExerciseConstraints,
): Candidate[] {
  const scoredCandidates = candidates
    .filter((candidate) => candidate.id !== exercise.id && isExerciseSuitable(candidate, constraints))
    .map((candidate) => ({ candidate, similarity: computeSimilarity(exercise, candidate) }))
    .filter(({ similarity }) => similarity > 0);
  return sortBy(scoredCandidates, [({ similarity }) => -similarity]).map(({ candidate }) => candidate);
}
