import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { CommentRequest, PostComment } from '@ironweek/core/community/posts';
import { and, eq, exists, or, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import type { ServerContext } from '../../server-context';
import { createDenial, type Viewer } from '../access/service';
import { isCommentVisible } from '../access/visibility';
import { sendNotification } from '../notifications/service';
import { selectPerson } from './person-fields';
import { buildPostLockCondition } from './post-locks';
import { requireVisiblePost } from './posts';
import { comments, posts } from './tables';

const keyset = defineKeyset('asc', [comments.createdAt, comments.id], timestampKeySchema);

function selectComments(executor: Executor, ...conditions: (SQL | undefined)[]) {
  const { id, postId, authorId, text, createdAt } = comments;
  return executor
    .select({ id, postId, author: selectPerson(authorId), text, createdAt })
    .from(comments)
    .where(and(...conditions));
}

/** Returns the id of the comment's author. Throws `not_found` unless `viewer` may see the comment and its post. */
export async function requireVisibleComment(executor: Executor, viewer: Viewer, commentId: string): Promise<string> {
  const [comment] = await selectComments(executor, eq(comments.id, commentId), isCommentVisible(viewer.id));
  if (!comment) throw createDenial('comment');
  await requireVisiblePost(executor, viewer, comment.postId);
  return comment.author.id;
}

/** Lists a post's comments, oldest first. */
export async function listComments(
  executor: Executor,
  viewer: Viewer,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PostComment>> {
  await requireVisiblePost(executor, viewer, postId);
  const isListed = and(eq(comments.postId, postId), isCommentVisible(viewer.id));
  const rows = await selectComments(executor, isListed, keyset.buildCondition(cursor))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function createComment(
  context: ServerContext,
  author: Viewer,
  postId: string,
  { id = randomUUID(), text }: CommentRequest,
): Promise<PostComment> {
  const { database } = context;
  const recipientId = await requireVisiblePost(database, author, postId);
  await database.insert(comments).values({ id, postId, authorId: author.id, text }).onConflictDoNothing();
  const isOwn = and(eq(comments.authorId, author.id), eq(comments.postId, postId));
  const [comment] = await selectComments(database, eq(comments.id, id), isOwn);
  if (!comment) throw new ApiError('conflict', `id ${id} belongs to another user or post`);
  await sendNotification(context, { type: 'comment', recipientId, actorId: author.id, postId, commentId: id });
  return comment;
}

/** The author of a comment and the author of its post can delete it. */
export async function deleteComment(executor: Executor, userId: string, commentId: string): Promise<void> {
  const ownPost = executor
    .select()
    .from(posts)
    .where(and(eq(posts.id, comments.postId), eq(posts.authorId, userId)));
  const { rowCount } = await executor
    .delete(comments)
    .where(
      and(
        eq(comments.id, commentId),
        or(eq(comments.authorId, userId), exists(ownPost)),
        buildPostLockCondition(comments),
      ),
    );
  if (rowCount === 0) throw createDenial('comment');
}
