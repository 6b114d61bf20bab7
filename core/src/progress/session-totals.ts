import { dropWhile } from 'es-toolkit/array';
import { meanBy, range, sumBy } from 'es-toolkit/math';
import { addDays, type LocalDate } from '../dates/local-date';
import { getSessionDurationSec, type SessionSummary } from '../sessions/session-summary';

export interface SessionTotals {
  sessionCount: number;
  setCount: number;
  volumeKg: number;
  durationSec: number;
}

export interface WeekTotals extends SessionTotals {
  weekStart: LocalDate;
}

/** Both dates are inclusive. */
export function filterSessionsByDate(
  summaries: readonly SessionSummary[],
  startDate: LocalDate,
  endDate: LocalDate,
): SessionSummary[] {
  return summaries.filter(({ date }) => date >= startDate && date <= endDate);
}

export function sumSessions(summaries: readonly SessionSummary[]): SessionTotals {
  return {
    sessionCount: summaries.length,
    setCount: sumBy(summaries, (summary) => summary.setCount),
    volumeKg: sumBy(summaries, (summary) => summary.volumeKg),
    durationSec: sumBy(summaries, (summary) => getSessionDurationSec(summary) ?? 0),
  };
}

/** Returns the totals of `weekCount` weeks, oldest first, the last of which starts on `lastWeekStart`. */
export function sumSessionsByWeek(
  summaries: readonly SessionSummary[],
  lastWeekStart: LocalDate,
  weekCount: number,
): WeekTotals[] {
  const firstWeekStart = addDays(lastWeekStart, -7 * (weekCount - 1));
  const recentSummaries = filterSessionsByDate(summaries, firstWeekStart, addDays(lastWeekStart, 6));
  return range(weekCount).map((weekIndex) => {
    const weekStart = addDays(firstWeekStart, 7 * weekIndex);
    return { weekStart, ...sumSessions(filterSessionsByDate(recentSummaries, weekStart, addDays(weekStart, 6))) };
  });
}

/** Averages `weeks` from the first with a session, without the last, which is unfinished. Null when none remains. */
export function computeWeeklyAverage(weeks: readonly WeekTotals[], field: keyof SessionTotals): number | null {
  const finishedWeeks = dropWhile(weeks.slice(0, -1), ({ sessionCount }) => sessionCount === 0);
  return finishedWeeks.length > 0 ? meanBy(finishedWeeks, (week) => week[field]) : null;
}
