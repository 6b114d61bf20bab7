import { and, eq, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import type { Executor } from '../../database/database';
import { users } from './tables';

/** Includes `passwordHash`; a route's response schema selects the fields that leave the server. */
export type UserRow = typeof users.$inferSelect;

/** Excludes deleted accounts that await the purge. Every query that shows a user to another needs it. */
export const isNotDeleted = sql`${users.status} <> 'deleting'`;

function requireUser([user]: UserRow[], userId: string): UserRow {
  if (!user) throw new ApiError('not_found', `user ${userId} does not exist`);
  return user;
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return requireUser(await executor.select().from(users).where(eq(users.id, userId)), userId);
}

/** Reads the user's row and blocks other writers of it until `transaction` ends. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  return requireUser(await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'), userId);
}

export async function updateUser(executor: Executor, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return getUser(executor, userId);
  return requireUser(await executor.update(users).set(changes).where(eq(users.id, userId)).returning(), userId);
}

async function findUndeletedUser(executor: Executor, condition: SQL): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(and(condition, isNotDeleted));
  return user;
}

/** Returns undefined for an unknown or deleted account. */
export function findUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
  return findUndeletedUser(executor, eq(users.id, userId));
}

/** `email` must be normalised by `emailSchema`. */
export function findUserByEmail(executor: Executor, email: string): Promise<UserRow | undefined> {
  return findUndeletedUser(executor, eq(users.email, email));
}
