import { createTextSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { EntityVersion } from '@ironweek/core/sync/changes';
import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import { and, eq, gte, isNotNull, lte, type Placeholder, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { definePreparedQuery, definePreparedVariants, type Executor } from '../../database/database';
import { buildPage, defineKeyset } from '../../database/pagination';
import { syncedEntities } from './tables';

/** An inclusive range of the entities' `date` field. */
export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

const sortKeyPartSchema = createTextSchema(1, 100);
const keyset = defineKeyset(
  'desc',
  [syncedEntities.sortKey, syncedEntities.key],
  z.tuple([sortKeyPartSchema, sortKeyPartSchema]),
);

/** Matches the rows of one user's entities of `type`, without tombstones. */
export function matchEntities(userId: string | Placeholder, type: EntityType | Placeholder): SQL | undefined {
  return and(eq(syncedEntities.userId, userId), eq(syncedEntities.type, type), isNotNull(syncedEntities.entity));
}

export function matchDateRange({
  from,
  to,
}: Partial<Record<keyof DateRange, LocalDate | Placeholder>>): SQL | undefined {
  return and(from ? gte(syncedEntities.date, from) : undefined, to ? lte(syncedEntities.date, to) : undefined);
}

// One lookup per key: with stale statistics, as after an import, `key = any(…)` scans all of the user's rows.
const getVersionsQuery = definePreparedQuery((executor) => {
  const { userId, type, key, updatedAt, entity } = syncedEntities;
  const version = executor
    .select({ key, updatedAt, entity })
    .from(syncedEntities)
    .where(and(eq(userId, sql.placeholder('userId')), eq(type, sql.placeholder('type')), eq(key, sql`requested_key`)))
    .limit(1)
    .as('version');
  return executor
    .select({ key: version.key, updatedAt: version.updatedAt, entity: version.entity })
    .from(sql`unnest(${sql.placeholder('keys')}::text[]) as requested_key`)
    .crossJoinLateral(version)
    .prepare('select_entity_versions');
});

/** Returns the stored versions of `keys`, tombstones included. */
export async function findVersions<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
  keys: readonly string[],
): Promise<Map<string, EntityVersion<Type>>> {
  const rows = keys.length > 0 ? await getVersionsQuery(executor).execute({ userId, type, keys }) : [];
  return new Map(rows.map(({ key, ...version }) => [key, version as EntityVersion<Type>]));
}

export async function findEntity<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
  key: string,
): Promise<Entity<Type> | undefined> {
  return (await findVersions(executor, userId, type, [key])).get(key)?.entity ?? undefined;
}

// A `rowCount` of null selects all rows.
const selectEntities = definePreparedVariants('select_entities', (executor, placeholders) =>
  executor
    .select({ key: syncedEntities.key, sortKey: syncedEntities.sortKey, entity: syncedEntities.entity })
    .from(syncedEntities)
    .where(
      and(
        matchEntities(sql.placeholder('userId'), sql.placeholder('type')),
        matchDateRange(placeholders),
        keyset.buildPreparedCondition(placeholders),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(sql.placeholder('rowCount')),
);

/** Lists all matching entities, latest first by the type's `sortField`. */
export async function listEntities<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
  { from, to }: DateRange = {},
): Promise<Entity<Type>[]> {
  return (await selectEntities(executor, { userId, type, from, to, rowCount: null })).map(
    (row) => row.entity as Entity<Type>,
  );
}

/** Lists one page of entities, latest first by the type's `sortField`. */
export async function listEntityPage<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
  { from, to, cursor, limit }: PageQuery & DateRange,
): Promise<Page<Entity<Type>>> {
  const values = { userId, type, from, to, rowCount: limit + 1, ...keyset.buildValues(cursor) };
  const rows = await selectEntities(executor, values);
  const { items, nextCursor } = buildPage(rows, limit, (row) => [row.sortKey, row.key]);
  return { items: items.map((row) => row.entity as Entity<Type>), nextCursor };
}
