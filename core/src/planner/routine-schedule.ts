import { listWeekdays, type LocalDate } from '../dates/local-date';
import type { PlanChange } from './plan-changes';
import { createDayAssignment, listUpcomingVersions } from './plan-edits';
import type { PlannerContext } from './planner-context';

type DatedPlan = Pick<PlannerContext, 'today' | 'plan'>;

export interface RoutineSchedule {
  /** Weekdays of the weekly plan, in display order. */
  weekdays: number[];
  /** Dates of overrides from today onward, ascending. */
  dates: LocalDate[];
}

function listOverrideDates({ plan, today }: DatedPlan, routineId: string): LocalDate[] {
  const overrides = plan.overrides.filter((override) => override.date >= today && override.routineId === routineId);
  return overrides.map(({ date }) => date).sort();
}

/** Returns the upcoming plan days of a routine, which are the days that deleting it turns into rest. */
export function getRoutineSchedule(context: PlannerContext, routineId: string): RoutineSchedule {
  const planDays = listUpcomingVersions(context).flatMap(({ days }) =>
    days.filter((day) => day.routineId === routineId),
  );
  return {
    weekdays: listWeekdays(context.firstWeekday).filter((weekday) => planDays.some((day) => day.weekday === weekday)),
    dates: listOverrideDates(context, routineId),
  };
}

/** Gives a routine's days from today onward to `replacementId`, or makes them rest when that is null. */
export function reassignRoutineDays(
  datedPlan: DatedPlan,
  routineId: string,
  replacementId: string | null,
): PlanChange[] {
  const assignment = createDayAssignment(replacementId);
  const versionChanges = listUpcomingVersions(datedPlan)
    .filter(({ days }) => days.some((day) => day.routineId === routineId))
    .map(({ effectiveDate, days }): PlanChange => ({
      type: 'planVersion',
      key: effectiveDate,
      value: {
        effectiveDate,
        days: days.map((day) => (day.routineId === routineId ? { ...day, ...assignment } : day)),
      },
    }));
  const overrideChanges = listOverrideDates(datedPlan, routineId).map((date): PlanChange => ({
    type: 'planOverride',
    key: date,
    value: { date, ...assignment },
  }));
  return [...versionChanges, ...overrideChanges];
}

export function deleteRoutine(context: PlannerContext, routineId: string): PlanChange[] {
  return [...reassignRoutineDays(context, routineId, null), { type: 'routine', key: routineId, value: null }];
}
