import { uniq } from 'es-toolkit/array';
import type { LocalDate } from '../dates/local-date';
import type { PlanChange } from './plan-changes';
import { createDayAssignment, listUpcomingVersions } from './plan-edits';
import type { PlannerContext } from './planner-context';

export interface RoutineSchedule {
  /** Weekdays of the weekly plan, in display order. */
  weekdays: number[];
  /** Dates of overrides from today onward, ascending. */
  dates: LocalDate[];
}

/** Returns the upcoming plan days of a routine, which are the days that deleting it turns into rest. */
export function getRoutineSchedule(context: PlannerContext, routineId: string): RoutineSchedule {
  const getDisplayIndex = (weekday: number) => (weekday - context.firstWeekday + 7) % 7;
  const planDays = listUpcomingVersions(context).flatMap(({ days }) =>
    days.filter((day) => day.routineId === routineId),
  );
  return {
    weekdays: uniq(planDays.map((day) => day.weekday)).sort(
      (left, right) => getDisplayIndex(left) - getDisplayIndex(right),
    ),
    dates: context.plan.overrides
      .filter((override) => override.date >= context.today && override.routineId === routineId)
      .map((override) => override.date)
      .sort(),
  };
}

/** Deletes a routine and turns its days from today onward into rest. */
export function deleteRoutine(context: PlannerContext, routineId: string): PlanChange[] {
  const rest = createDayAssignment(null);
  const versionChanges = listUpcomingVersions(context)
    .filter(({ days }) => days.some((day) => day.routineId === routineId))
    .map(({ effectiveDate, days }): PlanChange => ({
      type: 'planVersion',
      key: effectiveDate,
      value: { effectiveDate, days: days.map((day) => (day.routineId === routineId ? { ...day, ...rest } : day)) },
    }));
  const overrideChanges = getRoutineSchedule(context, routineId).dates.map((date): PlanChange => ({
    type: 'planOverride',
    key: date,
    value: { date, ...rest },
  }));
  return [...versionChanges, ...overrideChanges, { type: 'routine', key: routineId, value: null }];
}
