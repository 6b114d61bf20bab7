import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { definePreparedQuery } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { verifyAccessToken } from './access-tokens';
import { logins, users } from './tables';
import { isNotDeleted, type UserRow } from './users';

export interface AuthenticatedUser extends Pick<
  UserRow,
  'id' | 'role' | 'status' | 'premium' | 'timeZone' | 'createdAt' | 'syncEpoch'
> {
  loginId: string;
}

const getLoginQuery = definePreparedQuery((executor) =>
  executor
    .select({
      loginId: logins.id,
      id: users.id,
      role: users.role,
      status: users.status,
      premium: users.premium,
      timeZone: users.timeZone,
      createdAt: users.createdAt,
      syncEpoch: users.syncEpoch,
    })
    .from(logins)
    .innerJoin(users, eq(users.id, logins.userId))
    .where(and(eq(logins.id, sql.placeholder('loginId')), isNotDeleted))
    .prepare('select_login_user'),
);

/** Reads the login's row on every request, so that sign-out, deletion and a password change take effect at once. */
export async function authenticateRequest(
  { config, database }: ServerContext,
  authorizationHeader = '',
): Promise<AuthenticatedUser> {
  const accessToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  const loginId = accessToken && (await verifyAccessToken(config, accessToken));
  const [user] = loginId ? await getLoginQuery(database).execute({ loginId }) : [];
  if (user) return user;
  throw new ApiError('unauthorized', 'the access token is missing, expired or revoked', {
    'www-authenticate': 'Bearer',
  });
}
