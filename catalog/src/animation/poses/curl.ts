import { atJoint } from '../equipment/anchors';
import { createEzBar } from '../equipment/bars';
import { createPreacherPad, createSeat } from '../equipment/benches';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells } from '../equipment/free-weights';
import { createBand } from '../equipment/machine-parts';
import type { Pose, PoseTable } from '../motion/pose';
import { SEATED, STANDING } from '../motion/presets';

const standingCurl = {
  ...STANDING,
  camera: [36, 6],
  arms: { elevation: [3, 12], abduction: 7, elbow: [16, 135], thumb: 'outward' },
  equipment: [createDumbbells()],
} satisfies Pose;

export const poses: PoseTable = {
  'dumbbell-curl': standingCurl,
  'band-curl': {
    ...standingCurl,
    equipment: [mirrorProps((side) => [createBand(atJoint('sole', side), atJoint('grip', side))])],
  },
  'preacher-curl': {
    ...SEATED,
    camera: [50, 8],
    lean: 10,
    neck: -4,
    arms: { elevation: 54, elbow: [14, 112], thumb: 'outward', space: 'shoulders' },
    equipment: [createSeat(), createPreacherPad(), createEzBar()],
  },
};
