import type { GrippingArm, SupportingArm } from '../../motion/motion';

/** A bar on the front of the shoulders, with the elbows forward and the wrists bent back under it. */
export const FRONT_RACK: GrippingArm = {
  grip: [8.5, 6.4, 31],
  space: 'chest',
  pole: [1, [-0.05, 0.25], 0.1],
  protraction: 4,
  wristExtension: 65,
  thumb: 'inward',
};

/** The arms of a supine athlete, along the floor from shoulders at `shoulderX`. */
export const createArmsOnFloor = (shoulderX: number): SupportingArm => ({
  palm: [shoulderX + 56, 0, 30],
  elbowOut: 70,
});
