import { atan2Degrees } from '../geometry/scalar';
import { dotVectors, measureAngle } from '../geometry/vector';
import type { Side, Skeleton } from './skeleton';

export function measureHipFlexion(body: Skeleton, side: Side): number {
  const { axis } = body[side].thigh;
  return atan2Degrees(dotVectors(axis, body.pelvis.forward), -dotVectors(axis, body.pelvis.up));
}

/** Anatomical angles in degrees; all are 0 when standing upright. `ankle` is dorsiflexion. */
export function measureJointAngles(body: Skeleton, side: Side) {
  const { thigh, shank, foot, upperArm, forearm } = body[side];
  return {
    hip: measureHipFlexion(body, side),
    knee: measureAngle(thigh.axis, shank.axis),
    ankle: measureAngle(shank.axis, foot.forward) - 90,
    shoulder: 180 - measureAngle(upperArm.axis, body.chest.up),
    shoulderExtension: Math.max(0, measureAngle(upperArm.axis, body.chest.forward) - 90),
    elbow: measureAngle(upperArm.axis, forearm.axis),
  };
}

export type JointName = keyof ReturnType<typeof measureJointAngles>;
