import { sumBy } from 'es-toolkit/math';

import {
  crossPoints,
  measurePointLength,
  normalizePoint,
  offsetPoint,
  scalePoint,
  subtractPoints,
  type Point,
} from './point';
import { getItem } from './scalar';

/** A cubic Bézier vertex; the tangents are relative to `point`. */
export interface Vertex {
  point: Point;
  inTangent: Point;
  outTangent: Point;
}

export interface Path {
  vertices: Vertex[];
  isClosed: boolean;
}

export interface Knot {
  point: Point;
  isCorner?: boolean;
}

/** Tangent length, as a fraction of the radius, of a Bézier quarter circle. */
const KAPPA = 0.5523;

const createCorner = (point: Point): Vertex => ({ point, inTangent: [0, 0], outTangent: [0, 0] });

export function createPolyline(points: Point[], isClosed: boolean): Path {
  return { vertices: points.map(createCorner), isClosed };
}

/** Catmull-Rom spline whose tangent lengths follow the adjacent chords, so uneven spacing causes no loops. */
export function createSpline(knots: Knot[], isClosed = true): Path {
  const vertices = knots.map(({ point, isCorner }, index): Vertex => {
    if (isCorner || (!isClosed && (index === 0 || index === knots.length - 1))) return createCorner(point);
    const inChord = subtractPoints(point, getItem(knots, index - 1).point);
    const outChord = subtractPoints(getItem(knots, index + 1).point, point);
    const direction = normalizePoint(offsetPoint(inChord, outChord));
    return {
      point,
      inTangent: scalePoint(direction, -0.35 * measurePointLength(inChord)),
      outTangent: scalePoint(direction, 0.35 * measurePointLength(outChord)),
    };
  });
  return { vertices, isClosed };
}

/** Parses knots written as `x,y x,y* …`, where `*` marks a corner. */
export function parseKnots(text: string): Knot[] {
  return text.split(' ').map((token) => {
    const coordinates = token.split(',').map(Number.parseFloat);
    return { point: [getItem(coordinates, 0), getItem(coordinates, 1)], isCorner: token.endsWith('*') };
  });
}

function createArcVertex(center: Point, radius: Point, tangent: Point, sign: number): Vertex {
  return {
    point: offsetPoint(center, radius, sign),
    inTangent: scalePoint(tangent, -KAPPA * sign),
    outTangent: scalePoint(tangent, KAPPA * sign),
  };
}

/** `u` and `v` are the semi-axes. */
export function createEllipse(center: Point, u: Point, v: Point): Path {
  const vertices = [1, -1].flatMap((sign) => [
    createArcVertex(center, u, v, sign),
    createArcVertex(center, v, scalePoint(u, -1), sign),
  ]);
  return { vertices, isClosed: true };
}

export const createCircle = (center: Point, radius: number): Path => createEllipse(center, [radius, 0], [0, radius]);

/** The outline of an ellipse with semi-axes `u` and `v`, swept in the direction of `u` from `from` to `to`. */
export function createSweptEllipse(from: Point, to: Point, u: Point, v: Point): Path {
  const createHalf = (center: Point, sign: number): Vertex[] => [
    { ...createArcVertex(center, scalePoint(v, -1), u, sign), inTangent: [0, 0] },
    createArcVertex(center, u, v, sign),
    { ...createArcVertex(center, v, scalePoint(u, -1), sign), outTangent: [0, 0] },
  ];
  return { vertices: [...createHalf(to, 1), ...createHalf(from, -1)], isClosed: true };
}

/** Area of the vertex polygon; the sign gives the winding. */
export function measureSignedArea({ vertices }: Path): number {
  return sumBy(vertices, ({ point }, index) => crossPoints(point, getItem(vertices, index + 1).point)) / 2;
}

export function reversePath({ vertices, isClosed }: Path): Path {
  const swapped = vertices.map(({ point, inTangent, outTangent }) => ({
    point,
    inTangent: outTangent,
    outTangent: inTangent,
  }));
  return { vertices: swapped.reverse(), isClosed };
}
