import { range } from 'es-toolkit/math';
import type { LocalDate } from '../dates/local-date';
import { RECORD_KINDS_BY_LOAD_TYPE, WEIGHT_TOLERANCE_KG } from '../records/exercise-bests';
import { estimateOneRepMaxKg, MAX_ESTIMATE_REPS } from '../records/one-rep-max';
import type { ExerciseEntry } from './exercise-history';

interface DatedSet {
  sessionId: string;
  date: LocalDate;
  weightKg: number;
  reps: number;
}

/** The heaviest set for every repetition count from `minReps` to `maxReps`. */
export interface RepMax extends DatedSet {
  minReps: number;
  maxReps: number;
  /** Null for a set of more than 12 repetitions. */
  estimateKg: number | null;
}

function isHeavier(weightKg: number, set: DatedSet | undefined): boolean {
  return weightKg > (set?.weightKg ?? 0) + WEIGHT_TOLERANCE_KG;
}

/** Returns an array indexed by repetitions, in which longer sets count as 12. Ties keep the earliest set. */
function findHeaviestSets(entries: readonly ExerciseEntry[]): (DatedSet | undefined)[] {
  const heaviestSets: (DatedSet | undefined)[] = [];
  for (const { sessionId, date, exercise } of entries) {
    if (!RECORD_KINDS_BY_LOAD_TYPE[exercise.loadType].includes('max_weight')) continue;
    for (const set of exercise.bestSets) {
      const index = Math.min(set[1], MAX_ESTIMATE_REPS);
      if (isHeavier(set[0], heaviestSets[index])) {
        heaviestSets[index] = { sessionId, date, weightKg: set[0], reps: set[1] };
      }
    }
  }
  return heaviestSets;
}

/**
 * Lists the best load for 1 to 12 repetitions, fewest first. A set also counts for every lower repetition count that has
 * no heavier set, and those counts share its row. `entries` must be ordered oldest first.
 */
export function computeRepMaxes(entries: readonly ExerciseEntry[]): RepMax[] {
  const heaviestSets = findHeaviestSets(entries);
  const repMaxes: RepMax[] = [];
  for (const reps of range(MAX_ESTIMATE_REPS, 0, -1)) {
    const set = heaviestSets[reps];
    const [longerSet] = repMaxes;
    if (set && isHeavier(set.weightKg, longerSet)) {
      const estimateKg = estimateOneRepMaxKg(set.weightKg, set.reps);
      repMaxes.unshift({ ...set, minReps: reps, maxReps: reps, estimateKg });
    } else if (longerSet) {
      longerSet.minReps = reps;
    }
  }
  return repMaxes;
}
