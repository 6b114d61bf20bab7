import type { AchievementTotals } from '@ironweek/core/achievements/achievements';
import type { Achievement } from '@ironweek/core/achievements/schemas';
import { getDateInTimeZone } from '@ironweek/core/dates/time-zone';
import { computeStreak } from '@ironweek/core/streak/compute-streak';
import type { Streak } from '@ironweek/core/streak/schemas';
import type { Entity, EntityType } from '@ironweek/core/sync/registry';
import { count, eq, sql } from 'drizzle-orm';
import { createOpaquePlaceholder, definePreparedQuery, type Executor, getSingleRow } from '../../database/database';
import { sessionSummaries } from '../sessions/tables';
import { matchEntities } from '../sync/queries';
import { syncedEntities } from '../sync/tables';
import type { EntityOwner } from '../sync/write-context';
import { personalRecords } from './tables';

export interface TrainingTotals {
  streak: Streak;
  totals: AchievementTotals;
  achievements: Achievement[];
}

const getTotalsQuery = definePreparedQuery((executor) => {
  const userId = createOpaquePlaceholder('userId', 'uuid');
  const selectEntities = <Type extends EntityType>(type: Type) =>
    sql<
      Entity<Type>[]
    >`(select coalesce(json_agg(entity), '[]') from ${syncedEntities} where ${matchEntities(userId, type)})`;
  // Years of dates arrive as one string, which is several times faster to split than an array is to parse.
  return executor
    .select({
      sessionCount: count(),
      volumeKg: sql<number>`coalesce(sum(${sessionSummaries.volumeKg}), 0)`,
      sessionDates: sql<string | null>`string_agg(${sessionSummaries.date}::text, ',')`,
      appOpenDates: sql<
        string | null
      >`(select string_agg(key, ',') from ${syncedEntities} where ${matchEntities(userId, 'appOpen')})`,
      recordCount: executor.$count(personalRecords, eq(personalRecords.userId, userId)),
      versions: selectEntities('planVersion'),
      overrides: selectEntities('planOverride'),
      timeOff: selectEntities('timeOff'),
      achievements: selectEntities('achievement'),
    })
    .from(sessionSummaries)
    .where(eq(sessionSummaries.userId, userId))
    .prepare('select_training_totals');
});

/** Returns the user's streak as of their own today, all-time totals and unlocked achievements, in one query. */
export async function getTrainingTotals(executor: Executor, user: EntityOwner): Promise<TrainingTotals> {
  const row = getSingleRow(await getTotalsQuery(executor).execute({ userId: user.id }));
  const { sessionCount, volumeKg, recordCount, versions, overrides, timeOff, achievements } = row;
  const streak = computeStreak({
    today: getDateInTimeZone(new Date(), user.timeZone),
    signUpDate: getDateInTimeZone(new Date(user.createdAt), user.timeZone),
    sessionDates: row.sessionDates?.split(',') ?? [],
    appOpenDates: row.appOpenDates?.split(',') ?? [],
    plan: { versions, overrides, timeOff },
  });
  return { streak, totals: { sessionCount, volumeKg, recordCount, longestStreak: streak.longest }, achievements };
}
