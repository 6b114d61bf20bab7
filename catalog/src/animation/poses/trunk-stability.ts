import { createJointAnchor } from '../equipment/anchors';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells, createPlate } from '../equipment/free-weights';
import { createHandle } from '../equipment/machine-parts';
import { Z_AXIS } from '../geometry/vector';
import type { PoseTable } from '../motion/pose';
import {
  ALL_FOURS,
  ARMS_AT_SIDES,
  HANDS_ON_HIPS,
  KNEELING_KNEE_OFFSET,
  KNEELING_LEG,
  SUPINE_ON_FLOOR,
} from '../motion/presets';

const WHEEL_RADIUS = 10;

const tabletopLeg = { hip: 90, knee: 90, plantarFlexion: 10 };
const verticalArm = { elevation: 90, elbow: 4, isHandOpen: true };

export const poses: PoseTable = {
  plank: {
    camera: [14, 3],
    root: { shoulders: [[147, 150.7, 152.2], 35.3, 0] },
    lean: [82, 82.5],
    spine: { flexion: [-34, 0] },
    neck: [22, -4],
    legs: { sole: [0, 0, 9], heelRaise: 76 },
    arms: { grip: [184, 4.6, 12], space: 'world', elbowToward: [151, 0, 19] },
  },
  'dead-bug': {
    ...SUPINE_ON_FLOOR,
    camera: [8, 22],
    legs: tabletopLeg,
    leftLeg: { ...tabletopLeg, hip: [90, 10], knee: [90, 5] },
    arms: { ...verticalArm, elevation: [90, 170] },
    leftArm: verticalArm,
    thumbnailProgress: -0.8,
  },
  'side-plank': {
    camera: [78, 10],
    root: { pivot: 'feet' },
    roll: [84.6, 72],
    spine: { sideBend: [-56, -29, 0] },
    legs: { ankle: [0, [5.4, 6.5], 0] },
    leftLeg: { ankle: [0, [15.4, 16.3], [-0.8, -3.2]] },
    arms: { grip: [33, 4.9, 134], space: 'world', elbowToward: [0, 0, 136] },
    leftArm: { ...HANDS_ON_HIPS, grip: [5, 11, -18], pole: [-0.5, 0, -1] },
  },
  'bird-dog': {
    ...ALL_FOURS,
    camera: [-6, 14],
    leftLeg: { ...ALL_FOURS.legs, hip: [77, 30, -10], knee: [94, 62, 4], plantarFlexion: [60, 30] },
    arms: { palm: [[50, 91, 107], [0, 17, 58], 20] },
    leftArm: { palm: [50, 0, -20] },
    thumbnailProgress: 1,
  },
  'ab-wheel-rollout': {
    camera: [14, 3],
    root: { knees: [0, KNEELING_KNEE_OFFSET, 0], hipFlexion: [48, 12] },
    lean: [52, 76],
    spine: { flexion: [16, 10] },
    neck: [0, -8],
    legs: { ...KNEELING_LEG, hip: [48, 12], knee: [90, 30] },
    arms: {
      grip: [{ 0: 54, 0.25: 88, 0.5: 114, 0.75: 134, 1: 149 }, WHEEL_RADIUS, 12],
      space: 'world',
      thumb: 'inward',
    },
    equipment: [
      createPlate({ center: createJointAnchor('grip'), axis: Z_AXIS, radius: WHEEL_RADIUS, thickness: 6 }),
      mirrorProps((side) => [createHandle(side)]),
    ],
    thumbnailProgress: 0.7,
  },
  'farmers-carry': {
    camera: [-20, 5],
    root: { pelvis: [3, [92.6, 93.8, 92.6, 93.8, 92.6], 0] },
    lean: 2,
    legs: {
      sole: [{ 0: 23, 0.1: 15, 0.5: -23, 0.62: -33, 0.8: -4, 0.95: 23, 1: 23 }, { 0: 0, 0.62: 0, 0.78: 3, 1: 0 }, 9],
      heelRaise: { 0: 0, 0.36: 0, 0.64: 40, 0.88: 0, 1: 0 },
      toeRaise: { 0: 16, 0.12: 0, 0.86: 0, 1: 16 },
    },
    arms: { ...ARMS_AT_SIDES, elbow: 4 },
    leftPhase: 0.5,
    equipment: [createDumbbells()],
    thumbnailProgress: 0,
  },
};
