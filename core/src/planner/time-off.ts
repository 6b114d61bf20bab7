import { addDays, countDaysBetween, type LocalDate } from '../dates/local-date';
import type { TimeOffFields } from './day-plan';
import type { PlanChange } from './plan-changes';
import type { PlannerContext } from './planner-context';
import { buildDayView } from './week-view';

const MAX_TIME_OFF_DAY_COUNT = 366;

export type TimeOffError = 'starts_in_past' | 'ends_before_start' | 'too_long';

export function validateTimeOff(
  { startDate, endDate }: Omit<TimeOffFields, 'id'>,
  today: LocalDate,
): TimeOffError | null {
  if (startDate < today) return 'starts_in_past';
  if (endDate < startDate) return 'ends_before_start';
  return countDaysBetween(startDate, endDate) >= MAX_TIME_OFF_DAY_COUNT ? 'too_long' : null;
}

/** Proposes a week. It starts tomorrow when today has counted for the streak, which time off could take back. */
export function proposeTimeOff(context: PlannerContext): Omit<TimeOffFields, 'id'> {
  const startDate = addDays(context.today, buildDayView(context, context.today).countsForStreak ? 1 : 0);
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Adds `range`, merged with every range that it overlaps or adjoins. An invalid `range` changes nothing. */
export function addTimeOff(context: PlannerContext, range: TimeOffFields): PlanChange[] {
  if (validateTimeOff(range, context.today)) return [];
  const mergedRanges = context.plan.timeOff.filter(
    (other) => other.startDate <= addDays(range.endDate, 1) && other.endDate >= addDays(range.startDate, -1),
  );
  const value = { ...range };
  for (const other of mergedRanges) {
    if (other.startDate < value.startDate) value.startDate = other.startDate;
    if (other.endDate > value.endDate) value.endDate = other.endDate;
  }
  return [
    { type: 'timeOff', key: range.id, value },
    ...mergedRanges
      .filter(({ id }) => id !== range.id)
      .map(({ id }): PlanChange => ({ type: 'timeOff', key: id, value: null })),
  ];
}

/** Removes the days of `range` from today onward. Its past days stay time off. */
export function endTimeOff({ today }: PlannerContext, range: TimeOffFields): PlanChange[] {
  if (range.endDate < today) return [];
  const value = range.startDate < today ? { ...range, endDate: addDays(today, -1) } : null;
  return [{ type: 'timeOff', key: range.id, value }];
}
