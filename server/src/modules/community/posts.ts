import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { Post, PostRequest, ReactionKind } from '@ironweek/core/community/posts';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Database, Executor } from '../../database/database';
import { buildPage } from '../../database/pagination';
import type { ServerContext } from '../../server-context';
import { createDenial, requireAccess, type Viewer } from '../access/service';
import { lockUser } from '../accounts/users';
import { attachMedia, detachMedia } from '../media/service';
import { sendNotification } from '../notifications/service';
import { findEntity } from '../sync/queries';
import { buildPostLockCondition } from './post-locks';
import { postKeyset, presentPosts, selectPosts } from './post-query';
import { posts, reactions } from './tables';
import { refreshWorkoutPreviews } from './workout-previews';

/** Returns the id of the post's author. Throws `not_found` unless `viewer` may see the post. */
export async function requireVisiblePost(executor: Executor, viewer: Viewer, postId: string): Promise<string> {
  const [post] = await executor.select({ authorId: posts.authorId }).from(posts).where(eq(posts.id, postId));
  if (!post) throw createDenial('post');
  await requireAccess(executor, viewer, { kind: 'post', ownerId: post.authorId, postId }, 'not_found');
  return post.authorId;
}

function matchOwnPost(authorId: string, postId: string) {
  return and(eq(posts.id, postId), eq(posts.authorId, authorId));
}

export async function getPost(executor: Executor, viewerId: string, postId: string): Promise<Post> {
  const rows = await selectPosts(executor, viewerId, eq(posts.id, postId), 'complete');
  const [post] = await presentPosts(executor, viewerId, rows);
  if (!post) throw createDenial('post');
  return post;
}

export async function listUserPosts(
  executor: Executor,
  viewer: Viewer,
  authorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Post>> {
  await requireAccess(executor, viewer, { kind: 'profile', ownerId: authorId }, 'not_found');
  const condition = and(eq(posts.authorId, authorId), postKeyset.buildCondition(cursor));
  const rows = await selectPosts(executor, viewer.id, condition).limit(limit + 1);
  return buildPage(await presentPosts(executor, viewer.id, rows), limit, (post) => [post.createdAt, post.id]);
}

async function attachSession(transaction: Executor, authorId: string, sessionId: string): Promise<void> {
  await lockUser(transaction, authorId);
  if ((await findEntity(transaction, authorId, 'session', sessionId))?.state !== 'completed') {
    throw new ApiError('invalid_session_id', 'sessionId must be a completed session of the caller');
  }
  await refreshWorkoutPreviews(transaction, authorId, [sessionId]);
}

export function createPost(database: Database, authorId: string, request: PostRequest): Promise<Post> {
  const { id = randomUUID(), photoUrl, sessionId } = request;
  return database.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(posts)
      .values({ ...request, id, authorId })
      .onConflictDoNothing();
    if (rowCount === 1) {
      if (sessionId) await attachSession(transaction, authorId, sessionId);
      if (photoUrl) await attachMedia(transaction, authorId, photoUrl, { purpose: 'post', postId: id });
    }
    const rows = await selectPosts(transaction, authorId, matchOwnPost(authorId, id));
    const [post] = await presentPosts(transaction, authorId, rows);
    if (!post) throw new ApiError('conflict', `id ${id} belongs to another user`);
    return post;
  });
}

export async function deletePost(database: Database, authorId: string, postId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const [post] = await transaction.delete(posts).where(matchOwnPost(authorId, postId)).returning();
    if (!post) throw createDenial('post');
    if (post.photoUrl) await detachMedia(transaction, authorId, post.photoUrl);
  });
}

export async function addReaction(context: ServerContext, viewer: Viewer, postId: string, kind: ReactionKind) {
  const authorId = await requireVisiblePost(context.database, viewer, postId);
  await context.database.insert(reactions).values({ postId, kind, userId: viewer.id }).onConflictDoNothing();
  await sendNotification(context, { type: 'reaction', recipientId: authorId, actorId: viewer.id, postId });
}

export async function removeReaction(executor: Executor, userId: string, postId: string, kind: ReactionKind) {
  const isOwnReaction = and(eq(reactions.postId, postId), eq(reactions.kind, kind), eq(reactions.userId, userId));
  await executor.delete(reactions).where(and(isOwnReaction, buildPostLockCondition(reactions)));
}
