import { alignAnchor, createJointAnchor, createSurfaceAnchor, freezeAnchor, offsetAnchor } from '../equipment/anchors';
import { BAR_END, BAR_RADIUS, createBarbell, createTrapBar } from '../equipment/bars';
import { createCableTower } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells, createKettlebell } from '../equipment/free-weights';
import { createBox, createFrameTube, createPost, FRAME_RADIUS } from '../equipment/machine-parts';
import { createSmithMachine } from '../equipment/stations';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_CROSSED, BAR_ON_BACK, HIP_WIDTH_STANCE } from '../motion/presets';

const deadlift = {
  camera: [0, 0],
  root: { shank: [13, 2, 0, -1], thigh: [69.6, 44, 22, 3] },
  lean: { shoulderX: [13, 13, 10, -2] },
  neck: [-18, -14, 0],
  legs: HIP_WIDTH_STANCE,
  arms: { hang: [8, 25], protraction: [2, 0], thumb: 'inward' },
  equipment: [createBarbell()],
  traces: [BAR_END],
  thumbnailProgress: 0.2,
} satisfies Pose;

const neutralGripDeadlift = {
  camera: [-18, 5],
  root: { shank: [26, 2], thigh: [82, 2] },
  lean: { shoulderX: [12.9, 11, 1] },
  neck: [-16, 0],
  legs: HIP_WIDTH_STANCE,
  arms: { hang: [[5, 1], 31], thumb: [1, [0.9, 0.55, 0], 0] },
  thumbnailProgress: 0.2,
} satisfies Pose;

const hipHinge = {
  camera: [-16, 4],
  root: { shank: [4, 0], thigh: [2, 26] },
  lean: [1, 74],
  neck: [0, -12],
  legs: HIP_WIDTH_STANCE,
  arms: ARMS_CROSSED,
  thumbnailProgress: 0.9,
} satisfies Pose;

const romanianDeadlift = {
  ...deadlift,
  root: { shank: [0, 1, 0], thigh: [4, 21, 32] },
  lean: [2, 72],
  neck: [0, -12],
  arms: { hang: [[8, 5.5, 5.5], 25], protraction: [0, 1], thumb: 'inward' },
  thumbnailProgress: 0.9,
} satisfies Pose;

/** Uprights in front of the athlete, with safety arms under the bar's start position. */
const halfRack = mirrorProps((_side, sign) => {
  const support = offsetAnchor(freezeAnchor(createJointAnchor('grip')), [0, -BAR_RADIUS - FRAME_RADIUS, 54 * sign]);
  return [
    createPost([52, 175, 54 * sign], [24, 0, 0]),
    createFrameTube([alignAnchor(support, { x: -14 }), alignAnchor(support, { x: 52 })]),
  ];
});

export const poses: PoseTable = {
  'barbell-deadlift': {
    ...deadlift,
    secondCamera: [-52, 8],
    mistake: {
      root: { shank: [8, -1, -1, -1], thigh: [52.5, 32, 18, 3] },
      lean: [50, 42, 18, -3],
      spine: { flexion: [52, 56, 42, 8] },
      neck: [-14, -6, 4],
      highlight: ['lower_back'],
      markers: [createSurfaceAnchor({ segment: 'torso', station: 22, face: 'back' })],
    },
  },
  'sumo-deadlift': {
    ...deadlift,
    camera: [68, 6],
    root: { pelvis: [[-26, -23, -3], [53.3, 76, 88], 0] },
    lean: { shoulderX: [10, 9, -2] },
    legs: { sole: [0, 0, 40], toeOut: 36, kneeOut: 42 },
    arms: { ...deadlift.arms, hang: [7.5, 18] },
  },
  'trap-bar-deadlift': {
    ...neutralGripDeadlift,
    camera: [-48, 14],
    root: { shank: [26, 5], thigh: [82, -1] },
    lean: { shoulderX: [12.9, 12, 4.5] },
    arms: { ...neutralGripDeadlift.arms, hang: [5.5, 31] },
    equipment: [createTrapBar()],
  },
  'deficit-deadlift': {
    ...deadlift,
    root: { shank: [16, 2, 0, -1], thigh: [76, 46, 22, 3] },
    lean: { shoulderX: [14, 13, 10, -2] },
    legs: { ...HIP_WIDTH_STANCE, sole: [0, 6, 12] },
    equipment: [createBox([7, 6, 0], 62, 60), createBarbell()],
    thumbnailProgress: 0,
  },
  'rack-pull': {
    ...deadlift,
    root: { shank: [2, 1, -1], thigh: [36, 20, 3] },
    lean: { shoulderX: [14, 9, -2] },
    equipment: [halfRack, createBarbell()],
  },
  'smith-machine-deadlift': {
    ...deadlift,
    camera: [-46, 6],
    root: { shank: [9, 2, 0, -1], thigh: [62, 42, 22, 3] },
    equipment: [createSmithMachine({ plateRadius: 18, height: 195 })],
    traces: [],
  },
  'dumbbell-deadlift': {
    ...neutralGripDeadlift,
    root: { shank: [17, 2], thigh: [64, 2] },
    lean: { shoulderX: [15, 13, 1] },
    arms: { hang: [[9, 2], 29], thumb: [1, [1.4, 0.6, 0], 0] },
    equipment: [createDumbbells()],
  },
  'kettlebell-deadlift': {
    ...neutralGripDeadlift,
    camera: [66, 5],
    secondCamera: [0, 0],
    root: { shank: [15, 2], thigh: [66, 2] },
    lean: { shoulderX: [14, 13, 2] },
    legs: { sole: [0, 0, 24], toeOut: 18 },
    arms: { hang: [[6, 10, 18], 4.5], protraction: 3, thumb: 'inward' },
    equipment: [createKettlebell('center')],
    thumbnailProgress: 0.5,
  },
  'barbell-romanian-deadlift': romanianDeadlift,
  'dumbbell-romanian-deadlift': {
    ...romanianDeadlift,
    camera: [-16, 4],
    arms: { ...romanianDeadlift.arms, hang: [[14, 11.5, 10.6], 20] },
    equipment: [createDumbbells()],
    traces: [],
  },
  'stiff-leg-deadlift': {
    ...romanianDeadlift,
    root: { shank: [-1, -9], thigh: [3, 21] },
    lean: [2, 86],
    arms: { ...romanianDeadlift.arms, hang: [8.5, 25] },
  },
  'barbell-good-morning': {
    ...hipHinge,
    camera: [0, 0],
    root: { shank: [8, -9], thigh: [-2, 38] },
    lean: 'balance',
    neck: [-8, -16],
    arms: { ...BAR_ON_BACK, grip: [-10.8, 0, 43], pole: [-0.5, -1, 0.1] },
    equipment: [createBarbell({ plateRadius: 17 })],
  },
  'bodyweight-good-morning': hipHinge,
  'single-leg-romanian-deadlift': {
    ...hipHinge,
    root: { shank: [6, 6], thigh: [2, 16], pelvisZ: 2 },
    lean: [3, 80],
    legs: { sole: [0, 0, 7], toeOut: 4 },
    leftLeg: { hip: [-6, 0], knee: [42, 12, 4] },
    arms: { elevation: [6, 0], abduction: [8, 0], elbow: 6, isHandOpen: true, space: 'shoulders' },
    workingSide: 'right',
  },
  'cable-pull-through': {
    ...hipHinge,
    root: { shank: [6, 5], thigh: [0, 36] },
    lean: [3, 70],
    legs: { sole: [0, 0, 24], toeOut: 14 },
    arms: { hang: [[19, 8, -14], 4], protraction: 4 },
    equipment: [createCableTower({ pulley: [-82, 14, 0], attachment: 'rope' })],
  },
};
