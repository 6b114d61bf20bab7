import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { expect, it } from 'vitest';
import { getUser } from '../modules/accounts/users';
import { runAdminCommand } from './admin-commands';

const server = await createTestServer();
const user = await createTestUser(server);

function runCommand(...commandLine: string[]) {
  return runAdminCommand(server.context, commandLine);
}

it('grants and revokes staff', async () => {
  await runCommand('grant-staff', user.email.toUpperCase());
  expect((await user.get('/me')).body).toMatchObject({ role: 'staff' });

  await runCommand('revoke-staff', user.email);
  expect((await user.get('/me')).body).toMatchObject({ role: 'trainee' });
});

it('issues a reset code that works on a server without mail', async () => {
  const { email } = await createTestUser(server);
  const code = (await runCommand('issue-reset-code', email)).split(' ').at(-1);

  expect((await server.get('/auth/password-reset')).body).toEqual({ available: false });
  expect((await server.post('/auth/password-reset', { email, code, newPassword: 'front-squat-friday' })).status).toBe(
    200,
  );
});

it('replaces syncEpoch', async () => {
  const { syncEpoch } = await getUser(server.database, user.id);
  await runCommand('rotate-sync-epoch');

  expect((await getUser(server.database, user.id)).syncEpoch).not.toBe(syncEpoch);
});

it.each([
  [[], 'Usage'],
  [['grant-staff'], 'Usage'],
  [['rotate-sync-epoch', '--help'], 'Usage'],
  [['grant-staff', 'unknown@example.com'], 'No account has the email unknown@example.com'],
])('refuses %j', async (commandLine, expectedMessage) => {
  await expect(runCommand(...commandLine)).rejects.toThrow(expectedMessage);
});
