import { cosDegrees, lerp, sinDegrees } from './scalar';

/** A position or direction in the image plane: x right, y down. */
export type Point = readonly [x: number, y: number];

export const offsetPoint = (a: Point, b: Point, factor = 1): Point => [a[0] + b[0] * factor, a[1] + b[1] * factor];
export const subtractPoints = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
export const scalePoint = (a: Point, factor: number): Point => [a[0] * factor, a[1] * factor];
export const dotPoints = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];
export const crossPoints = (a: Point, b: Point): number => a[0] * b[1] - a[1] * b[0];
export const measurePointLength = (a: Point): number => Math.sqrt(dotPoints(a, a));
export const getPerpendicular = (a: Point): Point => [-a[1], a[0]];

export function lerpPoints(a: Point, b: Point, fraction: number): Point {
  return [lerp(a[0], b[0], fraction), lerp(a[1], b[1], fraction)];
}

/** An axis aimed at the camera projects to zero length; its direction is then +x. */
export function normalizePoint(a: Point): Point {
  const length = measurePointLength(a);
  return length < 1e-6 ? [1, 0] : scalePoint(a, 1 / length);
}

export function rotatePoint(a: Point, degrees: number): Point {
  return offsetPoint(scalePoint(a, cosDegrees(degrees)), getPerpendicular(a), sinDegrees(degrees));
}
