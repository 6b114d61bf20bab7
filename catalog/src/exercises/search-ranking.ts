/** Each weakness of a partial name match multiplies the exercise's popularity rank, once per word. */
const RANK_FACTORS = { untypedAliasWord: 1.8, implement: 2, prefix: 3 };
/** Added to a popularity rank, so that the factors also apply to the first. */
const RANK_OFFSET = 3;
/** A shorter query that starts only an alias would list an exercise whose visible name looks unrelated. */
const MIN_ALIAS_QUERY_LENGTH = 3;

export interface ParsedName {
  terms: string[];
  /** The canonical terms, their parts and the words as written, which a partly typed query can be a prefix of. */
  words: string[];
}

export interface RankingFields {
  popularityRank: number;
  /** The name, then the aliases. */
  names: ParsedName[];
  /** The words of the weight's implement, which lifters add to a name or leave out. */
  implementWords: string[];
  /** The names of each primary muscle and of its region. */
  muscleNames: string[][];
}

/** Lower is better. */
export type Rank = readonly [tier: number, order: number];

function computeTermFactor(words: string[], term: string): number {
  let factor = Infinity;
  for (const word of words) {
    if (word === term) return 1;
    if (word.startsWith(term)) factor = RANK_FACTORS.prefix;
  }
  return factor;
}

/** Returns the product of the `RANK_FACTORS` of the best name or alias; infinite if none has every term. */
function computeNameFactor(names: ParsedName[], implementWords: string[], queryTerms: string[]): number {
  let lowestFactor = Infinity;
  for (const name of names) {
    const untypedCount = Math.max(1, name.terms.length - queryTerms.length);
    // "Cable chest fly" is as good a match for "chest fly" as a name would be.
    const isVariantName =
      untypedCount === 1 && implementWords.some((word) => name.terms.includes(word) && !queryTerms.includes(word));
    let factor = name === names[0] || isVariantName ? 1 : RANK_FACTORS.untypedAliasWord ** untypedCount;
    for (const term of queryTerms) {
      factor *= Math.min(
        computeTermFactor(name.words, term),
        RANK_FACTORS.implement * computeTermFactor(implementWords, term),
      );
    }
    lowestFactor = Math.min(lowestFactor, factor);
  }
  return lowestFactor;
}

/** The tiers are: a whole name or alias, a primary muscle, part of a name or alias, any other match. */
export function rankMatch(
  fields: RankingFields,
  lowerCaseQuery: string,
  queryTerms: string[],
  isFamiliar: boolean,
): Rank {
  const { names, muscleNames } = fields;
  const order = isFamiliar ? 1 : fields.popularityRank + RANK_OFFSET;
  if (names.some(({ terms }) => terms.length === queryTerms.length && queryTerms.every((term) => terms.includes(term))))
    return [0, order];
  const muscleMatchCount = muscleNames.filter((synonyms) => synonyms.includes(lowerCaseQuery)).length;
  // An exercise for that muscle alone precedes a somewhat more popular one with other primary muscles too.
  if (muscleMatchCount > 0) return [1, order * (muscleNames.length / muscleMatchCount) ** 2];
  const rankedNames =
    lowerCaseQuery.length < MIN_ALIAS_QUERY_LENGTH
      ? names.filter(({ words }, index) => index === 0 || words.includes(lowerCaseQuery))
      : names;
  const factor = computeNameFactor(rankedNames, fields.implementWords, queryTerms);
  return factor === Infinity ? [3, order] : [2, order * factor];
}
