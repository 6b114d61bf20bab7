import type { AuthResponse, SignInRequest, SignUpRequest } from '@ironweek/core/accounts/credentials';
import { ApiError } from '../../common/api-error';
import type { ServerContext } from '../../server-context';
import { consumeRateLimit, refundRateLimit, type RateLimit } from '../rate-limits/service';
import { createLogin } from './logins';
import { hashNewPassword, verifyPassword } from './password-hashing';
import { users } from './tables';
import { findUserByEmail, lockUser, normalizeName, userFields } from './users';

const SIGN_UP_LIMIT: RateLimit = { name: 'sign-up', maxAttempts: 30, windowSec: 3600 };
const SIGN_IN_ADDRESS_LIMIT: RateLimit = { name: 'sign-in-address', maxAttempts: 50, windowSec: 900 };
const SIGN_IN_PAIR_LIMIT: RateLimit = { name: 'sign-in-address-and-email', maxAttempts: 10, windowSec: 900 };
// Above what one address can use up, so that a single client cannot lock the owner out.
const SIGN_IN_EMAIL_LIMIT: RateLimit = { name: 'sign-in-email', maxAttempts: 30, windowSec: 900 };

export async function signUp(context: ServerContext, request: SignUpRequest, address: string): Promise<AuthResponse> {
  const { email, password, displayName, timeZone } = request;
  await consumeRateLimit(context, SIGN_UP_LIMIT, address);
  const passwordHash = await hashNewPassword(password);
  return context.database.transaction(async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, displayName, searchName: normalizeName(displayName), timeZone })
      .onConflictDoNothing()
      .returning(userFields);
    if (!user) throw new ApiError('email_taken', 'email already has an account');
    return { ...(await createLogin(transaction, context.config, user.id)), user };
  });
}

export async function signIn(context: ServerContext, request: SignInRequest, address: string): Promise<AuthResponse> {
  const { email, password } = request;
  const limits: [RateLimit, string][] = [
    [SIGN_IN_ADDRESS_LIMIT, address],
    [SIGN_IN_PAIR_LIMIT, `${address} ${email}`],
    [SIGN_IN_EMAIL_LIMIT, email],
  ];
  // Consumed first and refunded on success, so that concurrent guesses cannot exceed a limit.
  for (const [limit, subject] of limits) await consumeRateLimit(context, limit, subject);
  const credentialsError = new ApiError('invalid_credentials', 'email or password is incorrect');
  const candidate = await findUserByEmail(context.database, email);
  if (!(await verifyPassword(candidate?.passwordHash, password)) || !candidate) throw credentialsError;
  for (const [limit, subject] of limits) await refundRateLimit(context, limit, subject);

  return context.database.transaction(async (transaction) => {
    // A password change during the verification must not leave a login that was opened with the old password.
    const user = await lockUser(transaction, candidate.id);
    if (user.passwordHash !== candidate.passwordHash) throw credentialsError;
    return { ...(await createLogin(transaction, context.config, user.id)), user };
  });
}
