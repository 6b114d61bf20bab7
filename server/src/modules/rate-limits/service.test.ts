import { randomUUID } from 'node:crypto';
import { createApiClient } from '@ironweek/dev/server/api-client';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer, type TestServer } from '@ironweek/test/server/test-server';
import { createTestUser, TEST_PASSWORD } from '@ironweek/test/server/test-user';
import { expect, it } from 'vitest';
import { getClientAddress } from './client-address';
import { deleteExpiredRateLimits } from './service';
import { rateLimits } from './tables';

// Allows two failed sign-ins per address and email.
const RATE_LIMIT_MULTIPLIER = '0.2';
const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER } });
const { DATABASE_URL } = server.context.config;
const proxiedServer = await createTestServer({
  environment: { RATE_LIMIT_MULTIPLIER, DATABASE_URL, TRUSTED_PROXIES: '127.0.0.1' },
});

function signIn({ url }: TestServer, email: string, { password = 'incorrect', forwardedFor = '' } = {}) {
  return createApiClient(url, { headers: { 'x-forwarded-for': forwardedFor } }).post('/auth/login', {
    email,
    password,
  });
}

async function exhaustSignInLimit(target: TestServer, forwardedFor?: string): Promise<string> {
  const email = `${randomUUID()}@example.com`;
  await Promise.all([signIn(target, email, { forwardedFor }), signIn(target, email, { forwardedFor })]);
  return email;
}

it('counts concurrent failures across processes, and then refuses the correct password too', async () => {
  const { email } = await createTestUser(server);
  const responses = await Promise.all(
    [server, proxiedServer, server, proxiedServer].map((target) => signIn(target, email)),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([401, 401, 429, 429]);

  const response = await signIn(server, email, { password: TEST_PASSWORD });
  expectError(response, 'rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it('does not count successful sign-ins', async () => {
  const { email } = await createTestUser(server);

  for (let index = 0; index < 3; index++)
    expect((await signIn(server, email, { password: TEST_PASSWORD })).status).toBe(200);
});

it('ignores X-Forwarded-For from an untrusted peer', async () => {
  const email = await exhaustSignInLimit(server);

  expectError(await signIn(server, email, { forwardedFor: '203.0.113.1' }), 'rate_limited');
});

it('counts the address that a trusted proxy appended', async () => {
  const email = await exhaustSignInLimit(proxiedServer, '203.0.113.1');

  expectError(await signIn(proxiedServer, email, { forwardedFor: '203.0.113.2, 203.0.113.1' }), 'rate_limited');
  expectError(await signIn(proxiedServer, email, { forwardedFor: '203.0.113.2' }), 'invalid_credentials');
});

it('starts a new window after expiry, and the job deletes only expired counters', async () => {
  const email = await exhaustSignInLimit(proxiedServer, '203.0.113.3');
  await exhaustSignInLimit(proxiedServer, '203.0.113.4');
  await server.database.update(rateLimits).set({ expire: Date.now() - 1 });
  expectError(await signIn(proxiedServer, email, { forwardedFor: '203.0.113.3' }), 'invalid_credentials');

  await deleteExpiredRateLimits(server.context);
  expect(await server.database.$count(rateLimits)).toBe(3);
});

it('treats an IPv6 /64, and both notations of an IPv4 address, as one client', () => {
  expect(getClientAddress({ ip: '2001:db8:0:1::1' })).toBe(getClientAddress({ ip: '2001:db8:0:1:a:b:c:d' }));
  expect(getClientAddress({ ip: '2001:db8:0:1::1' })).not.toBe(getClientAddress({ ip: '2001:db8:0:2::1' }));
  expect(getClientAddress({ ip: '::ffff:203.0.113.1' })).toBe('203.0.113.1');
});
