import { roundToDecimals } from '../common/math';

export const MAX_ESTIMATE_REPS = 12;

/** Epley's formula. Returns null unless `weightKg` is above 0 and `reps` is between 1 and 12. */
export function estimateOneRepMaxKg(weightKg: number, reps: number): number | null {
  if (weightKg <= 0 || reps < 1 || reps > MAX_ESTIMATE_REPS) return null;
  return roundToDecimals(weightKg * (1 + reps / 30), 3);
}
