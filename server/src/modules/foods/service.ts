import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import { listFoodTerms, matchesFoodName } from '@ironweek/core/nutrition/food-terms';
import { foodIdSchema, type CustomFood, type Food } from '@ironweek/core/nutrition/schemas';
import { sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { buildPage, decodeCursor } from '../../database/pagination';
import { findEntity, matchEntities } from '../sync/queries';
import { syncedEntities } from '../sync/tables';
import { findCatalogFood, MAX_CATALOG_SCORE, searchCatalog, type ScoredFood } from './catalog-queries';

/** Bounds the cost of one search. Further terms are ignored. */
const MAX_TERM_COUNT = 12;
const CUSTOM_FOOD_SCORE = 2 * MAX_CATALOG_SCORE;
const cursorSchema = z
  .tuple([z.int().min(-CUSTOM_FOOD_SCORE).max(CUSTOM_FOOD_SCORE), foodIdSchema])
  .transform(([score, foodId]) => ({ score, foodId }));

const getCustomFoodsQuery = definePreparedQuery((executor) =>
  executor
    .select({ food: sql<CustomFood>`${syncedEntities.entity}` })
    .from(syncedEntities)
    .where(matchEntities(createOpaquePlaceholder('userId', 'uuid'), 'customFood'))
    .prepare('select_custom_foods'),
);

function presentCustomFood(food: CustomFood, ownerId: string): Food {
  return { ...omit(food, ['updatedAt']), ownerId };
}

function listQueryTerms(query: string): string[] {
  return listFoodTerms(query).slice(0, MAX_TERM_COUNT);
}

/** Matches as the phone does offline. The shortest name ranks first. */
async function searchCustomFoods(executor: Executor, userId: string, terms: string[]): Promise<ScoredFood[]> {
  const matches = (await getCustomFoodsQuery(executor).execute({ userId }))
    .filter(({ food }) => matchesFoodName(terms, food.name))
    .map(({ food }) => ({ food: presentCustomFood(food, userId), score: CUSTOM_FOOD_SCORE - food.name.length }));
  return sortBy(matches, [({ score }) => -score, ({ food }) => food.id]);
}

/** Lists the user's custom foods, their recent catalog foods and then the other matches. An empty `query` matches all. */
export async function searchFoods(
  executor: Executor,
  userId: string,
  { query, cursor, limit }: PageQuery & { query: string },
): Promise<Page<Food>> {
  const terms = listQueryTerms(query);
  const after = cursor ? decodeCursor(cursor, cursorSchema) : undefined;
  if (query !== '' && terms.length === 0) return { items: [], nextCursor: null };

  const customMatches = (await searchCustomFoods(executor, userId, terms)).filter(
    ({ score, food }) => !after || score < after.score || (score === after.score && food.id > after.foodId),
  );
  const catalogMatches = await searchCatalog(executor, { terms, userId, limit: limit + 1, after });
  const { items, nextCursor } = buildPage([...customMatches, ...catalogMatches], limit, ({ score, food }) => [
    score,
    food.id,
  ]);
  return { items: items.map(({ food }) => food), nextCursor };
}

/** Returns the best catalog food for `name`, provided that it has every word of `name` without a typo correction. */
export async function matchCatalogFood(executor: Executor, name: string): Promise<Food | undefined> {
  const terms = listQueryTerms(name);
  const [match] = terms.length > 0 ? await searchCatalog(executor, { terms, userId: null, limit: 1 }) : [];
  return match?.isExactMatch ? match.food : undefined;
}

/** Returns a catalog food or one of the user's custom foods, or throws `not_found`. */
export async function getFood(executor: Executor, userId: string, foodId: string): Promise<Food> {
  const catalogFood = await findCatalogFood(executor, foodId);
  if (catalogFood) return catalogFood;
  const customFood = await findEntity(executor, userId, 'customFood', foodId);
  if (!customFood) throw new ApiError('not_found', `food ${foodId} does not exist`);
  return presentCustomFood(customFood, userId);
}
