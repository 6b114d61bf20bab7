import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { type Muscle, REGION_BY_MUSCLE } from '@ironweek/core/exercises/taxonomy';
import { countBy, maxBy, uniq } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import MiniSearch, { type SearchResult } from 'minisearch';
import { CATALOG_EXERCISES } from './exercise-catalog';
import { extractNameTerms, listOtherSpellings, splitWords } from './name-terms';
import { MOST_LOGGED_EXERCISE_IDS } from './popularity';
import { type ParsedName, type Rank, type RankingFields, rankMatch } from './search-ranking';

export const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_TERM_COUNT = 10;
/** A partial match with less than this share of the best score usually has only the equipment in common. */
const MIN_RELATIVE_SCORE = 0.5;
const MAX_PARTIAL_MATCH_COUNT = 4;

/** A custom exercise exists because its owner logs it, so only the most-logged lifts rank above it. */
const CUSTOM_POPULARITY_RANK = MOST_LOGGED_EXERCISE_IDS.length;

const MUSCLE_ALIASES: Partial<Record<Muscle, string[]>> = {
  abdominals: ['abs'],
  abductors: ['outer thighs'],
  adductors: ['inner thighs'],
  chest: ['pecs'],
  forearms: ['grip', 'wrists'],
  quadriceps: ['quads'],
  trapezius: ['traps'],
};

type SearchableExercise = ExerciseAttributes & { aliases?: readonly string[]; popularityRank?: number };

interface ExerciseDocument {
  /** The index in the searched list. */
  id: number;
  text: string;
  ranking: RankingFields;
}
type SearchIndex = MiniSearch<ExerciseDocument>;
type Match = SearchResult & Pick<ExerciseDocument, 'ranking'>;

export interface ExerciseSearch<Exercise> {
  /**
   * Returns the exercises that match every term of `query`, best first; all of them for a query without terms.
   * With an unknown term, it returns the best few matches of the others. `familiarIds` count as most popular.
   */
  findMatches: (query: string, familiarIds?: readonly string[]) => readonly Exercise[];
  /** Returns up to `limit` exercises that share the most distinctive terms with `name`. */
  findSimilar: (name: string, limit: number) => Exercise[];
  /** Builds the index ahead of the first query. */
  prepareIndex: () => void;
}

function parseName(name: string): ParsedName {
  const terms = extractNameTerms(name);
  const termParts = terms.flatMap((term) => listOtherSpellings(term).filter((word) => term.includes(word)));
  return { terms, words: uniq([...terms, ...termParts, ...splitWords(name)]) };
}

const parseKeyword = memoize(parseName);

function buildDocument(exercise: SearchableExercise, id: number): ExerciseDocument {
  const { name, aliases = [], primaryMuscles, equipment, loadType, movementPattern = '' } = exercise;
  const names = [name, ...aliases].map(parseName);
  const muscleNames = primaryMuscles.map((muscle) => [
    muscle.replace('_', ' '),
    REGION_BY_MUSCLE[muscle],
    ...(MUSCLE_ALIASES[muscle] ?? []),
  ]);
  const implement = equipment[0] ?? 'bodyweight';
  const implementWords = loadType === 'external' ? parseKeyword(implement).terms : [];
  const keywords = [...muscleNames.flat(), implement, loadType === 'bodyweight' ? loadType : '', movementPattern];
  const words = uniq(
    [...names, ...keywords.map((keyword) => parseKeyword(keyword))].flatMap((parsedName) => parsedName.words),
  );
  return {
    id,
    ranking: { popularityRank: exercise.popularityRank ?? CUSTOM_POPULARITY_RANK, names, implementWords, muscleNames },
    text: uniq([...words, ...words.flatMap(listOtherSpellings)]).join(' '),
  };
}

function buildIndex(exercises: readonly SearchableExercise[]): SearchIndex {
  const index = new MiniSearch<ExerciseDocument>({
    fields: ['text'],
    storeFields: ['ranking'],
    tokenize: (text) => text.split(' '),
  });
  index.addAll(exercises.map(buildDocument));
  return index;
}

function isIndexedPrefix(index: SearchIndex, term: string): boolean {
  return index.search(term, { prefix: true }).length > 0;
}

/** Returns `term` if an indexed word starts with it, and otherwise the most frequent of the nearest words. */
function correctSpelling(index: SearchIndex, term: string): string {
  if (term.length < 3 || isIndexedPrefix(index, term)) return term;
  // Two swapped letters are two edits.
  for (const editDistance of term.length > 3 ? [1, 2] : [1]) {
    const nearWords = index.search(term, { fuzzy: editDistance }).flatMap(({ terms }) => terms);
    const countByWord = countBy(nearWords, (word) => word);
    const correction = maxBy(nearWords, (word) => countByWord[word] ?? 0);
    if (correction) return correction;
  }
  return term;
}

function parseQuery(query: string): string[] {
  return extractNameTerms(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_TERM_COUNT);
}

/** Creates a search whose index is built on first use. Equally good matches keep the order of `exercises`. */
export function createExerciseSearch<Exercise extends SearchableExercise>(
  exercises: readonly Exercise[],
): ExerciseSearch<Exercise> {
  const getIndex = once(() => buildIndex(exercises));

  function listExercises(results: SearchResult[], getRank: (match: Match) => Rank): Exercise[] {
    const rankedIds = results.map((result) => ({ id: result.id as number, rank: getRank(result as Match) }));
    rankedIds.sort((a, b) => a.rank[0] - b.rank[0] || a.rank[1] - b.rank[1] || a.id - b.id);
    return rankedIds.flatMap(({ id }) => exercises[id] ?? []);
  }

  function findMatches(query: string, familiarIds: readonly string[] = []): readonly Exercise[] {
    const terms = query === '' ? [] : parseQuery(query).map((term) => correctSpelling(getIndex(), term));
    if (terms.length === 0) return exercises;
    const lowerCaseQuery = query.trim().toLowerCase();

    function matchTerms(searchedTerms: string[]): Exercise[] {
      // A correction can be a plural or part of a compound term.
      const canonicalTerms = extractNameTerms(searchedTerms.join(' '));
      const results = getIndex().search(canonicalTerms.join(' '), { prefix: true, combineWith: 'AND' });
      return listExercises(results, ({ id, ranking }) =>
        rankMatch(ranking, lowerCaseQuery, canonicalTerms, familiarIds.includes(exercises[id as number]?.id ?? '')),
      );
    }

    const matches = matchTerms(terms);
    if (matches.length > 0) return matches;
    return matchTerms(terms.filter((term) => isIndexedPrefix(getIndex(), term))).slice(0, MAX_PARTIAL_MATCH_COUNT);
  }

  function findSimilar(name: string, limit: number): Exercise[] {
    const terms = parseQuery(name);
    if (terms.length === 0) return [];
    // Without length normalisation (b), an exercise's many aliases do not lower its score.
    const results = getIndex().search(terms.join(' '), { bm25: { k: 1.2, b: 0, d: 0.5 } });
    const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    const partialMatches = listExercises(
      results.filter(({ score }) => score >= minScore),
      ({ score }) => [0, -score],
    );
    return uniq([...findMatches(name), ...partialMatches]).slice(0, limit);
  }

  return { findMatches, findSimilar, prepareIndex: getIndex };
}

export const catalogSearch = createExerciseSearch(CATALOG_EXERCISES);
