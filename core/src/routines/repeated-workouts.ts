import { intersectionBy, uniqBy } from 'es-toolkit/array';
import type { SessionSummary } from '../sessions/session-summary';
import { sortRoutines } from './routine-name';

const RECENT_SESSION_COUNT = 30;

function foldName({ name }: { name: string }): string {
  return name.trim().toLowerCase();
}

function isRepetition(session: SessionSummary, earlierSession: SessionSummary): boolean {
  const sharedExercises = intersectionBy(session.exercises, earlierSession.exercises, ({ exerciseId }) => exerciseId);
  return sharedExercises.length > 0 && 2 * sharedExercises.length >= session.exercises.length;
}

/**
 * Lists, by name, the latest session of each workout that recurs in the recent `summaries` and is not one of `routines`.
 * A workout recurs when an earlier session has its name and half of its exercises. `summaries` are ordered oldest first.
 */
export function listRepeatedWorkouts(
  summaries: readonly SessionSummary[],
  routines: readonly { name: string }[],
): (SessionSummary & { name: string })[] {
  const routineNames = new Set(routines.map(foldName));
  const sessions = summaries
    .slice(-RECENT_SESSION_COUNT)
    .flatMap((session) => (session.name && !session.routineId ? [{ ...session, name: session.name }] : []))
    .filter((session) => !routineNames.has(foldName(session)))
    .reverse();
  return sortRoutines(
    uniqBy(sessions, foldName).filter((session) =>
      sessions.some(
        (other) => other !== session && foldName(other) === foldName(session) && isRepetition(session, other),
      ),
    ),
  );
}
