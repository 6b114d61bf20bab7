import type { WorkoutDraft } from '@ironweek/core/workout/draft';
import { findIdleSinceMs } from '@ironweek/core/workout/finish';
import { listStaleDraftTimings, type WorkoutTiming } from '@ironweek/core/workout/session-timing';
import { formatRelativeDate, formatTime } from '../../../locales/date-formats';
import { formatDuration } from '../../../locales/duration-formats';
import { i18n } from '../../../locales/i18n';
import { getToday } from '../../../store/today';
import { requestChoice } from '../../common/choice-request';

function formatTiming({ date, startedAt, endedAtMs }: WorkoutTiming): string {
  const day = formatRelativeDate(date, getToday(), 'withWeekday');
  return `${day}, ${formatTime(startedAt)} – ${formatTime(new Date(endedAtMs))}`;
}

/** Asks when a workout that was left open took place. Resolves to null when the question is dismissed. */
export async function resolveWorkoutTiming(draft: WorkoutDraft): Promise<WorkoutTiming | null> {
  const nowMs = Date.now();
  const staleTimings = listStaleDraftTimings(draft, nowMs);
  if (staleTimings.length === 1) return staleTimings[0] ?? null;
  if (staleTimings.length > 1) {
    return requestChoice({
      title: i18n.t('workout.finish.staleTitle'),
      message: i18n.t('workout.finish.staleMessage'),
      choices: staleTimings.map((value) => ({ value, label: formatTiming(value) })),
    });
  }

  const timing = { date: draft.date, startedAt: draft.startedAt, endedAtMs: nowMs };
  const idleSinceMs = findIdleSinceMs(draft, nowMs);
  if (idleSinceMs === null) return timing;
  return requestChoice({
    title: i18n.t('workout.finish.idleTitle'),
    message: i18n.t('workout.finish.idleMessage', { duration: formatDuration((nowMs - idleSinceMs) / 1000) }),
    choices: [
      {
        value: { ...timing, endedAtMs: idleSinceMs },
        label: i18n.t('workout.finish.atLastSet', { time: formatTime(new Date(idleSinceMs)) }),
      },
      { value: timing, label: i18n.t('workout.finish.now') },
    ],
  });
}
