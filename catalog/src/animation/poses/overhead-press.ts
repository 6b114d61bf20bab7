import { BAR_END, createBarbell } from '../equipment/bars';
import type { PoseTable } from '../motion/pose';
import { STANDING } from '../motion/presets';

export const poses: PoseTable = {
  'barbell-overhead-press': {
    ...STANDING,
    camera: [58, 5],
    lean: [-5, -6, 2],
    neck: [-8, -12, 4],
    arms: {
      grip: [[17, 16, 0], [3, 66], 30],
      space: 'shoulders',
      straight: 'end',
      pole: 'belowGrip',
      elbowOut: 50,
      thumb: 'inward',
    },
    equipment: [createBarbell({ plateRadius: 18 })],
    traces: [BAR_END],
  },
};
