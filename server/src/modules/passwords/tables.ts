import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** A user has at most one code: issuing another replaces it. */
export const passwordResetCodes = pgTable('password_reset_codes', {
  userId: defineUserIdColumn().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: isoTimestamp().notNull(),
});
