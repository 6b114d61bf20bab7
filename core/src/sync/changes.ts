import { z } from 'zod';
import { userSchema } from '../accounts/user';
import { type Entity, type EntityType, getEntityKey } from './registry';

/** One version of an entity. A null `entity` is a tombstone. */
export interface EntityVersion<Type extends EntityType = EntityType> {
  updatedAt: string;
  entity: Entity<Type> | null;
}

export interface EntityChange<Type extends EntityType = EntityType> extends EntityVersion<Type> {
  type: Type;
  key: string;
}

/** The response of `GET /sync/changes`. `type` is open, so that a phone can skip the types of a later release. */
export const changePageSchema = z.object({
  items: z.array(
    z.object({
      type: z.string(),
      key: z.string(),
      revision: z.int(),
      updatedAt: z.string(),
      deleted: z.boolean(),
      entity: z.record(z.string(), z.unknown()).nullable(),
    }),
  ),
  /** Null on the last page. */
  nextCursor: z.string().nullable(),
  /** The cursor from which to continue later; present on the last page too. */
  syncCursor: z.string(),
  syncEpoch: z.string(),
  /** The number of changes after this page. */
  remainingCount: z.int(),
  user: userSchema,
  /** Sent here, so that the inbox badge needs no request of its own. */
  unreadNotificationCount: z.int().optional(),
});
export type ChangePage = z.infer<typeof changePageSchema>;

export function createChange<Type extends EntityType>(type: Type, entity: Entity<Type>): EntityChange<Type> {
  return { type, key: getEntityKey(type, entity), updatedAt: entity.updatedAt, entity };
}

/** Returns an `updatedAt` that supersedes `storedUpdatedAt` even when the clock behind `nowMs` is slow. */
export function computeUpdatedAt(nowMs: number, storedUpdatedAt: string | undefined): string {
  return new Date(storedUpdatedAt ? Math.max(nowMs, Date.parse(storedUpdatedAt) + 1) : nowMs).toISOString();
}
