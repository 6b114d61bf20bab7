import { mirrorProps } from '../equipment/compose';
import { createBlock, createBox, createFrameTube } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';

const BELT_HEIGHT = 12;

export const poses: PoseTable = {
  'treadmill-run': {
    camera: [-14, 6],
    root: { pelvis: [0, { 0: 101, 0.15: 98, 0.4: 104, 0.5: 101, 0.65: 98, 0.9: 104, 1: 101 }, 0] },
    lean: 7,
    neck: -5,
    legs: {
      sole: [
        { 0: 20, 0.18: -12, 0.36: -46, 0.48: -60, 0.7: -22, 0.9: 25, 1: 20 },
        { 0: BELT_HEIGHT, 0.36: BELT_HEIGHT, 0.6: 42, 0.9: 20, 1: BELT_HEIGHT },
        8,
      ],
      heelRaise: { 0: 0, 0.16: 0, 0.36: 45, 0.56: 95, 0.9: 0, 1: 0 },
    },
    arms: { elevation: { 0: -36, 0.4: 24, 0.9: -42, 1: -36 }, abduction: 9, rotation: -12, elbow: [82, 102, 82] },
    leftPhase: 0.5,
    isAirborne: true,
    equipment: [
      createBox([2, BELT_HEIGHT, 0], 160, 60),
      mirrorProps((_side, sign) => [
        createFrameTube([
          [76, BELT_HEIGHT, 33 * sign],
          [66, 112, 33 * sign],
          [38, 108, 33 * sign],
        ]),
      ]),
      createBlock({ top: [68, 124, 0], size: [26, 6, 66], tilt: 50 }),
    ],
    thumbnailProgress: 0.85,
  },
};
