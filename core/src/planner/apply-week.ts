import { range } from 'es-toolkit/math';
import { createUniqueName } from '../routines/routine-name';
import type { RoutineFields } from '../routines/schemas';
import type { PlanChange } from './plan-changes';
import { assignWeekdays, createDayAssignment, deleteOverrides } from './plan-edits';
import type { PlannerContext } from './planner-context';

export interface ScheduledRoutine {
  routine: RoutineFields;
  weekdays: readonly number[];
}

function getPrescriptionKey({ items }: RoutineFields): string {
  return items.map((item) => [item.exerciseId, item.targetSets, item.targetReps, item.restSec].join()).join(';');
}

/**
 * Replaces the plan from today onward with `schedule`, and makes the other weekdays rest. An existing routine with the
 * same exercises and targets is reused; no existing routine changes.
 */
export function applyWeek(context: PlannerContext, schedule: readonly ScheduledRoutine[]): PlanChange[] {
  const existingRoutines = [...context.routinesById.values()];
  const routineChanges: PlanChange[] = [];
  const routineIdByWeekday = new Map<number, string>();
  for (const { routine, weekdays } of schedule) {
    const equalRoutine = existingRoutines.find((other) => getPrescriptionKey(other) === getPrescriptionKey(routine));
    const value = { ...routine, name: createUniqueName(routine.name, existingRoutines) };
    if (!equalRoutine) routineChanges.push({ type: 'routine', key: routine.id, value });
    for (const weekday of weekdays) routineIdByWeekday.set(weekday, (equalRoutine ?? routine).id);
  }
  const planDays = range(7).map((weekday) => ({
    weekday,
    ...createDayAssignment(routineIdByWeekday.get(weekday) ?? null),
  }));
  const overrideDates = context.plan.overrides.map((override) => override.date);
  return [...routineChanges, ...assignWeekdays(context, planDays), ...deleteOverrides(context, overrideDates)];
}
