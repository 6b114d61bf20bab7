import { createJointAnchor } from '../equipment/anchors';
import { BAR_END, createBarbell } from '../equipment/bars';
import { createInclineBench } from '../equipment/benches';
import { createDumbbells, createKettlebell } from '../equipment/free-weights';
import { createLandmine } from '../equipment/landmine';
import { createSmithMachine } from '../equipment/stations';
import type { Pose, PoseTable } from '../motion/pose';
import { SEATED, STANDING } from '../motion/presets';
import { evaluateTrack, moveThroughPoints, type Track, type VectorTrack } from '../motion/track';
import { createBandUnderFeet } from './shared/bands';
import { createLeverMachine, moveAlongArc, type LeverArc } from './shared/upper-body-machines';
import { LOWER_BACK_FAULT, RIGHT_ARM_ONLY, SPLIT_STANCE } from './shared/upper-body-postures';

const barbellPress = {
  ...STANDING,
  camera: [68, 5],
  root: { shank: [2, 2, 5], thigh: [2, 2, -1] },
  lean: 'balance',
  neck: [-10, -12, 4],
  arms: {
    grip: [{ 0: 12.2, 0.4: 13, 1: 0 }, [5, 66.2], 31.5],
    space: 'shoulders',
    wristExtension: { 0: 18, 0.4: 0, 1: 0 },
    pole: moveThroughPoints([0.6, -1, 0.2], [0.55, -0.6, 0.8], [0.4, 0, 1]),
    thumb: 'inward',
  },
  equipment: [createBarbell({ plateRadius: 18 })],
  traces: [BAR_END],
} satisfies Pose;

const ON_UPRIGHT_BENCH = { ...SEATED, lean: -9, neck: -2 };

const dumbbellPress = {
  ...STANDING,
  camera: [66, 5],
  arms: {
    upperArm: moveThroughPoints([0.36, -0.68, 0.62], [0.45, 0.25, 0.85], [0.05, 1, 0.09]),
    forearm: [[0, -0.02], 1, [0.04, -0.12, -0.05]],
    space: 'shoulders',
    thumb: 'inward',
  },
  equipment: [createDumbbells()],
  thumbnailProgress: 0.45,
} satisfies Pose;

const seatedDumbbellPress = {
  ...dumbbellPress,
  ...ON_UPRIGHT_BENCH,
  camera: [70, 8],
  equipment: [createInclineBench(), createDumbbells()],
} satisfies Pose;

const SHOULDER_PRESS_ARC: LeverArc = { axle: [-72, 128], start: [8, 110, 36], sweep: 41.3 };
const LANDMINE_ARC: LeverArc = { axle: [205, 5], start: [26.2, 139, 17], sweep: -14.9 };

/** The progress of a push press at which the legs are straight and the arms take over. */
const DRIVE_END = 0.3;

function delayUntilDriveEnd([x, y, z]: VectorTrack): VectorTrack {
  const delayTrack = (track: Track) => (progress: number) =>
    evaluateTrack(track, evaluateTrack({ 0: 0, [DRIVE_END - 0.1]: 0, 0.6: 0.45, 1: 1 }, progress));
  return [delayTrack(x), delayTrack(y), delayTrack(z)];
}

export const poses: PoseTable = {
  'barbell-overhead-press': {
    ...barbellPress,
    secondCamera: [0, 0],
    mistake: {
      ...LOWER_BACK_FAULT,
      camera: [0, 0],
      root: { shank: [4, 12], thigh: [0, -8] },
      lean: [-5, -12],
      spine: { flexion: [0, -20, -24] },
      neck: [-10, 4],
      arms: { ...barbellPress.arms, grip: [[12.2, 14], [5, 64.5], 31.5] },
    },
  },
  'barbell-seated-overhead-press': {
    ...barbellPress,
    ...ON_UPRIGHT_BENCH,
    equipment: [createInclineBench(), ...barbellPress.equipment],
    traces: [],
  },
  'dumbbell-overhead-press': dumbbellPress,
  'dumbbell-shoulder-press': seatedDumbbellPress,
  'arnold-press': {
    ...seatedDumbbellPress,
    camera: [68, 0],
    arms: {
      ...dumbbellPress.arms,
      upperArm: moveThroughPoints([0.66, -0.75, -0.06], [0.66, 0.05, 0.75], [0.05, 1, 0.09]),
      thumb: moveThroughPoints([-0.15, 0, 1], [-1, 0, -0.3], [-0.15, 0, -1]),
    },
    thumbnailProgress: 0.12,
  },
  'machine-shoulder-press': {
    ...ON_UPRIGHT_BENCH,
    camera: [66, 8],
    arms: {
      grip: moveAlongArc(SHOULDER_PRESS_ARC),
      space: 'world',
      pole: [0.6, -0.7, 0.7],
      thumb: 'inward',
    },
    equipment: [createInclineBench(), createLeverMachine(SHOULDER_PRESS_ARC, { halfWidth: 50, columnX: -74 })],
  },
  'smith-machine-overhead-press': {
    ...ON_UPRIGHT_BENCH,
    camera: [68, 6],
    arms: { ...barbellPress.arms, grip: [13, [9, 65], 31] },
    equipment: [createInclineBench(), createSmithMachine({ height: 195, plateRadius: 18 })],
  },
  'kettlebell-overhead-press': {
    ...STANDING,
    ...RIGHT_ARM_ONLY,
    camera: [88, 5],
    arms: {
      upperArm: moveThroughPoints([0.36, -0.93, 0.06], [0.72, 0.1, 0.68], [0.06, 1, 0.1]),
      forearm: moveThroughPoints([0.26, 0.94, -0.2], [0, 1, -0.04], [-0.03, 1, 0.02]),
    },
    equipment: [createKettlebell('right', 'rack')],
  },
  'band-overhead-press': {
    ...dumbbellPress,
    arms: {
      ...dumbbellPress.arms,
      upperArm: moveThroughPoints([0.36, -0.75, 0.55], [0.45, 0.2, 0.85], [0.08, 1, 0.24]),
      forearm: [0, 1, [0.04, -0.06, 0.12]],
    },
    equipment: [createBandUnderFeet()],
  },
  'landmine-press': {
    ...SPLIT_STANCE,
    ...RIGHT_ARM_ONLY,
    camera: [24, 5],
    lean: [7, 13],
    arms: {
      grip: moveAlongArc(LANDMINE_ARC),
      space: 'world',
      elbowOut: 10,
      protraction: [0, 3],
    },
    equipment: [
      createLandmine({ pivot: [...LANDMINE_ARC.axle, 17], hold: createJointAnchor('grip', 'right'), plateOffset: -28 }),
    ],
  },
  'push-press': {
    ...barbellPress,
    camera: [0, 0],
    root: { shank: { 0: 24, [DRIVE_END]: 2, 1: 5 }, thigh: { 0: 30, [DRIVE_END]: 2, 1: -1 } },
    neck: [-12, -12, -12, 4],
    arms: {
      ...barbellPress.arms,
      grip: delayUntilDriveEnd(barbellPress.arms.grip),
      pole: delayUntilDriveEnd(barbellPress.arms.pole),
      wristExtension: { 0: 30, [DRIVE_END]: 30, 0.6: 0, 1: 0 },
    },
    thumbnailProgress: 0,
  },
};
