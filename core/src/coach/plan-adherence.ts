import { partition, union } from 'es-toolkit/array';
import { inRange } from 'es-toolkit/math';
import { z } from 'zod';
import { addDays, countDaysBetween, listDates, type LocalDate } from '../dates/local-date';
import { resolveDayPlan, resolveWeeklyDayPlan, type Plan } from '../planner/day-plan';

/** The length of the period, ending today, that plan adherence and a client's recent records cover. */
export const RECENT_PERIOD_DAY_COUNT = 28;

/** A workout can move, or be made up, this many days from its date. */
const MAX_MOVE_DAY_COUNT = 6;

export const planAdherenceSchema = z.object({ plannedDayCount: z.number(), completedDayCount: z.number() });
export type PlanAdherence = z.infer<typeof planAdherenceSchema>;

interface AdherenceInput {
  today: LocalDate;
  signUpDate: LocalDate;
  plan: Plan;
  sessionDates: readonly LocalDate[];
}

export function getRecentPeriodStart(today: LocalDate): LocalDate {
  return addDays(today, 1 - RECENT_PERIOD_DAY_COUNT);
}

/** Removes and returns the first of `dates` that is `minOffset` to `MAX_MOVE_DAY_COUNT` days after `anchorDate`. */
function takeNearbyDate(dates: LocalDate[], anchorDate: LocalDate, minOffset: number): LocalDate | undefined {
  const index = dates.findIndex((date) =>
    inRange(countDaysBetween(anchorDate, date), minOffset, MAX_MOVE_DAY_COUNT + 1),
  );
  return index < 0 ? undefined : dates.splice(index, 1)[0];
}

/**
 * Counts the recent planned workouts and those that were done. Today and the sign-up day cannot be missed. A missed
 * workout counts once, as done, when a session outside the weekly plan makes it up.
 */
export function computePlanAdherence({ today, signUpDate, plan, sessionDates }: AdherenceInput): PlanAdherence {
  const isPlanned = (date: LocalDate) => resolveDayPlan(plan, date).kind === 'training';
  const isPlannedWeekly = (date: LocalDate) => resolveWeeklyDayPlan(plan, date).kind === 'training';
  const startDate = getRecentPeriodStart(today);
  const [doneDates, otherDates] = partition(listDates(startDate, today), (date) => sessionDates.includes(date));
  const missedDates = otherDates.filter((date) => signUpDate < date && date < today && isPlanned(date));

  // A workout that was moved in advance is already accounted for, and cannot also make up a missed one.
  const vacatedDates = listDates(startDate, addDays(today, MAX_MOVE_DAY_COUNT)).filter(
    (date) => isPlannedWeekly(date) && resolveDayPlan(plan, date).kind === 'rest',
  );
  const extraDates = doneDates.filter(
    (date) => !isPlannedWeekly(date) && !(isPlanned(date) && takeNearbyDate(vacatedDates, date, -MAX_MOVE_DAY_COUNT)),
  );
  const makeUpDates = missedDates.flatMap((date) => takeNearbyDate(extraDates, date, 1) ?? []);

  const completedDayCount = union(doneDates.filter(isPlanned), makeUpDates).length;
  return { plannedDayCount: completedDayCount + missedDates.length - makeUpDates.length, completedDayCount };
}
