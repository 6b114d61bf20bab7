import {
  alignAnchor,
  createJointAnchor,
  createSurfaceAnchor,
  freezeAnchor,
  offsetAnchor,
  resolveAnchor,
  type Anchor,
} from '../../equipment/anchors';
import { createBodyPad, createPreacherPad, createSeat } from '../../equipment/benches';
import { createWeightStack } from '../../equipment/cable-tower';
import { combineProps, freezeProp, mirrorProps } from '../../equipment/compose';
import { createPlate } from '../../equipment/free-weights';
import {
  createFrameTube,
  createHandle,
  createLever,
  createPost,
  createRoller,
  FRAME_RADIUS,
  ROLLER_RADIUS,
} from '../../equipment/machine-parts';
import type { Prop } from '../../equipment/prop';
import { cosDegrees, sinDegrees } from '../../geometry/scalar';
import { addScaled, lerpVectors, rotateVector, subtractVectors, Z_AXIS, type Vector } from '../../geometry/vector';
import type { DirectedArm } from '../../motion/motion';
import { evaluateTrack, type Track, type VectorTrack } from '../../motion/track';
import { PALETTE } from '../../scene/palette';
import type { Side } from '../../solver/skeleton';

/** An axle below this height stands on its own post. */
const MIN_COLUMN_HEIGHT = 120;

const createGripTube = (side: Side, points: Anchor[]): Prop =>
  createFrameTube(points, { radius: 1.7, color: PALETTE.iron, coveredBy: [`forearm-${side}`] });

/** The path of a grip on a lever with a transverse axle. */
export interface LeverArc {
  axle: readonly [x: number, y: number];
  start: Vector;
  /** Degrees, anticlockwise as seen from the athlete's right. */
  sweep: number;
}

export function moveAlongArc({ axle: [x, y], start, sweep }: LeverArc): VectorTrack {
  const rotateLever = (progress: number) => rotateVector(subtractVectors(start, [x, y, 0]), Z_AXIS, sweep * progress);
  return [(progress) => x + rotateLever(progress)[0], (progress) => y + rotateLever(progress)[1], start[2]];
}

interface LeverMachineOptions {
  /** Distance of each lever from the midline. */
  halfWidth: number;
  /** Position of the column that carries the axle. */
  columnX: number;
  /** Replaces the weight stack with a plate on each lever: 0 is at the axle, 1 at the grip, negative beyond the axle. */
  plateFraction?: number;
}

/** A press or pull machine with one lever per hand. */
export function createLeverMachine(
  { axle: [x, y] }: LeverArc,
  { halfWidth, columnX, plateFraction }: LeverMachineOptions,
): Prop {
  return combineProps(
    plateFraction === undefined
      ? createWeightStack({ position: [columnX, 0], height: Math.max(MIN_COLUMN_HEIGHT, y) })
      : createPost([columnX, y, 0]),
    y < MIN_COLUMN_HEIGHT
      ? createPost([x, y, 0])
      : createFrameTube([
          [columnX, y, 0],
          [x, y, 0],
        ]),
    createFrameTube([
      [columnX, FRAME_RADIUS, 0],
      [0, FRAME_RADIUS, 0],
    ]),
    mirrorProps((side, sign) => {
      const grip = createJointAnchor('grip', side);
      const pivot: Vector = [x, y, halfWidth * sign];
      const leverEnd = alignAnchor(grip, { z: halfWidth * sign });
      const parts = [
        createFrameTube([[x, y, 0], pivot]),
        createLever(pivot, leverEnd),
        createGripTube(side, [leverEnd, grip]),
        createHandle(side),
      ];
      if (plateFraction === undefined) return parts;
      const hub: Anchor = (context) => lerpVectors(pivot, resolveAnchor(leverEnd, context), plateFraction);
      return [
        ...parts,
        createFrameTube([pivot, hub], { radius: 2, color: PALETTE.iron, coveredBy: ['lever'] }),
        createPlate({ center: offsetAnchor(hub, [0, 0, 5 * sign]), axis: Z_AXIS }),
      ];
    }),
  );
}

/** Slightly bent arms that swing about the vertical through each shoulder, as the levers of a pec deck do. */
export function createPecDeckArms(plane: Track, elbow: number, slope: number): DirectedArm {
  const swingBone = (offset: number): VectorTrack => [
    (progress) => cosDegrees(evaluateTrack(plane, progress) - offset),
    slope,
    (progress) => sinDegrees(evaluateTrack(plane, progress) - offset),
  ];
  return {
    upperArm: swingBone(0),
    forearm: swingBone(elbow),
    space: 'shoulders',
    isShoulderFixed: true,
    thumb: [0, 1, 0],
  };
}

/** Handles that hang from levers which pivot above the shoulders. */
export function createPecDeck(stackX: number): Prop {
  const height = 150;
  return combineProps(
    createWeightStack({ position: [stackX, 0], height }),
    mirrorProps((side) => {
      const grip = createJointAnchor('grip', side);
      const pivot = alignAnchor(createJointAnchor('shoulder', side), { y: height });
      const leverEnd = alignAnchor(grip, { y: height });
      return [
        createFrameTube([[stackX, height, 0], pivot]),
        createLever(pivot, leverEnd),
        createGripTube(side, [leverEnd, offsetAnchor(grip, [0, -9, 0])]),
      ];
    }),
  );
}

/** A seat, an arm pad and a lever that pivots in line with the elbows. */
export function createElbowMachine(): Prop {
  const pivot = alignAnchor(createJointAnchor('elbow'), { z: -34 });
  const leverEnd = alignAnchor(createJointAnchor('grip'), { z: -34 });
  return combineProps(
    createSeat(),
    createPreacherPad(),
    createWeightStack({ position: [34, -62], height: 120 }),
    createFrameTube([pivot, alignAnchor(pivot, { z: -62 })]),
    createPost(alignAnchor(pivot, { z: -38 }), [14, 0, 0]),
    createLever(pivot, leverEnd),
    createGripTube('left', [leverEnd, createJointAnchor('grip')]),
    createGripTube('right', [createJointAnchor('grip'), createJointAnchor('grip', 'right')]),
    mirrorProps((side) => [createHandle(side)]),
  );
}

/** Fixed handles and a knee pad that slides on a column. `lift` is the track of the counterweight. */
export function createAssistanceMachine(lift: Track): Prop {
  const columnX = 46;
  const carriage = offsetAnchor(createJointAnchor('knee'), [-6, -10, 0]);
  const columnTop = alignAnchor(freezeAnchor(createJointAnchor('grip')), { x: columnX });
  return combineProps(
    createWeightStack({ position: [columnX + 26, 0], height: 115, lift }),
    createPost(columnTop),
    createFrameTube([
      [columnX, 115, 0],
      [columnX + 26, 115, 0],
    ]),
    createBodyPad({ segment: 'shank', face: 'front', stations: [0, 28], width: 38, isMoving: true }),
    createFrameTube([carriage, alignAnchor(carriage, { x: columnX })], { color: PALETTE.iron }),
    mirrorProps((side) => {
      const handleEnd: Anchor = ({ body }) => addScaled(body[side].hand.end, body[side].handleAxis, 10);
      const bracket = createFrameTube([handleEnd, alignAnchor(handleEnd, { x: columnX }), columnTop], { radius: 2 });
      return [freezeProp(createHandle(side, 20)), freezeProp(bracket)];
    }),
  );
}

/** A roller on a post that holds the thighs of a seated athlete down. */
export function createThighRestraint(): Prop {
  const center = freezeAnchor(createSurfaceAnchor({ segment: 'thigh', station: 32, face: 'front' }, ROLLER_RADIUS));
  return combineProps(createRoller(center), createPost(center));
}

export function createChestPad(): Prop {
  return createBodyPad({ segment: 'torso', face: 'front', stations: [22, 45], width: 22 });
}
