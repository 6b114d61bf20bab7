import { alignAnchor, createJointAnchor, offsetAnchor, type Anchor } from '../equipment/anchors';
import { createShaftParts, getBarLine } from '../equipment/bars';
import { combineProps, freezeProp, mirrorProps } from '../equipment/compose';
import { createPlate } from '../equipment/free-weights';
import {
  createBlock,
  createBox,
  createFootPlatform,
  createFrameTube,
  createPost,
  FRAME_RADIUS,
} from '../equipment/machine-parts';
import type { Prop } from '../equipment/prop';
import { cosDegrees, sinDegrees } from '../geometry/scalar';
import { Z_AXIS, type Vector } from '../geometry/vector';
import type { PoseTable } from '../motion/pose';
import { PALETTE } from '../scene/palette';
import { FOOT_STATIONS } from '../solver/skeleton';

const BELT_HEIGHT = 12;
const CRANK_AXLE: Vector = [22, 30, 0];
const CRANK_LENGTH = 16;
const ROPE_RADIUS = 98;

function createRower(): Prop {
  const flywheel: Vector = [68, 46, 0];
  return combineProps(
    createFrameTube([[-112, 27, 0], [-16, 27, 0], [16, 27, 0], flywheel]),
    createPost([-112, 27, 0]),
    createPost([60, 40, 0]),
    createBlock({ top: offsetAnchor(createJointAnchor('hip'), [-3, -10.5, 0]), size: [24, 5, 30] }),
    freezeProp(createFootPlatform({ length: 36, width: 40 }), 1),
    createPlate({ center: offsetAnchor(flywheel, [0, 0, 9]), axis: Z_AXIS, radius: 24, thickness: 12 }),
    createFrameTube([[56, 64, 0], createJointAnchor('grip')], {
      name: 'chain',
      role: 'loose',
      radius: 0.5,
      color: PALETTE.steel,
    }),
    (context) => createShaftParts(getBarLine(context), 26),
  );
}

/** The right pedal is at the top at progress 0. */
function locatePedal(progress: number, z = 0): Vector {
  const angle = 360 * progress;
  return [CRANK_AXLE[0] + CRANK_LENGTH * sinDegrees(angle), CRANK_AXLE[1] + CRANK_LENGTH * cosDegrees(angle), z];
}

function createBike(): Prop {
  const flywheel: Vector = [72, 30, 0];
  const stem: Vector = [56, 106, 0];
  return combineProps(
    createFrameTube([[-8, 88, 0], CRANK_AXLE, [62, 76, 0]]),
    createFrameTube([CRANK_AXLE, [-22, FRAME_RADIUS, 0], [80, FRAME_RADIUS, 0], flywheel, stem]),
    ...[-22, 80].map((x) => createPost([x, FRAME_RADIUS + 1, 0], [0, 0, 24])),
    createBlock({ top: [-13, 95.5, 0], size: [22, 5, 5] }),
    createPlate({ center: offsetAnchor(flywheel, [0, 0, -5]), axis: Z_AXIS, radius: 22 }),
    mirrorProps((side, sign) => {
      const createPedalAnchor =
        (z: number): Anchor =>
        ({ progress }) =>
          locatePedal(progress + (1 - sign) / 4, z * sign);
      return [
        createFrameTube([alignAnchor(CRANK_AXLE, { z: 5 * sign }), createPedalAnchor(5)], {
          radius: 1.5,
          color: PALETTE.steel,
        }),
        createBlock({ top: createPedalAnchor(13), size: [10, 2.5, 12] }),
        createFrameTube([stem, [56, 112, 20 * sign], [72, 114, 20 * sign]], {
          radius: 1.8,
          color: PALETTE.iron,
          coveredBy: [`forearm-${side}`],
        }),
      ];
    }),
  );
}

/** Each half of the rope rotates about the line through the grips, and passes under the feet at progress 0.25. */
function createJumpRope(): Prop {
  const profile = [
    [0, 42],
    [0.45, 41],
    [0.82, 28],
    [0.97, 12],
    [1, 0],
  ] as const;
  return mirrorProps((_side, sign) => {
    const points = profile.map(([fraction, z]): Anchor => ({ body, progress }) => {
      const [x, y] = body.right.hand.end;
      const radius = fraction * ROPE_RADIUS;
      return [x + 0.8 * radius * cosDegrees(360 * progress), y - radius * sinDegrees(360 * progress), z * sign];
    });
    return [createFrameTube(points, { name: 'rope', role: 'loose', radius: 0.7, color: PALETTE.band, isSmooth: true })];
  });
}

export const poses: PoseTable = {
  'treadmill-run': {
    camera: [-14, 6],
    root: { pelvis: [0, { 0: 101, 0.15: 98, 0.4: 104, 0.5: 101, 0.65: 98, 0.9: 104, 1: 101 }, 0] },
    lean: 7,
    neck: -5,
    legs: {
      sole: [
        { 0: 20, 0.18: -12, 0.36: -46, 0.48: -60, 0.7: -22, 0.9: 25, 1: 20 },
        { 0: BELT_HEIGHT, 0.36: BELT_HEIGHT, 0.6: 42, 0.9: 20, 1: BELT_HEIGHT },
        8,
      ],
      heelRaise: { 0: 0, 0.16: 0, 0.36: 45, 0.56: 95, 0.9: 0, 1: 0 },
    },
    arms: { elevation: { 0: -36, 0.4: 24, 0.9: -42, 1: -36 }, abduction: 9, rotation: -12, elbow: [82, 102, 82] },
    leftPhase: 0.5,
    isAirborne: true,
    equipment: [
      createBox([2, BELT_HEIGHT, 0], 160, 60),
      mirrorProps((_side, sign) => [
        createFrameTube([
          [76, BELT_HEIGHT, 33 * sign],
          [66, 112, 33 * sign],
          [38, 108, 33 * sign],
        ]),
      ]),
      createBlock({ top: [68, 124, 0], size: [26, 6, 66], tilt: 50 }),
    ],
    thumbnailProgress: 0.85,
  },
  'rowing-machine': {
    camera: [0, 0],
    root: { pelvis: [{ 0: -44, 0.65: -82, 1: -83.5 }, 46, 0] },
    lean: { 0: 18, 0.35: 17, 0.8: -20, 1: -22 },
    neck: [-12, 10],
    legs: { ankle: [0, 26, 12], footPitch: 44, plantarFlexion: { 0: 12, 0.25: 0, 1: 0 } },
    arms: {
      grip: [{ 0: 62, 0.6: 61, 1: 22 }, { 0: -23, 0.6: -24, 1: -14 }, 23],
      space: 'shoulders',
      protraction: { 0: 2, 0.6: 2, 1: -2 },
      elbowOut: 25,
      thumb: 'inward',
    },
    equipment: [createRower()],
    thumbnailProgress: 0.4,
  },
  'stationary-bike': {
    camera: [0, 0],
    root: { pelvis: [-8, 106, 0] },
    lean: 28,
    neck: -16,
    legs: {
      sole: [(progress) => locatePedal(progress)[0] - FOOT_STATIONS.ball, (progress) => locatePedal(progress)[1], 13],
      heelRaise: 14,
    },
    arms: { grip: [60, 112.5, 20], space: 'world' },
    leftPhase: 0.5,
    equipment: [createBike()],
    thumbnailProgress: 0.2,
  },
  'jump-rope': {
    camera: [-48, 6],
    root: { shank: { 0: 7, 0.25: 5, 0.5: 7, 0.75: 19, 1: 7 }, thigh: { 0: 4, 0.25: 5, 0.5: 5, 0.75: 16, 1: 4 } },
    lean: 3,
    legs: { sole: [0, { 0: 0, 0.25: 8, 0.5: 0, 1: 0 }, 8], heelRaise: { 0: 28, 0.5: 28, 0.75: 9, 1: 28 } },
    arms: {
      grip: [(progress) => 16 + 2 * cosDegrees(360 * progress), (progress) => -50 - 2 * sinDegrees(360 * progress), 42],
      space: 'shoulders',
      pole: [-1, 0, -0.2],
    },
    equipment: [createJumpRope()],
    isAirborne: true,
    thumbnailProgress: 0.25,
  },
  'jumping-jack': {
    camera: [-72, 5],
    root: { shank: [16, 3, 14, 3, 16], thigh: [14, 2, 14, 2, 14] },
    legs: {
      sole: [
        0,
        { 0: 0, 0.1: 0, 0.25: 7, 0.4: 0, 0.6: 0, 0.75: 7, 0.9: 0, 1: 0 },
        { 0: 8, 0.1: 8, 0.4: 38, 0.6: 38, 0.9: 8, 1: 8 },
      ],
      heelRaise: [6, 26, 6, 26, 6],
      toeOut: [6, 18, 6],
    },
    arms: { elevation: [10, 162, 10], plane: 84, rotation: 90, elbow: [4, 24, 4], isHandOpen: true },
    isAirborne: true,
    thumbnailProgress: 0.375,
  },
  'mountain-climber': {
    camera: [10, 3],
    root: { shoulders: [0, 60, 0] },
    lean: [83, 90, 83, 90, 83],
    neck: -8,
    legs: {
      sole: [{ 0: -143, 0.5: -80, 1: -143 }, { 0: 0, 0.1: 0, 0.28: 5, 0.5: 3, 0.72: 5, 0.9: 0, 1: 0 }, 9],
      heelRaise: [70, 88, 70],
    },
    arms: { palm: [0, 0, 23] },
    leftPhase: 0.5,
    thumbnailProgress: 0.5,
  },
};
