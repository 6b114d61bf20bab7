import {
  alignAnchor,
  createSurfaceAnchor,
  createTrunkAnchor,
  offsetAnchor,
  resolveAnchor,
  type Anchor,
} from '../equipment/anchors';
import { createBarbell } from '../equipment/bars';
import { createSeat } from '../equipment/benches';
import { createWeightStack } from '../equipment/cable-tower';
import { combineProps, mirrorProps } from '../equipment/compose';
import { createDumbbells, createPlate } from '../equipment/free-weights';
import { createBox, createFrameTube, createLever, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { createSmithMachine } from '../equipment/stations';
import { addScaled, getDirection, X_AXIS, Z_AXIS, type Vector } from '../geometry/vector';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES, BAR_ON_BACK, HIP_WIDTH_STANCE, STANDING } from '../motion/presets';
import { moveThroughPoints, type VectorTrack } from '../motion/track';
import { PALETTE } from '../scene/palette';
import { createLegPress, IN_LEG_PRESS, LEG_PRESS_PLATFORM_PITCH } from './shared/leg-press-machines';

const STEP_HEIGHT = 11;

/** A step whose edge is under the ball of a foot with its ankle at `ankleX`. */
const createStep = (ankleX: number): Prop => createBox([ankleX + 22, STEP_HEIGHT, 0], 24, 52);

const calfRaise = {
  ...STANDING,
  camera: [-28, 5],
  legs: { ...HIP_WIDTH_STANCE, heelRaise: [0, 40] },
  arms: ARMS_AT_SIDES,
  thumbnailProgress: 1,
} satisfies Pose;

const calfRaiseOnStep = {
  ...calfRaise,
  root: { shank: [8, 3], thigh: [-4, 1] },
  lean: 3,
  legs: { sole: [0, STEP_HEIGHT, 12], toeOut: 4, heelRaise: [-18, 38] },
} satisfies Pose;

/** Shoulder pads on a carriage that slides up a weight stack. */
function createStandingCalfMachine(): Prop {
  const stackX = 68;
  return combineProps(
    createStep(0),
    createWeightStack({ position: [stackX, 0], height: 188, lift: [2, 13] }),
    mirrorProps((_side, sign) => {
      const pad = createTrunkAnchor('chest', [-1, 9.5, 18 * sign]);
      const arm = [
        offsetAnchor(pad, [10, 0, 0]),
        alignAnchor(pad, { x: stackX - 16 }),
        alignAnchor(pad, { x: stackX, z: 0 }),
      ];
      return [
        createRoller(pad, { length: 18, axis: X_AXIS, radius: 4.5 }),
        createFrameTube(arm, { radius: 2, color: PALETTE.iron }),
      ];
    }),
  );
}

/** A thigh roller on a plate-loaded lever that pivots under the seat. */
function createSeatedCalfMachine(): Prop {
  const roller = createSurfaceAnchor({ segment: 'thigh', station: 35, face: 'front' }, ROLLER_RADIUS);
  const pivot = [3, 38, 0] as const;
  const junction = offsetAnchor(roller, [4, -32, 0]);
  const hub: Anchor = (context) => addScaled(pivot, getDirection(pivot, resolveAnchor(junction, context)), 82);
  return combineProps(
    createSeat(),
    createStep(42),
    createRoller(roller),
    createFrameTube([roller, junction], { radius: 2, color: PALETTE.iron }),
    createLever(pivot, hub),
    createPlate({ center: offsetAnchor(hub, [0, 0, 6]), axis: Z_AXIS, radius: 15, thickness: 7 }),
  );
}

/** The travel along a 45° rail that keeps the knees equally soft throughout a calf press. */
function moveWithSled([x, y, z]: Vector): VectorTrack {
  return moveThroughPoints(...[0, 4.6, 7.5].map((offset): Vector => [x + offset, y + offset, z]));
}

export const poses: PoseTable = {
  'machine-standing-calf-raise': {
    ...calfRaiseOnStep,
    arms: { grip: [30, 11, 18], space: 'chest', pole: [0, -1, 0.3] },
    equipment: [createStandingCalfMachine()],
  },
  'smith-machine-calf-raise': {
    ...calfRaiseOnStep,
    camera: [-44, 6],
    lean: { gripX: 5 },
    arms: BAR_ON_BACK,
    equipment: [createStep(0), createSmithMachine({ plateRadius: 18, height: 205 })],
  },
  'barbell-calf-raise': {
    ...calfRaise,
    camera: [-44, 6],
    lean: 6,
    neck: -6,
    arms: BAR_ON_BACK,
    equipment: [createBarbell()],
  },
  'bodyweight-calf-raise': calfRaise,
  'dumbbell-calf-raise': { ...calfRaise, equipment: [createDumbbells()] },
  'single-leg-calf-raise': {
    ...calfRaise,
    camera: [-18, 5],
    legs: { ...calfRaise.legs, sole: [0, 0, 5] },
    leftLeg: { hip: 10, knee: 85, plantarFlexion: 20 },
    arms: { palm: [52, 132, 20], isOnWall: true },
    equipment: [createBox([55, 185, 0], 6, 70)],
    workingSide: 'right',
  },
  'seated-calf-raise': {
    camera: [-14, 6],
    root: { pelvis: [0, 60, 0] },
    lean: 4,
    legs: { sole: [42, STEP_HEIGHT, 13], heelRaise: [-18, 38] },
    arms: { grip: [35, [77, 87], 16], space: 'world', thumb: 'inward' },
    equipment: [createSeatedCalfMachine()],
    thumbnailProgress: 1,
  },
  'calf-press': {
    ...IN_LEG_PRESS,
    camera: [0, 0],
    legs: { ankle: moveWithSled([72.1, 80.4, 12]), footPitch: LEG_PRESS_PLATFORM_PITCH, plantarFlexion: [-16, 36] },
    equipment: [createLegPress(moveWithSled([61.5, 111.5, 0]))],
    thumbnailProgress: 1,
  },
};
