import { sortBy, unionBy } from 'es-toolkit/array';
import { addDays, countDaysBetween, getWeekday, getWeekStart, type LocalDate } from '../dates/local-date';
import {
  convertToDayPlan,
  findVersionInForce,
  resolveWeeklyDayPlan,
  type DayPlan,
  type PlanVersionFields,
} from './day-plan';
import type { PlanChange } from './plan-changes';
import type { PlannerContext } from './planner-context';
import type { DayAssignment, PlanDay } from './schemas';
import { buildDayView, buildDayViews, buildWeekView, isFreeDay, type DayView } from './week-view';

export type EditScope = 'this_week' | 'every_week';

export interface DateAssignment {
  date: LocalDate;
  /** Null assigns rest. */
  routineId: string | null;
}

export function createDayAssignment(routineId: string | null): DayAssignment {
  return { routineId, isRest: routineId === null };
}

function matchesWeeklyPlan(context: PlannerContext, date: LocalDate, dayPlan: DayPlan): boolean {
  const weeklyDayPlan = resolveWeeklyDayPlan(context.plan, date);
  return weeklyDayPlan.kind === dayPlan.kind && weeklyDayPlan.routineId === dayPlan.routineId;
}

export function hasOverride(context: PlannerContext, date: LocalDate): boolean {
  return context.plan.overrides.some((override) => override.date === date);
}

/** Deletes the overrides on those of `dates` that are not in the past. */
export function deleteOverrides(context: PlannerContext, dates: readonly LocalDate[]): PlanChange[] {
  return dates
    .filter((date) => date >= context.today && hasOverride(context, date))
    .map((date) => ({ type: 'planOverride', key: date, value: null }));
}

/** Returns the version in force, redated to today, and every later version. */
export function listUpcomingVersions({ plan, today }: Pick<PlannerContext, 'plan' | 'today'>): PlanVersionFields[] {
  const laterVersions = plan.versions.filter((version) => version.effectiveDate > today);
  return [{ effectiveDate: today, days: findVersionInForce(plan, today)?.days ?? [] }, ...laterVersions];
}

/** Sets `planDays` in the weekly plan from today onward. Other weekdays keep their assignment. */
export function assignWeekdays(context: PlannerContext, planDays: readonly PlanDay[]): PlanChange[] {
  return listUpcomingVersions(context).map(({ effectiveDate, days }) => ({
    type: 'planVersion',
    key: effectiveDate,
    value: {
      effectiveDate,
      days: sortBy(
        unionBy(planDays, days, (day) => day.weekday),
        ['weekday'],
      ),
    },
  }));
}

function overrideDate(context: PlannerContext, { date, routineId }: DateAssignment): PlanChange[] {
  if (date < context.today) return [];
  const assignment = createDayAssignment(routineId);
  if (matchesWeeklyPlan(context, date, convertToDayPlan(assignment))) return deleteOverrides(context, [date]);
  return [{ type: 'planOverride', key: date, value: { date, ...assignment } }];
}

/** Assigns routines or rest to dates, or to their weekdays. No past date changes. */
export function assignDays(
  context: PlannerContext,
  assignments: readonly DateAssignment[],
  scope: EditScope,
): PlanChange[] {
  if (scope === 'this_week') return assignments.flatMap((assignment) => overrideDate(context, assignment));
  const planDays = assignments.map(({ date, routineId }) => ({
    weekday: getWeekday(date),
    ...createDayAssignment(routineId),
  }));
  const dates = assignments.map(({ date }) => date);
  return [...assignWeekdays(context, planDays), ...deleteOverrides(context, dates)];
}

export function isMovable(day: DayView): boolean {
  return day.routine !== undefined && (day.state === 'planned' || day.state === 'missed');
}

/** A planned workout moves to any editable day. A missed one needs a free day, because a past day cannot be swapped. */
export function canMoveWorkout(source: DayView, target: DayView): boolean {
  if (!isMovable(source) || source.dayPlan.routineId === target.dayPlan.routineId) return false;
  return source.state === 'missed' ? isFreeDay(target) : target.isEditable;
}

/** Lists the days that can take the workout of `source`: those of its week, and up to six days after it or today. */
export function listMoveTargets(context: PlannerContext, source: DayView): DayView[] {
  const anchorDate = source.date > context.today ? source.date : context.today;
  const weekStart = getWeekStart(anchorDate, context.firstWeekday);
  const days = buildDayViews(context, weekStart, countDaysBetween(weekStart, addDays(anchorDate, 7)));
  return days.filter((target) => canMoveWorkout(source, target));
}

/** Moves the workout on `sourceDate` to `targetDate`, swapping it with any workout there. A missed day stays missed. */
export function moveWorkout(
  context: PlannerContext,
  sourceDate: LocalDate,
  targetDate: LocalDate,
  scope: EditScope = 'this_week',
): PlanChange[] {
  const source = buildDayView(context, sourceDate);
  const target = buildDayView(context, targetDate);
  if (!canMoveWorkout(source, target)) return [];
  const assignments = [
    { date: targetDate, routineId: source.dayPlan.routineId ?? null },
    { date: sourceDate, routineId: target.dayPlan.routineId ?? null },
  ];
  return assignDays(context, assignments, scope);
}

/** Lists the editable dates in the week of `date` on which an override departs from the weekly plan. */
export function listAdjustedDates(context: PlannerContext, date: LocalDate): LocalDate[] {
  return buildWeekView(context, date)
    .filter(
      (day) => day.isEditable && hasOverride(context, day.date) && !matchesWeeklyPlan(context, day.date, day.dayPlan),
    )
    .map((day) => day.date);
}

/** Makes the week of `date`, with its overrides, the weekly plan. */
export function repeatWeek(context: PlannerContext, date: LocalDate): PlanChange[] {
  const assignments = buildWeekView(context, date)
    .filter(({ dayPlan, routine }) => dayPlan.kind === 'rest' || routine)
    .map((day) => ({ date: day.date, routineId: day.routine?.id ?? null }));
  return assignDays(context, assignments, 'every_week');
}
