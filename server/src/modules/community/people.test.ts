import { DEFAULT_PRIVACY_SETTINGS, type PublicProfile } from '@ironweek/core/community/profile';
import { listIds, publishComment, publishPost, saveBenchSession, sendReport } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { findTablesContaining } from '@ironweek/test/server/inspect-database';
import { uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { difference } from 'es-toolkit/array';
import { describe, expect, it } from 'vitest';
import { purgeDeletedAccounts } from '../accounts/deletion';

const server = await createTestServer();
const viewer = await createTestUser(server);

describe('GET /users', async () => {
  const createNamedUser = (displayName: string) => createTestUser(server, { displayName });
  const [sofia, isofie] = await Promise.all([createNamedUser('Sofía Zielińska'), createNamedUser('Isofie Berg')]);
  const searchIds = (query: string) => listIds(viewer, `/users?query=${encodeURIComponent(query)}`, 1);

  it('ignores case, accents and word order, and ranks word starts first', async () => {
    expect(await searchIds('ZIELINSKA  sofia')).toEqual([sofia.id]);
    expect(await searchIds('sofi')).toEqual([sofia.id, isofie.id]);
  });

  it('matches no email and no wildcard', async () => {
    for (const query of [sofia.email, 'example.com', '%', '_', '\\']) expect(await searchIds(query)).toEqual([]);
  });

  it('suggests recent authors whom the caller does not follow', async () => {
    await Promise.all([sofia, isofie, viewer].map((user) => publishPost(user)));
    await viewer.put(`/follows/${sofia.id}`);

    expect(await listIds(viewer, '/users')).toEqual([isofie.id]);
  });
});

describe('GET /users/:id', async () => {
  const owner = await createTestUser(server);
  await saveBenchSession(owner, 60);
  const publicKeys = [
    'id',
    'displayName',
    'avatarUrl',
    'isFollowing',
    'isFollower',
    'followerCount',
    'followingCount',
    'postCount',
  ];
  const readProfile = async (user: TestUser) => (await user.get<PublicProfile>(`/users/${owner.id}`)).body;

  it('shares nothing by default', async () => {
    expect((await owner.get('/me/privacy')).body).toMatchObject(DEFAULT_PRIVACY_SETTINGS);
    expect(Object.keys(await readProfile(viewer))).toEqual(publicKeys);
  });

  it.each([
    ['showPRs', { personalRecords: [{ kind: 'max_weight', value: 60 }] }],
    ['showStreak', { streak: { longest: 1 } }],
    ['showAchievements', { achievements: [{ code: expect.any(String) }] }],
    ['showWorkouts', { workouts: [{ setCount: 2, exercises: [{ bestSet: [60, 5] }] }] }],
  ])('adds one field for %s, for the owner too', async (setting, expectedFields) => {
    await owner.put('/me/privacy', { ...DEFAULT_PRIVACY_SETTINGS, [setting]: true });
    const profile = await readProfile(viewer);

    expect(profile).toMatchObject(expectedFields);
    expect(difference(Object.keys(profile), publicKeys)).toEqual(Object.keys(expectedFields));
    expect(await readProfile(owner)).toEqual(profile);
  });

  it('reflects a follow and an unfollow', async () => {
    expectError(await owner.put(`/follows/${owner.id}`), 'invalid_request');
    await Promise.all([1, 2].map(() => viewer.put(`/follows/${owner.id}`)));
    expect(await readProfile(viewer)).toMatchObject({ isFollowing: true, isFollower: false, followerCount: 1 });
    expect(await listIds(owner, `/users/${owner.id}/followers`)).toEqual([viewer.id]);

    await viewer.delete(`/follows/${owner.id}`);
    expect(await readProfile(viewer)).toMatchObject({ isFollowing: false, followerCount: 0 });
  });
});

/** Connects `other` to `user` and to a third user in every way that the community offers. */
async function connectUsers() {
  const [user, friend, other] = await Promise.all([
    createTestUser(server),
    createTestUser(server),
    createTestUser(server, { displayName: 'Quentin' }),
  ]);
  const [avatarUrl, photoUrl] = await Promise.all([uploadTestPhoto(other), uploadTestPhoto(other)]);
  await other.patch('/me', { avatarUrl });
  const [otherPost, friendPost] = await Promise.all([publishPost(other, { photoUrl }), publishPost(friend)]);
  for (const person of [user, friend]) {
    await Promise.all([person.put(`/follows/${other.id}`), other.put(`/follows/${person.id}`)]);
  }
  await Promise.all([other.put(`/posts/${friendPost.id}/reactions/fire`), publishComment(other, friendPost.id)]);

  const listPaths = [
    ...['/feed', '/notifications', '/users?query=quentin&limit=100'],
    ...['/followers', '/following'].map((suffix) => `/users/${friend.id}${suffix}`),
    ...['', '/comments', '/reactions'].map((suffix) => `/posts/${friendPost.id}${suffix}`),
  ];
  const ownedPaths = [
    ...[avatarUrl, photoUrl],
    ...['', '/posts', '/followers', '/following'].map((suffix) => `/users/${other.id}${suffix}`),
    ...['', '/comments', '/reactions'].map((suffix) => `/posts/${otherPost.id}${suffix}`),
  ];
  async function expectVisibility(isVisible: boolean) {
    for (const path of ownedPaths) expect((await user.get(path)).status, path).toBe(isVisible ? 200 : 404);
    for (const path of listPaths) {
      expect(JSON.stringify((await user.get(path)).body).includes(other.id), path).toBe(isVisible);
    }
    const count = Number(isVisible);
    expect((await user.get(`/users/${friend.id}`)).body).toMatchObject({ followerCount: count, followingCount: count });
    const reactions = isVisible ? [{ count }] : [];
    expect((await user.get(`/posts/${friendPost.id}`)).body).toMatchObject({ commentCount: count, reactions });
  }
  await expectVisibility(true);
  return { user, other, otherPost, expectVisibility };
}

describe('a block', () => {
  it.each(['blocker', 'blocked user'])('hides the other user from the %s everywhere', async (side) => {
    const { user, other, otherPost, expectVisibility } = await connectUsers();
    const [blocker, blocked] = side === 'blocker' ? [user, other] : [other, user];
    expect((await blocker.put(`/blocks/${blocked.id}`)).status).toBe(204);
    await blocked.delete(`/blocks/${blocker.id}`);

    await expectVisibility(false);
    expectError(await user.put(`/follows/${other.id}`), 'not_found');
    expectError(await user.put(`/posts/${otherPost.id}/reactions/fire`), 'not_found');
    expectError(await user.post(`/posts/${otherPost.id}/comments`, { text: 'Hi' }), 'not_found');
    expect([await listIds(blocker, '/blocks'), await listIds(blocked, '/blocks')]).toEqual([[blocked.id], []]);

    await blocker.delete(`/blocks/${blocked.id}`);
    expect((await user.get(`/users/${other.id}`)).body).toMatchObject({ isFollowing: false, isFollower: false });
  });

  it('leaves no follow that was requested at the same time', async () => {
    const other = await createTestUser(server);
    for (let round = 0; round < 10; round++) {
      await Promise.all([other.put(`/follows/${viewer.id}`), viewer.put(`/blocks/${other.id}`)]);
      await viewer.delete(`/blocks/${other.id}`);
      expect(await listIds(other, `/users/${other.id}/following`)).toEqual([]);
    }
  });
});

it('hides a deleted account everywhere before the purge, which then leaves no trace of it', async () => {
  const { user, other, expectVisibility } = await connectUsers();
  await Promise.all([sendReport(other, 'user', user.id), sendReport(user, 'user', other.id)]);
  await other.delete('/me', { confirmation: 'DELETE' });
  await expectVisibility(false);

  await purgeDeletedAccounts(server.context);
  expect(await findTablesContaining(server.database, other.id)).toEqual([]);
});
