import { timestampSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { Page } from '@ironweek/core/common/pagination';
import { asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../common/api-error';
import type { Placeholders } from './database';

type SortKey = readonly (string | number)[];

/** The sort key of a list ordered by a timestamp and then by id. */
export const timestampKeySchema = z.tuple([timestampSchema, uuidSchema]);

export function encodeCursor(key: SortKey): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError('invalid_cursor', 'cursor must be a nextCursor returned by this route');
  }
}

/** Defines the order of a list. `columns` must be unique together, and `keySchema` validates their values. */
export function defineKeyset(direction: 'asc' | 'desc', columns: SQLWrapper[], keySchema: z.ZodType<SortKey>) {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const keyPlaceholders = columns.map((_column, index) => sql.placeholder(`key${index}`));
  return {
    orderBy: columns.map(direction === 'asc' ? asc : desc),
    /** Returns the condition for the rows after `cursor`, or undefined for the first page. */
    buildCondition(cursor: string | undefined): SQL | undefined {
      return cursor ? sql`${columns} ${operator} ${decodeCursor(cursor, keySchema)}` : undefined;
    },
    /** `buildCondition` for `definePreparedVariants`, whose values must include those of `buildValues`. */
    buildPreparedCondition(placeholders: Placeholders): SQL | undefined {
      return placeholders.key0 && sql`${columns} ${operator} ${keyPlaceholders}`;
    },
    buildValues(cursor: string | undefined): Record<string, string | number> {
      const key = cursor ? decodeCursor(cursor, keySchema) : [];
      return Object.fromEntries(key.map((value, index) => [`key${index}`, value]));
    },
  };
}

/** Builds a page from `rows` selected with `limit + 1`; the extra row shows that another page exists. */
export function buildPage<Row>(rows: Row[], limit: number, getKey: (row: Row) => SortKey): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: rows.length > limit && lastItem ? encodeCursor(getKey(lastItem)) : null };
}
