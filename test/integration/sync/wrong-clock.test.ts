import { describe, expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { buildSessionOn, buildSet } from '../../fixtures/training-history';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import { backUpAccount, createAccountWithPhone } from './test-account';

const server = await createTestServer();

describe.each(['2199-06-01', '1970-01-02'])('after a clock on %s is corrected', (date) => {
  async function createAccountWithWrongClock() {
    const account = await createAccountWithPhone(server);
    account.phone.getNowMs = () => Date.parse(date);
    return account;
  }

  it('a save, an edit of it and a deletion reach the server', async () => {
    const { phone, user } = await createAccountWithWrongClock();
    const session = await phone.entities.save('session', buildSessionOn(date, [buildSet(60, 5)]));
    const meal = await phone.entities.save('meal', buildEntity('meal'));
    const log = buildEntity('water');
    await user.put(`/water/${log.id}`, log);
    await phone.sync();
    await phone.entities.delete('water', log.id);

    phone.getNowMs = Date.now;
    await phone.entities.save('meal', { ...meal, grams: 300 });
    await phone.sync();
    expect(phone.queueEntries).toEqual([]);
    expect(await listAllItems(user, '/sessions')).toMatchObject([{ date, sets: session.sets }]);
    expect(await listAllItems(user, '/meals')).toMatchObject([{ grams: 300 }]);
    expect(await listAllItems(user, '/water')).toEqual([]);
  });

  it('a save supersedes an earlier version that the phone had not pulled', async () => {
    const { phone, user } = await createAccountWithWrongClock();
    const metric = buildEntity('metric', { weightKg: 80 });
    await user.put(`/metrics/${metric.date}`, metric);
    await phone.entities.save('metric', { ...metric, weightKg: 81 });
    phone.getNowMs = Date.now;
    await phone.sync();
    expect(await listAllItems(user, '/metrics')).toMatchObject([{ weightKg: 81 }]);
  });
});

describe('a write of 1970 that the server has received', () => {
  async function createAccountIn1970() {
    const account = await createAccountWithPhone(server);
    account.phone.getNowMs = () => Date.parse('1970-01-02');
    return account;
  }

  it('does not restore the entity that another phone deleted after a lost response', async () => {
    const { phone, user } = await createAccountIn1970();
    const log = await phone.entities.save('water', buildEntity('water'));
    phone.network.faults = ['lost_response'];
    await phone.sync();
    await user.delete(`/water/${log.id}`);

    phone.getNowMs = Date.now;
    await phone.sync();
    expect(await listAllItems(user, '/water')).toEqual([]);
  });

  it('does not supersede a later edit when a restore queues it again', async () => {
    const { phone, user } = await createAccountIn1970();
    const settings = await phone.entities.save('hydrationSettings', buildEntity('hydrationSettings'));
    await phone.sync();
    await user.put('/me/hydration-settings', { ...settings, targetMl: 4000, updatedAt: '2025-03-10T08:00:00.000Z' });
    const restoreBackup = await backUpAccount(server, user.id);
    await restoreBackup();
    phone.network.faults = [null, 429];
    await phone.sync();

    phone.getNowMs = Date.now;
    await phone.sync();
    expect((await user.get('/me/hydration-settings')).body).toMatchObject({ targetMl: 4000 });
  });
});
