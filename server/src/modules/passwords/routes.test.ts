import type { AuthResponse } from '@ironweek/core/accounts/credentials';
import { createApiClient } from '@ironweek/dev/server/api-client';
import { FakeMailer } from '@ironweek/test/fakes/fake-mailer';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, signInTestUser, TEST_PASSWORD, type TestUser } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { issueResetCode, MAX_RESET_ATTEMPTS } from './reset-codes';
import { passwordResetCodes } from './tables';

const NEW_PASSWORD = 'overhead-press-tuesday';
const mailer = new FakeMailer();
const server = await createTestServer({ adapters: { mailer }, environment: { RUN_JOBS: 'true' } });

function issueCode(user: TestUser) {
  return issueResetCode(server.database, server.context.config, user.id);
}

function resetPassword({ email }: { email: string }, code: string, newPassword = NEW_PASSWORD) {
  return server.post<AuthResponse>('/auth/password-reset', { email, code, newPassword });
}

async function expectPasswordReplaced({ email }: TestUser) {
  expectError(await server.post('/auth/login', { email, password: TEST_PASSWORD }), 'invalid_credentials');
  expect((await server.post('/auth/login', { email, password: NEW_PASSWORD })).status).toBe(200);
}

describe('PUT /me/password', () => {
  const change = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password, and revokes other logins and a pending reset code', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signInTestUser(server, user);
    const code = await issueCode(user);
    await user.put('/me/password', change);

    await expectPasswordReplaced(user);
    expect((await user.get('/me')).status).toBe(200);
    expectError(await otherDevice.get('/me'), 'unauthorized');
    expectError(await resetPassword(user, code), 'invalid_reset_code');
  });

  it('refuses an incorrect current password and a common new one', async () => {
    const user = await createTestUser(server);

    expectError(await user.put('/me/password', { ...change, currentPassword: 'incorrect' }), 'incorrect_password');
    expectError(await user.put('/me/password', { ...change, newPassword: 'football' }), 'password_too_common');
  });
});

describe('password reset', () => {
  it('is offered when the server can send mail', async () => {
    expect((await server.get('/auth/password-reset')).body).toEqual({ available: true });
  });

  it('mails a code to known emails only, and answers both alike', async () => {
    const user = await createTestUser(server);
    for (const email of ['unknown@example.com', user.email]) {
      expect(await server.post('/auth/password-reset/codes', { email })).toMatchObject({
        status: 204,
        body: undefined,
      });
    }
    await expect.poll(() => mailer.listMessages(user.email)).toHaveLength(1);
    expect(mailer.listMessages('unknown@example.com')).toEqual([]);

    const [code] = /\d{8}/.exec(mailer.listMessages(user.email)[0]!.text)!;
    const { body } = await resetPassword(user, `${code.slice(0, 4)} ${code.slice(4)}`);
    await expectPasswordReplaced(user);
    expectError(await user.get('/me'), 'unauthorized');
    expect((await createApiClient(server.url, body).get('/me')).body).toMatchObject({ id: user.id });
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const user = await createTestUser(server);
    const code = await issueCode(user);
    const responses = await Promise.all([resetPassword(user, code), resetPassword(user, code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each([
    [MAX_RESET_ATTEMPTS - 1, 200],
    [MAX_RESET_ATTEMPTS, 400],
  ])('after %i incorrect codes, answers the correct one with %i', async (attemptCount, expectedStatus) => {
    const user = await createTestUser(server);
    const code = await issueCode(user);
    const incorrectCode = code === '00000000' ? '11111111' : '00000000';
    await Promise.all(Array.from({ length: attemptCount }, () => resetPassword(user, incorrectCode)));

    expect((await resetPassword(user, code)).status).toBe(expectedStatus);
  });

  it('answers an expired code, another account’s code and an unknown email alike', async () => {
    const [user, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const code = await issueCode(user);
    const response = await resetPassword(otherUser, code);
    expectError(response, 'invalid_reset_code');
    expect((await resetPassword({ email: 'unknown@example.com' }, code)).body).toEqual(response.body);

    await server.database.update(passwordResetCodes).set({ expiresAt: sql`now() - interval '1 second'` });
    expect((await resetPassword(user, code)).body).toEqual(response.body);
  });

  it('keeps the code when the new password is refused', async () => {
    const user = await createTestUser(server);
    const code = await issueCode(user);

    expectError(await resetPassword(user, code, 'football'), 'password_too_common');
    expect((await resetPassword(user, code)).status).toBe(200);
  });
});
