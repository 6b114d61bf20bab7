import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { Post } from '@ironweek/core/community/posts';
import { WORKOUT_PREVIEW_LENGTH } from '@ironweek/core/community/shared-training';
import { sql, type SQL } from 'drizzle-orm';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { buildPage, decodeCursor, timestampKeySchema } from '../../database/pagination';
import { isPostUnhiddenOrOwn, isPostVisible, isUserVisible } from '../access/visibility';
import { selectPosts } from './post-query';
import { follows, posts } from './tables';

export const TIMELINE_SCAN_MIN_AUTHORS = 100;
export const TIMELINE_SCAN_LENGTH = 2000;
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const viewerId = sql.placeholder('viewerId');
const rowCount = createOpaquePlaceholder('rowCount', 'int');
const isAfterCursor = sql`(created_at, id) <
  (${createOpaquePlaceholder('createdAt', 'timestamptz')}, ${createOpaquePlaceholder('id', 'uuid')})`;
const newestFirst = sql`order by created_at desc, id desc`;
const followeeIds = sql`select followee_id as author_id from ${follows}
  where follower_id = ${createOpaquePlaceholder('viewerId', 'uuid')}`;

/** Selects the newest `rowCount` of the posts that result from reading `postsPerAuthor` of each row of `authors`. */
function mergeAuthorPosts(authors: SQL, postsPerAuthor: SQL): SQL {
  return sql`
    select post.* from ${authors} as author cross join lateral (
      select id, created_at, author_id from ${posts}
      where author_id = author.author_id and ${isAfterCursor} and ${isPostUnhiddenOrOwn(viewerId)}
      ${newestFirst} limit ${postsPerAuthor}
    ) as post ${newestFirst} limit ${rowCount}`;
}

/**
 * The ids of one page, by one of two strategies that read only indexes:
 *
 * - `scanned` filters the newest posts of all users. It stops after a few rows for a viewer who follows many active
 *   users, and is used if it fills the page.
 * - `merged` reads one post per author. Only the `rowCount` authors with the newest posts can appear on the page, so
 *   it then merges the posts of those.
 */
const pageIds = sql`
  with scanned as materialized (
    select id from (
      select id, created_at, author_id, hidden from ${posts}
      where ${isAfterCursor} ${newestFirst} limit ${sql.raw(String(TIMELINE_SCAN_LENGTH))}
    ) as ${posts}
    where exists (${followeeIds} offset ${sql.raw(String(TIMELINE_SCAN_MIN_AUTHORS - 1))})
      and (author_id = ${viewerId} or author_id in (${followeeIds})) and ${isPostVisible(viewerId)}
    ${newestFirst} limit ${rowCount}
  ), authors as (
    ${followeeIds} and ${isUserVisible(viewerId, follows.followeeId)} union all select ${viewerId}::uuid
  ), leading_authors as (${mergeAuthorPosts(sql`authors`, sql`1`)}),
  merged as (${mergeAuthorPosts(sql`leading_authors`, rowCount)})
  select case when (select count(*) from scanned) = ${rowCount}
    then array(select id from scanned) else array(select id from merged) end`;

const getFeedQuery = definePreparedQuery((executor) =>
  selectPosts(executor, viewerId, sql`${posts.id} = any((${pageIds})::uuid[])`, WORKOUT_PREVIEW_LENGTH).prepare(
    'select_feed_page',
  ),
);

/** Lists the posts of `userId` and of the users whom it follows, newest first. */
export async function listFeed(executor: Executor, userId: string, { cursor, limit }: PageQuery): Promise<Page<Post>> {
  const [createdAt, id] = cursor ? decodeCursor(cursor, timestampKeySchema) : FIRST_PAGE_KEY;
  const rows = await getFeedQuery(executor).execute({ viewerId: userId, createdAt, id, rowCount: limit + 1 });
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
