import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { omit, pick } from 'es-toolkit/object';
import { assignedVersions, coachLinks, inviteCodes } from '../coach/tables';
import { blocks, comments, follows, posts, privacySettings, reactions } from '../community/tables';
import { imports } from '../imports/tables';
import { media } from '../media/tables';
import { moderationActions, reports } from '../moderation/tables';
import { disabledNotificationTypes, notifications } from '../notifications/tables';
import { purchases } from '../premium/tables';
import { personalRecords } from '../progress/tables';

interface TableExport {
  /** Selects the user's rows, from the table that has this column. */
  ownerColumn: PgColumn;
  condition?: SQL;
  /** Defaults to every column. */
  fields?: Record<string, PgColumn | SQL>;
}

/** The arrays of the JSON export besides synced entities. None reveals who blocked, reported or moderated the user. */
export const TABLE_EXPORTS: Record<string, TableExport> = {
  personalRecords: { ownerColumn: personalRecords.userId },
  imports: { ownerColumn: imports.userId },
  photos: { ownerColumn: media.ownerId, fields: { url: sql`'/media/' || ${media.id}`, purpose: media.purpose } },
  purchases: { ownerColumn: purchases.userId },
  privacySettings: { ownerColumn: privacySettings.userId },
  posts: { ownerColumn: posts.authorId },
  comments: { ownerColumn: comments.authorId },
  reactions: { ownerColumn: reactions.userId },
  following: { ownerColumn: follows.followerId },
  followers: { ownerColumn: follows.followeeId },
  blocks: { ownerColumn: blocks.blockerId },
  reports: { ownerColumn: reports.reporterId, fields: omit(getTableColumns(reports), ['targetUserId']) },
  moderationActions: {
    ownerColumn: moderationActions.targetUserId,
    // A dismissal would reveal a report of which the user was never told.
    condition: sql`${moderationActions.action} <> 'dismiss'`,
    fields: pick(getTableColumns(moderationActions), ['action', 'targetType', 'targetId', 'reason', 'createdAt']),
  },
  notifications: { ownerColumn: notifications.recipientId },
  disabledNotificationTypes: { ownerColumn: disabledNotificationTypes.userId },
  coachLinks: { ownerColumn: coachLinks.traineeId },
  clientLinks: {
    ownerColumn: coachLinks.coachId,
    // A coach knows of a trainee only while the trainee consents.
    condition: eq(coachLinks.state, 'active'),
    fields: pick(getTableColumns(coachLinks), ['traineeId', 'scopes', 'consentedAt']),
  },
  inviteCodes: { ownerColumn: inviteCodes.coachId },
  assignedRoutines: { ownerColumn: assignedVersions.coachId },
};
