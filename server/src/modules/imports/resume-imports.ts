import type { EntityInput } from '@ironweek/core/sync/registry';
import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { defineBulkInsert } from '../../database/bulk-insert';
import type { Database, Executor } from '../../database/database';
import { translateDatabaseError } from '../../database/database-errors';
import type { ServerContext } from '../../server-context';
import { lockUser } from '../accounts/users';
import { findVersions } from '../sync/queries';
import { saveEntities } from '../sync/service';
import { undoImport } from './past-imports';
import { importedEntities, imports, pendingImportBatches } from './tables';

type ImportedType = 'customExercise' | 'session';
type ImportReference = Pick<typeof imports.$inferSelect, 'id' | 'userId'>;

const upsertImportedEntities = defineBulkInsert(importedEntities, (executor, selectRows) =>
  executor
    .insert(importedEntities)
    .select(selectRows)
    .onConflictDoUpdate({
      target: importedEntities.entityId,
      set: { importId: sql`excluded.import_id`, batchIndex: sql`excluded.batch_index` },
    })
    .prepare('upsert_imported_entities'),
);

/** Returns false when no batch was pending. */
async function saveNextBatch(transaction: Executor, { id: importId, userId }: ImportReference): Promise<boolean> {
  await lockUser(transaction, userId);
  const isOfImport = eq(pendingImportBatches.importId, importId);
  const [batch] = await transaction
    .select()
    .from(pendingImportBatches)
    .where(isOfImport)
    .orderBy(pendingImportBatches.batchIndex)
    .limit(1);
  if (!batch) return false;
  const { batchIndex } = batch;

  // A concurrent import of the same file may have saved some entities since the batch was built.
  async function saveNewEntities<Input extends EntityInput<ImportedType>>(
    type: ImportedType,
    inputs: Input[],
  ): Promise<Input[]> {
    const versions = await findVersions(
      transaction,
      userId,
      type,
      inputs.map(({ id }) => id),
    );
    const newInputs = inputs.filter(({ id }) => !versions.get(id)?.entity);
    await saveEntities(transaction, userId, type, newInputs);
    await upsertImportedEntities(
      transaction,
      newInputs.map(({ id }) => ({ entityId: id, type, importId, batchIndex })),
    );
    return newInputs;
  }

  await saveNewEntities('customExercise', batch.exercises);
  const sessions = await saveNewEntities('session', batch.sessions);
  await transaction
    .delete(pendingImportBatches)
    .where(and(isOfImport, eq(pendingImportBatches.batchIndex, batchIndex)));
  await transaction
    .update(imports)
    .set({
      sessionCount: sql`${imports.sessionCount} + ${sessions.length}`,
      setCount: sql`${imports.setCount} + ${sumBy(sessions, ({ sets }) => sets.length)}`,
    })
    .where(eq(imports.id, importId));
  return true;
}

/**
 * Saves the pending batches of an import in one transaction each, so that the user's other writes proceed in between.
 * Concurrent calls share the batches. Any error but a transient database failure undoes the import, because a retry would
 * repeat it. An import that added no session is removed.
 */
export async function completeImport(database: Database, reference: ImportReference): Promise<void> {
  try {
    while (await database.transaction((transaction) => saveNextBatch(transaction, reference)));
  } catch (error) {
    const isTransient = error instanceof Error && translateDatabaseError(error)?.code === 'service_unavailable';
    if (!isTransient) await undoImport(database, reference.userId, reference.id);
    throw error;
  }
  await database.delete(imports).where(and(eq(imports.id, reference.id), eq(imports.sessionCount, 0)));
}

/** Leaves a recent import to its request, which reports a refusal. One import's failure does not delay the others. */
export async function resumeImports({ database, logger }: ServerContext): Promise<void> {
  const references = await database
    .selectDistinct({ id: imports.id, userId: imports.userId })
    .from(pendingImportBatches)
    .innerJoin(imports, eq(imports.id, pendingImportBatches.importId))
    .where(sql`${imports.createdAt} < now() - interval '1 minute'`);
  for (const reference of references) {
    await completeImport(database, reference).catch((error: unknown) =>
      logger.error({ err: error, importId: reference.id }, 'resuming an import failed'),
    );
  }
}
