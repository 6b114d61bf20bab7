import { createBarbell, createEzBar } from '../equipment/bars';
import { createFlatBench, createInclineBench, createPreacherPad, createSeat } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { createDumbbell, createDumbbells } from '../equipment/free-weights';
import { RADIANS_PER_DEGREE } from '../geometry/scalar';
import type { AngledArm } from '../motion/motion';
import type { Mistake, Pose, PoseTable } from '../motion/pose';
import { BENCH_HEIGHT, SEATED, STANDING } from '../motion/presets';
import { evaluateTrack, type Track } from '../motion/track';
import { createBandUnderFeet } from './shared/bands';
import { createElbowMachine } from './shared/upper-body-machines';
import { AT_PREACHER_PAD, LOWER_BACK_FAULT, RIGHT_ARM_ONLY } from './shared/upper-body-postures';

const dumbbellCurl = {
  ...STANDING,
  camera: [36, 6],
  arms: { elevation: [7, 12], abduction: 10, elbow: [8, 135], thumb: 'outward' },
  equipment: [createDumbbells()],
  thumbnailProgress: 0.4,
} satisfies Pose;

const hammerCurl = {
  ...dumbbellCurl,
  camera: [22, 6],
  arms: { elevation: [2, 10], abduction: 8, elbow: [6, 130] },
} satisfies Pose;

/** The upper arms rotate outward as the elbows flex, by the angle that keeps the grip width constant. */
function createBarCurlArms(elbow: Track): AngledArm {
  const abduction = 4;
  const computeRotation = (progress: number) =>
    Math.asin(
      Math.tan(abduction * RADIANS_PER_DEGREE) * Math.tan((evaluateTrack(elbow, progress) / 2) * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  return { elevation: [8, 13], abduction, rotation: computeRotation, elbow, thumb: 'outward' };
}

const barbellCurl = {
  ...STANDING,
  camera: [58, 6],
  arms: createBarCurlArms([8, 132]),
  equipment: [createBarbell({ plateRadius: 15 })],
  thumbnailProgress: 0.45,
} satisfies Pose;

const TORSO_SWING = {
  ...LOWER_BACK_FAULT,
  camera: [-14, 4],
  root: { shank: [6, 11], thigh: [8, -6] },
  lean: [10, -12],
  spine: { flexion: [0, -18] },
  neck: [0, 12],
} satisfies Mistake;

const SWING_ELBOW_FLEXION = [8, 118];

/** Arms that follow `TORSO_SWING` without the weight touching the thighs. */
const createSwingMistake = (arms: AngledArm): Mistake => ({
  ...TORSO_SWING,
  arms: { ...arms, elevation: [17, 2], elbow: SWING_ELBOW_FLEXION },
});

const preacherCurl = {
  ...AT_PREACHER_PAD,
  camera: [24, 12],
  arms: { elevation: 50, elbow: [14, 116], thumb: 'outward', space: 'shoulders' },
  equipment: [createSeat(), createPreacherPad(), createEzBar()],
  thumbnailProgress: 0.45,
} satisfies Pose;

const SHORT_BENCH = createFlatBench({ top: [-10, BENCH_HEIGHT, 0], length: 58 });

const wristCurl = {
  ...SEATED,
  camera: [0, 0],
  lean: 36,
  neck: -6,
  legs: { sole: [46, 0, 18], toeOut: 8 },
  arms: { elevation: 3, abduction: -3, elbow: 72, wristFlexion: [-60, 68], thumb: 'outward', space: 'shoulders' },
} satisfies Pose;

const LOW_PULLEY = [62, 14, 0] as const;

export const poses: PoseTable = {
  'dumbbell-curl': { ...dumbbellCurl, secondCamera: [0, 0], mistake: createSwingMistake(dumbbellCurl.arms) },
  'hammer-curl': { ...hammerCurl, secondCamera: [62, 6], mistake: createSwingMistake(hammerCurl.arms) },
  'cross-body-hammer-curl': {
    ...hammerCurl,
    camera: [80, 6],
    arms: { elevation: [2, 20, 26], abduction: [8, 4, -4], rotation: [0, -42, -50], elbow: [6, 116] },
    leftArm: { elevation: 2, abduction: 8, elbow: 6 },
    thumbnailProgress: 1,
  },
  'barbell-curl': {
    ...barbellCurl,
    secondCamera: [0, 0],
    mistake: { ...createSwingMistake(createBarCurlArms(SWING_ELBOW_FLEXION)), camera: [0, 0] },
  },
  'ez-bar-curl': { ...barbellCurl, camera: [64, 6], equipment: [createEzBar()] },
  'reverse-curl': {
    ...barbellCurl,
    camera: [52, 6],
    arms: { ...barbellCurl.arms, thumb: 'inward' },
    equipment: [createBarbell({ plateRadius: 12 })],
  },
  'incline-dumbbell-curl': {
    ...SEATED,
    camera: [26, 6],
    lean: -35,
    arms: { elevation: 0, abduction: 13, rotation: 12, elbow: [6, 130], supination: 90, space: 'shoulders' },
    equipment: [createInclineBench(), createDumbbells()],
    thumbnailProgress: 0.8,
  },
  'concentration-curl': {
    ...SEATED,
    camera: [72, 6],
    lean: 46,
    neck: -6,
    legs: { sole: [40, 0, 38], toeOut: 28 },
    arms: { elevation: -2, rotation: -42, elbow: [8, 128], supination: 90, space: 'shoulders' },
    leftArm: { grip: [36, 60, -31], space: 'world', elbowOut: 65 },
    equipment: [SHORT_BENCH, createDumbbell()],
    workingSide: 'right',
  },
  'cable-curl': {
    ...barbellCurl,
    camera: [26, 6],
    equipment: [createCableTower({ pulley: LOW_PULLEY, attachment: 'bar' })],
  },
  'one-arm-cable-curl': {
    ...dumbbellCurl,
    ...RIGHT_ARM_ONLY,
    camera: [20, 6],
    equipment: [createCableTower({ pulley: [66, 14, 24], attachment: 'handle' })],
  },
  'cable-hammer-curl': {
    ...STANDING,
    camera: [26, 6],
    arms: { elevation: [12, 14], abduction: -4, rotation: -14, elbow: [10, 130] },
    equipment: [createCableTower({ pulley: LOW_PULLEY, attachment: 'rope' })],
  },
  'band-curl': { ...dumbbellCurl, equipment: [createBandUnderFeet()] },
  'preacher-curl': { ...preacherCurl, camera: [60, 14], layerOrder: [['upperArm', 'pad']] },
  'dumbbell-preacher-curl': {
    ...preacherCurl,
    leftArm: { elevation: 50, elbow: 16, space: 'shoulders' },
    equipment: [createSeat(), createPreacherPad(), createDumbbell()],
    workingSide: 'right',
  },
  'machine-preacher-curl': { ...preacherCurl, equipment: [createElbowMachine()] },
  'dumbbell-wrist-curl': {
    ...wristCurl,
    camera: [-8, 2],
    leftArm: { elevation: -26, abduction: -1, elbow: 96, space: 'shoulders' },
    equipment: [SHORT_BENCH, createDumbbell()],
    workingSide: 'right',
  },
  'behind-the-back-wrist-curl': {
    ...STANDING,
    camera: [-44, 6],
    arms: { elevation: -16, elbow: 4, wristFlexion: [-10, 72], thumb: 'inward' },
    equipment: [createBarbell({ plateRadius: 12 })],
    thumbnailProgress: 1,
  },
  'barbell-wrist-extension': {
    ...wristCurl,
    arms: { ...wristCurl.arms, wristFlexion: [55, -50], thumb: 'inward' },
    equipment: [SHORT_BENCH, createBarbell({ plateRadius: 12 })],
  },
};
