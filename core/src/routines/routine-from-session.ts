import { maxBy } from 'es-toolkit/array';
import type { Session } from '../sessions/schemas';
import { listPerformedExercises } from '../sessions/session-exercises';
import { normalizeItems } from './routine-items';
import { MAX_ROUTINE_ITEMS, MAX_TARGET_SETS, type RoutineItem } from './schemas';

/** Takes each exercise's number of main sets, and the targets from its heaviest one. A session stores no rest times. */
export function createItemsFromSession(session: Session, restSec: number): RoutineItem[] {
  const items = listPerformedExercises(session).flatMap(({ exerciseId, sets }, order): RoutineItem[] => {
    const mainSets = sets.filter((set) => set.done && set.type !== 'warmup' && set.type !== 'drop');
    const topSet = maxBy(mainSets, (set) => set.weightKg);
    if (!topSet) return [];
    return [
      {
        exerciseId,
        order,
        targetSets: Math.min(mainSets.length, MAX_TARGET_SETS),
        targetReps: topSet.reps,
        targetWeightKg: topSet.weightKg || null,
        targetDurationSec: topSet.durationSec || null,
        restSec,
        supersetId: topSet.supersetId,
      },
    ];
  });
  return normalizeItems(items.slice(0, MAX_ROUTINE_ITEMS));
}
