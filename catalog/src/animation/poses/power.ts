import { createKettlebell } from '../equipment/free-weights';
import { createBox } from '../equipment/machine-parts';
import type { PoseTable } from '../motion/pose';

const BOX_HEIGHT = 42;
const BOX_LANDING_X = 56;

/** One foot jumps onto the box, and steps back down between the progress values `liftOff` and `touchDown`. */
function createBoxJumpLeg(z: number, liftOff: number, touchDown: number) {
  const clear = liftOff + 0.4 * (touchDown - liftOff);
  return {
    sole: [
      { 0: 0, 0.15: 0, 0.25: 15, 0.35: BOX_LANDING_X, [liftOff]: BOX_LANDING_X, [clear]: 18, [touchDown]: 0, 1: 0 },
      {
        0: 0,
        0.15: 0,
        0.275: BOX_HEIGHT + 9,
        0.35: BOX_HEIGHT,
        [liftOff]: BOX_HEIGHT,
        [clear]: BOX_HEIGHT + 2,
        [touchDown]: 0,
        1: 0,
      },
      z,
    ],
    heelRaise: {
      0: 0,
      0.075: 0,
      0.15: 36,
      0.35: 0,
      [liftOff]: 0,
      [clear]: 22,
      [touchDown]: 26,
      [touchDown + 0.05]: 0,
      1: 0,
    },
    toeOut: 8,
  } as const;
}

export const poses: PoseTable = {
  'kettlebell-swing': {
    camera: [0, 0],
    root: { shank: [8, 2, 2, 2, 8], thigh: [32, 6, 2, 6, 32] },
    lean: [64, 8, -2, 8, 64],
    neck: [-18, 0, -18],
    legs: { sole: [0, 0, 27], toeOut: 16 },
    arms: {
      elevation: [-47, 26, 84, 26, -47],
      abduction: -13,
      elbow: 4,
      supination: -90,
      protraction: 3,
      space: 'shoulders',
    },
    equipment: [createKettlebell('center', 'forearm')],
    thumbnailProgress: 0.4,
  },
  'jump-squat': {
    camera: [0, 0],
    root: {
      pelvis: [
        { 0: -19, 0.32: 6, 0.68: 6, 1: -19 },
        { 0: 61, 0.15: 72, 0.32: 100, 0.5: 124, 0.68: 99, 0.85: 69, 1: 61 },
        0,
      ],
    },
    lean: { 0: 40, 0.35: 3, 0.65: 3, 1: 40 },
    neck: [-22, 0, -22],
    legs: {
      sole: [0, { 0: 0, 0.32: 0, 0.4: 16, 0.5: 24, 0.6: 16, 0.68: 0, 1: 0 }, 18],
      heelRaise: { 0: 0, 0.2: 0, 0.32: 38, 0.66: 34, 0.78: 0, 1: 0 },
      toeOut: 16,
    },
    arms: { elevation: [-44, 104, -44], abduction: 10, elbow: [12, 42, 12], space: 'shoulders' },
    isAirborne: true,
    thumbnailProgress: 0.05,
  },
  'box-jump': {
    camera: [0, 0],
    root: {
      pelvis: [
        { 0: -16, 0.15: 12, 0.375: 39, 0.5: 58, 0.7: 16, 0.9: 2, 1: -16 },
        { 0: 68, 0.15: 97.5, 0.275: 125, 0.375: 112, 0.5: 135.6, 0.7: 94, 0.9: 92, 1: 68 },
        0,
      ],
    },
    lean: { 0: 46, 0.175: 10, 0.375: 34, 0.5: 0, 0.7: 20, 0.875: 6, 1: 46 },
    neck: [-20, -2, -20],
    legs: createBoxJumpLeg(12, 0.725, 0.9),
    leftLeg: createBoxJumpLeg(-12, 0.5, 0.7),
    arms: { elevation: { 0: -46, 0.25: 75, 0.5: 6, 0.85: 0, 1: -46 }, abduction: 9, elbow: 20, space: 'shoulders' },
    equipment: [createBox([BOX_LANDING_X + 9, BOX_HEIGHT, 0])],
    isAirborne: true,
    thumbnailProgress: 0.3,
  },
};
