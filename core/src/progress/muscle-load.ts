import type { ExerciseLookup } from '../exercises/schemas';
import type { Muscle } from '../exercises/taxonomy';
import { countSetsByMuscle, type ExerciseSets } from '../planner/muscle-sets';

export interface MuscleLoad {
  muscle: Muscle;
  setCount: number;
  /** `setCount` as a fraction of the highest one. */
  intensity: number;
}

/** Lists the primary muscles of `sets`, most sets first. */
export function computeMuscleLoads(sets: readonly ExerciseSets[], lookupExercise: ExerciseLookup): MuscleLoad[] {
  const setCounts = countSetsByMuscle(sets, lookupExercise);
  const maxSetCount = Math.max(...setCounts.values());
  return [...setCounts]
    .map(([muscle, setCount]) => ({ muscle, setCount, intensity: setCount / maxSetCount }))
    .sort((first, second) => second.setCount - first.setCount);
}
