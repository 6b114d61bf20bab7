import { range } from 'es-toolkit/math';
import { describe, expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { listAllItems } from '../../server/list-all-items';
import { createTestServer } from '../../server/test-server';
import type { NetworkFault } from './faulty-network';
import { createAccountWithPhone } from './test-account';
import { TestPhone } from './test-phone';

const server = await createTestServer();
const HOUR_MS = 3_600_000;

async function revokeLogin(phone: TestPhone): Promise<void> {
  await server.post('/auth/logout', phone.account.client.getTokens());
  await phone.sync();
  await expect.poll(() => phone.manager.state.status).toBe('signedOut');
}

describe('tokens', () => {
  it('are refreshed once for concurrent requests that receive 401', async () => {
    const { phone } = await createAccountWithPhone(server);
    phone.network.faults = ['expired_token', 'expired_token', 'expired_token'];
    await Promise.all(range(3).map(() => phone.account.client.request({ url: '/me' })));
    expect(phone.network.requestLog.filter((request) => request === 'POST /auth/refresh')).toHaveLength(1);
  });

  it.each<NetworkFault>(['offline', 503, 404, 'lost_response'])(
    'are kept when the refresh at launch fails with %s',
    async (fault) => {
      const { phone, user } = await createAccountWithPhone(server);
      phone.getNowMs = () => Date.now() + HOUR_MS;
      await phone.launch();
      await phone.entities.save('session', buildEntity('session'));
      phone.network.faults = [fault, fault];
      await phone.sync();
      expect(phone.queueEntries).toMatchObject([{ failure: null }]);

      phone.network.faults = [];
      await phone.launch();
      await phone.sync();
      expect(await listAllItems(user, '/sessions')).toHaveLength(1);
    },
  );
});

describe('a launch', () => {
  it('opens without a request, and then needs three with an expired access token', async () => {
    const { phone } = await createAccountWithPhone(server);
    phone.getNowMs = () => Date.now() + HOUR_MS;
    phone.network.requestLog.length = 0;
    await phone.launch();
    expect(phone.network.requestLog).toEqual([]);

    await phone.entities.save('appOpen', { date: '2025-01-01' });
    await phone.sync();
    expect(phone.network.requestLog).toEqual(['POST /auth/refresh', 'PUT /app-opens/2025-01-01', 'GET /sync/changes']);
  });

  it('with the lock enabled reads neither tokens nor account data until it is unlocked', async () => {
    const { phone } = await createAccountWithPhone(server);
    await phone.manager.setLockEnabled(true);
    await phone.launch();
    expect(phone.manager.state.status).toBe('locked');
    expect(phone.storageFaults.readKeys).toEqual(['ironweek/v1/device/state/login']);
    await phone.manager.unlock();
    expect(phone.manager.state.status).toBe('signedIn');
  });

  it('of a new account has no first sync to wait for', async () => {
    const phone = new TestPhone(server.url);
    await phone.signUp();
    await phone.launch();
    expect(phone.engine.status.firstSync).toBeNull();
  });
});

describe('a rejected refresh', () => {
  it('keeps the queue and the draft for that account, and another account sees and sends none of it', async () => {
    const { phone, user, credentials } = await createAccountWithPhone(server);
    phone.account.stores.setItem('draft', '{}');
    const session = await phone.entities.save('session', buildEntity('session'));
    await revokeLogin(phone);
    expect(phone.manager.state.login).toMatchObject({ email: user.email, closeReason: 'expired' });

    await phone.signUp();
    await phone.sync();
    expect(await phone.listAll('session')).toEqual([]);
    expect(phone.account.stores.getItem('draft')).toBeNull();
    expect(await phone.account.client.request({ url: '/sessions' })).toMatchObject({ items: [] });

    await phone.manager.signOut();
    await phone.manager.signIn(credentials);
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toMatchObject([session]);
    expect(phone.account.stores.getItem('draft')).toBe('{}');
  });

  it('with account_deleted removes everything of the account', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    await phone.entities.save('session', buildEntity('session'));
    await user.delete('/me', { confirmation: 'DELETE' });
    await phone.sync();
    await expect.poll(() => [...phone.storedValues, ...phone.secureValues]).toEqual([]);
    expect(phone.manager.state.status).toBe('signedOut');
  });
});

describe('signing out', () => {
  it('revokes the login and leaves only pending entries, which the next sign-in sends', async () => {
    const { phone, user, credentials } = await createAccountWithPhone(server);
    await phone.entities.save('injury', buildEntity('injury'));
    await phone.sync();
    const session = await phone.entities.save('session', buildEntity('session'));
    const { client } = phone.account;
    await phone.manager.signOut();
    expect([...phone.storedValues.keys(), ...phone.secureValues.keys()]).toEqual([
      `ironweek/v1/accounts/${user.id}/queue/session/${session.id}`,
    ]);
    await expect
      .poll(() => client.request({ url: '/me' }).catch((error: unknown) => error))
      .toMatchObject({ status: 401 });

    await phone.manager.signIn(credentials);
    await phone.sync();
    expect(await listAllItems(user, '/sessions')).toMatchObject([session]);
    expect(phone.entities.list('injury')).toHaveLength(1);
  });

  it('stores nothing from a response that was in flight', async () => {
    const { phone, user } = await createAccountWithPhone(server);
    await user.put('/metrics/2025-01-01', buildEntity('metric'));
    phone.network.runBeforeNextResponse = () => phone.manager.signOut();
    await phone.sync();
    expect([...phone.storedValues]).toEqual([]);
  });

  it('does not report a late write to the closed account as a full storage', async () => {
    const { phone } = await createAccountWithPhone(server);
    const { stores } = phone.account;
    await phone.manager.signOut();
    stores.setItem('queryCache', '{}');
    await expect(stores.flush()).rejects.toThrow('closed storage scope');
    expect(phone.manager.state.hasStorageError).toBe(false);
  });

  it('rejects a request that was in flight, and sends no later one', async () => {
    const { phone } = await createAccountWithPhone(server);
    const { request } = phone.account.client;
    phone.network.runBeforeNextResponse = () => phone.manager.signOut();
    await expect(request({ url: '/me/privacy' })).rejects.toMatchObject({ code: 'unauthorized' });
    await expect(request({ url: '/me' })).rejects.toMatchObject({ code: 'unauthorized' });
    expect(phone.network.requestLog).not.toContain('GET /me');
  });

  it('with a full storage and a kill at any write leaves the next sign-in its whole history', async () => {
    const { phone, credentials } = await createAccountWithPhone(server);
    await phone.entities.save('injury', buildEntity('injury'));
    await phone.sync();
    for (let killPoint = 0, isKilled = true; isKilled; killPoint += 2) {
      // A device lists its keys in any order.
      const storedValues = [...phone.storedValues].sort();
      phone.storedValues.clear();
      for (const [key, text] of storedValues) phone.storedValues.set(key, text);
      Object.assign(phone.storageFaults, { isFull: true, killPointsUntilKill: killPoint });
      await Promise.allSettled([phone.manager.signOut()]);
      ({ isKilled } = phone.storageFaults);

      await phone.launch();
      if (!phone.manager.state.account) await phone.manager.signIn(credentials);
      await phone.sync();
      expect(phone.entities.list('injury')).toHaveLength(1);
    }
  });

  it('is completed by the next launch after a kill', async () => {
    const { phone } = await createAccountWithPhone(server);
    phone.storageFaults.killPointsUntilKill = 5;
    await expect(phone.manager.signOut()).rejects.toThrow('killed');
    await phone.launch();
    expect([...phone.storedValues, ...phone.secureValues]).toEqual([]);
  });
});
