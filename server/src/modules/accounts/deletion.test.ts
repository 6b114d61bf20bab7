import { readdir } from 'node:fs/promises';
import { expectError } from '@ironweek/test/server/expect-error';
import { findTablesContaining, listTableNames } from '@ironweek/test/server/inspect-database';
import { uploadTestPhoto } from '@ironweek/test/server/test-photos';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, signInTestUser, TEST_PASSWORD } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { purgeDeletedAccounts } from './deletion';
import { deleteExpiredLogins } from './logins';
import { refreshTokens } from './tables';

const CONFIRMATION = { confirmation: 'DELETE' };
const server = await createTestServer();
const { database, context } = server;

describe('DELETE /me', () => {
  it.each([undefined, { confirmation: 'delete' }])('refuses the body %j', async (body) => {
    const user = await createTestUser(server);

    expectError(await user.delete('/me', body), 'invalid_request');
    expect((await user.get('/me')).status).toBe(200);
  });

  it('ends every login, refuses sign-in and frees the email, before the purge', async () => {
    const user = await createTestUser(server);
    const otherDevice = await signInTestUser(server, user);
    const credentials = { email: user.email, password: TEST_PASSWORD };

    expect((await user.delete('/me', CONFIRMATION)).status).toBe(204);
    expectError(await otherDevice.get('/me'), 'unauthorized');
    expectError(await server.post('/auth/refresh', { refreshToken: otherDevice.refreshToken }), 'account_deleted');
    expectError(await server.post('/auth/login', credentials), 'invalid_credentials');
    const signUp = await server.post('/auth/signup', { ...credentials, displayName: 'Sam', disclaimerAccepted: true });
    expect(signUp.status).toBe(200);
  });
});

describe('purgeDeletedAccounts', () => {
  it('removes the rows and photos of deleted accounts only', async () => {
    const [user, otherUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    await user.patch('/me', { avatarUrl: await uploadTestPhoto(user) });
    const otherPhotoUrl = await uploadTestPhoto(otherUser);
    await user.delete('/me', CONFIRMATION);
    await purgeDeletedAccounts(context);

    expect(await findTablesContaining(database, user.id)).toEqual([]);
    expect(await findTablesContaining(database, user.email)).toEqual([]);
    expect(await readdir(context.config.MEDIA_DIRECTORY)).not.toContain(user.id);
    expect((await otherUser.get(otherPhotoUrl)).status).toBe(200);
  });

  it('leaves a phone that returns years later the answer account_deleted', async () => {
    const user = await createTestUser(server);
    const { refreshToken } = await signInTestUser(server, user);
    await user.delete('/me', CONFIRMATION);
    await purgeDeletedAccounts(context);
    await database.update(refreshTokens).set({ createdAt: sql`now() - interval '2 years'` });
    await deleteExpiredLogins(context);

    expectError(await server.post('/auth/refresh', { refreshToken }), 'account_deleted');
  });

  it('completes on the next run after a failure between the files and the commit', async () => {
    const user = await createTestUser(server);
    await uploadTestPhoto(user);
    await user.delete('/me', CONFIRMATION);
    await database.execute(sql`
      create function fail_commit() returns trigger language plpgsql as 'begin raise exception ''injected''; end';
      create constraint trigger fail_commit after delete on users initially deferred
        for each row execute function fail_commit()`);
    await expect(purgeDeletedAccounts(context)).rejects.toThrow('failed');
    expect(await findTablesContaining(database, user.id)).toContain('users');

    await database.execute(sql`drop function fail_commit cascade`);
    await purgeDeletedAccounts(context);
    expect(await findTablesContaining(database, user.id)).toEqual([]);
  });
});

describe('the database schema', () => {
  it('cascades from users to every table that can hold personal data', async () => {
    const { rows } = await database.execute<{ name: string }>(sql`
      with recursive purged (table_id) as (
        select 'users'::regclass::oid
        union
        select conrelid from pg_constraint join purged on confrelid = table_id where confdeltype = 'c'
      )
      select relname as name from purged join pg_class on pg_class.oid = table_id`);
    const retainedNames = (await listTableNames(database)).filter((name) => !rows.some((row) => row.name === name));

    // A table belongs in this list only if it holds nothing that identifies or describes a user.
    expect(retainedNames).toEqual([
      'food_catalog_versions',
      'food_terms',
      'foods',
      'logins',
      'rate_limits',
      'refresh_tokens',
    ]);
  });

  it('has no foreign key that can block the purge', async () => {
    const { rows } = await database.execute(sql`
      select conname from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace and confdeltype not in ('c', 'n')`);

    expect(rows).toEqual([]);
  });

  it('has a foreign key on every column that names a user', async () => {
    const { rows } = await database.execute(sql`
      select relname, attname from pg_attribute join pg_class on pg_class.oid = attrelid
      where relkind = 'r' and relnamespace = 'public'::regnamespace
        and attname ~ '(user|owner|author|actor|recipient|coach|trainee|followe[er]|blocke[dr]|reporter|moderator)_id$'
        and not exists (select from pg_constraint where contype = 'f' and conrelid = attrelid and attnum = any (conkey))`);

    expect(rows).toEqual([]);
  });
});
