import { createBarbell } from '../equipment/bars';
import { createFlatBench } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import type { PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE } from '../motion/presets';

export const poses: PoseTable = {
  'barbell-hip-thrust': {
    camera: [0, 0],
    root: { shoulders: [[4, -3], [51, 50], 0] },
    lean: [-50, -90],
    neck: [5, 30],
    legs: { sole: [88, 0, 17], toeOut: 10 },
    arms: { grip: [[13.5, 10.5], [9, 1], 34], space: 'pelvis', elbowOut: 60, thumb: 'inward' },
    equipment: [createFlatBench({ top: [-11, 40, 0], isCrosswise: true }), createBarbell()],
    thumbnailProgress: 1,
  },

  'cable-glute-kickback': {
    camera: [-16, 6],
    root: { pelvis: [-6, 92, 0] },
    lean: 32,
    neck: -14,
    legs: { hip: [62, -6], knee: [56, 48, 10], abduction: 2, plantarFlexion: -10 },
    leftLeg: { ...HIP_WIDTH_STANCE, sole: [0, 0, -8] },
    arms: { grip: [68, 120, 5], space: 'world', elbowOut: 25 },
    equipment: [createCableTower({ pulley: [62, 14, 0], attachment: 'ankleStrap' })],
    workingSide: 'right',
    thumbnailProgress: 1,
  },
};
