import { sumBy } from 'es-toolkit/math';
import { roundToDecimals } from '../common/math';
import type { Food, Macros } from './schemas';

export const NUTRIENTS = ['proteinG', 'carbsG', 'fatG'] as const;
export type Nutrient = (typeof NUTRIENTS)[number];
export const MACRO_FIELDS = ['kcal', ...NUTRIENTS] as const;

/** The Atwater general factors. */
export const KCAL_PER_GRAM: Record<Nutrient, number> = { proteinG: 4, carbsG: 4, fatG: 9 };

/** The values per 100 g. */
export type NutrientDensity = Pick<Food, 'kcalPer100g' | Nutrient>;

// Catalog values have two decimals, so even the snapshot of 1 g preserves the density exactly.
const STORED_DECIMAL_COUNT = 4;

function buildMacros(getValue: (field: keyof Macros) => number): Macros {
  const roundValue = (field: keyof Macros) => roundToDecimals(getValue(field), STORED_DECIMAL_COUNT);
  return {
    kcal: roundValue('kcal'),
    proteinG: roundValue('proteinG'),
    carbsG: roundValue('carbsG'),
    fatG: roundValue('fatG'),
  };
}

export function computeMacros(density: NutrientDensity, grams: number): Macros {
  return buildMacros((field) => (density[field === 'kcal' ? 'kcalPer100g' : field] * grams) / 100);
}

/** The inverse of `computeMacros`. */
export function computeDensity(amount: Macros & { grams: number }): NutrientDensity {
  const { kcal, ...nutrients } = buildMacros((field) => (amount[field] * 100) / amount.grams);
  return { kcalPer100g: kcal, ...nutrients };
}

export function sumMacros(items: readonly Macros[]): Macros {
  return buildMacros((field) => sumBy(items, (item) => item[field]));
}

/** Returns zeros for an empty list. */
export function averageMacros(items: readonly Macros[]): Macros {
  const totals = sumMacros(items);
  return buildMacros((field) => totals[field] / Math.max(1, items.length));
}

export function sumNutrientGrams(nutrients: Record<Nutrient, number>): number {
  return sumBy(NUTRIENTS, (nutrient) => nutrients[nutrient]);
}

export function computeNutrientKcal(nutrients: Record<Nutrient, number>): number {
  return sumBy(NUTRIENTS, (nutrient) => nutrients[nutrient] * KCAL_PER_GRAM[nutrient]);
}
