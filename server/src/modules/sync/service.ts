import { computeUpdatedAt, createChange, type EntityChange, type EntityVersion } from '@ironweek/core/sync/changes';
import {
  type Entity,
  type EntityInput,
  type EntityType,
  getEntityDefinition,
  parseEntity,
} from '@ironweek/core/sync/registry';
import { and, eq, sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit/math';
import { ApiError } from '../../common/api-error';
import { defineBulkInsert } from '../../database/bulk-insert';
import { definePreparedQuery, type Executor } from '../../database/database';
import { translateDatabaseError } from '../../database/database-errors';
import { users } from '../accounts/tables';
import { isNotDeleted } from '../accounts/users';
import { entityHooks } from './entity-hooks';
import { findVersions } from './queries';
import { syncedEntities } from './tables';
import type { AppliedChange, EntityOwner, WriteContext, WriteOrigin } from './write-context';
import { addStoredBytes, checkEntityCount, checkStoredBytes, checkUpdatedAt, ROW_OVERHEAD_BYTES } from './write-limits';

interface WriteOptions {
  /** For a write that follows from another, such as an achievement, and must not make that one fail. */
  ignoresQuotas?: boolean;
}

// The update locks the user's row, so one user's writes commit in revision order.
const getReserveRevisionsQuery = definePreparedQuery((executor) =>
  executor
    .update(users)
    .set({ revision: sql`${users.revision} + ${sql.placeholder('count')}` })
    .where(and(eq(users.id, sql.placeholder('userId')), isNotDeleted))
    .returning({ id: users.id, timeZone: users.timeZone, createdAt: users.createdAt, revision: users.revision })
    .prepare('reserve_revisions'),
);

const upsertRows = defineBulkInsert(syncedEntities, (executor, selectRows) =>
  executor
    .insert(syncedEntities)
    .select(selectRows)
    .onConflictDoUpdate({
      target: [syncedEntities.userId, syncedEntities.type, syncedEntities.key],
      set: {
        revision: sql`excluded.revision`,
        updatedAt: sql`excluded.updated_at`,
        entity: sql`excluded.entity`,
        byteCount: sql`excluded.byte_count`,
        sortKey: sql`excluded.sort_key`,
        date: sql`excluded.date`,
      },
    })
    .prepare('upsert_entities'),
);

function countEntityBytes(entity: Entity | null): number {
  return Buffer.byteLength(JSON.stringify(entity));
}

function buildRow(userId: string, change: EntityChange, revision: number): typeof syncedEntities.$inferSelect {
  const { type, key, updatedAt, entity } = change;
  const { keyField, sortField = 'updatedAt' } = getEntityDefinition(type);
  const fields: Record<string, unknown> = entity ?? {};
  const clientId = keyField === 'id' ? key : null;
  const date = entity && 'date' in entity ? entity.date : null;
  return {
    userId,
    type,
    key,
    clientId,
    revision,
    updatedAt,
    entity,
    byteCount: countEntityBytes(entity),
    sortKey: String(fields[sortField] ?? updatedAt),
    date,
  };
}

export function createWriteContext(transaction: Executor, user: EntityOwner, origin: WriteOrigin): WriteContext {
  return {
    transaction,
    user,
    origin,
    saveEntities: (type, inputs) => saveEntities(transaction, user.id, type, inputs, { ignoresQuotas: true }),
  };
}

/** The one synced write. Returns the version that each key of `changes` has afterwards. */
async function applyChanges<Type extends EntityType>(
  transaction: Executor,
  { userId, type, origin, ignoresQuotas }: WriteOptions & { userId: string; type: Type; origin: WriteOrigin },
  changes: readonly EntityChange<Type>[],
): Promise<Map<string, EntityVersion<Type>>> {
  const changesByKey = new Map(changes.map((change) => [change.key, change]));
  if (changesByKey.size === 0) return new Map();
  const [user] = await getReserveRevisionsQuery(transaction).execute({ userId, count: changesByKey.size });
  if (!user) throw new ApiError('not_found', `user ${userId} does not exist`);

  const hooks = entityHooks[type];
  const context = createWriteContext(transaction, user, origin);
  const versions = await findVersions(transaction, userId, type, [...changesByKey.keys()]);
  let replacedByteCount = 0;
  const appliedChanges: AppliedChange<Type>[] = [];
  for (const [key, change] of changesByKey) {
    const stored = versions.get(key);
    const previousEntity = stored?.entity ?? null;
    const updatedAt =
      origin === 'server' ? computeUpdatedAt(Date.parse(change.updatedAt), stored?.updatedAt) : change.updatedAt;
    if (stored && stored.updatedAt >= updatedAt) continue;
    if (origin === 'server' && !change.entity && !previousEntity) continue;

    let entity = change.entity && { ...change.entity, updatedAt };
    if (entity && hooks?.prepareEntity) entity = await hooks.prepareEntity(context, entity, previousEntity);
    appliedChanges.push({ type, key, updatedAt, entity, previousEntity });
    versions.set(key, { updatedAt, entity });
    if (stored) replacedByteCount += ROW_OVERHEAD_BYTES + countEntityBytes(previousEntity);
  }
  if (appliedChanges.length === 0) return versions;

  const firstRevision = user.revision - changesByKey.size + 1;
  const rows = appliedChanges.map((change, index) => buildRow(userId, change, firstRevision + index));
  await upsertRows(transaction, rows).catch((error: Error) => {
    if (translateDatabaseError(error)?.code !== 'conflict') throw error;
    throw new ApiError('conflict', `the id of the ${type} belongs to another user`);
  });
  const hasInsertion = appliedChanges.some((change) => change.entity && !change.previousEntity);
  if (hasInsertion && !ignoresQuotas) await checkEntityCount(transaction, user, type);
  const addedByteCount = sumBy(rows, (row) => ROW_OVERHEAD_BYTES + row.byteCount) - replacedByteCount;
  const storedByteCount = await addStoredBytes(transaction, userId, addedByteCount);
  if (addedByteCount > 0 && !ignoresQuotas) checkStoredBytes(storedByteCount);
  await hooks?.handleChanges?.(context, appliedChanges);
  return versions;
}

/** Applies a request's `change` unless the stored version is at least as new, and returns the version that remains. */
export async function applyClientChange<Type extends EntityType>(
  transaction: Executor,
  userId: string,
  change: EntityChange<Type>,
): Promise<EntityVersion<Type>> {
  checkUpdatedAt(change.updatedAt);
  const versions = await applyChanges(transaction, { userId, type: change.type, origin: 'client' }, [change]);
  return versions.get(change.key) ?? change;
}

/** Saves any number of entities on the user's behalf, superseding stored versions. Throws a `ZodError` for an invalid one. */
export async function saveEntities<Type extends EntityType>(
  transaction: Executor,
  userId: string,
  type: Type,
  inputs: readonly EntityInput<Type>[],
  options?: WriteOptions,
): Promise<Entity<Type>[]> {
  const updatedAt = new Date().toISOString();
  const changes = inputs.map((input) => createChange(type, parseEntity(type, { ...input, updatedAt })));
  const versions = await applyChanges(transaction, { ...options, userId, type, origin: 'server' }, changes);
  return [...versions.values()].flatMap(({ entity }) => (entity ? [entity] : []));
}

/** Deletes any number of entities on the user's behalf. Keys without an entity are ignored. */
export async function deleteEntities(
  transaction: Executor,
  userId: string,
  type: EntityType,
  keys: readonly string[],
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const tombstones = keys.map((key) => ({ type, key, updatedAt, entity: null }));
  await applyChanges(transaction, { userId, type, origin: 'server' }, tombstones);
}
