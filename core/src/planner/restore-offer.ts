import { difference, uniq } from 'es-toolkit/array';
import type { InjuryState } from '../injuries/injury-warning';
import { sortItems } from '../routines/routine-items';
import type { RoutineFields } from '../routines/schemas';
import { applyPlanChanges, type PlanChange } from './plan-changes';
import { findRoutineInjuryWarning } from './plan-warnings';
import type { PlannerContext } from './planner-context';
import { reassignRoutineDays } from './routine-schedule';

export interface RestoreOffer {
  originals: RoutineFields[];
  /** The exercises of `originals` that their adapted copies lack. */
  exerciseIds: string[];
  /** Give the plan days of each copy to its original. The copies stay among the routines. */
  acceptChanges: PlanChange[];
  /** Unlink each copy from its original, which ends the offer. */
  declineChanges: PlanChange[];
}

/** Lists the routines that `routine` derives from, the earliest first. A second injury adapts an adapted copy. */
function listAncestors({ routinesById }: PlannerContext, routine: RoutineFields): RoutineFields[] {
  const lineage = new Set([routine]);
  for (const { adaptedFromId } of lineage) {
    const parent = adaptedFromId && routinesById.get(adaptedFromId);
    if (parent) lineage.add(parent);
  }
  return [...lineage].slice(1).reverse();
}

function listExerciseIds({ items }: RoutineFields): string[] {
  return sortItems(items).map(({ exerciseId }) => exerciseId);
}

/** Returns the offer to undo the planned adaptations whose originals load no active or recovering injury any more. */
export function findRestoreOffer(context: PlannerContext, injuries: readonly InjuryState[]): RestoreOffer | undefined {
  const pairs = [...context.routinesById.values()].flatMap((copy) => {
    const original = listAncestors(context, copy).find(
      ({ items }) => !findRoutineInjuryWarning(items, injuries, context.lookupExercise),
    );
    return original && reassignRoutineDays(context, copy.id, original.id).length > 0 ? [{ copy, original }] : [];
  });
  if (pairs.length === 0) return undefined;

  const acceptChanges: PlanChange[] = [];
  for (const { copy, original } of pairs)
    acceptChanges.push(...reassignRoutineDays(applyPlanChanges(context, acceptChanges), copy.id, original.id));
  return {
    originals: uniq(pairs.map(({ original }) => original)),
    exerciseIds: uniq(
      pairs.flatMap(({ copy, original }) => difference(listExerciseIds(original), listExerciseIds(copy))),
    ),
    acceptChanges,
    declineChanges: pairs.map(({ copy }) => ({
      type: 'routine',
      key: copy.id,
      value: { ...copy, adaptedFromId: null },
    })),
  };
}
