import {
  alignAnchor,
  createJointAnchor,
  createSurfaceAnchor,
  createTrunkAnchor,
  freezeAnchor,
} from '../equipment/anchors';
import { createBarbell } from '../equipment/bars';
import { createInclineBench } from '../equipment/benches';
import { createCableTower, createWeightStack } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells, createPlate } from '../equipment/free-weights';
import { createFrameTube, createLever, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import { X_AXIS } from '../geometry/vector';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES, SEATED, STANDING } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { PALETTE } from '../scene/palette';
import { createBandUnderFeet } from './shared/bands';
import { BOTH_GRIPS, LOWER_BACK_FAULT, RIGHT_ARM_ONLY } from './shared/upper-body-postures';

const lateralRaise = {
  ...STANDING,
  camera: [78, 6],
  lean: 4,
  arms: { elevation: [9, 88], plane: 78, elbow: [12, 18], thumb: [1, 0, 0] },
  equipment: [createDumbbells()],
  thumbnailProgress: 0.8,
} satisfies Pose;

const frontRaise = {
  ...STANDING,
  camera: [30, 6],
  arms: { elevation: [12, 86], elbow: 10, thumb: 'inward' },
  equipment: [createDumbbells()],
  thumbnailProgress: 0.9,
} satisfies Pose;

const SHRUG_HEIGHT = [-3, 6];

const shrug = {
  ...STANDING,
  camera: [-62, 6],
  arms: { ...ARMS_AT_SIDES, elbow: 5, shrug: SHRUG_HEIGHT },
  equipment: [createDumbbells()],
  thumbnailProgress: 1,
} satisfies Pose;

const lateralRaiseLevers = mirrorProps((side) => {
  const pad = createSurfaceAnchor({ segment: 'upperArm', station: 25, face: 'outside', side }, ROLLER_RADIUS);
  const pivot = alignAnchor(freezeAnchor(createJointAnchor('shoulder', side)), { x: -24 });
  const leverEnd = alignAnchor(pad, { x: -24 });
  return [
    createFrameTube([alignAnchor(pivot, { x: -42, z: 0 }), pivot]),
    createLever(pivot, leverEnd),
    createFrameTube([leverEnd, pad], { radius: 2, color: PALETTE.iron, coveredBy: ['roller'] }),
    createRoller(pad, { length: 20, axis: X_AXIS }),
  ];
});

export const poses: PoseTable = {
  'dumbbell-lateral-raise': {
    ...lateralRaise,
    traces: BOTH_GRIPS,
    secondCamera: [-52, 16],
    mistake: {
      ...LOWER_BACK_FAULT,
      camera: [-32, 6],
      root: { shank: [10, 8], thigh: [22, -4] },
      lean: [32, -10],
      spine: { flexion: [0, -12] },
      arms: { ...lateralRaise.arms, space: 'shoulders' },
      traces: [],
    },
  },
  'cable-lateral-raise': {
    ...lateralRaise,
    ...RIGHT_ARM_ONLY,
    arms: {
      upperArm: moveThroughPoints([0.26, -1, -0.06], [0.28, -0.72, 0.66], [0.2, -0.02, 1]),
      forearm: moveThroughPoints([0.46, -1, -0.2], [0.52, -0.7, 0.58], [0.48, 0, 1]),
    },
    equipment: [createCableTower({ pulley: [26, 14, -50], attachment: 'handle' })],
    secondCamera: [-62, 8],
    mistake: {
      spine: { sideBend: [14, -28] },
      highlight: ['obliques'],
      markers: [createTrunkAnchor('pelvis', [0, 20, 0])],
    },
  },
  'machine-lateral-raise': {
    ...SEATED,
    camera: [76, 16],
    arms: { elevation: [10, 86], plane: 90, elbow: 85 },
    equipment: [createInclineBench(), createWeightStack({ position: [-42, 0] }), lateralRaiseLevers],
    thumbnailProgress: 0.9,
  },
  'band-lateral-raise': { ...lateralRaise, equipment: [createBandUnderFeet()] },
  'dumbbell-front-raise': { ...frontRaise, camera: [42, 6], arms: { ...frontRaise.arms, abduction: 4 } },
  'cable-front-raise': {
    ...frontRaise,
    legs: { ...STANDING.legs, sole: [0, 0, 15] },
    equipment: [createCableTower({ pulley: [-42, 14, 0], attachment: 'bar' })],
  },
  'plate-front-raise': {
    ...frontRaise,
    camera: [34, 6],
    arms: { elevation: [18, 84], abduction: -1, elbow: 14 },
    equipment: [createPlate({ center: createJointAnchor('grip'), axis: 'forearm', radius: 17 })],
  },
  'dumbbell-upright-row': {
    ...lateralRaise,
    camera: [68, 6],
    arms: {
      grip: [
        [15, 21],
        [-61, -16],
        [16, 27],
      ],
      space: 'shoulders',
      straight: 'start',
      pole: [-0.1, 0.2, 1],
      thumb: 'inward',
    },
    thumbnailProgress: 1,
  },
  'barbell-upright-row': {
    ...STANDING,
    camera: [68, 6],
    arms: {
      grip: [[11.5, 15, 17], [-63, -15], 25],
      space: 'shoulders',
      straight: 'start',
      pole: [-0.1, 0.2, 1],
      thumb: 'inward',
    },
    equipment: [createBarbell({ plateRadius: 15 })],
    thumbnailProgress: 1,
  },
  'dumbbell-shrug': shrug,
  'barbell-shrug': {
    ...shrug,
    arms: { hang: [15, 24], shrug: SHRUG_HEIGHT, thumb: 'inward' },
    equipment: [createBarbell()],
  },
};
