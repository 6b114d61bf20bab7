import { minBy, sortBy, uniq } from 'es-toolkit/array';
import { addDays, countDaysBetween, getWeekStart, type LocalDate } from '../dates/local-date';
import { countRoutineSets } from '../routines/routine-duration';
import type { RoutineFields } from '../routines/schemas';
import { substituteAffectedExercises, type SubstitutionContext } from '../suggestions/substitution';
import { applyPlanChanges, type PlanChange } from './plan-changes';
import { assignDays, hasOverride, listMoveTargets, moveWorkout, type EditScope } from './plan-edits';
import {
  findRecoveryWarnings,
  type PlanWarning,
  type RecoveryWarning,
  type RoutineInjuryWarning,
} from './plan-warnings';
import type { PlannerContext } from './planner-context';
import { reassignRoutineDays } from './routine-schedule';
import { buildDayViews, buildWeekView, isFreeDay, type DayView } from './week-view';

export type WarningFix = { changes: PlanChange[] } & (
  | { kind: 'move'; source: DayView; target: DayView; scope: EditScope }
  | { kind: 'rest'; day: DayView; scope: EditScope }
  | { kind: 'substitute'; routine: RoutineFields }
);

export interface FixContext extends PlannerContext, SubstitutionContext {
  /** Supplies the id and name of a copy of `routine` that spares an injury. */
  createCopyIdentity: (routine: RoutineFields) => Pick<RoutineFields, 'id' | 'name'>;
}

/** A fix changes the weekly plan when the problem lies there, and otherwise only its week. */
function selectScope(context: PlannerContext, days: readonly DayView[]): EditScope {
  const followsWeeklyPlan = (day: DayView) =>
    !hasOverride(context, day.date) && day.sessions.every((session) => session.routineId === day.dayPlan.routineId);
  return days.every(followsWeeklyPlan) ? 'every_week' : 'this_week';
}

/** Lists the recovery warnings that remain after `changes`, in the two weeks from that of `date` and from this one. */
function listRemainingWarnings(
  context: PlannerContext,
  date: LocalDate,
  changes: readonly PlanChange[],
): RecoveryWarning[] {
  const changedContext = applyPlanChanges(context, changes);
  const weekStarts = uniq([context.today, date].map((anchorDate) => getWeekStart(anchorDate, context.firstWeekday)));
  return weekStarts.flatMap((weekStart) =>
    findRecoveryWarnings(buildDayViews(changedContext, addDays(weekStart, -1), 16), context.lookupExercise),
  );
}

/** Of the moves that reduce the number of warnings, returns the one that leaves the fewest, with the least disruption. */
function findMoveFix(
  context: PlannerContext,
  { days: [firstDay, secondDay] }: RecoveryWarning,
): WarningFix | undefined {
  const warningCount = listRemainingWarnings(context, firstDay.date, []).length;
  const moves = [secondDay, firstDay].flatMap((source) =>
    listMoveTargets(context, source).map((target) => {
      const scope = selectScope(context, [firstDay, secondDay, target]);
      const changes = moveWorkout(context, source.date, target.date, scope);
      const fix = { kind: 'move', source, target, scope, changes } as const;
      return { fix, remaining: listRemainingWarnings(context, firstDay.date, changes) };
    }),
  );
  const improvingMoves = moves.filter(
    ({ remaining }) => remaining.length < warningCount && remaining.every(({ days }) => days[0].date !== firstDay.date),
  );
  return sortBy(improvingMoves, [
    ({ remaining }) => remaining.length,
    ({ fix }) => (isFreeDay(fix.target) ? 0 : 1),
    ({ fix }) => Math.abs(countDaysBetween(fix.source.date, fix.target.date)),
  ])[0]?.fix;
}

function createRestFix(context: PlannerContext, day: DayView, scope: EditScope): WarningFix {
  return { kind: 'rest', day, scope, changes: assignDays(context, [{ date: day.date, routineId: null }], scope) };
}

/** Plans an adapted copy instead of the routine, which stays unchanged for after the injury. */
function findSubstitutionFix(
  context: FixContext,
  { routine, bodyAreas }: RoutineInjuryWarning,
): WarningFix | undefined {
  const items = substituteAffectedExercises(routine.items, bodyAreas, context);
  if (items.length === 0) return undefined;
  const copy = { ...context.createCopyIdentity(routine), items, adaptedFromId: routine.id };
  const changes: PlanChange[] = [
    { type: 'routine', key: copy.id, value: copy },
    ...reassignRoutineDays(context, routine.id, copy.id),
  ];
  return { kind: 'substitute', routine: copy, changes };
}

/** Returns the one-tap fix for `warning`. Where nothing better exists, it rests on the lightest of the days concerned. */
export function findWarningFix(context: FixContext, warning: PlanWarning): WarningFix | undefined {
  const preferredFix =
    (warning.kind === 'recovery' && findMoveFix(context, warning)) ||
    (warning.kind === 'injury' && findSubstitutionFix(context, warning));
  if (preferredFix) return preferredFix;

  const plannedDays = warning.days.filter((day) => day.state === 'planned').reverse();
  const lightestDay = minBy(plannedDays, (day) => countRoutineSets(day.routine?.items ?? []));
  if (!lightestDay) return undefined;
  const scope =
    warning.kind === 'no_rest' ? selectScope(context, buildWeekView(context, lightestDay.date)) : 'this_week';
  return createRestFix(context, lightestDay, scope);
}
