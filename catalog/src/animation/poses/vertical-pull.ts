import { createJointAnchor, createTrunkAnchor } from '../equipment/anchors';
import { createSeat } from '../equipment/benches';
import type { CableAttachment } from '../equipment/cable-attachments';
import { createCableTower } from '../equipment/cable-tower';
import { combineProps } from '../equipment/compose';
import type { Prop } from '../equipment/prop';
import { createPullUpBar } from '../equipment/stations';
import type { Vector } from '../geometry/vector';
import type { GrippingArm } from '../motion/motion';
import type { Mistake, Pose, PoseTable } from '../motion/pose';
import { KNEELING, PRONE_ON_FLOOR, SEATED } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createAnchoredBand } from './shared/bands';
import {
  createAssistanceMachine,
  createLeverMachine,
  createThighRestraint,
  moveAlongArc,
  type LeverArc,
} from './shared/upper-body-machines';
import { LOWER_BACK_FAULT, RIGHT_ARM_ONLY } from './shared/upper-body-postures';

const BAR_HEIGHT = 219;

const pullUp = {
  camera: [-54, 4],
  root: { shoulders: [[-2, -14, -15], [152, 213], 0] },
  lean: [-2, -14],
  neck: [0, -10],
  legs: { hip: [8, 4], knee: 62, abduction: -2, plantarFlexion: 30 },
  arms: { grip: [0, BAR_HEIGHT, 31], space: 'world', pole: [0.6, -0.7, 0.9], shrug: [1, -2], thumb: 'inward' },
  equipment: [createPullUpBar()],
  thumbnailProgress: 0.9,
} satisfies Pose;

const chinUp = {
  ...pullUp,
  camera: [-56, 4],
  root: { shoulders: [[-2, -17, -18.6], [150.5, 213], 0] },
  arms: { ...pullUp.arms, grip: [0, BAR_HEIGHT, 21], pole: [[1, 0.3], [-0.3, -1], 0.2], thumb: 'outward' },
} satisfies Pose;

const HALF_REPETITION = {
  camera: [62, 4],
  root: { shoulders: [[-2, -12], [152, 180], 0] },
  lean: [-2, -7],
  highlight: ['lats'],
  markers: [createTrunkAnchor('head', [8, -11, 0]), createJointAnchor('grip')],
} satisfies Mistake;

const ON_ASSISTANCE_PAD = {
  root: { pelvis: [-8, [100.8, 164], 0] },
  lean: [3, -10, -12],
  legs: { hip: [3, -10, -12], knee: 92, plantarFlexion: 30 },
  equipment: [createAssistanceMachine([50, 2])],
} satisfies Partial<Pose>;

const PULLDOWN_SEAT = combineProps(createSeat(), createThighRestraint());

const createPulldownStation = (attachment: CableAttachment, z = 0): Prop =>
  combineProps(PULLDOWN_SEAT, createCableTower({ pulley: [12, 194, z], attachment, position: [92, z] }));

const latPulldown = {
  ...SEATED,
  camera: [-48, 6],
  lean: [-6, -16],
  neck: [0, -8],
  arms: {
    grip: moveThroughPoints([7, 166, 39], [3, 104, 39]),
    space: 'world',
    straight: 'start',
    pole: [0.3, -1, 0.7],
    shrug: [1, -2],
    thumb: 'inward',
  },
  equipment: [createPulldownStation('wideBar')],
  thumbnailProgress: 0.3,
} satisfies Pose;

/** Arms that pull from `start` to `end` with the elbows in front of the trunk. */
function createNarrowPullArms(start: Vector, end: Vector): GrippingArm {
  return { grip: moveThroughPoints(start, end), space: 'world', straight: 'start', elbowOut: 16, shrug: [1, -2] };
}

const PULLDOWN_ARC: LeverArc = { axle: [94, 134], start: [11.5, 168.3, 34], sweep: 42.9 };

const narrowPulldown = { ...latPulldown, camera: [-32, 6] } satisfies Pose;

export const poses: PoseTable = {
  'pull-up': { ...pullUp, secondCamera: [62, 4], mistake: HALF_REPETITION },
  'chin-up': { ...chinUp, secondCamera: [56, 4], mistake: HALF_REPETITION },
  'wide-grip-pull-up': {
    ...pullUp,
    camera: [-72, 4],
    root: { shoulders: [[-2, -13, -14], [156, 213], 0] },
    arms: { ...pullUp.arms, grip: [0, BAR_HEIGHT, 44], pole: [0.3, -0.8, 1] },
  },
  'assisted-pull-up': { ...pullUp, ...ON_ASSISTANCE_PAD, camera: [-42, 4] },
  'assisted-chin-up': { ...chinUp, ...ON_ASSISTANCE_PAD, camera: [-42, 4] },
  'lat-pulldown': {
    ...latPulldown,
    secondCamera: [16, 6],
    mistake: {
      ...LOWER_BACK_FAULT,
      camera: [-20, 5],
      lean: [-6, -48],
      neck: [0, 8],
      arms: { ...latPulldown.arms, grip: moveThroughPoints([7, 166, 39], [-17, 96, 39]) },
    },
  },
  'close-grip-lat-pulldown': {
    ...narrowPulldown,
    arms: createNarrowPullArms([9, 166, 7], [7, 102, 7]),
    equipment: [createPulldownStation('doubleHandle')],
  },
  'underhand-lat-pulldown': {
    ...latPulldown,
    arms: { ...createNarrowPullArms([9, 166, 21], [6.6, 102, 21]), thumb: 'outward' },
    equipment: [createPulldownStation('bar')],
  },
  'one-arm-lat-pulldown': {
    ...narrowPulldown,
    ...RIGHT_ARM_ONLY,
    lean: [-3, -8],
    arms: createNarrowPullArms([11, 166, 17], [13, 101, 23]),
    equipment: [createPulldownStation('handle', 14)],
  },
  'machine-lat-pulldown': {
    ...latPulldown,
    camera: [-40, 6],
    lean: [-3, -10],
    arms: { ...latPulldown.arms, grip: moveAlongArc(PULLDOWN_ARC), straight: undefined },
    equipment: [PULLDOWN_SEAT, createLeverMachine(PULLDOWN_ARC, { halfWidth: 46, columnX: 96 })],
  },
  'band-lat-pulldown': {
    ...KNEELING,
    camera: [-36, 6],
    arms: { ...createNarrowPullArms([34, 156, 20], [17, 99, 29]), elbowOut: 28 },
    equipment: [createAnchoredBand([72, 186, 0])],
  },
  'prone-lat-pull': {
    ...PRONE_ON_FLOOR,
    camera: [40, 38],
    spine: { flexion: -10 },
    neck: 8,
    arms: {
      upperArm: moveThroughPoints([0.14, 1, 0.26], [0, 0.1, 1], [-0.22, -0.8, 0.55]),
      forearm: moveThroughPoints([0.14, 1, 0.14], [0.16, 1, 0.05], [0.2, 0.9, 0.36]),
      thumb: 'inward',
      isHandOpen: true,
    },
    thumbnailProgress: 0.8,
  },
  'dead-hang': {
    ...pullUp,
    camera: [-42, 4],
    root: { shoulders: [-1, [147, 142.5], 0] },
    lean: 0,
    neck: 0,
    legs: { sole: [[-6, -38], [0, 14], 8], heelRaise: [24, 75] },
    arms: { ...pullUp.arms, grip: [0, 213, 23], shrug: [0, 3] },
  },
};
