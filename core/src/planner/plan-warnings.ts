import { uniq, uniqBy } from 'es-toolkit/array';
import { addDays, getWeekStart, type LocalDate } from '../dates/local-date';
import type { Muscle } from '../exercises/taxonomy';
import { findInjuryWarning, type InjuryState, type InjuryWarningDetails } from '../injuries/injury-warning';
import type { ExerciseLookup } from '../exercises/schemas';
import type { RoutineFields, RoutineItem } from '../routines/schemas';
import { listDaySets, listOverlappingMuscles } from './muscle-sets';
import type { PlannerContext } from './planner-context';
import { buildDayViews, type DayView } from './week-view';

export interface RecoveryWarning {
  kind: 'recovery';
  days: [DayView, DayView];
  muscles: Muscle[];
}

export interface NoRestWarning {
  kind: 'no_rest';
  /** The week's workouts that are still to do. */
  days: DayView[];
}

export interface RoutineInjuryWarning extends InjuryWarningDetails {
  kind: 'injury';
  routine: RoutineFields;
  days: DayView[];
}

export type PlanWarning = RecoveryWarning | NoRestWarning | RoutineInjuryWarning;

function isTrainingDay(day: DayView): boolean {
  return day.state === 'done' || day.state === 'planned';
}

/** Lists the pairs of consecutive `days` that overwork a muscle and whose second day is still to do. */
export function findRecoveryWarnings(days: readonly DayView[], lookupExercise: ExerciseLookup): RecoveryWarning[] {
  return days.flatMap((day, index): RecoveryWarning[] => {
    const nextDay = days[index + 1];
    if (!isTrainingDay(day) || nextDay?.state !== 'planned') return [];
    const muscles = listOverlappingMuscles(listDaySets(day), listDaySets(nextDay), lookupExercise);
    return muscles.length > 0 ? [{ kind: 'recovery', days: [day, nextDay], muscles }] : [];
  });
}

export function findRoutineInjuryWarning(
  items: readonly RoutineItem[],
  injuries: readonly InjuryState[],
  lookupExercise: ExerciseLookup,
): InjuryWarningDetails | null {
  const stressedBodyAreas = uniq(items.flatMap((item) => lookupExercise(item.exerciseId)?.stressedBodyAreas ?? []));
  return findInjuryWarning({ stressedBodyAreas }, injuries);
}

/** Lists the warnings about the workouts still to do in the week of `date`, most important first. */
export function findPlanWarnings(
  context: PlannerContext,
  date: LocalDate,
  injuries: readonly InjuryState[],
): PlanWarning[] {
  const daysWithNeighbors = buildDayViews(context, addDays(getWeekStart(date, context.firstWeekday), -1), 9);
  const days = daysWithNeighbors.slice(1, -1);
  if (days.every((day) => day.date < context.today)) return [];
  const plannedDays = days.filter((day) => day.state === 'planned');

  const injuryWarnings = uniqBy(
    plannedDays.flatMap((day) => day.routine ?? []),
    (routine) => routine.id,
  ).flatMap((routine): RoutineInjuryWarning[] => {
    const details = findRoutineInjuryWarning(routine.items, injuries, context.lookupExercise);
    return details
      ? [{ kind: 'injury', routine, days: plannedDays.filter((day) => day.routine === routine), ...details }]
      : [];
  });
  const hasNoRest = plannedDays.length > 0 && days.every(isTrainingDay);
  return [
    ...injuryWarnings.filter((warning) => warning.status === 'active'),
    ...findRecoveryWarnings(daysWithNeighbors, context.lookupExercise),
    ...(hasNoRest ? [{ kind: 'no_rest', days: plannedDays } satisfies NoRestWarning] : []),
    ...injuryWarnings.filter((warning) => warning.status === 'recovering'),
  ];
}
