/**
 * A food's score for a query is its popularity, plus a reward for each query term that it has, minus a cost for each
 * term of its name that the query lacks. The plain food therefore outranks its preparations and the dishes made from it.
 */
import { listFoodTerms } from '@ironweek/core/nutrition/food-terms';
import { sum } from 'es-toolkit/math';
import { findEverydayFood } from './everyday-foods';
import { containsBrand } from './food-name';
import { listSynonyms } from './food-synonyms';
import type { UsdaFood } from './usda-food';

export interface FoodRanking {
  /** The score without any matching term. */
  baseScore: number;
  /** What each matching term adds to the score. */
  termScores: Record<string, number>;
}

const createTermSet = (words: string) => new Set(listFoodTerms(words));

/** Terms that describe the default form of a food. */
const PLAIN_TERMS = createTermSet(
  'raw fresh plain whole cooked regular skinless boneless lean brewed milkfat unsweetened all-purpose',
);
const DESCRIPTIVE_TERMS = createTermSet(
  'roasted boiled baked grilled broiled steamed prepared water drained white red green',
);
const PROCESSING_TERMS = createTermSet(
  'canned smoked fried breaded pickled sweetened flavor flavored instant frozen evaporated',
);
/** Terms for a form that a user who wants it would name. */
const UNUSUAL_TERMS = createTermSet(
  `dried dehydrated powder powdered concentrate condensed mix imitation substitute meatless industrial sprouted glutinous
   dough filled leaves commodity sodium dietetic mechanically giblets back neck trimmings solution immature cakes
   duck goose quail`,
);

const REWARDS = { headTerm: 1000, categoryTerm: 900, qualifierTerm: 850, aliasTerm: 800, descriptiveTerm: 500 };
const COSTS = {
  headNoun: 300,
  headModifier: 90,
  unusual: 140,
  processing: 90,
  qualifier: 55,
  synonym: 40,
  descriptive: 15,
};
const POPULARITY = { survey: 90, perLogAnalysis: 14, perMeasure: 6, maxMeasureCount: 6, brand: -150, uncooked: -110 };

const GROUP_CODES = { babyFood: 300, fastFood: 2100, nativeFood: 3500, restaurant: 3600 };
const GROUP_PENALTIES: Record<number, number> = {
  [GROUP_CODES.babyFood]: 600,
  [GROUP_CODES.nativeFood]: 300,
  [GROUP_CODES.fastFood]: 20,
  [GROUP_CODES.restaurant]: 20,
};
/** Poultry, pork, beef, fish, legumes, lamb and grains, which people eat cooked. */
const COOKED_GROUP_CODES = [500, 1000, 1300, 1500, 1600, 1700, 2000];
const UNCOOKED_QUALIFIER = /, (raw|dry|uncooked|unprepared)(,|$| \()/;

export function isUncooked({ groupCode, description }: UsdaFood): boolean {
  return COOKED_GROUP_CODES.includes(groupCode) && UNCOOKED_QUALIFIER.test(description);
}

export function computePopularity(food: UsdaFood): number {
  return Math.round(
    (food.isSurveyFood ? POPULARITY.survey : 0) +
      POPULARITY.perLogAnalysis * Math.log1p(food.analysisCount) +
      POPULARITY.perMeasure * Math.min(food.measures.length, POPULARITY.maxMeasureCount) +
      (containsBrand(food.description) ? POPULARITY.brand : 0) +
      (isUncooked(food) ? POPULARITY.uncooked : 0) -
      (GROUP_PENALTIES[food.groupCode] ?? 0),
  );
}

const isPlainTerm = (term: string) => PLAIN_TERMS.has(term) || /^\d/.test(term);
const isSpecificTerm = (term: string) => !isPlainTerm(term) && !DESCRIPTIVE_TERMS.has(term);

/** `parts` are the terms of each comma-separated part of a name. The first part, the head, ends with the food's noun. */
function computeTermCosts(parts: readonly string[][], nounCost: number): Map<string, number> {
  const costs = new Map<string, number>();
  for (const [partIndex, terms] of parts.entries()) {
    const specificTerms = terms.filter(isSpecificTerm);
    // The words of one part, such as `long-grain`, make one distinction, so each further word costs less.
    const wordCost = (partIndex === 0 ? COSTS.headModifier : COSTS.qualifier) / Math.sqrt(specificTerms.length);
    function getCost(term: string): number {
      if (!isSpecificTerm(term)) return isPlainTerm(term) ? 0 : COSTS.descriptive;
      if (partIndex === 0 && term === specificTerms.at(-1)) return nounCost;
      if (UNUSUAL_TERMS.has(term)) return COSTS.unusual;
      return PROCESSING_TERMS.has(term) ? COSTS.processing : Math.round(wordCost);
    }
    for (const term of terms) if (!costs.has(term)) costs.set(term, getCost(term));
  }
  return costs;
}

export function rankFood(food: UsdaFood, name: string): FoodRanking {
  const parts = name.split(/,| \(| with | made /).map(listFoodTerms);
  const { categoryTerms = [], popularityBonus = 0 } = findEverydayFood(name) ?? {};
  // A query without the noun forfeits the bonus: `olives` must not favour olive oil.
  const nounCost = COSTS.headNoun + popularityBonus;
  const costs = computeTermCosts(parts, nounCost);
  // `water` describes oats that are cooked with it, but names the food in `Water, tap`.
  const soleHeadTerm = parts[0]?.length === 1 ? parts[0][0] : undefined;
  const categoryNoun = listFoodTerms(food.description.replace(/,.*/, '')).at(-1);
  const commonNames = food.commonNames.replace(/(includes? )?(USDA commodity|URMIS|IMPS).*/i, '');

  function getTermScore(term: string): number {
    const cost = costs.get(term);
    const isDescriptive = (PLAIN_TERMS.has(term) || DESCRIPTIVE_TERMS.has(term)) && term !== soleHeadTerm;
    if (isDescriptive) return (cost ?? 0) + REWARDS.descriptiveTerm;
    if (cost !== undefined) return cost + (parts[0]?.includes(term) ? REWARDS.headTerm : REWARDS.qualifierTerm);
    // A category that the name omits, such as `fish` for salmon, stands in for its noun.
    const isCategory = term === categoryNoun || categoryTerms.includes(term);
    return isCategory ? nounCost + REWARDS.categoryTerm : REWARDS.aliasTerm;
  }

  const terms = [...listFoodTerms(`${name} ${food.description} ${commonNames}`), ...categoryTerms];
  const termScores = new Map(terms.map((term) => [term, getTermScore(term)]));
  for (const { term, catalogTerms } of listSynonyms([...costs.keys()])) {
    // A synonym stands for all of its catalog terms: it earns the best reward once, and refunds every cost.
    const termCosts = catalogTerms.map((catalogTerm) => costs.get(catalogTerm) ?? 0);
    const rewards = catalogTerms.map((catalogTerm, index) => getTermScore(catalogTerm) - (termCosts[index] ?? 0));
    const score = Math.max(...rewards) + sum(termCosts) - COSTS.synonym;
    termScores.set(term, Math.max(termScores.get(term) ?? 0, score));
  }
  const popularity = computePopularity(food) + popularityBonus;
  return { baseScore: popularity - sum([...costs.values()]), termScores: Object.fromEntries(termScores) };
}
