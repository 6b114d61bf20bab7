import type { PrefillSource } from '@ironweek/core/workout/create-draft';
import { findRecentSessions } from '@ironweek/core/workout/prefill';
import { uniq } from 'es-toolkit/array';
import { getExerciseLookup } from '../hooks/use-exercise-lookup';
import { getSessionSummaries, loadSession } from './sessions';
import { getWorkoutPreferences } from './workout-preferences';

/** Loads the last session of each item's exercise, optionally among those that started before `startedBefore`. */
export async function loadPrefillSource(
  items: readonly { exerciseId: string }[],
  startedBefore?: string,
): Promise<PrefillSource> {
  const summaries = getSessionSummaries();
  const entries = await Promise.all(
    uniq(items.map((item) => item.exerciseId)).map(async (exerciseId) => {
      const [summary] = findRecentSessions(summaries, exerciseId, { limit: 1, startedBefore });
      // An unreadable session skips the prefill; it must not prevent a workout.
      return [exerciseId, summary && (await loadSession(summary.id).catch(() => undefined))] as const;
    }),
  );
  return {
    lookupExercise: getExerciseLookup(),
    lastSessions: new Map(entries),
    defaultRestSec: getWorkoutPreferences().defaultRestSec,
  };
}
