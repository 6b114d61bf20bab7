import { timestampSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import { moderationCaseSchema, type ModerationCase } from '@ironweek/core/moderation/schemas';
import { and, count, eq, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Executor } from '../../database/database';
import { buildJsonObject, selectJsonArray } from '../../database/json';
import { buildPage, defineKeyset } from '../../database/pagination';
import { users } from '../accounts/tables';
import { personFields, selectPerson } from '../community/person-fields';
import { completeAttachmentFields } from '../community/shared-training';
import { comments, posts, privacySettings } from '../community/tables';
import { isOpenReport, reports } from './tables';

const LISTED_REPORT_COUNT = 10;

const { targetType, targetId } = reports;
const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);
const keyset = defineKeyset(
  'asc',
  [firstReportedAt, targetId, targetType],
  z.tuple([timestampSchema, uuidSchema, moderationCaseSchema.shape.targetType]),
);

/** Staff see a post's workout on the same terms as every other user. */
function selectContent() {
  const { workout } = completeAttachmentFields;
  const post = buildJsonObject({ text: posts.text, hidden: posts.hidden, photoUrl: posts.photoUrl, workout });
  const comment = buildJsonObject({ text: comments.text, hidden: comments.hidden });
  return sql<ModerationCase['content']>`case ${targetType}
    when 'post' then (
      select ${post} from ${posts} left join ${privacySettings} on ${privacySettings.userId} = ${posts.authorId}
      where ${posts.id} = ${targetId} and ${posts.authorId} = ${users.id})
    when 'comment' then (
      select ${comment} from ${comments} where ${comments.id} = ${targetId} and ${comments.authorId} = ${users.id})
    end`;
}

function selectNewestReports() {
  const { id, reason, note, reporterId, createdAt } = alias(reports, 'report');
  return selectJsonArray(
    buildJsonObject<ModerationCase['reports'][number]>({ id, reason, note, reporter: selectPerson(reporterId) }),
    sql`from ${reports} as report where ${id} = any(array_agg(${reports.id}))
      order by ${createdAt} desc limit ${LISTED_REPORT_COUNT}`,
  );
}

/** Lists the open reports by target, longest wait first, without those about the moderator. */
export async function listModerationCases(
  executor: Executor,
  moderatorId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ModerationCase>> {
  const rows = await executor
    .select({
      targetType,
      targetId,
      targetUser: personFields,
      isSuspended: sql<boolean>`${users.status} = 'suspended'`,
      content: selectContent(),
      firstReportedAt,
      reportCount: count(),
      reports: selectNewestReports(),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.targetUserId))
    .where(and(isOpenReport, ne(users.id, moderatorId)))
    .groupBy(targetId, targetType, users.id)
    .having(keyset.buildCondition(cursor))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.firstReportedAt, row.targetId, row.targetType]);
}
