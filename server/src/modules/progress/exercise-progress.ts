import { and, between, desc, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePreparedQuery, type Executor, getSingleRow } from '../../database/database';
import { exerciseSummaries } from '../sessions/tables';
import type { DateRange } from '../sync/queries';

/** More than a session on every day for 25 years. */
const MAX_POINT_COUNT = 10_000;

export const progressPointSchema = z.object({
  date: z.string(),
  /** Null when no set of the session has an estimate. */
  estimatedOneRepMaxKg: z.number().nullable(),
  volumeKg: z.number(),
});

const getPointsQuery = definePreparedQuery((executor) => {
  const { userId, exerciseId, startedAt, date, estimatedOneRepMaxKg, volumeKg } = exerciseSummaries;
  const point = executor
    .select({ date, estimatedOneRepMaxKg, volumeKg })
    .from(exerciseSummaries)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        eq(exerciseId, sql.placeholder('exerciseId')),
        between(date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(desc(startedAt))
    .limit(MAX_POINT_COUNT)
    .as('point');
  // The driver and Drizzle take several times longer to map a row than `JSON.parse` takes to read its values.
  return executor
    .select({
      dates: sql<string[] | null>`json_agg(${point.date})`,
      estimates: sql<(number | null)[]>`json_agg(${point.estimatedOneRepMaxKg})`,
      volumes: sql<number[]>`json_agg(${point.volumeKg})`,
    })
    .from(point)
    .prepare('select_progress_points');
});

/** Lists one point for each of the latest `MAX_POINT_COUNT` sessions that trained the exercise, oldest first. */
export async function listProgressPoints(
  executor: Executor,
  userId: string,
  exerciseId: string,
  { from = '-infinity', to = 'infinity' }: DateRange,
): Promise<z.infer<typeof progressPointSchema>[]> {
  const { dates, estimates, volumes } = getSingleRow(
    await getPointsQuery(executor).execute({ userId, exerciseId, from, to }),
  );
  return (dates ?? [])
    .map((date, index) => ({
      date,
      estimatedOneRepMaxKg: estimates[index] ?? null,
      volumeKg: volumes[index] ?? 0,
    }))
    .reverse();
}
