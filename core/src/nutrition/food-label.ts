import { mapValues } from 'es-toolkit/object';
import { z } from 'zod';
import { createTextSchema } from '../common/field-schemas';
import { roundToDecimals } from '../common/math';
import { computeDensity, computeMacros, sumNutrientGrams, type NutrientDensity } from './macros';
import { foodSchema, gramsSchema, macrosSchema, MAX_KCAL_PER_100G, type CustomFood } from './schemas';

export const REFERENCE_GRAMS = 100;
// Each value on a label is rounded, so their sum can slightly exceed the serving.
const ROUNDING_TOLERANCE = 1.05;

const optionalNutrientSchema = macrosSchema.shape.proteinG.nullable().transform((grams) => grams ?? 0);

/** A custom food as its package states it: the values of one serving of `grams`. */
export const foodLabelSchema = z
  .object({
    name: foodSchema.shape.name,
    servingName: createTextSchema(0, 120),
    grams: gramsSchema,
    kcal: macrosSchema.shape.kcal,
    proteinG: optionalNutrientSchema,
    carbsG: optionalNutrientSchema,
    fatG: optionalNutrientSchema,
  })
  .refine(({ kcal, grams }) => kcal * 100 <= MAX_KCAL_PER_100G * grams, {
    path: ['kcal'],
    error: `kcal must be at most ${MAX_KCAL_PER_100G} per 100 g`,
  })
  .refine(
    (label) =>
      Math.max(label.proteinG, label.carbsG, label.fatG, sumNutrientGrams(label) / ROUNDING_TOLERANCE) <= label.grams,
    { path: ['grams'], error: 'grams must be at least the sum of proteinG, carbsG and fatG' },
  );
export type FoodLabel = z.infer<typeof foodLabelSchema>;

type FoodValues = Omit<CustomFood, 'id' | 'updatedAt'>;

export function createFoodLabel(name: string, density: NutrientDensity, grams: number, servingName = ''): FoodLabel {
  return {
    name,
    servingName,
    grams,
    ...mapValues(computeMacros(density, grams), (value) => roundToDecimals(value, 2)),
  };
}

export function convertFoodToLabel(food: FoodValues): FoodLabel {
  const [serving] = food.portions;
  return createFoodLabel(food.name, food, serving?.grams ?? REFERENCE_GRAMS, serving?.label);
}

/** The serving replaces the first portion of `storedFood`. An unnamed one gets `defaultServingName`, unless it is 100 g. */
export function applyFoodLabel(label: FoodLabel, defaultServingName: string, storedFood?: FoodValues): FoodValues {
  const hasServing = label.servingName !== '' || label.grams !== REFERENCE_GRAMS;
  const servings = hasServing ? [{ label: label.servingName || defaultServingName, grams: label.grams }] : [];
  return {
    name: label.name,
    ...computeDensity(label),
    portions: [...servings, ...(storedFood?.portions.slice(1) ?? [])],
  };
}
