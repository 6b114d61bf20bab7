import type { LocalDate } from '../dates/local-date';
import type { ExerciseLookup } from '../exercises/schemas';
import type { RoutineFields } from '../routines/schemas';
import type { SessionSummary } from '../sessions/session-summary';
import type { Plan } from './day-plan';

/** The state of one user that the planner's rules read. */
export interface PlannerContext {
  today: LocalDate;
  signUpDate: LocalDate;
  firstWeekday: number;
  plan: Plan;
  routinesById: ReadonlyMap<string, RoutineFields>;
  /** Completed sessions only, oldest first. */
  sessionsByDate: ReadonlyMap<LocalDate, readonly SessionSummary[]>;
  appOpenDates: ReadonlySet<LocalDate>;
  lookupExercise: ExerciseLookup;
}

export function groupSessionsByDate(sessions: readonly SessionSummary[]): PlannerContext['sessionsByDate'] {
  const sessionsByDate = new Map<LocalDate, SessionSummary[]>();
  for (const session of sessions) {
    const dateSessions = sessionsByDate.get(session.date);
    if (dateSessions) dateSessions.push(session);
    else sessionsByDate.set(session.date, [session]);
  }
  return sessionsByDate;
}
