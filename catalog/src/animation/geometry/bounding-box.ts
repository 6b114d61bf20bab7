import type { Sphere, Vector } from './vector';

/** Aligned with the world axes. */
export interface BoundingBox {
  min: Vector;
  max: Vector;
}

export function encloseSpheres(spheres: readonly Sphere[], margin = 0): BoundingBox {
  let [minX, minY, minZ] = [Infinity, Infinity, Infinity];
  let [maxX, maxY, maxZ] = [-Infinity, -Infinity, -Infinity];
  for (const { center, radius } of spheres) {
    minX = Math.min(minX, center[0] - radius);
    minY = Math.min(minY, center[1] - radius);
    minZ = Math.min(minZ, center[2] - radius);
    maxX = Math.max(maxX, center[0] + radius);
    maxY = Math.max(maxY, center[1] + radius);
    maxZ = Math.max(maxZ, center[2] + radius);
  }
  return { min: [minX - margin, minY - margin, minZ - margin], max: [maxX + margin, maxY + margin, maxZ + margin] };
}

/** Whether `box` is within `margin` of the box from `min` to `max`. */
export function isNearBox(box: BoundingBox, min: Vector, max: Vector, margin = 0): boolean {
  return (
    max[0] + margin > box.min[0] &&
    min[0] - margin < box.max[0] &&
    max[1] + margin > box.min[1] &&
    min[1] - margin < box.max[1] &&
    max[2] + margin > box.min[2] &&
    min[2] - margin < box.max[2]
  );
}
