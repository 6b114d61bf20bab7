import type { NotificationType } from '@ironweek/core/notifications/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';
import { defineUserIdColumn, logins } from '../accounts/tables';
import { comments, posts } from '../community/tables';

/** A row holds only ids, so it cannot carry health data. */
export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    recipientId: defineUserIdColumn(),
    actorId: defineUserIdColumn(),
    type: text().$type<NotificationType>().notNull(),
    postId: uuid().references(() => posts.id, { onDelete: 'cascade' }),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    routineId: uuid(),
    isRead: boolean().notNull().default(false),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    index('notifications_inbox_index').on(table.recipientId, table.createdAt, table.id),
    index('notifications_unread_index')
      .on(table.recipientId)
      .where(sql`not is_read`),
    index('notifications_actor_id_index').on(table.actorId),
    index('notifications_post_id_index').on(table.postId),
    // Repeating a follow, a reaction or a comment request notifies once.
    uniqueIndex('notifications_follow_index')
      .on(table.recipientId, table.actorId)
      .where(sql`type = 'follow'`),
    uniqueIndex('notifications_reaction_index')
      .on(table.postId, table.actorId)
      .where(sql`type = 'reaction'`),
    uniqueIndex('notifications_comment_index').on(table.commentId),
  ],
);

export const disabledNotificationTypes = pgTable(
  'disabled_notification_types',
  { userId: defineUserIdColumn(), type: text().$type<NotificationType>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

/** A token is deleted with its login, so a signed-out device receives nothing. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    platform: text().notNull(),
    userId: defineUserIdColumn(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('device_tokens_user_id_index').on(table.userId),
    index('device_tokens_login_id_index').on(table.loginId),
  ],
);
