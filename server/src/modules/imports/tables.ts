import type { ImportFormat } from '@ironweek/core/transfer/schemas';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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

/** The import that last created each entity. */
export const importedEntities = pgTable(
  'imported_entities',
  {
    entityId: uuid().primaryKey(),
    type: text({ enum: ['session', 'customExercise'] }).notNull(),
    importId: uuid()
      .notNull()
      .references(() => imports.id, { onDelete: 'cascade' }),
    /** The transaction of the import that saved the entity. An undo reverts the batches in reverse order. */
    batchIndex: integer().notNull(),
  },
  (table) => [index('imported_entities_import_id_index').on(table.importId, table.batchIndex)],
);
