import type { AuthResponse, PasswordChange } from '@ironweek/core/accounts/credentials';
import type { PasswordReset } from '@ironweek/core/accounts/password-reset';
import { ApiError } from '../../common/api-error';
import type { ServerContext } from '../../server-context';
import type { AuthenticatedUser } from '../accounts/authenticate-request';
import { createLogin, revokeUserLogins } from '../accounts/logins';
import { hashNewPassword, verifyPassword } from '../accounts/password-hashing';
import { findUserByEmail, getUser, lockUser, updateUser } from '../accounts/users';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { deleteResetCode, verifyResetCode } from './reset-codes';
import { resetMailJob } from './reset-mail-job';

const CHANGE_LIMIT: RateLimit = { name: 'password-change', maxAttempts: 10, windowSec: 900 };
const CODE_ADDRESS_LIMIT: RateLimit = { name: 'reset-code-address', maxAttempts: 20, windowSec: 3600 };
const CODE_EMAIL_LIMIT: RateLimit = { name: 'reset-code-email', maxAttempts: 5, windowSec: 3600 };
const RESET_LIMIT: RateLimit = { name: 'password-reset', maxAttempts: 30, windowSec: 900 };

/** Signs out every device except the caller's. */
export async function changePassword(
  context: ServerContext,
  caller: AuthenticatedUser,
  change: PasswordChange,
): Promise<void> {
  await consumeRateLimit(context, CHANGE_LIMIT, caller.id);
  const passwordError = new ApiError('incorrect_password', 'currentPassword is incorrect');
  const { passwordHash: verifiedHash } = await getUser(context.database, caller.id);
  if (!(await verifyPassword(verifiedHash, change.currentPassword))) throw passwordError;
  const passwordHash = await hashNewPassword(change.newPassword);

  await context.database.transaction(async (transaction) => {
    await deleteResetCode(transaction, caller.id);
    if ((await lockUser(transaction, caller.id)).passwordHash !== verifiedHash) throw passwordError;
    await updateUser(transaction, caller.id, { passwordHash });
    await revokeUserLogins(transaction, caller.id, caller.loginId);
  });
}

/** Runs the same queries for every `email`, so neither the response nor its timing shows which have an account. */
export async function requestResetCode(context: ServerContext, email: string, address: string): Promise<void> {
  if (!context.adapters.mailer) throw new ApiError('password_reset_unavailable', 'this server cannot send mail');
  await consumeRateLimit(context, CODE_ADDRESS_LIMIT, address);
  await consumeRateLimit(context, CODE_EMAIL_LIMIT, email);
  const user = await findUserByEmail(context.database, email);
  await context.jobQueue.enqueueJob(resetMailJob, { userId: user?.id });
}

/** Signs out every device, and signs the caller in. */
export async function resetPassword(
  context: ServerContext,
  reset: PasswordReset,
  address: string,
): Promise<AuthResponse> {
  await consumeRateLimit(context, RESET_LIMIT, address);
  const passwordHash = await hashNewPassword(reset.newPassword);
  const response = await context.database.transaction(async (transaction) => {
    const userId = await verifyResetCode(transaction, context.config, reset.email, reset.code);
    if (!userId) return undefined;
    await deleteResetCode(transaction, userId);
    const user = await updateUser(transaction, userId, { passwordHash });
    await revokeUserLogins(transaction, userId);
    return { ...(await createLogin(transaction, context.config, userId)), user };
  });
  // Thrown after the commit, because a rollback would undo the counted attempt.
  if (!response) throw new ApiError('invalid_reset_code', 'code is incorrect, expired or used');
  return response;
}
