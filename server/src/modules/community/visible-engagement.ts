import type { Post } from '@ironweek/core/community/posts';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { buildJsonObject } from '../../database/json';
import { isCommentVisible, isUserVisible, selectInvisibleUserIds } from '../access/visibility';
import { selectPerson } from './person-fields';
import { comments, reactions } from './tables';

/** An index lookup costs about as much as reading this many adjacent entries. */
export const LOOKUP_COST_IN_ROWS = 20;

const viewerId = createOpaquePlaceholder('viewerId', 'uuid');
const postId = sql<string>`page_post_id`;

/** The rows that `postEngagement` counts for `postId`. `offset 0` fixes the join order. */
function selectCountedRows(userId?: SQL): SQL {
  return sql`(
    select ${reactions.userId}, ${reactions.kind} from ${reactions}
    where ${and(eq(reactions.postId, postId), userId && eq(reactions.userId, userId))}
    union all select ${comments.authorId}, 'comment' from ${comments}
    where ${and(eq(comments.postId, postId), userId && eq(comments.authorId, userId), not(comments.hidden))}
    offset 0) as counted_row`;
}

const invisibleRows = sql`
  select ${postId}, kind
  from unnest(${createOpaquePlaceholder('scannedIds', 'uuid[]')}) as ${postId}, lateral ${selectCountedRows()}
  where not (${isUserVisible(viewerId, sql`user_id`)})
  union all select ${postId}, kind
  from unnest(${createOpaquePlaceholder('probedIds', 'uuid[]')}) as ${postId},
    (select distinct * from (${selectInvisibleUserIds(viewerId)}) as ids) as invisible_user (id),
    lateral ${selectCountedRows(sql`invisible_user.id`)}`;

const latestVisibleComment = sql`
  select ${buildJsonObject({ author: selectPerson(comments.authorId), text: comments.text })} from ${comments}
  where ${comments.postId} = ${postId} and ${isCommentVisible(viewerId)}
  order by ${comments.createdAt} desc, ${comments.id} desc limit 1`;

const getCorrectionsQuery = definePreparedQuery((executor) =>
  executor
    .select({
      postId,
      kind: sql<string>`kind`,
      invisibleCount: sql<number>`invisible_count`,
      latestComment: sql<Post['latestComment']>`latest_comment`,
    })
    .from(
      sql`(
        select ${postId}, kind, count(*)::int as invisible_count,
          case when kind = 'comment' then (${latestVisibleComment}) end as latest_comment
        from (${invisibleRows}) as invisible_row group by ${postId}, kind
      ) as correction`,
    )
    .prepare('select_engagement_corrections'),
);

/**
 * Returns `posts` without the reactions and comments of the `invisibleUserCount` users whom the viewer may not see. For
 * each post it reads all of its rows or looks up each of those users, whichever is cheaper.
 */
export async function removeInvisibleEngagement(
  executor: Executor,
  viewer: { id: string; invisibleUserCount: number },
  posts: Post[],
): Promise<Post[]> {
  if (viewer.invisibleUserCount === 0) return posts;
  const maxScannedRowCount = LOOKUP_COST_IN_ROWS * viewer.invisibleUserCount;
  const [probedIds, scannedIds] = partition(
    posts,
    (post) => post.commentCount + sumBy(post.reactions, ({ count }) => count) > maxScannedRowCount,
  ).map((group) => group.map(({ id }) => id));
  const rows = await getCorrectionsQuery(executor).execute({ viewerId: viewer.id, probedIds, scannedIds });
  const correctionsByPostId = groupBy(rows, (row) => row.postId);

  return posts.map((post) => {
    const findCorrection = (kind: string) => correctionsByPostId[post.id]?.find((row) => row.kind === kind);
    // A correction can include a row that was added after `post` was read.
    const correctCount = (kind: string, count: number) =>
      Math.max(0, count - (findCorrection(kind)?.invisibleCount ?? 0));
    return {
      ...post,
      reactions: post.reactions
        .map((reaction) => ({ ...reaction, count: correctCount(reaction.kind, reaction.count) }))
        .filter(({ count }) => count > 0),
      commentCount: correctCount('comment', post.commentCount),
      latestComment: (findCorrection('comment') ?? post).latestComment,
    };
  });
}
