/** A calendar date without a time zone, as `YYYY-MM-DD`. Values compare as strings. */
export type LocalDate = string;
/** A calendar month, as `YYYY-MM`. */
export type LocalMonth = string;

// Arithmetic runs on UTC midnights, where every day has the same length.
const MS_PER_UTC_DAY = 86_400_000;

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_UTC_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_UTC_DAY;
}

/** Lists the dates from `startDate` to `endDate`, inclusive. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  return Array.from({ length: countDaysBetween(startDate, endDate) + 1 }, (_, index) => addDays(startDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, offset) => (firstWeekday + offset) % 7);
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
}

export function getMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonths(month: LocalMonth, monthCount: number): LocalMonth {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

/** Returns the date of `instant` in the runtime's own time zone. */
export function getDeviceDate(instant: Date): LocalDate {
  return new Date(Date.UTC(instant.getFullYear(), instant.getMonth(), instant.getDate())).toISOString().slice(0, 10);
}

/** Returns the time of `instant`, as `HH:MM`, in the runtime's own time zone. */
export function getDeviceClockTime(instant: Date): string {
  return instant.toTimeString().slice(0, 5);
}

/** Returns the instant of `clockTime` (`HH:MM`) on `date` in the runtime's own time zone. */
export function getDeviceInstant(date: LocalDate, clockTime = '12:00'): Date {
  return new Date(`${date}T${clockTime}:00`);
}
