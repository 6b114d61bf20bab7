import type { SharedExercise, SharedRecord, SharedWorkout } from '@ironweek/core/community/shared-training';
import { MEASURED_KIND_ORDER } from '@ironweek/core/workout/record-significance';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { buildJsonObject, selectJsonArray } from '../../database/json';
import { personalRecords } from '../progress/tables';
import { exerciseSummaries, sessionSummaries } from '../sessions/tables';
import { posts, privacySettings } from './tables';

/** The number of exercises or records to select. */
type ItemLimit = number | 'all';

function buildLimitClause(limit: ItemLimit): SQL {
  return sql.raw(`limit ${limit}`);
}

/** The current row of `sessionSummaries` as a `SharedWorkout`. */
export function buildSharedWorkout(exerciseLimit: ItemLimit): SQL<SharedWorkout> {
  const { exerciseId, name, loadType, setCount, bestSets, position } = exerciseSummaries;
  const { startedAt, endedAt } = sessionSummaries;
  const fromExercises = sql`from ${exerciseSummaries} where ${exerciseSummaries.sessionId} = ${sessionSummaries.id}`;
  return buildJsonObject<SharedWorkout>({
    name: sessionSummaries.name,
    date: sessionSummaries.date,
    durationSec: sql`round(date_part('epoch', ${endedAt} - least(${startedAt}, ${endedAt})))`,
    setCount: sessionSummaries.setCount,
    volumeKg: sessionSummaries.volumeKg,
    exerciseCount: sql`(select count(*) ${fromExercises})`,
    exercises: selectJsonArray(
      buildJsonObject<SharedExercise>({
        exerciseId,
        exerciseName: name,
        loadType,
        setCount,
        bestSet: sql`${bestSets} -> 0`,
      }),
      sql`${fromExercises} order by ${position} ${buildLimitClause(exerciseLimit)}`,
    ),
  });
}

/** Of the records that match `condition`, selects each exercise's latest of its top-ranked kind. Improvements rank first. */
export function selectSharedRecords(condition: SQL, limit: ItemLimit): SQL<SharedRecord[]> {
  const { sessionId, exerciseId, kind, value, previousValue, achievedAt } = personalRecords;
  const kindRank = sql`array_position(${sql.param(MEASURED_KIND_ORDER)}::text[], ${kind})`;
  const exerciseName = sql`(
    select ${exerciseSummaries.name} from ${exerciseSummaries}
    where ${exerciseSummaries.sessionId} = ${sessionId} and ${exerciseSummaries.exerciseId} = ${exerciseId} limit 1)`;
  return selectJsonArray(
    buildJsonObject<SharedRecord>({ exerciseId, exerciseName, kind, value, previousValue }),
    sql`from (
        select distinct on (${exerciseId}) * from ${personalRecords} where ${condition}
        order by ${exerciseId}, ${kindRank}, ${achievedAt} desc, ${sessionId} desc
      ) as ${personalRecords}
      order by ${previousValue} is null, ${kindRank}, ${value} desc, ${exerciseId} ${buildLimitClause(limit)}`,
  );
}

export function selectSessionRecords(sessionId: SQLWrapper, ownerId: SQLWrapper, limit: ItemLimit) {
  // "is true" keeps the planner from reading all of the owner's records through an index on `userId`.
  return selectSharedRecords(
    sql`${personalRecords.sessionId} = ${sessionId} and (${personalRecords.userId} = ${ownerId}) is true`,
    limit,
  );
}

const isShared = sql`${posts.sessionId} is not null and ${privacySettings.showWorkouts}`;

/** The whole `workout` and `records` of a post, for a query that joins `posts` to the author's `privacySettings`. */
export const completeAttachmentFields = {
  workout: sql<SharedWorkout | null>`case when ${isShared} then (
    select ${buildSharedWorkout('all')} from ${sessionSummaries}
    where ${sessionSummaries.id} = ${posts.sessionId} and ${sessionSummaries.userId} = ${posts.authorId}) end`,
  records: sql<SharedRecord[] | null>`case when ${isShared} and ${privacySettings.showPRs}
    then ${selectSessionRecords(posts.sessionId, posts.authorId, 'all')} end`,
};
