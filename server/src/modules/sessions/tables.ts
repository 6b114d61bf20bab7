import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import type { BestSet } from '@ironweek/core/sessions/session-summary';
import { date, doublePrecision, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** One row per completed session, without notes. Derived: every edit deletes and reinserts it. */
export const sessionSummaries = pgTable(
  'session_summaries',
  {
    id: uuid().primaryKey(),
    userId: defineUserIdColumn(),
    date: date().notNull(),
    startedAt: isoTimestamp().notNull(),
    endedAt: isoTimestamp(),
    name: text(),
    setCount: integer().notNull(),
    volumeKg: doublePrecision().notNull(),
  },
  // Covers the streak's dates and the achievement totals, so neither reads the table.
  (table) => [index('session_summaries_date_index').on(table.userId, table.date, table.volumeKg)],
);

export function defineSessionIdColumn() {
  return uuid()
    .notNull()
    .references(() => sessionSummaries.id, { onDelete: 'cascade' });
}

/** One row per exercise with a counted set in a completed session. */
export const exerciseSummaries = pgTable(
  'exercise_summaries',
  {
    sessionId: defineSessionIdColumn(),
    position: integer().notNull(),
    userId: defineUserIdColumn(),
    exerciseId: text().notNull(),
    /** The session's snapshot of a custom exercise's name. */
    name: text(),
    date: date().notNull(),
    startedAt: isoTimestamp().notNull(),
    loadType: text().$type<LoadType>().notNull(),
    setCount: integer().notNull(),
    volumeKg: doublePrecision().notNull(),
    totalAmount: doublePrecision().notNull(),
    estimatedOneRepMaxKg: doublePrecision(),
    bestSets: jsonb().$type<BestSet[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.position] }),
    // The last three columns cover the chart.
    index('exercise_summaries_history_index').on(
      table.userId,
      table.exerciseId,
      table.startedAt,
      table.date,
      table.estimatedOneRepMaxKg,
      table.volumeKg,
    ),
  ],
);
