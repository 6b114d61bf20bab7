import { createInclineBench, createLyingBench } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells } from '../equipment/free-weights';
import type { Prop } from '../equipment/prop';
import type { Pose, PoseTable } from '../motion/pose';
import { SEATED, SUPINE_ON_BENCH } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createBandFromBehind } from './shared/bands';
import { createPecDeck, createPecDeckArms } from './shared/upper-body-machines';
import { createFlyArms, RECLINED, RIGHT_ARM_ONLY, SPLIT_STANCE } from './shared/upper-body-postures';

const dumbbellFly = {
  ...SUPINE_ON_BENCH,
  camera: [58, 30],
  arms: {
    upperArm: moveThroughPoints([0.05, 1, 0.04], [0.07, 0.68, 0.75], [0.08, -0.1, 1]),
    forearm: moveThroughPoints([0.05, 1, -0.35], [0.07, 0.91, 0.42], [0.08, 0.3, 0.95]),
    space: 'shoulders',
    supination: 90,
  },
  equipment: [createLyingBench(), createDumbbells()],
  thumbnailProgress: 0.75,
} satisfies Pose;

const createCrossoverTowers = (pulleyHeight: number): Prop =>
  mirrorProps((side, sign) => [
    createCableTower({ pulley: [-48, pulleyHeight, 78 * sign], attachment: 'handle', side }),
  ]);

const cableFly = {
  ...SPLIT_STANCE,
  camera: [84, 12],
  arms: createFlyArms([92, 0], 24, 88),
  equipment: [createCrossoverTowers(130)],
  thumbnailProgress: 0.25,
} satisfies Pose;

export const poses: PoseTable = {
  'dumbbell-fly': dumbbellFly,
  'dumbbell-incline-fly': {
    ...dumbbellFly,
    ...RECLINED,
    camera: [66, 16],
    equipment: [createInclineBench(), createDumbbells()],
  },
  'cable-fly': cableFly,
  'cable-crossover': {
    ...cableFly,
    camera: [80, 5],
    lean: 16,
    arms: {
      upperArm: moveThroughPoints([-0.08, 0, 1], [0.36, -0.6, 0.72], [0.56, -0.83, 0]),
      forearm: moveThroughPoints([0.34, -0.08, 0.94], [0.64, -0.66, 0.4], [0.64, -0.66, -0.4]),
      space: 'shoulders',
      supination: 45,
    },
    equipment: [createCrossoverTowers(186)],
  },
  'one-arm-cable-crossover': {
    ...RIGHT_ARM_ONLY,
    camera: [82, 5],
    root: { shank: 9, thigh: 10 },
    lean: 10,
    legs: { sole: [0, 0, 24], toeOut: 12 },
    arms: {
      upperArm: moveThroughPoints([0, 0.05, 1], [0.45, -0.6, 0.66], [0.62, -0.74, -0.24]),
      forearm: moveThroughPoints([0.38, 0.02, 0.92], [0.7, -0.64, 0.32], [0.6, -0.52, -0.6]),
      space: 'shoulders',
      supination: 45,
    },
    equipment: [createCableTower({ pulley: [-10, 186, 104], attachment: 'handle' })],
    thumbnailProgress: 0.4,
  },
  'low-cable-fly': {
    ...cableFly,
    camera: [80, 5],
    lean: 5,
    arms: {
      upperArm: moveThroughPoints([-0.14, -0.8, 0.58], [0.58, -0.7, 0.42], [1, -0.16, -0.04]),
      forearm: moveThroughPoints([0.22, -0.82, 0.53], [0.85, -0.5, 0.2], [0.93, 0.06, -0.36]),
      space: 'shoulders',
      supination: 70,
    },
    equipment: [createCrossoverTowers(14)],
  },
  'machine-chest-fly': {
    ...SEATED,
    camera: [88, 14],
    lean: -5,
    arms: createPecDeckArms([90, 2], 22, -0.13),
    equipment: [createInclineBench(), createPecDeck(-42)],
    thumbnailProgress: 0.2,
  },
  'band-chest-fly': { ...cableFly, camera: [58, 14], equipment: [createBandFromBehind([-90, 128, 0])] },
};
