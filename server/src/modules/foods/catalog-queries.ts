import { MIN_CORRECTABLE_LENGTH } from '@ironweek/core/nutrition/food-terms';
import { RECENT_DAY_COUNT } from '@ironweek/core/nutrition/meal-entries';
import type { Food } from '@ironweek/core/nutrition/schemas';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { matchEntities } from '../sync/queries';
import { syncedEntities } from '../sync/tables';
import { foods, foodTerms } from './tables';

const ID_PREFIX = 'usda-';
const CATALOG_ID = /^usda-(\d{5})$/;
/** Exceeds any score from terms. */
const RECENT_FOOD_BONUS = 100_000;
/** Exceeds the score of any catalog food. */
export const MAX_CATALOG_SCORE = 2 * RECENT_FOOD_BONUS;
/** For a longer word that starts with the query term: `eggplant` for `egg`. */
const PREFIX_PENALTY = 300;

export interface ScoredFood {
  food: Food;
  score: number;
}

interface CatalogSearch {
  /** Without terms, every food matches. */
  terms: readonly string[];
  /** The user whose recent foods rank first. */
  userId: string | null;
  limit: number;
  after?: { score: number; foodId: string };
}

function parseNdbNumber(foodId: string): number {
  return Number(CATALOG_ID.exec(foodId)?.[1] ?? 0);
}

function presentFood({
  ndbNumber,
  name,
  kcalPer100g,
  proteinG,
  carbsG,
  fatG,
  portions,
}: typeof foods.$inferSelect): Food {
  const id = ID_PREFIX + String(ndbNumber).padStart(5, '0');
  return { id, name, kcalPer100g, proteinG, carbsG, fatG, portions, ownerId: null };
}

const terms = createOpaquePlaceholder('terms', 'text[]');
const pageSize = createOpaquePlaceholder('limit', 'int');
const startsWithWord = sql`term ~>=~ word and term ~<~ (word || '~')`;
const isOneTypoFromWord = sql`deletion_variants && array(
  select overlay(word placing '' from character_index for 1) from generate_series(1, length(word) + 1) character_index
)`;

// The index rows of one query word: the terms that it starts, or else the most similar term.
const wordMatches = sql`
  select ndb_numbers, term_scores, base_scores, term = word as is_exact,
    case when term = word then 0 else ${sql.raw(String(PREFIX_PENALTY))} end as penalty
  from ${foodTerms} where ${startsWithWord} and (term = word or length(word) > 1)
  union all (
    select ndb_numbers, term_scores, base_scores, false, 0 from ${foodTerms}
    where length(word) >= ${sql.raw(String(MIN_CORRECTABLE_LENGTH))}
      and not exists (select from ${foodTerms} where ${startsWithWord})
      and (${isOneTypoFromWord} or (term % word and similarity(term, word) >= 0.38))
    order by (${isOneTypoFromWord})::int + (left(term, 1) = left(word, 1))::int * 0.3 + similarity(term, word)
      + ln(cardinality(ndb_numbers)) * 0.05 desc, term
    limit 1
  )`;

const matchedFoods = sql`
  select ndb_number, min(base_score) + sum(term_score) as score, count(*) = cardinality(${terms}) as has_all_terms,
    bool_and(is_exact) as is_exact
  from (
    select ndb_number, min(base_score) as base_score, max(term_score - penalty) as term_score, bool_or(is_exact) as is_exact
    from unnest(${terms}) with ordinality as query_words (word, word_index),
      lateral (${wordMatches}) as word_matches,
      unnest(ndb_numbers, term_scores, base_scores) as postings (ndb_number, term_score, base_score)
    group by ndb_number, word_index
  ) as word_scores
  group by ndb_number`;

const allFoods = sql`select ndb_number, base_score as score, true as has_all_terms, true as is_exact from ${foods}`;

// `offset 0` keeps the regular expression from being pushed down to every meal entry.
const recentFoods = sql`
  select substr(food_id, ${sql.raw(String(ID_PREFIX.length + 1))})::int from (
    select distinct entity ->> 'foodId' as food_id from ${syncedEntities}
    where ${matchEntities(sql.placeholder('userId'), 'meal')} and date >= current_date - ${sql.raw(String(RECENT_DAY_COUNT))}
    offset 0
  ) as food_ids
  where food_id ~ ${CATALOG_ID.source}`;

function definePageQuery(name: string, candidateFoods: SQL) {
  const page = sql`(
    with recent_foods as materialized (${recentFoods})
    select * from (
      select ndb_number, has_all_terms and is_exact as is_exact_match,
        (score + (has_all_terms and ndb_number in (table recent_foods))::int * ${sql.raw(String(RECENT_FOOD_BONUS))})::int as score
      from (${candidateFoods}) as candidate_foods
    ) as scored_foods
    where (-score, ndb_number) > (-${sql.placeholder('afterScore')}::int, ${sql.placeholder('afterNdbNumber')}::int)
    order by score desc, ndb_number
    limit ${pageSize}
  ) as page`;
  return definePreparedQuery((executor) =>
    executor
      .select({
        row: getTableColumns(foods),
        score: sql<number>`page.score`,
        isExactMatch: sql<boolean>`page.is_exact_match`,
      })
      .from(page)
      .innerJoin(foods, sql`${foods.ndbNumber} = page.ndb_number`)
      .orderBy(sql`page.score desc, page.ndb_number`)
      .prepare(name),
  );
}

const getSearchQuery = definePageQuery('search_foods', matchedFoods);
const getListQuery = definePageQuery('list_foods', allFoods);

/** Lists the catalog foods that match any term, best first. An exact match has every term as a whole word. */
export async function searchCatalog(
  executor: Executor,
  { after, ...search }: CatalogSearch,
): Promise<(ScoredFood & { isExactMatch: boolean })[]> {
  const getQuery = search.terms.length > 0 ? getSearchQuery : getListQuery;
  const rows = await getQuery(executor).execute({
    ...search,
    afterScore: after?.score ?? MAX_CATALOG_SCORE,
    afterNdbNumber: parseNdbNumber(after?.foodId ?? ''),
  });
  return rows.map(({ row, score, isExactMatch }) => ({ food: presentFood(row), score, isExactMatch }));
}

export async function findCatalogFood(executor: Executor, foodId: string): Promise<Food | undefined> {
  const [row] = await executor
    .select()
    .from(foods)
    .where(eq(foods.ndbNumber, parseNdbNumber(foodId)));
  return row && presentFood(row);
}
