import type { Camera } from '../geometry/camera';
import type { Frame } from '../geometry/frame';
import type { Vector } from '../geometry/vector';
import type { Skeleton } from '../solver/skeleton';

export interface Tube {
  kind: 'tube';
  points: Vector[];
  radius: number;
  color: string;
  isSmooth?: boolean;
}

export interface Cylinder {
  kind: 'cylinder';
  center: Vector;
  axis: Vector;
  radius: number;
  length: number;
  color: string;
  faceColor?: string;
  /** Radius of a groove in the face. */
  grooveRadius?: number;
  /** Drawn as an outline, so that it hides nothing. */
  isTransparent?: boolean;
}

export interface Box {
  kind: 'box';
  /** The origin is the centre of the top face. */
  frame: Frame;
  size: readonly [length: number, thickness: number, width: number];
  color: string;
  topColor: string;
}

export interface Ball {
  kind: 'ball';
  center: Vector;
  radius: number;
  color: string;
}

export type Solid = Tube | Cylinder | Box | Ball;

/** Solids that share one position in the depth order. */
export interface PropPart {
  name: string;
  /** Back to front. Their number must not depend on progress. */
  solids: Solid[];
  /** `contact` parts may support the body, `rigid` parts must stay clear of it, and `loose` parts are not checked. */
  role: 'contact' | 'rigid' | 'loose';
  /** A position and direction that move with the part. They default to those of its first solid. */
  placement?: { origin: Vector; axis: Vector };
  coveredBy?: readonly string[];
  /** A dimension that must stay constant, such as the length of a lever. */
  rigidLength?: number;
  /** The part is checked for contacts, but not drawn. */
  isHidden?: boolean;
}

export interface PropContext {
  progress: number;
  body: Skeleton;
  /** The body at progress 0, 0.5 and 1. */
  keyBodies: readonly [start: Skeleton, middle: Skeleton, end: Skeleton];
  camera: Camera;
}

/** A piece of equipment, as a function of the solved body. */
export type Prop = (context: PropContext) => PropPart[];

/** Returns the context at progress 0, 0.5 or 1. */
export function getKeyContext(context: PropContext, progress: 0 | 0.5 | 1): PropContext {
  const [start, middle, end] = context.keyBodies;
  return { ...context, progress, body: { 0: start, 0.5: middle, 1: end }[progress] };
}

export function createTube(points: Vector[], radius: number, color: string): Tube {
  return { kind: 'tube', points, radius, color };
}
