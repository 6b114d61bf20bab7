import { scaleVector, ZERO, type Vector } from '../geometry/vector';
import type { Motion } from '../motion/motion';
import { Sampler } from './sampler';
import { selectArm, selectLeg } from './select-limb';
import type { Side, Skeleton, Trunk } from './skeleton';
import { computeStraighteningOffset, solveArm } from './solve-arm';
import { solveLeg } from './solve-leg';
import { solveTrunk } from './solve-trunk';

/** Implements an arm's `straight` option. The offset found at one end of the motion fades out towards the other. */
function computeGripOffset(motion: Motion, side: Side, sampler: Sampler, trunk: Trunk): Vector {
  const input = selectArm(motion, side, sampler);
  const arm = input.motion;
  if (!('grip' in arm) || !arm.straight) return ZERO;
  if (arm.straight === 'always') return computeStraighteningOffset({ ...input, motion: arm }, trunk);
  const progress = arm.straight === 'start' ? 0 : 1;
  const offset = computeStraighteningOffset(
    { side, motion: arm, sampler: new Sampler(progress, input.sampler.zSign, false) },
    solveTrunk(motion, new Sampler(progress, sampler.zSign, false)),
  );
  return scaleVector(offset, 1 - Math.abs(sampler.progress - progress));
}

/** Negative `progress` solves the mirror image. Throws a `RangeError` if a target is out of reach. */
export function solveSkeleton(motion: Motion, progress: number, isPeriodic = false): Skeleton {
  const sampler = new Sampler(Math.abs(progress), progress < 0 ? -1 : 1, isPeriodic);
  try {
    const trunk = solveTrunk(motion, sampler);
    const solveSide = (side: Side) => ({
      ...solveLeg(selectLeg(motion, side, sampler), trunk.pelvis),
      ...solveArm(selectArm(motion, side, sampler), trunk, computeGripOffset(motion, side, sampler, trunk)),
    });
    return { ...trunk, right: solveSide('right'), left: solveSide('left') };
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    throw new RangeError(`at progress ${progress.toFixed(2)}, ${error.message}`, { cause: error });
  }
}
