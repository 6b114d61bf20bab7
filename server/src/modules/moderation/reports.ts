import {
  AUTO_HIDE_REPORTER_COUNT,
  type Report,
  type ReportRequest,
  type ReportTarget,
} from '@ironweek/core/moderation/schemas';
import { and, eq } from 'drizzle-orm';
import { ApiError } from '../../common/api-error';
import { getSingleRow, lockKey, type Database, type Executor } from '../../database/database';
import { requireAccess, type Viewer } from '../access/service';
import { requireVisibleComment } from '../community/comments';
import { buildPostLockCondition } from '../community/post-locks';
import { requireVisiblePost } from '../community/posts';
import { comments, posts } from '../community/tables';
import { isOpenReport, reports } from './tables';

export function matchOpenReports({ targetType, targetId }: ReportTarget) {
  return and(isOpenReport, eq(reports.targetId, targetId), eq(reports.targetType, targetType));
}

/** Serialises the reports and decisions about one target. */
export function lockTarget(transaction: Executor, { targetId }: ReportTarget): Promise<void> {
  return lockKey(transaction, `report-target:${targetId}`);
}

/** Does nothing for a user, or for content that has been deleted. */
export async function setContentHidden(executor: Executor, target: ReportTarget, authorId: string, hidden: boolean) {
  if (target.targetType === 'user') return;
  const table = target.targetType === 'post' ? posts : comments;
  const lockCondition = table === comments ? buildPostLockCondition(comments) : undefined;
  await executor
    .update(table)
    .set({ hidden })
    .where(and(eq(table.id, target.targetId), eq(table.authorId, authorId), lockCondition));
}

/** Returns the id of the user responsible for the target. */
async function requireVisibleTarget(executor: Executor, viewer: Viewer, { targetType, targetId }: ReportTarget) {
  if (targetType === 'post') return requireVisiblePost(executor, viewer, targetId);
  if (targetType === 'comment') return requireVisibleComment(executor, viewer, targetId);
  await requireAccess(executor, viewer, { kind: 'profile', ownerId: targetId }, 'not_found');
  return targetId;
}

/** Reporting a target again returns the reporter's open report. */
export function createReport(database: Database, reporter: Viewer, request: ReportRequest): Promise<Report> {
  return database.transaction(async (transaction) => {
    await lockTarget(transaction, request);
    const [openReport] = await transaction
      .select()
      .from(reports)
      .where(and(matchOpenReports(request), eq(reports.reporterId, reporter.id)));
    if (openReport) return openReport;

    const targetUserId = await requireVisibleTarget(transaction, reporter, request);
    if (targetUserId === reporter.id) throw new ApiError('invalid_request', 'targetId must not belong to the caller');
    const values = { ...request, reporterId: reporter.id, targetUserId };
    const report = getSingleRow(await transaction.insert(reports).values(values).returning());
    const reporterCount = await transaction.$count(reports, matchOpenReports(request));
    if (request.targetType === 'post' && reporterCount >= AUTO_HIDE_REPORTER_COUNT) {
      await setContentHidden(transaction, request, targetUserId, true);
    }
    return report;
  });
}

/**
 * Removes the reports about a deleted account. The reports that it made stay without their reporter and note, so that
 * a post which they hid is still reviewed.
 */
export async function removeUserFromReports(transaction: Executor, userId: string): Promise<void> {
  // Two users who reported each other would otherwise lock the same rows in opposite orders.
  await lockKey(transaction, 'report-removal');
  await transaction.delete(reports).where(eq(reports.targetUserId, userId));
  await transaction.update(reports).set({ reporterId: null, note: null }).where(eq(reports.reporterId, userId));
}
