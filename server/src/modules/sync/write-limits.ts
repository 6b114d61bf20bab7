import { PLAUSIBLE_TIME_END_MS } from '@ironweek/core/dates/plausible-time';
import type { EntityType } from '@ironweek/core/sync/registry';
import { eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { definePreparedQuery, getSingleRow, type Executor } from '../../database/database';
import { users } from '../accounts/tables';
import { matchEntities } from './queries';
import { syncedEntities } from './tables';

const UPDATED_AT_LIMIT = new Date(PLAUSIBLE_TIME_END_MS).toISOString();

export const MAX_STORED_BYTES = 500_000_000;
/** Counted for each row besides its JSON, so that the quota also bounds tombstones. */
export const ROW_OVERHEAD_BYTES = 200;

/** Per user. Every other type has one entity, or one per date. */
export const MAX_ENTITY_COUNTS: Partial<Record<EntityType, number>> = {
  achievement: 200,
  customExercise: 5000,
  customFood: 5000,
  favoriteExercise: 5000,
  injury: 1000,
  meal: 200_000,
  planVersion: 10_000,
  routine: 1000,
  session: 200_000,
  timeOff: 1000,
  water: 200_000,
};

export function checkUpdatedAt(updatedAt: string): void {
  if (updatedAt < UPDATED_AT_LIMIT) return;
  throw new ApiError('invalid_request', `updatedAt must precede ${UPDATED_AT_LIMIT}, received ${updatedAt}`);
}

const getAddStoredBytesQuery = definePreparedQuery((executor) =>
  executor
    .update(users)
    .set({ storedByteCount: sql`${users.storedByteCount} + ${sql.placeholder('byteCount')}` })
    .where(eq(users.id, sql.placeholder('userId')))
    .returning({ storedByteCount: users.storedByteCount })
    .prepare('add_stored_bytes'),
);

/** Returns the user's new total. `byteCount` can be negative. */
export async function addStoredBytes(transaction: Executor, userId: string, byteCount: number): Promise<number> {
  return getSingleRow(await getAddStoredBytesQuery(transaction).execute({ userId, byteCount })).storedByteCount;
}

export function checkStoredBytes(storedByteCount: number): void {
  if (storedByteCount <= MAX_STORED_BYTES) return;
  throw new ApiError('storage_limit_reached', `a user's entities can have at most ${MAX_STORED_BYTES} bytes`);
}

/** Call it after an insertion, which the error then rolls back. */
export async function checkEntityCount(
  transaction: Executor,
  user: { id: string; revision: number },
  type: EntityType,
): Promise<void> {
  const maxCount = MAX_ENTITY_COUNTS[type] ?? Infinity;
  // Each entity took at least one revision, so most writes need no count.
  if (user.revision <= maxCount) return;
  if ((await transaction.$count(syncedEntities, matchEntities(user.id, type))) <= maxCount) return;
  throw new ApiError('entity_limit_reached', `a user can have at most ${maxCount} entities of the type ${type}`);
}
