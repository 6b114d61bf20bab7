import type { RecordKind } from '@ironweek/core/records/schemas';
import { date, doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';
import { defineSessionIdColumn } from '../sessions/tables';

/** Every record ever set. Derived from `exerciseSummaries`. */
export const personalRecords = pgTable(
  'personal_records',
  {
    sessionId: defineSessionIdColumn(),
    exerciseId: text().notNull(),
    kind: text().$type<RecordKind>().notNull(),
    userId: defineUserIdColumn(),
    value: doublePrecision().notNull(),
    previousValue: doublePrecision(),
    weightKg: doublePrecision().notNull(),
    reps: integer().notNull(),
    date: date().notNull(),
    achievedAt: isoTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.exerciseId, table.kind] }),
    index('personal_records_timeline_index').on(
      table.userId,
      table.achievedAt,
      table.sessionId,
      table.exerciseId,
      table.kind,
    ),
    index('personal_records_exercise_index').on(
      table.userId,
      table.exerciseId,
      table.kind,
      table.achievedAt,
      table.sessionId,
    ),
  ],
);
