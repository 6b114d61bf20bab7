import { atSurface } from '../equipment/anchors';
import { createSeat } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { createPost, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import { createPullUpBar } from '../equipment/stations';
import type { PoseTable } from '../motion/pose';
import { SEATED } from '../motion/presets';
import { moveThrough } from '../motion/track';

const thighRoller = atSurface({ segment: 'thigh', station: 32, face: 'front' }, ROLLER_RADIUS);

export const poses: PoseTable = {
  'pull-up': {
    camera: [-54, 4],
    root: { shoulders: [[-2, -14, -15], [154, 213], 0] },
    lean: [-2, -14],
    neck: [0, -10],
    legs: { hip: [8, 4], knee: 62, abduction: -2, plantarFlexion: 30 },
    arms: { grip: [0, 219, 36], space: 'world', pole: [0.5, -0.6, 1], shrug: [1, -2], thumb: 'inward' },
    equipment: [createPullUpBar()],
  },

  'lat-pulldown': {
    ...SEATED,
    camera: [-48, 6],
    lean: [-6, -16],
    neck: [0, -8],
    arms: {
      grip: moveThrough([7, 166, 39], [4, 106, 39]),
      space: 'world',
      straight: 'start',
      pole: [0.3, -1, 0.7],
      shrug: [1, -2],
      thumb: 'inward',
    },
    equipment: [
      createSeat(),
      createRoller(thighRoller),
      createPost(thighRoller),
      createCableTower({ pulley: [8, 200, 0], attachment: 'wideBar', position: [92, 0] }),
    ],
  },
};
