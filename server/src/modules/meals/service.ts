import { createOptionFromFood, createSnapshot } from '@ironweek/core/nutrition/meal-entries';
import { mealEntrySchema, type Macros, type MealEntry } from '@ironweek/core/nutrition/schemas';
import { and, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { ApiError } from '../../common/api-error';
import { getSingleRow, type Executor } from '../../database/database';
import { getFood } from '../foods/service';
import { matchDateRange, matchEntities, type DateRange } from '../sync/queries';
import { syncedEntities } from '../sync/tables';

const SNAPSHOT_FIELDS = { label: true, source: true, kcal: true, proteinG: true, carbsG: true, fatG: true } as const;

export const mealRequestSchema = mealEntrySchema.partial(SNAPSHOT_FIELDS);

/** Keeps a complete snapshot as it was sent, whatever became of its food. Missing fields come from `foodId`. */
export async function completeMealEntry(
  executor: Executor,
  userId: string,
  request: z.infer<typeof mealRequestSchema>,
): Promise<MealEntry> {
  const completeEntry = mealEntrySchema.safeParse(request).data;
  if (completeEntry) return completeEntry;
  if (!request.foodId)
    throw new ApiError(
      'invalid_request',
      `a meal entry needs foodId, or all of ${Object.keys(SNAPSHOT_FIELDS).join(', ')}`,
    );
  const food = await getFood(executor, userId, request.foodId);
  return { ...createSnapshot(createOptionFromFood(food, food.ownerId ? 'custom' : 'catalog'), request), ...request };
}

function sumField(field: keyof Macros) {
  return sql<number>`coalesce(sum((${syncedEntities.entity} ->> ${field}::text)::numeric), 0)::float8`;
}

/** Sums all of the user's entries in `range`. */
export async function getMealTotals(executor: Executor, userId: string, range: DateRange): Promise<Macros> {
  const rows = await executor
    .select({
      kcal: sumField('kcal'),
      proteinG: sumField('proteinG'),
      carbsG: sumField('carbsG'),
      fatG: sumField('fatG'),
    })
    .from(syncedEntities)
    .where(and(matchEntities(userId, 'meal'), matchDateRange(range)));
  return getSingleRow(rows);
}
