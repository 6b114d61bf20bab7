import type { ReactionKind } from '@ironweek/core/community/posts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** A user without a row shares nothing. */
export const privacySettings = pgTable('privacy_settings', {
  userId: defineUserIdColumn().primaryKey(),
  showPRs: boolean('show_prs').notNull().default(false),
  showStreak: boolean().notNull().default(false),
  showAchievements: boolean().notNull().default(false),
  showWorkouts: boolean().notNull().default(false),
});

export const follows = pgTable(
  'follows',
  { followerId: defineUserIdColumn(), followeeId: defineUserIdColumn(), createdAt: defineCreatedAtColumn() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_followee_index').on(table.followeeId, table.createdAt, table.followerId),
    check('follows_distinct_users', sql`follower_id <> followee_id`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: defineUserIdColumn(), blockedId: defineUserIdColumn(), createdAt: defineCreatedAtColumn() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
    check('blocks_distinct_users', sql`blocker_id <> blocked_id`),
  ],
);

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey().defaultRandom(),
    authorId: defineUserIdColumn(),
    text: text().notNull(),
    photoUrl: text(),
    /** Not a foreign key: a session's summary row is deleted and reinserted by every edit. */
    sessionId: uuid(),
    hidden: boolean().notNull().default(false),
    createdAt: defineCreatedAtColumn(),
  },
  // Each index covers one of the two strategies in `feed.ts`.
  (table) => [
    index('posts_author_index').on(table.authorId, table.createdAt, table.id, table.hidden),
    index('posts_timeline_index').on(table.createdAt, table.id, table.authorId, table.hidden),
  ],
);

function definePostIdColumn() {
  return uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });
}

export const reactions = pgTable(
  'reactions',
  { postId: definePostIdColumn(), kind: text().$type<ReactionKind>().notNull(), userId: defineUserIdColumn() },
  (table) => [
    primaryKey({ columns: [table.postId, table.kind, table.userId] }),
    index('reactions_user_id_index').on(table.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey().defaultRandom(),
    postId: definePostIdColumn(),
    authorId: defineUserIdColumn(),
    text: text().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    index('comments_post_index').on(table.postId, table.createdAt, table.id, table.authorId, table.hidden),
    index('comments_author_id_index').on(table.authorId),
  ],
);
