export type RewriteRule = [pattern: RegExp, replacement: string];

/** Removes each comma-separated qualifier that equals one of `alternatives`. */
function removeQualifiers(...alternatives: string[]): RewriteRule {
  return [new RegExp(`, (?:${alternatives.join('|')})(?=,|$| \\()`, 'gi'), ''];
}

/** Rewrites a name whose first two parts match `first` and `second`, which `replacement` calls `$1` and `$2`. */
function joinLeadingParts(first: string, second: string, replacement: string): RewriteRule {
  return [new RegExp(`^(${first}), (${second})(?=,|$| \\()`, 'i'), replacement];
}

const STATES =
  'raw|cooked|canned|frozen|dried|dry|plain|regular|fresh|prepared|ready|with|without|made|low|reduced|fat|nonfat|light|industrial|commercial|home|from|all|NFS';
/** Up to three words that name a kind of a food, and not its state. */
const KIND = `(?!(?:${STATES})\\b)[a-z'-]+(?: [a-z'-]+){0,2}`;
const ANIMALS = 'Beef|Pork|Lamb|Veal|Chicken|Turkey|Duck|Goose|Bison';

/** Removes USDA's administrative notes and replaces its technical terms. */
export const WORDING_RULES: RewriteRule[] = [
  [/\s*[,;]\s*/g, ', '],
  [/,? ?\((?:may |also )?(?:includes?|contain|n x|fat free (?:or|and) skim)[^)]*\)/gi, ''],
  [/separable lean only/g, 'lean'],
  [/separable fat/g, 'fat trimmings'],
  [/separable /g, ''],
  [/rice \(sake\)/, 'sake'],
  [/^Soymilk/, 'Soy milk'],
  [/(?:reduced fat|lowfat), (?:fluid, )?(\d% milkfat)/, '$1'],
  [/^Whey, (\w+), fluid/, 'Liquid whey, $1'],
  [/distilled, all \([^)]*\)/, 'spirits,'],
  [/distilled, (?=gin|rum|vodka|whiskey)/, ''],
  [/Protein powder (whey|soy) based/, '$1 protein powder'],
  [/(Whey protein powder) isolate/, '$1, isolate'],
  [/^Catsup/, 'Ketchup'],
  [/, NFS(?: \([^)]*\))?/, ''],
  [/(\d+% lean)(?: meat)?(?: ?\/ ?|, )\d+% fat/g, '$1'],
  [/skinless, boneless, meat only/g, 'skinless, boneless'],
  [/meat only/g, 'skinless'],
  [/(?:meat|flesh) and skin|includes skin/g, 'with skin'],
  [/cooked, (?:dry|moist) heat/g, 'cooked'],
  [
    /\bcooked, (?=[a-z -]*(?:roasted|broiled|boiled|braised|grilled|fried|stewed|baked|simmered|poached|scrambled|steamed|browned|microwaved|omelet|rotisserie))/g,
    '',
  ],
  [/drained solids/g, 'drained'],
  [/solids (?:and|&) liquids?/g, 'with liquid'],
  [/commercially prepared/g, 'store-bought'],
  [/prepared from recipe|home-prepared|home recipe/g, 'homemade'],
  [/\blow ?fat\b/g, 'low-fat'],
  removeQualifiers(
    'broilers? or fryers?|broiler',
    'variety meats and by-products',
    'composite of trimmed retail cuts(?: \\([^)]*\\))?',
    'all (?:grades|classes|types|areas|(?:commercial )?varieties)',
    'all',
    'mixed species',
    'year round average',
    'mature seeds',
    'domestic(?:ated)?',
    'imported',
    'fluid',
    'ripe',
    'table',
    'salad or cooking',
    'retail parts',
    'from whole bird',
    'regular pack',
    'regular and quick',
    'prepared with tap water',
  ),
  [/^(Pork|Lamb)(.*?), fresh\b/, '$1$2'],
  [/^(Beef|Lamb|Veal), (Australian|New Zealand), (.*)/, '$1, $3, $2'],
];

/** Turns USDA's index order into spoken order: `Cheese, cheddar` becomes `Cheddar cheese`. */
export const WORD_ORDER_RULES: RewriteRule[] = [
  [
    /^(?:Fish|Mollusks|Crustaceans|Nuts|Seeds|Spices|Snacks|Beverages|Alcoholic beverages?|Cereals|Game meat|Leavening agents|Frozen novelties), /i,
    '',
  ],
  [/^Cereals ready-to-eat, (.*)/, '$1, cereal'],
  [/^Candies, (.*)/, '$1, candy'],
  [/^Fast foods?, (.*)/i, '$1, fast food'],
  [/^Restaurant, ([^,]+), (.*)/, '$2, $1 restaurant'],
  [/^carbonated(?: beverage)?, (.*)/i, '$1, carbonated'],
  // The second part can repeat the first, as in `Milk, buttermilk`.
  [/^(?:Salad )?([a-z]{3,}?)s?, (?!with|made|from|prepared)(?=[^,(]*\1s?\b)/i, ''],
  [/^(?:Salad dressing, (?=mayonnaise)|Cookies, (?=brownies)|Formulated bar, (?=.*\bbar\b))/i, ''],
  [/^Pork, cured, (?=ham|bacon)/, ''],
  [/^Squash, (?:summer|winter), (?=zucchini)/, ''],
  [/^Squash, (?:summer|winter), (?!raw|boiled|baked|frozen)/, 'Squash, '],
  [/^Beans, snap, /, 'Beans, '],
  [/^Peppers, sweet, (\w+)/, '$1 bell peppers'],
  [/^Tomato products, canned, (\w+)/, 'Tomato $1, canned'],
  [/^Ice creams/, 'Ice cream'],
  [/^Melons, (\w+)/, '$1 melon'],
  [
    new RegExp(`^(${ANIMALS}), (?:loin|short loin|rib|round|plate), (?=[^,]*(?:steak|loin|round|eye|ribs?\\b)[^,]*,)`),
    '$1, ',
  ],
  [/ \((chops|roasts)\)/, ' $1'],
  joinLeadingParts(ANIMALS, 'ground', '$2 $1'),
  joinLeadingParts(
    ANIMALS,
    '[a-z -]*(?:breast|thigh|drumstick|wing|leg|liver|heart|loin|steak|roasts?|chops?|ribs?|round|chuck|brisket|flank|shoulder|shank|belly|nuggets)',
    '$1 $2',
  ),
  joinLeadingParts('Egg', 'white|yolk', '$1 $2'),
  joinLeadingParts(
    'Cheese|Oil|Bread|Rice|Beans|Soup|Sauce|Gravy|Salad dressing|Squash|Mushrooms|Lettuce|Yogurt|Milk|Cream|Vinegar|Cookies|Crackers|Cake|Pie|Muffins|Rolls|Noodles|Sausage|Ice cream|Syrups?|Puddings?|Sugars?|Wine|Tea|Chocolate',
    KIND,
    '$2 $1',
  ),
  [/ (sugar|syrup|pudding)s(?=,|$)/i, ' $1'],
];

/** Removes qualifiers that rarely matter. A food keeps them when its name would otherwise equal another's. */
export const BREVITY_RULES: RewriteRule[] = [
  removeQualifiers(
    'trimmed to [^,]+ fat',
    'choice|select',
    'lean and fat',
    '(?:un)?enriched',
    '(?:not )?fortified',
    '(?:un)?bleached',
    'with(?:out)? added (?:vitamin|ascorbic)[^,]*',
    'without (?:added )?salt(?: added)?',
    'regular',
    'lip[ -]o(?:n|ff)',
    'unheated',
    'store-bought|commercial',
    'ready-to-(?:serve|drink|bake or -fry)',
    'shelf[ -]stable',
    '(?:prepared )?with(?:out)? (?:calcium (?:propionate|sulfate)|nigari)[^,]*',
  ),
  [/,? \([^)]{24,}\)/g, ''],
  [/boiled, drained/, 'boiled'],
  [/raw, fresh|fresh, raw/, 'raw'],
];
