import { roundToDecimals } from '@ironweek/core/common/math';
import { MAX_GRAMS, type Portion } from '@ironweek/core/nutrition/schemas';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { applyRules } from './food-name';
import type { RewriteRule } from './name-rules';
import type { UsdaMeasure } from './usda-food';

const LABEL_RULES: RewriteRule[] = [
  [/\s*\([^)]*\)?/g, ''],
  [/NLEA /, ''],
  [/^tablespoons?/i, 'tbsp'],
  [/^teaspoons?/i, 'tsp'],
  [/^cups/, 'cup'],
  [/^serving\b.* per .*/, 'serving'],
  [/, (?:bone|with|without|NFS).*/, ''],
  [/\s+/g, ' '],
];
/** The yield of a pound as purchased is not a household measure. */
const PURCHASE_YIELD = /yield from 1 lb/;
/** In order of preference as the first portion. */
const PREFERRED_LABELS = [
  /\bmedium\b/,
  /^(fruit$|large|slice|serving|container|bar|piece|breast|tortilla)\b/,
  /^(?!oz|fl oz|lb|cubic|.*yield)/,
  /^/,
];
const SERVING_LIMITS = { minKcal: 10, minGrams: 15, maxGrams: 400, maxCupKcal: 350 };

/** False for a single peanut, a head of lettuce or a cup of oil. */
function isServingSized({ label, grams }: Portion, kcalPer100g: number): boolean {
  const { minKcal, minGrams, maxGrams, maxCupKcal } = SERVING_LIMITS;
  const kcal = (kcalPer100g * grams) / 100;
  return (kcal >= minKcal || grams >= minGrams) && grams <= maxGrams && !(label.startsWith('cup') && kcal > maxCupKcal);
}

function convertMeasure([amount, description, grams]: UsdaMeasure): Portion {
  const label = applyRules(description, LABEL_RULES).trim();
  // `3 slices` becomes one `slice`.
  return {
    label: amount > 1 ? label.replace(/^([a-z]+[^s\W])s\b/, '$1') : label,
    grams: roundToDecimals(grams / amount, 1),
  };
}

/** Converts `measures` to portions of one unit each, with the most likely one first. */
export function listPortions(measures: readonly UsdaMeasure[], kcalPer100g: number): Portion[] {
  const portions = measures
    .filter(([amount, description]) => amount > 0 && !PURCHASE_YIELD.test(description))
    .map(convertMeasure)
    .filter(({ label, grams }) => label !== '' && grams > 0 && grams <= MAX_GRAMS);
  return sortBy(
    uniqBy(portions, ({ label }) => label),
    [
      (portion) => Number(!isServingSized(portion, kcalPer100g)),
      ({ label }) => PREFERRED_LABELS.findIndex((pattern) => pattern.test(label)),
    ],
  );
}
