import { sql } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

/** Rewriting PostgreSQL's UTC form, `2027-01-08 09:30:00.12+00`, is several times faster than parsing it. */
export function convertTimestamp(value: string): string {
  if (value[4] !== '-' || !value.endsWith('+00')) return new Date(value).toISOString();
  return `${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, '0')}Z`;
}

/** A `timestamptz` column that reads and writes the ISO 8601 strings of `timestampSchema`. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: convertTimestamp,
});

export function defineCreatedAtColumn() {
  return isoTimestamp()
    .notNull()
    .default(sql`now()`);
}
