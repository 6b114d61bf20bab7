import { clamp } from 'es-toolkit/math';

import { createSpline, type Knot, type Path } from '../geometry/path';
import {
  lerpPoints,
  measurePointLength,
  normalizePoint,
  offsetPoint,
  scalePoint,
  subtractPoints,
  dotPoints,
  type Point,
} from '../geometry/point';
import { cosDegrees, getItem, lerp, measureRange, sinDegrees } from '../geometry/scalar';
import { MESH_AZIMUTHS } from './volume';
import type { RingView, VolumeView } from './volume-view';

export interface Silhouette {
  outline: Path;
  /** A crescent along one side, which shares the outline's vertices. */
  shade: Path;
}

const SHADE_WIDTH_FRACTION = 0.3;
/** A cap up to this long is flat enough for one vertex. */
const MAX_FLAT_CAP_LENGTH = 3;

/** The projected vertices of a volume, ring after ring. Flat arrays keep the ray casts free of allocations. */
interface Mesh {
  xs: Float64Array;
  ys: Float64Array;
}

function projectMesh({ profile, getRing }: VolumeView): Mesh {
  const vertexCount = profile.meshStations.length * MESH_AZIMUTHS.length;
  const mesh = { xs: new Float64Array(vertexCount), ys: new Float64Array(vertexCount) };
  let index = 0;
  for (const station of profile.meshStations) {
    const ring = getRing(station);
    for (const azimuth of MESH_AZIMUTHS) {
      const point = ring.locate(azimuth);
      mesh.xs[index] = point[0];
      mesh.ys[index++] = point[1];
    }
  }
  return mesh;
}

/** Returns the farthest intersection of a ray with the edges of `mesh`. */
function castRay({ xs, ys }: Mesh, origin: Point, toward: Point): Point {
  const direction = normalizePoint(toward);
  const [directionX, directionY] = direction;
  const [originX, originY] = origin;
  const ringSize = MESH_AZIMUTHS.length;
  let farthest = 0;
  for (let index = 0; index < xs.length; index++) {
    const x = (xs[index] ?? 0) - originX;
    const y = (ys[index] ?? 0) - originY;
    const offset = x * directionY - y * directionX;
    // Each vertex has an edge to its predecessor in the ring and one to the previous ring.
    for (let edge = 0; edge < (index < ringSize ? 1 : 2); edge++) {
      const neighbor = edge === 1 ? index - ringSize : index - 1 + (index % ringSize === 0 ? ringSize : 0);
      const neighborX = (xs[neighbor] ?? 0) - originX;
      const neighborY = (ys[neighbor] ?? 0) - originY;
      const neighborOffset = neighborX * directionY - neighborY * directionX;
      if (offset * neighborOffset > 0 || offset === neighborOffset) continue;
      const fraction = offset / (offset - neighborOffset);
      farthest = Math.max(
        farthest,
        lerp(x, neighborX, fraction) * directionX + lerp(y, neighborY, fraction) * directionY,
      );
    }
  }
  return offsetPoint(origin, direction, farthest);
}

function getDiameter({ edgeAzimuths, locate }: RingView): { center: Point; radius: Point } {
  const edge = locate(edgeAzimuths[0]);
  const center = lerpPoints(edge, locate(edgeAzimuths[1]), 0.5);
  return { center, radius: subtractPoints(edge, center) };
}

/** Returns the knots across one end, in outline order. `sign` is 1 for the last ring and -1 for the first. */
function traceEnd(mesh: Mesh, ring: RingView, capLength: number, sign: number): Knot[] {
  if (capLength === 0) {
    return [-0.2, 0.2].map((offset) => ({ point: ring.locate(lerp(...ring.edgeAzimuths, 0.5 + sign * offset)) }));
  }
  const { center, radius } = getDiameter(ring);
  const outward = scalePoint(ring.direction, sign);
  const tip = subtractPoints(castRay(mesh, center, outward), center);
  const axis = scalePoint(outward, Math.max(1, dotPoints(tip, outward)));
  return (capLength > MAX_FLAT_CAP_LENGTH ? [45, 90, 135] : [90]).map((angle) => ({
    point: castRay(mesh, center, offsetPoint(scalePoint(axis, sinDegrees(angle)), radius, sign * cosDegrees(angle))),
  }));
}

/** The vertex count depends only on the profile, so the paths of different frames interpolate. */
export function traceSilhouette(
  view: VolumeView,
  shadedSide: 'clockwise' | 'counterclockwise' = 'clockwise',
): Silhouette {
  const { profile, getRing } = view;
  const mesh = projectMesh(view);
  const rings = profile.stations.map((station) => getRing(station));
  const [startCap, endCap] = profile.caps;
  const traceSide = (sign: number): Knot[] =>
    rings.map((ring, index) => {
      const { center, radius } = getDiameter(ring);
      const hit = castRay(mesh, center, scalePoint(radius, sign));
      // A ray along an edge-on end ring can miss the mesh.
      const isMiss = measurePointLength(subtractPoints(hit, center)) < measurePointLength(radius);
      return {
        point: isMiss ? offsetPoint(center, radius, sign) : hit,
        isCorner: (index === 0 && startCap === 0) || (index === rings.length - 1 && endCap === 0),
      };
    });
  const clockwise = traceSide(1);
  const counterclockwise = traceSide(-1).reverse();
  const endKnots = traceEnd(mesh, getItem(rings, -1), endCap, 1);
  const startKnots = traceEnd(mesh, getItem(rings, 0), startCap, -1);
  const isClockwise = shadedSide === 'clockwise';
  const [shaded, lit] = isClockwise ? [clockwise, counterclockwise] : [counterclockwise, clockwise];
  const outline = createSpline([
    ...shaded,
    ...(isClockwise ? endKnots : startKnots),
    ...lit,
    ...(isClockwise ? startKnots : endKnots),
  ]);
  // On a volume seen end-on, a crescent would degenerate into a wedge.
  const projectedLength = measurePointLength(
    subtractPoints(getDiameter(getItem(rings, -1)).center, getDiameter(getItem(rings, 0)).center),
  );
  const widthFraction =
    SHADE_WIDTH_FRACTION * clamp((3 * projectedLength) / measureRange(profile.stations) - 0.8, 0, 1);
  return { outline, shade: createShade(outline, shaded, lit, widthFraction) };
}

/** `shaded` holds the first knots of `outline`, and `lit` the opposite knots in reverse order. */
function createShade(outline: Path, shaded: Knot[], lit: Knot[], widthFraction: number): Path {
  const lastIndex = shaded.length - 1;
  const innerKnots = shaded.flatMap(({ point, isCorner }, index): Knot[] => {
    if (isCorner) return [{ point: getItem(outline.vertices, index === 0 ? -1 : index + 1).point, isCorner }];
    return index === 0 || index === lastIndex
      ? []
      : [{ point: lerpPoints(point, getItem(lit, lastIndex - index).point, widthFraction) }];
  });
  const inner = createSpline([getItem(shaded, -1), ...innerKnots.reverse(), getItem(shaded, 0)], false);
  const outer = outline.vertices.slice(0, shaded.length).map((vertex, index) => ({
    point: vertex.point,
    inTangent: scalePoint(vertex.inTangent, index === 0 ? 0 : 1),
    outTangent: scalePoint(vertex.outTangent, index === lastIndex ? 0 : 1),
  }));
  return { vertices: [...outer, ...inner.vertices.slice(1, -1)], isClosed: true };
}
