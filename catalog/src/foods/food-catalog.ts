import { listFoodTerms } from '@ironweek/core/nutrition/food-terms';
import { NUTRIENTS, type NutrientDensity } from '@ironweek/core/nutrition/macros';
import type { Portion } from '@ironweek/core/nutrition/schemas';
import { countBy, groupBy, orderBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { listNameCandidates } from './food-name';
import { listPortions } from './food-portions';
import { computePopularity, isUncooked, rankFood, type FoodRanking } from './food-ranking';
import type { UsdaFood } from './usda-food';

/** A digest of the built catalog, which a test verifies. A server reloads its catalog when this changes. */
export const FOOD_CATALOG_VERSION = '106099cce9304509';

export interface CatalogFood extends NutrientDensity, FoodRanking {
  ndbNumber: number;
  name: string;
  portions: Portion[];
}

/** By rank among the variants of one food. The last value also applies to all later ones. */
const VARIANT_PENALTIES = [0, 50, 80, 100, 120];
const ATYPICAL_NOUN_PENALTY = 150;

/** USDA lists many variants of a staple, such as white rice, and few of a speciality, such as wild rice. */
function computeStapleBonus(variantCount: number): number {
  return Math.round(30 * Math.log(Math.min(variantCount, 8)));
}

function getHead({ name }: { name: string }): string {
  return name.replace(/,.*/, '');
}

/** A compound whose noun mostly names foods of another group is not one of those: an ice cream sandwich, a rice cake. */
function penalizeAtypicalNouns(rankedFoods: readonly (FoodRanking & { food: UsdaFood; name: string })[]): void {
  const headedFoods = rankedFoods.map((rankedFood) => ({
    ...rankedFood,
    headTerms: listFoodTerms(getHead(rankedFood)),
  }));
  for (const [noun, nounFoods] of Object.entries(groupBy(headedFoods, ({ headTerms }) => headTerms.at(-1) ?? ''))) {
    const groupCounts = countBy(nounFoods, ({ food }) => food.groupCode);
    const maxCount = Math.max(...Object.values(groupCounts));
    for (const { food, headTerms, termScores } of nounFoods) {
      const isAtypical = headTerms.length > 1 && 2 * (groupCounts[food.groupCode] ?? 0) < maxCount;
      if (isAtypical && termScores[noun]) termScores[noun] -= ATYPICAL_NOUN_PENALTY;
    }
  }
}

/** The more popular food gets the shorter name. */
function assignUniqueNames(usdaFoods: readonly UsdaFood[]): { food: UsdaFood; name: string }[] {
  const usedNames = new Set<string>();
  const ratedFoods = usdaFoods.map((food) => ({ food, popularity: computePopularity(food) }));
  return orderBy(ratedFoods, ['popularity'], ['desc']).map(({ food }) => {
    const name =
      listNameCandidates(food.description).find((candidate) => !usedNames.has(candidate)) ?? food.description;
    usedNames.add(name);
    return { food, name };
  });
}

/** Gives each food a readable name, portions and search scores. */
export function buildFoodCatalog(usdaFoods: readonly UsdaFood[]): CatalogFood[] {
  const rankedFoods = assignUniqueNames(usdaFoods).map(({ food, name }) => ({ food, name, ...rankFood(food, name) }));
  penalizeAtypicalNouns(rankedFoods);
  const variantCounts = countBy(rankedFoods, getHead);
  // The penalties keep the variants of one food from filling the first results.
  const variantGroups = groupBy(rankedFoods, ({ food, name }) => `${getHead({ name })} ${isUncooked(food)}`);
  return Object.values(variantGroups).flatMap((variants) =>
    orderBy(variants, ['baseScore'], ['desc']).map(({ food, name, baseScore, termScores }, index) => ({
      ...pick(food, ['ndbNumber', 'kcalPer100g', ...NUTRIENTS]),
      name,
      portions: listPortions(food.measures, food.kcalPer100g),
      baseScore:
        baseScore +
        computeStapleBonus(variantCounts[getHead({ name })] ?? 1) -
        (VARIANT_PENALTIES[Math.min(index, VARIANT_PENALTIES.length - 1)] ?? 0),
      termScores,
    })),
  );
}
