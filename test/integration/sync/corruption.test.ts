import { getAccountKeyPrefix } from '@ironweek/app/services/storage/storage-keys';
import { ENTITY_TYPES } from '@ironweek/core/sync/registry';
import { describe, expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { buildSet } from '../../fixtures/training-history';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import { createAccountWithPhone } from './test-account';
import type { TestPhone } from './test-phone';

const server = await createTestServer();
const SETS = [buildSet(60, 5), buildSet(80, 5), buildSet(100, 12)];

/** Edits the stored value whose key contains `keyPart`, and returns the result. */
function corruptValue(phone: TestPhone, keyPart: string, editText: (text: string) => string): string {
  const [key, text] = [...phone.storedValues].find(([storedKey]) => storedKey.includes(keyPart))!;
  phone.storedValues.set(key, editText(text));
  return editText(text);
}

const truncateInLastSet = (text: string) => text.slice(0, text.indexOf('"weightKg":100') + '"weightKg":10'.length);

describe('a corrupt queue entry', () => {
  async function createPhoneWithCorruptSession(editText: (text: string) => string) {
    const account = await createAccountWithPhone(server);
    const session = await account.phone.entities.save('session', buildEntity('session', { sets: SETS }));
    return { ...account, session, corruptText: corruptValue(account.phone, '/queue/session/', editText) };
  }

  it.each([
    ['is truncated after its entity', (text: string) => text.slice(0, -8)],
    ['has an invalid sequence', (text: string) => text.replace('"sequence":0', '"sequence":{}')],
    ['names an unknown type', (text: string) => text.replace('"type":"session"', '"type":"sess"')],
  ])('that %s is sent whole, without a notice', async (_description, editText) => {
    const { phone, user, session, corruptText } = await createPhoneWithCorruptSession(editText);
    await phone.launch();
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toMatchObject([session]);
    expect([...phone.storedValues.values()]).toContain(corruptText);
    expect(phone.engine.quarantine.listValues()).toEqual([]);
  });

  it.each([
    ['is truncated in a weight', truncateInLastSet],
    ['has an invalid set', (text: string) => text.replace('"weightKg":100', '"weightKg":[]')],
  ])('that %s is sent with its intact sets, and reported', async (_description, editText) => {
    const { phone, user, session, corruptText } = await createPhoneWithCorruptSession(editText);
    await phone.launch();
    await phone.sync();
    await phone.launch();
    expect(await listAllItems(user, '/sessions')).toMatchObject([{ id: session.id, sets: SETS.slice(0, 2) }]);
    expect(phone.engine.quarantine.listValues()).toEqual([
      { type: 'session', key: session.id, recovery: 'partial', text: corruptText },
    ]);
  });

  it('takes what it lacks from the confirmed version', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const session = await phone.entities.save('session', buildEntity('session', { sets: SETS }));
    await phone.sync();
    await phone.entities.save('session', { ...session, name: 'Edited' });
    corruptValue(phone, '/queue/session/', truncateInLastSet);
    await phone.launch();
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toMatchObject([{ name: 'Edited', sets: SETS }]);
  });

  it('remains a deletion, or a profile edit', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    const log = await phone.entities.save('water', buildEntity('water'));
    await phone.sync();
    await phone.entities.delete('water', log.id);
    await phone.engine.profile.update({ units: 'lb', goal: 'strength' });
    corruptValue(phone, '/queue/water/', (text) => text.slice(0, -8));
    corruptValue(phone, '/queue/profile/', (text) => text.slice(0, text.indexOf('ength')));
    await phone.launch();
    await phone.sync();
    expect(await listAllItems(user, '/water')).toEqual([]);
    expect((await user.get('/me')).body).toMatchObject({ units: 'lb' });
    expect(phone.engine.quarantine.listValues()).toMatchObject([{ type: 'profile', recovery: 'partial' }]);
  });

  it.each(['', '\0\0\0', 'null', '{"mutation":5}'])(
    'of the value %j is reported until that is dismissed, also after a sign-out',
    async (corruptText) => {
      const { phone, user, credentials } = await createPhoneWithCorruptSession(() => corruptText);
      await phone.entities.save('water', buildEntity('water'));
      await phone.launch();
      await phone.manager.signOut();
      await phone.manager.signIn(credentials);
      await phone.sync();
      expect(await listAllItems(user, '/water')).toHaveLength(1);
      const [value] = phone.engine.quarantine.listValues();
      expect(value).toMatchObject({ type: 'session', recovery: 'none', text: corruptText });

      await phone.engine.quarantine.dismissValue(value!);
      await phone.launch();
      expect(phone.engine.quarantine.listValues()).toEqual([]);
      expect([...phone.storedValues.values()]).toContain(corruptText);
    },
  );

  it('is recovered, and its value kept, when the storage is full at launch', async () => {
    const { phone, user, corruptText } = await createPhoneWithCorruptSession(truncateInLastSet);
    await phone.launch({ isFull: true });
    expect(phone.entities.listSessionSummaries()).toHaveLength(1);
    phone.storageFaults.isFull = false;
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toHaveLength(1);
    expect([...phone.storedValues.values()]).toContain(corruptText);
  });

  it('is recovered and reported once after a kill at any write of its recovery', async () => {
    const { phone, corruptText } = await createPhoneWithCorruptSession(truncateInLastSet);
    for (const killPointsUntilKill of [0, 1, 2, 3]) await phone.launch({ killPointsUntilKill });
    await phone.launch();
    expect(phone.entities.listSessionSummaries()).toMatchObject([{ setCount: 2 }]);
    expect(phone.engine.quarantine.listValues()).toMatchObject([{ text: corruptText }]);
  });
});

describe('a stored value of the wrong shape', async () => {
  const { phone, user, credentials } = await createAccountWithPhone(server);
  for (const type of ['routine', 'routine', 'session', 'session'] as const) {
    await phone.entities.save(type, buildEntity(type));
  }
  await phone.sync();
  const readState = async () => ({
    user: phone.engine.profile.getUser(),
    summaries: phone.entities.listSessionSummaries(),
    sessions: await Promise.all(
      phone.entities.listSessionSummaries().map(({ id }) => phone.entities.load('session', id)),
    ),
    entities: await Promise.all(ENTITY_TYPES.map(async (type) => new Set(await phone.listAll(type)))),
  });
  const expectedState = await readState();
  const snapshot = [...phone.storedValues];

  async function launchWithCorruptValue(keyPart: string, editText: (text: string) => string): Promise<void> {
    for (const [key, text] of snapshot) phone.storedValues.set(key, text);
    corruptValue(phone, keyPart, editText);
    await phone.launch();
  }

  async function expectRepairBySync(): Promise<void> {
    await readState();
    expect(phone.engine.status.firstSync).toBeNull();
    await phone.sync();
    expect(phone.engine.status.error).toBeNull();
    await phone.launch();
    expect(await readState()).toEqual(expectedState);
  }

  it.each(['state/user', 'state/checkpoint', 'summaries/', 'entities/routine', 'entities/session', 'month-index/'])(
    'in %s lets the app launch, and is fetched again',
    async (keyPart) => {
      for (const corruptText of ['5', '{}', '[null,["a",{}],["b"]]']) {
        await launchWithCorruptValue(keyPart, () => corruptText);
        await expectRepairBySync();
      }
    },
  );

  it.each([
    ['entities/routine', '"items":[', '"items":[null,', () => phone.entities.list('routine')],
    ['entities/session', '"reps":5', '"reps":"5"', () => phone.listAll('session')],
    ['summaries/', '"2025-03-10"', '"March"', () => phone.entities.listSessionSummaries()],
    ['summaries/', '[[60,5]]', '[null]', () => phone.entities.listSessionSummaries()],
  ])('in one row of %s (%s) leaves the other row readable', async (keyPart, validText, corruptText, listRows) => {
    await launchWithCorruptValue(keyPart, (text) => text.replace(validText, corruptText));
    expect(await listRows()).toHaveLength(1);
    await expectRepairBySync();
  });

  it.each(['summaries', 'entities/session'])(
    'in %s of a month without rows is pulled again only once',
    async (name) => {
      const key = `${getAccountKeyPrefix(user.id)}${name}/2024-01`;
      phone.storedValues.set(key, '[');
      await phone.launch();
      await expectRepairBySync();
      expect(phone.storedValues.get(key)).toBe('[]');
    },
  );

  it('in one field of the user leaves the other fields readable', async () => {
    await launchWithCorruptValue('state/user', (text) => JSON.stringify({ ...JSON.parse(text), equipment: 5 }));
    expect(phone.engine.profile.getUser()).toEqual({ ...expectedState.user, equipment: [] });
  });

  it('in the cursor, which the server refuses, restarts the pull', async () => {
    await launchWithCorruptValue('state/checkpoint', (text) => text.replace('"cursor":"', '"cursor":"x'));
    await expectRepairBySync();
  });

  it('in the login or the tokens asks for a sign-in, and keeps the queue', async () => {
    const log = await phone.entities.save('water', buildEntity('water'));
    await launchWithCorruptValue('state/login', (text) => text.replace('"closeReason":null', '"closeReason":5'));
    expect(phone.manager.state.status).toBe('signedOut');
    expect(phone.storedValues.has(`${getAccountKeyPrefix(user.id)}queue/water/${log.id}`)).toBe(true);

    await phone.manager.signIn(credentials);
    for (const key of phone.secureValues.keys()) phone.secureValues.set(key, `{"userId":"${user.id}","tokens":{}}`);
    await phone.launch();
    expect(phone.manager.state.status).toBe('signedOut');
  });
});
