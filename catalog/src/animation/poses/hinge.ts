import { BAR_END, createBarbell, createTrapBar } from '../equipment/bars';
import { createKettlebell } from '../equipment/free-weights';
import type { PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE } from '../motion/presets';

export const poses: PoseTable = {
  'barbell-deadlift': {
    camera: [0, 0],
    root: { shank: [13, 2, 0, -1], thigh: [69.6, 44, 22, 3] },
    lean: { shoulderX: [13, 13, 10, -2] },
    neck: [-18, -14, 0],
    legs: HIP_WIDTH_STANCE,
    arms: { hang: [8, 25], protraction: [2, 0], thumb: 'inward' },
    equipment: [createBarbell()],
    traces: [BAR_END],
    thumbnailProgress: 0.3,
  },

  'trap-bar-deadlift': {
    camera: [52, 12],
    root: { shank: [25, 2], thigh: [76, 2] },
    lean: { shoulderX: [10, 10, 1] },
    neck: [-16, 0],
    legs: HIP_WIDTH_STANCE,
    arms: { hang: [[5, 1], 31], thumb: [1, 0.4, 0] },
    equipment: [createTrapBar()],
    thumbnailProgress: 0.3,
  },
  'kettlebell-swing': {
    camera: [-12, 5],
    root: { shank: [9, 2, 2, 2, 9], thigh: [40, 8, 2, 8, 40] },
    lean: [66, 14, -3, 14, 66],
    neck: [-22, 0, -22],
    legs: { sole: [0, 0, 27], toeOut: 16 },
    arms: {
      elevation: [-22, 38, 84, 38, -22],
      abduction: -13,
      elbow: 4,
      supination: -90,
      protraction: 3,
      space: 'shoulders',
    },
    equipment: [createKettlebell('center', 'forearm')],
    thumbnailProgress: 0.4,
  },
};
