import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../accounts/tables';
import { blocks, comments, posts } from '../community/tables';

// The community rules of `canAccess`, as SQL conditions. A list applies the same conditions to each of its rows.

/** A user id, or a placeholder or column that holds one. */
export type UserIdExpression = string | SQLWrapper;

/** Selects the deleted accounts, and the users who blocked the viewer or whom it blocked. An id can repeat. */
export function selectInvisibleUserIds(viewerId: UserIdExpression): SQL {
  return sql`
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
    union all select ${users.id} from ${users} where ${users.status} = 'deleting'`;
}

/** False for a deleted account, and when either user has blocked the other. PostgreSQL runs the subquery once. */
export function isUserVisible(viewerId: UserIdExpression, userId: UserIdExpression): SQL {
  return sql`${userId} not in (${selectInvisibleUserIds(viewerId)})`;
}

/** The part of `isPostVisible` that remains for an author who is known to be visible. */
export function isPostUnhiddenOrOwn(viewerId: UserIdExpression): SQL {
  return sql`(not ${posts.hidden} or ${posts.authorId} = ${viewerId})`;
}

export function isPostVisible(viewerId: UserIdExpression): SQL {
  return sql`(${isPostUnhiddenOrOwn(viewerId)} and ${isUserVisible(viewerId, posts.authorId)})`;
}

/** For a comment on a post that is known to be visible. */
export function isCommentVisible(viewerId: UserIdExpression): SQL {
  return sql`(not ${comments.hidden} and ${isUserVisible(viewerId, comments.authorId)})`;
}
