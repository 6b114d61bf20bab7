import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request as createRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createApiClient, signUpAccount } from '@ironweek/dev/server/api-client';
import { connectDatabase } from '@ironweek/server/database/database';
import { sql } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildFakeReceipt } from '../fakes/fake-receipts';
import { expectError } from './expect-error';
import { findTablesContaining } from './inspect-database';
import { createDeployment, type ServerProcess } from './production-server';
import { uploadTestPhoto } from './test-photos';
import { TEST_PASSWORD } from './test-user';

const receivedMail: string[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, done) {
    receivedMail.push(await text(stream));
    done();
  },
});
const deployment = await createDeployment();
const database = connectDatabase(deployment.environment.DATABASE_URL);
let server: ServerProcess;
let secondServer: ServerProcess;

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const settings = { SMTP_URL: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}` };
  [server, secondServer] = await Promise.all([deployment.startServer(settings), deployment.startServer(settings)]);
});

afterAll(async () => {
  smtpServer.close();
  await database.$client.end();
  await deployment.remove();
});

async function createUser() {
  const account = { email: `${randomUUID()}@example.com`, password: TEST_PASSWORD, displayName: 'Sam' };
  const { user, accessToken } = await signUpAccount(server.url, account);
  return { ...user, ...createApiClient(server.url, { accessToken }) };
}

it('applies each migration once when two processes start together', async () => {
  const fileNames = await readdir(join(deployment.directory, 'server/migrations'));
  const { rowCount } = await database.execute(sql`select from drizzle.__drizzle_migrations`);

  expect(rowCount).toBe(fileNames.filter((name) => name.endsWith('.sql')).length);
});

it('refuses to start with a weak secret, and names the variable', async () => {
  await expect(deployment.startServer({ TOKEN_SECRET: 'secret' })).rejects.toThrow(
    /^Invalid configuration:\s+TOKEN_SECRET/,
  );
});

it('holds nothing from dev/ or test/, and refuses the billing fake’s receipts', async () => {
  const bundle = await readFile(join(deployment.directory, 'server/bin/main.js'), 'utf8');
  const workspaces = new Set(bundle.match(/(?<=^\/\/ )\w+(?=\/)/gm));
  const user = await createUser();

  expect(workspaces).toContain('server');
  expect(workspaces).not.toContain('dev');
  expect(workspaces).not.toContain('test');
  expectError(await user.post('/me/premium', buildFakeReceipt('1')), 'purchases_unavailable');
});

it('delivers a reset code over SMTP', async () => {
  const { email, post } = await createUser();
  await post('/auth/password-reset/codes', { email });
  await expect.poll(() => receivedMail).toEqual([expect.stringContaining(`To: ${email}`)]);

  const code = /password: (\d+)/.exec(receivedMail[0]!)?.[1];
  expect((await post('/auth/password-reset', { email, code, newPassword: 'front-squat-friday' })).status).toBe(200);
});

it('purges a deleted account in the background', async () => {
  const user = await createUser();
  await user.patch('/me', { avatarUrl: await uploadTestPhoto(user) });
  expect(await readdir(deployment.environment.MEDIA_DIRECTORY!)).toEqual([user.id]);
  await user.delete('/me', { confirmation: 'DELETE' });

  await expect.poll(() => findTablesContaining(database, user.id)).toEqual([]);
  expect(await readdir(deployment.environment.MEDIA_DIRECTORY!)).toEqual([]);
});

it('completes a request in progress after SIGTERM, and exits with status 0', async () => {
  const { email } = await createUser();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = createRequest(`${secondServer.url}/auth/login`, { method: 'POST', headers });
  await once(request, 'continue');
  const exitCode = secondServer.stop();
  await expect.poll(() => fetch(`${secondServer.url}/health`).catch(() => 'refused')).toBe('refused');

  const [response] = (await once(request.end(JSON.stringify({ email, password: TEST_PASSWORD })), 'response')) as [
    IncomingMessage,
  ];
  expect(response.resume().statusCode).toBe(200);
  expect(await exitCode).toBe(0);
});
