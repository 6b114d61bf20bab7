import { tz } from '@date-fns/tz';
import { FREE_SCANS_PER_DAY, SCAN_TIMEOUT_MS, type ScanAllowance } from '@ironweek/core/nutrition/scan';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { and, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { getSingleRow, type Database, type Executor } from '../../database/database';
import { lockUser, type UserRow } from '../accounts/users';
import { freeScans } from './tables';

const RESERVATION_MS = 3 * SCAN_TIMEOUT_MS;
/** The shortest calendar day, at the start of daylight saving time. A change of time zone cannot make one shorter. */
const MIN_DAY_MS = 23 * 3_600_000;

type ScanUser = Pick<UserRow, 'id' | 'premium' | 'timeZone'>;

async function getFreeAllowance(executor: Executor, user: ScanUser, nowMs: number) {
  const isCounted = or(isNull(freeScans.reservedUntil), gt(freeScans.reservedUntil, new Date(nowMs).toISOString()));
  const scans = await executor
    .select()
    .from(freeScans)
    .where(and(eq(freeScans.userId, user.id), isCounted));
  const resetTimesMs = scans.map(({ resetsAt }) => Date.parse(resetsAt));
  const usedCount = resetTimesMs.filter((resetMs) => resetMs > nowMs).length;
  const latestResetMs = Math.max(0, ...resetTimesMs);
  const nextMidnightMs = startOfDay(addDays(nowMs, 1, { in: tz(user.timeZone) })).getTime();
  const resetMs = usedCount > 0 ? latestResetMs : Math.max(nextMidnightMs, latestResetMs + MIN_DAY_MS);
  return { remainingCount: Math.max(0, FREE_SCANS_PER_DAY - usedCount), resetsAt: new Date(resetMs).toISOString() };
}

export async function getScanAllowance(executor: Executor, user: ScanUser, nowMs: number): Promise<ScanAllowance> {
  const allowance = await getFreeAllowance(executor, user, nowMs);
  return user.premium ? { ...allowance, remainingCount: null } : allowance;
}

function reserveFreeScan(database: Database, user: ScanUser, nowMs: number): Promise<{ id: string }> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const { remainingCount, resetsAt } = await getFreeAllowance(transaction, user, nowMs);
    if (remainingCount === 0) {
      throw new ApiError('scan_limit_reached', `all ${FREE_SCANS_PER_DAY} free scans are used until ${resetsAt}`, {
        'retry-after': String(Math.ceil((Date.parse(resetsAt) - nowMs) / 1000)),
      });
    }
    const isObsolete = lt(freeScans.resetsAt, new Date(nowMs - MIN_DAY_MS).toISOString());
    await transaction.delete(freeScans).where(and(eq(freeScans.userId, user.id), isObsolete));
    const reservation = { userId: user.id, resetsAt, reservedUntil: new Date(nowMs + RESERVATION_MS).toISOString() };
    return getSingleRow(await transaction.insert(freeScans).values(reservation).returning({ id: freeScans.id }));
  });
}

/** Runs `scan` against the user's daily limit, or throws `scan_limit_reached`. A `scan` that rejects is not counted. */
export async function runCountedScan<Result>(
  database: Database,
  user: ScanUser,
  nowMs: number,
  scan: () => Promise<Result>,
): Promise<Result> {
  if (user.premium) return scan();
  const isReservation = eq(freeScans.id, (await reserveFreeScan(database, user, nowMs)).id);
  try {
    const result = await scan();
    await database.update(freeScans).set({ reservedUntil: null }).where(isReservation);
    return result;
  } catch (error) {
    await database.delete(freeScans).where(isReservation);
    throw error;
  }
}
