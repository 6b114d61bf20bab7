import { maxBy } from 'es-toolkit/array';
import type { Session } from '../sessions/schemas';
import { listPerformedExercises } from '../sessions/session-exercises';
import type { SetValues } from '../sessions/set-rules';
import { normalizeItems } from './routine-items';
import { MAX_ROUTINE_ITEMS, MAX_TARGET_SETS, type RoutineItem } from './schemas';

/** Takes the number of ticked main sets, and the targets from the heaviest one. Returns undefined without such a set. */
export function createItemFromSets(
  fields: Pick<RoutineItem, 'exerciseId' | 'restSec' | 'supersetId'>,
  sets: readonly SetValues[],
): RoutineItem | undefined {
  const mainSets = sets.filter((set) => set.done && set.type !== 'warmup' && set.type !== 'drop');
  const topSet = maxBy(mainSets, (set) => set.weightKg);
  if (!topSet) return undefined;
  return {
    ...fields,
    order: 0,
    targetSets: Math.min(mainSets.length, MAX_TARGET_SETS),
    targetReps: topSet.reps,
    targetWeightKg: topSet.weightKg || null,
    targetDurationSec: topSet.durationSec || null,
    targetDistanceM: topSet.distanceM || null,
  };
}

/** A session stores no rest times, so every item gets `restSec`. */
export function createItemsFromSession(session: Session, restSec: number): RoutineItem[] {
  const items = listPerformedExercises(session).flatMap(
    ({ exerciseId, sets }) => createItemFromSets({ exerciseId, restSec, supersetId: sets[0]?.supersetId }, sets) ?? [],
  );
  return normalizeItems(items.slice(0, MAX_ROUTINE_ITEMS));
}
