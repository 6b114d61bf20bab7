import { z } from 'zod';
import { roundToDecimals } from '../common/math';

export const POUNDS_PER_KG = 2.20462;
export const MAX_WEIGHT_KG = 1000;

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

const UNITS_PER_KG: Record<WeightUnit, number> = { kg: 1, lb: POUNDS_PER_KG };

export const weightKgSchema = z
  .number()
  .min(0)
  .max(MAX_WEIGHT_KG)
  .overwrite((weightKg) => roundToDecimals(weightKg, 3));

/** Converts a weight in `unit` to the stored form: kg, to three decimals. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundToDecimals(weight / UNITS_PER_KG[unit], 3);
}

/** Returns the multiple of `step` in `unit` that is stored as `weightKg`, or null when there is none. */
function findEnteredWeight(weightKg: number, unit: WeightUnit, step: number): number | null {
  const weight = roundToDecimals(Math.round((weightKg * UNITS_PER_KG[unit]) / step) * step, 2);
  return convertToKg(weight, unit) === roundToDecimals(weightKg, 3) ? weight : null;
}

/**
 * Converts a stored weight to `unit`. A weight that was entered in `unit` keeps its two decimals (61.25 kg), and any
 * other has one (380 lb is 172.4 kg). A multiple of 0.25 in the other unit counts as entered there.
 */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  const isRoundInOtherUnit = findEnteredWeight(weightKg, unit === 'kg' ? 'lb' : 'kg', 0.25) !== null;
  return (
    findEnteredWeight(weightKg, unit, isRoundInOtherUnit ? 0.25 : 0.01) ??
    roundToDecimals(weightKg * UNITS_PER_KG[unit], 1)
  );
}
