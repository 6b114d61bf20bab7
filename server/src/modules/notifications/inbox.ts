import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { InboxNotification, ReadReceipt, UnreadCount } from '@ironweek/core/notifications/schemas';
import { and, count, eq, lte, not, sql, type SQL } from 'drizzle-orm';
import { definePreparedQuery, getSingleRow, type Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import { isUserVisible, type UserIdExpression } from '../access/visibility';
import { selectPerson } from '../community/person-fields';
import { comments } from '../community/tables';
import { notifications } from './tables';

const keyset = defineKeyset('desc', [notifications.createdAt, notifications.id], timestampKeySchema);

function matchInbox(userId: UserIdExpression): SQL | undefined {
  return and(
    eq(notifications.recipientId, userId),
    isUserVisible(userId, notifications.actorId),
    sql`not exists (select from ${comments} where ${comments.id} = ${notifications.commentId} and ${comments.hidden})`,
  );
}

export function selectNotifications(executor: Executor, userId: string, condition: SQL | undefined) {
  const { id, type, actorId, postId, routineId, isRead, createdAt } = notifications;
  const actor = selectPerson(actorId);
  return executor
    .select({ id, type, actorId, actor, postId, routineId, commentText: comments.text, isRead, createdAt })
    .from(notifications)
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .where(and(matchInbox(userId), condition))
    .orderBy(...keyset.orderBy);
}

export async function listNotifications(
  executor: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await selectNotifications(executor, userId, keyset.buildCondition(cursor)).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

const getUnreadCountQuery = definePreparedQuery((executor) =>
  executor
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(matchInbox(sql.placeholder('userId')), not(notifications.isRead)))
    .prepare('count_unread_notifications'),
);

export async function countUnreadNotifications(executor: Executor, userId: string): Promise<UnreadCount> {
  return getSingleRow(await getUnreadCountQuery(executor).execute({ userId }));
}

export async function markNotificationsRead(executor: Executor, userId: string, receipt: ReadReceipt): Promise<void> {
  const isSelected = 'id' in receipt ? eq(notifications.id, receipt.id) : lte(notifications.createdAt, receipt.until);
  await executor
    .update(notifications)
    .set({ isRead: true })
    .where(and(eq(notifications.recipientId, userId), not(notifications.isRead), isSelected));
}
