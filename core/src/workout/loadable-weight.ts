import { roundToDecimals } from '../common/math';
import type { Equipment } from '../exercises/taxonomy';
import { DEFAULT_WORKOUT_PREFERENCES, type BarbellSetup } from '../sessions/workout-preferences';
import { convertFromKg, convertToKg, MAX_WEIGHT_KG, type WeightUnit } from '../units/weight';
import { loadBarbell } from './plates';

/** The user's unit and their barbell in that unit. The functions of this module take and return weights in `unit`. */
export interface LoadingSetup {
  unit: WeightUnit;
  barbell: BarbellSetup;
}

/** Returns the smallest change in load that `implement` usually allows at `weight`. */
export function getWeightStep(weight: number, implement: Equipment | null, { unit, barbell }: LoadingSetup): number {
  if (implement === 'barbell' || implement === 'ez_bar' || implement === 'trap_bar' || implement === 'smith_machine') {
    return 2 * Math.min(...barbell.plateWeights);
  }
  if (unit === 'lb') return 5;
  if (implement === 'kettlebell') return 4;
  // Metric dumbbell racks rise by 2 or by 2.5 kg; only a weight such as 12.5 or 15 identifies the latter.
  if (implement === 'dumbbell') return weight % 2.5 === 0 && weight % 2 !== 0 ? 2.5 : 2;
  return 2.5;
}

function floorToStep(weight: number, step: number): number {
  return Math.floor(roundToDecimals(weight / step, 6)) * step;
}

export function getNextLoadableWeight(weight: number, implement: Equipment | null, setup: LoadingSetup): number {
  if (implement === 'barbell') return loadBarbell(weight, setup.barbell, 'above').totalWeight;
  const step = getWeightStep(weight, implement, setup);
  return roundToDecimals(floorToStep(weight, step) + step, 2);
}

/** Returns `fraction` of `weight`, rounded down to a load of the same implement. A barbell weighs at least its bar. */
export function scaleToLoadableWeight(
  weight: number,
  fraction: number,
  implement: Equipment | null,
  setup: LoadingSetup,
): number {
  if (implement === 'barbell') return loadBarbell(weight * fraction, setup.barbell).totalWeight;
  return roundToDecimals(floorToStep(weight * fraction, getWeightStep(weight, implement, setup)), 2);
}

const MAX_ROUNDING_FRACTION = 0.1;

/**
 * Rounds `weightKg` to the nearest usual load of `implement` in `unit`, and returns kg. A light weight, which that would
 * change by more than `MAX_ROUNDING_FRACTION`, is rounded to half a `unit` instead.
 */
export function roundToLoadableKg(weightKg: number, implement: Equipment | null, unit: WeightUnit): number {
  const weight = convertFromKg(weightKg, unit);
  const step = getWeightStep(weight, implement, { unit, barbell: DEFAULT_WORKOUT_PREFERENCES.barbellSetups[unit] });
  const loadableWeight = Math.round(weight / step) * step;
  const isClose = Math.abs(loadableWeight - weight) <= weight * MAX_ROUNDING_FRACTION;
  return Math.min(convertToKg(isClose ? loadableWeight : Math.round(2 * weight) / 2, unit), MAX_WEIGHT_KG);
}
