import { randomUUID } from 'node:crypto';
import type { Page } from '@ironweek/core/common/pagination';
import type { Post } from '@ironweek/core/community/posts';
import { BENCH_PRESS_ID } from '@ironweek/test/fixtures/training-history';
import { listIds, publishComment, publishPost, saveBenchSession } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';

const server = await createTestServer();
const reader = await createTestUser(server);

/** A list reads the stored preview of a workout, so this also checks that it equals the derived one. */
async function readPost({ id, authorId }: Post): Promise<Post> {
  const { body: post } = await reader.get<Post>(`/posts/${id}`);
  expect((await reader.get<Page<Post>>(`/users/${authorId}/posts`)).body.items).toContainEqual(post);
  return post;
}

describe('POST /posts', async () => {
  const author = await createTestUser(server);

  it.each([{}, { text: '  ' }, { text: 'x'.repeat(501) }, { text: 'a\0b' }])('refuses the body %#', async (body) => {
    expectError(await author.post('/posts', body), 'invalid_request');
  });

  it('creates one post from concurrent requests with the same id', async () => {
    const request = { id: randomUUID(), text: '<b>100%</b> 💪', photoUrl: await uploadTestPhoto(author) };
    const results = await Promise.all([1, 2, 3].map(() => publishPost(author, request)));

    expect(results).toMatchObject([request, request, request]);
    expect(await listIds(author, '/feed')).toEqual([request.id]);
  });

  it("refuses another user's id, photo and session, and an unfinished session", async () => {
    const user = await createTestUser(server);
    const draftId = await saveBenchSession(user, 60, { state: 'draft' });

    expectError(await user.post('/posts', { id: (await publishPost(author)).id, text: 'Hi' }), 'conflict');
    expectError(await user.post('/posts', { photoUrl: await uploadTestPhoto(author) }), 'invalid_media_url');
    expectError(await user.post('/posts', { sessionId: await saveBenchSession(author, 60) }), 'invalid_session_id');
    expectError(await user.post('/posts', { sessionId: draftId }), 'invalid_session_id');
    expect(await listIds(user, '/feed')).toEqual([]);
  });

  it('serves the photo to others until the author deletes the post', async () => {
    const photoUrl = await uploadTestPhoto(author);
    const { id } = await publishPost(author, { photoUrl });
    expectError(await reader.delete(`/posts/${id}`), 'not_found');
    expect((await reader.get(photoUrl)).status).toBe(200);

    expect((await author.delete(`/posts/${id}`)).status).toBe(204);
    expectError(await reader.get(`/posts/${id}`), 'not_found');
    expectError(await reader.get(photoUrl), 'not_found');
  });
});

describe('rate limits', async () => {
  const limitedServer = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '0.01' } });

  it('refuses a post past the limit', async () => {
    const author = await createTestUser(limitedServer);
    await publishPost(author);

    expectError(await author.post('/posts', { text: 'Again' }), 'rate_limited');
  });
});

describe('an attached workout', () => {
  it.each([
    ['2020-01-01T00:00:00.000Z', 0],
    [null, null],
  ])('with the endedAt %s has the durationSec %s', async (endedAt, durationSec) => {
    const author = await createTestUser(server);
    await author.put('/me/privacy', { showWorkouts: true });
    const post = await publishPost(author, { sessionId: await saveBenchSession(author, 60, { endedAt }) });

    expect(post.workout).toMatchObject({ durationSec });
  });

  it('follows the privacy settings at each read, and never has notes', async () => {
    const author = await createTestUser(server);
    const notes = 'private-marker';
    const exercises = [{ exerciseId: BENCH_PRESS_ID, exerciseIndex: 0, notes }];
    const sessionId = await saveBenchSession(author, 60, { name: 'Push', notes, exercises });
    const post = await publishPost(author, { sessionId });

    await author.put('/me/privacy', { showPRs: true });
    expect(await readPost(post)).toMatchObject({ sessionId: null, workout: null, records: [] });

    await author.put('/me/privacy', { showPRs: false, showWorkouts: true });
    const workout = { name: 'Push', durationSec: 3600, volumeKg: 600, exercises: [{ setCount: 2, bestSet: [60, 5] }] };
    expect(await readPost(post)).toMatchObject({ workout, records: [] });

    await author.put('/me/privacy', { showPRs: true });
    expect(await readPost(post)).toMatchObject({ workout, records: [{ kind: 'max_weight', value: 60 }] });
    expect(JSON.stringify(await readPost(post))).not.toContain(notes);

    await author.delete(`/sessions/${sessionId}`);
    expect(await readPost(post)).toMatchObject({ text: post.text, workout: null, records: [] });
  });

  it('follows an edit, an earlier session that takes its records, and an undone deletion', async () => {
    const author = await createTestUser(server);
    await author.put('/me/privacy', { showWorkouts: true, showPRs: true });
    const id = await saveBenchSession(author, 60);
    const post = await publishPost(author, { sessionId: id });

    await saveBenchSession(author, 70, { id, updatedAt: '2100-01-01T00:00:00.000Z' });
    expect(await readPost(post)).toMatchObject({ workout: { volumeKg: 700 }, records: [{ value: 70 }] });

    const earlierId = await saveBenchSession(author, 80, { date: '2020-01-01', startedAt: '2020-01-01T10:00:00.000Z' });
    expect((await readPost(post)).records).toEqual([]);
    await author.delete(`/sessions/${earlierId}`);
    expect((await readPost(post)).records).toMatchObject([{ value: 70 }]);

    await author.delete(`/sessions/${id}`);
    await saveBenchSession(author, 70, { id, updatedAt: '2100-01-02T00:00:00.000Z' });
    expect((await readPost(post)).workout).toMatchObject({ volumeKg: 700 });
  });
});

describe('reactions and comments', async () => {
  const [author, commenter] = await Promise.all([createTestUser(server), createTestUser(server)]);

  it('counts one reaction per user and kind', async () => {
    const post = await publishPost(author);
    const path = `/posts/${post.id}/reactions`;
    for (const user of [reader, reader, commenter]) await user.put(`${path}/fire`);
    for (const user of [reader, commenter]) await user.put(`${path}/heart`);
    await reader.delete(`${path}/heart`);

    expect((await readPost(post)).reactions).toEqual(
      expect.arrayContaining([
        { kind: 'fire', count: 2, isOwn: true },
        { kind: 'heart', count: 1, isOwn: false },
      ]),
    );
    expect(await listIds(author, path, 1)).toEqual([reader.id, commenter.id].sort());
  });

  it('stores a repeated comment once, and lists comments oldest first', async () => {
    const post = await publishPost(author);
    const path = `/posts/${post.id}/comments`;
    const first = await publishComment(commenter, post.id);
    await commenter.post(path, { id: first.id, text: first.text });
    const second = await publishComment(author, post.id, 'Thanks');

    expectError(await reader.post(path, { id: first.id, text: 'Mine' }), 'conflict');
    expect(await listIds(reader, path, 1)).toEqual([first.id, second.id]);
    expect(await readPost(post)).toMatchObject({ commentCount: 2, latestComment: { text: 'Thanks' } });
  });

  it('lets only the authors of the comment and of the post delete a comment', async () => {
    const post = await publishPost(author);
    for (const user of [commenter, author]) {
      const { id } = await publishComment(commenter, post.id);
      expectError(await reader.delete(`/comments/${id}`), 'not_found');
      expect((await user.delete(`/comments/${id}`)).status).toBe(204);
    }
    expect(await readPost(post)).toMatchObject({ commentCount: 0, latestComment: null });
  });
});
