import { randomUUID } from 'node:crypto';
import type { ModerationAction, ModerationCase, ModerationRequest } from '@ironweek/core/moderation/schemas';
import { listIds, publishComment, publishPost, saveBenchSession, sendReport } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

const server = await createTestServer();
const moderator = await createTestUser(server, { role: 'staff' });
const reporters = await Promise.all([createTestUser(server), createTestUser(server), createTestUser(server)]);
const [reader, secondReporter, thirdReporter] = reporters;

function sendAction(request: ModerationRequest) {
  return moderator.post<ModerationAction>('/moderation/actions', request);
}

async function findCase(targetId: string) {
  const cases = await listAllItems<ModerationCase>(moderator, '/moderation/queue', 1);
  return cases.find((moderationCase) => moderationCase.targetId === targetId);
}

async function createReportedPost() {
  const author = await createTestUser(server);
  const photoUrl = await uploadTestPhoto(author);
  const { id } = await publishPost(author, { text: 'Buy now', photoUrl });
  await sendReport(reader, 'post', id);
  return { author, photoUrl, id, target: { targetType: 'post', targetId: id } as const };
}

describe('POST /reports', () => {
  it("refuses an unknown target and the caller's own", async () => {
    expectError(await sendReport(reader, 'comment', randomUUID()), 'not_found');
    expectError(await sendReport(reader, 'user', reader.id), 'invalid_request');
  });

  it('does not hide a post for repeated reports by two users', async () => {
    const { id } = await createReportedPost();
    await Promise.all([reader, reader, secondReporter, secondReporter].map((user) => sendReport(user, 'post', id)));

    expect((await reader.get(`/posts/${id}`)).status).toBe(200);
    expect(await findCase(id)).toMatchObject({ reportCount: 2, reports: [{ reason: 'spam' }, { reason: 'spam' }] });
  });

  it('hides a post at the third reporter, until a moderator dismisses the reports', async () => {
    const { author, id, photoUrl, target } = await createReportedPost();
    await author.put(`/blocks/${moderator.id}`);
    await Promise.all([secondReporter, thirdReporter].map((user) => sendReport(user, 'post', id)));

    expectError(await reader.get(`/posts/${id}`), 'not_found');
    expectError(await reader.get(photoUrl), 'not_found');
    expect((await author.get(`/posts/${id}`)).body).toMatchObject({ hidden: true });
    expect(await findCase(id)).toMatchObject({ reportCount: 3, content: { text: 'Buy now', hidden: true, photoUrl } });
    expect((await moderator.get(photoUrl)).status).toBe(200);

    await sendAction({ ...target, action: 'dismiss' });
    expect(await findCase(id)).toBeUndefined();
    expectError(await moderator.get(photoUrl), 'not_found');
    await sendReport(reader, 'post', id);
    expect((await reader.get(`/posts/${id}`)).status).toBe(200);
  });

  it("keeps a case whose content and reporter's account are deleted", async () => {
    const [author, reporter] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const { id } = await publishPost(author);
    await reporter.post('/reports', { targetType: 'post', targetId: id, reason: 'other', note: 'About me' });
    await Promise.all([author.delete(`/posts/${id}`), reporter.delete('/me', { confirmation: 'DELETE' })]);

    expect(await findCase(id)).toMatchObject({ content: null, reports: [{ reporter: null, note: null }] });
  });
});

describe('moderation', () => {
  it('is refused to other roles, to suspended staff, and for reports about oneself', async () => {
    const suspendedModerator = await createTestUser(server, { role: 'staff', status: 'suspended' });
    for (const user of [reader, suspendedModerator]) {
      for (const path of ['queue', 'actions', 'suspensions'])
        expectError(await user.get(`/moderation/${path}`), 'forbidden');
      expectError(await user.post('/moderation/actions', {}), 'forbidden');
    }
    await sendReport(reader, 'user', moderator.id);
    expect(await findCase(moderator.id)).toBeUndefined();
    expectError(await sendAction({ action: 'dismiss', targetType: 'user', targetId: moderator.id }), 'forbidden');
  });

  it('hides a post, which a late dismissal does not restore', async () => {
    const { author, target } = await createReportedPost();
    await sendAction({ ...target, action: 'hide' });

    expectError(await sendAction({ ...target, action: 'dismiss' }), 'already_resolved');
    expect(await listIds(reader, `/users/${author.id}/posts`)).toEqual([]);
  });

  it.each(['hide', 'suspend'] as const)('restores a post and its photo after %s, once', async (action) => {
    const { photoUrl, target } = await createReportedPost();
    const { body: entry } = await sendAction({ ...target, action, reason: 'spam' });
    expect(entry.hiddenText).toBe('Buy now');

    await sendAction({ ...target, action: 'restore' });
    expect((await reader.get(photoUrl)).status).toBe(200);
    expect((await listAllItems(moderator, '/moderation/actions', 2)).slice(0, 2)).toMatchObject([
      { action: 'restore', hiddenText: null },
      { action, hiddenText: null },
    ]);
    await Promise.all(reporters.map((reporter) => sendReport(reporter, 'post', target.targetId)));
    expectError(await sendAction({ ...target, action: 'restore' }), 'already_resolved');
  });

  it('hides a comment and its notification until it is restored', async () => {
    const author = await createTestUser(server);
    const post = await publishPost(author);
    const { id } = await publishComment(secondReporter, post.id, 'Rude');
    await sendReport(author, 'comment', id);
    expect(await findCase(id)).toMatchObject({ targetUser: { id: secondReporter.id }, content: { text: 'Rude' } });
    await sendAction({ action: 'hide', targetType: 'comment', targetId: id });

    expect(await listIds(author, `/posts/${post.id}/comments`)).toEqual([]);
    expect(await listIds(author, '/notifications')).toEqual([]);
    await sendAction({ action: 'restore', targetType: 'comment', targetId: id });
    expect(await listIds(author, `/posts/${post.id}/comments`)).toEqual([id]);
  });

  it('suspends and reinstates a user, and records who did it', async () => {
    const { author, id, target } = await createReportedPost();
    const commentsPath = `/posts/${(await publishPost(reader)).id}/comments`;
    const suspension = { reason: 'spam', note: 'Adverts' } as const;
    expectError(await sendAction({ ...target, action: 'suspend' }), 'invalid_request');
    const { body: suspendAction } = await sendAction({ ...target, action: 'suspend', ...suspension });

    expectError(await reader.get(`/posts/${id}`), 'not_found');
    for (const path of ['/posts', commentsPath])
      expectError(await author.post(path, { text: 'Hi' }), 'account_suspended');
    expect((await author.get('/me/standing')).body).toEqual({ suspension });
    expect([await saveBenchSession(author, 60)]).toEqual(await listIds(author, '/sessions'));
    expect(await listIds(moderator, '/moderation/suspensions')).toContain(suspendAction.id);

    await sendAction({ action: 'reinstate', targetType: 'user', targetId: author.id });
    expect((await author.post(commentsPath, { text: 'Hi' })).status).toBe(200);
    expect(await listIds(moderator, '/moderation/suspensions')).not.toContain(suspendAction.id);
    const parties = { moderator: { id: moderator.id }, targetUser: { id: author.id }, createdAt: expect.any(String) };
    expect((await listAllItems(moderator, '/moderation/actions', 2)).slice(0, 2)).toMatchObject([
      { action: 'reinstate', ...parties },
      { action: 'suspend', ...parties },
    ]);
  });
});

it('deletes two accounts that reported each other at the same time', async () => {
  const [first, second] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await Promise.all([sendReport(first, 'user', second.id), sendReport(second, 'user', first.id)]);
  const waitingSessions = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;

  const deletions = await server.database.transaction(async (transaction) => {
    await transaction.execute(sql`select from reports for share`);
    const responses = [first, second].map((user) => user.delete('/me', { confirmation: 'DELETE' }));
    await expect.poll(async () => (await server.database.execute(waitingSessions)).rowCount).toBe(2);
    return responses;
  });

  expect(await Promise.all(deletions)).toMatchObject([{ status: 204 }, { status: 204 }]);
});
