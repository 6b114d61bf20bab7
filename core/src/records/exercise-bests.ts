import { roundToDecimals } from '../common/math';
import type { LoadType } from '../exercises/taxonomy';
import type { ExerciseSummary } from '../sessions/session-summary';
import { estimateOneRepMaxKg } from './one-rep-max';
import type { RecordKind } from './schemas';

export const RECORD_KINDS_BY_LOAD_TYPE: Record<LoadType, readonly RecordKind[]> = {
  external: ['max_weight', 'est_1rm', 'max_reps'],
  bodyweight: ['max_weight', 'est_1rm', 'max_reps'],
  assisted: ['min_assistance', 'max_reps'],
  duration: ['max_duration'],
  distance: [],
};

/** A value of one record kind, with the set that achieved it. */
export interface ExerciseBest {
  value: number;
  weightKg: number;
  reps: number;
}

export type ExercisePerformance = Pick<ExerciseSummary, 'loadType' | 'bestSets'>;

function measureSet(kind: RecordKind, weightKg: number, amount: number): number | null {
  switch (kind) {
    case 'max_weight':
      return weightKg > 0 ? weightKg : null;
    case 'est_1rm':
      return estimateOneRepMaxKg(weightKg, amount);
    case 'min_assistance':
      return weightKg;
    case 'max_reps':
    case 'max_duration':
      return amount > 0 ? amount : null;
  }
}

/** Returns null when `kind` does not apply to the load type or to any of the sets. */
export function getExerciseBest(exercise: ExercisePerformance, kind: RecordKind): ExerciseBest | null {
  if (!RECORD_KINDS_BY_LOAD_TYPE[exercise.loadType].includes(kind)) return null;
  let best: ExerciseBest | null = null;
  for (const bestSet of exercise.bestSets) {
    // Babel compiles array destructuring to a helper call, and this loop runs over the whole history.
    const weightKg = bestSet[0];
    const amount = bestSet[1];
    const value = measureSet(kind, weightKg, amount);
    if (value !== null && (!best || computeImprovement(kind, value, best.value) > 0)) {
      best = { value, weightKg, reps: kind === 'max_duration' ? 0 : amount };
    }
  }
  return best;
}

export function isWeightKind(kind: RecordKind): boolean {
  return kind !== 'max_reps' && kind !== 'max_duration';
}

/** Positive when `value` is better than `previousValue`; less assistance is better. */
export function computeImprovement(kind: RecordKind, value: number, previousValue: number): number {
  return roundToDecimals(kind === 'min_assistance' ? previousValue - value : value - previousValue, 3);
}

/** Absorbs lb rounding and floating-point ties. */
export const WEIGHT_TOLERANCE_KG = 0.05;

export function beatsBest(kind: RecordKind, value: number, bestValue: number | undefined): boolean {
  if (bestValue === undefined) return true;
  return computeImprovement(kind, value, bestValue) > (isWeightKind(kind) ? WEIGHT_TOLERANCE_KG : 0);
}
