import { randomUUID } from 'node:crypto';
import type { AuthResponse } from '@ironweek/core/accounts/credentials';
import { userSchema, type User } from '@ironweek/core/accounts/user';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, TEST_PASSWORD } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';
import { getUser } from './users';

const server = await createTestServer();

function signUp(overrides: object = {}) {
  const request = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Sam' };
  return server.post<AuthResponse>('/auth/signup', { ...request, disclaimerAccepted: true, ...overrides });
}

describe('POST /auth/signup', () => {
  it('creates a trainee with an argon2id hash, and returns only the fields of User', async () => {
    const { body } = await signUp({ timeZone: 'Asia/Kolkata', role: 'staff', premium: true });

    expect(body.user).toMatchObject({
      role: 'trainee',
      premium: false,
      timeZone: 'Asia/Kolkata',
      onboardingCompleted: false,
    });
    expect(Object.keys(body.user)).toEqual(Object.keys(userSchema.shape));
    expect((await getUser(server.database, body.user.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('creates one account when an email is sent twice at once, in any letter case', async () => {
    const responses = await Promise.all([
      signUp({ email: 'twice@example.com' }),
      signUp({ email: ' Twice@Example.com ' }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it.each(['password', 'Password123', '12345678', 'qwertyuiop', 'aaaaaaaa'])(
    'refuses the password %s',
    async (password) => {
      expectError(await signUp({ password }), 'password_too_common');
    },
  );

  it.each([
    { password: 'short' },
    { email: 'no-at-sign' },
    { displayName: '  ' },
    { displayName: 'a\0b' },
    { disclaimerAccepted: false },
    { timeZone: 'Mars/Olympus' },
  ])('refuses %j', async (overrides) => {
    expectError(await signUp(overrides), 'invalid_request');
  });
});

describe('POST /auth/login', () => {
  it('ignores the letter case and surrounding spaces of the email', async () => {
    const user = await createTestUser(server);
    const response = await server.post('/auth/login', {
      email: ` ${user.email.toUpperCase()} `,
      password: TEST_PASSWORD,
    });

    expect(response.body).toMatchObject({ user: { id: user.id, authId: user.email } });
  });

  it('accepts another Unicode composition of the password', async () => {
    const { body } = await signUp({ password: 'développé-couché'.normalize('NFC') });
    const credentials = { email: body.user.email, password: 'développé-couché'.normalize('NFD') };

    expect((await server.post('/auth/login', credentials)).status).toBe(200);
  });

  it('answers an incorrect password and an unknown email identically', async () => {
    const { email } = await createTestUser(server);
    const incorrectPassword = await server.post('/auth/login', { email, password: 'incorrect' });
    const unknownEmail = await server.post('/auth/login', { email: 'unknown@example.com', password: 'incorrect' });

    expectError(incorrectPassword, 'invalid_credentials');
    expect(unknownEmail.body).toEqual(incorrectPassword.body);
  });
});

describe('PATCH /me', () => {
  it('saves the given fields and keeps the others', async () => {
    const user = await createTestUser(server, { goal: 'strength' });
    const changes = { units: 'lb', equipment: ['barbell'], trainingDaysPerWeek: 5, onboardingCompleted: true };
    await user.patch('/me', changes);

    expect((await user.get('/me')).body).toMatchObject({ ...changes, goal: 'strength' });
  });

  it('ignores role, premium, status and email', async () => {
    const user = await createTestUser(server);
    const { body: expectedUser } = await user.get<User>('/me');
    const response = await user.patch('/me', { role: 'staff', premium: true, status: 'suspended', email: 'a@b.co' });

    expect(response.body).toEqual(expectedUser);
  });
});
