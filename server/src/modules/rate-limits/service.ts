import { getTableName, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../common/api-error';
import { computeKeyedHash } from '../../common/keyed-hash';
import type { ServerContext } from '../../server-context';
import { rateLimits } from './tables';

/** Allows `maxAttempts`, times `RATE_LIMIT_MULTIPLIER`, per subject in a fixed window. */
export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSec: number;
}

function createLimiter({ config, database }: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.maxAttempts * config.RATE_LIMIT_MULTIPLIER),
    duration: limit.windowSec,
  });
}

/**
 * Counts one attempt by `subject` (a user id, address or email, stored hashed) and throws `rate_limited` past the
 * limit. It uses its own connection, so call it outside any transaction.
 */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  try {
    await createLimiter(context, limit).consume(computeKeyedHash(context.config, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSec = String(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)));
    throw new ApiError('rate_limited', `rate limit ${limit.name} exceeded, retry in ${retryAfterSec} s`, {
      'retry-after': retryAfterSec,
    });
  }
}

/** Returns a consumed attempt, for a limit that counts failures only. */
export async function refundRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await createLimiter(context, limit).reward(computeKeyedHash(context.config, subject));
}

export async function deleteExpiredRateLimits({ database }: ServerContext): Promise<void> {
  await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
