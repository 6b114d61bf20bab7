import type { PageQuery } from '@ironweek/core/common/pagination';
import type { ChangePage } from '@ironweek/core/sync/changes';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database';
import { decodeCursor, encodeCursor } from '../../database/pagination';
import { getUser } from '../accounts/users';
import { countUnreadNotifications } from '../notifications/inbox';
import { buildPageFields } from './queries';
import { syncedEntities } from './tables';

const cursorSchema = z.tuple([z.string(), z.int().min(0)]);

/** Lists the versions written after `cursor`. A cursor of another `syncEpoch` reads from the start. */
export async function listChanges(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<ChangePage> {
  const [cursorEpoch, cursorRevision] = cursor ? decodeCursor(cursor, cursorSchema) : ['', 0];
  const user = await getUser(executor, userId);
  const startRevision = cursorEpoch === user.syncEpoch ? cursorRevision : 0;

  const { type, key, revision, updatedAt } = syncedEntities;
  const matchLaterRows = (lastRevision: number) => and(eq(syncedEntities.userId, userId), gt(revision, lastRevision));
  const rows = await executor
    .select({ type, key, revision, updatedAt, ...buildPageFields([revision]) })
    .from(syncedEntities)
    .where(matchLaterRows(startRevision))
    .orderBy(revision)
    .limit(limit);

  const items = rows.flatMap(({ fitsPage, ...row }) => (fitsPage ? [{ ...row, deleted: row.entity === null }] : []));
  const isLastPage = rows.length < limit && items.length === rows.length;
  const endRevision = items.at(-1)?.revision ?? startRevision;
  const remainingCount = isLastPage ? 0 : await executor.$count(syncedEntities, matchLaterRows(endRevision));
  const syncCursor = encodeCursor([user.syncEpoch, endRevision]);
  return {
    items,
    nextCursor: remainingCount > 0 ? syncCursor : null,
    syncCursor,
    syncEpoch: user.syncEpoch,
    remainingCount,
    user,
    unreadNotificationCount: (await countUnreadNotifications(executor, userId)).unreadCount,
  };
}
