import type { ReactionKind } from '@ironweek/core/community/posts';
import type { SharedRecord, SharedWorkout } from '@ironweek/core/community/shared-training';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn, isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';
import { defineSessionIdColumn } from '../sessions/tables';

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
  // Each of the first two indexes covers one of the strategies in `feed.ts`.
  (table) => [
    index('posts_author_index').on(table.authorId, table.createdAt, table.id, table.hidden),
    index('posts_timeline_index').on(table.createdAt, table.id, table.authorId, table.hidden),
    index('posts_session_index')
      .on(table.sessionId, table.authorId)
      .where(sql`session_id is not null`),
  ],
);

/** A posted session as a list of posts shows it, before the privacy settings apply. Derived by `workout-previews.ts`. */
export const workoutPreviews = pgTable(
  'workout_previews',
  {
    sessionId: defineSessionIdColumn().primaryKey(),
    userId: defineUserIdColumn(),
    startedAt: isoTimestamp().notNull(),
    workout: json().$type<SharedWorkout>().notNull(),
    records: json().$type<SharedRecord[]>().notNull(),
  },
  (table) => [index('workout_previews_user_index').on(table.userId, table.startedAt)],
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
    index('reactions_user_index').on(table.userId, table.postId, table.kind),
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
    index('comments_author_index').on(table.authorId, table.postId, table.hidden),
  ],
);

function defineCountColumn() {
  return integer().notNull().default(0);
}

/**
 * A post's reactions by kind, and its unhidden comments; a post that never had either has no row. Only the triggers of
 * the migration `feed_tables` write it, so it also follows the cascade of an account purge.
 */
export const postEngagement = pgTable('post_engagement', {
  postId: definePostIdColumn().primaryKey(),
  strong: defineCountColumn(),
  fire: defineCountColumn(),
  heart: defineCountColumn(),
  commentCount: defineCountColumn(),
  /** Not a foreign key: the triggers replace it when its comment is deleted. */
  latestCommenterId: uuid(),
  latestCommentText: text(),
});
