import { atan2Degrees, cosDegrees, sinDegrees } from './scalar';

/** Centimetres: x forward, y up, z to the athlete's right. */
export type Vector = readonly [x: number, y: number, z: number];

export const ZERO: Vector = [0, 0, 0];
export const X_AXIS: Vector = [1, 0, 0];
export const Y_AXIS: Vector = [0, 1, 0];
export const Z_AXIS: Vector = [0, 0, 1];

export interface Sphere {
  center: Vector;
  radius: number;
}

export function addScaled(a: Vector, b: Vector, factor: number): Vector {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export const addVectors = (a: Vector, b: Vector): Vector => addScaled(a, b, 1);
export const subtractVectors = (a: Vector, b: Vector): Vector => addScaled(a, b, -1);
export const scaleVector = (a: Vector, factor: number): Vector => [a[0] * factor, a[1] * factor, a[2] * factor];
export const dotVectors = (a: Vector, b: Vector): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const measureLength = (a: Vector): number => Math.sqrt(dotVectors(a, a));
export const measureDistance = (a: Vector, b: Vector): number => measureLength(subtractVectors(a, b));
export const lerpVectors = (a: Vector, b: Vector, fraction: number): Vector =>
  addScaled(a, subtractVectors(b, a), fraction);
export const averageVectors = (vectors: Vector[]): Vector =>
  scaleVector(vectors.reduce(addVectors, ZERO), 1 / vectors.length);
export const setHeight = (a: Vector, y: number): Vector => [a[0], y, a[2]];

export function crossVectors(a: Vector, b: Vector): Vector {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

/** Returns `fallback` for a vector of zero length. */
export function normalizeVector(a: Vector, fallback: Vector = X_AXIS): Vector {
  const length = measureLength(a);
  return length < 1e-6 ? fallback : scaleVector(a, 1 / length);
}

export const getDirection = (from: Vector, to: Vector): Vector => normalizeVector(subtractVectors(to, from));

/** Returns the component of `a` perpendicular to the unit vector `axis`. */
export const rejectAxis = (a: Vector, axis: Vector): Vector => addScaled(a, axis, -dotVectors(a, axis));

export const measureAngle = (a: Vector, b: Vector): number =>
  atan2Degrees(measureLength(crossVectors(a, b)), dotVectors(a, b));

/** Returns `from` rotated by `degrees` towards the perpendicular vector `toward`. */
export function rotateToward(from: Vector, toward: Vector, degrees: number): Vector {
  return addScaled(scaleVector(from, cosDegrees(degrees)), toward, sinDegrees(degrees));
}

/** Right-handed rotation about the unit vector `axis`. */
export function rotateVector(a: Vector, axis: Vector, degrees: number): Vector {
  return addScaled(
    rotateToward(a, crossVectors(axis, a), degrees),
    axis,
    dotVectors(axis, a) * (1 - cosDegrees(degrees)),
  );
}
