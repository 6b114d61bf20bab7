import type { Post } from '@ironweek/core/community/posts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/database';
import { buildJsonObject, selectJsonArray } from '../../database/json';
import { defineKeyset, timestampKeySchema } from '../../database/pagination';
import { isCommentVisible, isPostVisible, isUserVisible, type UserIdExpression } from '../access/visibility';
import { selectPerson } from './person-fields';
import { buildAttachmentFields, type ItemLimit } from './shared-training';
import { comments, posts, privacySettings, reactions } from './tables';

export const postKeyset = defineKeyset('desc', [posts.createdAt, posts.id], timestampKeySchema);

/** Counted on each read, because blocks give every viewer their own totals. */
function buildEngagementFields(viewerId: UserIdExpression) {
  const fromComments = sql`from ${comments} where ${comments.postId} = ${posts.id} and ${isCommentVisible(viewerId)}`;
  const comment = buildJsonObject({ author: selectPerson(comments.authorId), text: comments.text });
  return {
    reactions: selectJsonArray(
      buildJsonObject<Post['reactions'][number]>({
        kind: reactions.kind,
        count: sql`count(*)`,
        isOwn: sql`bool_or(${reactions.userId} = ${viewerId})`,
      }),
      sql`from ${reactions} where ${reactions.postId} = ${posts.id} and ${isUserVisible(viewerId, reactions.userId)}
        group by ${reactions.kind}`,
    ),
    commentCount: sql<number>`(select count(*)::int ${fromComments})`,
    latestComment: sql<Post['latestComment']>`(
      select ${comment} ${fromComments} order by ${comments.createdAt} desc, ${comments.id} desc limit 1)`,
  };
}

/** Selects the visible posts that match `condition` as `viewerId` may see them now, newest first. */
export function selectPosts(
  executor: Executor,
  viewerId: UserIdExpression,
  condition: SQL | undefined,
  attachmentLimit: ItemLimit,
) {
  const { id, authorId, text, photoUrl, createdAt, hidden } = posts;
  const sessionId = sql<string | null>`
    case when ${privacySettings.showWorkouts} or ${authorId} = ${viewerId} then ${posts.sessionId} end`;
  return executor
    .select({
      id,
      authorId,
      author: selectPerson(authorId),
      text,
      photoUrl,
      sessionId,
      createdAt,
      hidden,
      ...buildAttachmentFields(attachmentLimit),
      ...buildEngagementFields(viewerId),
    })
    .from(posts)
    .leftJoin(privacySettings, eq(privacySettings.userId, authorId))
    .where(and(condition, isPostVisible(viewerId)))
    .orderBy(...postKeyset.orderBy);
}
