import type { LocalDate } from '@ironweek/core/dates/local-date';
import type { EditScope } from '@ironweek/core/planner/plan-edits';
import { isFreeDay, type DayView } from '@ironweek/core/planner/week-view';
import { formatDate } from '../../locales/date-formats';
import { i18n } from '../../locales/i18n';

/** The workout that was done or is planned on `day`, or else its state, such as "Rest". */
export function getDayTitle({ state, sessions, routine, dayPlan }: DayView): string {
  if (sessions.length > 1) return i18n.t('planner.workoutCount', { count: sessions.length });
  if (state === 'done') return sessions[0]?.name ?? i18n.t('workout.defaultName');
  if (dayPlan.kind === 'training') return routine?.name ?? i18n.t('planner.deletedRoutine');
  return i18n.t(`planner.state.${state}`);
}

export function hasWorkout({ state, dayPlan }: DayView): boolean {
  return state === 'done' || dayPlan.kind === 'training';
}

/** The accessible name of a day: `Thursday 7 January, Today, Upper body, Planned`. */
export function describeDay(day: DayView): string {
  return [
    formatDate(day.date, 'long'),
    day.isToday && i18n.t('common.today'),
    getDayTitle(day),
    hasWorkout(day) && i18n.t(`planner.state.${day.state}`),
  ]
    .filter(Boolean)
    .join(', ');
}

export function describeMove(source: DayView, target: DayView): string {
  const values = { name: getDayTitle(source), other: getDayTitle(target), day: formatDate(target.date, 'weekday') };
  if (source.state === 'missed') return i18n.t('planner.toast.rescheduled', values);
  return i18n.t(isFreeDay(target) ? 'planner.toast.moved' : 'planner.toast.swapped', values);
}

export function describeAssignment(name: string, date: LocalDate, scope: EditScope): string {
  return i18n.t(`planner.toast.assigned.${scope}`, {
    name,
    day: formatDate(date, scope === 'every_week' ? 'weekday' : 'withWeekday'),
  });
}

export function getRescheduleLabel({ isToday, date }: DayView): string {
  return isToday
    ? i18n.t('planner.missed.moveToToday')
    : i18n.t('planner.missed.moveTo', { day: formatDate(date, 'weekday') });
}
