import type { User } from '@ironweek/core/accounts/user';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { deburr } from 'es-toolkit/string';
import { ApiError } from '../../common/api-error';
import { definePreparedQuery, type Executor } from '../../database/database';
import { users } from './tables';

/** Includes `passwordHash`; a route's response schema selects the fields that leave the server. */
export type UserRow = typeof users.$inferSelect & Pick<User, 'authId'>;

export const userFields = { ...getTableColumns(users), authId: users.email };

/** Excludes deleted accounts that await the purge. Every query that shows a user to another needs it. */
export const isNotDeleted = sql`${users.status} <> 'deleting'`;

const getUserQuery = definePreparedQuery((executor) =>
  executor
    .select(userFields)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_user_by_id'),
);

/** Removes letter case, accents and repeated spaces. Done here, because PostgreSQL's result depends on its locale. */
export function normalizeName(name: string): string {
  return deburr(name).toLowerCase().replace(/\s+/g, ' ').trim();
}

function requireUser([user]: UserRow[], userId: string): UserRow {
  if (!user) throw new ApiError('not_found', `user ${userId} does not exist`);
  return user;
}

export async function getUser(executor: Executor, userId: string): Promise<UserRow> {
  return requireUser(await getUserQuery(executor).execute({ userId }), userId);
}

/** Reads the user's row and blocks other writers of it until `transaction` ends. */
export async function lockUser(transaction: Executor, userId: string): Promise<UserRow> {
  return requireUser(
    await transaction.select(userFields).from(users).where(eq(users.id, userId)).for('no key update'),
    userId,
  );
}

export async function updateUser(executor: Executor, userId: string, changes: Partial<UserRow>): Promise<UserRow> {
  if (Object.keys(changes).length === 0) return getUser(executor, userId);
  const values = { ...changes, searchName: changes.displayName && normalizeName(changes.displayName) };
  return requireUser(
    await executor.update(users).set(values).where(eq(users.id, userId)).returning(userFields),
    userId,
  );
}

/** Returns undefined for an unknown or deleted account. */
export async function findUser(executor: Executor, userId: string): Promise<UserRow | undefined> {
  const [user] = await getUserQuery(executor).execute({ userId });
  return user?.status === 'deleting' ? undefined : user;
}

/** `email` must be normalised by `emailSchema`. */
export async function findUserByEmail(executor: Executor, email: string): Promise<UserRow | undefined> {
  const [user] = await executor
    .select(userFields)
    .from(users)
    .where(and(eq(users.email, email), isNotDeleted));
  return user;
}
