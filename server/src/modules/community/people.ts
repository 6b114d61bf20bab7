import { createTextSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { FollowList, ListedPerson, PeopleSearch, Person } from '@ironweek/core/community/people';
import { and, desc, eq, inArray, like, max, ne, not, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import { requireAccess, type Viewer } from '../access/service';
import { isUserVisible } from '../access/visibility';
import { users } from '../accounts/tables';
import { isNotDeleted, normalizeName } from '../accounts/users';
import { buildListedPersonFields, personFields } from './person-fields';
import { requireVisiblePost } from './posts';
import { blocks, follows, posts, reactions } from './tables';

const SUGGESTION_POST_COUNT = 500;
const searchKeySchema = z.tuple([z.int().min(0).max(1), createTextSchema(0, 1000), uuidSchema]);
const blockKeyset = defineKeyset('desc', [blocks.createdAt, blocks.blockedId], timestampKeySchema);
const reactorKeyset = defineKeyset('asc', [users.id], z.tuple([uuidSchema]));

function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

/** One page of the authors of the newest posts, without those whom the viewer follows. */
async function suggestPeople(executor: Executor, viewerId: string, limit: number): Promise<Page<ListedPerson>> {
  const fields = buildListedPersonFields(viewerId);
  const recentPosts = executor
    .select({ authorId: posts.authorId, createdAt: posts.createdAt })
    .from(posts)
    .where(not(posts.hidden))
    .orderBy(desc(posts.createdAt))
    .limit(SUGGESTION_POST_COUNT)
    .as('recent_posts');
  const items = await executor
    .select(fields)
    .from(recentPosts)
    .innerJoin(users, eq(users.id, recentPosts.authorId))
    .where(
      and(
        ne(users.id, viewerId),
        eq(users.status, 'active'),
        not(fields.isFollowing),
        isUserVisible(viewerId, users.id),
      ),
    )
    .groupBy(users.id)
    .orderBy(desc(max(recentPosts.createdAt)))
    .limit(limit);
  return { items, nextCursor: null };
}

/** Finds the names that contain every word of `query`; word starts rank first. An empty `query` gives suggestions. */
export async function searchPeople(
  executor: Executor,
  viewerId: string,
  { query, cursor, limit }: PeopleSearch,
): Promise<Page<ListedPerson>> {
  const pattern = escapeLikePattern(normalizeName(query));
  if (!pattern) return suggestPeople(executor, viewerId, limit);
  const rank = sql<number>`(' ' || ${users.searchName} not like ${`% ${pattern}%`})::int`;
  const keyset = defineKeyset('asc', [rank, users.displayName, users.id], searchKeySchema);
  const rows = await executor
    .select({ ...buildListedPersonFields(viewerId), rank })
    .from(users)
    .where(
      and(
        ...pattern.split(' ').map((word) => like(users.searchName, `%${word}%`)),
        ne(users.id, viewerId),
        isUserVisible(viewerId, users.id),
        keyset.buildCondition(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.rank, row.displayName, row.id]);
}

/** Lists the followers of `userId` or the users whom it follows, newest follow first. */
export async function listFollows(
  executor: Executor,
  viewer: Viewer,
  userId: string,
  list: FollowList,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedPerson>> {
  await requireAccess(executor, viewer, { kind: 'profile', ownerId: userId }, 'not_found');
  const { followerId, followeeId } = follows;
  const [ownerColumn, listedColumn] = list === 'followers' ? [followeeId, followerId] : [followerId, followeeId];
  const keyset = defineKeyset('desc', [follows.createdAt, listedColumn], timestampKeySchema);
  const rows = await executor
    .select({ ...buildListedPersonFields(viewer.id), createdAt: follows.createdAt })
    .from(follows)
    .innerJoin(users, eq(users.id, listedColumn))
    .where(and(eq(ownerColumn, userId), isUserVisible(viewer.id, listedColumn), keyset.buildCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

export async function listReactors(
  executor: Executor,
  viewer: Viewer,
  postId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ListedPerson>> {
  await requireVisiblePost(executor, viewer, postId);
  const reactorIds = executor.select({ id: reactions.userId }).from(reactions).where(eq(reactions.postId, postId));
  const rows = await executor
    .select(buildListedPersonFields(viewer.id))
    .from(users)
    .where(and(inArray(users.id, reactorIds), isUserVisible(viewer.id, users.id), reactorKeyset.buildCondition(cursor)))
    .orderBy(...reactorKeyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.id]);
}

export async function listBlockedUsers(
  executor: Executor,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const rows = await executor
    // The block also denies the avatar, so its URL would not load.
    .select({ ...personFields, avatarUrl: sql<null>`null`, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), isNotDeleted, blockKeyset.buildCondition(cursor)))
    .orderBy(...blockKeyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
