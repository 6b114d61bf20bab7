import { WRITE_LIMIT } from '@ironweek/server/middleware/write-rate-limit';
import { REFRESH_LIMIT, UNKNOWN_TOKEN_LIMIT } from '@ironweek/server/modules/accounts/logins';
import type { RateLimit } from '@ironweek/server/modules/rate-limits/service';
import { rateLimits } from '@ironweek/server/modules/rate-limits/tables';
import { like } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { buildEntity } from '../../fixtures/entities';
import { expectError } from '../../server/expect-error';
import { createTestServer } from '../../server/test-server';
import { createAccountWithPhone } from './test-account';

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });

/** Uses up the limit of every subject that has made an attempt. */
async function exhaustLimit({ name, maxAttempts }: RateLimit): Promise<void> {
  await server.database
    .update(rateLimits)
    .set({ points: maxAttempts })
    .where(like(rateLimits.key, `${name}:%`));
}

it.each([WRITE_LIMIT, REFRESH_LIMIT])('keeps a write queued until the $name limit ends', async (limit) => {
  const { phone, user } = await createAccountWithPhone(server);
  async function syncWaterLog() {
    const log = await phone.entities.save('water', buildEntity('water'));
    phone.network.faults = ['expired_token'];
    await phone.sync();
    return log;
  }
  await syncWaterLog();
  await exhaustLimit(limit);

  const log = await syncWaterLog();
  expect(phone.engine.status.error).toMatchObject({ code: 'rate_limited' });
  expect(phone.queueEntries).toMatchObject([{ failure: null }]);
  expectError(await user.get(`/water/${log.id}`), 'not_found');

  await server.database.update(rateLimits).set({ expire: 1 });
  await phone.sync();
  expect(phone.queueEntries).toEqual([]);
  expect((await user.get(`/water/${log.id}`)).body).toMatchObject(log);
});

it('lets a user at the write limit sign out other devices', async () => {
  const { user } = await createAccountWithPhone(server);
  await user.patch('/me', { units: 'lb' });
  await exhaustLimit(WRITE_LIMIT);

  expectError(await user.patch('/me', { units: 'kg' }), 'rate_limited');
  expect((await user.delete('/me/other-logins')).status).toBe(204);
});

it('limits unknown refresh tokens without affecting valid ones from the same address', async () => {
  const { user } = await createAccountWithPhone(server);
  const sendRefresh = (refreshToken: string) => server.post('/auth/refresh', { refreshToken });
  expectError(await sendRefresh('unknown'), 'invalid_refresh_token');
  await exhaustLimit(UNKNOWN_TOKEN_LIMIT);

  expectError(await sendRefresh('unknown'), 'rate_limited');
  expect((await sendRefresh(user.refreshToken)).status).toBe(200);
});
