import { TZDate } from '@date-fns/tz';
import { localDateSchema, timestampSchema } from '@ironweek/core/common/field-schemas';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { ImportOptions } from '@ironweek/core/transfer/schemas';
import { range } from 'es-toolkit/math';
import { ApiError } from '../../../common/api-error';
import { createLabelLookup } from './columns';

type DateOrder = NonNullable<ImportOptions['dateOrder']>;

export interface DateParts {
  text: string;
  year: number;
  month: number;
  day: number;
  /** Whether `day` and `month` are two numbers in file order, which a `month_first` file swaps. */
  isOrderUnknown: boolean;
  secondOfDay: number;
}

export interface ResolvedTime {
  date: LocalDate;
  instant: string;
}

const MONTH_LOCALES = ['en', 'pt', 'es', 'de', 'fr', 'it', 'nl'];
const SECONDS_PER_DAY = 86_400;
const NOON_SEC = SECONDS_PER_DAY / 2;
/** The spreadsheet serial number of 1970-01-01. */
const UNIX_EPOCH_SERIAL = 25_569;
const MAX_DATE_LENGTH = 50;
const TIME_PATTERN =
  /[T\s,]+(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)?\s*(?:([ap])\.?\s?m\.?)?(?:Z|[+-]\d\d:\d\d)?$/i;

function listMonthNames(month: number): string[] {
  const date = new Date(2000, month - 1, 15);
  const names = MONTH_LOCALES.flatMap((locale) => [
    date.toLocaleString(locale, { month: 'short' }),
    date.toLocaleString(locale, { month: 'long' }),
  ]);
  return month === 3 ? [...names, 'Mrz'] : names;
}

const findMonth = createLabelLookup(range(1, 13).map((month) => [month, listMonthNames(month)]));

function parseCalendarDate(text: string): Omit<DateParts, 'text' | 'secondOfDay'> | undefined {
  const [first = '', second = '', third = '', ...surplus] = text
    .split(/[\s,./-]+/)
    .filter((token) => token && token !== 'de');
  if (surplus.length > 0) return undefined;
  if (/^\d{4}$/.test(first)) {
    return {
      year: Number(first),
      month: findMonth(second) ?? Number(second),
      day: Number(third),
      isOrderUnknown: false,
    };
  }
  if (!/^(\d\d){1,2}$/.test(third)) return undefined;
  const year = Number(third.padStart(4, '20'));
  const leadingMonth = findMonth(first);
  const month = leadingMonth ?? findMonth(second);
  return { year, month: month ?? Number(second), day: Number(leadingMonth ? second : first), isOrderUnknown: !month };
}

function convertSerialNumber(text: string): string {
  const serial = Number(text.replace(',', '.'));
  const isoText = new Date(Math.round((serial - UNIX_EPOCH_SERIAL) * SECONDS_PER_DAY) * 1000).toISOString();
  return isoText.slice(0, Number.isInteger(serial) ? 10 : 19);
}

/** Parses a date with an optional time of day, which defaults to noon. `resolveTime` checks that the date exists. */
export function parseDateParts(text: string): DateParts | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return parseDateParts(convertSerialNumber(text));
  const time = TIME_PATTERN.exec(text);
  const date = parseCalendarDate(text.slice(0, time?.index));
  if (!date || !(date.day >= 1 && date.month >= 1)) return undefined;
  const [, hourText, minute, second = 0, meridiem] = time ?? [];
  if (Number(hourText) > (meridiem ? 12 : 23)) return undefined;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hourText);
  const secondOfDay = time ? hour * 3600 + Number(minute) * 60 + Number(second) : NOON_SEC;
  return { text, secondOfDay, ...date };
}

/** Returns the order that the file's own dates prove, or else `requestedOrder`. Throws when the order matters and is unknown. */
export function determineDateOrder(dates: readonly DateParts[], requestedOrder: DateOrder | undefined): DateOrder {
  const numericDates = dates.filter(({ isOrderUnknown, day, month }) => isOrderUnknown && day !== month);
  const hasDayFirst = numericDates.some(({ day, month }) => day > 12 && day <= 31 && month <= 12);
  const hasMonthFirst = numericDates.some(({ day, month }) => month > 12 && month <= 31 && day <= 12);
  if (hasDayFirst !== hasMonthFirst) return hasDayFirst ? 'day_first' : 'month_first';
  const [example] = numericDates;
  if (!example || requestedOrder) return requestedOrder ?? 'day_first';
  throw new ApiError(
    'date_order_required',
    `the order of day and month in dates such as "${example.text}" is ambiguous; set dateOrder to day_first or month_first`,
  );
}

/** Interprets `parts` in `timeZone`, unless its text states an offset. Returns undefined for a date that does not exist. */
export function resolveTime(parts: DateParts, order: DateOrder, timeZone: string): ResolvedTime | undefined {
  const { year, secondOfDay, text } = parts;
  const [month, day] =
    parts.isOrderUnknown && order === 'month_first' ? [parts.day, parts.month] : [parts.month, parts.day];
  const date = [year, month, day].map((value) => String(value).padStart(2, '0')).join('-');
  if (!localDateSchema.safeParse(date).success) return undefined;
  const clockTime = [Math.floor(secondOfDay / 3600), Math.floor(secondOfDay / 60) % 60, secondOfDay % 60] as const;
  const isoText = /(Z|[+-]\d\d:\d\d)$/.test(text)
    ? text.replace(' ', 'T')
    : new Date(new TZDate(year, month - 1, day, ...clockTime, timeZone).getTime()).toISOString();
  const instant = timestampSchema.safeParse(isoText).data;
  return instant ? { date, instant } : undefined;
}
