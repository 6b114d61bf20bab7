import { createJointAnchor, createSurfaceAnchor, createTrunkAnchor } from '../equipment/anchors';
import { BAR_END, createBarbell } from '../equipment/bars';
import { createInclineBench, createLyingBench } from '../equipment/benches';
import { createCableTower } from '../equipment/cable-tower';
import { mirrorProps } from '../equipment/compose';
import { createDumbbells } from '../equipment/free-weights';
import { createFrameTube, createPost, createRoller, ROLLER_RADIUS } from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { createSmithMachine } from '../equipment/stations';
import type { Mistake, Pose, PoseTable } from '../motion/pose';
import { SEATED, SUPINE_ON_BENCH, SUPINE_ON_FLOOR } from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { createBandFromBehind } from './shared/bands';
import { createLeverMachine, moveAlongArc, type LeverArc } from './shared/upper-body-machines';
import { RECLINED, SPLIT_STANCE } from './shared/upper-body-postures';

const benchPress = {
  ...SUPINE_ON_BENCH,
  camera: [0, 0],
  arms: {
    grip: [[1, 10, 15], [58, 15], 38],
    space: 'shoulders',
    straight: 'start',
    pole: 'belowGrip',
    elbowOut: 55,
    protraction: -2,
    thumb: 'inward',
  },
  equipment: [createLyingBench(), createBarbell()],
  traces: [BAR_END],
  thumbnailProgress: 0,
} satisfies Pose;

const inclineBenchPress = {
  ...benchPress,
  ...RECLINED,
  arms: { ...benchPress.arms, grip: [[2, 8, 11], [58, 10], 38] },
  equipment: [createInclineBench(), createBarbell()],
} satisfies Pose;

const dumbbellPress = {
  ...SUPINE_ON_BENCH,
  camera: [32, 24],
  arms: {
    upperArm: moveThroughPoints([0.06, 1, 0.06], [0.36, 0.5, 0.78], [0.42, -0.55, 0.72]),
    forearm: [0, 1, [-0.05, -0.12, 0]],
    space: 'shoulders',
    protraction: -1,
    thumb: 'inward',
  },
  equipment: [createLyingBench(), createDumbbells()],
  thumbnailProgress: 0.3,
} satisfies Pose;

const CHEST_PRESS_ARC: LeverArc = { axle: [30, 164], start: [9, 93, 31], sweep: 35.5 };
const INCLINE_PRESS_ARC: LeverArc = { axle: [-52, 168], start: [-5, 99, 33], sweep: 34 };

const machinePress = {
  ...SEATED,
  camera: [24, 8],
  lean: -10,
  arms: { grip: moveAlongArc(CHEST_PRESS_ARC), space: 'world', elbowOut: 42, thumb: 'inward' },
  equipment: [createInclineBench(), createLeverMachine(CHEST_PRESS_ARC, { halfWidth: 41, columnX: -50 })],
  thumbnailProgress: 0.9,
} satisfies Pose;

const HIPS_LIFT = {
  highlight: ['glutes', 'lower_back'],
  markers: [createTrunkAnchor('pelvis', [-14, 0, 0])],
  traces: [],
} satisfies Mistake;

/** Fits `bench` to the body at progress 1, for a motion that starts with the hips off it. */
function fitToEndPosition(bench: Prop): Prop {
  return ({ keyBodies: [, middle, end], ...context }) => bench({ ...context, keyBodies: [end, middle, end] });
}

const ankleRoller = createSurfaceAnchor({ segment: 'shank', station: 35, face: 'front' }, ROLLER_RADIUS);
const kneeRoller = createSurfaceAnchor({ segment: 'shank', station: 13, face: 'back' }, ROLLER_RADIUS);

export const poses: PoseTable = {
  'barbell-bench-press': {
    ...benchPress,
    secondCamera: [60, 32],
    mistake: {
      ...HIPS_LIFT,
      root: { shoulders: [-50, [54, 54.3], 0] },
      lean: [-96, -95, -90],
      spine: { flexion: [-20, -17, 0] },
      neck: [26, 21, -8],
      equipment: [fitToEndPosition(createLyingBench()), createBarbell()],
    },
  },
  'close-grip-bench-press': {
    ...benchPress,
    camera: [70, 28],
    arms: { ...benchPress.arms, grip: [[1, 13, 19], [60, 14], 21], elbowOut: 20 },
    traces: [],
  },
  'jm-press': {
    ...benchPress,
    arms: { elevation: [86, 55, 42], elbow: [5, 82, 132], isShoulderFixed: true, thumb: 'inward' },
    equipment: [createLyingBench(), createBarbell({ plateRadius: 15 })],
    thumbnailProgress: 1,
  },
  'decline-bench-press': {
    ...benchPress,
    root: { pelvis: [0, 72, 0] },
    lean: -107,
    arms: { ...benchPress.arms, grip: [[1, 8, 11], [58, 19], 38] },
    legs: { hip: 4, knee: 88, abduction: 2 },
    equipment: [
      createLyingBench(),
      createBarbell(),
      createRoller(kneeRoller),
      createRoller(ankleRoller),
      createPost(ankleRoller),
      createFrameTube([[8, 58, 0], kneeRoller, ankleRoller], { radius: 2 }),
    ],
  },
  'smith-machine-bench-press': {
    ...benchPress,
    camera: [56, 24],
    arms: { ...benchPress.arms, grip: [13, [58, 15], 38] },
    equipment: [createLyingBench(), createSmithMachine({ height: 150, plateRadius: 18 })],
    traces: [],
  },
  'dumbbell-bench-press': dumbbellPress,
  'dumbbell-floor-press': {
    ...dumbbellPress,
    ...SUPINE_ON_FLOOR,
    camera: [22, 26],
    arms: {
      ...dumbbellPress.arms,
      upperArm: moveThroughPoints([0.07, 1, 0.05], [0.55, 0.62, 0.55], [0.7, -0.19, 0.7]),
    },
    equipment: [createDumbbells()],
    thumbnailProgress: 0,
  },
  'machine-chest-press': machinePress,
  'band-chest-press': {
    ...SPLIT_STANCE,
    camera: [32, 6],
    arms: {
      grip: moveThroughPoints([15, -12, 29], [62, -6, 17]),
      space: 'shoulders',
      straight: 'end',
      elbowOut: 40,
      thumb: 'inward',
    },
    equipment: [createBandFromBehind([-80, 128, 0])],
    thumbnailProgress: 0.95,
  },
  'barbell-incline-bench-press': {
    ...inclineBenchPress,
    secondCamera: [64, 18],
    mistake: {
      ...HIPS_LIFT,
      root: { shoulders: [-42.4, 80, 0] },
      lean: [-72, -70, -58],
      spine: { flexion: [-12, -10, 0] },
      neck: [28, 23, -5],
      equipment: [fitToEndPosition(createInclineBench()), createBarbell()],
    },
  },
  'dumbbell-incline-bench-press': {
    ...dumbbellPress,
    ...RECLINED,
    camera: [58, 16],
    equipment: [createInclineBench(), createDumbbells()],
    secondCamera: [8, 4],
    mistake: {
      arms: {
        ...dumbbellPress.arms,
        upperArm: moveThroughPoints([0.06, 1, 0.06], [0.32, 0.62, 0.7]),
        forearm: [0, 1, [-0.05, -0.12]],
      },
      highlight: ['chest'],
      markers: [createJointAnchor('elbow', 'right'), createJointAnchor('elbow', 'left')],
    },
  },
  'smith-machine-incline-bench-press': {
    ...inclineBenchPress,
    camera: [60, 14],
    arms: { ...benchPress.arms, grip: [11, [60, 10], 38], straight: undefined },
    equipment: [createInclineBench(), createSmithMachine({ height: 175, plateRadius: 18 })],
    traces: [],
  },
  'cable-incline-bench-press': {
    ...dumbbellPress,
    ...RECLINED,
    camera: [68, 14],
    equipment: [
      createInclineBench(),
      mirrorProps((side, sign) => [
        createCableTower({ pulley: [-42, 14, 74 * sign], attachment: 'handle', side, height: 150 }),
      ]),
    ],
  },
  'machine-incline-chest-press': {
    ...machinePress,
    camera: [16, 6],
    lean: -28,
    thumbnailProgress: 0.1,
    arms: { ...machinePress.arms, grip: moveAlongArc(INCLINE_PRESS_ARC) },
    equipment: [createInclineBench(), createLeverMachine(INCLINE_PRESS_ARC, { halfWidth: 52, columnX: -70 })],
  },
};
