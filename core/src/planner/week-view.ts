import { sumBy } from 'es-toolkit/math';
import { addDays, getWeekStart, listDates, type LocalDate } from '../dates/local-date';
import { estimateDurationMin } from '../routines/routine-duration';
import type { RoutineFields } from '../routines/schemas';
import { getSessionDurationSec, type SessionSummary } from '../sessions/session-summary';
import { resolveDayPlan, type DayPlan } from './day-plan';
import type { PlannerContext } from './planner-context';

/** `skipped` is a sign-up day whose workout was not done, which is never a missed day. */
export type DayState = 'done' | 'missed' | 'skipped' | 'planned' | 'rest' | 'time_off' | 'unplanned';

export interface DayView {
  date: LocalDate;
  state: DayState;
  isToday: boolean;
  dayPlan: DayPlan;
  /** Absent on a past training day whose routine was deleted. */
  routine?: RoutineFields;
  sessions: readonly SessionSummary[];
  countsForStreak: boolean;
  /** Whether a workout can be assigned to this day, or moved from or to it. */
  isEditable: boolean;
}

function getDayState(context: PlannerContext, date: LocalDate, dayPlan: DayPlan): DayState {
  if (context.sessionsByDate.has(date)) return 'done';
  if (dayPlan.kind !== 'training') return dayPlan.kind;
  if (date >= context.today) return 'planned';
  return date === context.signUpDate ? 'skipped' : 'missed';
}

export function buildDayView(context: PlannerContext, date: LocalDate): DayView {
  const dayPlan = resolveDayPlan(context.plan, date, context);
  const state = getDayState(context, date, dayPlan);
  return {
    date,
    state,
    isToday: date === context.today,
    dayPlan,
    routine: dayPlan.routineId ? context.routinesById.get(dayPlan.routineId) : undefined,
    sessions: context.sessionsByDate.get(date) ?? [],
    countsForStreak: state === 'done' || (state === 'rest' && date <= context.today && context.appOpenDates.has(date)),
    isEditable: date >= context.today && state !== 'done' && state !== 'time_off',
  };
}

export function buildDayViews(context: PlannerContext, startDate: LocalDate, dayCount: number): DayView[] {
  return listDates(startDate, addDays(startDate, dayCount - 1)).map((date) => buildDayView(context, date));
}

/** Returns the seven days of the week that contains `date`. */
export function buildWeekView(context: PlannerContext, date: LocalDate): DayView[] {
  return buildDayViews(context, getWeekStart(date, context.firstWeekday), 7);
}

export function isFreeDay(day: DayView): boolean {
  return day.isEditable && day.state !== 'planned';
}

export function countWorkouts(days: readonly DayView[]): { doneCount: number; totalCount: number } {
  const countStates = (...states: DayState[]) => days.filter((day) => states.includes(day.state)).length;
  return { doneCount: countStates('done'), totalCount: countStates('done', 'missed', 'planned') };
}

const LOOKAHEAD_DAY_COUNT = 28;

/** Returns the first planned workout after today, within four weeks. */
export function findNextWorkout(context: PlannerContext): DayView | undefined {
  for (let dayOffset = 1; dayOffset <= LOOKAHEAD_DAY_COUNT; dayOffset++) {
    const day = buildDayView(context, addDays(context.today, dayOffset));
    if (day.state === 'planned') return day;
  }
  return undefined;
}

/** Returns the minutes that were trained on `day`, or the estimate for a workout that is still to do. */
export function getDayDurationMin({ state, routine, sessions }: DayView): number {
  if (state === 'planned') return estimateDurationMin(routine?.items ?? []);
  return Math.round(sumBy(sessions, (session) => getSessionDurationSec(session) ?? 0) / 60);
}
