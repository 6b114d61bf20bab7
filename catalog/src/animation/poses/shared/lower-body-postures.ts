import type { GrippingArm, SupportingArm } from '../../motion/motion';
import type { JointAllowance } from '../../motion/pose';

export const RACKED_BAR_ALLOWANCE: JointAllowance = {
  joint: 'elbow',
  maxDegrees: 155,
  reason: 'A bar on the collarbones puts each hand beside its shoulder, and its weight closes the elbow passively.',
};

/** A bar on the front of the shoulders, with the elbows forward. */
export const FRONT_RACK: GrippingArm = {
  grip: [8.5, 6.4, 32.5],
  space: 'chest',
  pole: [1, 0.04, 0],
  protraction: 4,
  thumb: 'inward',
};

/** The arms of a supine athlete, along the floor from shoulders at `shoulderX`. */
export const createArmsOnFloor = (shoulderX: number): SupportingArm => ({
  palm: [shoulderX + 56, 0, 30],
  elbowOut: 70,
});
