import type { SessionSummary } from '../sessions/session-summary';
import type { RoutineFields } from '../routines/schemas';
import type { PlanChange } from './plan-changes';
import { assignDays } from './plan-edits';
import type { PlannerContext } from './planner-context';
import { buildDayView, buildWeekView, type DayView } from './week-view';

export interface SwapOffer {
  /** The day later in the week on which the finished routine is planned. */
  laterDay: DayView;
  /** What `laterDay` receives. Absent means rest. */
  displacedRoutine?: RoutineFields;
  changes: PlanChange[];
}

/** Returns the offer to swap two days after finishing a routine that is planned for later that week. */
export function findSwapOffer(
  context: PlannerContext,
  { date, routineId }: Pick<SessionSummary, 'date' | 'routineId'>,
): SwapOffer | undefined {
  const { dayPlan, routine, sessions } = buildDayView(context, date);
  if (!routineId || dayPlan.routineId === routineId) return undefined;
  const laterDay = buildWeekView(context, date).find(
    (day) => day.date > date && day.state === 'planned' && day.dayPlan.routineId === routineId,
  );
  if (!laterDay) return undefined;

  const displacedRoutine = sessions.some((session) => session.routineId === routine?.id) ? undefined : routine;
  const assignments = [
    { date, routineId },
    { date: laterDay.date, routineId: displacedRoutine?.id ?? null },
  ];
  return { laterDay, displacedRoutine, changes: assignDays(context, assignments, 'this_week') };
}
