import { roundToDecimals } from '../common/math';
import type { BarbellSetup } from '../sessions/workout-preferences';

/** All weights are in the unit of the `BarbellSetup`. */
export interface BarbellLoading {
  /** The plates on one side, heaviest first. */
  plates: number[];
  /** The bar and the plates of both sides. */
  totalWeight: number;
}

function computeGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : computeGreatestCommonDivisor(second, first % second);
}

/**
 * Returns the heaviest loading that does not exceed `weight`, or with `above`, the lightest that does. Every plate size
 * is unlimited. A table of reachable loads replaces the greedy choice, which cannot load 30 from plates of 20 and 15.
 */
export function loadBarbell(weight: number, setup: BarbellSetup, mode: 'atMost' | 'above' = 'atMost'): BarbellLoading {
  if (weight < setup.barWeight) return { plates: [], totalWeight: setup.barWeight };

  const plateThousandths = setup.plateWeights
    .map((plate) => Math.round(plate * 1000))
    .sort((first, second) => second - first);
  const quantum = plateThousandths.reduce(computeGreatestCommonDivisor);
  const plateSizes = plateThousandths.map((thousandths) => thousandths / quantum);
  const requestedLoad = Math.floor(Math.round((weight - setup.barWeight) * 500) / quantum);

  const isReachable = [true];
  for (let load = 1; load <= requestedLoad + Math.min(...plateSizes); load += 1) {
    isReachable.push(plateSizes.some((size) => isReachable[load - size]));
  }
  const sideLoad =
    mode === 'above' ? isReachable.indexOf(true, requestedLoad + 1) : isReachable.lastIndexOf(true, requestedLoad);

  const plates: number[] = [];
  let remainingLoad = sideLoad;
  for (const size of plateSizes) {
    for (; isReachable[remainingLoad - size]; remainingLoad -= size) plates.push((size * quantum) / 1000);
  }
  return { plates, totalWeight: roundToDecimals(setup.barWeight + (sideLoad * quantum) / 500, 3) };
}
