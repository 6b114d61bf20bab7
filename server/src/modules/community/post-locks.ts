import { eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { comments, posts, reactions } from './tables';

// The deletion of a post locks the post and then its comments and reactions, whose triggers lock the post in turn. To
// avoid a deadlock, every update or deletion of those rows locks their post first.

/** A condition that locks the post of each row of `table` before the statement locks that row. */
export function buildPostLockCondition(table: typeof comments | typeof reactions): SQL {
  return sql`exists (select from ${posts} where ${posts.id} = ${table.postId} for key share)`;
}

/** Deletes the posts, comments and reactions of `userId`. Concurrent calls lock their posts in the same order. */
export async function deleteUserContent(transaction: Executor, userId: string): Promise<void> {
  const isOwnPost = eq(posts.authorId, userId);
  const isOwnComment = eq(comments.authorId, userId);
  const isOwnReaction = eq(reactions.userId, userId);
  await transaction.execute(sql`
    select from ${posts} where ${posts.id} in (
      select ${posts.id} from ${posts} where ${isOwnPost}
      union select ${comments.postId} from ${comments} where ${isOwnComment}
      union select ${reactions.postId} from ${reactions} where ${isOwnReaction}
    ) order by ${posts.id} for update`);
  await transaction.delete(posts).where(isOwnPost);
  await transaction.delete(comments).where(isOwnComment);
  await transaction.delete(reactions).where(isOwnReaction);
}
