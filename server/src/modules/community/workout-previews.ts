import { WORKOUT_PREVIEW_LENGTH } from '@ironweek/core/community/shared-training';
import { and, sql, type SQL } from 'drizzle-orm';
import { createOpaquePlaceholder, definePreparedQuery, type Executor } from '../../database/database';
import { sessionSummaries } from '../sessions/tables';
import { buildSharedWorkout, selectSessionRecords } from './shared-training';
import { posts, workoutPreviews } from './tables';

/** Stores the previews of those of `sessionIds`, a `uuid[]`, that their owner has posted. */
function upsertPreviews(executor: Executor, sessionIds: SQL) {
  const { id, userId, startedAt } = sessionSummaries;
  const isPosted = sql`exists (select from ${posts} where ${posts.sessionId} = ${id} and ${posts.authorId} = ${userId})`;
  return executor
    .insert(workoutPreviews)
    .select(
      sql`select ${id}, ${userId}, ${startedAt}, ${buildSharedWorkout(WORKOUT_PREVIEW_LENGTH)},
          ${selectSessionRecords(id, userId, WORKOUT_PREVIEW_LENGTH)}
        from ${sessionSummaries} where ${and(sql`${id} = any(${sessionIds})`, isPosted)}`,
    )
    .onConflictDoUpdate({
      target: workoutPreviews.sessionId,
      set: { workout: sql`excluded.workout`, records: sql`excluded.records` },
    });
}

const getRefreshQuery = definePreparedQuery((executor) =>
  upsertPreviews(
    executor,
    sql`${createOpaquePlaceholder('sessionIds', 'uuid[]')} || array(
      select ${workoutPreviews.sessionId} from ${workoutPreviews}
      where ${workoutPreviews.userId} = ${createOpaquePlaceholder('userId', 'uuid')}
        and ${workoutPreviews.startedAt} >= ${createOpaquePlaceholder('startedAt', 'timestamptz')})`,
  ).prepare('refresh_workout_previews'),
);

/**
 * Derives again the previews of `sessionIds`, and those of the user's sessions from `startedAt` on, whose records an
 * edit may have changed. `transaction` must hold the lock on the user's row.
 */
export async function refreshWorkoutPreviews(
  transaction: Executor,
  userId: string,
  sessionIds: readonly string[],
  startedAt = 'infinity',
): Promise<void> {
  await getRefreshQuery(transaction).execute({ userId, sessionIds, startedAt });
}

/** Runs at every start, so a migration that changes the format of a preview only has to empty the table. */
export async function insertMissingWorkoutPreviews(executor: Executor): Promise<void> {
  await upsertPreviews(
    executor,
    sql`array(
      select ${posts.sessionId} from ${posts} where ${posts.sessionId} is not null
      except select ${workoutPreviews.sessionId} from ${workoutPreviews})`,
  );
}
