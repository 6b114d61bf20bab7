import type { User } from '@ironweek/core/accounts/user';
import { connectDatabase, type Database } from '@ironweek/server/database/database';
import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import { type BrowserTestUser, createOnboardedUser } from './onboarded-user';
import { collectPageProblems } from './page-problems';
import { Phone, type PhoneAddresses } from './phone';

export { type BrowserTestUser, expect };

export interface AppFixtures {
  /** The phone that shows `page`. */
  phone: Phone;
  /** Creates another phone, for a second user or device. */
  createPhone: () => Promise<Phone>;
  /** An onboarded user with a full gym and no data. */
  user: BrowserTestUser;
  /** `overrides` can set any field, including `role`, `premium` and `createdAt`. */
  createUser: (overrides?: Partial<Omit<User, 'id'>>) => Promise<BrowserTestUser>;
  /** Errors and external requests of every phone. The test fails unless it is empty at the end. */
  pageProblems: string[];
}

interface WorkerFixtures {
  addresses: PhoneAddresses;
  database: Database;
}

function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: the configuration must come from createBaseConfig`);
  return value;
}

const removeRoutes = (page: Page) => page.unrouteAll({ behavior: 'ignoreErrors' });

export const test = baseTest.extend<AppFixtures, WorkerFixtures>({
  addresses: [
    ({}, provide) => provide({ apiUrl: readVariable('TEST_API_URL'), previewUrl: readVariable('TEST_PREVIEW_URL') }),
    { scope: 'worker' },
  ],
  database: [
    async ({}, provide) => {
      const database = connectDatabase(readVariable('TEST_DATABASE_URL'));
      await provide(database);
      await database.$client.end();
    },
    { scope: 'worker' },
  ],
  async pageProblems({}, provide) {
    const problems: string[] = [];
    await provide(problems);
    expect(problems, 'errors and external requests').toEqual([]);
  },
  async phone({ page, addresses, pageProblems }, provide) {
    collectPageProblems(page, pageProblems);
    await provide(new Phone(page, addresses));
    await removeRoutes(page);
  },
  async createPhone({ browser, addresses, pageProblems }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectPageProblems(page, pageProblems);
      return new Phone(page, addresses);
    });
    await Promise.all(contexts.flatMap((context) => context.pages()).map(removeRoutes));
    await Promise.all(contexts.map((context) => context.close()));
  },
  createUser: ({ addresses, database }, provide) =>
    provide((overrides) => createOnboardedUser(addresses.apiUrl, database, overrides)),
  user: async ({ createUser }, provide) => provide(await createUser()),
});
