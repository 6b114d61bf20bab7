import { alignAnchor, atJoint, atSurface } from '../equipment/anchors';
import { createInclineBench } from '../equipment/benches';
import { createWeightStack } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createHandle, createLever, createPost, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';

const shinRoller = atSurface({ segment: 'shank', station: 34, face: 'front' }, ROLLER_RADIUS);
const kneePivot = alignAnchor(atJoint('knee'), { z: -24 });

export const poses: PoseTable = {
  'leg-extension': {
    camera: [24, 10],
    root: { pelvis: [0, 66, 0] },
    lean: -12,
    neck: 6,
    legs: { hip: 76, knee: [95, 6], abduction: 2, plantarFlexion: 5 },
    arms: { grip: [8, 57, 25], space: 'world' },
    equipment: [
      createInclineBench({ backLength: 66, seatLength: 48 }),
      mirrorProps((side) => [createHandle(side)]),
      createRoller(shinRoller),
      createLever(kneePivot, alignAnchor(shinRoller, { z: -24 })),
      createPost(alignAnchor(kneePivot, { z: -28 }), [14, 0, 0]),
      createWeightStack({ position: [-62, -30] }),
    ],
    thumbnailProgress: 0.8,
  },
};
