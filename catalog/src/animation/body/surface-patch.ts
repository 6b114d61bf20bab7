import { clamp, meanBy } from 'es-toolkit/math';

import { createSpline, type Knot, type Path } from '../geometry/path';
import { lerp, wrapDegrees } from '../geometry/scalar';
import type { VolumeView } from './volume-view';

/** A closed outline on a volume. Each knot's point is `[station, azimuth]`. */
export type Patch = Knot[];

/** A patch shrinks to a point over this many degrees behind the outline, so it can change sides unseen. */
const COLLAPSE_ANGLE = 25;

export function mirrorPatch(patch: Patch): Patch {
  return patch.map(({ point: [station, azimuth], isCorner }) => ({ point: [station, -azimuth], isCorner }));
}

/**
 * Hidden knots are clamped to the outline, which replaces a mask. An `azimuthScale` below 1 pulls the patch towards
 * the camera, so that a muscle at the edge of the body stays legible.
 */
export function projectPatch({ getRing }: VolumeView, patch: Patch, azimuthScale = 1): Path {
  const centerStation = meanBy(patch, ({ point }) => point[0]);
  const centerAzimuth = meanBy(patch, ({ point }) => point[1]);
  const centerFacing = centerAzimuth + wrapDegrees(getRing(centerStation).facingAzimuth - centerAzimuth);
  const nearestOffset = Math.min(...patch.map(({ point }) => Math.abs(point[1] - centerFacing) * azimuthScale));
  const collapse = clamp((nearestOffset - 75) / COLLAPSE_ANGLE, 0, 1);
  const knots = patch.map(({ point: [station, azimuth], isCorner }): Knot => {
    const { facingAzimuth, edgeAzimuths, locate } = getRing(lerp(station, centerStation, collapse));
    const offset = azimuth - centerFacing - wrapDegrees(facingAzimuth - centerFacing);
    const limit = Math.abs(edgeAzimuths[0] - facingAzimuth);
    return { point: locate(facingAzimuth + clamp(offset * azimuthScale, -limit, limit)), isCorner };
  });
  return createSpline(knots);
}
