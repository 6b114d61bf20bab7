import { sum, sumBy } from 'es-toolkit/math';
import { isLinkedToNext } from './routine-items';
import type { RoutineItem } from './schemas';

const WARM_UP_SEC = 300;
const EXERCISE_SETUP_SEC = 60;
const SET_SETUP_SEC = 15;
const REPETITION_SEC = 3;
/** Six minutes per kilometre, an easy run. */
const SEC_PER_METER = 0.36;
const ROUNDING_MIN = 5;

export function countRoutineSets(items: readonly RoutineItem[]): number {
  return sumBy(items, (item) => item.targetSets);
}

/** Estimates the length of a workout, to the nearest five minutes. A superset rests only after its last exercise. */
export function estimateDurationMin(items: readonly RoutineItem[]): number {
  if (items.length === 0) return 0;
  const itemDurationsSec = items.map((item, index) => {
    const workSec =
      item.targetDurationSec ||
      (item.targetDistanceM ?? 0) * SEC_PER_METER ||
      (item.targetRepsMax ?? item.targetReps) * REPETITION_SEC;
    return (
      EXERCISE_SETUP_SEC +
      item.targetSets * (SET_SETUP_SEC + workSec + (isLinkedToNext(items, index) ? 0 : item.restSec))
    );
  });
  return Math.round((WARM_UP_SEC + sum(itemDurationsSec)) / 60 / ROUNDING_MIN) * ROUNDING_MIN;
}
