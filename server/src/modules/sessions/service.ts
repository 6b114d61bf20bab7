import { getCatalogExercise } from '@ironweek/catalog/exercises/exercise-catalog';
import type { LoadType } from '@ironweek/core/exercises/taxonomy';
import { getExerciseBest } from '@ironweek/core/records/exercise-bests';
import type { Session } from '@ironweek/core/sessions/schemas';
import { type SessionSummary, summarizeSession } from '@ironweek/core/sessions/session-summary';
import { and, eq, sql } from 'drizzle-orm';
import { defineBulkInsert } from '../../database/bulk-insert';
import { definePreparedQuery, type Executor } from '../../database/database';
import { exerciseSummaries, sessionSummaries } from './tables';

const insertSessionRows = defineBulkInsert(sessionSummaries, (executor, selectRows) =>
  executor.insert(sessionSummaries).select(selectRows).prepare('insert_session_summaries'),
);

const insertExerciseRows = defineBulkInsert(exerciseSummaries, (executor, selectRows) =>
  executor.insert(exerciseSummaries).select(selectRows).prepare('insert_exercise_summaries'),
);

const getDeleteQuery = definePreparedQuery((executor) =>
  executor
    .delete(sessionSummaries)
    .where(sql`${sessionSummaries.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('delete_session_summaries'),
);

/** `sessions` must be completed. A custom exercise's load type comes from the session's snapshot. */
export async function insertSummaries(
  transaction: Executor,
  userId: string,
  sessions: readonly Session[],
): Promise<SessionSummary[]> {
  const summaries = sessions.map((session) => summarizeSession(session, getCatalogExercise));
  await insertSessionRows(
    transaction,
    summaries.map(({ exercises, ...summary }) => ({ ...summary, userId })),
  );
  await insertExerciseRows(
    transaction,
    summaries.flatMap(({ id: sessionId, date, startedAt, exercises }) =>
      exercises.map((exercise, position) => {
        const estimatedOneRepMaxKg = getExerciseBest(exercise, 'est_1rm')?.value ?? null;
        return { name: null, ...exercise, sessionId, position, userId, date, startedAt, estimatedOneRepMaxKg };
      }),
    ),
  );
  return summaries;
}

/** Cascades to the sessions' exercise summaries. */
export async function deleteSummaries(transaction: Executor, sessionIds: readonly string[]): Promise<void> {
  if (sessionIds.length > 0) await getDeleteQuery(transaction).execute({ sessionIds });
}

/** Returns the load type with which the exercise was first logged, or undefined when it never was. */
export async function findLoggedLoadType(
  executor: Executor,
  userId: string,
  exerciseId: string,
): Promise<LoadType | undefined> {
  const [row] = await executor
    .select({ loadType: exerciseSummaries.loadType })
    .from(exerciseSummaries)
    .where(and(eq(exerciseSummaries.userId, userId), eq(exerciseSummaries.exerciseId, exerciseId)))
    .orderBy(exerciseSummaries.startedAt)
    .limit(1);
  return row?.loadType;
}
