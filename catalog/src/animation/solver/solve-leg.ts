import { clamp } from 'es-toolkit/math';

import { pitchFrame, transformPoint, translateFrame, WORLD_FRAME, yawFrame, type Frame } from '../geometry/frame';
import { sinDegrees } from '../geometry/scalar';
import { addScaled, crossVectors, rotateVector, scaleVector, Y_AXIS } from '../geometry/vector';
import type { AngledLeg, LegMotion, PlantedLeg, ReachingLeg } from '../motion/motion';
import type { Sampler } from './sampler';
import type { LimbInput } from './select-limb';
import {
  ANKLE_HEIGHT,
  FOOT_STATIONS,
  HIP_HALF_WIDTH,
  SHANK_LENGTH,
  SIGN_BY_SIDE,
  THIGH_LENGTH,
  type Bone,
  type Leg,
} from './skeleton';
import { buildChain, computeHingePole, flexOrientation, solveChain, type Chain } from './two-bone-chain';

export const LEG_LENGTHS = [THIGH_LENGTH, SHANK_LENGTH] as const;
const MAX_TOE_BEND = 55;

function pivotFoot(foot: Frame, station: number, degrees: number): Frame {
  const pivot = translateFrame(foot, [station, -ANKLE_HEIGHT, 0]);
  return translateFrame(pitchFrame(pivot, degrees), [-station, ANKLE_HEIGHT, 0]);
}

/** Returns the foot of a leg with a world target, which does not depend on the pelvis. */
export function placeFoot({
  side,
  motion,
  sampler,
}: LimbInput<PlantedLeg | ReachingLeg>): Pick<Leg, 'foot' | 'toeBend'> {
  const toeOut = sampler.getNumber(motion.toeOut) * SIGN_BY_SIDE[side];
  if ('ankle' in motion) {
    const pitched = pitchFrame(WORLD_FRAME, -sampler.getNumber(motion.footPitch));
    const flat = { ...yawFrame(pitched, toeOut), origin: sampler.getVector(motion.ankle) };
    const heelRaise = motion.footPitch === undefined ? 0 : sampler.getNumber(motion.plantarFlexion);
    return { foot: pivotFoot(flat, FOOT_STATIONS.ball, heelRaise), toeBend: Math.max(0, heelRaise) };
  }
  const heelRaise = sampler.getNumber(motion.heelRaise);
  // Past the toes' range, the foot rolls onto its tip.
  const tipLift = (FOOT_STATIONS.toe - FOOT_STATIONS.ball) * sinDegrees(Math.max(0, heelRaise - MAX_TOE_BEND));
  const origin = addScaled(sampler.getVector(motion.sole), Y_AXIS, ANKLE_HEIGHT + tipLift);
  const onBall = pivotFoot({ ...yawFrame(WORLD_FRAME, toeOut), origin }, FOOT_STATIONS.ball, heelRaise);
  return {
    foot: pivotFoot(onBall, FOOT_STATIONS.heel, -sampler.getNumber(motion.toeRaise)),
    toeBend: clamp(heelRaise, 0, MAX_TOE_BEND),
  };
}

function attachFoot({ end, axis, anterior }: Bone, plantarFlexion: number): Frame {
  return pitchFrame(
    { origin: end, forward: anterior, up: scaleVector(axis, -1), right: crossVectors(axis, anterior) },
    plantarFlexion,
  );
}

function buildAngledLeg(chain: Chain, pelvis: Frame, motion: AngledLeg, sampler: Sampler): Leg {
  const sign = SIGN_BY_SIDE[chain.side];
  const flexed = flexOrientation(
    { axis: scaleVector(pelvis.up, -1), anterior: pelvis.forward },
    sampler.getNumber(motion.hip),
  );
  const axis = rotateVector(flexed.axis, flexed.anterior, -sign * sampler.getNumber(motion.abduction));
  const anterior = rotateVector(flexed.anterior, axis, sign * sampler.getNumber(motion.rotation));
  const [thigh, shank] = buildChain(chain, { axis, anterior }, sampler.getNumber(motion.knee));
  return { thigh, shank, foot: attachFoot(shank, sampler.getNumber(motion.plantarFlexion)), toeBend: 0 };
}

export function solveLeg({ side, motion, sampler }: LimbInput<LegMotion>, pelvis: Frame): Leg {
  const start = transformPoint(pelvis, [0, 0, HIP_HALF_WIDTH * SIGN_BY_SIDE[side]]);
  const chain: Chain = { side, start, lengths: LEG_LENGTHS, flexionSign: -1 };
  if ('hip' in motion) return buildAngledLeg(chain, pelvis, motion, sampler);
  const { foot, toeBend } = placeFoot({ side, motion, sampler });
  const pole = computeHingePole(chain, foot.origin, pelvis.right, sampler.getNumber(motion.kneeOut ?? motion.toeOut));
  const [thigh, shank] = solveChain(chain, foot.origin, pole, 'ankle');
  const followsShank = 'ankle' in motion && motion.footPitch === undefined;
  return {
    thigh,
    shank,
    toeBend,
    foot: followsShank ? attachFoot(shank, sampler.getNumber(motion.plantarFlexion)) : foot,
  };
}
