import { getWeekday, type LocalDate } from '../dates/local-date';
import type { DayAssignment, PlanOverride, PlanVersion, TimeOff } from './schemas';

export type PlanVersionFields = Omit<PlanVersion, 'updatedAt'>;
export type PlanOverrideFields = Omit<PlanOverride, 'updatedAt'>;
export type TimeOffFields = Omit<TimeOff, 'updatedAt'>;

/** All of one user's plan entities, in any order. */
export interface Plan {
  versions: readonly PlanVersionFields[];
  overrides: readonly PlanOverrideFields[];
  timeOff: readonly TimeOffFields[];
}

export type DayPlan =
  { kind: 'training'; routineId: string } | { kind: 'rest' | 'time_off' | 'unplanned'; routineId?: undefined };

/** Identifies the days whose routine was deleted. */
export interface RoutineAvailability {
  today: LocalDate;
  routinesById: { has(routineId: string): boolean };
}

export function convertToDayPlan(assignment: DayAssignment | undefined): DayPlan {
  if (assignment?.isRest) return { kind: 'rest' };
  return assignment?.routineId ? { kind: 'training', routineId: assignment.routineId } : { kind: 'unplanned' };
}

export function findVersionInForce(plan: Plan, date: LocalDate): PlanVersionFields | undefined {
  let latestVersion: PlanVersionFields | undefined;
  for (const version of plan.versions) {
    if (version.effectiveDate <= date && version.effectiveDate > (latestVersion?.effectiveDate ?? '')) {
      latestVersion = version;
    }
  }
  return latestVersion;
}

export function findTimeOff(plan: Plan, date: LocalDate): TimeOffFields | undefined {
  return plan.timeOff.find((range) => range.startDate <= date && date <= range.endDate);
}

/** Returns what the weekly plan alone assigns to `date`, ignoring overrides and time off. */
export function resolveWeeklyDayPlan(plan: Plan, date: LocalDate): DayPlan {
  const weekday = getWeekday(date);
  return convertToDayPlan(findVersionInForce(plan, date)?.days.find((day) => day.weekday === weekday));
}

/**
 * Returns the plan in force on `date`: time off, else the date's override, else the weekly plan. Given `availability`,
 * a day from today onward whose routine no longer exists is rest; a past day keeps its `routineId`.
 */
export function resolveDayPlan(plan: Plan, date: LocalDate, availability?: RoutineAvailability): DayPlan {
  if (findTimeOff(plan, date)) return { kind: 'time_off' };
  const override = plan.overrides.find((candidate) => candidate.date === date);
  const dayPlan = override ? convertToDayPlan(override) : resolveWeeklyDayPlan(plan, date);
  const isRoutineDeleted =
    availability &&
    dayPlan.routineId &&
    date >= availability.today &&
    !availability.routinesById.has(dayPlan.routineId);
  return isRoutineDeleted ? { kind: 'rest' } : dayPlan;
}
