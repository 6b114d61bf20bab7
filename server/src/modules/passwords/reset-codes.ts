import { randomInt } from 'node:crypto';
import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MIN } from '@ironweek/core/accounts/password-reset';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { computeKeyedHash } from '../../common/keyed-hash';
import type { Config } from '../../config/config';
import type { Executor } from '../../database/database';
import { users } from '../accounts/tables';
import { isNotDeleted } from '../accounts/users';
import { passwordResetCodes } from './tables';

export const MAX_RESET_ATTEMPTS = 5;

export async function issueResetCode(executor: Executor, config: Config, userId: string): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const values = {
    codeHash: computeKeyedHash(config, code),
    attemptCount: 0,
    expiresAt: sql`now() + make_interval(mins => ${RESET_CODE_LIFETIME_MIN})`,
  };
  await executor
    .insert(passwordResetCodes)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: passwordResetCodes.userId, set: values });
  return code;
}

/** Counts one attempt and locks the code's row. Returns the user's id when `code` is the valid code of `email`. */
export async function verifyResetCode(
  transaction: Executor,
  config: Config,
  email: string,
  code: string,
): Promise<string | undefined> {
  const { userId, codeHash, attemptCount, expiresAt } = passwordResetCodes;
  const [row] = await transaction
    .update(passwordResetCodes)
    .set({ attemptCount: sql`${attemptCount} + 1` })
    .from(users)
    .where(
      and(
        eq(users.id, userId),
        eq(users.email, email),
        isNotDeleted,
        lt(attemptCount, MAX_RESET_ATTEMPTS),
        gt(expiresAt, sql`now()`),
      ),
    )
    .returning({ userId, codeHash });
  return computeKeyedHash(config, code) === row?.codeHash ? row.userId : undefined;
}

export async function deleteResetCode(executor: Executor, userId: string): Promise<void> {
  await executor.delete(passwordResetCodes).where(eq(passwordResetCodes.userId, userId));
}
