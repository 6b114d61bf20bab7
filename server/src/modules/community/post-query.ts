import { reactionKindSchema, type Post, type ReactionKind } from '@ironweek/core/community/posts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/database';
import { selectJsonArray } from '../../database/json';
import { defineKeyset, timestampKeySchema } from '../../database/pagination';
import { isPostVisible, isUserVisible, selectInvisibleUserIds, type UserIdExpression } from '../access/visibility';
import { users } from '../accounts/tables';
import { completeAttachmentFields } from './shared-training';
import { postEngagement, posts, privacySettings, reactions, workoutPreviews } from './tables';
import { removeInvisibleEngagement } from './visible-engagement';

export const postKeyset = defineKeyset('desc', [posts.createdAt, posts.id], timestampKeySchema);

const ATTACHMENT_FIELDS = {
  preview: { workout: workoutPreviews.workout, records: workoutPreviews.records },
  complete: completeAttachmentFields,
};
const commenters = alias(users, 'commenters');

/** Selects the visible posts that match `condition`, newest first. Only `presentPosts` may read the rows. */
export function selectPosts(
  executor: Executor,
  viewerId: UserIdExpression,
  condition: SQL | undefined,
  attachment: keyof typeof ATTACHMENT_FIELDS = 'preview',
) {
  const { id, authorId, text, photoUrl, sessionId, createdAt, hidden } = posts;
  const { strong, fire, heart, commentCount, latestCommenterId, latestCommentText } = postEngagement;
  // Plain columns cost PostgreSQL and Drizzle less than JSON objects or nested selections.
  return (
    executor
      .select({
        ...{ id, authorId, text, photoUrl, sessionId, createdAt, hidden },
        ...{ strong, fire, heart, commentCount, latestCommentText },
        ...ATTACHMENT_FIELDS[attachment],
        authorName: users.displayName,
        authorAvatarUrl: users.avatarUrl,
        commenterId: commenters.id,
        commenterName: commenters.displayName,
        commenterAvatarUrl: commenters.avatarUrl,
        showWorkouts: privacySettings.showWorkouts,
        showPRs: privacySettings.showPRs,
        ownReactionKinds: selectJsonArray(
          sql<ReactionKind>`${reactions.kind}`,
          sql`from ${reactions} where ${reactions.userId} = ${viewerId} and ${reactions.postId} = ${id}`,
        ),
        invisibleUserCount: sql<number>`cardinality(array(${selectInvisibleUserIds(viewerId)}))`,
      })
      .from(posts)
      .innerJoin(users, eq(users.id, authorId))
      .leftJoin(workoutPreviews, eq(workoutPreviews.sessionId, sessionId))
      // A null key skips the index lookup.
      .leftJoin(
        privacySettings,
        eq(privacySettings.userId, sql`case when ${sessionId} is not null then ${authorId} end`),
      )
      .leftJoin(postEngagement, eq(postEngagement.postId, id))
      .leftJoin(commenters, and(eq(commenters.id, latestCommenterId), isUserVisible(viewerId, commenters.id)))
      .where(and(condition, isPostVisible(viewerId)))
      .orderBy(...postKeyset.orderBy)
  );
}

type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

function presentLatestComment(row: PostRow): Post['latestComment'] {
  const { commenterId: id, commenterName: displayName, commenterAvatarUrl: avatarUrl, latestCommentText: text } = row;
  return id && displayName && text ? { author: { id, displayName, avatarUrl }, text } : null;
}

function presentPost(row: PostRow, viewerId: string): Post {
  const { id, authorId, text, photoUrl, createdAt, hidden, showWorkouts } = row;
  return {
    id,
    authorId,
    author: { id: authorId, displayName: row.authorName, avatarUrl: row.authorAvatarUrl },
    text,
    photoUrl,
    sessionId: showWorkouts || authorId === viewerId ? row.sessionId : null,
    createdAt,
    hidden,
    workout: showWorkouts ? row.workout : null,
    records: showWorkouts && row.showPRs ? (row.records ?? []) : [],
    reactions: reactionKindSchema.options
      .map((kind) => ({ kind, count: row[kind] ?? 0, isOwn: row.ownReactionKinds.includes(kind) }))
      .filter(({ count }) => count > 0),
    commentCount: row.commentCount ?? 0,
    latestComment: presentLatestComment(row),
  };
}

/** Applies the authors' privacy settings and the viewer's blocks to the rows of `selectPosts`. */
export function presentPosts(executor: Executor, viewerId: string, rows: PostRow[]): Promise<Post[]> {
  return removeInvisibleEngagement(
    executor,
    { id: viewerId, invisibleUserCount: rows[0]?.invisibleUserCount ?? 0 },
    rows.map((row) => presentPost(row, viewerId)),
  );
}
