import { meanBy } from 'es-toolkit/math';

import { projectAngle, projectVector, type Camera } from '../geometry/camera';
import type { Frame } from '../geometry/frame';
import { createSpline, parseKnots, type Knot } from '../geometry/path';
import { offsetPoint, rotatePoint } from '../geometry/point';
import { atan2Degrees } from '../geometry/scalar';
import { dotVectors } from '../geometry/vector';
import { fillPath, type Shape } from '../scene/drawing';
import { PALETTE } from '../scene/palette';

/** Outlines around the centre of the head, back to front: x towards the face, y up. */
export type HeadSprite = { color: string; knots: Knot[] }[];

const { skin, skinShade, hair } = PALETTE;

const formatEar = (x: number, width: number): string =>
  `${x - 0.2},0.9 ${x + width},-1.4 ${x + 0.2},-4 ${x - width},-1.2`;

function defineSprite(...outlines: [color: string, knots: string][]): HeadSprite {
  return outlines.map(([color, knots]) => ({ color, knots: parseKnots(knots) }));
}

const FRONT = defineSprite(
  [skinShade, '-5.3,-7* -4.6,-11.4 0,-13.6 4.6,-11.4 5.3,-7*'],
  [skinShade, formatEar(-7.7, 1.3)],
  [skinShade, formatEar(7.7, 1.3)],
  [skin, '-7.3,4 0,9.5 7.3,4 7.1,-3 5.3,-8.4 0,-11.3 -5.3,-8.4 -7.1,-3'],
  [hair, '-7.2,-0.6* -8.2,6 -5.5,11.3 1,12.9 6.6,11.2 8.2,5.6 7.2,-0.6* 6.3,3.2 5.2,6.3* 0,5.7 -5.2,6.5* -6.3,3.2'],
);

const FRONT_THREE_QUARTER = defineSprite(
  [skinShade, '-5.2,-5* -3,-10.6 2.6,-13.2* 4,-9*'],
  [skin, '-7,-2 -7,6 2,9.5 7.9,5 8.1,0.8* 9.1,-3 8,-4.6* 7.2,-8.2 4.6,-11.2 -0.5,-9.9 -4.6,-6.6'],
  [
    hair,
    '7.9,4.6* 9.6,8.8 6,12.4 -1.5,12.6 -7.4,9.4 -9.2,2.8 -6.8,-5* -5.6,0* -3.4,-1.6* -2.2,-1.6* -1.6,2.4 -0.2,4 -0.2,6.4* 4.4,6',
  ],
  [skinShade, formatEar(-4.7, 1.5)],
);

const PROFILE = defineSprite(
  [skinShade, '-2,-5* -0.4,-10 3.2,-12.8* 4.6,-9*'],
  [skin, '-6,-4 -7,6 5,9 9.1,3.8 9.2,0.8* 11.2,-3.2 9.6,-4.4* 9.3,-7.6 8.2,-10.8 4.2,-10.4 -1,-7'],
  [hair, '8.4,6* 10.6,9.4 7,12.4 -1,12.5 -7.6,9.4 -10,2.6 -6.4,-6.2* -2.6,0* 0.8,-1.8* 2.4,-1.8* 3.2,2.2 5,3.8 5,6.2*'],
  [skinShade, formatEar(-1, 1.7)],
);

const REAR_THREE_QUARTER = defineSprite(
  [skinShade, '1,-5* 1.8,-9.6 4,-12.2* 5.4,-9*'],
  [skin, '-5,-4 -6,6 4,9 8.3,4 8.4,0.8* 9.6,-2.8 8.5,-4.2* 8.2,-7.4 7,-10.4 4,-9.6 0.6,-6.6'],
  [
    hair,
    '8,5* 9.3,9 5.6,12.4 -1.5,12.6 -7.4,9.4 -9.3,2.4 -6.4,-6.4* -2.6,-6.8 0.6,-5* 2,0* 4.6,-1.6* 5.8,-1.6* 6.4,2.6',
  ],
  [skinShade, formatEar(3.2, 1.5)],
);

const REAR = defineSprite(
  [skinShade, formatEar(-7.8, 1.3)],
  [skinShade, formatEar(7.8, 1.3)],
  [skin, '-7,0* -5.6,-8 0,-10 5.6,-8 7,0*'],
  [hair, '-4.6,-6.2* -7.2,-0.6 -8.2,6 -5.6,11.2 0,12.8 5.6,11.2 8.2,6 7.2,-0.6 4.6,-6.2* 0,-7'],
);

/** Chooses the sprite for the mean direction in which `heads` face the camera. */
export function selectHeadSprite(heads: Frame[], camera: Camera): HeadSprite {
  const toward = meanBy(heads, ({ forward }) => dotVectors(forward, camera.depth));
  const sideways = meanBy(heads, ({ right }) => dotVectors(right, camera.depth));
  const angle = atan2Degrees(toward, Math.abs(sideways));
  const [threeQuarter, full] = angle > 0 ? [FRONT_THREE_QUARTER, FRONT] : [REAR_THREE_QUARTER, REAR];
  const turned = Math.abs(angle) < 66 ? threeQuarter : full;
  const sprite = Math.abs(angle) < 27 ? PROFILE : turned;
  if (sideways >= 0) return sprite;
  return sprite.map(({ color, knots }) => ({
    color,
    knots: knots.map(({ point: [x, y], isCorner }) => ({ point: [-x, y], isCorner })),
  }));
}

export function drawHeadSprite(sprite: HeadSprite, head: Frame, camera: Camera): Shape[] {
  const center = projectVector(camera, head.origin);
  const upAngle = projectAngle(camera, head.up);
  return sprite.map(({ color, knots }) => {
    const placed = knots.map(({ point: [x, y], isCorner }) => ({
      point: offsetPoint(center, rotatePoint([y, x], upAngle)),
      isCorner,
    }));
    return fillPath(createSpline(placed), color);
  });
}
