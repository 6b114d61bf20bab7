import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import { MAX_EXERCISES_PER_SESSION, type Session } from '@ironweek/core/sessions/schemas';
import { listPerformedExercises } from '@ironweek/core/sessions/session-exercises';
import { compareSessions } from '@ironweek/core/sessions/session-summary';
import { uniq } from 'es-toolkit/array';
import { refreshWorkoutPreviews } from '../community/workout-previews';
import { getUnlockTime, unlockAchievements } from '../progress/achievements';
import { deleteSessionRecords, replayRecords } from '../progress/records';
import { findVersions } from '../sync/queries';
import type { EntityHooks, WriteContext } from '../sync/write-context';
import { deleteSummaries, findLoggedLoadType, insertSummaries } from './service';

function listExerciseIds(sessions: readonly Session[]): string[] {
  return uniq(sessions.flatMap(({ sets }) => sets.map((set) => set.exerciseId)));
}

/** Returns the completed ones of `sessions`, oldest first. */
function selectCompletedSessions(sessions: readonly (Session | null)[]): Session[] {
  return sessions.filter((session): session is Session => session?.state === 'completed').sort(compareSessions);
}

/** Adds the snapshots that the writer left out, so that the session outlives its custom exercises. */
async function addExerciseSnapshots({ transaction, user }: WriteContext, session: Session): Promise<Session> {
  const performedExercises = listPerformedExercises(session);
  const unresolvedIds = performedExercises
    .filter(({ exerciseId, loadType }) => !loadType && !getCatalogExercise(exerciseId))
    .map(({ exerciseId }) => exerciseId);
  const customVersions = await findVersions(transaction, user.id, 'customExercise', unresolvedIds);
  if (customVersions.size === 0 || performedExercises.length > MAX_EXERCISES_PER_SESSION) return session;

  const exercises = performedExercises.map(({ sets, ...exercise }) => {
    const custom = customVersions.get(exercise.exerciseId)?.entity;
    return custom ? { ...exercise, name: exercise.name ?? custom.name, loadType: custom.loadType } : exercise;
  });
  return { ...session, exercises };
}

export const sessionHooks: EntityHooks<'session'> = {
  prepareEntity: addExerciseSnapshots,

  async handleChanges(context, changes) {
    const { transaction, user } = context;
    const removedSessions = selectCompletedSessions(changes.map((change) => change.previousEntity));
    const addedSessions = selectCompletedSessions(changes.map((change) => change.entity));
    const affectedSessions = [...removedSessions, ...addedSessions].sort(compareSessions);
    const [earliestSession] = affectedSessions;
    const latestSession = affectedSessions.at(-1);
    if (!earliestSession || !latestSession) return;

    const removedIds = removedSessions.map((session) => session.id);
    const removedRecords = await deleteSessionRecords(transaction, removedIds);
    await deleteSummaries(transaction, removedIds);
    const addedSummaries = await insertSummaries(transaction, user.id, addedSessions);
    await replayRecords(transaction, user.id, {
      exerciseIds: listExerciseIds(affectedSessions),
      startedAt: earliestSession.startedAt,
      addedSummaries,
      removedRecords,
    });
    const addedIds = addedSessions.map((session) => session.id);
    await refreshWorkoutPreviews(transaction, user.id, addedIds, earliestSession.startedAt);
    // `PUT /sessions/:id` unlocks achievements itself, because its response needs the result.
    if (context.origin === 'server') await unlockAchievements(context, getUnlockTime(latestSession));
  },
};

export const customExerciseHooks: EntityHooks<'customExercise'> = {
  async prepareEntity({ transaction, user }, exercise) {
    return {
      ...exercise,
      loadType: (await findLoggedLoadType(transaction, user.id, exercise.id)) ?? exercise.loadType,
    };
  },
};
