import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from '../../database/columns';
import { defineUserIdColumn } from '../accounts/tables';

export const media = pgTable(
  'media',
  {
    id: uuid().primaryKey(),
    ownerId: defineUserIdColumn(),
    /** Never changes once set, so that a plate photo cannot become public. */
    purpose: text({ enum: ['avatar', 'post', 'plate'] }),
    postId: uuid(),
    /** Null while the photo is attached. */
    unattachedSince: isoTimestamp().default(sql`now()`),
  },
  (table) => [
    index('media_owner_id_index').on(table.ownerId),
    index('media_unattached_since_index')
      .on(table.unattachedSince)
      .where(sql`unattached_since is not null`),
  ],
);
export type MediaRow = typeof media.$inferSelect;
