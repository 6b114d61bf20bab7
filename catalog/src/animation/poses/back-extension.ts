import type { PoseTable } from '../motion/pose';
import { PRONE_ON_FLOOR } from '../motion/presets';

export const poses: PoseTable = {
  superman: {
    ...PRONE_ON_FLOOR,
    camera: [0, 12],
    spine: { flexion: [0, -20] },
    legs: { ...PRONE_ON_FLOOR.legs, hip: [PRONE_ON_FLOOR.legs.hip, -16] },
    arms: { elevation: [168, 174], abduction: 16, elbow: 4, supination: -90, isHandOpen: true },
    thumbnailProgress: 1,
  },
};
