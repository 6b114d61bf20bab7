import type { PoseTable } from '../motion/pose';
import { ARMS_CROSSED, SUPINE_ON_FLOOR } from '../motion/presets';

export const poses: PoseTable = {
  crunch: {
    ...SUPINE_ON_FLOOR,
    camera: [10, 20],
    spine: { flexion: [0, 42] },
    neck: [-8, 10],
    arms: ARMS_CROSSED,
    thumbnailProgress: 1,
  },
  'russian-twist': {
    camera: [35, 14],
    root: { pelvis: [0, 11, 0] },
    lean: -35,
    spine: { rotation: [0, 50] },
    neck: 14,
    legs: { sole: [72, 0, 11], toeRaise: 35 },
    arms: { grip: [36, -16, 3.5], space: 'chest', elbowOut: 40 },
    thumbnailProgress: 1,
  },
};
