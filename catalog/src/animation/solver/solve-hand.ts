import { pitchFrame, transformDirection, WORLD_FRAME, type Frame } from '../geometry/frame';
import {
  addScaled,
  crossVectors,
  normalizeVector,
  rejectAxis,
  rotateToward,
  scaleVector,
  type Vector,
} from '../geometry/vector';
import type { ArmMotion, SupportingArm } from '../motion/motion';
import type { LimbInput } from './select-limb';
import { FOREARM_LENGTH, SIGN_BY_SIDE, WRIST_TO_GRIP, type Arm, type Bone } from './skeleton';
import { createBone, flexOrientation } from './two-bone-chain';

/** Returns the axes of the surface under a flat hand: `up` is its normal. */
export const getPalmSurface = ({ isOnWall }: SupportingArm): Frame => pitchFrame(WORLD_FRAME, isOnWall ? -90 : 0);

export function getWristExtension({ motion, sampler }: LimbInput<ArmMotion>): number {
  return 'grip' in motion ? sampler.getNumber(motion.wristExtension) : 0;
}

function computeHandleAxis({ side, motion, sampler }: LimbInput<ArmMotion>, forearm: Bone, chest: Frame): Vector {
  const { thumb } = motion;
  if (thumb === undefined) return rotateToward(forearm.anterior, forearm.lateral, sampler.getNumber(motion.supination));
  if (typeof thumb === 'string') return scaleVector(chest.right, SIGN_BY_SIDE[side] * (thumb === 'outward' ? 1 : -1));
  return normalizeVector(transformDirection(chest, sampler.getVector(thumb)));
}

/** Completes an arm from its solved chain, whose distal bone may extend past the wrist to the grip. */
export function attachHand(input: LimbInput<ArmMotion>, [upperArm, distal]: [Bone, Bone], chest: Frame): Arm {
  const { side, motion, sampler } = input;
  const sign = SIGN_BY_SIDE[side];
  const forearm = { ...distal, end: addScaled(distal.start, distal.axis, FOREARM_LENGTH) };
  if ('palm' in motion) {
    const { forward, up, right } = getPalmSurface(motion);
    const axis = rotateToward(forward, right, sign * sampler.getNumber(motion.fingersOut));
    const anterior = scaleVector(crossVectors(up, axis), sign);
    const hand = createBone(side, forearm.end, WRIST_TO_GRIP, { axis, anterior });
    return { upperArm, forearm, hand, handShape: 'planted', isWristRigid: false, handleAxis: anterior };
  }
  const handleAxis = computeHandleAxis(input, forearm, chest);
  const extended = flexOrientation(forearm, getWristExtension(input));
  const anterior = normalizeVector(rejectAxis(handleAxis, extended.axis), extended.anterior);
  const palmNormal = scaleVector(crossVectors(anterior, extended.axis), sign);
  const axis = rotateToward(extended.axis, palmNormal, 'elbow' in motion ? sampler.getNumber(motion.wristFlexion) : 0);
  return {
    upperArm,
    forearm,
    hand: createBone(side, forearm.end, WRIST_TO_GRIP, { axis, anterior }),
    handShape: motion.isHandOpen ? 'open' : 'fist',
    isWristRigid: !('wristFlexion' in motion || 'wristExtension' in motion),
    handleAxis,
  };
}
