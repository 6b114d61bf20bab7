import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { Post } from '@ironweek/core/community/posts';
import { sql, type SQL } from 'drizzle-orm';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { buildPage, decodeCursor, timestampKeySchema } from '../../database/pagination';
import { isPostUnhiddenOrOwn, isPostVisible, isUserVisible } from '../access/visibility';
import { presentPosts, selectPosts } from './post-query';
import { follows, posts } from './tables';

export const TIMELINE_SCAN_MIN_AUTHORS = 100;
export const TIMELINE_SCAN_LENGTH = 2000;
const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'];

const viewerId = sql.placeholder('viewerId');
// `offset 0` evaluates each value once and hides it from the planner, which then keeps one generic plan.
const parameters = sql`(
  select ${sql.placeholder('rowCount')}::int as row_count,
    ${sql.placeholder('createdAt')}::timestamptz as cursor_created_at, ${sql.placeholder('id')}::uuid as cursor_id,
    array(select followee_id from ${follows} where follower_id = ${createOpaquePlaceholder('viewerId', 'uuid')}
      order by followee_id) as followee_ids
  offset 0) as parameters`;
const rowCount = sql`row_count`;
const isAfterCursor = sql`(created_at, id) < (cursor_created_at, cursor_id)`;
const newestFirst = sql`order by created_at desc, id desc`;
// `width_bucket` is a binary search. For 1,000 follows, it takes half the time of the hash table that `in` builds.
const isAuthorFollowed = sql`followee_ids[width_bucket(author_id, followee_ids)] = author_id`;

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
    where cardinality(followee_ids) >= ${sql.raw(String(TIMELINE_SCAN_MIN_AUTHORS))}
      and (author_id = ${viewerId} or ${isAuthorFollowed}) and ${isPostVisible(viewerId)}
    ${newestFirst} limit ${rowCount}
  ), authors as (
    select author_id from unnest(followee_ids) as author_id where ${isUserVisible(viewerId, sql`author_id`)}
    union all select ${viewerId}::uuid
  ), leading_authors as (${mergeAuthorPosts(sql`authors`, sql`1`)}),
  merged as (${mergeAuthorPosts(sql`leading_authors`, rowCount)})
  select case when (select count(*) from scanned) = ${rowCount}
    then array(select id from scanned) else array(select id from merged) end`;

const getFeedQuery = definePreparedQuery((executor) =>
  selectPosts(executor, viewerId, sql`${posts.id} = any((select (${pageIds}) from ${parameters})::uuid[])`).prepare(
    'select_feed_page',
  ),
);

/** Lists the posts of `userId` and of the users whom it follows, newest first. */
export async function listFeed(executor: Executor, userId: string, { cursor, limit }: PageQuery): Promise<Page<Post>> {
  const [createdAt, id] = cursor ? decodeCursor(cursor, timestampKeySchema) : FIRST_PAGE_KEY;
  const rows = await getFeedQuery(executor).execute({ viewerId: userId, createdAt, id, rowCount: limit + 1 });
  return buildPage(await presentPosts(executor, userId, rows), limit, (post) => [post.createdAt, post.id]);
}
