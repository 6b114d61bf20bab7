import { randomUUID } from 'node:crypto';
import type { InboxNotification } from '@ironweek/core/notifications/schemas';
import { publishComment, publishPost } from '@ironweek/test/server/community';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, signInTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import type { PushSender } from './push-sender';
import { deleteExpiredNotifications, sendNotification } from './service';
import { deviceTokens, notifications } from './tables';

const POLL_OPTIONS = { timeout: 15_000 };
const sendPush = vi.fn<PushSender['sendPush']>(async ({ token }) => (token === 'stale' ? 'unregistered' : 'sent'));
const server = await createTestServer({ adapters: { pushSender: { sendPush } }, environment: { RUN_JOBS: 'true' } });
const actor = await createTestUser(server, { displayName: 'Maya' });

function listInbox(user: TestUser) {
  return listAllItems<InboxNotification>(user, '/notifications', 2);
}

async function listTokens({ id }: TestUser): Promise<string[]> {
  const rows = await server.database.select().from(deviceTokens).where(eq(deviceTokens.userId, id));
  return rows.map(({ token }) => token).sort();
}

function registerToken(user: TestUser, token: string) {
  return user.put('/me/device-token', { token, platform: 'ios' });
}

describe('the inbox', () => {
  it("lists each follow, reaction and comment once, and not the user's own", async () => {
    const user = await createTestUser(server);
    const { id: postId } = await publishPost(user);
    for (const method of ['put', 'delete', 'put'] as const) await actor[method](`/follows/${user.id}`);
    for (const kind of ['fire', 'heart']) await actor.put(`/posts/${postId}/reactions/${kind}`);
    for (const commenter of [actor, user]) await publishComment(commenter, postId, 'Solid');

    expect(await listInbox(user)).toMatchObject([
      { type: 'comment', postId, commentText: 'Solid', actor: { displayName: 'Maya' }, isRead: false },
      { type: 'reaction', postId },
      { type: 'follow', actorId: actor.id },
    ]);
    await user.delete(`/posts/${postId}`);
    expect((await user.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
  });

  it('marks as read only what the recipient has seen', async () => {
    const user = await createTestUser(server);
    await actor.put(`/follows/${user.id}`);
    const [seen] = await listInbox(user);
    await publishComment(actor, (await publishPost(user)).id);
    const [newest] = await listInbox(user);
    await actor.post('/notifications/read', { id: newest?.id });

    expect((await user.post('/notifications/read', { until: seen?.createdAt })).body).toEqual({ unreadCount: 1 });
    expect((await user.post('/notifications/read', { id: newest?.id })).body).toEqual({ unreadCount: 0 });
  });

  it('keeps notifications for 90 days', async () => {
    const user = await createTestUser(server);
    const parties = { recipientId: user.id, actorId: actor.id };
    await server.database.insert(notifications).values([
      { ...parties, type: 'follow', createdAt: sql`now() - interval '89 days'` },
      { ...parties, type: 'coach_connected', createdAt: sql`now() - interval '91 days'` },
    ]);
    await deleteExpiredNotifications(server.context);

    expect(await listInbox(user)).toMatchObject([{ type: 'follow' }]);
  });

  it('omits a type while it is disabled', async () => {
    const user = await createTestUser(server);
    const { body: settings } = await user.put('/me/notification-settings', { follow: false, comment: false });
    await user.put('/me/notification-settings', { comment: true });
    await actor.put(`/follows/${user.id}`);
    await publishComment(actor, (await publishPost(user)).id);

    expect(settings).toMatchObject({ follow: false, reaction: true, comment: false });
    expect(await listInbox(user)).toMatchObject([{ type: 'comment' }]);
  });
});

describe('push', () => {
  it('sends a name and ids to each device, and drops an unregistered token', async () => {
    const user = await createTestUser(server);
    await registerToken(user, 'current');
    await registerToken(await signInTestUser(server, user), 'stale');
    const link = { type: 'routine_assigned', actorId: actor.id, routineId: randomUUID() } as const;
    await sendNotification(server.context, { ...link, recipientId: user.id });

    await expect.poll(() => sendPush.mock.calls.length, POLL_OPTIONS).toBe(2);
    expect(sendPush).toHaveBeenCalledWith(
      { token: 'current', platform: 'ios' },
      { title: 'Maya', body: 'Assigned you a routine', data: { id: expect.any(String), ...link } },
    );
    await expect.poll(() => listTokens(user), POLL_OPTIONS).toEqual(['current']);
  });

  it('keeps a token only for its latest login, until that signs out', async () => {
    const [user, nextUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    await registerToken(user, 'replaced');
    await registerToken(user, 'shared');
    await registerToken(nextUser, 'shared');
    expect([await listTokens(user), await listTokens(nextUser)]).toEqual([[], ['shared']]);

    await server.post('/auth/logout', { refreshToken: nextUser.refreshToken });
    expect(await listTokens(nextUser)).toEqual([]);
  });
});
