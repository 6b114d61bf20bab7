import type { PurchaseReceipt } from '@ironweek/core/accounts/premium';
import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { defineCreatedAtColumn } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<PurchaseReceipt['store']>().notNull(),
    purchaseId: text().notNull(),
    userId: defineUserIdColumn(),
    createdAt: defineCreatedAtColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.purchaseId] }),
    index('purchases_user_id_index').on(table.userId),
  ],
);
