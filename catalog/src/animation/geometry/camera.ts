import { normalizePoint, type Point } from './point';
import { atan2Degrees, cosDegrees, sinDegrees } from './scalar';
import { crossVectors, dotVectors, rotateToward, Y_AXIS, type Vector } from './vector';

/** Yaw 0 views the athlete's right side, 90 the front and -90 the back. Positive pitch looks down. */
export type CameraAngles = readonly [yaw: number, pitch: number];

/** An orthographic camera. `depth` points from the scene to the viewer. */
export interface Camera {
  right: Vector;
  up: Vector;
  depth: Vector;
}

export function createCamera([yaw, pitch]: CameraAngles): Camera {
  const depth = rotateToward([sinDegrees(yaw), 0, cosDegrees(yaw)], Y_AXIS, pitch);
  const right: Vector = [cosDegrees(yaw), 0, -sinDegrees(yaw)];
  return { right, up: crossVectors(depth, right), depth };
}

export function projectVector(camera: Camera, vector: Vector): Point {
  return [dotVectors(vector, camera.right), -dotVectors(vector, camera.up)];
}

/** Returns the clockwise image angle of `direction`, in degrees. */
export function projectAngle(camera: Camera, direction: Vector): number {
  const [x, y] = normalizePoint(projectVector(camera, direction));
  return atan2Degrees(y, x);
}
