import { listFoodTerms } from '@ironweek/core/nutrition/food-terms';
import {
  computeDensity,
  computeMacros,
  computeNutrientKcal,
  sumNutrientGrams,
  type NutrientDensity,
} from '@ironweek/core/nutrition/macros';
import type { ScanItem } from '@ironweek/core/nutrition/scan';
import { uniqBy } from 'es-toolkit/array';
import type { Executor } from '../../database/database';
import { matchCatalogFood } from '../foods/service';
import type { DetectedFood } from './plate-estimator';

/** Scales the model's nutrients down when they would weigh more than the food. */
function computeModelDensity(food: DetectedFood): NutrientDensity {
  return computeDensity({
    ...food,
    kcal: computeNutrientKcal(food),
    grams: Math.max(food.grams, sumNutrientGrams(food)),
  });
}

/** Takes each food's macros from the catalog where it has a match. A food that the model repeats counts once. */
export async function resolveScanItems(
  executor: Executor,
  detectedFoods: readonly DetectedFood[],
): Promise<ScanItem[]> {
  const namedFoods = detectedFoods
    .map((food) => ({ ...food, name: food.name.replace(/[\p{C}\s_]+/gu, ' ').trim() }))
    .filter(({ name }) => /\p{L}/u.test(name));
  const items: ScanItem[] = [];
  for (const food of uniqBy(namedFoods, ({ name }) => listFoodTerms(name).join(' '))) {
    const catalogFood = await matchCatalogFood(executor, food.name);
    const macros = computeMacros(catalogFood ?? computeModelDensity(food), food.grams);
    items.push({ label: food.name, grams: food.grams, foodId: catalogFood?.id ?? null, ...macros });
  }
  return items;
}
