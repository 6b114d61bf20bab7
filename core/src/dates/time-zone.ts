import { memoize } from 'es-toolkit/function';
import type { LocalDate } from './local-date';

const getDateFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' }),
);

/** Returns the date of `instant` in the IANA `timeZone`. */
export function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  const [month, day, year] = getDateFormat(timeZone.toLowerCase()).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
