import { getDatabaseName, replaceDatabaseName } from '@ironweek/dev/server/local-databases';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { sql } from 'drizzle-orm';
import type { Client, PoolClient } from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { lockUser, updateUser } from '../modules/accounts/users';
import { connectDatabase } from './database';

const server = await createTestServer({
  environment: { LOG_LEVEL: 'silent', DATABASE_POOL_SIZE: '2' },
  configureApp(app) {
    app.post('/interrupted-write', (request) =>
      app.context.database.transaction(async (transaction) => {
        await updateUser(transaction, request.user.id, { displayName: 'Uncommitted' });
        await transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
      }),
    );
    app.post('/blocked-write', (request) =>
      app.context.database.transaction(async (transaction) => {
        await transaction.execute(sql`set local lock_timeout = 1`);
        await lockUser(transaction, request.user.id);
      }),
    );
  },
});
const user = await createTestUser(server);
const pool = server.database.$client;

it('answers 503 and rolls back when the connection is cut during a transaction', async () => {
  for (let index = 0; index < 3; index++) expectError(await user.post('/interrupted-write'), 'service_unavailable');

  expect((await user.get('/me')).body).toMatchObject({ displayName: user.displayName });
});

it('bounds the time for which a connection waits for a lock, or holds one while idle', async () => {
  const { rows } = await server.database.execute(sql`
    select current_setting('lock_timeout') as waiting, current_setting('idle_in_transaction_session_timeout') as idle`);
  expect(rows).toEqual([{ waiting: '30s', idle: '1min' }]);

  await server.database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    expectError(await user.post('/blocked-write'), 'service_unavailable');
  });
});

it('releases a connection that is cut before BEGIN', async () => {
  pool.once('acquire', (client) => void (client as PoolClient & Client).end());

  await expect(server.database.transaction(async () => {})).rejects.toThrow('not queryable');
  expect(pool.totalCount).toBe(pool.idleCount);
});

it('answers 503, never 401, while the database refuses connections, and then recovers', async () => {
  const name = getDatabaseName(server.context.config.DATABASE_URL);
  const maintenance = connectDatabase(replaceDatabaseName(server.context.config.DATABASE_URL, 'postgres'));
  onTestFinished(() => maintenance.$client.end());
  await maintenance.execute(sql`alter database ${sql.identifier(name)} allow_connections false`);
  await maintenance.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = ${name}`);
  await expect.poll(() => pool.totalCount).toBe(0);

  expectError(await server.get('/health'), 'service_unavailable');
  expectError(await user.get('/me'), 'service_unavailable');
  expectError(await server.post('/auth/refresh', { refreshToken: user.refreshToken }), 'service_unavailable');
  expectError(await server.post('/auth/login', { email: user.email, password: 'any' }), 'service_unavailable');

  await maintenance.execute(sql`alter database ${sql.identifier(name)} allow_connections true`);
  expect((await user.get('/me')).status).toBe(200);
});
