import { createDipBars } from '../equipment/stations';
import type { PoseTable } from '../motion/pose';
import { moveThrough } from '../motion/track';

export const poses: PoseTable = {
  'chest-dip': {
    camera: [26, 6],
    root: { shoulders: moveThrough([6, 179, 0], [20, 147, 0]) },
    lean: [14, 36],
    neck: [-4, -14],
    legs: { hip: [22, 38], knee: 80, abduction: -2, plantarFlexion: 30 },
    arms: { grip: [0, 115, 28], space: 'world', elbowOut: 22 },
    equipment: [createDipBars()],
  },
};
