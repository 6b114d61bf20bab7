import { z } from 'zod';
import { roundToDecimals } from '../common/math';
import type { FoodAmount } from './meal-entries';
import { gramsSchema, MAX_GRAMS, MIN_GRAMS, portionSchema, type Portion } from './schemas';

/** An amount as the user enters it: `quantity` times `portion`, or grams without one. */
export interface FoodQuantity {
  quantity: number;
  portion: Portion | null;
}

export function convertToQuantity({ grams, portion = null }: FoodAmount): FoodQuantity {
  return { quantity: roundToDecimals(grams / (portion?.grams ?? 1), 3), portion };
}

/** Parses a `FoodQuantity` to a `FoodAmount`. */
export const foodQuantitySchema = z
  .object({ quantity: z.number(), portion: portionSchema.nullable() })
  .transform(({ quantity, portion }) => ({ grams: roundToDecimals(quantity * (portion?.grams ?? 1), 3), portion }))
  .refine(({ grams }) => gramsSchema.safeParse(grams).success, {
    path: ['quantity'],
    error: `quantity must amount to between ${MIN_GRAMS} and ${MAX_GRAMS} g`,
  });
