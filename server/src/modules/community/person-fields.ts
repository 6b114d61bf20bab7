import type { Person } from '@ironweek/core/community/people';
import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { buildJsonObject } from '../../database/json';
import type { UserIdExpression } from '../access/visibility';
import { users } from '../accounts/tables';
import { isNotDeleted } from '../accounts/users';
import { follows } from './tables';

/** A `Person`, for a query that reads `users`. */
export const personFields = { id: users.id, displayName: users.displayName, avatarUrl: users.avatarUrl };

/** A `Person`, for a query that does not read `users`. The value is null for a deleted account. */
export function selectPerson(userId: UserIdExpression): SQL<Person> {
  const isRequestedUser = sql`${users.id} = ${userId} and ${isNotDeleted}`;
  return sql<Person>`(select ${buildJsonObject(personFields)} from ${users} where ${isRequestedUser})`;
}

function hasFollow(followerId: UserIdExpression, followeeId: UserIdExpression): SQL<boolean> {
  const follow = alias(follows, 'follow');
  const isMatch = sql`${follow.followerId} = ${followerId} and ${follow.followeeId} = ${followeeId}`;
  return sql<boolean>`exists (select from ${follows} as follow where ${isMatch})`;
}

/** A `ListedPerson`, for a query that reads `users`. */
export function buildListedPersonFields(viewerId: string) {
  return { ...personFields, isFollowing: hasFollow(viewerId, users.id), isFollower: hasFollow(users.id, viewerId) };
}
