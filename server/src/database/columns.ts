import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` column that reads and writes the ISO 8601 strings of `timestampSchema`. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export function defineCreatedAtColumn() {
  return isoTimestamp()
    .notNull()
    .default(sql`now()`);
}
