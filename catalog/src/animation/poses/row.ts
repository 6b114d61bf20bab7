import { atJoint, offsetAnchor } from '../equipment/anchors';
import { createFlatBench } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { createDumbbell } from '../equipment/free-weights';
import { createFootPlatform, createFrameTube, FRAME_RADIUS } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';
import { BENCH_HEIGHT, KNEELING_KNEE_OFFSET, KNEELING_LEG, SEATED_HIP_OFFSET } from '../motion/presets';
import { moveThrough } from '../motion/track';

export const poses: PoseTable = {
  'seated-cable-row': {
    camera: [-20, 7],
    root: { pelvis: [0, 36 + SEATED_HIP_OFFSET, 0] },
    lean: [12, -5],
    legs: { ankle: [77, 33, 13], footPitch: 58, toeOut: 5 },
    arms: {
      grip: moveThrough([68, 70, 7], [19, 69, 7]),
      space: 'world',
      straight: 'start',
      elbowOut: 28,
      protraction: [4, -3],
    },
    equipment: [
      createFlatBench({ top: [-5, 36, 0], length: 72 }),
      createFootPlatform({ length: 34, width: 44 }),
      createFrameTube([offsetAnchor(atJoint('sole'), [6, -4, 0]), [104, FRAME_RADIUS, 0]]),
      createFrameTube([
        [-26, FRAME_RADIUS, 0],
        [124, FRAME_RADIUS, 0],
      ]),
      createCableTower({ pulley: [118, 66, 0], attachment: 'doubleHandle', height: 150 }),
    ],
  },
  'one-arm-dumbbell-row': {
    camera: [-18, 10],
    root: { knees: [0, BENCH_HEIGHT + KNEELING_KNEE_OFFSET, 0], hipFlexion: 88 },
    lean: 76,
    neck: -8,
    legs: { sole: [-10, 0, 26], toeOut: 12 },
    leftLeg: { ...KNEELING_LEG, hip: 88, knee: 102, plantarFlexion: 35 },
    arms: {
      grip: moveThrough([3, -62, 22], [-19, -23, 25]),
      space: 'shoulders',
      straight: 'start',
      elbowOut: 8,
      protraction: [4, -3],
      thumb: [0.25, 1, 0],
    },
    leftArm: { palm: [48, BENCH_HEIGHT, -14] },
    equipment: [createFlatBench({ top: [18, BENCH_HEIGHT, -10], length: 108 }), createDumbbell()],
    workingSide: 'right',
    thumbnailProgress: 0.9,
  },
};
