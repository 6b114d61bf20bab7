import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const YEAR_RANGE_MESSAGE = `year must be between ${MIN_YEAR} and ${MAX_YEAR}`;
// With the u flag, the surrogate range matches unpaired surrogates only. PostgreSQL stores neither these nor NUL.
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

function hasSupportedYear(isoValue: string): boolean {
  const year = Number(isoValue.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export const uuidSchema = z.guid().toLowerCase();

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** An ISO 8601 instant. Parsing normalises it to UTC with milliseconds, so parsed values compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString())
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** A wall-clock time, as `HH:MM`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** 0 is Sunday. */
export const weekdaySchema = z.int().min(0).max(6);

/** Returns a schema for trimmed user text of `minLength` to `maxLength` characters. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), 'text must not contain NUL or an unpaired surrogate');
}

export const nameSchema = createTextSchema(1, 120);
export const notesSchema = createTextSchema(0, 2000);
