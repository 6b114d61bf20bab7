import { createJointAnchor, offsetAnchor } from '../equipment/anchors';
import { BAR_END, createBarbell, PLATE_RADIUS } from '../equipment/bars';
import { createBodyPad, createFlatBench, createSeat } from '../equipment/benches';
import type { CableAttachment } from '../equipment/cable-attachments';
import { createCableTower } from '../equipment/cable-tower';
import { combineProps, mirrorProps } from '../equipment/compose';
import { createDumbbell, createDumbbells, createKettlebell } from '../equipment/free-weights';
import { createLandmine } from '../equipment/landmine';
import { createFootPlatform, createFrameTube, createHandle, FRAME_RADIUS } from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { createPullUpBar } from '../equipment/stations';
import type { GrippingArm } from '../motion/motion';
import type { Pose, PoseTable } from '../motion/pose';
import {
  BENCH_HEIGHT,
  FLOOR_HIP_HEIGHT,
  HIP_WIDTH_STANCE,
  KNEELING_KNEE_OFFSET,
  KNEELING_LEG,
  SEATED,
  SEATED_HIP_OFFSET,
  SUPINE_ON_FLOOR,
} from '../motion/presets';
import { moveThroughPoints } from '../motion/track';
import { PALETTE } from '../scene/palette';
import { createBandUnderFeet } from './shared/bands';
import {
  createChestPad,
  createLeverMachine,
  createThighRestraint,
  moveAlongArc,
  type LeverArc,
} from './shared/upper-body-machines';
import { LOWER_BACK_FAULT, RIGHT_ARM_ONLY, SUPPORTED_HINGE } from './shared/upper-body-postures';

const barbellRow = {
  camera: [0, 0],
  root: { shank: 9, thigh: 34 },
  lean: 58,
  neck: -10,
  legs: HIP_WIDTH_STANCE,
  arms: {
    grip: moveThroughPoints([-4, -64, 28], [-12, -24, 28]),
    space: 'shoulders',
    straight: 'start',
    elbowOut: 28,
    protraction: [3, -3],
    thumb: 'inward',
  },
  equipment: [createBarbell()],
  traces: [BAR_END],
  thumbnailProgress: 0.3,
} satisfies Pose;

const HANGING_ROW_ARM = {
  grip: moveThroughPoints([1, -62, 23], [-19, -25, 26]),
  space: 'shoulders',
  straight: 'start',
  elbowOut: 8,
  protraction: [4, -3],
} satisfies GrippingArm;

const createRowStation = (attachment: CableAttachment): Prop =>
  combineProps(
    createFlatBench({ top: [-5, 36, 0], length: 72 }),
    createFootPlatform({ length: 34, width: 44 }),
    createFrameTube([offsetAnchor(createJointAnchor('sole'), [6, -4, 0]), [104, FRAME_RADIUS, 0]]),
    createFrameTube([
      [-26, FRAME_RADIUS, 0],
      [114, FRAME_RADIUS, 0],
    ]),
    createCableTower({ pulley: [108, 68, 0], attachment, height: 135 }),
  );

const cableRow = {
  camera: [-24, 7],
  root: { pelvis: [0, 36 + SEATED_HIP_OFFSET, 0] },
  lean: [10, -5],
  legs: { ankle: [77, 33, 13], footPitch: 58, toeOut: 5 },
  arms: {
    grip: moveThroughPoints([68, 70, 7], [16, 69, 7]),
    space: 'world',
    straight: 'start',
    elbowOut: 28,
    protraction: [4, -3],
  },
  equipment: [createRowStation('doubleHandle')],
} satisfies Pose;

const CHEST_SUPPORTED_SEAT = combineProps(createSeat(), createChestPad());

const ROW_ARC: LeverArc = { axle: [58, 8], start: [72.2, 90.8, 26], sweep: 37.8 };
const ISO_LATERAL_ROW_ARC: LeverArc = { axle: [62, 166], start: [69, 77, 26], sweep: -33.5 };
const LOW_ROW_ARC: LeverArc = { axle: [64, 150], start: [60.5, 57.8, 30], sweep: -30 };
const HIGH_ROW_ARC: LeverArc = { axle: [-28, 166], start: [56.4, 148.9, 28], sweep: -45.3 };

const machineRow = {
  ...SEATED,
  camera: [-34, 8],
  lean: 6,
  legs: { ...SEATED.legs, sole: [31, 0, 19] },
  arms: { ...cableRow.arms, grip: moveAlongArc(ROW_ARC), straight: undefined, elbowOut: 18 },
  equipment: [CHEST_SUPPORTED_SEAT, createLeverMachine(ROW_ARC, { halfWidth: 36, columnX: 96 })],
} satisfies Pose;

/** The grips are offset from the bar by the handle, and so is the centre of their arc from its pivot. */
const T_BAR_ARC: LeverArc = { axle: [-138, 16], start: [22.3, 48, 6], sweep: 14.2 };
const tBarHold = offsetAnchor(createJointAnchor('grip'), [3, -11, 0]);

export const poses: PoseTable = {
  'barbell-row': {
    ...barbellRow,
    secondCamera: [-56, 18],
    mistake: {
      ...LOWER_BACK_FAULT,
      root: { shank: [9, 6], thigh: [34, 12] },
      lean: [58, 16],
      arms: { ...barbellRow.arms, grip: moveThroughPoints([-4, -64, 28], [5, -34, 28]) },
    },
  },
  'underhand-barbell-row': {
    ...barbellRow,
    camera: [-44, 8],
    secondCamera: [66, 2],
    root: { shank: 9, thigh: 27 },
    lean: 50,
    arms: {
      ...barbellRow.arms,
      grip: moveThroughPoints([-3, -64, 23], [-13, -32, 23]),
      elbowOut: 8,
      protraction: [0, -3],
      thumb: 'outward',
    },
    traces: [],
    thumbnailProgress: 0.9,
  },
  'pendlay-row': {
    ...barbellRow,
    root: { shank: 7, thigh: 46 },
    lean: 83,
    arms: {
      grip: [[9, 13, 13], [PLATE_RADIUS, 70], 33],
      space: 'world',
      elbowOut: 45,
      protraction: [3, -3],
      thumb: 'inward',
    },
  },
  't-bar-row': {
    ...barbellRow,
    camera: [-24, 10],
    lean: 54,
    legs: { sole: [0, 0, 22], toeOut: 14 },
    arms: { ...machineRow.arms, grip: moveAlongArc(T_BAR_ARC), elbowOut: 32 },
    equipment: [
      createLandmine({ pivot: [-135, 5, 0], hold: tBarHold, plateOffset: 24 }),
      mirrorProps((side) => [
        createHandle(side, 13),
        createFrameTube([createJointAnchor('grip', side), tBarHold], {
          radius: 1.1,
          color: PALETTE.steel,
          coveredBy: [`forearm-${side}`],
        }),
      ]),
    ],
    traces: [],
  },
  'dumbbell-bent-over-row': {
    ...barbellRow,
    camera: [-26, 10],
    arms: { ...HANGING_ROW_ARM, thumb: [0.6, 1, 0] },
    equipment: [createDumbbells()],
    traces: [],
  },
  'one-arm-dumbbell-row': {
    camera: [-18, 10],
    root: { knees: [0, BENCH_HEIGHT + KNEELING_KNEE_OFFSET, 0], hipFlexion: 88 },
    lean: 76,
    neck: -8,
    legs: { sole: [-10, 0, 26], toeOut: 12 },
    leftLeg: { ...KNEELING_LEG, hip: 88, knee: 102, plantarFlexion: 35 },
    arms: { ...HANGING_ROW_ARM, grip: moveThroughPoints([3, -62, 22], [-21, -21, 25]), thumb: [0.25, 1, 0] },
    leftArm: { palm: [48, BENCH_HEIGHT, -14] },
    equipment: [createFlatBench({ top: [18, BENCH_HEIGHT, -10], length: 108 }), createDumbbell()],
    workingSide: 'right',
    thumbnailProgress: 0.95,
  },
  'kettlebell-row': {
    ...SUPPORTED_HINGE,
    camera: [-18, 10],
    arms: HANGING_ROW_ARM,
    equipment: [createKettlebell('right')],
    workingSide: 'right',
  },
  'chest-supported-row': {
    camera: [-22, 10],
    root: { pelvis: [0, 74, 0] },
    lean: 52,
    neck: -4,
    legs: { sole: [-62, 0, 15], heelRaise: 45 },
    arms: { ...HANGING_ROW_ARM, grip: moveThroughPoints([1, -62, 24], [-15, -27, 28]), thumb: [0.7, 1, 0] },
    equipment: [
      createBodyPad({ segment: 'torso', face: 'front', stations: [0, 46], width: 26 }),
      createFrameTube([
        [-22, FRAME_RADIUS, 0],
        [52, FRAME_RADIUS, 0],
      ]),
      createDumbbells(),
    ],
  },
  'seated-cable-row': {
    ...cableRow,
    secondCamera: [-52, 26],
    mistake: {
      ...LOWER_BACK_FAULT,
      camera: [-14, 6],
      root: { pelvis: [0, 37 + SEATED_HIP_OFFSET, 0] },
      lean: [20, -42],
      neck: [0, 16],
      arms: { ...cableRow.arms, grip: moveThroughPoints([76, 70, 7], [-2, 76, 7]) },
    },
  },
  'wide-grip-cable-row': {
    ...cableRow,
    camera: [-46, 14],
    arms: { ...cableRow.arms, grip: moveThroughPoints([70, 78, 36], [14, 83, 36]), elbowOut: 48, thumb: 'inward' },
    equipment: [createRowStation('wideBar')],
  },
  'one-arm-cable-row': {
    ...cableRow,
    ...RIGHT_ARM_ONLY,
    lean: [6, -2],
    arms: { ...cableRow.arms, grip: moveThroughPoints([68, 72, 12], [12, 69, 21]), elbowOut: 10 },
    equipment: [createRowStation('handle')],
  },
  'machine-row': machineRow,
  'iso-lateral-row': {
    ...machineRow,
    arms: { ...machineRow.arms, grip: moveAlongArc(ISO_LATERAL_ROW_ARC) },
    equipment: [
      CHEST_SUPPORTED_SEAT,
      createLeverMachine(ISO_LATERAL_ROW_ARC, { halfWidth: 37, columnX: 92, plateFraction: 0.45 }),
    ],
  },
  'machine-high-row': {
    ...machineRow,
    legs: SEATED.legs,
    arms: { ...machineRow.arms, grip: moveAlongArc(HIGH_ROW_ARC), elbowOut: 25, thumb: 'inward' },
    equipment: [
      CHEST_SUPPORTED_SEAT,
      createThighRestraint(),
      createLeverMachine(HIGH_ROW_ARC, { halfWidth: 42, columnX: -44, plateFraction: -0.3 }),
    ],
    thumbnailProgress: 0.3,
  },
  'machine-low-row': {
    ...machineRow,
    lean: 12,
    legs: { ...SEATED.legs, sole: [31, 0, 24] },
    arms: { ...machineRow.arms, grip: moveAlongArc(LOW_ROW_ARC), elbowOut: 12 },
    equipment: [
      CHEST_SUPPORTED_SEAT,
      createLeverMachine(LOW_ROW_ARC, { halfWidth: 40, columnX: 92, plateFraction: 0.5 }),
    ],
  },
  'band-row': {
    camera: [-26, 12],
    root: { pelvis: [0, FLOOR_HIP_HEIGHT, 0] },
    lean: [3, -4],
    legs: { ankle: [82, 9.5, 10], footPitch: 72 },
    arms: { ...cableRow.arms, grip: moveThroughPoints([62, 34, 17], [12, 34, 21]), elbowOut: 12 },
    equipment: [createBandUnderFeet()],
  },
  'inverted-row': {
    camera: [-24, 6],
    root: { pivot: 'feet' },
    lean: [-79.7, -59.5],
    legs: { sole: [0, 0, 10], toeRaise: [62, 50] },
    arms: { grip: [-109, 90, 31], space: 'world', elbowOut: 40, protraction: [3, -3], thumb: 'inward' },
    equipment: [createPullUpBar()],
  },
  'floor-elbow-row': {
    ...SUPINE_ON_FLOOR,
    camera: [-6, 3],
    lean: [-90, -72],
    neck: [-8, -4],
    arms: {
      upperArm: moveThroughPoints([17.5, -8, 24.3], [18.5, -13.9, 20.6], [19.2, -19.8, 14]),
      forearm: [0, 1, 0],
      space: 'shoulders',
      protraction: [0, -4],
    },
    thumbnailProgress: 1,
  },
};
