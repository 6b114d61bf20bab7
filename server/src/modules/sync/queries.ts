import { createTextSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { EntityVersion } from '@ironweek/core/sync/changes';
import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import { and, eq, gte, isNotNull, lte, type Placeholder, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import {
  createOpaquePlaceholder,
  definePreparedQuery,
  definePreparedVariants,
  type Executor,
  type Placeholders,
} from '../../database/database';
import { buildPage, defineKeyset } from '../../database/pagination';
import { syncedEntities } from './tables';

/** An inclusive range of the entities' `date` field. */
export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

/** A page ends with the entity that reaches this size. One session can have almost as many bytes. */
export const MAX_PAGE_BYTES = 1_000_000;

const sortKeyPartSchema = createTextSchema(1, 100);
const keyset = defineKeyset(
  'desc',
  [syncedEntities.sortKey, syncedEntities.key],
  z.tuple([sortKeyPartSchema, sortKeyPartSchema]),
);

/** Matches the rows of one user's entities of `type`, without tombstones. */
export function matchEntities(userId: string | SQLWrapper, type: EntityType | Placeholder): SQL | undefined {
  // As a literal, `type` lets a generic plan use the statistics of that type.
  const typeValue = typeof type === 'string' ? sql`${type}`.inlineParams() : type;
  return and(eq(syncedEntities.userId, userId), eq(syncedEntities.type, typeValue), isNotNull(syncedEntities.entity));
}

export function matchDateRange({
  from,
  to,
}: Partial<Record<keyof DateRange, LocalDate | Placeholder>>): SQL | undefined {
  return and(from ? gte(syncedEntities.date, from) : undefined, to ? lte(syncedEntities.date, to) : undefined);
}

/** Selects `entity` until the rows before it in `orderBy` reach `MAX_PAGE_BYTES`. From there on, `fitsPage` is false. */
export function buildPageFields(orderBy: SQLWrapper[]) {
  const { byteCount, entity } = syncedEntities;
  const totalBytes = sql`sum(${byteCount}) over (order by ${sql.join(orderBy, sql`, `)} rows unbounded preceding)`;
  const fitsPage = sql<boolean>`${totalBytes} - ${byteCount} < ${MAX_PAGE_BYTES}`;
  return { fitsPage, entity: sql<Entity | null>`case when ${fitsPage} then ${entity} end` };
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
    .from(sql`unnest(${createOpaquePlaceholder('keys', 'text[]')}) as requested_key`)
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

function matchListedEntities(placeholders: Placeholders): SQL | undefined {
  return and(matchEntities(sql.placeholder('userId'), sql.placeholder('type')), matchDateRange(placeholders));
}

const selectEntities = definePreparedVariants('select_entities', (executor, placeholders) =>
  executor
    .select({ entity: syncedEntities.entity })
    .from(syncedEntities)
    .where(matchListedEntities(placeholders))
    .orderBy(...keyset.orderBy),
);

const selectEntityPage = definePreparedVariants('select_entity_page', (executor, placeholders) =>
  executor
    .select({ key: syncedEntities.key, sortKey: syncedEntities.sortKey, ...buildPageFields(keyset.orderBy) })
    .from(syncedEntities)
    .where(and(matchListedEntities(placeholders), keyset.buildPreparedCondition(placeholders)))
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
  return (await selectEntities(executor, { userId, type, from, to })).map((row) => row.entity as Entity<Type>);
}

/** Lists one page of entities, latest first by the type's `sortField`. */
export async function listEntityPage<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
  { from, to, cursor, limit }: PageQuery & DateRange,
): Promise<Page<Entity<Type>>> {
  const values = { userId, type, from, to, rowCount: limit + 1, ...keyset.buildValues(cursor) };
  const rows = await selectEntityPage(executor, values);
  const itemCount = Math.min(limit, rows.filter((row) => row.fitsPage).length);
  const { items, nextCursor } = buildPage(rows, itemCount, (row) => [row.sortKey, row.key]);
  return { items: items.map((row) => row.entity as Entity<Type>), nextCursor };
}
