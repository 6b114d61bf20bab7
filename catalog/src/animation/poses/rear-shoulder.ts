import { createSeat } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells } from '../equipment/free-weights';
import { createBand } from '../equipment/machine-parts';
import type { Pose, PoseTable } from '../motion/pose';
import { PRONE_ON_FLOOR, SEATED, STANDING } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createChestPad, createPecDeck, createPecDeckArms } from './shared/upper-body-machines';
import { BOTH_GRIPS, createFlyArms, RIGHT_ARM_ONLY } from './shared/upper-body-postures';

const reverseFly = {
  ...STANDING,
  camera: [-66, 14],
  arms: createFlyArms([2, 94], 15),
  thumbnailProgress: 0.9,
} satisfies Pose;

const proneRaise = {
  ...PRONE_ON_FLOOR,
  camera: [72, 20],
  arms: { elevation: 90, plane: [85, 110], elbow: 4, thumb: [-1, 0, 0], protraction: [1, -2] },
  thumbnailProgress: 1,
} satisfies Pose;

export const poses: PoseTable = {
  'dumbbell-reverse-fly': {
    ...reverseFly,
    camera: [62, 16],
    root: { shank: 9, thigh: 34 },
    lean: 78,
    spine: { flexion: -8 },
    neck: -10,
    arms: createFlyArms([2, 94], 15, 78),
    equipment: [createDumbbells()],
  },
  'cable-reverse-fly': {
    ...reverseFly,
    camera: [-78, 14],
    arms: createFlyArms([-6, 94], 15),
    equipment: [
      mirrorProps((side, sign) => [createCableTower({ pulley: [88, 144, -58 * sign], attachment: 'handle', side })]),
    ],
  },
  'machine-reverse-fly': {
    ...reverseFly,
    ...SEATED,
    lean: 4,
    arms: createPecDeckArms([4, 94], 15, -0.04),
    equipment: [createSeat(), createChestPad(), createPecDeck(84)],
  },
  'face-pull': {
    ...STANDING,
    camera: [-50, 12],
    arms: {
      upperArm: moveThroughPoints([1, 0.12, -0.1], [0.65, 0.05, 0.76], [-0.14, 0.02, 1]),
      forearm: moveThroughPoints([1, 0.18, -0.28], [0.62, 0.34, -0.74], [0.38, 0.62, -0.7]),
      protraction: [3, -2],
    },
    equipment: [createCableTower({ pulley: [112, 164, 0], attachment: 'rope' })],
    thumbnailProgress: 0.9,
  },
  'band-pull-apart': {
    ...reverseFly,
    camera: [70, 10],
    secondCamera: [-70, 12],
    arms: createFlyArms([4, 75], 6, 90),
    equipment: [createBand(...BOTH_GRIPS)],
    thumbnailProgress: 0.6,
  },
  'prone-t-raise': proneRaise,
  'prone-y-raise': {
    ...proneRaise,
    camera: [-14, 24],
    arms: { ...proneRaise.arms, elevation: 142, plane: [77.5, 112] },
    traces: BOTH_GRIPS,
  },
  'cable-external-rotation': {
    ...STANDING,
    ...RIGHT_ARM_ONLY,
    camera: [90, 22],
    secondCamera: [-70, 24],
    arms: { elevation: 4, abduction: 6, elbow: 88, rotation: [-52, 66] },
    equipment: [createCableTower({ pulley: [34, 112, -64], attachment: 'handle' })],
    thumbnailProgress: 1,
  },
};
