import { roundToDecimals } from '../common/math';
import type { WeightUnit } from './weight';

export const METERS_PER_UNIT = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };
export type DistanceUnit = keyof typeof METERS_PER_UNIT;

type DistanceScale = 'short' | 'long';

const UNITS_BY_SCALE: Record<WeightUnit, Record<DistanceScale, DistanceUnit>> = {
  kg: { short: 'm', long: 'km' },
  lb: { short: 'yd', long: 'mi' },
};
/** Its monitor shows metres in every country. */
const ROWING_MACHINE_ID = 'rowing-machine';
const TRACK_LAP_M = 400;

/** Converts a distance in `unit` to the stored form: metres, to three decimals. */
export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return roundToDecimals(distance * METERS_PER_UNIT[unit], 3);
}

function isExactInUnit(distanceM: number, unit: DistanceUnit): boolean {
  return convertToMeters(roundToDecimals(distanceM / METERS_PER_UNIT[unit], 2), unit) === roundToDecimals(distanceM, 3);
}

/** Converts a stored distance to `unit`, to two decimals. Metres or yards converted from another unit have one. */
export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  const hasTwoDecimals = unit === 'km' || unit === 'mi' || isExactInUnit(distanceM, unit);
  return roundToDecimals(distanceM / METERS_PER_UNIT[unit], hasTwoDecimals ? 2 : 1);
}

export function getDistanceUnit(exerciseId: string, scale: DistanceScale, weightUnit: WeightUnit): DistanceUnit {
  return exerciseId === ROWING_MACHINE_ID ? 'm' : UNITS_BY_SCALE[weightUnit][scale];
}

/** Returns the unit for showing `distanceM`: km from 1 km, and miles from 400 m or when it was entered in miles. */
export function selectDisplayUnit(exerciseId: string, distanceM: number, weightUnit: WeightUnit): DistanceUnit {
  const isLong =
    weightUnit === 'kg' ? distanceM >= METERS_PER_UNIT.km : distanceM >= TRACK_LAP_M || isExactInUnit(distanceM, 'mi');
  return getDistanceUnit(exerciseId, isLong ? 'long' : 'short', weightUnit);
}
