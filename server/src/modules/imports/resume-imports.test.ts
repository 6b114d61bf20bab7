import { buildEntity } from '@ironweek/test/fixtures/entities';
import { generateStrongExport } from '@ironweek/test/fixtures/workout-exports';
import { expectError } from '@ironweek/test/server/expect-error';
import { listSessions, postImport } from '@ironweek/test/server/imports';
import { findTablesContaining } from '@ironweek/test/server/inspect-database';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import type { PastImport } from '@ironweek/core/transfer/schemas';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { purgeDeletedAccounts } from '../accounts/deletion';
import { users } from '../accounts/tables';
import { MAX_STORED_BYTES } from '../sync/write-limits';
import { importsModule } from './routes';
import { pendingImportBatches } from './tables';

const server = await createTestServer();
const content = generateStrongExport(150_000);

await server.database.execute(
  `create function raise_fault() returns trigger language plpgsql as 'begin raise using errcode = TG_ARGV[0]; end'`,
);

/** Imports `content` while `table` raises `errorName` for the rows of every batch but the first. */
async function interruptImport(table: 'imported_entities' | 'pending_import_batches', errorName = 'disk_full') {
  const user = await createTestUser(server);
  const { sessionCount, setCount } = (await postImport(user, content, 'weightUnit=kg&dryRun=true')).body;
  await server.database.execute(`create trigger fault before insert on ${table}
    for each row when (new.batch_index > 0) execute function raise_fault(${errorName})`);
  const { status } = await postImport(user, content);
  await server.database.execute(`drop trigger fault on ${table}`);
  await server.database.execute(`update imports set created_at = now() - interval '2 minutes'`);
  expect(status).not.toBe(200);
  return { user, sessionCount, setCount };
}

async function runImportJobs(): Promise<void> {
  for (const job of importsModule.jobs ?? []) await job.run(server.context, {});
}

it('completes an interrupted import once, and accepts writes meanwhile', async () => {
  const { user, sessionCount, setCount } = await interruptImport('imported_entities');
  const interruptedImports = await listAllItems(user, '/imports');
  const session = buildEntity('session');
  await user.put(`/sessions/${session.id}`, session);

  await Promise.all([runImportJobs(), runImportJobs()]);
  expect(await listSessions(user)).toHaveLength(sessionCount + 1);
  expect(interruptedImports).toMatchObject([{ isComplete: false }]);
  expect(await listAllItems(user, '/imports')).toMatchObject([{ sessionCount, setCount, isComplete: true }]);
});

it('saves nothing of an import that is interrupted before all of its batches are stored', async () => {
  const { user } = await interruptImport('pending_import_batches');
  await runImportJobs();
  expect([await listSessions(user), await listAllItems(user, '/imports')]).toEqual([[], []]);
});

it('undoes an import with a batch that no retry can save', async () => {
  const { user } = await interruptImport('imported_entities', 'check_violation');
  expect([await listSessions(user), await listAllItems(user, '/imports')]).toEqual([[], []]);
});

it('purges an account while its import is resumed', async () => {
  const { user } = await interruptImport('imported_entities');
  await user.delete('/me', { confirmation: 'DELETE' });
  await Promise.all([runImportJobs(), purgeDeletedAccounts(server.context)]);
  expect(await findTablesContaining(server.database, user.id)).toEqual([]);
  expect(await server.database.$count(pendingImportBatches)).toBe(0);
});

it('undoes an import whose last batch exceeds the storage limit', async () => {
  const [user, referenceUser] = [await createTestUser(server), await createTestUser(server)];
  await postImport(referenceUser, content);
  const [reference] = await server.database.select().from(users).where(eq(users.id, referenceUser.id));
  const storedByteCount = MAX_STORED_BYTES - reference!.storedByteCount + 5000;
  await server.database.update(users).set({ storedByteCount }).where(eq(users.id, user.id));

  expectError(await postImport(user, content), 'storage_limit_reached');
  expect([await listSessions(user), await listAllItems(user, '/imports')]).toEqual([[], []]);
});

it('does not resume an import that was undone', async () => {
  const { user } = await interruptImport('imported_entities');
  const [pastImport] = await listAllItems<PastImport>(user, '/imports');
  await Promise.all([user.delete(`/imports/${pastImport!.id}`), runImportJobs()]);
  await runImportJobs();
  expect(await listSessions(user)).toEqual([]);
});
