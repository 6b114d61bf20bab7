import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { TokenPair } from '@ironweek/core/accounts/credentials';
import { and, eq, inArray, isNotNull, ne, notExists, sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Config } from '../../config/config';
import type { Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { signAccessToken } from './access-tokens';
import { logins, refreshTokens, users } from './tables';

export const REFRESH_LIMIT: RateLimit = { name: 'refresh', maxAttempts: 120, windowSec: 3600 };
export const UNKNOWN_TOKEN_LIMIT: RateLimit = { name: 'unknown-refresh-token', maxAttempts: 300, windowSec: 900 };

const isTokenExpired = sql<boolean>`${refreshTokens.createdAt} < now() - interval '180 days'`;
const isTokenSuperseded = sql<boolean>`${logins.currentTokenHash} <> ${refreshTokens.tokenHash}
  and ${logins.currentTokenHash} is distinct from ${refreshTokens.predecessorHash}`;

function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

export async function createLogin(transaction: Executor, config: Config, userId: string): Promise<TokenPair> {
  const loginId = randomUUID();
  const refreshToken = generateRefreshToken();
  const tokenHash = hashRefreshToken(refreshToken);
  await transaction.insert(logins).values({ id: loginId, userId, currentTokenHash: tokenHash });
  await transaction.insert(refreshTokens).values({ tokenHash, loginId });
  return { accessToken: await signAccessToken(config, loginId), refreshToken };
}

function selectLoginByToken(executor: Executor, tokenHash: string) {
  return executor
    .select({
      id: logins.id,
      isTokenSuperseded,
      isTokenExpired,
      userStatus: users.status,
    })
    .from(refreshTokens)
    .innerJoin(logins, eq(logins.id, refreshTokens.loginId))
    .leftJoin(users, eq(users.id, logins.userId))
    .where(eq(refreshTokens.tokenHash, tokenHash));
}

/** A superseded token is not counted, so that an exhausted limit cannot prevent the revocation of its login. */
async function consumeRefreshLimit(context: ServerContext, tokenHash: string, address: string): Promise<void> {
  const [login] = await selectLoginByToken(context.database, tokenHash);
  if (!login) await consumeRateLimit(context, UNKNOWN_TOKEN_LIMIT, address);
  else if (!login.isTokenSuperseded) await consumeRateLimit(context, REFRESH_LIMIT, login.id);
}

/**
 * Issues a successor of `refreshToken`. A token and its successors stay valid until one successor is presented, so a
 * lost response signs nobody out. Presenting any of the others after that revokes the login.
 */
export async function refreshLogin(context: ServerContext, refreshToken: string, address: string): Promise<TokenPair> {
  const { config, database } = context;
  const tokenHash = hashRefreshToken(refreshToken);
  await consumeRefreshLimit(context, tokenHash, address);
  const tokenPair = await database.transaction(async (transaction) => {
    const [login] = await selectLoginByToken(transaction, tokenHash).for('update', { of: logins });
    if (!login) return undefined;
    if (login.userStatus === null || login.userStatus === 'deleting') {
      throw new ApiError('account_deleted', 'the account of refreshToken was deleted');
    }
    if (login.isTokenExpired) return undefined;
    if (login.isTokenSuperseded) {
      await transaction.delete(logins).where(eq(logins.id, login.id));
      return undefined;
    }
    const successor = generateRefreshToken();
    await transaction.update(logins).set({ currentTokenHash: tokenHash }).where(eq(logins.id, login.id));
    await transaction
      .insert(refreshTokens)
      .values({ tokenHash: hashRefreshToken(successor), loginId: login.id, predecessorHash: tokenHash });
    return { accessToken: await signAccessToken(config, login.id), refreshToken: successor };
  });
  // Thrown after the commit, because a rollback would undo the revocation.
  if (!tokenPair) throw new ApiError('invalid_refresh_token', 'refreshToken is unknown, expired or revoked');
  return tokenPair;
}

export async function revokeLogin(executor: Executor, refreshToken: string): Promise<void> {
  const loginIds = executor
    .select({ id: refreshTokens.loginId })
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, hashRefreshToken(refreshToken)));
  await executor.delete(logins).where(inArray(logins.id, loginIds));
}

/** Signs out every device of the user except `retainedLoginId`. */
export async function revokeUserLogins(executor: Executor, userId: string, retainedLoginId?: string): Promise<void> {
  await executor
    .delete(logins)
    .where(and(eq(logins.userId, userId), retainedLoginId ? ne(logins.id, retainedLoginId) : undefined));
}

/** Keeps the tokens of purged accounts, so that a phone learns of the deletion however long it was offline. */
export async function deleteExpiredLogins({ database }: ServerContext): Promise<void> {
  const ownedLoginIds = database.select({ id: logins.id }).from(logins).where(isNotNull(logins.userId));
  await database.delete(refreshTokens).where(and(isTokenExpired, inArray(refreshTokens.loginId, ownedLoginIds)));
  await database
    .delete(logins)
    .where(notExists(database.select().from(refreshTokens).where(eq(refreshTokens.loginId, logins.id))));
}
