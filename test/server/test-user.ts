import { randomUUID } from 'node:crypto';
import type { AuthResponse, TokenPair } from '@ironweek/core/accounts/credentials';
import { userSchema, type User } from '@ironweek/core/accounts/user';
import { createApiClient, signUpAccount, type ApiClient } from '@ironweek/dev/server/api-client';
import { updateUser } from '@ironweek/server/modules/accounts/users';
import type { TestServer } from './test-server';

export const TEST_PASSWORD = 'squat-bench-deadlift';

/** A signed-in device: `await user.put(path, body)` resolves to `{ status, body, headers }`. */
export type TestUser = User & TokenPair & ApiClient;

function buildTestUser(server: TestServer, { user, ...tokens }: AuthResponse): TestUser {
  return { ...user, ...tokens, ...createApiClient(server.url, { accessToken: tokens.accessToken }) };
}

/** Signs up a user. `overrides` can set any field, including `role`, `premium`, `status` and `createdAt`. */
export async function createTestUser(server: TestServer, overrides: Partial<Omit<User, 'id'>> = {}): Promise<TestUser> {
  const account = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Test Lifter' };
  const response = await signUpAccount(server.url, account);
  const user = userSchema.parse(await updateUser(server.database, response.user.id, overrides));
  return buildTestUser(server, { ...response, user });
}

/** Signs `user` in on another device. */
export async function signInTestUser(server: TestServer, { email }: TestUser): Promise<TestUser> {
  const { body } = await server.post<AuthResponse>('/auth/login', { email, password: TEST_PASSWORD });
  return buildTestUser(server, body);
}
