import { memoizeLast } from '@ironweek/core/common/memoize-last';
import type { LocalDate } from '@ironweek/core/dates/local-date';
import { groupSessionsByDate, type PlannerContext } from '@ironweek/core/planner/planner-context';
import { sortItems } from '@ironweek/core/routines/routine-items';
import type { Routine } from '@ironweek/core/routines/schemas';
import { useShallow } from 'zustand/react/shallow';
import { useEngineSelector } from '../store/account-selector';
import { getEntities } from '../store/entities';
import { getAppOpenDates, getPlan, getSignUpDate } from '../store/plan';
import { getSessionSummaries } from '../store/sessions';
import { getToday, useToday } from '../store/today';
import { getExerciseLookup } from './use-exercise-lookup';
import { getFirstWeekday } from './use-first-weekday';

const indexRoutines = memoizeLast(
  (routines: readonly Routine[]) =>
    new Map(routines.map((routine) => [routine.id, { ...routine, items: sortItems(routine.items) }])),
);
const indexSessions = memoizeLast(groupSessionsByDate);

export function getPlannerContext(today: LocalDate = getToday()): PlannerContext {
  return {
    today,
    signUpDate: getSignUpDate(),
    firstWeekday: getFirstWeekday(),
    plan: getPlan(),
    routinesById: indexRoutines(getEntities('routine')),
    sessionsByDate: indexSessions(getSessionSummaries()),
    appOpenDates: getAppOpenDates(),
    lookupExercise: getExerciseLookup(),
  };
}

/** Keeps its identity until one of its parts changes. */
export function usePlannerContext(): PlannerContext {
  const today = useToday();
  return useEngineSelector(useShallow(() => getPlannerContext(today)));
}
