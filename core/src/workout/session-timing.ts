import { getDeviceInstant, type LocalDate } from '../dates/local-date';

export const MS_PER_MINUTE = 60_000;
export const MAX_SESSION_DURATION_MIN = 1440;
const DEFAULT_DURATION_MS = 60 * MS_PER_MINUTE;
const DEFAULT_START_TIME = '18:00';

/** Proposes an hour on the evening of `date`, or the last hour when that is earlier, for a workout logged afterwards. */
export function proposeSessionTiming(date: LocalDate, nowMs: number): { startedAt: string; durationMs: number } {
  const latestStartMs = Math.min(getDeviceInstant(date, DEFAULT_START_TIME).getTime(), nowMs - DEFAULT_DURATION_MS);
  const startMs = Math.max(getDeviceInstant(date, '00:00').getTime(), latestStartMs);
  return { startedAt: new Date(startMs).toISOString(), durationMs: DEFAULT_DURATION_MS };
}
