import type { EntityChange } from '@ironweek/core/sync/changes';
import type { Entity, EntityInput, EntityType } from '@ironweek/core/sync/registry';
import type { Executor } from '../../database/database';
import type { UserRow } from '../accounts/users';

export type EntityOwner = Pick<UserRow, 'id' | 'timeZone' | 'createdAt'>;

/** A `client` write applies only if it is newer than the stored version; a `server` write always supersedes it. */
export type WriteOrigin = 'client' | 'server';

export interface WriteContext {
  /** Holds the lock on the row of `user`. */
  transaction: Executor;
  user: EntityOwner;
  origin: WriteOrigin;
  /** Saves further entities of `user` in the same transaction. */
  saveEntities<Type extends EntityType>(type: Type, inputs: readonly EntityInput<Type>[]): Promise<Entity<Type>[]>;
}

export interface AppliedChange<Type extends EntityType> extends EntityChange<Type> {
  /** Null when the entity is new or was deleted. */
  previousEntity: Entity<Type> | null;
}

/** The server's rules for one entity type. Neither hook sees an outdated write. */
export interface EntityHooks<Type extends EntityType> {
  /** Returns the entity to store instead of `entity`. It must keep the key and `updatedAt`, and satisfy the schema. */
  prepareEntity?(
    context: WriteContext,
    entity: Entity<Type>,
    previousEntity: Entity<Type> | null,
  ): Entity<Type> | Promise<Entity<Type>>;
  /** Updates derived data, once for all saves and deletions of a write. */
  handleChanges?(context: WriteContext, changes: AppliedChange<Type>[]): Promise<void>;
}
