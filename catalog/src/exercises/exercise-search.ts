import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { type Muscle, REGION_BY_MUSCLE } from '@ironweek/core/exercises/taxonomy';
import { countBy, maxBy, sortBy, uniq } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import MiniSearch, { type SearchResult } from 'minisearch';
import { CATALOG_EXERCISES } from './exercise-catalog';
import { extractNameTerms, listOtherSpellings, splitWords } from './name-terms';

export const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_TERM_COUNT = 10;
/** A partial match with less than this share of the best score usually has only the equipment in common. */
const MIN_RELATIVE_SCORE = 0.5;

const MUSCLE_ALIASES: Partial<Record<Muscle, string[]>> = {
  abdominals: ['abs'],
  abductors: ['outer thighs'],
  adductors: ['inner thighs'],
  chest: ['pecs'],
  forearms: ['grip', 'wrists'],
  quadriceps: ['quads'],
  trapezius: ['traps'],
};

type SearchableExercise = ExerciseAttributes & { aliases?: readonly string[] };

interface ParsedName {
  terms: string[];
  /** The canonical terms and the words as written, which a partly typed query can be a prefix of. */
  words: string[];
}

interface ExerciseDocument {
  /** The index in the searched list. */
  id: number;
  /** The name, then the aliases. */
  names: ParsedName[];
  muscleNames: string[];
  text: string;
}
type SearchIndex = MiniSearch<ExerciseDocument>;
type Match = SearchResult & Pick<ExerciseDocument, 'names' | 'muscleNames'>;

export interface ExerciseSearch<Exercise> {
  /** Returns the exercises that match every term of `query`, best first; all of them for a query without terms. */
  findMatches: (query: string) => readonly Exercise[];
  /** Returns up to `limit` exercises that share the most distinctive terms with `name`. */
  findSimilar: (name: string, limit: number) => Exercise[];
  /** Builds the index ahead of the first query. */
  prepareIndex: () => void;
}

function parseName(name: string): ParsedName {
  const terms = extractNameTerms(name);
  return { terms, words: [...terms, ...splitWords(name)] };
}

const parseKeyword = memoize(parseName);

function buildDocument(exercise: SearchableExercise, id: number): ExerciseDocument {
  const { name, aliases = [], primaryMuscles, equipment, loadType, movementPattern = '' } = exercise;
  const names = [name, ...aliases].map(parseName);
  const muscleNames = primaryMuscles.flatMap((muscle) => [
    muscle.replace('_', ' '),
    REGION_BY_MUSCLE[muscle],
    ...(MUSCLE_ALIASES[muscle] ?? []),
  ]);
  const keywords = [
    ...muscleNames,
    equipment[0] ?? 'bodyweight',
    loadType === 'bodyweight' ? loadType : '',
    movementPattern,
  ];
  const words = uniq(
    [...names, ...keywords.map((keyword) => parseKeyword(keyword))].flatMap((parsedName) => parsedName.words),
  );
  return { id, names, muscleNames, text: uniq([...words, ...words.flatMap(listOtherSpellings)]).join(' ') };
}

function buildIndex(exercises: readonly SearchableExercise[]): SearchIndex {
  const index = new MiniSearch<ExerciseDocument>({
    fields: ['text'],
    storeFields: ['names', 'muscleNames'],
    tokenize: (text) => text.split(' '),
  });
  index.addAll(exercises.map(buildDocument));
  return index;
}

/** Returns `term` if an indexed word starts with it, and otherwise the most frequent of the nearest words. */
function correctSpelling(index: SearchIndex, term: string): string {
  if (term.length < 3 || index.search(term, { prefix: true }).length > 0) return term;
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

/** Lower is better: a whole name or alias, a muscle's name, part of the name, part of an alias, any other match. */
function rankMatch({ names, muscleNames }: Match, lowerCaseQuery: string, queryTerms: string[]): number {
  if (names.some(({ terms }) => terms.length === queryTerms.length && queryTerms.every((term) => terms.includes(term))))
    return 0;
  if (muscleNames.includes(lowerCaseQuery)) return 1;
  const nameIndex = names.findIndex(({ words }) =>
    queryTerms.every((term) => words.some((word) => word.startsWith(term))),
  );
  if (nameIndex === -1) return 4;
  return nameIndex === 0 ? 2 : 3;
}

/** Creates a search whose index is built on first use. Equally good matches keep the order of `exercises`. */
export function createExerciseSearch<Exercise extends SearchableExercise>(
  exercises: readonly Exercise[],
): ExerciseSearch<Exercise> {
  const getIndex = once(() => buildIndex(exercises));

  function listExercises(results: SearchResult[], getRank: (match: Match) => number): Exercise[] {
    const rankedIds = results.map((result) => ({ id: result.id as number, rank: getRank(result as Match) }));
    return sortBy(rankedIds, ['rank', 'id']).flatMap(({ id }) => exercises[id] ?? []);
  }

  function findMatches(query: string): readonly Exercise[] {
    const terms = query === '' ? [] : parseQuery(query).map((term) => correctSpelling(getIndex(), term));
    if (terms.length === 0) return exercises;
    // A correction can be a plural or part of a compound term.
    const canonicalTerms = extractNameTerms(terms.join(' '));
    const lowerCaseQuery = query.trim().toLowerCase();
    const results = getIndex().search(canonicalTerms.join(' '), { prefix: true, combineWith: 'AND' });
    return listExercises(results, (match) => rankMatch(match, lowerCaseQuery, canonicalTerms));
  }

  function findSimilar(name: string, limit: number): Exercise[] {
    const terms = parseQuery(name);
    if (terms.length === 0) return [];
    // Without length normalisation (b), an exercise's many aliases do not lower its score.
    const results = getIndex().search(terms.join(' '), { bm25: { k: 1.2, b: 0, d: 0.5 } });
    const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    const partialMatches = listExercises(
      results.filter(({ score }) => score >= minScore),
      ({ score }) => -score,
    );
    return uniq([...findMatches(name), ...partialMatches]).slice(0, limit);
  }

  return { findMatches, findSimilar, prepareIndex: getIndex };
}

export const catalogSearch = createExerciseSearch(CATALOG_EXERCISES);
