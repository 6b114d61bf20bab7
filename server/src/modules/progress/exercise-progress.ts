import { and, between, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePreparedQuery, type Executor } from '../../database/database';
import { exerciseSummaries } from '../sessions/tables';
import type { DateRange } from '../sync/queries';

export const progressPointSchema = z.object({
  date: z.string(),
  /** Null when no set of the session has an estimate. */
  estimatedOneRepMaxKg: z.number().nullable(),
  volumeKg: z.number(),
});

const getPointsQuery = definePreparedQuery((executor) => {
  const { userId, exerciseId, startedAt, date, estimatedOneRepMaxKg, volumeKg } = exerciseSummaries;
  return executor
    .select({ date, estimatedOneRepMaxKg, volumeKg })
    .from(exerciseSummaries)
    .where(
      and(
        eq(userId, sql.placeholder('userId')),
        eq(exerciseId, sql.placeholder('exerciseId')),
        between(date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .orderBy(startedAt)
    .prepare('select_progress_points');
});

/** Lists one point per session that trained the exercise, oldest first. */
export function listProgressPoints(
  executor: Executor,
  userId: string,
  exerciseId: string,
  { from = '-infinity', to = 'infinity' }: DateRange,
): Promise<z.infer<typeof progressPointSchema>[]> {
  return getPointsQuery(executor).execute({ userId, exerciseId, from, to });
}
