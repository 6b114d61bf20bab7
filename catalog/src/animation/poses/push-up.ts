import { createFlatBench } from '../equipment/benches';
import { createBox } from '../equipment/machine-parts';
import type { Pose, PoseTable } from '../motion/pose';
import { BENCH_HEIGHT, KNEELING } from '../motion/presets';

const pushUp = {
  camera: [24, 8],
  root: { pivot: 'feet' },
  lean: { shoulderHeight: [59.7, 22], facing: 'down' },
  neck: -10,
  legs: { sole: [0, 0, 9], heelRaise: [68, 80] },
  arms: { palm: [136, 0, 28], elbowOut: 35 },
  thumbnailProgress: 0.25,
} satisfies Pose;

const WALL_X = 92;

export const poses: PoseTable = {
  'push-up': pushUp,
  'knee-push-up': {
    ...pushUp,
    root: KNEELING.root,
    legs: { hip: 0, knee: [72, 46], plantarFlexion: 35 },
    arms: { ...pushUp.arms, palm: [74, 0, 28] },
  },
  'diamond-push-up': {
    ...pushUp,
    camera: [46, 12],
    lean: { shoulderHeight: [59, 25], facing: 'down' },
    arms: { palm: [135, 0, 9], fingersOut: -30, elbowOut: 18 },
    thumbnailProgress: 0,
  },
  'incline-push-up': {
    ...pushUp,
    lean: [51, 67],
    legs: { ...pushUp.legs, heelRaise: [48, 62] },
    arms: { ...pushUp.arms, palm: [134, BENCH_HEIGHT, 28] },
    equipment: [createFlatBench({ top: [142, BENCH_HEIGHT, 0], length: 96, isCrosswise: true })],
  },
  'decline-push-up': {
    ...pushUp,
    lean: { shoulderHeight: [59, 26], facing: 'down' },
    legs: { sole: [0, BENCH_HEIGHT, 9], heelRaise: [82, 90] },
    arms: { ...pushUp.arms, palm: [143, 0, 28] },
    equipment: [createFlatBench({ top: [14, BENCH_HEIGHT, 0], length: 96, isCrosswise: true })],
  },
  'pike-push-up': {
    ...pushUp,
    camera: [14, 6],
    root: { pivot: 'feet', hipFlexion: [110, 86] },
    lean: [134, 137],
    neck: 0,
    legs: { ...pushUp.legs, heelRaise: [30, 50] },
    arms: { palm: [101, 0, 26], elbowOut: 25 },
  },
  'wall-push-up': {
    ...pushUp,
    camera: [-12, 4],
    lean: [14, 27],
    neck: -4,
    legs: { ...pushUp.legs, heelRaise: [0, 10] },
    arms: { palm: [WALL_X, 126, 27], isOnWall: true, elbowOut: 30 },
    equipment: [createBox([WALL_X + 5, 185, 0], 10, 90)],
  },
};
