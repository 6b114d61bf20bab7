import { formatInviteCode, MAX_VALID_INVITE_CODES, type InviteCode } from '@ironweek/core/coach/invite-codes';
import { connectCoach, enterNewCode, getCoachLink, issueInviteCode, sendConsent } from '@ironweek/test/server/coach';
import { listIds } from '@ironweek/test/server/community';
import { expectError } from '@ironweek/test/server/expect-error';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { eq, sql } from 'drizzle-orm';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { deleteExpiredInviteCodes } from './invite-codes';
import { FAILED_CODE_USER_LIMIT } from './rate-limits';
import { coachLinks, inviteCodes } from './tables';

const server = await createTestServer();
const { database } = server;
const createUser = () => createTestUser(server);
const createPair = () => Promise.all([createUser(), createUser()]);
const listStoredLinks = ({ id }: TestUser) => database.select().from(coachLinks).where(eq(coachLinks.traineeId, id));

describe('enrollment', () => {
  it.each([
    ['trainee', 'coach'],
    ['coach', 'coach'],
    ['staff', 'staff'],
  ] as const)('leaves a %s with the role %s, and able to create codes', async (role, expectedRole) => {
    const user = await createTestUser(server, { role });
    expect((await user.post('/coach/enrollment', { role: 'staff' })).body).toMatchObject({ role: expectedRole });
    expect((await user.post('/coach/invite-codes', {})).status).toBe(200);
  });
});

describe('an invitation code', async () => {
  const limitedServer = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

  it('lasts seven days and serves many trainees, in any letter case and spacing', async () => {
    const coach = await createTestUser(server, { role: 'coach', displayName: 'Elena Marsh' });
    const { code, expiresAt } = (await coach.post<InviteCode>('/coach/invite-codes', {})).body;
    expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(7, 2);

    for (const input of [code, ` ${formatInviteCode(code).toLowerCase()} `]) {
      const trainee = await createUser();
      expect((await trainee.post('/coach/link', { code: input })).body).toEqual({
        coachId: coach.id,
        traineeId: trainee.id,
        state: 'pending_consent',
        scopes: [],
        consentedAt: null,
        code,
        lastViewedAt: {},
        coach: { id: coach.id, displayName: 'Elena Marsh', avatarUrl: null },
      });
    }
    expect(await listIds(coach, '/coach/clients')).toEqual([]);
    expect(await listIds(coach, '/notifications')).toEqual([]);
    expectError(await coach.post('/coach/link', { code }), 'own_invite_code');
  });

  it('is refused alike when malformed, unknown, expired or revoked', async () => {
    const [trainee, coach] = await createPair();
    const [expiredCode, revokedCode] = [await issueInviteCode(coach), await issueInviteCode(coach)];
    const isExpiredCode = eq(inviteCodes.code, expiredCode);
    await database
      .update(inviteCodes)
      .set({ expiresAt: sql`now() - interval '1 second'` })
      .where(isExpiredCode);
    await coach.delete(`/coach/invite-codes/${revokedCode}`);

    for (const code of ['no\0pe', 'AAAAAAAA', expiredCode, revokedCode]) {
      expectError(await trainee.post('/coach/link', { code }), 'invalid_invite_code');
    }
    expect(await listAllItems(coach, '/coach/invite-codes')).toEqual([]);
    await deleteExpiredInviteCodes(server.context);
    expect(await database.$count(inviteCodes, isExpiredCode)).toBe(0);
  });

  it('ends pending links when revoked, and keeps active ones', async () => {
    const [client, coach] = await createPair();
    const undecidedTrainee = await createUser();
    const code = await issueInviteCode(coach);
    for (const trainee of [client, undecidedTrainee]) await trainee.post('/coach/link', { code });
    await sendConsent(client, coach);
    await coach.delete(`/coach/invite-codes/${code}`);

    expectError(await sendConsent(undecidedTrainee, coach), 'not_found');
    expect(await listIds(coach, '/coach/clients')).toEqual([client.id]);
  });

  it('is limited in number, also under concurrent requests', async () => {
    const coach = await createTestUser(server, { role: 'coach' });
    await Promise.all(range(MAX_VALID_INVITE_CODES + 2).map(() => coach.post('/coach/invite-codes', {})));
    expect(await listAllItems(coach, '/coach/invite-codes', 7)).toHaveLength(MAX_VALID_INVITE_CODES);
    expectError(await coach.post('/coach/invite-codes', {}), 'too_many_invite_codes');
  });

  it('has a rate limit that counts failed attempts only', async () => {
    const trainee = await createTestUser(limitedServer);
    const code = await issueInviteCode(await createTestUser(limitedServer));
    for (const index of range(FAILED_CODE_USER_LIMIT.maxAttempts)) {
      expect((await trainee.post('/coach/link', { code })).status).toBe(200);
      expectError(await trainee.post('/coach/link', { code: `wrong ${index}` }), 'invalid_invite_code');
    }
    expectError(await trainee.post('/coach/link', { code }), 'rate_limited');
  });
});

describe('consent', () => {
  it('needs a code from the coach that it names', async () => {
    const [trainee, coach] = await createPair();
    await enterNewCode(trainee, await createUser());
    expectError(await sendConsent(trainee, coach), 'not_found');
  });

  it('notifies the coach once, and survives a change of scopes and a repeated code', async () => {
    const [trainee, coach] = await createPair();
    await connectCoach(trainee, coach);
    const { consentedAt } = await getCoachLink(trainee);
    await sendConsent(trainee, coach, ['view_metrics', 'view_metrics']);

    expect((await enterNewCode(trainee, coach)).body).toMatchObject({
      state: 'active',
      scopes: ['view_metrics'],
      consentedAt,
    });
    expect(await listAllItems(coach, '/notifications')).toMatchObject([
      { type: 'coach_connected', actorId: trainee.id },
    ]);
  });

  it('is refused until the active link has ended', async () => {
    const [trainee, coach] = await createPair();
    const nextCoach = await createUser();
    await connectCoach(trainee, coach);
    await enterNewCode(trainee, nextCoach);

    expectError(await sendConsent(trainee, nextCoach), 'coach_already_connected');
    expect((await getCoachLink(trainee)).coachId).toBe(coach.id);
    await trainee.delete('/coach/link');
    expect((await sendConsent(trainee, nextCoach)).body).toMatchObject({ coachId: nextCoach.id, state: 'active' });
  });

  it('leaves one active link when sent to two coaches concurrently', async () => {
    const trainee = await createUser();
    const coaches = await createPair();
    for (const round of range(5)) {
      for (const coach of coaches) await enterNewCode(trainee, coach);
      const responses = await Promise.all(coaches.map((coach) => sendConsent(trainee, coach)));

      expect(responses.map(({ status }) => status).sort(), `round ${round}`).toEqual([200, 409]);
      expect((await listStoredLinks(trainee)).map(({ state }) => state).sort()).toEqual(['active', 'pending_consent']);
      await trainee.delete('/coach/link');
    }
  });

  it('is limited to one coach by the database itself', async () => {
    const [trainee, coach] = await createPair();
    await connectCoach(trainee, await createUser());
    const link = { traineeId: trainee.id, coachId: coach.id, code: '', consentedAt: trainee.createdAt };
    await expect(database.insert(coachLinks).values({ ...link, state: 'active' })).rejects.toMatchObject({
      cause: { constraint: 'coach_links_one_active_index' },
    });
  });

  it('does not outlive a concurrent block', async () => {
    const [trainee, coach] = await createPair();
    await enterNewCode(trainee, coach);
    await Promise.all([sendConsent(trainee, coach), coach.put(`/blocks/${trainee.id}`)]);
    expect(await listStoredLinks(trainee)).toMatchObject([{ state: 'revoked' }]);
  });
});

describe('the end of a link', () => {
  const deleteAccount = (user: TestUser) => user.delete('/me', { confirmation: 'DELETE' });

  it.each<[string, (trainee: TestUser, coach: TestUser) => Promise<unknown>]>([
    ['a disconnect', (trainee) => trainee.delete('/coach/link')],
    ['the removal of the client', (trainee, coach) => coach.delete(`/coach/clients/${trainee.id}`)],
    ['a block by the trainee', (trainee, coach) => trainee.put(`/blocks/${coach.id}`)],
    ['a block by the coach', (trainee, coach) => coach.put(`/blocks/${trainee.id}`)],
    ["the deletion of the trainee's account", deleteAccount],
    ["the deletion of the coach's account", (_trainee, coach) => deleteAccount(coach)],
  ])('follows %s', async (_name, endLink) => {
    const [trainee, coach] = await createPair();
    await connectCoach(trainee, coach);
    await endLink(trainee, coach);
    expect(await listStoredLinks(trainee)).toMatchObject([{ state: 'revoked', scopes: [] }]);
  });

  it('requires a code to reconnect, which starts with no scopes', async () => {
    const [trainee, coach] = await createPair();
    await connectCoach(trainee, coach);
    await trainee.delete('/coach/link');

    expectError(await sendConsent(trainee, coach), 'not_found');
    expect((await enterNewCode(trainee, coach)).body).toMatchObject({
      state: 'pending_consent',
      scopes: [],
      consentedAt: null,
    });
  });

  it('conceals a deleted coach and their codes, and frees the trainee', async () => {
    const [trainee, coach] = await createPair();
    await connectCoach(trainee, coach);
    const { code } = await getCoachLink(trainee);
    await deleteAccount(coach);

    expectError(await trainee.get('/coach/link'), 'not_found');
    expectError(await trainee.post('/coach/link', { code }), 'invalid_invite_code');
    await expect(connectCoach(trainee, await createUser())).resolves.toBeUndefined();
  });
});
