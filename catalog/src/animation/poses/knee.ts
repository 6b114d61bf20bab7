import {
  alignAnchor,
  createJointAnchor,
  createSurfaceAnchor,
  freezeAnchor,
  offsetAnchor,
  type AnchorSide,
} from '../equipment/anchors';
import { createBodyPad, createInclineBench } from '../equipment/benches';
import { createWeightStack } from '../equipment/cable-tower';
import { combineProps, freezeProp, mirrorProps } from '../equipment/compose';
import {
  createBlock,
  createBox,
  createFootPlatform,
  createFrameTube,
  createHandle,
  createLever,
  createPost,
  createRoller,
  ROLLER_RADIUS,
} from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_CROSSED, KNEELING_KNEE_OFFSET } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';

const LEVER_Z = -24;
const FULL_STACK_LIFT = 40;
const PARTIAL_STACK_LIFT = 18;
const MAT_HEIGHT = 3;
const KNEE_PAD_HEIGHT = 72;

/** A roller on `face` of the lower shank, on a lever that pivots in line with the knee. */
function createKneeLever(face: 'front' | 'back', side: AnchorSide = 'center', z = LEVER_Z): Prop {
  const roller = createSurfaceAnchor({ segment: 'shank', station: 34, face, side }, ROLLER_RADIUS);
  const pivot = alignAnchor(freezeAnchor(createJointAnchor('knee', side)), { z });
  return combineProps(
    createRoller(roller, { length: side === 'center' ? 44 : 22 }),
    createLever(pivot, alignAnchor(roller, { z })),
    createPost(offsetAnchor(pivot, [0, 0, -4]), [14, 0, 0]),
  );
}

const handles = mirrorProps((side) => [createHandle(side)]);
const thighRoller = freezeAnchor(createSurfaceAnchor({ segment: 'thigh', station: 33, face: 'front' }, ROLLER_RADIUS));
const locateAnkleRoller = (face: 'front' | 'back') =>
  freezeAnchor(createSurfaceAnchor({ segment: 'shank', station: 33, face }, ROLLER_RADIUS));

const createLegExtensionMachine = (stackLift: number): Prop =>
  combineProps(
    createInclineBench({ backLength: 66, seatLength: 48 }),
    handles,
    createKneeLever('front'),
    createWeightStack({ position: [-62, -30], lift: [2, stackLift] }),
  );

const createLegCurlMachine = (stackLift: number): Prop =>
  combineProps(
    createInclineBench({ backLength: 66, seatLength: 34 }),
    createKneeLever('back'),
    createRoller(thighRoller),
    createFrameTube([
      alignAnchor(thighRoller, { z: LEVER_Z - 4 }),
      alignAnchor(createJointAnchor('knee'), { z: LEVER_Z - 4 }),
    ]),
    handles,
    createWeightStack({ position: [-62, -14], lift: [2, stackLift] }),
  );

const legExtension = {
  camera: [24, 10],
  root: { pelvis: [0, 66, 0] },
  lean: -12,
  neck: 6,
  legs: { hip: 76, knee: [95, 4], abduction: 2, plantarFlexion: 5 },
  arms: { grip: [4, 56, 25], space: 'world' },
  equipment: [createLegExtensionMachine(FULL_STACK_LIFT)],
  thumbnailProgress: 0.8,
} satisfies Pose;

const seatedLegCurl = {
  ...legExtension,
  camera: [0, 0],
  lean: -16,
  legs: { hip: 78, knee: [8, 112], abduction: 2 },
  arms: { grip: [31, 91, 17], space: 'world' },
  equipment: [createLegCurlMachine(FULL_STACK_LIFT)],
} satisfies Pose;

const ankleTrace = [createJointAnchor('ankle', 'right')];

export const poses: PoseTable = {
  'leg-extension': {
    ...legExtension,
    secondCamera: [0, 0],
    mistake: {
      camera: [0, 0],
      legs: { ...legExtension.legs, knee: [95, 52] },
      equipment: [createLegExtensionMachine(PARTIAL_STACK_LIFT)],
      traces: ankleTrace,
      highlight: ['quadriceps'],
      markers: [createJointAnchor('knee', 'right')],
    },
  },
  'seated-leg-curl': {
    ...seatedLegCurl,
    secondCamera: [34, 4],
    thumbnailProgress: 0.35,
    mistake: {
      legs: { ...seatedLegCurl.legs, knee: [8, 50] },
      equipment: [createLegCurlMachine(PARTIAL_STACK_LIFT)],
      traces: ankleTrace,
      highlight: ['hamstrings'],
      markers: [createJointAnchor('knee', 'right')],
    },
  },
  'lying-leg-curl': {
    camera: [-6, 12],
    root: { pelvis: [0, 74, 0] },
    lean: 96,
    neck: -14,
    legs: { hip: 16, knee: [6, 118], abduction: 1 },
    arms: { grip: [78, 42, 22], space: 'world', elbowOut: 25 },
    equipment: [
      createBodyPad({ segment: 'torso', face: 'front', stations: [6, 50], width: 26 }),
      createBodyPad({ segment: 'thigh', face: 'front', stations: [0, 36], width: 38 }),
      createKneeLever('back'),
      handles,
      mirrorProps((side) => [
        createFrameTube([[28, 32, 0], offsetAnchor(createJointAnchor('grip', side), [0, -9, 0])], { radius: 2 }),
      ]),
      createWeightStack({ position: [22, -52], height: 115 }),
    ],
  },
  'standing-leg-curl': {
    camera: [-24, 6],
    root: { pelvis: [0, 101, 0] },
    lean: 20,
    neck: -8,
    legs: { hip: 26, knee: [8, 112], abduction: 4 },
    leftLeg: { sole: [0, 8, -16] },
    arms: { grip: [52, 118, 18], space: 'world' },
    equipment: [
      createBox([6, 8, -21], 42, 26),
      freezeProp(
        createBodyPad({
          segment: 'thigh',
          face: 'front',
          stations: [14, 38],
          side: 'right',
          width: 20,
          isMoving: true,
        }),
      ),
      createFrameTube([
        [20, 76, 10],
        [60, 76, 10],
      ]),
      createKneeLever('back', 'right', 1),
      handles,
      mirrorProps((side) => [
        createFrameTube([[60, 100, 10], offsetAnchor(createJointAnchor('grip', side), [0, -8, 0])], { radius: 2 }),
      ]),
      createWeightStack({ position: [76, 17], height: 150 }),
    ],
    workingSide: 'right',
    thumbnailProgress: 0.8,
  },
  'nordic-curl': {
    camera: [-14, 8],
    root: { knees: [0, MAT_HEIGHT + KNEELING_KNEE_OFFSET, 0] },
    lean: [0, 70],
    neck: [0, -12],
    legs: { hip: 0, knee: [94, 24], plantarFlexion: 58 },
    arms: { palm: moveThroughPoints([30, 78, 23], [80, 50, 24], [100, 0, 26]), elbowOut: 25 },
    equipment: [
      createBox([-22, MAT_HEIGHT, 0], 76, 50),
      createRoller(locateAnkleRoller('back')),
      mirrorProps((_side, sign) => [createPost(alignAnchor(locateAnkleRoller('back'), { z: 26 * sign }), [10, 0, 0])]),
    ],
  },
  'glute-ham-raise': {
    camera: [0, 0],
    root: { knees: [0, KNEE_PAD_HEIGHT + KNEELING_KNEE_OFFSET, 0] },
    lean: [0, 86],
    legs: { hip: 0, knee: [90, 4] },
    arms: ARMS_CROSSED,
    equipment: [
      createRoller([15, KNEE_PAD_HEIGHT - 13, 0], { radius: 13 }),
      createBlock({ top: [-3, KNEE_PAD_HEIGHT, 0], size: [20, 6, 40] }),
      createRoller(locateAnkleRoller('back')),
      createRoller(locateAnkleRoller('front')),
      freezeProp(createFootPlatform({ width: 44 })),
      createFrameTube([
        [-57, 52, 0],
        [8, 52, 0],
      ]),
      createPost([-57, 70, 0]),
      createPost([15, 48, 0], [34, 0, 0]),
    ],
  },
};
