import { uniq } from 'es-toolkit/array';

const RECENT_SESSION_COUNT = 10;

interface SessionExercises {
  exercises: readonly { exerciseId: string }[];
}

/** Lists the exercises of the last 10 `sessions`, latest session first. `sessions` must be ordered oldest first. */
export function listRecentExerciseIds(sessions: readonly SessionExercises[]): string[] {
  const recentSessions = sessions.slice(-RECENT_SESSION_COUNT).reverse();
  return uniq(recentSessions.flatMap(({ exercises }) => exercises.map(({ exerciseId }) => exerciseId)));
}

export function isExerciseLogged(sessions: readonly SessionExercises[], exerciseId: string): boolean {
  return sessions.some(({ exercises }) => exercises.some((exercise) => exercise.exerciseId === exerciseId));
}
