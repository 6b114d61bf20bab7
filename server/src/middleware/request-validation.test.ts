import { buildEntity } from '@ironweek/test/fixtures/entities';
import { expectError } from '@ironweek/test/server/expect-error';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { expect, it } from 'vitest';

const server = await createTestServer();
const user = await createTestUser(server);

it('takes null as absent for an optional field, and keeps it for a nullable one', async () => {
  const session = buildEntity('session', { endedAt: null });
  const sets = session.sets.map((set) => ({ ...set, type: null }));
  const { body } = await user.put<{ session: unknown }>(`/sessions/${session.id}`, {
    ...session,
    sets,
    exercises: null,
  });

  expect(body.session).toEqual({ ...session, userId: user.id });
});

it('applies the default of a field that is null', async () => {
  const injury = buildEntity('injury');

  expect((await user.put(`/injuries/${injury.id}`, { ...injury, treatments: null })).body).toMatchObject({
    treatments: [],
  });
});

it('refuses null as a required field, an array element or the body', async () => {
  expectError(await user.put('/metrics/2025-01-01', { updatedAt: null }), 'invalid_request');
  expectError(await user.patch('/me', { equipment: ['barbell', null] }), 'invalid_request');
  expectError(await user.patch('/me', null), 'invalid_request');
});

it('takes an empty query parameter as absent', async () => {
  const log = buildEntity('water');
  await user.put(`/water/${log.id}`, log);

  expect((await user.get('/water?date=&from=&to=&cursor=&limit=')).body).toMatchObject({ items: [log] });
  expect((await user.delete(`/water/${log.id}?updatedAt=`)).status).toBe(204);
});
