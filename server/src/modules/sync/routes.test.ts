import type { ChangePage } from '@ironweek/core/sync/changes';
import { ENTITY_TYPES, getEntityDefinition, getEntityKey, getEntityPath } from '@ironweek/core/sync/registry';
import { buildEntity, buildTimestamp } from '@ironweek/test/fixtures/entities';
import { expectError } from '@ironweek/test/server/expect-error';
import { listAllItems } from '@ironweek/test/server/list-all-items';
import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser } from '@ironweek/test/server/test-user';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { MAX_PAGE_BYTES } from './queries';
import { saveEntities } from './service';

type Change = ChangePage['items'][number];

const server = await createTestServer();
const owner = await createTestUser(server);
const stranger = await createTestUser(server);

describe.each(ENTITY_TYPES)('the routes of %s', (type) => {
  const { path: listPath, keyField, ownerField = 'userId' } = getEntityDefinition(type);
  const entity = buildEntity(type, { updatedAt: '2100-01-01T00:00:00.000Z' });
  const key = getEntityKey(type, entity);
  const path = getEntityPath(type, key);
  const expectedBody = { ...entity, [ownerField]: owner.id };

  it('store a body without the key, and return it to its owner only', async () => {
    expect((await owner.put(path, { ...entity, [keyField ?? '']: undefined })).status).toBe(200);
    expect((await owner.get(path)).body).toMatchObject(expectedBody);
    expectError(await stranger.get(path), 'not_found');
    if (keyField === null) return;
    expect(await listAllItems(owner, listPath)).toMatchObject([expectedBody]);
    expect(await listAllItems(stranger, listPath)).toEqual([]);
  });

  if (keyField === 'id') {
    it("refuse another user's id", async () => {
      expectError(await stranger.put(path, entity), 'conflict');
      expectError(await stranger.delete(path), 'conflict');
      expect((await owner.get(path)).body).toMatchObject(expectedBody);
    });
  }

  if (type !== 'achievement') {
    it('keep a tombstone that a late retry does not undo', async () => {
      expect((await owner.delete(path)).status).toBe(204);
      const tombstone = { deleted: true, updatedAt: '2100-01-01T00:00:00.001Z' };
      expect((await owner.put(path, entity)).body).toMatchObject(
        type === 'session' ? { session: tombstone } : tombstone,
      );
      expectError(await owner.get(path), 'not_found');
      expect((await listAllItems<Change>(owner, '/sync/changes')).find((change) => change.type === type)).toMatchObject(
        {
          key,
          entity: null,
          ...tombstone,
        },
      );
    });
  }
});

describe('a synced write', () => {
  it('answers an outdated save or deletion with the stored version', async () => {
    const log = buildEntity('water', { ml: 500, updatedAt: buildTimestamp(10) });
    await owner.put(`/water/${log.id}`, log);
    for (const updatedAt of [buildTimestamp(9), buildTimestamp(10)]) {
      expect((await owner.put(`/water/${log.id}`, { ...log, ml: 1, updatedAt })).body).toMatchObject(log);
      expect((await owner.delete(`/water/${log.id}?updatedAt=${updatedAt}`)).body).toMatchObject(log);
    }
  });

  it('keeps a deletion that arrives before the save, until a newer save', async () => {
    const log = buildEntity('water');
    await owner.delete(`/water/${log.id}?updatedAt=${buildTimestamp(1)}`);
    expect((await owner.put(`/water/${log.id}`, log)).body).toMatchObject({ deleted: true });
    expect((await owner.put(`/water/${log.id}`, { ...log, updatedAt: buildTimestamp(2) })).body).toMatchObject({
      ml: 250,
    });
  });

  it('takes the key from the path, and validates it and the body', async () => {
    const metric = buildEntity('metric');
    expect((await owner.put('/metrics/2025-01-02', metric)).body).toMatchObject({ date: '2025-01-02' });
    expectError(await owner.put('/metrics/2025-02-30', metric), 'invalid_request');
    expectError(await owner.put('/metrics/2025-01-02', { ...metric, energy: 6 }), 'invalid_request');
  });

  it('lets only the server set assignedByCoachId, which survives an edit and an undone deletion', async () => {
    const routine = buildEntity('routine', { assignedByCoachId: stranger.id });
    const path = `/routines/${routine.id}`;
    expect((await owner.put(path, routine)).body).toMatchObject({ assignedByCoachId: null });

    await server.database.transaction((transaction) => saveEntities(transaction, owner.id, 'routine', [routine]));
    await owner.delete(path);
    const { body } = await owner.put(path, { ...routine, assignedByCoachId: null, updatedAt: '2100-01-01T00:00:00Z' });
    expect(body).toMatchObject({ assignedByCoachId: stranger.id });
  });
});

describe('an entity list', () => {
  it('pages latest first, within a date range', async () => {
    const user = await createTestUser(server);
    for (const day of [3, 1, 4, 2]) await user.put(`/metrics/2025-01-0${day}`, buildEntity('metric'));
    const listDates = async (query: string) =>
      (await listAllItems<{ date: string }>(user, `/metrics${query}`, 2)).map(({ date }) => date);
    expect(await listDates('')).toEqual(['2025-01-04', '2025-01-03', '2025-01-02', '2025-01-01']);
    expect(await listDates('?from=2025-01-02&to=2025-01-03')).toEqual(['2025-01-03', '2025-01-02']);
    expect(await listDates('?date=2025-01-02')).toEqual(['2025-01-02']);
  });
});

describe('/plan', () => {
  it('keeps one version per effectiveDate and returns the one in force', async () => {
    const user = await createTestUser(server);
    expect((await user.get('/plan')).body).toMatchObject({ days: [] });
    for (const effectiveDate of ['2024-01-01', '2025-01-01', '2150-01-01']) {
      await user.put('/plan', buildEntity('planVersion', { effectiveDate }));
    }
    const days = [{ weekday: 3, isRest: true }];
    await user.put('/plan', { effectiveDate: '2025-01-01', days, updatedAt: buildTimestamp(1) });

    expect((await user.get('/plan')).body).toMatchObject({ effectiveDate: '2025-01-01', days });
    expect((await user.get('/plan?date=2024-06-01')).body).toMatchObject({ effectiveDate: '2024-01-01' });
    expect(await listAllItems(user, '/plan/versions')).toHaveLength(3);
  });
});

it.each(['/sync/changes', '/sessions'])('GET %s ends a page at MAX_PAGE_BYTES, and loses no entity', async (path) => {
  const user = await createTestUser(server);
  const exercises = range(100).map((exerciseIndex) => ({
    exerciseIndex,
    exerciseId: 'push-up',
    notes: 'ä'.repeat(2000),
  }));
  const sessions = range(7).map(() => buildEntity('session', { state: 'discarded', exercises }));
  await server.database.transaction((transaction) => saveEntities(transaction, user.id, 'session', sessions));
  const expectedLength = Math.ceil(MAX_PAGE_BYTES / Buffer.byteLength(JSON.stringify(sessions[0])));

  expect((await user.get<{ items: unknown[] }>(path)).body.items).toHaveLength(expectedLength);
  expect(await listAllItems(user, path, 100)).toHaveLength(sessions.length);
});

describe('GET /sync/changes', () => {
  it('misses no write that commits while a reader follows the cursor', async () => {
    const user = await createTestUser(server);
    const logs = range(40).map(() => buildEntity('water'));
    let isWriting = true;
    const writes = Promise.all(logs.map((log) => user.put(`/water/${log.id}`, log))).finally(() => (isWriting = false));

    const keys: string[] = [];
    for (let cursor = '', isComplete = false; !isComplete;) {
      const wasWriting = isWriting;
      const { body } = await user.get<ChangePage>(`/sync/changes?limit=7&cursor=${cursor}`);
      keys.push(...body.items.map((change) => change.key));
      cursor = body.syncCursor;
      isComplete = !wasWriting && body.nextCursor === null;
    }
    await writes;
    expect(keys.sort()).toEqual(logs.map((log) => log.id).sort());
    expect((await user.get('/sync/changes?limit=7')).body).toMatchObject({ remainingCount: 33 });
  });

  it('returns the public fields of the user', async () => {
    expect((await owner.get<ChangePage>('/sync/changes')).body.user).toEqual((await owner.get('/me')).body);
  });

  it('refuses a malformed cursor', async () => {
    expectError(await owner.get('/sync/changes?cursor=nonsense'), 'invalid_cursor');
  });
});
