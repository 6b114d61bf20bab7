import { createDumbbells } from '../equipment/free-weights';
import type { Pose, PoseTable } from '../motion/pose';
import { ARMS_AT_SIDES, HANDS_ON_HIPS, HIP_WIDTH_STANCE, STANDING } from '../motion/presets';

const calfRaise = {
  ...STANDING,
  camera: [-32, 5],
  legs: { ...HIP_WIDTH_STANCE, heelRaise: [0, 38] },
  arms: HANDS_ON_HIPS,
  thumbnailProgress: 1,
} satisfies Pose;

export const poses: PoseTable = {
  'bodyweight-calf-raise': calfRaise,
  'dumbbell-calf-raise': { ...calfRaise, arms: ARMS_AT_SIDES, equipment: [createDumbbells()] },
};
