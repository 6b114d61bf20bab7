import { z } from 'zod';
import { createTextSchema, localDateSchema, timestampSchema, uuidSchema } from '../common/field-schemas';

export const MIN_GRAMS = 1;
export const MAX_GRAMS = 5000;
export const MAX_ENTRY_KCAL = 50_000;
export const MAX_KCAL_PER_100G = 950;
export const MAX_FOOD_QUERY_LENGTH = 100;

export const gramsSchema = z.number().min(MIN_GRAMS).max(MAX_GRAMS);
export const foodIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);
const foodNameSchema = createTextSchema(1, 200);
const gramsPer100gSchema = z.number().min(0).max(100);
const nutrientGramsSchema = z.number().min(0).max(MAX_GRAMS);

export const portionSchema = z.object({ label: createTextSchema(1, 120), grams: z.number().positive().max(MAX_GRAMS) });
export type Portion = z.infer<typeof portionSchema>;

/** Nutrient values are per 100 g. */
export const foodSchema = z.object({
  id: foodIdSchema,
  name: foodNameSchema,
  kcalPer100g: z.number().min(0).max(MAX_KCAL_PER_100G),
  proteinG: gramsPer100gSchema,
  carbsG: gramsPer100gSchema,
  fatG: gramsPer100gSchema,
  portions: z.array(portionSchema).max(20).default([]),
  /** Null for a catalog food. */
  ownerId: uuidSchema.nullable(),
});
export type Food = z.infer<typeof foodSchema>;

export const customFoodSchema = foodSchema
  .omit({ ownerId: true })
  .extend({ id: uuidSchema, updatedAt: timestampSchema });
export type CustomFood = z.infer<typeof customFoodSchema>;

export const macrosSchema = z.object({
  kcal: z.number().min(0).max(MAX_ENTRY_KCAL),
  proteinG: nutrientGramsSchema,
  carbsG: nutrientGramsSchema,
  fatG: nutrientGramsSchema,
});
export type Macros = z.infer<typeof macrosSchema>;

/** A sum of entries, which can exceed the limits of one. */
export const macroTotalsSchema = z.object({
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
});

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']);
export type MealType = z.infer<typeof mealTypeSchema>;

/** `label` and the macros are a snapshot: a later change to the food does not alter the entry. */
export const mealEntrySchema = macrosSchema.extend({
  id: uuidSchema,
  date: localDateSchema,
  meal: mealTypeSchema,
  foodId: foodIdSchema.nullish(),
  label: foodNameSchema,
  grams: gramsSchema,
  source: z.enum(['catalog', 'custom', 'scan']),
  photoUrl: createTextSchema(1, 300).nullish(),
  /** The portion in which the user entered `grams`. */
  portion: portionSchema.nullish(),
  /** Orders the entries of a meal. */
  loggedAt: timestampSchema.nullish(),
  updatedAt: timestampSchema,
});
export type MealEntry = z.infer<typeof mealEntrySchema>;

export const KCAL_TARGET_RANGE = { min: 500, max: 10_000 };
export const NUTRIENT_TARGET_RANGE = { min: 0, max: 2000 };
const nutrientTargetSchema = z.number().min(NUTRIENT_TARGET_RANGE.min).max(NUTRIENT_TARGET_RANGE.max);

export const nutritionTargetsSchema = z.object({
  kcal: z.number().min(KCAL_TARGET_RANGE.min).max(KCAL_TARGET_RANGE.max),
  proteinG: nutrientTargetSchema,
  carbsG: nutrientTargetSchema,
  fatG: nutrientTargetSchema,
  updatedAt: timestampSchema,
});
