import type { TokenPair } from '@ironweek/core/accounts/credentials';
import { createApiClient } from '@ironweek/dev/server/api-client';
import { expectError } from '@ironweek/test/server/expect-error';
import { findTablesContaining } from '@ironweek/test/server/inspect-database';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, signInTestUser } from '@ironweek/test/server/test-user';
import { eq, sql } from 'drizzle-orm';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { signAccessToken } from './access-tokens';
import { deleteExpiredLogins } from './logins';
import { logins, refreshTokens } from './tables';

const server = await createTestServer();

function refreshTokenPair({ refreshToken }: TokenPair) {
  return server.post<TokenPair>('/auth/refresh', { refreshToken });
}

function getAccount({ accessToken }: Pick<TokenPair, 'accessToken'>) {
  return createApiClient(server.url, { accessToken }).get('/me');
}

describe('access tokens', () => {
  it('expire, also after earlier use, and a refresh replaces them', async () => {
    const user = await createTestUser(server);
    expect((await getAccount(user)).status).toBe(200);

    onTestFinished(() => void vi.useRealTimers());
    vi.setSystemTime(Date.now() + server.context.config.ACCESS_TOKEN_LIFETIME_SEC * 1000);
    expectError(await getAccount(user), 'unauthorized');
    expect((await getAccount((await refreshTokenPair(user)).body)).status).toBe(200);
  });

  it('are refused when unsigned or signed with another secret', async () => {
    const claims = decodeJwt<{ sid: string }>((await createTestUser(server)).accessToken);
    const foreignToken = await signAccessToken({ ...server.context.config, TOKEN_SECRET: 'another' }, claims.sid);

    for (const accessToken of [foreignToken, new UnsecuredJWT(claims).encode(), 'a.b.c']) {
      expectError(await getAccount({ accessToken }), 'unauthorized');
    }
  });
});

describe('refresh tokens', () => {
  it('are stored hashed', async () => {
    const { refreshToken } = await createTestUser(server);

    expect(await findTablesContaining(server.database, refreshToken)).toEqual([]);
  });

  it.each([0, 1, 2])('continue from successor %i after repeated refreshes with one token', async (index) => {
    const user = await createTestUser(server);
    const responses = await Promise.all([user, user, user].map(refreshTokenPair));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect((await refreshTokenPair(responses[index]!.body)).status).toBe(200);
  });

  it.each(['predecessor', 'sibling'] as const)(
    'revoke one login when a presented token’s %s is reused',
    async (relation) => {
      const predecessor = await createTestUser(server);
      const otherDevice = await signInTestUser(server, predecessor);
      const { body: sibling } = await refreshTokenPair(predecessor);
      const { body: successor } = await refreshTokenPair(predecessor);
      const { body: newest } = await refreshTokenPair(successor);

      expectError(await refreshTokenPair({ predecessor, sibling }[relation]), 'invalid_refresh_token');
      expectError(await refreshTokenPair(newest), 'invalid_refresh_token');
      expectError(await getAccount(newest), 'unauthorized');
      expect((await getAccount(otherDevice)).status).toBe(200);
    },
  );

  it('expire after 180 days, and the job then deletes only their logins', async () => {
    const idleDevice = await createTestUser(server);
    await server.database.update(refreshTokens).set({ createdAt: sql`now() - interval '181 days'` });
    const activeDevice = await signInTestUser(server, idleDevice);
    expectError(await refreshTokenPair(idleDevice), 'invalid_refresh_token');

    await deleteExpiredLogins(server.context);
    expect(await server.database.$count(logins, eq(logins.userId, idleDevice.id))).toBe(1);
    expect((await refreshTokenPair(activeDevice)).status).toBe(200);
  });
});

describe('signing out', () => {
  it('POST /auth/logout ends one login at once, and can be repeated', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signInTestUser(server, user);
    await server.post('/auth/logout', { refreshToken: user.refreshToken });

    expectError(await getAccount(user), 'unauthorized');
    expectError(await refreshTokenPair(user), 'invalid_refresh_token');
    expect((await server.post('/auth/logout', { refreshToken: user.refreshToken })).status).toBe(204);
    expect((await getAccount(otherDevice)).status).toBe(200);
  });

  it('DELETE /me/other-logins ends every login but the caller’s', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signInTestUser(server, user);
    await user.delete('/me/other-logins');

    expectError(await getAccount(otherDevice), 'unauthorized');
    expect((await getAccount(user)).status).toBe(200);
  });
});
