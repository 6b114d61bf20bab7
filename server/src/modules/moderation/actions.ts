import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import type { ModerationAction, ModerationRequest, ReportTarget } from '@ironweek/core/moderation/schemas';
import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { getSingleRow, type Database, type Executor } from '../../database/database';
import { buildPage, defineKeyset, timestampKeySchema } from '../../database/pagination';
import { createDenial } from '../access/service';
import { users } from '../accounts/tables';
import { isNotDeleted, lockUser, updateUser } from '../accounts/users';
import { personFields, selectPerson } from '../community/person-fields';
import { comments, posts } from '../community/tables';
import { lockTarget, matchOpenReports, setContentHidden } from './reports';
import { isOpenReport, moderationActions, reports } from './tables';

const keyset = defineKeyset('desc', [moderationActions.createdAt, moderationActions.id], timestampKeySchema);

function selectHiddenText(table: typeof posts | typeof comments): SQL {
  const { targetId, targetUserId } = moderationActions;
  return sql`(select ${table.text} from ${table}
    where ${table.id} = ${targetId} and ${table.authorId} = ${targetUserId} and ${table.hidden})`;
}

/** Content with open reports is decided in the queue instead. */
const hiddenText = sql<string | null>`case
  when ${moderationActions.action} not in ('hide', 'suspend')
    or exists (select from ${reports} where ${isOpenReport} and ${reports.targetId} = ${moderationActions.targetId}) then null
  when ${moderationActions.targetType} = 'post' then ${selectHiddenText(posts)}
  when ${moderationActions.targetType} = 'comment' then ${selectHiddenText(comments)}
  end`;

function selectActions(executor: Executor, condition: SQL | undefined) {
  const { id, action, targetType, targetId, reason, note, createdAt, moderatorId, targetUserId } = moderationActions;
  const moderator = selectPerson(moderatorId);
  return executor
    .select({
      id,
      action,
      targetType,
      targetId,
      reason,
      note,
      createdAt,
      moderator,
      hiddenText,
      targetUser: personFields,
    })
    .from(moderationActions)
    .innerJoin(users, eq(users.id, targetUserId))
    .where(and(isNotDeleted, condition))
    .orderBy(...keyset.orderBy);
}

async function requireHiddenContentAuthorId(transaction: Executor, { targetType, targetId }: ReportTarget) {
  const isTarget = and(eq(moderationActions.targetType, targetType), eq(moderationActions.targetId, targetId));
  const [entry] = await selectActions(transaction, and(isTarget, isNotNull(hiddenText))).limit(1);
  if (!entry) throw new ApiError('already_resolved', `${targetType} ${targetId} is not hidden by a moderator`);
  return entry.targetUser.id;
}

/** Restoring content, and suspending or reinstating a user, need no report. Every other action decides open reports. */
async function resolveTargetUserId(transaction: Executor, request: ModerationRequest): Promise<string> {
  if (request.action === 'restore') return requireHiddenContentAuthorId(transaction, request);
  if (request.targetType === 'user' && request.action !== 'dismiss') return request.targetId;
  const [report] = await transaction
    .select()
    .from(reports)
    .where(matchOpenReports(request))
    // The id of deleted content can be reused. Its former author must not answer for the new content.
    .orderBy(desc(reports.createdAt))
    .limit(1);
  if (!report) throw new ApiError('already_resolved', `${request.targetType} ${request.targetId} has no open report`);
  return report.targetUserId;
}

/** Applies a decision and records it. Suspending the author of reported content also hides that content. */
export function applyModerationAction(
  database: Database,
  moderatorId: string,
  request: ModerationRequest,
): Promise<ModerationAction> {
  const { action } = request;
  return database.transaction(async (transaction) => {
    await lockTarget(transaction, request);
    const { id: targetUserId, status } = await lockUser(transaction, await resolveTargetUserId(transaction, request));
    if (status === 'deleting') throw createDenial('profile');
    if (targetUserId === moderatorId) throw new ApiError('forbidden', 'targetId must not belong to the moderator');

    if (action === 'reinstate') {
      if (status !== 'suspended') throw new ApiError('already_resolved', `user ${targetUserId} is not suspended`);
      await updateUser(transaction, targetUserId, { status: 'active' });
    } else if (action === 'restore') {
      await setContentHidden(transaction, request, targetUserId, false);
    } else {
      await transaction
        .update(reports)
        .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
        .where(and(matchOpenReports(request), eq(reports.targetUserId, targetUserId)));
      await setContentHidden(transaction, request, targetUserId, action !== 'dismiss');
      if (action === 'suspend') await updateUser(transaction, targetUserId, { status: 'suspended' });
    }

    const values = { ...request, moderatorId, targetUserId };
    const { id } = getSingleRow(await transaction.insert(moderationActions).values(values).returning());
    return getSingleRow(await selectActions(transaction, eq(moderationActions.id, id)));
  });
}

/** Lists the audit trail, newest first. */
export async function listModerationActions(
  executor: Executor,
  { cursor, limit }: PageQuery,
  condition?: SQL,
): Promise<Page<ModerationAction>> {
  const rows = await selectActions(executor, and(condition, keyset.buildCondition(cursor))).limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** Lists the latest suspension of each user who is suspended now. */
export function listSuspensions(executor: Executor, query: PageQuery): Promise<Page<ModerationAction>> {
  const { id, action, targetUserId, createdAt } = moderationActions;
  const latestIds = executor
    .selectDistinctOn([targetUserId], { id })
    .from(moderationActions)
    .where(eq(action, 'suspend'))
    .orderBy(targetUserId, desc(createdAt));
  return listModerationActions(executor, query, and(eq(users.status, 'suspended'), inArray(id, latestIds)));
}
