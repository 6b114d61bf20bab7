import { createCableTower } from '../equipment/cable-tower';
import type { Pose, PoseTable } from '../motion/pose';
import { HIP_WIDTH_STANCE } from '../motion/presets';

const HIGH_PULLEY = { pulley: [52, 196, 0], position: [98, 0] } as const;

const pushdown = {
  camera: [-32, 6],
  root: { shank: 7, thigh: 10 },
  lean: 13,
  legs: HIP_WIDTH_STANCE,
  arms: { elevation: [18, 20], elbow: [105, 6], supination: -90 },
  equipment: [createCableTower({ ...HIGH_PULLEY, attachment: 'bar' })],
  thumbnailProgress: 0.35,
} satisfies Pose;

export const poses: PoseTable = {
  'triceps-pushdown': pushdown,
  'rope-pushdown': {
    ...pushdown,
    arms: { ...pushdown.arms, abduction: -3, rotation: -22, supination: 0 },
    equipment: [createCableTower({ ...HIGH_PULLEY, attachment: 'rope' })],
  },
};
