import { createJointAnchor, createSurfaceAnchor } from '../../equipment/anchors';
import type { AngledArm, Motion } from '../../motion/motion';
import type { Mistake, Shot } from '../../motion/pose';
import { HANDS_ON_HIPS, SEATED } from '../../motion/presets';

/** The left foot leads. */
export const SPLIT_STANCE = {
  root: { pelvis: [0, 89, 0] },
  lean: 10,
  legs: { sole: [-32, 0, 13], heelRaise: 14, toeOut: 8 },
  leftLeg: { sole: [22, 0, -13], toeOut: 5 },
} satisfies Partial<Motion>;

/** A split stance with a flat back and the left hand on the left thigh. */
export const SUPPORTED_HINGE = {
  root: { pelvis: [-14, 84, 0] },
  lean: 62,
  neck: -8,
  legs: { sole: [-44, 0, 14], heelRaise: 10, toeOut: 10 },
  leftLeg: { sole: [18, 0, -12], toeOut: 4 },
  leftArm: { grip: [15, 60, -13], space: 'world', elbowOut: 30 },
} satisfies Partial<Motion>;

/** On a back rest about 30° above the horizontal. */
export const RECLINED = { ...SEATED, lean: -58, neck: -5 } satisfies Partial<Motion>;

export const AT_PREACHER_PAD = { ...SEATED, lean: 10, neck: -4 } satisfies Partial<Motion>;

/** The right arm works while the left hand rests on the hip. */
export const RIGHT_ARM_ONLY = {
  leftArm: { ...HANDS_ON_HIPS, grip: [5, 11, -18], pole: [-0.5, 0, -1] },
  workingSide: 'right',
} satisfies Partial<Shot>;

export const BOTH_GRIPS = [createJointAnchor('grip', 'right'), createJointAnchor('grip', 'left')];

/** Annotates a mistake that loads the lumbar spine. */
export const LOWER_BACK_FAULT = {
  highlight: ['lower_back'],
  markers: [createSurfaceAnchor({ segment: 'torso', station: 16, face: 'back' })],
} satisfies Mistake;

/** Arms that sweep across the chest between two `plane` angles, with a fixed elbow flexion in the plane of the sweep. */
export function createFlyArms(plane: readonly [from: number, to: number], elbow: number, elevation = 86): AngledArm {
  return { elevation, plane, rotation: plane.map((angle) => angle - 90), elbow, thumb: [0, 1, 0] };
}
