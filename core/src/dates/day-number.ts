import type { LocalDate } from './local-date';

const DAYS_FROM_YEAR_ZERO_TO_EPOCH = 719_468;
const EPOCH_WEEKDAY = 4;
const ZERO_CHARACTER_CODE = 48;

function readTwoDigits(date: LocalDate, index: number): number {
  return (date.charCodeAt(index) - ZERO_CHARACTER_CODE) * 10 + date.charCodeAt(index + 1) - ZERO_CHARACTER_CODE;
}

/** Returns the number of days from 1970-01-01 to `date`, without allocating. For loops over years of dates. */
export function getDayNumber(date: LocalDate): number {
  const month = readTwoDigits(date, 5);
  // Years start in March, which puts the leap day last.
  const year = readTwoDigits(date, 0) * 100 + readTwoDigits(date, 2) - (month <= 2 ? 1 : 0);
  const dayOfYear = Math.floor((153 * ((month + 9) % 12) + 2) / 5) + readTwoDigits(date, 8) - 1;
  const leapDayCount = Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);
  return year * 365 + leapDayCount + dayOfYear - DAYS_FROM_YEAR_ZERO_TO_EPOCH;
}

/** 0 is Sunday. */
export function getWeekdayOfDayNumber(dayNumber: number): number {
  return (dayNumber + EPOCH_WEEKDAY) % 7;
}
