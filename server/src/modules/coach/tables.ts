import type { CoachLink, CoachScope } from '@ironweek/core/coach/links';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn, isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

export const inviteCodes = pgTable(
  'invite_codes',
  {
    code: text().primaryKey(),
    coachId: defineUserIdColumn(),
    expiresAt: isoTimestamp().notNull(),
    revoked: boolean().notNull().default(false),
  },
  (table) => [index('invite_codes_coach_id_index').on(table.coachId, table.expiresAt)],
);

/** One row per pair of users. A reconnection resets it. */
export const coachLinks = pgTable(
  'coach_links',
  {
    traineeId: defineUserIdColumn(),
    coachId: defineUserIdColumn(),
    state: text().$type<CoachLink['state']>().notNull(),
    scopes: text().array().$type<CoachScope[]>().notNull().default([]),
    code: text().notNull(),
    codeEnteredAt: defineCreatedAtColumn(),
    consentedAt: isoTimestamp(),
    lastViewedAt: jsonb().$type<CoachLink['lastViewedAt']>().notNull().default({}),
  },
  (table) => [
    primaryKey({ columns: [table.traineeId, table.coachId] }),
    uniqueIndex('coach_links_one_active_index')
      .on(table.traineeId)
      .where(sql`state = 'active'`),
    index('coach_links_coach_id_index').on(table.coachId, table.state),
    check('coach_links_distinct_users_check', sql`trainee_id <> coach_id`),
    check(
      'coach_links_consent_check',
      sql`case when state = 'active' then consented_at is not null else scopes = '{}' end`,
    ),
  ],
);

export const isActiveLink = sql<boolean>`${coachLinks.state} = 'active'`;

/** Which version of their own routine a coach last assigned. It reveals nothing of what the trainee did with the copy. */
export const assignedVersions = pgTable(
  'assigned_versions',
  {
    coachId: defineUserIdColumn(),
    traineeId: defineUserIdColumn(),
    routineId: uuid().notNull(),
    routineUpdatedAt: isoTimestamp().notNull(),
    assignedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.coachId, table.traineeId, table.routineId] }),
    index('assigned_versions_trainee_id_index').on(table.traineeId),
  ],
);
