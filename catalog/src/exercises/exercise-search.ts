import type { ExerciseAttributes } from '@ironweek/core/exercises/schemas';
import { type Muscle, REGION_BY_MUSCLE } from '@ironweek/core/exercises/taxonomy';
import { sortBy, uniq } from 'es-toolkit/array';
import { memoize, once } from 'es-toolkit/function';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
import { CATALOG_EXERCISES } from './exercise-catalog';
import { extractIndexTerms, extractNameTerms, normalizeExerciseName } from './name-terms';

export const MAX_QUERY_LENGTH = 120;
const MAX_QUERY_TERM_COUNT = 10;

const MUSCLE_KEYWORDS: Partial<Record<Muscle, string>> = {
  abdominals: 'abs',
  adductors: 'inner thigh',
  abductors: 'outer thigh',
  chest: 'pecs',
  forearms: 'grip wrist',
  quadriceps: 'quads',
  trapezius: 'traps',
};

type SearchableExercise = ExerciseAttributes & { aliases?: readonly string[] };

/** One document per name or alias, so that the terms of a query cannot match across two aliases. */
interface NameDocument {
  id: string;
  exerciseIndex: number;
  isAlias: boolean;
  name: string;
  normalizedName: string;
  keywords: string;
}
type NameMatch = SearchResult & Pick<NameDocument, 'exerciseIndex' | 'isAlias' | 'normalizedName'>;

export interface ExerciseSearch<Exercise> {
  /** Returns the exercises that match every term of `query`, best first; all of them for a query without terms. */
  findMatches: (query: string) => readonly Exercise[];
  /** Returns up to `limit` exercises that share the most distinctive terms with `name`. */
  findSimilar: (name: string, limit: number) => Exercise[];
  /** Builds the index ahead of the first query. */
  prepareIndex: () => void;
}

function listKeywords({ primaryMuscles, equipment, loadType, movementPattern }: SearchableExercise): string[] {
  return [
    ...primaryMuscles.flatMap((muscle) => [muscle, REGION_BY_MUSCLE[muscle], MUSCLE_KEYWORDS[muscle] ?? '']),
    equipment[0] ?? 'bodyweight',
    loadType === 'bodyweight' ? loadType : '',
    movementPattern ?? '',
  ];
}

function buildIndex(exercises: readonly SearchableExercise[]): MiniSearch<NameDocument> {
  const index = new MiniSearch<NameDocument>({
    fields: ['name', 'keywords'],
    storeFields: ['exerciseIndex', 'isAlias', 'normalizedName'],
    // The documents of one exercise share their keywords.
    tokenize: memoize((text: string) => extractIndexTerms(text)),
    searchOptions: { prefix: true, boost: { name: 3 }, tokenize: (query) => query.split(' ') },
  });
  exercises.forEach((exercise, exerciseIndex) => {
    const keywords = listKeywords(exercise).join(' ');
    [exercise.name, ...(exercise.aliases ?? [])].forEach((name, nameIndex) => {
      const id = `${exerciseIndex}:${nameIndex}`;
      index.add({
        id,
        exerciseIndex,
        isAlias: nameIndex > 0,
        name,
        normalizedName: normalizeExerciseName(name),
        keywords,
      });
    });
  });
  return index;
}

function getMaxEditDistance(term: string): number {
  if (term.length < 3) return 0;
  // Two swapped letters are two edits.
  return term.length < 4 ? 1 : 2;
}

/** Returns the smallest edit distance at which `term` matches, so that a correctly typed term is never fuzzy. */
function findEditDistance(index: MiniSearch<NameDocument>, term: string): number {
  let distance = 0;
  while (distance < getMaxEditDistance(term) && index.search(term, { fuzzy: distance }).length === 0) distance++;
  return distance;
}

function prepareQuery(index: MiniSearch<NameDocument>, terms: string[]): (options: SearchOptions) => NameMatch[] {
  const fuzzy = memoize((term: string) => findEditDistance(index, term));
  return (options) => index.search(terms.join(' '), { ...options, fuzzy }) as NameMatch[];
}

/** Lower is better: the whole name or alias, then part of the name, part of an alias, and muscle or equipment. */
function rankMatch(
  { normalizedName, isAlias, id }: NameMatch,
  normalizedQuery: string,
  nameMatchIds: Set<unknown>,
): number {
  if (normalizedName === normalizedQuery) return 0;
  if (!nameMatchIds.has(id)) return 3;
  return isAlias ? 2 : 1;
}

function extractQueryTerms(query: string): string[] {
  return extractNameTerms(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_TERM_COUNT);
}

/** Creates a search whose index is built on first use. Equally good matches keep the order of `exercises`. */
export function createExerciseSearch<Exercise extends SearchableExercise>(
  exercises: readonly Exercise[],
): ExerciseSearch<Exercise> {
  const getIndex = once(() => buildIndex(exercises));
  const listExercises = (matches: NameMatch[]) =>
    uniq(matches.flatMap(({ exerciseIndex }) => exercises[exerciseIndex] ?? []));

  return {
    findMatches(query) {
      const terms = extractQueryTerms(query);
      if (terms.length === 0) return exercises;
      const normalizedQuery = normalizeExerciseName(terms.join(' '));
      const runQuery = prepareQuery(getIndex(), terms);
      const nameMatchIds = new Set(runQuery({ combineWith: 'AND', fields: ['name'] }).map(({ id }) => id));
      return listExercises(
        sortBy(runQuery({ combineWith: 'AND' }), [
          (match) => rankMatch(match, normalizedQuery, nameMatchIds),
          'exerciseIndex',
        ]),
      );
    },
    findSimilar(name, limit) {
      const runQuery = prepareQuery(getIndex(), extractQueryTerms(name));
      return listExercises(runQuery({ combineWith: 'OR', prefix: false })).slice(0, limit);
    },
    prepareIndex: getIndex,
  };
}

export const catalogSearch = createExerciseSearch(CATALOG_EXERCISES);
