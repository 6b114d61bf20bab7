import { timestampSchema, uuidSchema } from '@ironweek/core/common/field-schemas';
import type { Page, PageQuery } from '@ironweek/core/common/pagination';
import { exerciseIdSchema } from '@ironweek/core/exercises/schemas';
import { derivePersonalRecords, indexCurrentRecords, type RecordSource } from '@ironweek/core/records/personal-records';
import { type PersonalRecord, recordKindSchema } from '@ironweek/core/records/schemas';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import { uniq, xorBy } from 'es-toolkit/array';
import { z } from 'zod';
import { defineBulkInsert } from '../../database/bulk-insert';
import { definePreparedQuery, definePreparedVariants, type Executor } from '../../database/database';
import { buildPage, defineKeyset } from '../../database/pagination';
import { exerciseSummaries } from '../sessions/tables';
import { personalRecords } from './tables';

export type RecordRow = typeof personalRecords.$inferSelect;

interface HistoryChange {
  exerciseIds: readonly string[];
  /** Of the earliest session that was added or removed. */
  startedAt: string;
  addedSummaries: readonly RecordSource[];
  /** Those of the removed sessions, which are already deleted. */
  removedRecords: readonly PersonalRecord[];
}

const userIdParameter = sql.placeholder('userId');
const exerciseIdsParameter = sql`${sql.placeholder('exerciseIds')}::text[]`;
const startedAtParameter = sql.placeholder('startedAt');

const keyset = defineKeyset(
  'desc',
  [personalRecords.achievedAt, personalRecords.sessionId, personalRecords.exerciseId, personalRecords.kind],
  z.tuple([timestampSchema, uuidSchema, exerciseIdSchema, recordKindSchema]),
);

// One index lookup per exercise and kind, however many records precede `startedAt`.
const getPriorRecordsQuery = definePreparedQuery((executor) => {
  const priorRecord = executor
    .select()
    .from(personalRecords)
    .where(
      and(
        eq(personalRecords.userId, userIdParameter),
        eq(personalRecords.exerciseId, sql`affected_exercise_id`),
        eq(personalRecords.kind, sql`record_kind`),
        lt(personalRecords.achievedAt, startedAtParameter),
      ),
    )
    .orderBy(desc(personalRecords.achievedAt), desc(personalRecords.sessionId))
    .limit(1)
    .as('prior_record');
  const kinds = sql.param(recordKindSchema.options);
  return executor
    .select(priorRecord._.selectedFields)
    .from(
      sql`unnest(${exerciseIdsParameter}) as affected_exercise_id cross join unnest(${kinds}::text[]) as record_kind`,
    )
    .crossJoinLateral(priorRecord)
    .prepare('select_prior_records');
});

const getLaterSummariesQuery = definePreparedQuery((executor) => {
  const { sessionId, date, startedAt, exerciseId, loadType, bestSets, userId } = exerciseSummaries;
  return executor
    .select({ id: sessionId, date, startedAt, exercise: { exerciseId, loadType, bestSets } })
    .from(exerciseSummaries)
    .where(
      and(
        eq(userId, userIdParameter),
        sql`${exerciseId} = any(${exerciseIdsParameter})`,
        gte(startedAt, startedAtParameter),
      ),
    )
    .prepare('select_later_summaries');
});

const getDeleteLaterRecordsQuery = definePreparedQuery((executor) =>
  executor
    .delete(personalRecords)
    .where(
      and(
        eq(personalRecords.userId, userIdParameter),
        sql`${personalRecords.exerciseId} = any(${exerciseIdsParameter})`,
        gte(personalRecords.achievedAt, startedAtParameter),
      ),
    )
    .prepare('delete_later_records'),
);

const getDeleteSessionRecordsQuery = definePreparedQuery((executor) =>
  executor
    .delete(personalRecords)
    .where(sql`${personalRecords.sessionId} = any(${sql.placeholder('sessionIds')})`)
    .returning()
    .prepare('delete_session_records'),
);

const insertRecords = defineBulkInsert(personalRecords, (executor, selectRows) =>
  executor.insert(personalRecords).select(selectRows).prepare('insert_records'),
);

const getSessionRecordsQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(personalRecords)
    .where(eq(personalRecords.sessionId, sql.placeholder('sessionId')))
    .orderBy(personalRecords.exerciseId, desc(personalRecords.kind))
    .prepare('select_session_records'),
);

const selectRecordPage = definePreparedVariants('select_record_page', (executor, placeholders) =>
  executor
    .select()
    .from(personalRecords)
    .where(
      and(
        eq(personalRecords.userId, userIdParameter),
        placeholders.exerciseId && eq(personalRecords.exerciseId, placeholders.exerciseId),
        keyset.buildPreparedCondition(placeholders),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(sql.placeholder('rowCount')),
);

export async function deleteSessionRecords(transaction: Executor, sessionIds: readonly string[]): Promise<RecordRow[]> {
  return sessionIds.length > 0 ? getDeleteSessionRecordsQuery(transaction).execute({ sessionIds }) : [];
}

/** Covers the fields of a record on which later records depend. */
function getReplayKey({ exerciseId, kind, value, previousValue, achievedAt, sessionId }: PersonalRecord): string {
  return [exerciseId, kind, value, previousValue, achievedAt, sessionId].join();
}

/**
 * Derives again the records of `exerciseIds` in the sessions from `startedAt` on. For the user's newest session, the
 * rows read and written do not depend on the length of the history.
 */
export async function replayRecords(
  transaction: Executor,
  userId: string,
  { exerciseIds, startedAt, addedSummaries, removedRecords }: HistoryChange,
): Promise<void> {
  const priorRows = await getPriorRecordsQuery(transaction).execute({ userId, exerciseIds, startedAt });
  const priorRecords = indexCurrentRecords(priorRows);
  const addedRecords = derivePersonalRecords(addedSummaries, priorRecords);
  // Where the added sessions set exactly the records that the removed ones held, no later record changes.
  const changedIds = uniq(xorBy(addedRecords, removedRecords, getReplayKey).map(({ exerciseId }) => exerciseId));
  let records = addedRecords.filter(({ exerciseId }) => !changedIds.includes(exerciseId));

  if (changedIds.length > 0) {
    const parameters = { userId, exerciseIds: changedIds, startedAt };
    const summaries = await getLaterSummariesQuery(transaction).execute(parameters);
    const sources = summaries.map(({ exercise, ...session }) => ({ ...session, exercises: [exercise] }));
    records = records.concat(derivePersonalRecords(sources, priorRecords));
    await getDeleteLaterRecordsQuery(transaction).execute(parameters);
  }
  await insertRecords(
    transaction,
    records.map((record) => ({ ...record, userId })),
  );
}

export function listSessionRecords(executor: Executor, sessionId: string): Promise<RecordRow[]> {
  return getSessionRecordsQuery(executor).execute({ sessionId });
}

/** Lists every record that the user has set, newest first. */
export async function listRecordPage(
  executor: Executor,
  userId: string,
  { exerciseId, cursor, limit }: PageQuery & { exerciseId?: string },
): Promise<Page<RecordRow>> {
  const rows = await selectRecordPage(executor, {
    userId,
    exerciseId,
    rowCount: limit + 1,
    ...keyset.buildValues(cursor),
  });
  return buildPage(rows, limit, (row) => [row.achievedAt, row.sessionId, row.exerciseId, row.kind]);
}
