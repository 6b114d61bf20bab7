import type { ModerationRequest, Report, ReportReason, ReportTarget } from '@ironweek/core/moderation/schemas';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';
import { defineUserIdColumn, users } from '../accounts/tables';

/** `targetId` has no foreign key, so that deleting reported content does not withdraw its reports. */
function defineTargetColumns() {
  return {
    targetType: text().$type<ReportTarget['targetType']>().notNull(),
    targetId: uuid().notNull(),
    /** The reported user, or the author of the reported content. */
    targetUserId: defineUserIdColumn(),
  };
}

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the reporter's account is deleted. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    ...defineTargetColumns(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    state: text().$type<Report['state']>().notNull().default('open'),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    // The open reports of a target therefore come from distinct users.
    uniqueIndex('reports_open_index')
      .on(table.targetId, table.targetType, table.targetUserId, table.reporterId)
      .where(sql`state = 'open'`),
    index('reports_reporter_id_index').on(table.reporterId),
    index('reports_target_user_id_index').on(table.targetUserId),
  ],
);

export const isOpenReport = sql`${reports.state} = 'open'`;

/** The audit trail. Rows are never updated. */
export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    action: text().$type<ModerationRequest['action']>().notNull(),
    ...defineTargetColumns(),
    reason: text().$type<ReportReason>(),
    note: text(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    index('moderation_actions_timeline_index').on(table.createdAt, table.id),
    index('moderation_actions_target_user_index').on(table.targetUserId, table.createdAt),
    index('moderation_actions_moderator_id_index').on(table.moderatorId),
  ],
);
