import type { RecentTraining } from '@ironweek/core/coach/clients';
import { computePlanAdherence, getRecentPeriodStart } from '@ironweek/core/coach/plan-adherence';
import { addDays, type LocalDate } from '@ironweek/core/dates/local-date';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import { MEASURED_KIND_ORDER } from '@ironweek/core/workout/record-significance';
import { and, desc, eq, gte, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { groupBy, uniqBy } from 'es-toolkit/array';
import type { Executor } from '../../database/database';
import { users } from '../accounts/tables';
import { personalRecords } from '../progress/tables';
import { exerciseSummaries, sessionSummaries } from '../sessions/tables';
import { syncedEntities } from '../sync/tables';
import type { EntityOwner } from '../sync/write-context';

const RECORD_LIMIT = 3;

function selectLastWorkouts(executor: Executor, userIds: string[]) {
  const { userId, date, name, startedAt } = sessionSummaries;
  const lastWorkout = executor
    .select({ userId, date, name })
    .from(sessionSummaries)
    .where(eq(userId, users.id))
    .orderBy(desc(date), desc(startedAt))
    .limit(1)
    .as('last_workout');
  return executor
    .select(lastWorkout._.selectedFields)
    .from(users)
    .crossJoinLateral(lastWorkout)
    .where(inArray(users.id, userIds));
}

function selectSessionDates(executor: Executor, userIds: string[], from: LocalDate) {
  const { userId, date } = sessionSummaries;
  return executor
    .selectDistinct({ userId, date })
    .from(sessionSummaries)
    .where(and(inArray(userId, userIds), gte(date, from)));
}

function selectPlanEntities(executor: Executor, userIds: string[], from: LocalDate) {
  const { userId, type, entity, date } = syncedEntities;
  const isPlanEntity = and(inArray(type, ['planVersion', 'planOverride', 'timeOff']), isNotNull(entity));
  return executor
    .select({ userId, type, entity })
    .from(syncedEntities)
    .where(and(inArray(userId, userIds), isPlanEntity, or(isNull(date), gte(date, from))));
}

/** Selects the records that beat an earlier one, latest first. */
function selectImprovedRecords(executor: Executor, userIds: string[], from: LocalDate) {
  const { userId, sessionId, exerciseId, kind, achievedAt, previousValue } = personalRecords;
  const kindIndex = sql`array_position(${sql.param(MEASURED_KIND_ORDER)}::text[], ${kind})`;
  return executor
    .select({ userId, record: personalRecords, name: exerciseSummaries.name })
    .from(personalRecords)
    .innerJoin(
      exerciseSummaries,
      and(eq(exerciseSummaries.sessionId, sessionId), eq(exerciseSummaries.exerciseId, exerciseId)),
    )
    .where(and(inArray(userId, userIds), gte(achievedAt, `${from}T00:00:00Z`), isNotNull(previousValue)))
    .orderBy(desc(achievedAt), kindIndex, exerciseSummaries.position);
}

async function groupByUser<Row extends { userId: string }>(rows: Promise<Row[]>): Promise<Record<string, Row[]>> {
  return groupBy(await rows, (row) => row.userId);
}

/** Reads the rows of any number of users in four queries. The returned function derives one user's figures from them. */
export async function loadRecentTraining(
  executor: Executor,
  userIds: string[],
): Promise<(user: EntityOwner) => RecentTraining> {
  const now = new Date();
  // The margin covers the period of a user in any time zone.
  const from = addDays(getRecentPeriodStart(getDateInTimeZone(now, 'UTC')), -2);
  const lastWorkouts = await groupByUser(selectLastWorkouts(executor, userIds));
  const sessionDates = await groupByUser(selectSessionDates(executor, userIds, from));
  const planRows = await groupByUser(selectPlanEntities(executor, userIds, from));
  const recordRows = await groupByUser(selectImprovedRecords(executor, userIds, from));

  return ({ id, timeZone, createdAt }) => {
    const today = getDateInTimeZone(now, timeZone);
    const listPlanEntities = <Type extends EntityType>(type: Type) =>
      (planRows[id] ?? []).filter((row) => row.type === type).map((row) => row.entity as Entity<Type>);
    const records = (recordRows[id] ?? [])
      .map(({ record, name }) => ({ ...record, name }))
      .filter(({ date }) => date >= getRecentPeriodStart(today));
    return {
      lastWorkout: lastWorkouts[id]?.[0] ?? null,
      adherence: computePlanAdherence({
        today,
        signUpDate: getDateInTimeZone(new Date(createdAt), timeZone),
        sessionDates: (sessionDates[id] ?? []).map((row) => row.date),
        plan: {
          versions: listPlanEntities('planVersion'),
          overrides: listPlanEntities('planOverride'),
          timeOff: listPlanEntities('timeOff'),
        },
      }),
      records: uniqBy(records, (record) => record.exerciseId).slice(0, RECORD_LIMIT),
    };
  };
}
