import type { PoseTable } from '../motion/pose';

export const poses: PoseTable = {
  'push-up': {
    camera: [24, 8],
    root: { pivot: 'feet' },
    lean: { shoulderHeight: [60, 21], facing: 'down' },
    neck: -10,
    legs: { sole: [0, 0, 9], heelRaise: [68, 80] },
    arms: { palm: [141, 0, 28], elbowOut: 35 },
    thumbnailProgress: 0.25,
  },
};
