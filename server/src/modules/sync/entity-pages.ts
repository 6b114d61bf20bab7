import { MAX_PAGE_SIZE } from '@ironweek/core/common/pagination';
import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import type { Executor } from '../../database/database';
import { listEntityPage } from './queries';

/** Yields all of the user's entities of `type`, latest first. No connection is held while the client reads a page. */
export async function* readEntityPages<Type extends EntityType>(
  executor: Executor,
  userId: string,
  type: Type,
): AsyncGenerator<Entity<Type>[]> {
  let cursor: string | undefined;
  do {
    const page = await listEntityPage(executor, userId, type, { cursor, limit: MAX_PAGE_SIZE });
    if (page.items.length > 0) yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
