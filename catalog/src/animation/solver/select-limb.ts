import type { ArmMotion, LegMotion, Motion } from '../motion/motion';
import { Sampler } from './sampler';
import { SIGN_BY_SIDE, type Side } from './skeleton';

/** The motion of one limb, with the sampler that applies its mirroring and phase offset. */
export interface LimbInput<LimbMotion> {
  side: Side;
  motion: LimbMotion;
  sampler: Sampler;
}

/** Returns the side that `arms` and `legs` describe: the right, except in a mirrored repetition. */
export const getLeadingSide = (sampler: Sampler): Side => (sampler.zSign > 0 ? 'right' : 'left');

function selectLimb<LimbMotion>(
  [leading, trailing]: [LimbMotion, LimbMotion | undefined],
  phase: number | undefined,
  side: Side,
  sampler: Sampler,
): LimbInput<LimbMotion> {
  if (side === getLeadingSide(sampler)) return { side, motion: leading, sampler };
  const progress = phase ? (sampler.progress + phase) % 1 : sampler.progress;
  const zSign = trailing ? sampler.zSign : SIGN_BY_SIDE[side];
  return { side, motion: trailing ?? leading, sampler: new Sampler(progress, zSign, sampler.isPeriodic) };
}

export function selectLeg(motion: Motion, side: Side, sampler: Sampler): LimbInput<LegMotion> {
  return selectLimb([motion.legs, motion.leftLeg], motion.leftPhase, side, sampler);
}

export function selectArm(motion: Motion, side: Side, sampler: Sampler): LimbInput<ArmMotion> {
  return selectLimb([motion.arms, motion.leftArm], motion.leftPhase, side, sampler);
}
