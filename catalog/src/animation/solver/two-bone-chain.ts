import { clamp } from 'es-toolkit/math';

import { cosDegrees, RADIANS_PER_DEGREE } from '../geometry/scalar';
import {
  addScaled,
  crossVectors,
  getDirection,
  measureDistance,
  normalizeVector,
  rejectAxis,
  rotateToward,
  scaleVector,
  type Vector,
} from '../geometry/vector';
import { SIGN_BY_SIDE, type Bone, type Side } from './skeleton';

export interface Chain {
  side: Side;
  start: Vector;
  lengths: readonly [proximal: number, distal: number];
  /** 1 if the distal bone flexes anteriorly (elbow), -1 if posteriorly (knee). */
  flexionSign: number;
}

type Orientation = Pick<Bone, 'axis' | 'anterior'>;

export const formatVector = (vector: Vector): string => `[${vector.map((value) => value.toFixed(1)).join(', ')}]`;

export function createBone(side: Side, start: Vector, length: number, { axis, anterior }: Orientation): Bone {
  const lateral = scaleVector(crossVectors(axis, anterior), SIGN_BY_SIDE[side]);
  return { start, end: addScaled(start, axis, length), axis, anterior, lateral };
}

/** Rotates the axis towards the anterior direction. */
export function flexOrientation({ axis, anterior }: Orientation, degrees: number): Orientation {
  return { axis: rotateToward(axis, anterior, degrees), anterior: rotateToward(anterior, axis, -degrees) };
}

/** Returns the distance between the ends of a chain whose joint has `flexion`. */
export function computeSpan([proximal, distal]: Chain['lengths'], flexion: number): number {
  return Math.sqrt(proximal ** 2 + distal ** 2 + 2 * proximal * distal * cosDegrees(flexion));
}

/** Forward kinematics. */
export function buildChain(chain: Chain, orientation: Orientation, flexion: number): [Bone, Bone] {
  const proximal = createBone(chain.side, chain.start, chain.lengths[0], orientation);
  const distalOrientation = flexOrientation(orientation, flexion * chain.flexionSign);
  return [proximal, createBone(chain.side, proximal.end, chain.lengths[1], distalOrientation)];
}

function computeTriangleAngle(a: number, b: number, opposite: number): number {
  return Math.acos(clamp((a * a + b * b - opposite * opposite) / (2 * a * b), -1, 1)) / RADIANS_PER_DEGREE;
}

/** Analytic inverse kinematics; the middle joint points along `pole`. Throws if `target` is out of reach. */
export function solveChain(chain: Chain, target: Vector, pole: Vector, targetName: string): [Bone, Bone] {
  const [proximal, distal] = chain.lengths;
  const distance = measureDistance(chain.start, target);
  const direction = getDirection(chain.start, target);
  const reachableDistance = clamp(distance, Math.abs(proximal - distal), proximal + distal);
  const excess = Math.abs(distance - reachableDistance);
  if (excess > 0.05) {
    throw new RangeError(
      `${chain.side} ${targetName} target ${formatVector(target)} is ${excess.toFixed(1)} cm out of reach from ` +
        `${formatVector(chain.start)}; the nearest reachable point is ` +
        formatVector(addScaled(chain.start, direction, reachableDistance)),
    );
  }
  const anterior = scaleVector(normalizeVector(rejectAxis(pole, direction)), -chain.flexionSign);
  const startAngle = computeTriangleAngle(proximal, distance, distal);
  const orientation = flexOrientation({ axis: direction, anterior }, -startAngle * chain.flexionSign);
  return buildChain(chain, orientation, 180 - computeTriangleAngle(proximal, distal, distance));
}

/** Returns the pole of a joint that hinges about the body's `right` axis, turned outward by `outwardAngle`. */
export function computeHingePole(chain: Chain, target: Vector, right: Vector, outwardAngle: number): Vector {
  const direction = getDirection(chain.start, target);
  const sagittal = scaleVector(normalizeVector(crossVectors(right, direction)), -chain.flexionSign);
  const outward = scaleVector(normalizeVector(rejectAxis(right, direction)), SIGN_BY_SIDE[chain.side]);
  return rotateToward(sagittal, outward, outwardAngle);
}

/** Returns the other leg of a right triangle, or 0 if there is none. */
export function computeCathetus(hypotenuse: number, cathetus: number): number {
  return Math.sqrt(Math.max(0, hypotenuse ** 2 - cathetus ** 2));
}
