import { clamp } from 'es-toolkit/math';

import { transformDirection, transformPoint, WORLD_FRAME, type Frame } from '../geometry/frame';
import { atan2Degrees, cosDegrees, sinDegrees } from '../geometry/scalar';
import {
  addVectors,
  addScaled,
  crossVectors,
  dotVectors,
  getDirection,
  measureAngle,
  measureDistance,
  measureLength,
  normalizeVector,
  rejectAxis,
  rotateToward,
  rotateVector,
  scaleVector,
  setHeight,
  subtractVectors,
  ZERO,
  type Vector,
} from '../geometry/vector';
import type { AngledArm, ArmMotion, DirectedArm, ElbowOptions, GrippingArm } from '../motion/motion';
import type { LimbInput } from './select-limb';
import {
  FOREARM_LENGTH,
  SHOULDER_HALF_WIDTH,
  SIGN_BY_SIDE,
  UPPER_ARM_LENGTH,
  WRIST_TO_GRIP,
  type Arm,
  type Bone,
  type Trunk,
} from './skeleton';
import { attachHand, getPalmSurface, getWristExtension } from './solve-hand';
import {
  buildChain,
  computeCathetus,
  computeHingePole,
  computeSpan,
  flexOrientation,
  solveChain,
  type Chain,
} from './two-bone-chain';

const GRIP_LENGTHS = [UPPER_ARM_LENGTH, FOREARM_LENGTH + WRIST_TO_GRIP] as const;
const STRAIGHT_ELBOW_FLEXION = 5;
const STRAIGHT_ARM_SPAN = computeSpan(GRIP_LENGTHS, STRAIGHT_ELBOW_FLEXION);
const PLANTED_WRIST_HEIGHT = 2.6;
/** How far the shoulder girdle follows a target that the arm alone cannot reach. */
const MAX_SHOULDER_TRAVEL = 2;

type TargetedArm = Exclude<ArmMotion, AngledArm | DirectedArm>;

function getSpaceFrame(space: GrippingArm['space'], trunk: Trunk): Frame {
  if (space === 'world') return WORLD_FRAME;
  return space === 'shoulders' ? { ...WORLD_FRAME, origin: trunk.chest.origin } : trunk[space];
}

/** The scapula rotates upward as `reach`, the vector from the chest to the hand, points overhead. */
function locateShoulder({ side, motion, sampler }: LimbInput<ArmMotion>, chest: Frame, reach: Vector): Vector {
  const overhead = motion.isShoulderFixed ? 0 : clamp(dotVectors(reach, chest.up) / 50, 0, 1);
  return transformPoint(chest, [
    sampler.getNumber(motion.protraction),
    sampler.getNumber(motion.shrug) + 3 * overhead,
    (SHOULDER_HALF_WIDTH - overhead) * SIGN_BY_SIDE[side],
  ]);
}

function locateTarget(input: LimbInput<TargetedArm>, trunk: Trunk): Vector {
  const { motion, sampler } = input;
  if ('grip' in motion) return transformPoint(getSpaceFrame(motion.space, trunk), sampler.getVector(motion.grip));
  if ('palm' in motion) {
    return addScaled(sampler.getVector(motion.palm), getPalmSurface(motion).up, PLANTED_WRIST_HEIGHT);
  }
  const shoulder = locateShoulder(input, trunk.chest, ZERO);
  const level = sampler.getVector([motion.hang[0], shoulder[1], motion.hang[1]]);
  return setHeight(level, shoulder[1] - computeCathetus(STRAIGHT_ARM_SPAN, measureDistance(shoulder, level)));
}

/** Returns the offset of the grip target that straightens the arm and keeps the grip width. */
export function computeStraighteningOffset(input: LimbInput<GrippingArm>, trunk: Trunk): Vector {
  const target = locateTarget(input, trunk);
  const reach = subtractVectors(
    target,
    locateShoulder(input, trunk.chest, subtractVectors(target, trunk.chest.origin)),
  );
  const { right } = getSpaceFrame(input.motion.space, trunk);
  const sagittal = rejectAxis(reach, right);
  return scaleVector(
    normalizeVector(sagittal),
    computeCathetus(STRAIGHT_ARM_SPAN, dotVectors(reach, right)) - measureLength(sagittal),
  );
}

function computePole({ motion, sampler }: LimbInput<ElbowOptions>, chain: Chain, target: Vector, chest: Frame): Vector {
  if (motion.elbowToward) return subtractVectors(sampler.getVector(motion.elbowToward), chain.start);
  const hingePole = computeHingePole(chain, target, chest.right, sampler.getNumber(motion.elbowOut ?? 15));
  if (motion.pole === undefined) return hingePole;
  // The hinge pole takes over as the arm approaches vertical, where "below" is undefined.
  if (motion.pole === 'belowGrip') return addScaled([0, -1, 0], hingePole, 0.2);
  return transformDirection(chest, sampler.getVector(motion.pole));
}

function solveTargetedArm(input: LimbInput<TargetedArm>, trunk: Trunk, targetOffset: Vector): [Bone, Bone] {
  const isPlanted = 'palm' in input.motion;
  const wristExtension = getWristExtension(input);
  const elbowToGrip = computeSpan([FOREARM_LENGTH, WRIST_TO_GRIP], wristExtension);
  const lengths = [UPPER_ARM_LENGTH, isPlanted ? FOREARM_LENGTH : elbowToGrip] as const;
  const authoredTarget = locateTarget(input, trunk);
  const reach = 'hang' in input.motion ? ZERO : subtractVectors(authoredTarget, trunk.chest.origin);
  const shoulder = locateShoulder(input, trunk.chest, reach);
  const target = addVectors(authoredTarget, targetOffset);
  const shortfall = measureDistance(shoulder, target) - computeSpan(lengths, STRAIGHT_ELBOW_FLEXION);
  const start = addScaled(shoulder, getDirection(shoulder, target), clamp(shortfall, 0, MAX_SHOULDER_TRAVEL));
  const chain: Chain = { side: input.side, start, lengths, flexionSign: 1 };
  const pole = computePole(input, chain, target, trunk.chest);
  const [upperArm, distal] = solveChain(chain, target, pole, isPlanted ? 'wrist' : 'grip');
  // `distal` runs from the elbow to the grip. An extended wrist lies off that line, so the elbow flexes less.
  const forearmOffset = atan2Degrees(
    WRIST_TO_GRIP * sinDegrees(wristExtension),
    FOREARM_LENGTH + WRIST_TO_GRIP * cosDegrees(wristExtension),
  );
  return [upperArm, { ...distal, ...flexOrientation(distal, -forearmOffset) }];
}

function buildAngledArm(input: LimbInput<AngledArm>, trunk: Trunk): [Bone, Bone] {
  const { side, motion, sampler } = input;
  const sign = SIGN_BY_SIDE[side];
  const { forward, up, right } = getSpaceFrame(motion.space ?? 'chest', trunk);
  const swingAxis = crossVectors(rotateToward(forward, right, sign * sampler.getNumber(motion.plane)), up);
  const elevation = sampler.getNumber(motion.elevation);
  const swungAnterior = rotateVector(forward, swingAxis, elevation);
  const swungAxis = rotateVector(scaleVector(up, -1), swingAxis, elevation);
  const axis = rotateVector(swungAxis, swungAnterior, -sign * sampler.getNumber(motion.abduction));
  const anterior = rotateVector(swungAnterior, axis, sign * sampler.getNumber(motion.rotation));
  const start = locateShoulder(input, trunk.chest, scaleVector(axis, STRAIGHT_ARM_SPAN));
  return buildChain(
    { side, start, lengths: GRIP_LENGTHS, flexionSign: 1 },
    { axis, anterior },
    sampler.getNumber(motion.elbow),
  );
}

function buildDirectedArm(input: LimbInput<DirectedArm>, trunk: Trunk): [Bone, Bone] {
  const { side, motion, sampler } = input;
  const frame = getSpaceFrame(motion.space ?? 'chest', trunk);
  const axis = normalizeVector(transformDirection(frame, sampler.getVector(motion.upperArm)));
  const forearmAxis = transformDirection(frame, sampler.getVector(motion.forearm));
  const start = locateShoulder(input, trunk.chest, scaleVector(axis, STRAIGHT_ARM_SPAN));
  return buildChain(
    { side, start, lengths: GRIP_LENGTHS, flexionSign: 1 },
    { axis, anterior: normalizeVector(rejectAxis(forearmAxis, axis)) },
    measureAngle(axis, forearmAxis),
  );
}

export function solveArm(input: LimbInput<ArmMotion>, trunk: Trunk, targetOffset: Vector = ZERO): Arm {
  const { motion } = input;
  if ('forearm' in motion) return attachHand(input, buildDirectedArm({ ...input, motion }, trunk), trunk.chest);
  const bones =
    'elbow' in motion
      ? buildAngledArm({ ...input, motion }, trunk)
      : solveTargetedArm({ ...input, motion }, trunk, targetOffset);
  return attachHand(input, bones, trunk.chest);
}
