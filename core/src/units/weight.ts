import { z } from 'zod';
import { roundToDecimals } from '../common/math';

export const POUNDS_PER_KG = 2.20462;
export const GRAMS_PER_OUNCE = 28.35;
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

/**
 * Converts a stored weight to `unit`. A weight that can have been entered in `unit` keeps its two decimals (61.25 kg),
 * and any other has one (380 lb is 172.4 kg).
 */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  const weight = weightKg * UNITS_PER_KG[unit];
  const isExactInUnit = convertToKg(roundToDecimals(weight, 2), unit) === roundToDecimals(weightKg, 3);
  return roundToDecimals(weight, isExactInUnit ? 2 : 1);
}
