import { sortBy } from 'es-toolkit/array';
import type { PlannerContext } from '../planner/planner-context';
import { getRoutineSchedule } from '../planner/routine-schedule';
import type { SessionSummary } from '../sessions/session-summary';
import { sortRoutines } from './routine-name';
import type { RoutineFields } from './schemas';

export interface RoutineListEntry {
  routine: RoutineFields;
  weekdays: number[];
  /** The routine's latest session, or else the latest of its name, such as the one that it was saved from. */
  lastSession: SessionSummary | undefined;
}

function isNewAssignment({ routine, lastSession }: RoutineListEntry): boolean {
  const lastStartedAt = lastSession?.startedAt ?? '';
  return (
    Boolean(routine.assignedByCoachId) && routine.items.some((item) => (item.targetEditedAt ?? '') > lastStartedAt)
  );
}

/** Lists a coach's new or updated routines first, then the planned ones. `summaries` are ordered oldest first. */
export function listRoutineEntries(context: PlannerContext, summaries: readonly SessionSummary[]): RoutineListEntry[] {
  const lastSessions = new Map(summaries.map((summary) => [summary.routineId ?? summary.name, summary]));
  const entries = sortRoutines(context.routinesById.values()).map((routine) => ({
    routine,
    weekdays: getRoutineSchedule(context, routine.id).weekdays,
    lastSession: lastSessions.get(routine.id) ?? lastSessions.get(routine.name),
  }));
  return sortBy(entries, [(entry) => Number(!isNewAssignment(entry)), (entry) => Number(entry.weekdays.length === 0)]);
}
