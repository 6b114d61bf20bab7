import { isEnrolledCoach } from '@ironweek/core/coach/links';
import { ApiError } from '../../common/api-error';
import type { Database } from '../../database/database';
import type { Viewer } from '../access/service';
import { lockUser, updateUser, type UserRow } from '../accounts/users';

export function enrollCoach(database: Database, userId: string): Promise<UserRow> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    return isEnrolledCoach(user) ? user : updateUser(transaction, userId, { role: 'coach' });
  });
}

/** An `onRequest` hook. */
export async function requireEnrollment({ user }: { user: Viewer }): Promise<void> {
  if (!isEnrolledCoach(user)) throw new ApiError('forbidden', 'the caller has not enrolled as a coach');
}
