import { createJointAnchor } from '../equipment/anchors';
import { BAR_END, createBarbell } from '../equipment/bars';
import { createDumbbells, createKettlebell, createSharedDumbbell } from '../equipment/free-weights';
import { createBox } from '../equipment/machine-parts';
import { createSmithMachine } from '../equipment/stations';
import type { Pose, PoseTable, Shot } from '../motion/pose';
import { ARMS_AT_SIDES, BAR_ON_BACK } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createBandUnderFeet } from './shared/bands';
import {
  createHackSquat,
  createLegPress,
  createSeatedLegPress,
  HACK_SQUAT_LEAN,
  IN_LEG_PRESS,
  IN_SEATED_LEG_PRESS,
  LEG_PRESS_PLATFORM_PITCH,
  locateOnHackSquat,
  SEATED_LEG_PRESS_PLATFORM_PITCH,
} from './shared/leg-press-machines';
import { FRONT_RACK } from './shared/lower-body-postures';

const bodyweightSquat = {
  camera: [-12, 6],
  root: { shank: [5, 34], thigh: [-1, 93] },
  lean: [0, 24, 36],
  neck: [0, -22],
  legs: { sole: [0, 0, 19], toeOut: 22 },
  arms: { elevation: [70, 90], elbow: 5, supination: -90, isHandOpen: true, space: 'shoulders' },
  thumbnailProgress: 0.9,
} satisfies Pose;

const backSquat = {
  ...bodyweightSquat,
  camera: [-44, 6],
  lean: 'balance',
  neck: [-6, -24],
  arms: BAR_ON_BACK,
  equipment: [createBarbell()],
  traces: [BAR_END],
} satisfies Pose;

const gobletSquat = {
  ...bodyweightSquat,
  camera: [24, 6],
  lean: [0, 18, 26],
  neck: [0, -14],
  arms: { grip: [23, -4, 7], space: 'chest', pole: [0, -1, 0.1] },
  thumbnailProgress: 0.85,
} satisfies Pose;

/** `depth` is the vertical travel of the sled, in centimetres. */
function createLegPressStroke(depth: number) {
  return {
    legs: { ankle: [[59, 59 - depth], [102.5, 102.5 - depth], 17], footPitch: LEG_PRESS_PLATFORM_PITCH, toeOut: 10 },
    equipment: [createLegPress([[62, 62 - depth], [112, 112 - depth], 0])],
  } satisfies Partial<Shot>;
}

export const poses: PoseTable = {
  'barbell-back-squat': {
    ...backSquat,
    secondCamera: [78, 14],
    mistake: {
      camera: [78, 14],
      root: { shank: [5, 32], thigh: [-1, 64] },
      legs: { ...backSquat.legs, kneeOut: [14, -11, -8] },
      highlight: [],
      markers: [createJointAnchor('knee', 'right'), createJointAnchor('knee', 'left')],
    },
  },
  'barbell-front-squat': {
    ...backSquat,
    camera: [46, 2],
    root: { shank: [2, 29, 40], thigh: [2, 93] },
    neck: [-10, -22],
    arms: FRONT_RACK,
  },
  'smith-machine-squat': {
    ...backSquat,
    camera: [-46, 6],
    root: { shank: [-2, 19, 25], thigh: [6, 93] },
    lean: { gripX: -8 },
    equipment: [createSmithMachine({ plateRadius: 18, height: 195 })],
    traces: [],
  },
  'dumbbell-goblet-squat': { ...gobletSquat, equipment: [createSharedDumbbell([0, -1, 0])] },
  'kettlebell-goblet-squat': {
    ...gobletSquat,
    arms: { ...gobletSquat.arms, grip: [24, 0, 9], pole: [0, -1, 0.35] },
    equipment: [createKettlebell('center', { chest: [0.2, -1, 0] })],
  },
  'dumbbell-squat': {
    ...bodyweightSquat,
    camera: [-20, 6],
    root: { shank: [4, 33], thigh: [0, 89] },
    legs: { sole: [0, 0, 13], toeOut: 8 },
    arms: { hang: [[3, 8], 30], thumb: [1, [0, 0.7], 0] },
    equipment: [createDumbbells()],
  },
  'band-squat': {
    ...gobletSquat,
    camera: [44, 6],
    lean: [0, 20, 30],
    legs: { sole: [0, 0, 18], toeOut: 10, kneeOut: 6 },
    arms: { grip: [14, 3, 33], space: 'chest', pole: [0.3, -1, 0.2] },
    equipment: [createBandUnderFeet()],
  },
  'bodyweight-squat': bodyweightSquat,
  'wall-sit': {
    camera: [20, 6],
    root: { pelvis: [0, [79, 50.5], 0] },
    legs: { sole: [43.5, 0, 12], toeOut: 4 },
    arms: { ...ARMS_AT_SIDES, elevation: -6, elbow: 4, isHandOpen: true },
    equipment: [createBox([-15.5, 168, 0], 8, 84)],
  },
  'hack-squat': {
    camera: [0, 0],
    root: { pelvis: moveThroughPoints(locateOnHackSquat([-28, 80.5, 0]), locateOnHackSquat([-28, 37, 0])) },
    lean: HACK_SQUAT_LEAN,
    neck: 6,
    legs: { ankle: locateOnHackSquat([0, 0, 17]), footPitch: 25, toeOut: 12 },
    arms: { grip: [19, 3, 23], space: 'chest', pole: [0.3, -1, 0] },
    equipment: [createHackSquat()],
  },
  'leg-press': {
    ...IN_LEG_PRESS,
    ...createLegPressStroke(23),
    camera: [0, 0],
    secondCamera: [-48, 22],
    mistake: { ...createLegPressStroke(5.5), highlight: ['quadriceps'], markers: [createJointAnchor('knee', 'right')] },
  },
  'seated-leg-press': {
    ...IN_SEATED_LEG_PRESS,
    camera: [0, 0],
    legs: { ankle: [[57, 85], 58, 17], footPitch: SEATED_LEG_PRESS_PLATFORM_PITCH, toeOut: 10 },
    equipment: [createSeatedLegPress()],
    thumbnailProgress: 0.3,
  },
};
