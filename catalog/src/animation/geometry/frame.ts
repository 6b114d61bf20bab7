import { rotateVector, X_AXIS, Y_AXIS, Z_AXIS, ZERO, type Vector } from './vector';

/** An orthonormal coordinate frame. */
export interface Frame {
  origin: Vector;
  forward: Vector;
  up: Vector;
  right: Vector;
}

export const WORLD_FRAME: Frame = { origin: ZERO, forward: X_AXIS, up: Y_AXIS, right: Z_AXIS };

function offsetInFrame({ forward, up, right }: Frame, origin: Vector, offset: Vector): Vector {
  return [
    origin[0] + forward[0] * offset[0] + up[0] * offset[1] + right[0] * offset[2],
    origin[1] + forward[1] * offset[0] + up[1] * offset[1] + right[1] * offset[2],
    origin[2] + forward[2] * offset[0] + up[2] * offset[1] + right[2] * offset[2],
  ];
}

export const transformDirection = (frame: Frame, direction: Vector): Vector => offsetInFrame(frame, ZERO, direction);

export const transformPoint = (frame: Frame, point: Vector): Vector => offsetInFrame(frame, frame.origin, point);

export function translateFrame(frame: Frame, localOffset: Vector): Frame {
  return { origin: transformPoint(frame, localOffset), forward: frame.forward, up: frame.up, right: frame.right };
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
