import {
  addDays,
  countDaysBetween,
  getDeviceDate,
  getDeviceInstant,
  getMonth,
  type LocalDate,
} from '@ironweek/core/dates/local-date';
import { memoize, once } from 'es-toolkit/function';
import { getCalendars } from 'expo-localization';
import { getDeviceLocale } from './device-locale';
import { i18n } from './i18n';

/** The examples are in en-GB. */
const DATE_STYLES = {
  /** `7` */
  day: { day: 'numeric' },
  /** `7 Jan` */
  short: { day: 'numeric', month: 'short' },
  /** `7 Jan 2027` */
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** `Thu 7 Jan` */
  withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** `Thursday 7 January` */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** `January 2027` */
  month: { month: 'long', year: 'numeric' },
  /** `Jan 2027` */
  monthShort: { month: 'short', year: 'numeric' },
  /** `Thursday` */
  weekday: { weekday: 'long' },
  /** `Thu` */
  weekdayShort: { weekday: 'short' },
  /** `T` */
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY = '2023-01-01';
const MS_PER_MINUTE = 60_000;

// The cached formats use UTC, so they stay correct when the device changes its time zone.
const getDateFormat = memoize(
  (style: DateStyle) => new Intl.DateTimeFormat(getDeviceLocale(), { ...DATE_STYLES[style], timeZone: 'UTC' }),
);
const getTimeFormat = once(() => {
  const hourCycle = getCalendars()[0].uses24hourClock ? 'h23' : undefined;
  return new Intl.DateTimeFormat(getDeviceLocale(), { hour: 'numeric', minute: '2-digit', hourCycle, timeZone: 'UTC' });
});

/** Creates every date and time format, which is far slower than using one. */
export function preloadDateFormats(): void {
  for (const style of Object.keys(DATE_STYLES)) getDateFormat(style as DateStyle);
  getTimeFormat();
}

export function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
  return getDateFormat(style).format(new Date(date));
}

/** The date of `instant` in the device's time zone. */
export function formatInstantDate(instant: string, style: DateStyle = 'withYear'): string {
  return formatDate(getDeviceDate(new Date(instant)), style);
}

/** `weekday` 0 is Sunday. */
export function formatWeekday(weekday: number, style: Extract<DateStyle, `weekday${string}`> = 'weekday'): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

/** `4–10 Jan` or `28 Dec – 3 Jan`. Hermes has no `formatRange`. */
export function formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
  if (startDate === endDate) return formatDate(startDate);
  if (getMonth(startDate) !== getMonth(endDate)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const endDay = formatDate(endDate, 'day');
  return formatDate(endDate).replace(endDay, `${formatDate(startDate, 'day')}–${endDay}`);
}

/** `Today`, `Yesterday`, `Tomorrow`, the date in `style`, or the date with its year outside the current year. */
export function formatRelativeDate(date: LocalDate, today: LocalDate, style: DateStyle = 'short'): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return i18n.t('common.today');
  if (dayOffset === -1) return i18n.t('common.yesterday');
  if (dayOffset === 1) return i18n.t('common.tomorrow');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'withYear');
}

/** The time of day of `instant` in the device's time zone: `17:41` or `5:41 PM`. */
export function formatTime(instant: Date | string): string {
  const localTime = new Date(instant);
  return getTimeFormat().format(Date.UTC(1970, 0, 1, localTime.getHours(), localTime.getMinutes()));
}

/** Formats `clockTime` (`HH:MM`) as `formatTime` does. */
export function formatClockTime(clockTime: string): string {
  return formatTime(getDeviceInstant(REFERENCE_SUNDAY, clockTime));
}

/** `Just now`, `25 min ago`, `2 h ago`, `3 days ago`, then the date. */
export function formatRelativeTime(instant: Date | string, now = new Date()): string {
  const minuteCount = Math.floor((now.getTime() - new Date(instant).getTime()) / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return i18n.t('common.relativeTime.now');
  if (hourCount < 1) return i18n.t('common.relativeTime.minutes', { count: minuteCount });
  if (dayCount < 1) return i18n.t('common.relativeTime.hours', { count: hourCount });
  if (dayCount < 7) return i18n.t('common.relativeTime.days', { count: dayCount });
  return formatRelativeDate(getDeviceDate(new Date(instant)), getDeviceDate(now));
}
