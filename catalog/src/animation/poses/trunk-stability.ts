import type { PoseTable } from '../motion/pose';
import { ALL_FOURS, HANDS_ON_HIPS } from '../motion/presets';

export const poses: PoseTable = {
  plank: {
    camera: [14, 5],
    root: { shoulders: [[146, 152.2], 35, 0] },
    lean: [80, 82.5],
    neck: [-2, -8],
    legs: { sole: [0, 0, 9], heelRaise: 76 },
    arms: { grip: [182, 4.6, 10], space: 'world', elbowToward: [150, 0, 19] },
  },
  'side-plank': {
    camera: [72, 10],
    root: { pivot: 'feet' },
    roll: [85.2, 72.4],
    spine: { sideBend: [-56, -29, 0] },

    legs: { ankle: [0, [5.2, 6.5], 0] },
    leftLeg: { ankle: [0, [15.4, 16.3], [-0.8, -3.2]] },
    arms: { grip: [33, 4.6, 134], space: 'world', elbowToward: [0, 0, 136] },
    leftArm: { ...HANDS_ON_HIPS, grip: [5, 11, -18], pole: [-0.5, 0, -1] },
  },

  'bird-dog': {
    ...ALL_FOURS,
    camera: [8, 8],
    leftLeg: { ...ALL_FOURS.legs, hip: [77, 30, -10], knee: [94, 62, 4], plantarFlexion: [60, 30] },
    arms: { palm: [[50, 91, 107], [0, 17, 58], 20] },
    leftArm: { palm: [50, 0, -20] },
    thumbnailProgress: 1,
  },
};
