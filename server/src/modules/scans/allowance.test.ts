import { createTestServer } from '@ironweek/test/server/test-server';
import { createTestUser, type TestUser } from '@ironweek/test/server/test-user';
import { describe, expect, it } from 'vitest';
import { getScanAllowance, runCountedScan } from './allowance';
import { freeScans } from './tables';

const server = await createTestServer();

const getAllowanceAt = (user: TestUser, instant: string) =>
  getScanAllowance(server.database, user, Date.parse(instant));

/** Attempts four scans and returns the number that were allowed. */
async function countAllowedScans(user: TestUser, instant: string): Promise<number> {
  const attempts = [1, 2, 3, 4].map(() => runCountedScan(server.database, user, Date.parse(instant), async () => true));
  return (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled').length;
}

describe('the free scan allowance', () => {
  it("resets at the user's midnight, also around a clock change", async () => {
    const user = await createTestUser(server, { timeZone: 'America/New_York' });

    expect(await countAllowedScans(user, '2027-03-13T23:58:00-05:00')).toBe(3);
    expect(await countAllowedScans(user, '2027-03-14T00:00:00-05:00')).toBe(3);
    expect(await countAllowedScans(user, '2027-03-14T23:59:00-04:00')).toBe(0);
    expect(await countAllowedScans(user, '2027-03-15T00:00:00-04:00')).toBe(3);
  });

  it('does not reset again at the midnight of a time zone further west', async () => {
    const user = await createTestUser(server, { timeZone: 'Europe/Berlin' });
    const userInLondon = { ...user, timeZone: 'Europe/London' };

    expect(await countAllowedScans(user, '2027-01-04T22:30:00Z')).toBe(3);
    expect(await countAllowedScans(userInLondon, '2027-01-04T23:30:00Z')).toBe(3);
    expect(await getAllowanceAt(userInLondon, '2027-01-05T00:30:00Z')).toEqual({
      remainingCount: 0,
      resetsAt: '2027-01-05T22:00:00.000Z',
    });
  });

  it('stops counting the reservation of a process that crashed', async () => {
    const user = await createTestUser(server);
    await server.database
      .insert(freeScans)
      .values({ userId: user.id, resetsAt: '2027-01-05T00:00:00Z', reservedUntil: '2027-01-04T12:01:00Z' });

    expect(await getAllowanceAt(user, '2027-01-04T12:00:30Z')).toMatchObject({ remainingCount: 2 });
    expect(await getAllowanceAt(user, '2027-01-04T12:01:30Z')).toMatchObject({ remainingCount: 3 });
  });
});
