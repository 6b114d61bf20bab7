import type { User } from '@ironweek/core/accounts/user';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    passwordHash: text().notNull(),
    displayName: text().notNull(),
    /** `normalizeName(displayName)`, for the people search. */
    searchName: text().notNull(),
    avatarUrl: text(),
    role: text().$type<User['role']>().notNull().default('trainee'),
    status: text().$type<User['status']>().notNull().default('active'),
    units: text().$type<User['units']>().notNull().default('kg'),
    goal: text().$type<User['goal']>().notNull().default('general'),
    level: text().$type<User['level']>().notNull().default('beginner'),
    equipment: text().array().$type<User['equipment']>().notNull().default([]),
    trainingDaysPerWeek: integer().notNull().default(3),
    timeZone: text().notNull().default('UTC'),
    onboardingCompleted: boolean().notNull().default(false),
    premium: boolean().notNull().default(false),
    /** Incremented by every synced write of this user. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** The size of the user's rows in `synced_entities`, as `write-limits.ts` counts it. */
    storedByteCount: bigint({ mode: 'number' }).notNull().default(0),
    /** Part of every sync cursor. Replaced after a restore from backup, which invalidates those cursors. */
    syncEpoch: uuid().notNull().defaultRandom(),
    disclaimerAcceptedAt: defineCreatedAtColumn(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    // The email of a deleted account is free at once, before the purge.
    uniqueIndex('users_email_index')
      .on(table.email)
      .where(sql`status <> 'deleting'`),
    index('users_search_name_index').using('gin', table.searchName.op('gin_trgm_ops')),
    index('users_deleting_index')
      .on(table.id)
      .where(sql`status = 'deleting'`),
  ],
);

/** Defines a required reference to a user. The account purge relies on its cascade. */
export function defineUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** One signed-in device. Deleting the row revokes its access and refresh tokens. */
export const logins = pgTable(
  'logins',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is purged. The row remains so that a refresh can answer `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The newest refresh token presented, or the first one issued. It and its direct successors are valid. */
    currentTokenHash: text().notNull(),
  },
  (table) => [index('logins_user_id_index').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [index('refresh_tokens_login_id_index').on(table.loginId)],
);
