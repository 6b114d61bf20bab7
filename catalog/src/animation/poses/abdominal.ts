import {
  alignAnchor,
  createJointAnchor,
  createSurfaceAnchor,
  createTrunkAnchor,
  findPivot,
  freezeAnchor,
  offsetAnchor,
} from '../equipment/anchors';
import { createBodyPad, createInclineBench, createLyingBench } from '../equipment/benches';
import { createCableTower, createWeightStack } from '../equipment/cable-tower';
import { combineProps, freezeProp, mirrorProps } from '../equipment/compose';
import { createDumbbell } from '../equipment/free-weights';
import {
  createFrameTube,
  createHandle,
  createLever,
  createPadPart,
  createPost,
  createRoller,
  ROLLER_RADIUS,
} from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { createPullUpBar } from '../equipment/stations';
import { WORLD_FRAME } from '../geometry/frame';
import type { Pose, PoseTable } from '../motion/pose';
import {
  ARMS_AT_SIDES,
  ARMS_CROSSED,
  FLOOR_HIP_HEIGHT,
  KNEELING_KNEE_OFFSET,
  KNEELING_LEG,
  STANDING,
  SUPINE_ON_FLOOR,
} from '../motion/presets';
import { PALETTE } from '../scene/palette';
import { createArmsOnFloor } from './shared/lower-body-postures';

const ankleRoller = freezeAnchor(createSurfaceAnchor({ segment: 'shank', station: 33, face: 'front' }, ROLLER_RADIUS));

const crunch = {
  ...SUPINE_ON_FLOOR,
  camera: [14, 24],
  spine: { flexion: [0, 44] },
  neck: [-8, 8],
  arms: ARMS_CROSSED,
  thumbnailProgress: 1,
} satisfies Pose;

const hangingKneeRaise = {
  camera: [28, 4],
  root: { shoulders: [[-1, -9], [159, 159.6], 0] },
  lean: [0, -12, -38],
  spine: { flexion: [0, 8, 30] },
  legs: { hip: [2, 56, 80], knee: [6, 108], abduction: -2, plantarFlexion: 22 },
  arms: { grip: [0, 226, 25], space: 'world', pole: [0.5, 0, 1], thumb: 'inward' },
  equipment: [createPullUpBar()],
  thumbnailProgress: 0.8,
} satisfies Pose;

function createDeclineBench(): Prop {
  const kneeRoller = freezeAnchor(createSurfaceAnchor({ segment: 'thigh', station: 31, face: 'back' }, ROLLER_RADIUS));
  return combineProps(
    createLyingBench(),
    createRoller(kneeRoller),
    createPost(ankleRoller),
    createRoller(ankleRoller),
    createFrameTube([[8, 48, 0], kneeRoller, ankleRoller], { radius: 2 }),
  );
}

/** A lever with a back pad and two handles, which pivots beside the waist. */
function createCrunchMachine(): Prop {
  const leverEnd = createTrunkAnchor('chest', [-20, 0, -42]);
  const pivot = findPivot(leverEnd);
  return combineProps(
    createInclineBench({ backLength: 24, seatLength: 44 }),
    createBodyPad({ segment: 'torso', face: 'back', stations: [34, 52], isMoving: true }),
    createLever(pivot, leverEnd),
    createPost(offsetAnchor(pivot, [0, 0, -4]), [14, 0, 0]),
    mirrorProps((side, sign) => [
      createFrameTube(
        [
          leverEnd,
          createTrunkAnchor('chest', [-20, 0, 24 * sign]),
          createTrunkAnchor('chest', [-12, 9, 24 * sign]),
          createTrunkAnchor('chest', [8, 9, 24 * sign]),
          createTrunkAnchor('chest', [24, 0, 24 * sign]),
        ],
        { radius: 1.8, color: PALETTE.iron, coveredBy: [`forearm-${side}`] },
      ),
    ]),
    createRoller(ankleRoller),
    createFrameTube([[7, 30, 0], ankleRoller], { radius: 2 }),
    createWeightStack({ position: [-60, -16] }),
  );
}

/** A back pad and two forearm pads whose top is at `padHeight`. */
function createCaptainsChair(padHeight: number): Prop {
  const railHeight = padHeight - 8;
  return combineProps(
    freezeProp(createBodyPad({ segment: 'torso', face: 'back', stations: [9, 50], width: 32, isMoving: true })),
    createFrameTube([
      [-20, railHeight, -25],
      [-20, railHeight, 25],
    ]),
    mirrorProps((side, sign) => [
      () => [createPadPart('pad', { ...WORLD_FRAME, origin: [9, padHeight, 25 * sign] }, [32, 6, 12])],
      createHandle(side),
      createFrameTube(
        [
          [-20, railHeight, 25 * sign],
          alignAnchor(createJointAnchor('grip', side), { y: railHeight }),
          offsetAnchor(createJointAnchor('grip', side), [0, -8, 0]),
        ],
        { radius: 2 },
      ),
      createPost([-20, railHeight, 25 * sign], [42, 0, 0]),
    ]),
  );
}

const captainsChairKneeRaise = {
  ...hangingKneeRaise,
  root: { shoulders: [0, 166, 0] },
  lean: [0, -6, -26],
  spine: { flexion: [0, 6, 26] },
  legs: { ...hangingKneeRaise.legs, hip: [2, 56, 86] },
  arms: { upperArm: [0, -1, 0.2], forearm: [1, 0, 0], space: 'shoulders' },
  equipment: [createCaptainsChair(131.6)],
} satisfies Pose;

export const poses: PoseTable = {
  crunch,
  'sit-up': {
    ...crunch,
    camera: [14, 14],
    lean: { 0: -90, 0.25: -88, 1: -16 },
    spine: { flexion: { 0: 0, 0.35: 42, 1: 26 } },
    neck: [-8, 10, 0],
    legs: { ...SUPINE_ON_FLOOR.legs, sole: [60, 0, 12] },
    thumbnailProgress: 0.85,
  },
  'decline-crunch': {
    ...crunch,
    camera: [8, 14],
    root: { pelvis: [0, 64, 0] },
    lean: [-110, -108, -92],
    spine: { flexion: [0, 36, 50] },
    legs: { hip: [14, 16, 32], knee: 92, abduction: 2, plantarFlexion: 5 },
    equipment: [createDeclineBench()],
  },
  'cable-crunch': {
    camera: [18, 4],
    root: { knees: [0, KNEELING_KNEE_OFFSET, 0], hipFlexion: 52 },
    lean: 36,
    spine: { flexion: [-4, 68] },
    neck: [0, 10],
    legs: { ...KNEELING_LEG, hip: 52, knee: 110 },
    arms: { grip: [9, 19, 12], space: 'chest', pole: [1, -0.7, 0.1] },
    equipment: [createCableTower({ pulley: [76, 168, 0], attachment: 'rope' })],
    thumbnailProgress: 0.7,
  },
  'machine-crunch': {
    camera: [24, 5],
    root: { pelvis: [0, 62, 0] },
    lean: -4,
    spine: { flexion: [0, 54] },
    legs: { hip: 84, knee: 92, abduction: 4 },
    arms: { grip: [19, 3, 24], space: 'chest', pole: [0.2, -1, 0.5] },
    equipment: [createCrunchMachine()],
  },
  'reverse-crunch': {
    ...crunch,
    camera: [-4, 18],
    root: { shoulders: [0, FLOOR_HIP_HEIGHT, 0] },
    lean: [-90, -138],
    spine: { flexion: [0, 44] },
    neck: [-8, -3],
    legs: { hip: [90, 98], knee: 92, plantarFlexion: 20 },
    arms: createArmsOnFloor(0),
  },
  'lying-leg-raise': {
    ...SUPINE_ON_FLOOR,
    camera: [4, 22],
    legs: { hip: [6, 88], knee: 5, abduction: -2, plantarFlexion: 25 },
    arms: createArmsOnFloor(-50),
  },
  'hanging-knee-raise': hangingKneeRaise,
  'hanging-leg-raise': {
    ...hangingKneeRaise,
    legs: { ...hangingKneeRaise.legs, hip: [2, 44, 64], knee: 6 },
    thumbnailProgress: 0.9,
  },
  'captains-chair-knee-raise': captainsChairKneeRaise,
  'captains-chair-leg-raise': {
    ...captainsChairKneeRaise,
    legs: { ...hangingKneeRaise.legs, hip: [2, 44, 70], knee: 6 },
    thumbnailProgress: 0.9,
  },
  'russian-twist': {
    camera: [48, 18],
    root: { pelvis: [0, FLOOR_HIP_HEIGHT, 0] },
    lean: -35,
    spine: { rotation: [0, 58] },
    neck: 14,
    legs: { sole: [72, 0, 11], toeRaise: 35 },
    arms: { grip: [[42, 40], [-22, -32], 3.5], space: 'chest', elbowOut: 40 },
    thumbnailProgress: 1,
  },
  'bicycle-crunch': {
    ...crunch,
    camera: [20, 20],
    spine: { flexion: [30, 44], rotation: [0, 40] },
    neck: 6,
    legs: { hip: [90, 116], knee: [92, 108], plantarFlexion: 20 },
    leftLeg: { hip: [90, 22], knee: [92, 6], plantarFlexion: 20 },
    arms: { grip: [-2, 19, 10], space: 'chest', pole: [0.55, 0, 1], isHandOpen: true },
    thumbnailProgress: 1,
  },
  'cable-twist': {
    camera: [74, 14],
    root: { pelvis: [0, 89, 0] },
    turn: [-16, 20],
    lean: 4,
    spine: { rotation: [-34, 40] },
    legs: { sole: [0, 0, 30], toeOut: 16 },
    arms: { grip: [59, -17, 3.5], space: 'chest', protraction: 2, thumb: [0, 1, 0] },
    equipment: [createCableTower({ pulley: [22, 126, -98], attachment: 'doubleHandle' })],
    thumbnailProgress: 1,
  },
  'dumbbell-side-bend': {
    ...STANDING,
    camera: [100, 5],
    spine: { sideBend: [0, 32] },
    arms: { ...ARMS_AT_SIDES, abduction: [9, -1], elbow: 4 },
    leftArm: { grip: [-2, 19, -10], space: 'chest', pole: [0.2, 0, -1], isHandOpen: true },
    equipment: [createDumbbell()],
    workingSide: 'left',
    thumbnailProgress: 1,
  },
};
