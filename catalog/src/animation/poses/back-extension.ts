import { alignAnchor, createSurfaceAnchor, findPivot, freezeAnchor } from '../equipment/anchors';
import { createBodyPad, createSeat } from '../equipment/benches';
import { createWeightStack } from '../equipment/cable-tower';
import { freezeProp } from '../equipment/compose';
import {
  createFootPlatform,
  createFrameTube,
  createLever,
  createPost,
  createRoller,
  FRAME_RADIUS,
  ROLLER_RADIUS,
} from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';
import { ARMS_CROSSED, PRONE_ON_FLOOR } from '../motion/presets';

const ankleRoller = freezeAnchor(createSurfaceAnchor({ segment: 'shank', station: 33, face: 'back' }, ROLLER_RADIUS));
const backRoller = createSurfaceAnchor({ segment: 'torso', station: 42, face: 'back' }, ROLLER_RADIUS);
const leverEnd = alignAnchor(backRoller, { z: -28 });
const hipPivot = findPivot(leverEnd);

export const poses: PoseTable = {
  'back-extension': {
    camera: [-16, 12],
    root: { pelvis: [0, 88, 0] },
    lean: [45, 122],
    legs: { hip: [1, 78], knee: 3, abduction: 1 },
    arms: ARMS_CROSSED,
    equipment: [
      createBodyPad({ segment: 'thigh', face: 'front', stations: [9, 30], width: 40 }),
      createRoller(ankleRoller),
      freezeProp(createFootPlatform({ length: 36, width: 44 })),
      createFrameTube([
        [-4, 60, 0],
        [-61, FRAME_RADIUS, 0],
        [30, FRAME_RADIUS, 0],
      ]),
      createFrameTube([ankleRoller, [-42, 22, 0]], { radius: 2 }),
    ],
    thumbnailProgress: 0.2,
  },
  'machine-back-extension': {
    camera: [-22, 6],
    root: { pelvis: [0, [62, 62.8], 0] },
    lean: [30, -20],
    legs: { ankle: [62, 28, 13], footPitch: 30 },
    arms: ARMS_CROSSED,
    equipment: [
      createSeat({ length: 30 }),
      createFootPlatform({ length: 38, width: 48 }),
      createFrameTube([
        [0, FRAME_RADIUS, 0],
        [78, FRAME_RADIUS, 0],
        [78, 21, 0],
      ]),
      createRoller(backRoller, { length: 52 }),
      createLever(hipPivot, leverEnd),
      createPost(alignAnchor(hipPivot, { z: -32 }), [14, 0, 0]),
      createWeightStack({ position: [-30, -58], height: 125 }),
    ],
  },
  superman: {
    ...PRONE_ON_FLOOR,
    camera: [-12, 20],
    root: { pelvis: [0, [11.1, 10.6, 10], 0] },
    spine: { flexion: [0, -26] },
    neck: [-4, -10],
    legs: { ...PRONE_ON_FLOOR.legs, hip: [PRONE_ON_FLOOR.legs.hip, -20] },
    arms: { elevation: [168, 165], abduction: 22, elbow: 4, supination: -90, isHandOpen: true },
    thumbnailProgress: 1,
  },
  'floor-back-extension': {
    ...PRONE_ON_FLOOR,
    camera: [-8, 14],
    spine: { flexion: [0, -30] },
    neck: [0, 6],
    arms: { elevation: [-1, -25], abduction: 12, elbow: 4, isHandOpen: true },
    thumbnailProgress: 1,
  },
};
