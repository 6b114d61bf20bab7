import { transformPoint } from '../geometry/frame';
import { getItem, sampleRange } from '../geometry/scalar';
import {
  addScaled,
  crossVectors,
  lerpVectors,
  measureDistance,
  normalizeVector,
  rotateToward,
  Y_AXIS,
  type Sphere,
} from '../geometry/vector';
import type { Box, Cylinder, Solid, Tube } from './prop';

const SPACING = 3.5;
const MAX_SPHERE_RADIUS = 6;

const countSteps = (length: number, radius: number): number => Math.ceil(length / Math.max(SPACING, radius)) + 1;

/** Returns centred offsets at which spheres of `radius` fill `length`. */
function listOffsets(length: number, radius: number): number[] {
  const span = Math.max(0, length - 2 * radius);
  return sampleRange(-span / 2, span / 2, countSteps(span, radius));
}

function approximateTube({ points, radius }: Tube): Sphere[] {
  return points.slice(1).flatMap((to, index) => {
    const from = getItem(points, index);
    const fractions = sampleRange(0, 1, countSteps(measureDistance(from, to), radius));
    return fractions.map((fraction) => ({ center: lerpVectors(from, to, fraction), radius }));
  });
}

function approximateCylinder(cylinder: Cylinder): Sphere[] {
  const { center, axis, length } = cylinder;
  const radius = Math.min(cylinder.radius, length / 2);
  const u = normalizeVector(crossVectors(axis, Y_AXIS));
  const v = crossVectors(axis, u);
  const span = cylinder.radius - radius;
  return listOffsets(length, radius).flatMap((offset) =>
    sampleRange(0, span, countSteps(span, radius)).flatMap((ringRadius) =>
      sampleRange(0, 360, countSteps(2 * Math.PI * ringRadius, radius)).map((angle) => ({
        center: addScaled(addScaled(center, axis, offset), rotateToward(u, v, angle), ringRadius),
        radius,
      })),
    ),
  );
}

function approximateBox({ frame, size }: Box): Sphere[] {
  const [length, thickness, width] = size;
  const radius = Math.min(MAX_SPHERE_RADIUS, Math.min(...size) / 2);
  return listOffsets(length, radius).flatMap((x) =>
    listOffsets(thickness, radius).flatMap((y) =>
      listOffsets(width, radius).map((z) => ({ center: transformPoint(frame, [x, y - thickness / 2, z]), radius })),
    ),
  );
}

/** Fills `solid` with spheres, the common form for depth ordering and collision checks. */
export function approximateSolid(solid: Solid): Sphere[] {
  switch (solid.kind) {
    case 'tube':
      return approximateTube(solid);
    case 'cylinder':
      return approximateCylinder(solid);
    case 'box':
      return approximateBox(solid);
    case 'ball':
      return [solid];
  }
}
