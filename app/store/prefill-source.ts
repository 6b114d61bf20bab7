import { memoizeLast } from '@ironweek/core/common/memoize-last';
import type { SessionSummary } from '@ironweek/core/sessions/session-summary';
import type { PrefillSource } from '@ironweek/core/workout/create-draft';
import { findRecentSessions } from '@ironweek/core/workout/prefill';
import { uniq } from 'es-toolkit/array';
import { getExerciseLookup } from '../hooks/use-exercise-lookup';
import { getSessionSummaries, loadSession } from './sessions';
import { getWorkoutPreferences } from './workout-preferences';

/** An exercise that was never logged scans the whole history, so a load reuses the search of its prefetch. */
const findLastSessionIds = memoizeLast(
  (summaries: readonly SessionSummary[], items: readonly { exerciseId: string }[], startedBefore: string | undefined) =>
    uniq(items.map((item) => item.exerciseId)).map((exerciseId) => ({
      exerciseId,
      sessionId: findRecentSessions(summaries, exerciseId, { limit: 1, startedBefore })[0]?.id,
    })),
);

/** Loads the last session of each item's exercise, optionally among those that started before `startedBefore`. */
export async function loadPrefillSource(
  items: readonly { exerciseId: string }[],
  startedBefore?: string,
): Promise<PrefillSource> {
  const entries = await Promise.all(
    findLastSessionIds(getSessionSummaries(), items, startedBefore).map(async ({ exerciseId, sessionId }) => {
      // An unreadable session skips the prefill; it must not prevent a workout.
      return [exerciseId, sessionId ? await loadSession(sessionId).catch(() => undefined) : undefined] as const;
    }),
  );
  return {
    lookupExercise: getExerciseLookup(),
    lastSessions: new Map(entries),
    defaultRestSec: getWorkoutPreferences().defaultRestSec,
  };
}
