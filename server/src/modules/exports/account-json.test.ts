import { ENTITY_TYPES, getEntityKey, getEntityPath } from '@ironweek/core/sync/registry';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { generateStrongExport } from '@ironweek/test/fixtures/workout-exports';
import { connectCoach, issueInviteCode } from '@ironweek/test/server/coach';
import { publishComment, publishPost, sendReport } from '@ironweek/test/server/community';
import { postImport } from '@ironweek/test/server/imports';
import { listTableNames } from '@ironweek/test/server/inspect-database';
import { uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { getTableName } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { TABLE_EXPORTS } from './exported-tables';

const server = await createTestServer();

const OTHER_TABLES_BY_REASON = {
  exportedSeparately: ['users', 'synced_entities'],
  derivedFromExportedData: [
    'session_summaries',
    'exercise_summaries',
    'routine_assignments',
    'workout_previews',
    'post_engagement',
  ],
  credentials: ['logins', 'refresh_tokens', 'password_reset_codes', 'device_tokens'],
  operationalState: ['rate_limits', 'free_scans', 'imported_entities', 'pending_import_batches'],
  catalog: ['foods', 'food_terms', 'food_catalog_versions'],
};

async function fetchExport(user: TestUser) {
  return (await user.get<{ entities: Record<string, unknown[]> }>('/exports/account.json')).body;
}

it('exports every table that has no listed reason to be omitted', async () => {
  const exportedNames = Object.values(TABLE_EXPORTS).map(({ ownerColumn }) => getTableName(ownerColumn.table));
  const classifiedNames = new Set([...exportedNames, ...Object.values(OTHER_TABLES_BY_REASON).flat()]);
  expect(classifiedNames).toEqual(new Set(await listTableNames(server.database)));
});

it('exports every entity type and every page of sessions', async () => {
  const user = await createTestUser(server);
  for (const type of ENTITY_TYPES) {
    const entity = buildEntity(type);
    await user.put(getEntityPath(type, getEntityKey(type, entity)), entity);
  }
  const { sessionCount } = (await postImport(user, generateStrongExport(200_000))).body;

  const { entities } = await fetchExport(user);
  expect(ENTITY_TYPES.filter((type) => !entities[type]?.length)).toEqual([]);
  expect(entities.session).toHaveLength(sessionCount + 1);
});

it("exports the user's community data, but no credentials and nothing of another user", async () => {
  const [user, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
  const photoUrl = await uploadTestPhoto(user);
  const post = await publishPost(user, { text: 'Own post', photoUrl });
  await publishComment(user, post.id, 'Own comment');
  await publishPost(otherUser);
  await sendReport(otherUser, 'post', post.id);
  await otherUser.put(`/blocks/${user.id}`);

  const document = await fetchExport(user);
  expect(document).toMatchObject({
    user: { email: user.email },
    posts: [{ text: 'Own post' }],
    comments: [{ text: 'Own comment' }],
    photos: [{ url: photoUrl, purpose: 'post' }],
  });
  expect(JSON.stringify(document)).not.toMatch(new RegExp(`${otherUser.id}|argon2|token`, 'i'));
  expect(await fetchExport(otherUser)).toMatchObject({
    reports: [{ targetId: post.id }],
    blocks: [{ blockedId: user.id }],
  });
});

it('exports a coach link to both sides, but to the coach only after consent', async () => {
  const [coach, client, undecidedUser] = await Promise.all([
    createTestUser(server),
    createTestUser(server),
    createTestUser(server),
  ]);
  await connectCoach(client, coach);
  await undecidedUser.post('/coach/link', { code: await issueInviteCode(coach) });

  expect(await fetchExport(coach)).toMatchObject({ clientLinks: [{ traineeId: client.id }] });
  expect(await fetchExport(client)).toMatchObject({ coachLinks: [{ coachId: coach.id, state: 'active' }] });
  expect(await fetchExport(undecidedUser)).toMatchObject({ coachLinks: [{ state: 'pending_consent' }] });
});
