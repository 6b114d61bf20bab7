import { publishComment, publishPost } from '@ironweek/test/server/community';
import { findTablesContaining } from '@ironweek/test/server/inspect-database';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { purgeDeletedAccounts } from '../accounts/deletion';
import { updateUser } from '../accounts/users';
import { setContentHidden } from '../moderation/reports';
import { deleteComment } from './comments';
import { deletePost, removeReaction } from './posts';
import { postEngagement } from './tables';

const server = await createTestServer();
const { database } = server;

function countBlockedQueries(): Promise<number> {
  return database.$count(sql`pg_stat_activity`, sql`datname = current_database() and wait_event_type = 'Lock'`);
}

type Write = (ids: { userId: string; postId: string; commentId: string }) => Promise<void>;

it.each<[string, Write]>([
  ['its comment is deleted', ({ userId, commentId }) => deleteComment(database, userId, commentId)],
  [
    'its comment is hidden',
    ({ userId, commentId }) => setContentHidden(database, { targetType: 'comment', targetId: commentId }, userId, true),
  ],
  ['its reaction is removed', ({ userId, postId }) => removeReaction(database, userId, postId, 'fire')],
  [
    'its commenter is purged',
    async ({ userId }) => {
      await updateUser(database, userId, { status: 'deleting' });
      await purgeDeletedAccounts(server.context);
    },
  ],
])('deletes a post without a deadlock while %s', async (_description, runWrite) => {
  const [author, user] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const { id: postId } = await publishPost(author);
  const { id: commentId } = await publishComment(user, postId);
  await user.put(`/posts/${postId}/reactions/fire`);

  // The lock on `postEngagement` blocks the write between its own row and its trigger.
  const pendingWrites = await database.transaction(async (transaction) => {
    await transaction.select().from(postEngagement).for('update');
    const write = runWrite({ userId: user.id, postId, commentId });
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);
    const deletion = deletePost(database, author.id, postId);
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(2);
    return [write, deletion];
  });
  await Promise.all(pendingWrites);
  expect(await findTablesContaining(database, postId)).toEqual([]);
});
