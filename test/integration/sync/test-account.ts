import { getUser, updateUser } from '@ironweek/server/modules/accounts/users';
import { personalRecords } from '@ironweek/server/modules/progress/tables';
import { exerciseSummaries, sessionSummaries } from '@ironweek/server/modules/sessions/tables';
import { syncedEntities } from '@ironweek/server/modules/sync/tables';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { TestServer } from '../../server/test-server';
import { createTestUser, TEST_PASSWORD } from '../../server/test-user';
import { createSignedInPhone } from './test-phone';

/** Creates an account with one synced phone. `user` calls the API directly. */
export async function createAccountWithPhone(server: TestServer) {
  const user = await createTestUser(server);
  const credentials = { email: user.email, password: TEST_PASSWORD };
  const addPhone = () => createSignedInPhone(server.url, credentials);
  return { user, credentials, addPhone, phone: await addPhone() };
}

/** Copies one user's synced rows. The result restores them and replaces `syncEpoch`, as an operator's restore does. */
export async function backUpAccount({ database }: TestServer, userId: string): Promise<() => Promise<void>> {
  const { revision } = await getUser(database, userId);
  const backups = await Promise.all(
    [syncedEntities, sessionSummaries, exerciseSummaries, personalRecords].map(async (table) => ({
      table,
      rows: await database.select().from(table).where(eq(table.userId, userId)),
    })),
  );
  return async () => {
    await updateUser(database, userId, { revision, syncEpoch: randomUUID() });
    for (const { table, rows } of backups) {
      await database.delete(table).where(eq(table.userId, userId));
      if (rows.length > 0) await database.insert(table).values(rows);
    }
  };
}
