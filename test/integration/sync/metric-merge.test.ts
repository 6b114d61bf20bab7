import type { MetricValues } from '@ironweek/core/metrics/schemas';
import { expect, it } from 'vitest';
import { createTestServer } from '../../server/test-server';
import { backUpAccount, createAccountWithPhone } from './test-account';
import { TestPhone } from './test-phone';

const server = await createTestServer();
const date = '2025-03-10';

function logMetrics(phone: TestPhone, values: MetricValues) {
  return phone.entities.update('metric', date, (current) => ({ ...current, date, ...values }));
}

it.each([0, 1])(
  'keeps the values that two offline phones log for one day, when phone %i syncs first',
  async (index) => {
    const { phone, addPhone } = await createAccountWithPhone(server);
    await logMetrics(phone, { restingHr: 60 });
    await phone.sync();
    const laterPhone = await addPhone();
    laterPhone.getNowMs = () => Date.now() + 60_000;
    await logMetrics(phone, { weightKg: 80, restingHr: null });
    await logMetrics(phone, { energy: 2 });
    await logMetrics(laterPhone, { sleepHours: 7, energy: 4 });
    await phone.launch();

    const phones = index === 0 ? [phone, laterPhone] : [laterPhone, phone];
    phones[1]!.network.faults = [null, 'lost_response'];
    for (const syncingPhone of [...phones, ...phones]) await syncingPhone.sync();
    for (const syncedPhone of phones) {
      expect(syncedPhone.queueEntries).toEqual([]);
      expect(await syncedPhone.listAll('metric')).toMatchObject([
        { weightKg: 80, sleepHours: 7, energy: 4, restingHr: null },
      ]);
    }
  },
);

it('keeps a value that a new phone has not downloaded yet', async () => {
  const { phone, user, credentials } = await createAccountWithPhone(server);
  await logMetrics(phone, { weightKg: 80 });
  await phone.sync();
  const newPhone = new TestPhone(server.url);
  await newPhone.manager.signIn(credentials);
  await logMetrics(newPhone, { sleepHours: 7 });
  await newPhone.sync();
  expect((await user.get(`/metrics/${date}`)).body).toMatchObject({ weightKg: 80, sleepHours: 7 });
});

it('takes no value from the earlier version of a restored server', async () => {
  const { phone, user } = await createAccountWithPhone(server);
  await logMetrics(phone, { weightKg: 80 });
  await phone.sync();
  const restoreBackup = await backUpAccount(server, user.id);
  await logMetrics(phone, { weightKg: 81 });
  await phone.sync();
  await logMetrics(phone, { sleepHours: 7 });
  await restoreBackup();
  await phone.sync();
  expect((await user.get(`/metrics/${date}`)).body).toMatchObject({ weightKg: 81, sleepHours: 7 });
});

it('keeps a correction back to the earlier value after a lost response', async () => {
  const { phone, user } = await createAccountWithPhone(server);
  await logMetrics(phone, { weightKg: 80 });
  await phone.sync();
  await logMetrics(phone, { weightKg: 90 });
  phone.network.faults = [null, 'lost_response'];
  await phone.sync();
  await logMetrics(phone, { weightKg: 80 });
  await phone.sync();
  expect((await user.get(`/metrics/${date}`)).body).toMatchObject({ weightKg: 80 });
});

it('merges an edit that was recovered from a corrupt queue entry', async () => {
  const { phone, user } = await createAccountWithPhone(server);
  await user.put(`/metrics/${date}`, { weightKg: 80, updatedAt: `${date}T08:00:00.000Z` });
  await logMetrics(phone, { sleepHours: 7 });
  const [key, text] = [...phone.storedValues].find(([storedKey]) => storedKey.includes('/queue/metric/'))!;
  phone.storedValues.set(key, text.slice(0, -8));
  await phone.launch();
  await phone.sync();
  expect((await user.get(`/metrics/${date}`)).body).toMatchObject({ weightKg: 80, sleepHours: 7 });
});
