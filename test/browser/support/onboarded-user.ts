import { randomUUID } from 'node:crypto';

import { type User, userSchema } from '@ironweek/core/accounts/user';
import { equipmentSchema } from '@ironweek/core/exercises/taxonomy';
import { type ApiClient, createApiClient, signUpAccount } from '@ironweek/dev/server/api-client';
import type { Database } from '@ironweek/server/database/database';
import { updateUser } from '@ironweek/server/modules/accounts/users';

import { TEST_PASSWORD } from '../../server/test-user';

/** A user with an API client, whose methods resolve to `{ status, body }` and reject on a status of 400 or above. */
export type BrowserTestUser = User & ApiClient & { password: string; accessToken: string };

export async function createOnboardedUser(
  apiUrl: string,
  database: Database,
  overrides: Partial<Omit<User, 'id'>> = {},
): Promise<BrowserTestUser> {
  const account = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Test Lifter' };
  const { user, accessToken } = await signUpAccount(apiUrl, account);
  const profile = { onboardingCompleted: true, equipment: equipmentSchema.options, ...overrides };
  return {
    ...userSchema.parse(await updateUser(database, user.id, profile)),
    ...createApiClient(apiUrl, { accessToken, throwOnError: true }),
    password: TEST_PASSWORD,
    accessToken,
  };
}
