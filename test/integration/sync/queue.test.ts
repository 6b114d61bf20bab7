import { computeBackoffMs } from '@ironweek/app/services/sync/sync-scheduler';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { buildSet } from '../../fixtures/training-history';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import { createTestUser } from '../../server/test-user';
import type { NetworkFault } from './faulty-network';
import { backUpAccount, createAccountWithPhone } from './test-account';

const server = await createTestServer();
const YEAR_MS = 365 * 86_400_000;

describe('a transient failure', async () => {
  const { phone, user } = await createAccountWithPhone(server);

  it.each<NetworkFault>(['offline', 'lost_response', 'html_response', 500, 503, 408, 429])(
    '(%s) leaves the entry pending until a later pass',
    async (fault) => {
      const log = await phone.entities.save('water', buildEntity('water'));
      phone.network.faults = [fault];
      await phone.sync();
      expect(phone.queueEntries).toMatchObject([{ failure: null }]);
      expect(phone.engine.status.error).not.toBeNull();

      await phone.sync();
      expect(phone.queueEntries).toEqual([]);
      expect((await user.get(`/water/${log.id}`)).body).toMatchObject(log);
    },
  );

  it('of a write does not stop the pull', async () => {
    const routine = buildEntity('routine');
    await user.put(`/routines/${routine.id}`, routine);
    await phone.entities.save('water', buildEntity('water'));
    phone.network.faults = [500];
    await phone.sync();
    expect(phone.entities.list('routine')).toEqual([routine]);
  });

  it('is reported as a timeout after 10 s', async () => {
    phone.network.faults = ['lost_response'];
    await phone.sync();
    expect(phone.engine.status.error).toMatchObject({ code: 'timeout', message: expect.stringContaining('10000ms') });
  });

  it('is followed by an exponential, capped delay with jitter', () => {
    expect([1, 2, 3, 8, 5000].map((failureCount) => computeBackoffMs(failureCount, 1))).toEqual([
      1000, 2000, 4000, 120_000, 120_000,
    ]);
    expect(computeBackoffMs(3, 0)).toBe(2000);
  });
});

describe('a refused write', () => {
  it('is marked failed with the reason; its dependents wait and the rest continue, until it is discarded', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const routine = buildEntity('routine');
    await (await createTestUser(server)).put(`/routines/${routine.id}`, routine);
    await phone.entities.save('routine', routine);
    await phone.entities.save('session', buildEntity('session', { routineId: routine.id }));
    await phone.entities.save('water', buildEntity('water'));
    await phone.sync();
    await phone.launch();
    expect(phone.queueEntries).toMatchObject([
      { mutation: { type: 'routine' }, failure: { code: 'conflict', status: 409 } },
      { mutation: { type: 'session' }, failure: null },
    ]);
    expect(await listAllItems(user, '/water')).toHaveLength(1);

    await phone.engine.discardEntry(phone.queueEntries[0]!);
    await phone.sync();
    expect(phone.entities.list('routine')).toEqual([]);
    expect(await listAllItems(user, '/sessions')).toHaveLength(1);
  });

  it.each([
    ['retry', 'Refused'],
    ['edit', 'Edited'],
    ['discard', 'Push'],
  ])('is resolved by %s, which leaves the name %s', async (action, expectedName) => {
    const { phone, user } = await createAccountWithPhone(server);
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    await phone.sync();
    await phone.entities.save('routine', { ...routine, name: 'Refused' });
    phone.network.faults = [422];
    await phone.sync();

    if (action === 'retry') await phone.engine.retryEntry(phone.queueEntries[0]!);
    if (action === 'edit') await phone.entities.save('routine', { ...routine, name: 'Edited' });
    if (action === 'discard') await phone.engine.discardEntry(phone.queueEntries[0]!);
    await phone.sync();
    expect(phone.queueEntries).toEqual([]);
    expect(phone.entities.list('routine')).toMatchObject([{ name: expectedName }]);
    expect(await listAllItems(user, '/routines')).toMatchObject([{ name: expectedName }]);
  });
});

describe('the queue', () => {
  it('sends in order across a restart, and an entity before those that refer to it', async () => {
    const { phone } = await createAccountWithPhone(server);
    const log = await phone.entities.save('water', buildEntity('water'));
    const session = await phone.entities.save('session', buildEntity('session'));
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    await phone.entities.save('session', { ...session, routineId: routine.id });
    await phone.launch();
    const injury = await phone.entities.save('injury', buildEntity('injury'));
    await phone.sync();
    expect(phone.network.requestLog.filter((request) => request.startsWith('PUT'))).toEqual([
      `PUT /water/${log.id}`,
      `PUT /routines/${routine.id}`,
      `PUT /sessions/${session.id}`,
      `PUT /injuries/${injury.id}`,
    ]);
  });

  it('stores one session for three saves and a lost response, and 500 ml for two taps', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const session = buildEntity('session');
    await Promise.all(range(3).map(() => phone.entities.save('session', session)));
    await Promise.all(range(2).map(() => phone.entities.save('water', buildEntity('water'))));
    phone.network.faults = ['lost_response'];
    await phone.sync();
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toHaveLength(1);
    expect(await listAllItems(user, '/water')).toMatchObject([{ ml: 250 }, { ml: 250 }]);
  });

  it('dequeues only the version that was sent', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const log = await phone.entities.save('water', buildEntity('water'));
    phone.network.runBeforeNextResponse = () => phone.entities.save('water', { ...log, ml: 330 });
    await phone.sync();
    expect(await listAllItems(user, '/water')).toMatchObject([{ ml: 330 }]);
  });

  it('shows a queued write over a pulled version, and adopts the stored version when it was outdated', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const [edited, deleted] = [
      await phone.entities.save('routine', buildEntity('routine')),
      await phone.entities.save('routine', buildEntity('routine')),
    ];
    const updatedAt = new Date(Date.now() + YEAR_MS).toISOString();
    await user.put(`/routines/${edited.id}`, { ...edited, name: 'Newer', updatedAt });
    await user.delete(`/routines/${deleted.id}?updatedAt=${updatedAt}`);
    phone.network.faults = [503];
    await phone.sync();
    expect(phone.entities.list('routine')).toEqual([edited, deleted]);

    await phone.sync();
    expect(phone.entities.list('routine')).toMatchObject([{ name: 'Newer' }]);
    expect(await listAllItems(user, '/routines')).toMatchObject([{ name: 'Newer' }]);
  });

  it('saves a session and a meal from their snapshots when what they name is gone', async () => {
    const { phone, addPhone } = await createAccountWithPhone(server);
    const exercise = await phone.entities.save(
      'customExercise',
      buildEntity('customExercise', { loadType: 'assisted' }),
    );
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    const food = await phone.entities.save('customFood', buildEntity('customFood'));
    await phone.sync();
    await phone.entities.delete('customExercise', exercise.id);
    await phone.entities.delete('routine', routine.id);
    await phone.entities.delete('customFood', food.id);
    const session = await phone.entities.save('session', {
      ...buildEntity('session', { routineId: routine.id, name: routine.name }),
      exercises: [{ exerciseId: exercise.id, exerciseIndex: 0, name: exercise.name, loadType: 'assisted' }],
      sets: [buildSet(30, 8, { exerciseId: exercise.id })],
    });
    const meal = await phone.entities.save(
      'meal',
      buildEntity('meal', { foodId: food.id, photoUrl: `/media/${food.id}` }),
    );
    await phone.sync();

    const otherPhone = await addPhone();
    expect(await otherPhone.listAll('session')).toEqual([session]);
    expect(otherPhone.entities.listSessionSummaries()).toMatchObject([
      { exercises: [{ loadType: 'assisted', name: exercise.name }] },
    ]);
    expect(await otherPhone.listAll('meal')).toEqual([{ ...meal, photoUrl: null }]);
  });

  it('leaves a session and a meal unchanged when what they name is edited, and then deleted', async () => {
    const { phone, addPhone } = await createAccountWithPhone(server);
    const { entities } = phone;
    const exercise = await entities.save('customExercise', buildEntity('customExercise'));
    const routine = await entities.save('routine', buildEntity('routine'));
    const food = await entities.save('customFood', buildEntity('customFood'));
    const sets = [{ ...buildSet(60, 5), exerciseId: exercise.id }];
    await entities.save('session', buildEntity('session', { routineId: routine.id, sets }));
    await entities.save('meal', buildEntity('meal', { foodId: food.id, source: 'custom' }));
    await phone.sync();
    const readHistory = (source: typeof phone) => Promise.all([source.listAll('session'), source.listAll('meal')]);
    const expectedHistory = await readHistory(phone);

    await entities.save('customExercise', { ...exercise, name: 'Renamed' });
    await entities.save('routine', { ...routine, name: 'Renamed' });
    await entities.save('customFood', { ...food, name: 'Renamed', kcalPer100g: food.kcalPer100g + 1 });
    await phone.sync();
    expect(await readHistory(await addPhone())).toEqual(expectedHistory);

    await entities.delete('customExercise', exercise.id);
    await entities.delete('routine', routine.id);
    await entities.delete('customFood', food.id);
    await phone.sync();
    expect(phone.queueEntries).toEqual([]);
    expect(await readHistory(await addPhone())).toEqual(expectedHistory);
  });

  it('merges profile edits made offline, and sends them later', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    await Promise.all([
      phone.engine.profile.update({ units: 'lb' }),
      phone.engine.profile.update({ goal: 'strength' }),
    ]);
    await user.patch('/me', { displayName: 'Renamed elsewhere' });
    await phone.launch();
    expect(phone.engine.profile.getUser()).toMatchObject({ units: 'lb', goal: 'strength' });

    await phone.sync();
    expect(phone.engine.profile.getUser()).toEqual((await user.get('/me')).body);
    expect(phone.engine.profile.getUser()).toMatchObject({
      units: 'lb',
      goal: 'strength',
      displayName: 'Renamed elsewhere',
    });
  });

  it('keeps a user that was confirmed during a pull over the older user of that pull', async () => {
    const { phone } = await createAccountWithPhone(server);
    const { profile } = phone.engine;
    phone.network.runBeforeNextResponse = async () =>
      profile.setConfirmedUser(
        await phone.account.client.request({ method: 'POST', url: '/coach/enrollment', data: {} }),
      );
    await phone.sync();
    expect(profile.getUser().role).toBe('coach');
  });

  it('keeps the identity of what a confirmation did not change', async () => {
    const { phone } = await createAccountWithPhone(server);
    const session = await phone.entities.save('session', buildEntity('session'));
    const summaries = phone.entities.listSessionSummaries();
    await phone.sync();
    expect(phone.entities.listSessionSummaries()).toBe(summaries);
    expect(phone.entities.get('session', session.id)).toBe(session);
  });
});

describe('two phones', () => {
  it('each receive the session that the other finished offline', async () => {
    const { phone, addPhone } = await createAccountWithPhone(server);
    const phones = [phone, await addPhone()];
    for (const { entities } of phones) await entities.save('session', buildEntity('session'));
    for (const syncingPhone of [...phones, phone]) await syncingPhone.sync();
    expect(phones.map(({ entities }) => entities.listSessionSummaries().length)).toEqual([2, 2]);
  });

  it('keep an edit and an undo made on the phone with the slower clock', async () => {
    const { phone, addPhone, user } = await createAccountWithPhone(server);
    phone.getNowMs = () => Date.now() + YEAR_MS;
    const session = await phone.entities.save('session', buildEntity('session'));
    await phone.sync();

    const slowPhone = await addPhone();
    const deletedSession = await slowPhone.entities.delete('session', session.id);
    await slowPhone.sync();
    expect(await listAllItems(user, '/sessions')).toEqual([]);
    await slowPhone.entities.save('session', { ...deletedSession!, name: 'Restored' });
    await slowPhone.sync();
    expect(await listAllItems(user, '/sessions')).toMatchObject([{ name: 'Restored' }]);
  });

  it('keep showing an open session that the other moved to another month', async () => {
    const { phone, addPhone } = await createAccountWithPhone(server);
    const session = await phone.entities.save('session', buildEntity('session'));
    await phone.sync();
    const otherPhone = await addPhone();
    await otherPhone.entities.load('session', session.id);

    const movedSession = await phone.entities.save('session', { ...session, date: '2024-06-01' });
    await phone.sync();
    await otherPhone.sync();
    expect(otherPhone.entities.get('session', session.id)).toEqual(movedSession);
  });
});

describe('a server restored from a backup', () => {
  it('receives the saves, edits and deletions that it lost', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    const log = await phone.entities.save('water', buildEntity('water'));
    await phone.sync();
    const restoreBackup = await backUpAccount(server, user.id);
    await phone.entities.save('routine', { ...routine, name: 'Edited' });
    await phone.entities.delete('water', log.id);
    const session = await phone.entities.save('session', buildEntity('session'));
    await phone.sync();

    await restoreBackup();
    expect(await listAllItems(user, '/sessions')).toEqual([]);
    await phone.sync();
    expect(await listAllItems(user, '/routines')).toMatchObject([{ name: 'Edited' }]);
    expect(await listAllItems(user, '/water')).toEqual([]);
    expect(await listAllItems(user, '/sessions')).toMatchObject([session]);
    expect(await listAllItems(user, '/personal-records')).toHaveLength(3);
  });
});
