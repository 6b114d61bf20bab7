import { atJoint } from '../equipment/anchors';
import { createDumbbells } from '../equipment/free-weights';
import type { PoseTable } from '../motion/pose';
import { STANDING } from '../motion/presets';

export const poses: PoseTable = {
  'dumbbell-lateral-raise': {
    ...STANDING,
    camera: [78, 6],
    lean: 4,
    arms: { elevation: [9, 88], plane: 78, elbow: [12, 18], thumb: [1, 0, 0] },
    equipment: [createDumbbells()],
    traces: [atJoint('grip', 'right'), atJoint('grip', 'left')],
    thumbnailProgress: 0.8,
  },
};
