import { clamp } from 'es-toolkit/math';

import { pitchFrame, rollFrame, transformPoint, WORLD_FRAME, yawFrame, type Frame } from '../geometry/frame';
import {
  addScaled,
  averageVectors,
  dotVectors,
  measureLength,
  normalizeVector,
  rotateToward,
  scaleVector,
  subtractVectors,
  X_AXIS,
  Y_AXIS,
  type Vector,
} from '../geometry/vector';
import type { Motion, Root } from '../motion/motion';
import type { Sampler } from './sampler';
import { getLeadingSide, selectArm, selectLeg } from './select-limb';
import {
  ANKLE_HEIGHT,
  FOOT_STATIONS,
  HIP_HALF_WIDTH,
  SHANK_LENGTH,
  SIDES,
  SIGN_BY_SIDE,
  THIGH_LENGTH,
  type Side,
  type Trunk,
} from './skeleton';
import { solveArm } from './solve-arm';
import { LEG_LENGTHS, placeFoot } from './solve-leg';
import { buildTrunk } from './spine';
import { computeCathetus, computeSpan } from './two-bone-chain';

const STRAIGHT_LEG_SPAN = computeSpan(LEG_LENGTHS, 5);
const MAX_PELVIS_DROP = 3;
const BISECTION_STEP_COUNT = 16;

export const locateMidFoot = (foot: Frame): Vector => transformPoint(foot, [FOOT_STATIONS.middle, -ANKLE_HEIGHT, 0]);

function findTargetFoot(motion: Motion, side: Side, sampler: Sampler): Frame | undefined {
  const leg = selectLeg(motion, side, sampler);
  return 'hip' in leg.motion ? undefined : placeFoot({ ...leg, motion: leg.motion }).foot;
}

function requireLeadingFoot(motion: Motion, sampler: Sampler): Frame {
  const foot = findTargetFoot(motion, getLeadingSide(sampler), sampler);
  if (!foot) throw new TypeError('this root or lean requires legs with a sole or ankle target, received joint angles');
  return foot;
}

function locateStandingPelvis(root: Extract<Root, { shank: unknown }>, ankle: Vector, sampler: Sampler): Vector {
  const shank = scaleVector(rotateToward(Y_AXIS, X_AXIS, sampler.getNumber(root.shank)), SHANK_LENGTH);
  const leg = addScaled(shank, rotateToward(Y_AXIS, X_AXIS, -sampler.getNumber(root.thigh)), THIGH_LENGTH);
  const pelvisZ = sampler.getMirroredNumber(root.pelvisZ);
  const lateralOffset = pelvisZ + HIP_HALF_WIDTH * sampler.zSign - ankle[2];
  const [x, y] = addScaled(ankle, normalizeVector(leg), computeCathetus(measureLength(leg), lateralOffset));
  return [x, y, pelvisZ];
}

/** Returns the pelvis position farthest along `direction` from the feet at which no leg is overextended. */
function locatePivotingPelvis(motion: Motion, direction: Vector, right: Vector, sampler: Sampler): Vector {
  requireLeadingFoot(motion, sampler);
  const bases = SIDES.flatMap((side) => {
    const foot = findTargetFoot(motion, side, sampler);
    return foot ? [addScaled(foot.origin, right, -HIP_HALF_WIDTH * SIGN_BY_SIDE[side])] : [];
  });
  const center = averageVectors(bases);
  const distances = bases.map((base) => {
    const offset = subtractVectors(base, center);
    const along = dotVectors(offset, direction);
    return along + computeCathetus(STRAIGHT_LEG_SPAN, computeCathetus(measureLength(offset), along));
  });
  return addScaled(center, direction, Math.min(...distances));
}

/** Lowers `pelvis` slightly if a foot below it is out of reach. */
function lowerPelvisToReach(motion: Motion, pelvis: Frame, sampler: Sampler): Vector {
  const excesses = SIDES.map((side) => {
    const foot = findTargetFoot(motion, side, sampler);
    if (!foot) return 0;
    const [x, y, z] = subtractVectors(transformPoint(pelvis, [0, 0, HIP_HALF_WIDTH * SIGN_BY_SIDE[side]]), foot.origin);
    return y - computeCathetus(STRAIGHT_LEG_SPAN, Math.hypot(x, z));
  });
  return addScaled(pelvis.origin, Y_AXIS, -clamp(Math.max(...excesses), 0, MAX_PELVIS_DROP));
}

function locatePelvis(motion: Motion, orientation: Frame, sampler: Sampler): Vector {
  const { root } = motion;
  if ('pelvis' in root)
    return lowerPelvisToReach(motion, { ...orientation, origin: sampler.getVector(root.pelvis) }, sampler);
  if ('shank' in root) return locateStandingPelvis(root, requireLeadingFoot(motion, sampler).origin, sampler);
  if ('shoulders' in root) {
    return subtractVectors(sampler.getVector(root.shoulders), buildTrunk(orientation, motion, sampler).chest.origin);
  }
  const direction = pitchFrame(orientation, -sampler.getNumber(root.hipFlexion)).up;
  if ('knees' in root) return addScaled(sampler.getVector(root.knees), direction, THIGH_LENGTH);
  return locatePivotingPelvis(motion, direction, orientation.right, sampler);
}

export function solveTrunk(motion: Motion, sampler: Sampler): Trunk {
  const heading = yawFrame(WORLD_FRAME, sampler.getMirroredNumber(motion.turn));
  const rolled = rollFrame(heading, sampler.getMirroredNumber(motion.roll));
  const buildLeaningTrunk = (degrees: number): Trunk => {
    const orientation = pitchFrame(rolled, degrees);
    return buildTrunk({ ...orientation, origin: locatePelvis(motion, orientation, sampler) }, motion, sampler);
  };
  /** `measureError` must increase from the lean `low` to the lean `high`. */
  const bisectLean = (goalName: string, low: number, high: number, measureError: (trunk: Trunk) => number): Trunk => {
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const middle = (low + high) / 2;
      if (measureError(buildLeaningTrunk(middle)) < 0) low = middle;
      else high = middle;
    }
    const trunk = buildLeaningTrunk(low);
    const error = Math.abs(measureError(trunk));
    if (error > 0.1)
      throw new RangeError(`lean ${goalName} is ${error.toFixed(1)} cm out of reach at ${low.toFixed(0)}°`);
    return trunk;
  };

  const leanToGrip = (goalName: string, x: number): Trunk => {
    const arm = selectArm(motion, getLeadingSide(sampler), sampler);
    return bisectLean(goalName, -25, 90, (trunk) => solveArm(arm, trunk).hand.end[0] - x);
  };

  const { lean } = motion;
  if (lean === 'balance') return leanToGrip('balance', locateMidFoot(requireLeadingFoot(motion, sampler))[0]);
  if (typeof lean === 'object' && 'gripX' in lean) return leanToGrip('gripX', sampler.getNumber(lean.gripX));
  if (typeof lean === 'object' && 'shoulderX' in lean) {
    const x = sampler.getNumber(lean.shoulderX);
    return bisectLean('shoulderX', -85, 85, ({ chest }) => chest.origin[0] - x);
  }
  if (typeof lean === 'object' && 'shoulderHeight' in lean) {
    const height = sampler.getNumber(lean.shoulderHeight);
    return bisectLean(
      'shoulderHeight',
      lean.facing === 'down' ? 175 : -175,
      0,
      ({ chest }) => chest.origin[1] - height,
    );
  }
  return buildLeaningTrunk(sampler.getNumber(lean));
}
