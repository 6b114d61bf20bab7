import { z } from 'zod';
import { roundToDecimals } from '../common/math';

export const POUNDS_PER_KG = 2.20462;
export const MAX_WEIGHT_KG = 1000;

export const weightUnitSchema = z.enum(['kg', 'lb']);
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const weightKgSchema = z
  .number()
  .min(0)
  .max(MAX_WEIGHT_KG)
  .overwrite((weightKg) => roundToDecimals(weightKg, 3));

/** Converts a weight in `unit` to the stored form: kg, to three decimals. */
export function convertToKg(weight: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'lb' ? weight / POUNDS_PER_KG : weight, 3);
}

/** Converts a stored weight to `unit`, to two decimals. */
export function convertFromKg(weightKg: number, unit: WeightUnit): number {
  return roundToDecimals(unit === 'lb' ? weightKg * POUNDS_PER_KG : weightKg, 2);
}
