import { createBarbell } from '../equipment/bars';
import { createFlatBench } from '../equipment/benches';
import { createDumbbells } from '../equipment/free-weights';
import { createBox } from '../equipment/machine-parts';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES, BAR_ON_BACK, BENCH_HEIGHT, HANDS_ON_HIPS } from '../motion/presets';

const STEP_HEIGHT = 40;

const forwardLunge = {
  camera: [16, 6],
  root: { pelvis: [{ 0: 3, 0.55: 46, 1: 52 }, { 0: 93.8, 0.25: 90.5, 0.55: 77, 1: 53 }, 0] },
  lean: [0, 6],
  legs: { sole: [{ 0: 0, 0.1: 8, 0.55: 88, 1: 88 }, { 0: 0, 0.25: 12, 0.55: 0, 1: 0 }, 11], toeOut: 3 },
  leftLeg: { sole: [0, 0, -11], toeOut: 3, heelRaise: { 0: 0, 0.2: 0, 0.55: 28, 1: 66 } },
  arms: HANDS_ON_HIPS,
  thumbnailProgress: 1,
} satisfies Pose;

const reverseLunge = {
  ...forwardLunge,
  camera: [6, 5],
  root: { pelvis: [{ 0: 3, 0.55: -24, 1: -35 }, { 0: 93.8, 0.25: 91, 0.55: 79, 1: 53 }, 0] },
  lean: [0, 12, 12],
  neck: [0, -8],
  legs: { sole: [0, 0, 11], toeOut: 3 },
  leftLeg: {
    sole: [{ 0: 0, 0.1: -9, 0.55: -90, 1: -90 }, { 0: 0, 0.25: 7, 0.55: 0, 1: 0 }, -11],
    toeOut: 3,
    heelRaise: { 0: 0, 0.25: 34, 0.55: 46, 1: 66 },
  },
} satisfies Pose;

const withDumbbells = {
  camera: [-16, 6],
  arms: { ...ARMS_AT_SIDES, elbow: 4 },
  equipment: [createDumbbells()],
} satisfies Partial<Pose>;

export const poses: PoseTable = {
  'forward-lunge': forwardLunge,
  'reverse-lunge': reverseLunge,
  'split-squat': {
    ...forwardLunge,
    root: { pelvis: [[-35, -36], [83, 53], 0] },
    lean: 7,
    legs: reverseLunge.legs,
    leftLeg: { sole: [-90, 0, -11], heelRaise: [42, 66] },
  },
  'dumbbell-lunge': { ...forwardLunge, ...withDumbbells },
  'dumbbell-reverse-lunge': { ...reverseLunge, ...withDumbbells },
  'barbell-lunge': {
    ...forwardLunge,
    camera: [-42, 6],
    lean: [4, 9],
    neck: -6,
    arms: BAR_ON_BACK,
    equipment: [createBarbell({ plateRadius: 19 })],
  },
  'bulgarian-split-squat': {
    ...withDumbbells,
    camera: [10, 6],
    root: { pelvis: [[-16, -31], [91, 53], 0] },
    lean: [10, 20],
    neck: [-4, -12],
    legs: reverseLunge.legs,
    leftLeg: { ankle: [-78, BENCH_HEIGHT + 7, -10], footPitch: -152 },
    equipment: [createFlatBench({ top: [-94, BENCH_HEIGHT, 0], length: 90, isCrosswise: true }), createDumbbells()],
    workingSide: 'right',
    thumbnailProgress: 0.9,
  },
  'dumbbell-step-up': {
    ...withDumbbells,
    root: { pelvis: [{ 0: 4, 0.2: 15, 0.7: 32, 1: 37 }, { 0: 92.5, 0.2: 98, 0.75: 131, 1: 133.8 }, 0] },
    lean: { 0: 14, 0.2: 22, 1: 0 },
    neck: [-8, 0],
    legs: { sole: [34, STEP_HEIGHT, 11], toeOut: 3 },
    leftLeg: {
      sole: [
        { 0: -8, 0.2: -8, 0.65: -2, 0.95: 34, 1: 34 },
        { 0: 0, 0.2: 0, 0.75: STEP_HEIGHT + 6, 1: STEP_HEIGHT },
        -11,
      ],
      heelRaise: { 0: 0, 0.2: 36, 0.6: 36, 0.95: 0, 1: 0 },
    },
    equipment: [createBox([45, STEP_HEIGHT, 0], 42), createDumbbells()],
    workingSide: 'right',
    thumbnailProgress: 0.15,
  },
  'side-lunge': {
    camera: [66, 8],
    root: {
      pelvis: [
        [2, -24],
        [84.6, 75.5, 56],
        [0, 29],
      ],
    },
    lean: [0, 36],
    neck: [0, -24],
    legs: { sole: [0, 0, 48], toeOut: 14, kneeOut: 20 },
    leftLeg: { sole: [0, 0, -48], toeOut: 14 },
    arms: { grip: [28, -6, 3.5], space: 'chest', pole: [0, -1, 0.4] },
    thumbnailProgress: 1,
  },
};
