import { addVectors, addScaled, rotateVector, scaleVector, X_AXIS, Y_AXIS, Z_AXIS, ZERO, type Vector } from './vector';

/** An orthonormal coordinate frame. */
export interface Frame {
  origin: Vector;
  forward: Vector;
  up: Vector;
  right: Vector;
}

export const WORLD_FRAME: Frame = { origin: ZERO, forward: X_AXIS, up: Y_AXIS, right: Z_AXIS };

export function transformDirection(frame: Frame, [x, y, z]: Vector): Vector {
  return addScaled(addScaled(scaleVector(frame.forward, x), frame.up, y), frame.right, z);
}

export function transformPoint(frame: Frame, point: Vector): Vector {
  return addVectors(frame.origin, transformDirection(frame, point));
}

export function translateFrame(frame: Frame, localOffset: Vector): Frame {
  return { ...frame, origin: transformPoint(frame, localOffset) };
}

function rotateFrame(frame: Frame, axis: Vector, degrees: number): Frame {
  if (degrees === 0) return frame;
  return {
    origin: frame.origin,
    forward: rotateVector(frame.forward, axis, degrees),
    up: rotateVector(frame.up, axis, degrees),
    right: rotateVector(frame.right, axis, degrees),
  };
}

/** Positive `degrees` tilt `up` forward. */
export const pitchFrame = (frame: Frame, degrees: number): Frame => rotateFrame(frame, frame.right, -degrees);

/** Positive `degrees` tilt `up` to the right. */
export const rollFrame = (frame: Frame, degrees: number): Frame => rotateFrame(frame, frame.forward, degrees);

/** Positive `degrees` turn `forward` to the right. */
export const yawFrame = (frame: Frame, degrees: number): Frame => rotateFrame(frame, frame.up, -degrees);
