import { getDeviceInstant, type LocalDate } from '../dates/local-date';
import type { RoutineFields } from '../routines/schemas';
import type { PlannerContext } from './planner-context';
import { buildDayViews } from './week-view';

/** Keeps the reminders to a small share of the 64 notifications that iOS holds. */
const REMINDER_DAY_COUNT = 14;

export interface TrainingReminder {
  date: LocalDate;
  triggerAt: Date;
  routine: RoutineFields;
}

/** Lists one reminder at `reminderTime` (`HH:MM`) for each workout of the next two weeks that is still to do. */
export function listTrainingReminders(context: PlannerContext, reminderTime: string, now: Date): TrainingReminder[] {
  return buildDayViews(context, context.today, REMINDER_DAY_COUNT).flatMap(({ date, state, routine }) => {
    const triggerAt = getDeviceInstant(date, reminderTime);
    return state === 'planned' && routine && triggerAt > now ? [{ date, triggerAt, routine }] : [];
  });
}
