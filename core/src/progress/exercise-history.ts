import { addDays, type LocalDate } from '../dates/local-date';
import type { ExerciseSummary, SessionSummary } from '../sessions/session-summary';

/** One exercise in one session. */
export interface ExerciseEntry {
  sessionId: string;
  date: LocalDate;
  exercise: ExerciseSummary;
}

export const CHART_PERIODS = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

export const DAY_COUNT_BY_PERIOD = { month: 30, quarter: 91, halfYear: 182, year: 365 } as const;

/** Keeps the order of `summaries`. */
export function listExerciseEntries(summaries: readonly SessionSummary[], exerciseId: string): ExerciseEntry[] {
  const entries: ExerciseEntry[] = [];
  const isMatch = (exercise: ExerciseSummary) => exercise.exerciseId === exerciseId;
  for (const summary of summaries) {
    const exercise = summary.exercises.find(isMatch);
    if (exercise) entries.push({ sessionId: summary.id, date: summary.date, exercise });
  }
  return entries;
}

/** Lists the last entry of every exercise, latest first. `summaries` must be ordered oldest first. */
export function listLatestEntries(summaries: readonly SessionSummary[]): ExerciseEntry[] {
  const entryByExerciseId = new Map<string, ExerciseEntry>();
  for (const summary of [...summaries].reverse()) {
    for (const exercise of summary.exercises) {
      if (entryByExerciseId.has(exercise.exerciseId)) continue;
      entryByExerciseId.set(exercise.exerciseId, { sessionId: summary.id, date: summary.date, exercise });
    }
  }
  return [...entryByExerciseId.values()];
}

export function filterByPeriod(
  entries: readonly ExerciseEntry[],
  period: ChartPeriod,
  today: LocalDate,
): readonly ExerciseEntry[] {
  if (period === 'all') return entries;
  const startDate = addDays(today, -DAY_COUNT_BY_PERIOD[period]);
  return entries.filter(({ date }) => date >= startDate);
}

/** Returns the shortest period of at least three months that holds two of `entries`, or the only one. */
export function selectInitialPeriod(entries: readonly ExerciseEntry[], today: LocalDate): ChartPeriod {
  const lastEntries = entries.slice(-2);
  const includesLastEntries = (period: ChartPeriod) =>
    filterByPeriod(lastEntries, period, today).length === lastEntries.length;
  return CHART_PERIODS.slice(1).find(includesLastEntries) ?? 'all';
}
