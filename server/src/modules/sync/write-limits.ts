import { PLAUSIBLE_TIME_END_MS } from '@ironweek/core/dates/plausible-time';
import type { EntityType } from '@ironweek/core/sync/registry';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import { matchEntities } from './queries';
import { syncedEntities } from './tables';

const UPDATED_AT_LIMIT = new Date(PLAUSIBLE_TIME_END_MS).toISOString();

/** Per user, for the types that are read whole. Those with a date as their key are bounded by it. */
export const MAX_ENTITY_COUNTS: Partial<Record<EntityType, number>> = {
  achievement: 200,
  customExercise: 5000,
  customFood: 5000,
  favoriteExercise: 5000,
  injury: 1000,
  routine: 1000,
  timeOff: 1000,
};

export function checkUpdatedAt(updatedAt: string): void {
  if (updatedAt < UPDATED_AT_LIMIT) return;
  throw new ApiError('invalid_request', `updatedAt must precede ${UPDATED_AT_LIMIT}, received ${updatedAt}`);
}

/** Call it after an insertion, which the error then rolls back. */
export async function checkEntityCount(transaction: Executor, userId: string, type: EntityType): Promise<void> {
  const maxCount = MAX_ENTITY_COUNTS[type];
  if (!maxCount || (await transaction.$count(syncedEntities, matchEntities(userId, type))) <= maxCount) return;
  throw new ApiError('entity_limit_reached', `a user can have at most ${maxCount} entities of the type ${type}`);
}
