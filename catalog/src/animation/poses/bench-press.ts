import { atSurface } from '../equipment/anchors';
import { BAR_END, createBarbell } from '../equipment/bars';
import { createInclineBench, createLyingBench } from '../equipment/benches';
import { createDumbbells } from '../equipment/free-weights';
import { createFrameTube, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { Pose, PoseTable } from '../motion/pose';
import { SEATED, SUPINE_ON_BENCH } from '../motion/presets';

const benchPress = {
  ...SUPINE_ON_BENCH,
  camera: [0, 0],
  arms: {
    grip: [[1, 10, 15], [58, 15], 38],
    space: 'shoulders',
    straight: 'start',
    pole: 'belowGrip',
    protraction: -2,
    thumb: 'inward',
  },
  equipment: [createLyingBench(), createBarbell()],
  traces: [BAR_END],
  thumbnailProgress: 0,
} satisfies Pose;

const ankleRoller = atSurface({ segment: 'shank', station: 35, face: 'front' }, ROLLER_RADIUS);
const kneeRoller = atSurface({ segment: 'shank', station: 13, face: 'back' }, ROLLER_RADIUS);

export const poses: PoseTable = {
  'barbell-bench-press': benchPress,
  'dumbbell-incline-bench-press': {
    ...SEATED,
    camera: [68, 18],
    lean: -55,
    neck: -4,
    arms: {
      grip: [
        [2, 9],
        [62, 14],
        [20, 36, 41],
      ],
      space: 'shoulders',
      straight: 'start',
      pole: 'belowGrip',
      elbowOut: 70,
      thumb: 'inward',
    },
    equipment: [createInclineBench(), createDumbbells()],
    thumbnailProgress: 0.2,
  },
  'decline-bench-press': {
    ...benchPress,
    root: { pelvis: [0, 72, 0] },
    lean: -107,
    arms: { ...benchPress.arms, grip: [[1, 8, 11], [58, 19], 38] },
    legs: { hip: 4, knee: 88, abduction: 2 },
    equipment: [
      createLyingBench(),
      createBarbell(),
      createRoller(kneeRoller),
      createRoller(ankleRoller),
      createFrameTube([[8, 58, 0], kneeRoller, ankleRoller], { radius: 2 }),
    ],
  },
};
