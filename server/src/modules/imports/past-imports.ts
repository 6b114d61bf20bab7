import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { PastImport } from '@ironweek/core/transfer/schemas';
import { and, desc, eq, getTableColumns, notExists, or, sql } from 'drizzle-orm';
import { difference } from 'es-toolkit/array';
import { ApiError } from '../../common/api-error';
import type { Database, Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import { lockUser } from '../accounts/users';
import { matchEntities } from '../sync/queries';
import { deleteEntities } from '../sync/service';
import { syncedEntities } from '../sync/tables';
import { importedEntities, imports, pendingImportBatches } from './tables';

const keyset = defineKeyset('desc', [imports.createdAt, imports.id], timestampKeySchema);

export async function listImports(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PastImport>> {
  const pendingBatches = executor
    .select()
    .from(pendingImportBatches)
    .where(eq(pendingImportBatches.importId, imports.id));
  const rows = await executor
    .select({ ...getTableColumns(imports), isComplete: notExists(pendingBatches).mapWith(Boolean) })
    .from(imports)
    .where(and(eq(imports.userId, userId), keyset.buildCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Returns the ids of each batch, latest batch first. */
async function listIdBatches(
  executor: Executor,
  importId: string,
  type: 'session' | 'customExercise',
): Promise<string[][]> {
  const rows = await executor
    .select({ ids: sql<string[]>`array_agg(${importedEntities.entityId}::text)` })
    .from(importedEntities)
    .where(and(eq(importedEntities.importId, importId), eq(importedEntities.type, type)))
    .groupBy(importedEntities.batchIndex)
    .orderBy(desc(importedEntities.batchIndex));
  return rows.map(({ ids }) => ids);
}

async function listReferencedExerciseIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ id: sql<string>`jsonb_path_query(${syncedEntities.entity}, '$.*[*].exerciseId') #>> '{}'` })
    .from(syncedEntities)
    .where(or(matchEntities(userId, 'session'), matchEntities(userId, 'routine')));
  return rows.map(({ id }) => id);
}

/**
 * Deletes the sessions of an import, and those of its custom exercises that no session or routine still uses. The
 * import's own row is deleted last, so an interrupted undo can be repeated.
 */
export async function undoImport(database: Database, userId: string, importId: string): Promise<void> {
  const isOwnImport = and(eq(imports.id, importId), eq(imports.userId, userId));
  if ((await database.$count(imports, isOwnImport)) === 0)
    throw new ApiError('not_found', `import ${importId} does not exist`);
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await transaction.delete(pendingImportBatches).where(eq(pendingImportBatches.importId, importId));
  });
  for (const sessionIds of await listIdBatches(database, importId, 'session')) {
    await database.transaction((transaction) => deleteEntities(transaction, userId, 'session', sessionIds));
  }
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const exerciseIds = (await listIdBatches(transaction, importId, 'customExercise')).flat();
    const unusedIds = difference(exerciseIds, await listReferencedExerciseIds(transaction, userId));
    await deleteEntities(transaction, userId, 'favoriteExercise', unusedIds);
    await deleteEntities(transaction, userId, 'customExercise', unusedIds);
    await transaction.delete(imports).where(isOwnImport);
  });
}
