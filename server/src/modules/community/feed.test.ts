import { listIds } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { desc } from 'drizzle-orm';
import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { users } from '../accounts/tables';
import { TIMELINE_SCAN_LENGTH, TIMELINE_SCAN_MIN_AUTHORS } from './feed';
import { follows, posts } from './tables';

const server = await createTestServer();
const { database } = server;

const authors = await database
  .insert(users)
  .values(
    range(TIMELINE_SCAN_MIN_AUTHORS + 20).map((index) => ({
      email: `${index}@example.com`,
      passwordHash: '',
      displayName: 'Sam',
      searchName: 'sam',
      status: index === 1 ? ('deleting' as const) : ('active' as const),
    })),
  )
  .returning();

function buildPosts(authorId: string, minutes: number[]) {
  return minutes.map((minute, index) => ({
    authorId,
    text: 'Post',
    hidden: index === 1,
    createdAt: new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
  }));
}

// Timestamps tie, the first author fills several pages, and an unfollowed user's posts exhaust the timeline scan midway.
const stranger = await createTestUser(server);
await database
  .insert(posts)
  .values([
    ...authors.flatMap(({ id }, index) =>
      buildPosts(id, index === 0 ? range(30, 70) : [index % 50, 7, (index * 7) % 50]),
    ),
    ...buildPosts(stranger.id, Array<number>(TIMELINE_SCAN_LENGTH).fill(25)),
  ]);

it.each([0, 5, TIMELINE_SCAN_MIN_AUTHORS + 10])('pages through the posts of %i followed users', async (followCount) => {
  const user = await createTestUser(server);
  const followees = authors.slice(0, followCount);
  await database.insert(posts).values(buildPosts(user.id, [10, 40]));
  for (const { id } of followees) await database.insert(follows).values({ followerId: user.id, followeeId: id });

  const activeIds = followees.filter(({ status }) => status === 'active').map(({ id }) => id);
  const allPosts = await database.select().from(posts).orderBy(desc(posts.createdAt), desc(posts.id));
  const expectedPosts = allPosts.filter(
    ({ authorId, hidden }) => authorId === user.id || (!hidden && activeIds.includes(authorId)),
  );
  expect(await listIds(user, '/feed', 13)).toEqual(expectedPosts.map(({ id }) => id));
});

it('refuses an invalid cursor', async () => {
  expectError(await stranger.get('/feed?cursor=abc'), 'invalid_cursor');
});
