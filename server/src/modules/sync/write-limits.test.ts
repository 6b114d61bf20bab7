import { ENTITY_TYPES, getEntityDefinition } from '@ironweek/core/sync/registry';
import { buildEntity } from '@ironweek/test/fixtures/entities';
import { expectError } from '@ironweek/test/server/expect-error';
import { putTestEntity } from '@ironweek/test/server/put-entity';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { range } from 'es-toolkit/math';
import { expect, it } from 'vitest';
import { getUser, updateUser } from '../accounts/users';
import { saveEntities } from './service';
import { MAX_ENTITY_COUNTS, MAX_STORED_BYTES, ROW_OVERHEAD_BYTES } from './write-limits';

const server = await createTestServer();
const user = await createTestUser(server);

it('refuses a new entity at the limit of its type, and still accepts edits and deletions', async () => {
  const injuries = range(MAX_ENTITY_COUNTS.injury!).map(() => buildEntity('injury'));
  await server.database.transaction((transaction) => saveEntities(transaction, user.id, 'injury', injuries));
  const injury = buildEntity('injury', { updatedAt: '2100-01-01T00:00:00.000Z' });
  const storedPath = `/injuries/${injuries[0]!.id}`;

  expectError(await user.put(`/injuries/${injury.id}`, injury), 'entity_limit_reached');
  expectError(await user.get(`/injuries/${injury.id}`), 'not_found');
  expect((await user.put(storedPath, injury)).status).toBe(200);
  expect((await user.delete(storedPath)).status).toBe(204);
  expect((await user.put(`/injuries/${injury.id}`, injury)).status).toBe(200);
});

it('limits every type whose key the client chooses freely', () => {
  const unlimitedTypes = ENTITY_TYPES.filter((type) => !MAX_ENTITY_COUNTS[type]);
  expect(new Set(unlimitedTypes.map((type) => getEntityDefinition(type).keyField))).toEqual(new Set(['date', null]));
});

it('refuses growth past the storage quota, from a client or an import, until a deletion frees space', async () => {
  const owner = await createTestUser(server);
  const { id } = await putTestEntity(owner, 'injury', { description: 'é'.repeat(900) });
  const { storedByteCount } = await getUser(server.database, owner.id);
  await updateUser(server.database, owner.id, { storedByteCount: MAX_STORED_BYTES });
  const log = buildEntity('water');

  expectError(await owner.put(`/water/${log.id}`, log), 'storage_limit_reached');
  expectError(await owner.delete(`/water/${log.id}`), 'storage_limit_reached');
  await expect(
    server.database.transaction((transaction) =>
      saveEntities(transaction, owner.id, 'session', [buildEntity('session')]),
    ),
  ).rejects.toMatchObject({ code: 'storage_limit_reached' });

  expect((await owner.delete(`/injuries/${id}`)).status).toBe(204);
  const expectedByteCount = MAX_STORED_BYTES - storedByteCount + ROW_OVERHEAD_BYTES + 'null'.length;
  expect(await getUser(server.database, owner.id)).toMatchObject({ storedByteCount: expectedByteCount });
  expect((await owner.put(`/water/${log.id}`, log)).status).toBe(200);
});

it('accepts only an updatedAt that a server write can supersede', async () => {
  const routine = buildEntity('routine', { updatedAt: '2198-12-31T23:59:59.999Z' });
  const path = `/routines/${routine.id}`;
  expectError(await user.put(path, { ...routine, updatedAt: '2199-12-31T23:59:59.999Z' }), 'invalid_request');

  await user.put(path, routine);
  await server.database.transaction((transaction) => saveEntities(transaction, user.id, 'routine', [routine]));
  expect((await user.get(path)).body).toMatchObject({ updatedAt: '2199-01-01T00:00:00.000Z' });
});
