import type { Justification } from '@ironweek/core/moderation/schemas';
import { and, desc, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import type { UserRow } from '../accounts/users';
import { moderationActions } from './tables';

type Account = Pick<UserRow, 'id' | 'status'>;

/** Returns why `user` is suspended, or null when it is not. */
export async function findSuspension(executor: Executor, user: Account): Promise<Justification | null> {
  if (user.status !== 'suspended') return null;
  const [action] = await executor
    .select()
    .from(moderationActions)
    .where(and(eq(moderationActions.targetUserId, user.id), eq(moderationActions.action, 'suspend')))
    .orderBy(desc(moderationActions.createdAt))
    .limit(1);
  return { reason: action?.reason ?? 'other', note: action?.note ?? null };
}

export async function refuseSuspendedUser(executor: Executor, user: Account): Promise<void> {
  const suspension = await findSuspension(executor, user);
  if (!suspension) return;
  throw new ApiError('account_suspended', `a suspended account cannot post or comment; reason: ${suspension.reason}`);
}
