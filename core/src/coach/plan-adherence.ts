import { z } from 'zod';
import { addDays, listDates, type LocalDate } from '../dates/local-date';
import { resolveDayPlan, type Plan } from '../planner/day-plan';

/** The length of the period, ending today, that plan adherence and a client's recent records cover. */
export const RECENT_PERIOD_DAY_COUNT = 28;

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

/** Counts the recent planned training days and those with a session. Today and the sign-up day cannot be missed. */
export function computePlanAdherence({ today, signUpDate, plan, sessionDates }: AdherenceInput): PlanAdherence {
  const hasSession = (date: LocalDate) => sessionDates.includes(date);
  const plannedDates = listDates(getRecentPeriodStart(today), today)
    .filter((date) => resolveDayPlan(plan, date).kind === 'training')
    .filter((date) => hasSession(date) || (signUpDate < date && date < today));
  return { plannedDayCount: plannedDates.length, completedDayCount: plannedDates.filter(hasSession).length };
}
