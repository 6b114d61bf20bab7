import type { Post } from '@ironweek/core/community/posts';
import { publishComment, publishPost } from '@ironweek/test/server/community';
import { findTablesContaining } from '@ironweek/test/server/inspect-database';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { purgeDeletedAccounts } from '../accounts/deletion';
import { comments } from './tables';
import { LOOKUP_COST_IN_ROWS } from './visible-engagement';

const server = await createTestServer();
const author = await createTestUser(server);

async function readEngagement(viewer: TestUser, postId: string) {
  const { reactions, commentCount, latestComment } = (await viewer.get<Post>(`/posts/${postId}`)).body;
  const reactionCounts = Object.fromEntries(reactions.map(({ kind, count }) => [kind, count]));
  return { ...reactionCounts, commentCount, latestText: latestComment?.text };
}

it.each([1, 3 * LOOKUP_COST_IN_ROWS])(
  'omits a blocked or deleted user from a post with %i other comments',
  async (commentCount) => {
    const [viewer, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const { id: postId } = await publishPost(author);
    await server.database
      .insert(comments)
      .values(range(commentCount).map(() => ({ postId, authorId: author.id, text: 'Earlier' })));
    await author.put(`/posts/${postId}/reactions/fire`);
    for (const kind of ['fire', 'heart']) await otherUser.put(`/posts/${postId}/reactions/${kind}`);
    await publishComment(otherUser, postId, 'latest-marker');
    const expectedEngagement = { fire: 1, commentCount, latestText: 'Earlier' };

    await Promise.all([viewer.put(`/blocks/${otherUser.id}`), otherUser.put(`/blocks/${viewer.id}`)]);
    expect(await readEngagement(viewer, postId)).toEqual(expectedEngagement);
    expect(await readEngagement(author, postId)).toEqual({
      fire: 2,
      heart: 1,
      commentCount: commentCount + 1,
      latestText: 'latest-marker',
    });

    await otherUser.delete('/me', { confirmation: 'DELETE' });
    expect(await readEngagement(author, postId)).toEqual(expectedEngagement);

    await purgeDeletedAccounts(server.context);
    expect(await readEngagement(author, postId)).toEqual(expectedEngagement);
    expect(await findTablesContaining(server.database, 'latest-marker')).toEqual([]);
  },
);

it('counts concurrent comments, and follows hiding, restoring and the deletion of the post', async () => {
  const { id: postId } = await publishPost(author);
  await Promise.all(range(8).map(() => publishComment(author, postId, 'Earlier')));
  const { id } = await publishComment(author, postId, 'Latest');

  await server.database.update(comments).set({ hidden: true }).where(eq(comments.id, id));
  expect(await readEngagement(author, postId)).toEqual({ commentCount: 8, latestText: 'Earlier' });

  await server.database.update(comments).set({ hidden: false }).where(eq(comments.id, id));
  expect(await readEngagement(author, postId)).toEqual({ commentCount: 9, latestText: 'Latest' });

  await author.delete(`/posts/${postId}`);
  expect(await findTablesContaining(server.database, postId)).toEqual([]);
});
