import { listFoodTerms } from '@ironweek/core/nutrition/food-terms';

/** Everyday and British words, with USDA's words for the same thing. */
const USDA_PHRASE_BY_SYNONYM = {
  aubergine: 'eggplant',
  beetroot: 'beets',
  capsicum: 'bell peppers',
  chilli: 'chili',
  coke: 'cola',
  cornflakes: 'corn flakes',
  courgette: 'zucchini',
  creamer: 'cream substitute',
  crisps: 'potato chips',
  donut: 'doughnuts',
  fries: 'potatoes french fried',
  hotdog: 'frankfurter',
  liquor: 'spirits',
  mayo: 'mayonnaise',
  mince: 'ground',
  minced: 'ground',
  oatmeal: 'oats',
  omelette: 'omelet',
  penne: 'pasta',
  porridge: 'oats cooked',
  prawns: 'shrimp',
  ribeye: 'rib eye steak',
  rocket: 'arugula',
  skim: 'nonfat',
  skimmed: 'nonfat',
  soda: 'cola carbonated',
  soya: 'soy',
  spaghetti: 'pasta',
  sub: 'submarine sandwich',
  sultanas: 'golden raisins',
  swede: 'rutabagas',
  sweetcorn: 'corn sweet',
  toast: 'white bread toasted',
  venison: 'deer',
  whey: 'whey protein powder',
  wholemeal: 'whole wheat',
  yoghurt: 'yogurt',
};

/** A compound also matches its last part: `berries` finds strawberries. */
const COMPOUND_ENDING = /.(berri|bread|burger|melon)$/;

const SYNONYMS = Object.entries(USDA_PHRASE_BY_SYNONYM).flatMap(([word, usdaPhrase]) =>
  listFoodTerms(word).map((term) => ({ term, catalogTerms: listFoodTerms(usdaPhrase) })),
);

/** Lists the synonyms whose `catalogTerms` are all among `nameTerms`. */
export function listSynonyms(nameTerms: readonly string[]): typeof SYNONYMS {
  const endings = nameTerms.flatMap((nameTerm) => {
    const term = COMPOUND_ENDING.exec(nameTerm)?.[1];
    return term ? [{ term, catalogTerms: [nameTerm] }] : [];
  });
  return [...endings, ...SYNONYMS.filter(({ catalogTerms }) => catalogTerms.every((term) => nameTerms.includes(term)))];
}
