import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** The latest version of every entity of every registry type. Only `applyChanges` writes it. */
export const syncedEntities = pgTable(
  'synced_entities',
  {
    userId: defineUserIdColumn(),
    type: text().$type<EntityType>().notNull(),
    key: text().notNull(),
    /** `key` again, when it is a client-generated UUID. Its unique index refuses another user's id. */
    clientId: uuid(),
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: isoTimestamp().notNull(),
    /** Null for a tombstone. */
    entity: jsonb().$type<Entity>(),
    /** The size of `entity` as JSON, by which a page is bounded before its entities are read. */
    byteCount: integer().notNull(),
    /** The value of the type's `sortField`. */
    sortKey: text().notNull(),
    /** The entity's `date` field, if it has one. */
    date: date(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.key] }),
    uniqueIndex('synced_entities_revision_index').on(table.userId, table.revision),
    uniqueIndex('synced_entities_client_id_index')
      .on(table.clientId, table.type)
      .where(sql`client_id is not null`),
    index('synced_entities_sort_index')
      .on(table.userId, table.type, table.sortKey, table.key)
      .where(sql`entity is not null`),
    index('synced_entities_date_index')
      .on(table.userId, table.type, table.date)
      .where(sql`date is not null`),
  ],
);

/** The source of a routine's `assignedByCoachId`. It outlives the routine, so undoing a deletion restores the field. */
export const routineAssignments = pgTable(
  'routine_assignments',
  { traineeId: defineUserIdColumn(), routineId: uuid().notNull(), coachId: defineUserIdColumn() },
  (table) => [
    primaryKey({ columns: [table.traineeId, table.routineId] }),
    index('routine_assignments_coach_id_index').on(table.coachId),
  ],
);
