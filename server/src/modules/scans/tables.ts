import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** The free scans of each user's latest scan day. */
export const freeScans = pgTable(
  'free_scans',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserIdColumn(),
    /** The end of the day that the scan counts towards. The first scan of a day fixes it. */
    resetsAt: isoTimestamp().notNull(),
    /** Null once the scan has succeeded. A reservation that a crashed process left stops counting at this time. */
    reservedUntil: isoTimestamp(),
  },
  (table) => [index('free_scans_user_id_index').on(table.userId)],
);
