import { createJointAnchor } from '../equipment/anchors';
import { createBarbell } from '../equipment/bars';
import { createLyingBench } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { createDumbbell, createDumbbells, createSharedDumbbell } from '../equipment/free-weights';
import type { Pose, PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE, STANDING, SUPINE_ON_BENCH } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createAnchoredBand } from './shared/bands';
import { createElbowMachine } from './shared/upper-body-machines';
import { AT_PREACHER_PAD, RIGHT_ARM_ONLY, SPLIT_STANCE, SUPPORTED_HINGE } from './shared/upper-body-postures';

const HIGH_PULLEY = { pulley: [50, 186, 0], position: [92, 0] } as const;

const pushdown = {
  camera: [-14, 5],
  root: { shank: 7, thigh: 10 },
  lean: 13,
  legs: HIP_WIDTH_STANCE,
  arms: { elevation: [18, 20], elbow: [105, 6], supination: -90 },
  equipment: [createCableTower({ ...HIGH_PULLEY, attachment: 'bar' })],
  thumbnailProgress: 0.35,
} satisfies Pose;

const ropePushdown = {
  ...pushdown,
  camera: [14, 5],
  arms: { ...pushdown.arms, abduction: [-3, 2], rotation: -20, supination: 0 },
  equipment: [createCableTower({ ...HIGH_PULLEY, attachment: 'rope' })],
} satisfies Pose;

const skullCrusher = {
  ...SUPINE_ON_BENCH,
  camera: [0, 0],
  arms: { elevation: [100, 104], elbow: [5, 102], isShoulderFixed: true, thumb: 'inward' },
  equipment: [createLyingBench(), createBarbell({ plateRadius: 14 })],
} satisfies Pose;

const kickback = {
  ...SUPPORTED_HINGE,
  camera: [-12, 10],
  lean: 70,
  arms: { elevation: -14, abduction: 9, elbow: [88, 5] },
  equipment: [createDumbbell()],
  workingSide: 'right',
  thumbnailProgress: 0.9,
} satisfies Pose;

export const poses: PoseTable = {
  'triceps-pushdown': {
    ...pushdown,
    secondCamera: [32, 6],
    mistake: {
      camera: [-12, 4],
      arms: { ...pushdown.arms, elevation: [72, 8], elbow: [100, 26] },
      highlight: ['front_deltoids'],
      markers: [createJointAnchor('elbow', 'right')],
      traces: [createJointAnchor('elbow', 'right')],
    },
  },
  'rope-pushdown': ropePushdown,
  'one-arm-pushdown': {
    ...pushdown,
    ...RIGHT_ARM_ONLY,
    equipment: [createCableTower({ pulley: [50, 186, 19], position: [92, 19], attachment: 'handle' })],
  },
  'band-pushdown': { ...ropePushdown, equipment: [createAnchoredBand([62, 184, 0])] },
  'dumbbell-overhead-triceps-extension': {
    ...STANDING,
    camera: [34, 5],
    neck: 6,
    arms: {
      upperArm: [0.08, 1, -0.06],
      forearm: moveThroughPoints([-0.04, 1, -0.34], [-0.87, 0.37, -0.32], [-0.78, -0.54, -0.32]),
    },
    equipment: [createSharedDumbbell([-0.25, -1, 0], 6)],
    thumbnailProgress: 0.75,
  },
  'barbell-overhead-triceps-extension': {
    ...STANDING,
    camera: [48, 5],
    neck: 8,
    arms: { elevation: 170, elbow: [6, 118], isShoulderFixed: true, shrug: 3, thumb: 'inward' },
    equipment: [createBarbell({ plateRadius: 12 })],
    thumbnailProgress: 0.75,
  },
  'one-arm-overhead-triceps-extension': {
    ...STANDING,
    ...RIGHT_ARM_ONLY,
    camera: [38, 5],
    arms: { elevation: 174, rotation: -18, elbow: [6, 125] },
    equipment: [createDumbbell()],
    thumbnailProgress: 0.75,
  },
  'cable-overhead-triceps-extension': {
    ...SPLIT_STANCE,
    camera: [30, 5],
    lean: 30,
    neck: 8,
    arms: { elevation: 170, rotation: -18, elbow: [118, 6] },
    equipment: [createCableTower({ pulley: [-52, 168, 0], attachment: 'rope' })],
    thumbnailProgress: 0.35,
  },
  'barbell-skull-crusher': skullCrusher,
  'dumbbell-skull-crusher': {
    ...skullCrusher,
    camera: [20, 12],
    arms: { elevation: [100, 104], elbow: [5, 118] },
    equipment: [createLyingBench(), createDumbbells()],
  },
  'machine-triceps-extension': {
    ...AT_PREACHER_PAD,
    camera: [12, 2],
    arms: { elevation: 60, elbow: [112, 13], space: 'shoulders' },
    equipment: [createElbowMachine()],
    thumbnailProgress: 0.35,
  },
  'dumbbell-triceps-kickback': kickback,
  'cable-triceps-kickback': {
    ...kickback,
    equipment: [createCableTower({ pulley: [72, 40, 27], attachment: 'handle', height: 150 })],
  },
};
