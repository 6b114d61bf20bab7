import { addDays, countDaysBetween, getWeekStart } from '../dates/local-date';
import { resolveWeeklyDayPlan } from './day-plan';
import type { PlannerContext } from './planner-context';
import { buildDayViews, isFreeDay, type DayView } from './week-view';

/** A missed workout is offered for this many days; after that, its weekday recurs. */
const OFFER_DAY_COUNT = 6;

export interface RescheduleOffer {
  missedDay: DayView;
  freeDay: DayView;
}

/** Whether, among `days`, the routine of `missedDay` is done or planned as often as the weekly plan has it. */
function isRescheduledWithin(context: PlannerContext, missedDay: DayView, days: readonly DayView[]): boolean {
  const { routineId } = missedDay.dayPlan;
  const weeklyDays = days.filter(
    (day) => day.state !== 'time_off' && resolveWeeklyDayPlan(context.plan, day.date).routineId === routineId,
  );
  const actualDays = days.filter((day) =>
    day.state === 'planned'
      ? day.dayPlan.routineId === routineId
      : day.state === 'done' && fulfillsRoutine(day, routineId),
  );
  return actualDays.length >= Math.max(1, weeklyDays.length);
}

function fulfillsRoutine(day: DayView, routineId: string | undefined): boolean {
  return day.dayPlan.routineId === routineId || day.sessions.some((session) => session.routineId === routineId);
}

/** Considers the days from the week of `missedDay` to a week after today, or after the last day of its offer. */
export function isWorkoutRescheduled(context: PlannerContext, missedDay: DayView): boolean {
  const weekStart = getWeekStart(missedDay.date, context.firstWeekday);
  const elapsedDayCount = Math.min(countDaysBetween(missedDay.date, context.today), OFFER_DAY_COUNT);
  const dayCount = countDaysBetween(weekStart, missedDay.date) + elapsedDayCount + 7;
  return isRescheduledWithin(context, missedDay, buildDayViews(context, weekStart, dayCount));
}

/** Omits each missed day whose workout is on another of `days`, so that a week's totals count that workout once. */
export function omitRescheduledDays(context: PlannerContext, days: readonly DayView[]): DayView[] {
  return days.filter((day) => day.state !== 'missed' || !isRescheduledWithin(context, day, days));
}

/** Returns the first day without a workout in the seven days from today. */
export function findNextFreeDay(context: PlannerContext): DayView | undefined {
  return buildDayViews(context, context.today, 7).find(isFreeDay);
}

/** Pairs the latest missed workout that has not been made up with the next free day. */
export function findRescheduleOffer(context: PlannerContext): RescheduleOffer | undefined {
  const missedDay = buildDayViews(context, addDays(context.today, -OFFER_DAY_COUNT), OFFER_DAY_COUNT)
    .reverse()
    .find((day) => day.state === 'missed' && day.routine && !isWorkoutRescheduled(context, day));
  const freeDay = missedDay && findNextFreeDay(context);
  return missedDay && freeDay && { missedDay, freeDay };
}
