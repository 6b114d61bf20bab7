import type { FoodAmount } from '@ironweek/core/nutrition/meal-entries';
import { uniq } from 'es-toolkit/array';
import { i18n } from './i18n';
import { formatNumber } from './number-formats';

/** `1,560 kcal` */
export function formatKcal(kcal: number): string {
  return i18n.t('nutrition.kcal', { value: formatNumber(kcal, 0) });
}

/** `4.5` or `112` */
export function formatGramsValue(grams: number): string {
  return formatNumber(grams, grams < 10 ? 1 : 0);
}

/** `4.5 g` or `112 g` */
export function formatGrams(grams: number): string {
  return i18n.t('nutrition.grams', { value: formatGramsValue(grams) });
}

/** `150 g` or `2 × large (100 g)` */
export function formatFoodAmount({ grams, portion }: FoodAmount): string {
  if (!portion) return formatGrams(grams);
  const portionCount = formatNumber(grams / portion.grams);
  return i18n.t('nutrition.portionAmount', { portionCount, portion: portion.label, grams: formatGrams(grams) });
}

/** Drops the qualifiers of a name: `Chicken breast, roasted` becomes `Chicken breast`. */
export function shortenFoodName(name: string): string {
  return name.split(', ', 1)[0] || name;
}

/** `Oats, Greek yogurt, Bananas` */
export function formatFoodNames(entries: readonly { label: string }[]): string {
  return uniq(entries.map(({ label }) => shortenFoodName(label))).join(', ');
}
