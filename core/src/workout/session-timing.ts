import { getDeviceDate, getDeviceInstant, type LocalDate } from '../dates/local-date';
import { isPlausibleTime } from '../dates/plausible-time';
import { estimateDurationMin } from '../routines/routine-duration';
import { createItemFromSets } from '../routines/routine-from-session';
import type { WorkoutDraft } from './draft';
import { convertToSetValues } from './finish';

export const MS_PER_MINUTE = 60_000;
export const MAX_SESSION_DURATION_MIN = 1440;
const DEFAULT_DURATION_MS = 60 * MS_PER_MINUTE;
const DEFAULT_START_TIME = '18:00';
const MAX_PLAUSIBLE_DURATION_MS = 5 * 60 * MS_PER_MINUTE;

/** Proposes an hour on the evening of `date`, or the last hour when that is earlier, for a workout logged afterwards. */
export function proposeSessionTiming(date: LocalDate, nowMs: number): { startedAt: string; durationMs: number } {
  const latestStartMs = Math.min(getDeviceInstant(date, DEFAULT_START_TIME).getTime(), nowMs - DEFAULT_DURATION_MS);
  const startMs = Math.max(getDeviceInstant(date, '00:00').getTime(), latestStartMs);
  return { startedAt: new Date(startMs).toISOString(), durationMs: DEFAULT_DURATION_MS };
}

export interface WorkoutTiming extends Pick<WorkoutDraft, 'date' | 'startedAt'> {
  endedAtMs: number;
}

/**
 * When sets were logged more than five hours after the draft was opened, or the clock was set back before its opening,
 * returns the two times at which the workout can have taken place: up to the last set, and from the opening. Both last
 * as long as the ticked sets are estimated to. A time that an implausible clock gave is not offered beside a plausible one.
 */
export function listStaleDraftTimings(draft: WorkoutDraft, nowMs: number): WorkoutTiming[] {
  const { date, startedAt } = draft;
  const tickedAtMs = draft.lastTick?.atMs ?? nowMs;
  const loggedAtMs = isPlausibleTime(tickedAtMs) ? Math.min(tickedAtMs, nowMs) : nowMs;
  const maxDurationMs = Date.parse(startedAt) > nowMs ? Infinity : loggedAtMs - Date.parse(startedAt);
  if (maxDurationMs <= MAX_PLAUSIBLE_DURATION_MS) return [];

  const items = draft.exercises.flatMap(
    ({ exerciseId, restSec, supersetId, sets }) =>
      createItemFromSets({ exerciseId, restSec, supersetId }, sets.map(convertToSetValues)) ?? [],
  );
  const durationMs = Math.min(estimateDurationMin(items) * MS_PER_MINUTE, maxDurationMs);
  const lateStart = new Date(loggedAtMs - durationMs);
  const timings = [
    { date: getDeviceDate(lateStart), startedAt: lateStart.toISOString(), endedAtMs: loggedAtMs },
    { date, startedAt, endedAtMs: Date.parse(startedAt) + durationMs },
  ];
  const plausibleTimings = timings.filter(({ endedAtMs }) => isPlausibleTime(endedAtMs));
  return plausibleTimings.length > 0 ? plausibleTimings : timings;
}
