import type { EntityInput } from '@ironweek/core/sync/registry';
import type { ImportFormat } from '@ironweek/core/transfer/schemas';
import { index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

/** An import that can be undone. The file itself is not stored. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    userId: defineUserIdColumn(),
    format: text().$type<ImportFormat>().notNull(),
    sessionCount: integer().notNull(),
    setCount: integer().notNull(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [index('imports_user_id_index').on(table.userId, table.createdAt, table.id)],
);

function defineImportIdColumn() {
  return uuid()
    .notNull()
    .references(() => imports.id, { onDelete: 'cascade' });
}

/** The entities that an import has yet to save. The transaction that saves a batch deletes it. */
export const pendingImportBatches = pgTable(
  'pending_import_batches',
  {
    importId: defineImportIdColumn(),
    batchIndex: integer().notNull(),
    exercises: json().$type<EntityInput<'customExercise'>[]>().notNull(),
    sessions: json().$type<EntityInput<'session'>[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.importId, table.batchIndex] })],
);

/** The import that last created each entity. */
export const importedEntities = pgTable(
  'imported_entities',
  {
    entityId: uuid().primaryKey(),
    type: text({ enum: ['session', 'customExercise'] }).notNull(),
    importId: defineImportIdColumn(),
    /** The transaction of the import that saved the entity. An undo reverts the batches in reverse order. */
    batchIndex: integer().notNull(),
  },
  (table) => [index('imported_entities_import_id_index').on(table.importId, table.batchIndex)],
);
