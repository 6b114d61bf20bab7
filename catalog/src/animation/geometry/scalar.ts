export const RADIANS_PER_DEGREE = Math.PI / 180;

export const sinDegrees = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
export const cosDegrees = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);
export const atan2Degrees = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEGREE;
export const lerp = (from: number, to: number, fraction: number): number => from + (to - from) * fraction;

/** Returns the equivalent angle in -180..180. */
export const wrapDegrees = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

export const measureRange = (values: readonly number[]): number => Math.max(...values) - Math.min(...values);

/** Returns `count` evenly spaced values, including both ends; a single value is the midpoint. */
export function sampleRange(from: number, to: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => lerp(from, to, count === 1 ? 0.5 : index / (count - 1)));
}

/** Indexes cyclically, so -1 is the last item. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[(index + items.length) % items.length];
  if (item === undefined) throw new RangeError(`index ${index} is invalid for ${items.length} items`);
  return item;
}
