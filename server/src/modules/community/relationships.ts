import { and, eq, or } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { lockKey, type Executor } from '../../database/database';
import type { ServerContext } from '../../server-context';
import { createDenial, requireAccess, type Viewer } from '../access/service';
import { findUser } from '../accounts/users';
import { sendNotification } from '../notifications/service';
import { blocks, follows } from './tables';

/** Serialises changes to the relationship of two users, so that no follow or coach link outlives a concurrent block. */
export function lockUserPair(transaction: Executor, firstId: string, secondId: string): Promise<void> {
  return lockKey(transaction, `user-pair:${[firstId, secondId].sort().join()}`);
}

function requireOtherUser(callerId: string, userId: string): void {
  if (userId === callerId) throw new ApiError('invalid_request', 'userId must not be the id of the caller');
}

function matchFollow(followerId: string, followeeId: string) {
  return and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId));
}

export async function followUser(context: ServerContext, follower: Viewer, followeeId: string): Promise<void> {
  requireOtherUser(follower.id, followeeId);
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, follower.id, followeeId);
    await requireAccess(transaction, follower, { kind: 'profile', ownerId: followeeId }, 'not_found');
    await transaction.insert(follows).values({ followerId: follower.id, followeeId }).onConflictDoNothing();
  });
  await sendNotification(context, { type: 'follow', recipientId: followeeId, actorId: follower.id });
}

export async function unfollowUser(executor: Executor, followerId: string, followeeId: string): Promise<void> {
  await executor.delete(follows).where(matchFollow(followerId, followeeId));
}

/** Also succeeds when `blockedId` has blocked the caller, so that the other's unblock does not restore contact. */
export async function blockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<void> {
  requireOtherUser(blockerId, blockedId);
  await context.database.transaction(async (transaction) => {
    await lockUserPair(transaction, blockerId, blockedId);
    if (!(await findUser(transaction, blockedId))) throw createDenial('profile');
    await transaction.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await transaction.delete(follows).where(or(matchFollow(blockerId, blockedId), matchFollow(blockedId, blockerId)));
    for (const serverModule of context.modules) await serverModule.handleBlock?.(transaction, blockerId, blockedId);
  });
}

export async function unblockUser(executor: Executor, blockerId: string, blockedId: string): Promise<void> {
  await executor.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
}
