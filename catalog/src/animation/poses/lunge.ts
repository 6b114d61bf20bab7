import { createDumbbells } from '../equipment/free-weights';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES, HANDS_ON_HIPS } from '../motion/presets';

const forwardLunge = {
  camera: [20, 6],
  root: { pelvis: [{ 0: 3, 0.55: 42, 1: 54 }, { 0: 93.8, 0.25: 91.5, 0.55: 79, 1: 53 }, 0] },
  lean: [0, 6],
  legs: { sole: [{ 0: 0, 0.1: 8, 0.55: 88, 1: 88 }, { 0: 0, 0.25: 12, 0.55: 0, 1: 0 }, 11], toeOut: 3 },
  leftLeg: { sole: [0, 0, -11], toeOut: 3, heelRaise: { 0: 0, 0.2: 0, 0.55: 25, 1: 66 } },
  arms: HANDS_ON_HIPS,
  thumbnailProgress: 1,
} satisfies Pose;

export const poses: PoseTable = {
  'forward-lunge': forwardLunge,
  'dumbbell-lunge': { ...forwardLunge, arms: { ...ARMS_AT_SIDES, elbow: 4 }, equipment: [createDumbbells()] },
};
