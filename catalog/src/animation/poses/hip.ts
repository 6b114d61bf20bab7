import {
  alignAnchor,
  createJointAnchor,
  createSurfaceAnchor,
  createTrunkAnchor,
  findPivot,
  offsetAnchor,
} from '../equipment/anchors';
import { createBarbell } from '../equipment/bars';
import { createBodyPad, createFlatBench, createInclineBench } from '../equipment/benches';
import { createCableTower, createWeightStack } from '../equipment/cable-tower';
import { combineProps, mirrorProps } from '../equipment/compose';
import { createPlate, createSharedDumbbell } from '../equipment/free-weights';
import { createFrameTube, createHandle, createLever, createRoller, FRAME_RADIUS } from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { Z_AXIS } from '../geometry/vector';
import type { Pose, PoseTable } from '../motion/pose';
import { ALL_FOURS, FLOOR_HIP_HEIGHT, HANDS_ON_HIPS, HIP_WIDTH_STANCE } from '../motion/presets';
import { PALETTE } from '../scene/palette';
import { createArmsOnFloor } from './shared/lower-body-postures';

const thrustBench = createFlatBench({ top: [-11, 40, 0], length: 90, isCrosswise: true });

const hipThrust = {
  camera: [0, 0],
  root: { shoulders: [[4, -3], [51, 50], 0] },
  lean: [-50, -90],
  neck: [5, 30],
  legs: { sole: [88, 0, 17], toeOut: 10 },
  arms: { grip: [[13.5, 10.5], [9, 1], 34], space: 'pelvis', elbowOut: 60, thumb: 'inward' },
  equipment: [thrustBench, createBarbell()],
  thumbnailProgress: 1,
} satisfies Pose;

const gluteBridge = {
  camera: [6, 6],
  root: { shoulders: [0, FLOOR_HIP_HEIGHT, 0] },
  lean: [-90, -114],
  neck: [-8, 26],
  legs: { sole: [91, 0, 12], toeOut: 5 },
  arms: createArmsOnFloor(0),
  thumbnailProgress: 1,
} satisfies Pose;

/** A roller across the hips, on a plate-loaded lever that pivots in line with the shoulders. */
function createHipThrustMachine(): Prop {
  const roller = createTrunkAnchor('pelvis', [14.5, 8, 0]);
  const leverEnd = alignAnchor(roller, { z: -34 });
  const pivot = findPivot(leverEnd);
  return combineProps(
    thrustBench,
    createRoller(roller, { length: 50, radius: 4.5 }),
    createLever(pivot, leverEnd),
    createPlate({ center: offsetAnchor(leverEnd, [0, 0, -8]), axis: Z_AXIS, radius: 19, thickness: 7 }),
    createFrameTube([pivot, alignAnchor(pivot, { y: FRAME_RADIUS }), [104, FRAME_RADIUS, -34]], {
      coveredBy: ['lever'],
    }),
  );
}

/** A seat with two levers that swing about the hips, each with a foot peg and a pad on `padFace` of the knee. */
function createThighMachine(padFace: 'inside' | 'outside'): Prop {
  return combineProps(
    createInclineBench({ backLength: 70, seatLength: 28 }),
    mirrorProps((side) => {
      const locateBehindShank = (station: number) =>
        createSurfaceAnchor({ segment: 'shank', station, face: 'back', side }, 5);
      const peg = offsetAnchor(createJointAnchor('sole', side), [0, -2, 0]);
      const lever = [
        offsetAnchor(createJointAnchor('hip', side), [0, -19, 0]),
        locateBehindShank(18),
        offsetAnchor(locateBehindShank(43), [0, -9.5, 0]),
        peg,
      ];
      return [
        createHandle(side),
        createFrameTube([[-6, 46, 0], offsetAnchor(createJointAnchor('grip', side), [-8, -2, 0])], { radius: 1.6 }),
        createBodyPad({ segment: 'thigh', face: padFace, stations: [28, 43], side, width: 17, isMoving: true }),
        createFrameTube(lever, { radius: 2, color: PALETTE.iron }),
      ];
    }),
  );
}

const inThighMachine = {
  root: { pelvis: [0, 62, 0] },
  lean: -14,
  neck: 8,
  arms: { grip: [-10, 55, 33], space: 'world' },
} satisfies Partial<Pose>;

export const poses: PoseTable = {
  'barbell-hip-thrust': hipThrust,
  'machine-hip-thrust': {
    ...hipThrust,
    camera: [10, 8],
    root: { shoulders: [2, 50.8, 0] },
    lean: [-56, -90],
    legs: { ...hipThrust.legs, sole: [94, 0, 17] },
    arms: { grip: [15, 8, 29], space: 'pelvis', elbowOut: 50, thumb: 'inward' },
    equipment: [createHipThrustMachine()],
  },
  'dumbbell-hip-thrust': {
    ...hipThrust,
    camera: [22, 10],
    arms: { grip: [[17, 16], [12.5, 3.5], 17], space: 'pelvis', elbowOut: 60 },
    equipment: [thrustBench, createSharedDumbbell(Z_AXIS, 0)],
  },
  'glute-bridge': gluteBridge,
  'single-leg-glute-bridge': {
    ...gluteBridge,
    leftLeg: { hip: [56, 2], knee: 5, plantarFlexion: 10 },
    workingSide: 'right',
  },
  'cable-glute-kickback': {
    camera: [-16, 6],
    root: { pelvis: [-6, 92, 0] },
    lean: 36,
    neck: -14,
    legs: { hip: [62, -4], knee: [56, 48, 10], abduction: 2, plantarFlexion: -10 },
    leftLeg: { ...HIP_WIDTH_STANCE, sole: [0, 0, -8] },
    arms: { grip: [68, 120, 5], space: 'world', elbowOut: 25 },
    equipment: [createCableTower({ pulley: [62, 14, 0], attachment: 'ankleStrap' })],
    workingSide: 'right',
    thumbnailProgress: 1,
  },
  'donkey-kick': {
    ...ALL_FOURS,
    camera: [-14, 10],
    legs: { hip: [77, -10], knee: [96, 90], plantarFlexion: [55, 10, 0] },
    leftLeg: ALL_FOURS.legs,
    workingSide: 'right',
    thumbnailProgress: 1,
  },
  'machine-hip-abduction': {
    ...inThighMachine,
    camera: [86, 32],
    legs: { hip: 76, knee: 88, abduction: [0, 45] },
    equipment: [createThighMachine('outside'), createWeightStack({ position: [-40, -74], height: 125 })],
    thumbnailProgress: 0.8,
  },
  'machine-hip-adduction': {
    ...inThighMachine,
    camera: [82, 26],
    legs: { hip: 76, knee: 88, abduction: [42, 3] },
    equipment: [createThighMachine('inside'), createWeightStack({ position: [-40, -74], height: 125 })],
    thumbnailProgress: 0.1,
  },
  'cable-hip-abduction': {
    camera: [-66, 6],
    root: { pelvis: [2, 93.5, -3] },
    lean: 3,
    legs: { hip: [16, 4], knee: [14, 4], abduction: [0, 38], plantarFlexion: -4 },
    leftLeg: { sole: [0, 0, -8], toeOut: 4 },
    arms: HANDS_ON_HIPS,
    leftArm: { grip: [18, 118, -62], space: 'world' },
    equipment: [createCableTower({ pulley: [20, 14, -58], attachment: 'ankleStrap' })],
    workingSide: 'right',
    thumbnailProgress: 1,
  },
  'side-lying-leg-raise': {
    camera: [80, 24],
    root: { pelvis: [0, 17.8, 0] },
    roll: -81,
    legs: { hip: 0, knee: 3, abduction: [3, 48] },
    leftLeg: { hip: 14, knee: 30, abduction: -7.5 },
    arms: { palm: [28, 0, -36], elbowToward: [20, 40, -10] },
    leftArm: { grip: [4, 5, -112], space: 'world', elbowToward: [0, 7, -80], isHandOpen: true },
    workingSide: 'right',
    thumbnailProgress: 1,
  },
};
