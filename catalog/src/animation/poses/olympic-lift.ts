import { BAR_END, createBarbell } from '../equipment/bars';
import type { Pose, PoseTable } from '../motion/pose';
import type { Track } from '../motion/track';
import { RACKED_BAR_ALLOWANCE } from './shared/lower-body-postures';

type LiftValues = [
  floor: number,
  shins: number,
  knees: number,
  hips: number,
  extension: number,
  highPull: number,
  turnover: number,
  reception: number,
  finish: number,
];

/** Returns the keyframes of the pull, and of the lowering from the hips, which retraces it. */
function createBodyTrack(...[floor, shins, knees, hips, extension, highPull, turnover, reception, finish]: LiftValues) {
  const pull = { 0: floor, 0.075: shins, 0.15: knees, 0.2125: hips, 0.25: extension, 0.3: highPull, 0.35: turnover };
  const lowering = { 0.6875: finish, 0.75: hips, 0.825: knees, 0.8625: shins, 0.9: floor, 1: floor };
  return { ...pull, 0.4: reception, 0.5: finish, ...lowering };
}

/** The arms also bring the bar down to the hips, while the athlete stands still. */
function createArmTrack(...values: LiftValues): Track {
  const [, , , , extension, highPull, turnover] = values;
  return { ...createBodyTrack(...values), 0.5875: turnover, 0.6375: highPull, 0.6875: extension };
}

const powerClean = {
  camera: [0, 0],
  root: {
    shank: createBodyTrack(14, 7, 2, 12, 0, 3, 14, 25, 2),
    thigh: createBodyTrack(72, 59, 42, 22, 5, 12, 30, 42, 2),
  },
  lean: createBodyTrack(62.5, 61, 55, 14, -6, -4, 3, 8, -2),
  neck: createBodyTrack(-22, -22, -20, -6, 0, -5, -12, -14, -10),
  legs: { sole: [0, 0, 13], toeOut: 10, heelRaise: createBodyTrack(0, 0, 0, 0, 26, 16, 0, 0, 0) },
  arms: {
    grip: [
      createArmTrack(-5, -2.5, -4.5, 6, 18, 22, 19, 10.2, 9.4),
      createArmTrack(-63.1, -63.1, -63.1, -63, -56.5, -23, -2, 4.2, 5.8),
      31,
    ],
    space: 'shoulders',
    pole: [
      createArmTrack(-0.6, -0.6, -0.6, -0.6, -0.6, -0.6, 0.15, 1, 1),
      createArmTrack(0, 0, 0, 0, 0, -0.1, -0.9, -0.35, -0.1),
      createArmTrack(1, 1, 1, 1, 1, 1, 0.5, 0, 0),
    ],
    shrug: createBodyTrack(0, 0, 0, 0, 4, 3, 1, 0, 0),
    protraction: createArmTrack(0, 0, 0, 0, 0, 0, 2, 4, 4),
    thumb: 'inward',
  },
  jointAllowance: RACKED_BAR_ALLOWANCE,
  equipment: [createBarbell()],
  traces: [BAR_END],
  thumbnailProgress: 0.4,
} satisfies Pose;

export const poses: PoseTable = {
  'power-clean': powerClean,
  'power-snatch': {
    ...powerClean,
    root: {
      shank: createBodyTrack(17, 8, 2, 12, 0, 3, 14, 25, 2),
      thigh: createBodyTrack(80.8, 67, 48, 22, 5, 12, 30, 42, 2),
    },
    lean: createBodyTrack(62, 61.5, 60, 16, -8, -6, 4, 16, 3),
    neck: createBodyTrack(-24, -24, -22, -6, 0, -7, -8, -8, -2),
    arms: {
      grip: [
        createArmTrack(-5, -0.5, -3.5, 3, 20, 24, 20, -1, 1),
        createArmTrack(-56.6, -56.6, -56.6, -56.7, -49, -14, 26, 59.2, 59.2),
        49,
      ],
      space: 'shoulders',
      pole: [-0.4, createArmTrack(0, 0, 0, 0, 0, -0.4, -1, -1, -1), 1],
      shrug: powerClean.arms.shrug,
      thumb: 'inward',
    },
    jointAllowance: undefined,
  },
};
