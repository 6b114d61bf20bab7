import { createChunkedStorage, MAX_CHUNK_LENGTH } from '@ironweek/app/services/storage/chunked-storage';
import { StorageWriteError } from '@ironweek/app/services/storage/storage-error';
import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { ZodError } from 'zod';
import { MemoryStorage } from '../../fakes/memory-storage';
import { buildEntity } from '../../fixtures/entities';
import { BENCH_PRESS_ID } from '../../fixtures/training-history';
import { seedHistory } from '../../server/seed-history';
import { createTestServer } from '../../server/test-server';
import { FaultyStorage, StorageFaults } from './faulty-storage';
import { createAccountWithPhone } from './test-account';
import { TestPhone } from './test-phone';

const server = await createTestServer();

describe('a write that cannot be stored', () => {
  it('rejects and changes nothing', async () => {
    const { phone } = await createAccountWithPhone(server);
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    await expect(phone.entities.save('routine', { ...routine, name: '' })).rejects.toThrow(ZodError);
    phone.storageFaults.isFull = true;
    await expect(phone.entities.save('session', buildEntity('session'))).rejects.toThrow(StorageWriteError);
    await expect(phone.entities.delete('routine', routine.id)).rejects.toThrow(StorageWriteError);
    expect(phone.entities.listSessionSummaries()).toEqual([]);
    expect(phone.entities.list('routine')).toEqual([routine]);
  });

  it('keeps the queue entry and the cursor until there is space', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    await user.put('/metrics/2025-01-01', buildEntity('metric'));
    await phone.entities.save('session', buildEntity('session'));
    phone.storageFaults.isFull = true;
    await phone.sync();
    expect(phone.engine.status.error).toBeInstanceOf(StorageWriteError);
    expect(phone.queueEntries).toMatchObject([{ failure: null }]);

    phone.storageFaults.isFull = false;
    await phone.sync();
    await phone.launch();
    expect(await phone.listAll('metric')).toHaveLength(1);
    expect(await phone.listAll('session')).toHaveLength(1);
  });

  it.each([null, 'expired_token'] as const)('keeps no queued write from the server (fault %s)', async (fault) => {
    const { phone, user } = await createAccountWithPhone(server);
    const routine = await phone.entities.save('routine', buildEntity('routine'));
    const session = await phone.entities.save('session', buildEntity('session', { routineId: routine.id }));
    phone.storageFaults.isFull = true;
    phone.network.faults = [fault];
    await phone.sync();
    expect((await user.get(`/sessions/${session.id}`)).body).toMatchObject(session);

    await phone.launch();
    phone.network.faults = [fault];
    await phone.sync();
    expect(phone.queueEntries).toEqual([]);
  });

  it('of a draft is reported, and repeated by the next flush', async () => {
    const { phone } = await createAccountWithPhone(server);
    phone.storageFaults.isFull = true;
    phone.account.stores.setItem('draft', '{}');
    await expect(phone.account.stores.flush()).rejects.toThrow(StorageWriteError);
    expect(phone.manager.state.hasStorageError).toBe(true);

    phone.storageFaults.isFull = false;
    await phone.account.stores.flush();
    expect(phone.manager.state.hasStorageError).toBe(false);
    await phone.launch();
    expect(phone.account.stores.getItem('draft')).toBe('{}');
  });
});

describe('a saved session', () => {
  it('is shown by an offline launch after a kill at any write of its sync', async () => {
    const { phone } = await createAccountWithPhone(server);
    for (let killPoint = 0, isKilled = true; isKilled; killPoint++) {
      const session = await phone.entities.save('session', buildEntity('session'));
      phone.storageFaults.killPointsUntilKill = killPoint;
      await phone.sync();
      ({ isKilled } = phone.storageFaults);

      await phone.launch();
      expect(phone.entities.listSessionSummaries()).toHaveLength(killPoint + 1);
      expect(await phone.entities.load('session', session.id)).toEqual(session);
      await phone.sync();
    }
  });
});

describe('a long history', async () => {
  const { user, credentials } = await createAccountWithPhone(server);
  const sessions = await seedHistory(server.database, user.id, 150);
  const phone = new TestPhone(server.url);

  it('downloads with progress, and resumes after a restart', async () => {
    await phone.manager.signIn(credentials);
    phone.network.faults = [null, 'offline'];
    await phone.sync();
    expect(phone.engine.status.firstSync?.loadedCount).toBe(100);
    expect(phone.engine.status.firstSync?.totalCount).toBeGreaterThan(150);

    await phone.launch();
    phone.network.requestLog.length = 0;
    await phone.sync();
    expect(phone.network.requestLog).toHaveLength(1);
    expect(phone.engine.status.firstSync).toBeNull();
  });

  it('launches from summaries, and reads one month for one session', async () => {
    await phone.launch();
    const listSessionReads = () => phone.storageFaults.readKeys.filter((key) => key.includes('/entities/session/'));
    expect(phone.entities.listSessionSummaries().map(({ id }) => id)).toEqual(sessions.map(({ id }) => id));
    expect(listSessionReads()).toEqual([]);
    expect(await phone.entities.load('session', sessions[0]!.id)).toEqual(sessions[0]);
    expect(listSessionReads()).toHaveLength(1);
  });

  it('is downloaded again when a stored month is truncated', async () => {
    const [key, text] = [...phone.storedValues].find(([storedKey]) => storedKey.includes('/summaries/'))!;
    phone.storedValues.set(key, text.slice(0, 40));
    await phone.launch();
    expect(phone.entities.listSessionSummaries().length).toBeLessThan(150);
    await phone.sync();
    expect(phone.entities.listSessionSummaries()).toHaveLength(150);
  });
});

describe('a truncated partition', () => {
  it.each(['push', 'pull'])(
    'is downloaded again after a kill at any write of the %s that replaces it',
    async (step) => {
      const { phone, user } = await createAccountWithPhone(server);
      await phone.entities.save('metric', buildEntity('metric', { date: '2025-01-01' }));
      await phone.sync();
      const metric = buildEntity('metric', { date: '2025-01-02' });
      await (step === 'push' ? phone.entities.save('metric', metric) : user.put(`/metrics/${metric.date}`, metric));
      const snapshot = [...phone.storedValues];

      for (let killPoint = 0, isKilled = true; isKilled; killPoint++) {
        for (const [key, text] of snapshot) {
          phone.storedValues.set(key, key.includes('/entities/metric/') ? text.slice(0, 10) : text);
        }
        await phone.launch();
        phone.storageFaults.killPointsUntilKill = killPoint;
        await phone.sync();
        ({ isKilled } = phone.storageFaults);

        await phone.launch();
        await phone.sync();
        expect(await phone.listAll('metric')).toHaveLength(2);
      }
    },
  );
});

describe('a truncated month index', () => {
  async function createPhoneWithTruncatedIndex() {
    const { phone, addPhone } = await createAccountWithPhone(server);
    const session = await phone.entities.save('session', buildEntity('session', { date: '2025-01-01' }));
    await phone.sync();
    phone.storedValues.set(
      [...phone.storedValues.keys()].find((key) => key.includes('/month-index/'))!,
      '[["',
    );
    await phone.launch();
    return { phone, addPhone, session };
  }

  it('still opens a session offline', async () => {
    const { phone, session } = await createPhoneWithTruncatedIndex();
    expect(await phone.entities.load('session', session.id)).toEqual(session);
  });

  it('does not keep a session that another phone deleted', async () => {
    const { phone, addPhone, session } = await createPhoneWithTruncatedIndex();
    const otherPhone = await addPhone();
    await otherPhone.entities.delete('session', session.id);
    await otherPhone.sync();
    await phone.sync();
    expect(phone.entities.listSessionSummaries()).toEqual([]);
  });
});

describe('a large value', () => {
  it('is split, in the queue and in a month, so that no stored value reaches 1 MB', async () => {
    const { phone } = await createAccountWithPhone(server);
    const exercises = range(100).map((exerciseIndex) => ({
      exerciseId: BENCH_PRESS_ID,
      exerciseIndex,
      notes: '力'.repeat(2000),
    }));
    const getMaxByteCount = () =>
      Math.max(...Array.from(phone.storedValues.values(), (text) => Buffer.byteLength(text)));
    await Promise.all(range(4).map(() => phone.entities.save('session', buildEntity('session', { exercises }))));
    expect(getMaxByteCount()).toBeLessThan(1_000_000);
    await phone.sync();
    expect(getMaxByteCount()).toBeLessThan(1_000_000);

    await phone.launch();
    expect(phone.queueEntries).toEqual([]);
    expect((await phone.listAll('session')).map((session) => session.exercises)).toEqual(range(4).map(() => exercises));
  });

  it('is either its old or its new version after a kill at any write', async () => {
    const versions = ['short', `a${'💪'.repeat(MAX_CHUNK_LENGTH)}`, 'b'.repeat(MAX_CHUNK_LENGTH + 1), 'short again'];
    for (let killPoint = 0, isKilled = true; isKilled; killPoint++) {
      const storedValues = new Map<string, string>();
      const faults = Object.assign(new StorageFaults(), { killPointsUntilKill: killPoint });
      const storage = createChunkedStorage(new FaultyStorage(storedValues, faults));
      const results = await Promise.allSettled(versions.map((version) => storage.setItem('key', version)));
      const writtenCount = results.filter(({ status }) => status === 'fulfilled').length;
      const storedVersion = await createChunkedStorage(new MemoryStorage(storedValues)).getItem('key');
      expect([writtenCount - 1, writtenCount]).toContain(storedVersion === null ? -1 : versions.indexOf(storedVersion));
      ({ isKilled } = faults);
      if (!isKilled) expect([...storedValues.keys()]).toEqual(['key']);
    }
  });
});
